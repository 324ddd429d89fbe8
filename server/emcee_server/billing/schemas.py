from marshmallow import INCLUDE, Schema, fields, validate

from emcee_server.accounts.models import Tier
from emcee_server.billing.models import Store
from emcee_server.schemas import RequestSchema, ResponseSchema

MAX_PROOF_LENGTH = 20_000


class StorePurchaseSchema(RequestSchema):
    """`proof` is the App Store's signed transaction or Google Play's purchase token."""

    store = fields.Enum(Store, by_value=True, required=True)
    proof = fields.String(required=True, validate=validate.Length(min=1, max=MAX_PROOF_LENGTH))


class StoreProductSchema(ResponseSchema):
    tier = fields.Enum(Tier, by_value=True)
    product_id = fields.String()


class ActiveSubscriptionSchema(ResponseSchema):
    store = fields.Enum(Store, by_value=True)
    expires_at = fields.AwareDateTime()


class TierChangeSchema(ResponseSchema):
    tier = fields.Enum(Tier, by_value=True)


class BillingStatusSchema(TierChangeSchema):
    """`stores` lists those whose purchases this server can verify."""

    subscription = fields.Nested(ActiveSubscriptionSchema, allow_none=True)
    stores = fields.List(fields.Enum(Store, by_value=True))
    products = fields.List(fields.Nested(StoreProductSchema))


class StoreNotificationSchema(Schema):
    """The store defines this body."""

    class Meta:
        unknown = INCLUDE


class StoreNotificationQuerySchema(RequestSchema):
    store = fields.Enum(Store, by_value=True, required=True)
    secret = fields.String(load_default="")
