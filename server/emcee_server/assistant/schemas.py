from marshmallow import fields

from emcee_server.quotas.limits import Quota
from emcee_server.schemas import Counter, RequestSchema, ResponseSchema


class MessageDeltaSchema(ResponseSchema):
    """The whole text so far of a pending message, so a lost delta leaves no gap."""

    chat_id = fields.UUID()
    message_id = fields.UUID()
    text = fields.String()


class ExceededQuotaSchema(ResponseSchema):
    quota = fields.Enum(Quota, by_value=True)
    limit = fields.Integer()
    resets_at = fields.String(attribute="resetsAt")


class CatchUpRequestSchema(RequestSchema):
    after_sequence_number = Counter(required=True)


class CatchUpItemSchema(ResponseSchema):
    text = fields.String()
    message_id = fields.UUID()


class CatchUpSchema(ResponseSchema):
    summary = fields.String()
    decisions = fields.List(fields.Nested(CatchUpItemSchema))
    requests = fields.List(fields.Nested(CatchUpItemSchema))
    message_count = fields.Integer()
