from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.accounts.models import User
from emcee_server.accounts.schemas import ProfileSchema
from emcee_server.blueprints import create_blueprint
from emcee_server.friends import blocks, links, service
from emcee_server.friends.models import FriendLink
from emcee_server.friends.schemas import FriendLinkSchema, FriendOverviewSchema
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("friends")


def _look_up_link_owner(code: str) -> User:
    enforce_rate_limit("30 per minute", "friend link lookups", get_current_user_id())
    return links.get_link_owner(code)


@blueprint.get("/friends")
@blueprint.response(200, FriendOverviewSchema)
def get_friend_overview() -> service.FriendOverview:
    """Return the caller's friends, friend requests and blocked users."""
    return service.build_friend_overview(get_current_user_id())


@blueprint.put("/friends/<uuid:user_id>")
@blueprint.response(204)
def accept_friend_request(user_id: UUID) -> None:
    """Accept a user's friend request."""
    service.accept_friend_request(get_current_user_id(), user_id)


@blueprint.delete("/friends/<uuid:user_id>")
@blueprint.response(204)
def remove_friend(user_id: UUID) -> None:
    """Remove a friend, or decline or withdraw a friend request."""
    service.remove_friend(get_current_user_id(), user_id)


@blueprint.put("/me/friend-link")
@blueprint.response(200, FriendLinkSchema)
def get_or_create_friend_link() -> FriendLink:
    """Return the caller's personal link, which is created on first use."""
    return links.get_or_create_link(get_current_user_id())


@blueprint.post("/me/friend-link/reset")
@blueprint.response(200, FriendLinkSchema)
def reset_friend_link() -> FriendLink:
    """Replace the caller's personal link."""
    return links.reset_link(get_current_user_id())


@blueprint.get("/friend-links/<code>")
@blueprint.response(200, ProfileSchema)
def get_friend_link_owner(code: str) -> User:
    """Return the profile of a personal link's owner."""
    return _look_up_link_owner(code)


@blueprint.post("/friend-links/<code>/request")
@blueprint.response(204)
def request_friendship_by_link(code: str) -> None:
    """Send a friend request to a personal link's owner."""
    service.send_friend_request(get_current_user_id(), _look_up_link_owner(code).id)


@blueprint.put("/blocks/<uuid:user_id>")
@blueprint.response(204)
def block_user(user_id: UUID) -> None:
    """Block a user."""
    blocks.block_user(get_current_user_id(), user_id)


@blueprint.delete("/blocks/<uuid:user_id>")
@blueprint.response(204)
def unblock_user(user_id: UUID) -> None:
    """Unblock a user."""
    blocks.unblock_user(get_current_user_id(), user_id)
