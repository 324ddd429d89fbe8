"""The one table of tier limits, and the UTC periods that they apply to."""

from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum

from emcee_server.accounts.models import Tier


class Quota(StrEnum):
    AI_REPLIES = "aiReplies"
    IMAGES = "images"
    WEEKLY_IDEAS = "weeklyIdeas"


# None means unlimited under fair use.
TIER_LIMITS: dict[Tier, dict[Quota, int | None]] = {
    Tier.FREE: {Quota.AI_REPLIES: 30, Quota.IMAGES: 2, Quota.WEEKLY_IDEAS: 1},
    Tier.PLUS: {Quota.AI_REPLIES: None, Quota.IMAGES: 20, Quota.WEEKLY_IDEAS: 3},
    Tier.PRO: {Quota.AI_REPLIES: None, Quota.IMAGES: 50, Quota.WEEKLY_IDEAS: 7},
}

FAIR_USE_DAILY_REPLY_COUNT = 500


def get_period_start(quota: Quota, now: datetime) -> date:
    today = now.astimezone(UTC).date()
    match quota:
        case Quota.AI_REPLIES:
            return today
        case Quota.IMAGES:
            return today.replace(day=1)
        case Quota.WEEKLY_IDEAS:
            # Sunday 09:00 falls between Saturday 19:00 and Sunday 21:00 UTC across time zones,
            # so a week that starts on Saturday holds one delivery for every user.
            saturday_index = 5
            return today - timedelta(days=(today.weekday() - saturday_index) % 7)


def get_reset_time(quota: Quota, now: datetime) -> datetime:
    start = datetime.combine(get_period_start(quota, now), time.min, UTC)
    match quota:
        case Quota.AI_REPLIES:
            return start + timedelta(days=1)
        case Quota.IMAGES:
            return (start + timedelta(days=31)).replace(day=1)
        case Quota.WEEKLY_IDEAS:
            return start + timedelta(weeks=1)
