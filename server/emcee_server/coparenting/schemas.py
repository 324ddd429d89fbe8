from marshmallow import fields

from emcee_server.messages.schemas import MAX_MESSAGE_LENGTH
from emcee_server.schemas import RequestSchema, ResponseSchema, UserText


class HeatCheckRequestSchema(RequestSchema):
    draft = UserText(max_length=MAX_MESSAGE_LENGTH, is_multiline=True, required=True)


class HeatCheckResultSchema(ResponseSchema):
    is_flagged = fields.Boolean()
    rewrite = fields.String(allow_none=True)


class MessageRewriteSchema(ResponseSchema):
    chat_id = fields.UUID()
    message_id = fields.UUID()
    rewritten_from = fields.String()


class ChatRecordSchema(ResponseSchema):
    file_name = fields.String()
    text = fields.String()
