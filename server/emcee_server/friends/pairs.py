"""Operations on the rows that relate two users."""

from uuid import UUID

from sqlalchemy import delete, select, tuple_

from emcee_server.accounts.models import User
from emcee_server.database import db
from emcee_server.errors import NotFoundError
from emcee_server.friends.models import FriendRequest, Friendship
from emcee_server.friends.schemas import FriendChangeSchema
from emcee_server.realtime import define_server_event

FRIENDS_UPDATE = define_server_event("friends:update", FriendChangeSchema)


def lock_user_pair(user_id: UUID, other_user_id: UUID) -> None:
    """Serialize changes between two distinct, existing users until the transaction ends."""
    locked_ids = db.session.scalars(
        select(User.id)
        .where(User.id.in_([user_id, other_user_id]), User.deletion_requested_at.is_(None))
        .order_by(User.id)
        .with_for_update(key_share=True)
    ).all()
    if set(locked_ids) != {user_id, other_user_id} or user_id == other_user_id:
        raise NotFoundError("user_not_found", f"User {other_user_id} is not another user.")


def delete_requests(user_id: UUID, other_user_id: UUID) -> None:
    columns = tuple_(FriendRequest.sender_id, FriendRequest.recipient_id)
    directions = [(user_id, other_user_id), (other_user_id, user_id)]
    db.session.execute(delete(FriendRequest).where(columns.in_(directions)))


def delete_friendship(user_id: UUID, other_user_id: UUID) -> None:
    columns = tuple_(Friendship.user_id, Friendship.friend_id)
    directions = [(user_id, other_user_id), (other_user_id, user_id)]
    db.session.execute(delete(Friendship).where(columns.in_(directions)))


def publish_friend_change(recipient_id: UUID, other_user_id: UUID) -> None:
    FRIENDS_UPDATE.emit_after_commit([recipient_id], {"user_id": other_user_id})
