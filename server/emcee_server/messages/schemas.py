from typing import Any

import regex
from marshmallow import ValidationError, fields, validate, validates_schema

from emcee_server.attachments.schemas import AttachmentSchema
from emcee_server.chats.models import RoomType
from emcee_server.chats.schemas import ChatSchema
from emcee_server.messages.models import MessageKind, MessageStatus
from emcee_server.schemas import Counter, RequestSchema, ResponseSchema, UserText

MAX_MESSAGE_LENGTH = 8000
EXCERPT_LENGTH = 200
DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_SEARCH_LENGTH = 100
MAX_EMOJI_LENGTH = 16

# One grapheme that starts with a pictograph or a flag letter, or is a keycap.
_SINGLE_EMOJI = regex.compile(
    r"(?=\p{Extended_Pictographic}|\p{Regional_Indicator}|[0-9#*]\ufe0f?\u20e3)\X"
)


def _validate_emoji(value: str) -> None:
    if len(value) > MAX_EMOJI_LENGTH or not _SINGLE_EMOJI.fullmatch(value):
        raise ValidationError("Must be exactly one emoji.")


class NewMessageSchema(RequestSchema):
    chat_id = fields.UUID(required=True)
    client_id = fields.UUID(required=True)
    text = UserText(min_length=0, max_length=MAX_MESSAGE_LENGTH, is_multiline=True, required=True)
    attachment_id = fields.UUID()
    reply_to_id = fields.UUID(allow_none=True)
    asks_assistant = fields.Boolean()
    # The heated Co-Parenting draft that `text` replaces. Only its author can read it back.
    rewritten_from = UserText(max_length=MAX_MESSAGE_LENGTH, is_multiline=True)

    @validates_schema
    def require_content(self, data: dict[str, Any], **_options: Any) -> None:
        if not data["text"] and "attachment_id" not in data:
            raise ValidationError("Must not be empty without attachmentId.", "text")


class MessageEditSchema(RequestSchema):
    text = UserText(max_length=MAX_MESSAGE_LENGTH, is_multiline=True, required=True)


class ReactionRequestSchema(RequestSchema):
    emoji = fields.String(required=True, validate=_validate_emoji)


class ReactionSchema(ResponseSchema):
    emoji = fields.String()
    user_id = fields.UUID()


class SystemEventSchema(ResponseSchema):
    code = fields.String()
    params = fields.Dict(keys=fields.String(), values=fields.String())


class CardReferenceSchema(ResponseSchema):
    type = fields.String()
    id = fields.String()


class MessageBaseSchema(ResponseSchema):
    id = fields.UUID()
    sequence_number = fields.Integer()
    thread_version = fields.Integer()
    author_id = fields.UUID(allow_none=True)
    is_from_assistant = fields.Boolean()
    kind = fields.Enum(MessageKind, by_value=True)
    status = fields.Enum(MessageStatus, by_value=True)
    is_deleted = fields.Boolean()
    system_event = fields.Nested(SystemEventSchema, allow_none=True)
    card = fields.Nested(CardReferenceSchema, allow_none=True)
    created_at = fields.AwareDateTime()


class MessageExcerptSchema(MessageBaseSchema):
    """A message with the start of its text, for quotes and previews."""

    text = fields.Function(
        lambda message: message.text[:EXCERPT_LENGTH], metadata={"type": "string"}
    )


class MessageSchema(MessageBaseSchema):
    chat_id = fields.UUID()
    client_id = fields.UUID(allow_none=True)
    text = fields.String()
    attachment = fields.Nested(AttachmentSchema, allow_none=True)
    mentioned_user_ids = fields.List(fields.UUID())
    reactions = fields.List(fields.Nested(ReactionSchema))
    requested_by_id = fields.UUID(allow_none=True)
    reply_to = fields.Nested(MessageExcerptSchema, allow_none=True)
    edited_at = fields.AwareDateTime(allow_none=True)


class HistoryQuerySchema(RequestSchema):
    """`before` and `after` are sequence numbers. Without either, the page is the latest."""

    before = Counter()
    after = Counter()
    limit = fields.Integer(validate=validate.Range(min=1, max=MAX_PAGE_SIZE))


class ChangesQuerySchema(RequestSchema):
    after = Counter(required=True)


class MessagePageSchema(ResponseSchema):
    """`messages` is in ascending order and at least as recent as `threadVersion`."""

    messages = fields.List(fields.Nested(MessageSchema))
    has_more = fields.Boolean()
    thread_version = fields.Integer()
    sync_epoch = fields.String()


class ThreadChangesSchema(MessagePageSchema):
    chat = fields.Nested(ChatSchema)


class SearchQuerySchema(RequestSchema):
    text = UserText(max_length=MAX_SEARCH_LENGTH, required=True)
    chat_id = fields.UUID()
    cursor = fields.UUID()


class SearchHitSchema(ResponseSchema):
    message_id = fields.UUID()
    chat_id = fields.UUID()
    chat_name = fields.String()
    room_type = fields.Enum(RoomType, by_value=True)
    author_id = fields.UUID(allow_none=True)
    author_name = fields.String(allow_none=True)
    is_from_assistant = fields.Boolean()
    text = fields.String()
    created_at = fields.AwareDateTime()


class SearchPageSchema(ResponseSchema):
    hits = fields.List(fields.Nested(SearchHitSchema))
    next_cursor = fields.UUID(allow_none=True)
