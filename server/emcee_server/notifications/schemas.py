from marshmallow import fields, validate

from emcee_server.push.sender import PushPlatform
from emcee_server.push.service import NotificationCategory
from emcee_server.schemas import RequestSchema, ResponseSchema


class PushTokenSchema(RequestSchema):
    platform = fields.Enum(PushPlatform, by_value=True, required=True)
    value = fields.String(required=True, validate=validate.Regexp(r"^[!-~]{1,1024}$"))


class NotificationSettingsSchema(ResponseSchema):
    # False when the operator has configured no push service.
    is_available = fields.Boolean()
    disabled_categories = fields.List(fields.Enum(NotificationCategory, by_value=True))


class NotificationCategoryChangeSchema(RequestSchema):
    category = fields.Enum(NotificationCategory, by_value=True, required=True)
    is_enabled = fields.Boolean(required=True)
