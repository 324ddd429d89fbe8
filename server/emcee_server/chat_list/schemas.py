from marshmallow import fields

from emcee_server.chats.schemas import ChatBaseSchema
from emcee_server.messages.schemas import MessageExcerptSchema
from emcee_server.schemas import ResponseSchema


class ChatSummarySchema(ChatBaseSchema):
    last_message = fields.Nested(MessageExcerptSchema, allow_none=True)
    last_author_name = fields.String(allow_none=True)
    last_activity_at = fields.AwareDateTime()
    unread_count = fields.Integer()
    join_request_count = fields.Integer()


class ChatListSchema(ResponseSchema):
    chats = fields.List(fields.Nested(ChatSummarySchema))
