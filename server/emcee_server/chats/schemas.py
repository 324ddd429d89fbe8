from marshmallow import fields

from emcee_server.accounts.schemas import ProfileSchema
from emcee_server.chats.models import MemberRole, RoomType, Visibility
from emcee_server.schemas import Counter, RequestSchema, ResponseSchema, UserText

MAX_CHAT_NAME_LENGTH = 60


class NewChatSchema(RequestSchema):
    client_id = fields.UUID(required=True)
    name = UserText(max_length=MAX_CHAT_NAME_LENGTH, required=True)
    room_type = fields.Enum(RoomType, by_value=True, required=True)
    visibility = fields.Enum(Visibility, by_value=True)


class ChatChangesSchema(RequestSchema):
    name = UserText(max_length=MAX_CHAT_NAME_LENGTH)
    room_type = fields.Enum(RoomType, by_value=True)
    visibility = fields.Enum(Visibility, by_value=True)


class MembershipChangesSchema(RequestSchema):
    is_muted = fields.Boolean(required=True)


class MemberSchema(ProfileSchema):
    role = fields.Enum(MemberRole, by_value=True)
    joined_at = fields.AwareDateTime()
    last_read_sequence_number = fields.Integer()


class ChatBaseSchema(ResponseSchema):
    """A chat with the viewer's own settings."""

    id = fields.UUID()
    name = fields.String()
    room_type = fields.Enum(RoomType, by_value=True)
    visibility = fields.Enum(Visibility, by_value=True)
    owner_id = fields.UUID(allow_none=True)
    created_at = fields.AwareDateTime()
    thread_version = fields.Integer()
    last_read_sequence_number = fields.Integer()
    is_muted = fields.Boolean()
    is_read_only = fields.Boolean()


class ChatSchema(ChatBaseSchema):
    pinned_plan_id = fields.UUID(allow_none=True)
    members = fields.List(fields.Nested(MemberSchema))
    # An author who is in neither list has deleted their account.
    former_members = fields.List(fields.Nested(ProfileSchema))


class ChatReferenceSchema(RequestSchema):
    chat_id = fields.UUID(required=True)


class ChatVersionSchema(ResponseSchema):
    chat_id = fields.UUID()
    thread_version = fields.Integer()


class ChatVersionListSchema(ResponseSchema):
    versions = fields.List(fields.Nested(ChatVersionSchema))
    sync_epoch = fields.String()


class ReadRequestSchema(RequestSchema):
    sequence_number = Counter(required=True)


class ChatMemberReferenceSchema(ResponseSchema):
    chat_id = fields.UUID()
    user_id = fields.UUID()


class ReadStateSchema(ChatMemberReferenceSchema):
    last_read_sequence_number = fields.Integer()
