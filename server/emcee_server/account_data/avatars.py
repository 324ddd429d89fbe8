"""Profile photos. The URL holds a random id, so only those who were shown the profile know it."""

from io import BytesIO
from uuid import UUID, uuid4

from emcee_server.accounts.models import User
from emcee_server.accounts.signals import profile_changed
from emcee_server.attachments.cleanup import UNCOMMITTED_LIFETIME, enqueue_file_deletion
from emcee_server.attachments.store import attachment_store_slot
from emcee_server.blueprints import API_PREFIX
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import NotFoundError, UnauthorizedError
from emcee_server.jobs.definitions import JobType
from emcee_server.jobs.service import enqueue_job

AVATAR_SIDE_PIXELS = 384

DELETE_UNUSED_AVATAR_JOB = JobType("account_data.delete_unused_avatar", max_attempts=10)


def replace_avatar(user_id: UUID, content: bytes) -> User:
    avatar_id = uuid4()
    # Committed before the file exists, so that a crash after the write cannot orphan it.
    enqueue_job(
        DELETE_UNUSED_AVATAR_JOB,
        {"user_id": str(user_id), "avatar_id": str(avatar_id)},
        due_at=get_current_time() + UNCOMMITTED_LIFETIME,
    )
    db.session.commit()
    attachment_store_slot.get().save_file(_get_file_key(avatar_id), BytesIO(content))
    user = _lock_open_account(user_id)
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
    if file_key := find_avatar_file_key(user):
        enqueue_file_deletion([file_key])
        user.avatar_url = None


def delete_unused_avatar(user_id: UUID, avatar_id: UUID) -> None:
    if not _is_current_avatar(user_id, avatar_id):
        attachment_store_slot.get().delete_file(_get_file_key(avatar_id))


def find_avatar_file_key(user: User) -> str | None:
    if user.avatar_url is None:
        return None
    return _get_file_key(UUID(user.avatar_url.rpartition("/")[2]))


def get_current_file_key(user_id: UUID, avatar_id: UUID) -> str:
    if not _is_current_avatar(user_id, avatar_id):
        raise NotFoundError("not_found", f"User {user_id} has no avatar {avatar_id}.")
    return _get_file_key(avatar_id)


def _is_current_avatar(user_id: UUID, avatar_id: UUID) -> bool:
    user = db.session.get(User, user_id)
    return user is not None and user.avatar_url == _get_url(user_id, avatar_id)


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
