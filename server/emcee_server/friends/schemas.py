from marshmallow import fields

from emcee_server.accounts.schemas import ProfileSchema
from emcee_server.schemas import ResponseSchema
from emcee_server.settings import get_settings


class FriendOverviewSchema(ResponseSchema):
    friends = fields.List(fields.Nested(ProfileSchema))
    incoming_requests = fields.List(fields.Nested(ProfileSchema))
    outgoing_requests = fields.List(fields.Nested(ProfileSchema))
    blocked_users = fields.List(fields.Nested(ProfileSchema))


class FriendLinkSchema(ResponseSchema):
    code = fields.String()
    url = fields.Function(
        lambda link: f"{get_settings().public_url}/friend/{link.code}", metadata={"type": "string"}
    )


class FriendChangeSchema(ResponseSchema):
    """Names the user whose relation to the recipient changed."""

    user_id = fields.UUID()
