from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select, tuple_, update
from sqlalchemy.dialects.postgresql import insert

from emcee_server.accounts.models import User
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import ForbiddenError
from emcee_server.quotas.limits import TIER_LIMITS, Quota, get_period_start, get_reset_time
from emcee_server.quotas.models import Usage


class QuotaExceededError(ForbiddenError):
    def __init__(self, quota: Quota, limit: int | None, resets_at: datetime) -> None:
        super().__init__(
            "quota_exceeded",
            f"The {quota} limit of {limit} is reached.",
            {"quota": quota, "limit": limit, "resetsAt": resets_at.isoformat()},
        )


@dataclass(frozen=True)
class QuotaCharge:
    period_start: date
    used_count: int


@dataclass(frozen=True)
class QuotaStatus:
    used_count: int
    limit: int | None
    resets_at: datetime


def charge_quota(user: User, quota: Quota) -> QuotaCharge:
    """Use one unit of `quota`, atomically, or raise `QuotaExceededError`."""
    now = get_current_time()
    limit = TIER_LIMITS[user.tier][quota]
    period_start = get_period_start(quota, now)
    used_count = db.session.scalar(
        insert(Usage)
        .values(user_id=user.id, quota=quota, period_start=period_start, used_count=1)
        .on_conflict_do_update(
            constraint="pk_usages",
            set_={"used_count": Usage.used_count + 1},
            where=None if limit is None else Usage.used_count < limit,
        )
        .returning(Usage.used_count)
    )
    if used_count is None:
        raise QuotaExceededError(quota, limit, get_reset_time(quota, now))
    return QuotaCharge(period_start, used_count)


def refund_quota(user_id: UUID, quota: Quota, period_start: date) -> None:
    """Return one unit to the period that was charged, which may have ended."""
    db.session.execute(
        update(Usage)
        .filter_by(user_id=user_id, quota=quota, period_start=period_start)
        .where(Usage.used_count > 0)
        .values(used_count=Usage.used_count - 1)
    )


def get_quota_statuses(user: User) -> dict[Quota, QuotaStatus]:
    now = get_current_time()
    current_periods = [(quota, get_period_start(quota, now)) for quota in Quota]
    usages = db.session.execute(
        select(Usage.quota, Usage.used_count).where(
            Usage.user_id == user.id, tuple_(Usage.quota, Usage.period_start).in_(current_periods)
        )
    )
    used_counts = {usage.quota: usage.used_count for usage in usages}
    return {
        quota: QuotaStatus(used_counts.get(quota, 0), limit, get_reset_time(quota, now))
        for quota, limit in TIER_LIMITS[user.tier].items()
    }
