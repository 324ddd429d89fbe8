from marshmallow import fields

from emcee_server.accounts.models import Tier
from emcee_server.quotas.limits import Quota
from emcee_server.schemas import ResponseSchema


class QuotaStatusSchema(ResponseSchema):
    used_count = fields.Integer()
    limit = fields.Integer(allow_none=True)
    resets_at = fields.AwareDateTime()


class UsageSchema(ResponseSchema):
    tier = fields.Enum(Tier, by_value=True)
    ai_replies = fields.Nested(QuotaStatusSchema, attribute=Quota.AI_REPLIES)
    images = fields.Nested(QuotaStatusSchema, attribute=Quota.IMAGES)
    weekly_ideas = fields.Nested(QuotaStatusSchema, attribute=Quota.WEEKLY_IDEAS)


class TierLimitsSchema(ResponseSchema):
    """AI replies are per day (null is unlimited under fair use), images per month."""

    tier = fields.Enum(Tier, by_value=True)
    ai_replies = fields.Integer(allow_none=True, attribute=Quota.AI_REPLIES)
    images = fields.Integer(attribute=Quota.IMAGES)
    weekly_ideas = fields.Integer(attribute=Quota.WEEKLY_IDEAS)


class TierTableSchema(ResponseSchema):
    tiers = fields.List(fields.Nested(TierLimitsSchema))
    fair_use_daily_reply_count = fields.Integer()
