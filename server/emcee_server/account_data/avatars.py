"""Profile photos. The URL holds a random id, so only those who were shown the profile know it."""

from io import BytesIO
from uuid import UUID, uuid4

from emcee_server.accounts.models import User
from emcee_server.accounts.signals import profile_changed
from emcee_server.attachments.cleanup import enqueue_file_deletion
from emcee_server.attachments.store import attachment_store_slot
from emcee_server.blueprints import API_PREFIX
from emcee_server.database import db
from emcee_server.errors import NotFoundError, UnauthorizedError

AVATAR_SIDE_PIXELS = 384


def replace_avatar(user_id: UUID, content: bytes) -> User:
    user = _lock_open_account(user_id)
    avatar_id = uuid4()
    attachment_store_slot.get().save_file(_get_file_key(avatar_id), BytesIO(content))
    discard_avatar(user)
    user.avatar_url = _get_url(user_id, avatar_id)
    profile_changed.send(user)
    return user


def remove_avatar(user_id: UUID) -> User:
    user = _lock_open_account(user_id)
    discard_avatar(user)
    profile_changed.send(user)
    return user


def discard_avatar(user: User) -> None:
    """Clear `user.avatar_url` and queue the deletion of its file."""
    if user.avatar_url is not None:
        avatar_id = UUID(user.avatar_url.rpartition("/")[2])
        enqueue_file_deletion([_get_file_key(avatar_id)])
        user.avatar_url = None


def get_current_file_key(user_id: UUID, avatar_id: UUID) -> str:
    user = db.session.get(User, user_id)
    if user is None or user.avatar_url != _get_url(user_id, avatar_id):
        raise NotFoundError("not_found", f"User {user_id} has no avatar {avatar_id}.")
    return _get_file_key(avatar_id)


def _lock_open_account(user_id: UUID) -> User:
    user = db.session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    # Another device can delete the account while this one uploads.
    if user.deletion_requested_at is not None:
        raise UnauthorizedError("unauthorized", "The account has been deleted.")
    return user


def _get_url(user_id: UUID, avatar_id: UUID) -> str:
    return f"{API_PREFIX}/avatars/{user_id}/{avatar_id}"


def _get_file_key(avatar_id: UUID) -> str:
    return f"{avatar_id.hex}-avatar"
