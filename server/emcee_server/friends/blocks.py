"""A block stops a user's invites, friend requests and pushes. They are never told of it."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, select

from emcee_server.database import db
from emcee_server.friends import pairs
from emcee_server.friends.models import Block


def block_user(blocker_id: UUID, blocked_id: UUID) -> None:
    """Block a user, which also ends the friendship and any request between the two."""
    pairs.lock_user_pair(blocker_id, blocked_id)
    if has_blocked(blocker_id, blocked_id):
        return
    db.session.add(Block(blocker_id=blocker_id, blocked_id=blocked_id))
    pairs.delete_friendship(blocker_id, blocked_id)
    pairs.delete_requests(blocker_id, blocked_id)
    pairs.publish_friend_change(blocker_id, blocked_id)


def unblock_user(blocker_id: UUID, blocked_id: UUID) -> None:
    pairs.lock_user_pair(blocker_id, blocked_id)
    block = db.session.get(Block, (blocker_id, blocked_id))
    if block is None:
        return
    db.session.delete(block)
    # A request that was sent during the block is not delivered late.
    pairs.delete_requests(blocker_id, blocked_id)
    pairs.publish_friend_change(blocker_id, blocked_id)


def build_block_condition(
    blocker_id: UUID | SQLColumnExpression[UUID | None],
    blocked_id: UUID | SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Return the SQL condition that `blocker_id` has blocked `blocked_id`."""
    return (
        exists()
        .where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
        .correlate_except(Block)
    )


def has_blocked(blocker_id: UUID, blocked_id: UUID) -> bool:
    return db.session.scalars(select(build_block_condition(blocker_id, blocked_id))).one()


def list_blocker_ids(user_id: UUID) -> set[UUID]:
    """Return the users who have blocked `user_id`."""
    return set(db.session.scalars(select(Block.blocker_id).filter_by(blocked_id=user_id)))
