from datetime import UTC, datetime

import pytest
import time_machine

from emcee_server.accounts.models import Tier, User
from emcee_server.database import db
from emcee_server.quotas.limits import Quota, get_reset_time
from emcee_server.quotas.service import QuotaExceededError, charge_quota, refund_quota
from tests.factories import create_user
from tests.support.clients import ApiClient, run_concurrently


def test_free_user_gets_30_replies_a_day(sam):
    for _ in range(30):
        charge_quota(sam, Quota.AI_REPLIES)

    with pytest.raises(QuotaExceededError):
        charge_quota(sam, Quota.AI_REPLIES)


def test_paid_user_has_no_reply_limit(app):
    user = create_user(tier=Tier.PLUS)

    charges = [charge_quota(user, Quota.AI_REPLIES) for _ in range(31)]

    assert charges[-1].used_count == 31


def test_concurrent_charges_cannot_exceed_the_limit(sam):
    user_id = sam.id
    charge_quota(sam, Quota.IMAGES)

    def try_charge():
        try:
            charge_quota(db.session.get_one(User, user_id), Quota.IMAGES)
        except QuotaExceededError:
            return False
        db.session.commit()
        return True

    assert sum(run_concurrently([try_charge] * 10)) == 1


def test_refund_restores_the_unit(sam):
    charge = charge_quota(sam, Quota.IMAGES)

    refund_quota(sam.id, Quota.IMAGES, charge.period_start)

    assert ApiClient(sam).get("/me/usage").json["images"]["usedCount"] == 0


def test_usage_resets_at_utc_midnight(sam):
    with time_machine.travel(datetime(2027, 3, 1, 23, 59, tzinfo=UTC)):
        charge_quota(sam, Quota.AI_REPLIES)

    with time_machine.travel(datetime(2027, 3, 2, tzinfo=UTC)):
        usage = ApiClient(sam).get("/me/usage").json["aiReplies"]

    assert usage == {"usedCount": 0, "limit": 30, "resetsAt": "2027-03-03T00:00:00+00:00"}


def test_image_quota_resets_on_the_first_of_the_next_month():
    reset_time = get_reset_time(Quota.IMAGES, datetime(2027, 1, 31, 12, tzinfo=UTC))

    assert reset_time == datetime(2027, 2, 1, tzinfo=UTC)


def test_tier_table_lists_the_limits(sam):
    assert ApiClient(sam).get("/tiers").json["tiers"] == [
        {"tier": "free", "aiReplies": 30, "images": 2, "weeklyIdeas": 1},
        {"tier": "plus", "aiReplies": None, "images": 20, "weeklyIdeas": 3},
        {"tier": "pro", "aiReplies": None, "images": 50, "weeklyIdeas": 7},
    ]
