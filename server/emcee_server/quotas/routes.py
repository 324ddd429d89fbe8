from typing import Any

from emcee_server.accounts.authentication import get_current_user
from emcee_server.blueprints import create_blueprint
from emcee_server.quotas.limits import FAIR_USE_DAILY_REPLY_COUNT, TIER_LIMITS
from emcee_server.quotas.schemas import TierTableSchema, UsageSchema
from emcee_server.quotas.service import get_quota_statuses

blueprint = create_blueprint("quotas")


@blueprint.get("/me/usage")
@blueprint.response(200, UsageSchema)
def get_usage() -> dict[Any, Any]:
    """Return the caller's use of each quota in its current period."""
    user = get_current_user()
    return {"tier": user.tier} | get_quota_statuses(user)


@blueprint.get("/tiers")
@blueprint.response(200, TierTableSchema)
def list_tiers() -> dict[str, Any]:
    """Return the limits of each tier."""
    return {
        "tiers": [{"tier": tier} | limits for tier, limits in TIER_LIMITS.items()],
        "fair_use_daily_reply_count": FAIR_USE_DAILY_REPLY_COUNT,
    }
