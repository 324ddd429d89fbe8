from marshmallow import fields, validate

from emcee_server.accounts.schemas import ProfileSchema
from emcee_server.chats.members import MAX_MEMBER_COUNT
from emcee_server.chats.models import RoomType, Visibility
from emcee_server.invites.code_kinds import CodeKind
from emcee_server.invites.joining import JoinStatus
from emcee_server.schemas import RequestSchema, ResponseSchema
from emcee_server.settings import get_settings


class NewInviteLinkSchema(RequestSchema):
    client_id = fields.UUID(required=True)
    max_uses = fields.Integer(required=True, validate=validate.Range(1, MAX_MEMBER_COUNT))


class InviteLinkSchema(ResponseSchema):
    id = fields.UUID()
    code = fields.String()
    url = fields.Function(
        lambda invite: f"{get_settings().public_url}/join/{invite.code}",
        metadata={"type": "string"},
    )
    created_by_id = fields.UUID()
    expires_at = fields.AwareDateTime()
    max_uses = fields.Integer()
    use_count = fields.Integer()


class InviteLinkListSchema(ResponseSchema):
    links = fields.List(fields.Nested(InviteLinkSchema))


class LinkCodeSchema(ResponseSchema):
    kind = fields.Enum(CodeKind, by_value=True)


class ChatPreviewSchema(ResponseSchema):
    """All that a link reveals to someone who is not a member."""

    name = fields.String()
    room_type = fields.Enum(RoomType, by_value=True)
    visibility = fields.Enum(Visibility, by_value=True)
    member_count = fields.Integer()


class JoinStateSchema(ResponseSchema):
    status = fields.Enum(JoinStatus, by_value=True)
    chat_id = fields.UUID()
    chat = fields.Nested(ChatPreviewSchema)


class FriendInviteSchema(RequestSchema):
    user_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(1, MAX_MEMBER_COUNT)
    )


class FriendInviteResultSchema(ResponseSchema):
    added_ids = fields.List(fields.UUID())
    pending_ids = fields.List(fields.UUID())


class JoinRequestSchema(ResponseSchema):
    user = fields.Nested(ProfileSchema)
    invited_by_id = fields.UUID(allow_none=True)
    created_at = fields.AwareDateTime()


class JoinRequestListSchema(ResponseSchema):
    requests = fields.List(fields.Nested(JoinRequestSchema))


class JoinDecisionSchema(RequestSchema):
    is_approved = fields.Boolean(required=True)


class OwnJoinRequestSchema(ResponseSchema):
    chat_id = fields.UUID()
    name = fields.String(attribute="chat.name")
    room_type = fields.Enum(RoomType, by_value=True, attribute="chat.room_type")


class OwnJoinRequestListSchema(ResponseSchema):
    requests = fields.List(fields.Nested(OwnJoinRequestSchema))
