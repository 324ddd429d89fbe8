"""Friendships, which need a request from one user and its acceptance by the other."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, select

from emcee_server.accounts.models import User
from emcee_server.database import db
from emcee_server.errors import ConflictError, NotFoundError
from emcee_server.friends import pairs
from emcee_server.friends.blocks import build_block_condition, has_blocked
from emcee_server.friends.models import Block, FriendRequest, Friendship
from emcee_server.push.service import Notification, NotificationCategory, notify_users
from emcee_server.rate_limits import enforce_rate_limit


@dataclass(frozen=True)
class FriendOverview:
    friends: list[User]
    incoming_requests: list[User]
    outgoing_requests: list[User]
    blocked_users: list[User]


def list_friend_ids(user_id: UUID) -> list[UUID]:
    return [friend.id for friend in list_friends(user_id)]


def list_friends(user_id: UUID) -> list[User]:
    return _list_users(select(Friendship.friend_id).filter_by(user_id=user_id))


def build_friend_overview(user_id: UUID) -> FriendOverview:
    select_sender_ids = select(FriendRequest.sender_id).where(
        FriendRequest.recipient_id == user_id,
        ~build_block_condition(user_id, FriendRequest.sender_id),
    )
    select_recipient_ids = select(FriendRequest.recipient_id).filter_by(sender_id=user_id)
    return FriendOverview(
        friends=list_friends(user_id),
        incoming_requests=_list_users(select_sender_ids),
        outgoing_requests=_list_users(select_recipient_ids),
        blocked_users=_list_users(select(Block.blocked_id).filter_by(blocker_id=user_id)),
    )


def send_friend_request(sender_id: UUID, recipient_id: UUID) -> None:
    """Send a request, or accept the one that `recipient_id` has already sent.

    The caller has verified that the sender shares a chat with the recipient or holds their link.
    """
    enforce_rate_limit("50 per hour", "friend requests", sender_id)
    pairs.lock_user_pair(sender_id, recipient_id)
    if has_blocked(sender_id, recipient_id):
        raise ConflictError("user_blocked", f"The caller has blocked user {recipient_id}.")
    key = (sender_id, recipient_id)
    if db.session.get(Friendship, key) or db.session.get(FriendRequest, key):
        return
    if db.session.get(FriendRequest, (recipient_id, sender_id)):
        accept_friend_request(sender_id, recipient_id)
        return
    db.session.add(FriendRequest(sender_id=sender_id, recipient_id=recipient_id))
    pairs.publish_friend_change(sender_id, recipient_id)
    # A blocked sender's request is stored but hidden, so that it looks like any unanswered one.
    if not has_blocked(recipient_id, sender_id):
        _notify_user(recipient_id, sender_id, "Wants to be your friend")


def accept_friend_request(recipient_id: UUID, sender_id: UUID) -> None:
    pairs.lock_user_pair(recipient_id, sender_id)
    if db.session.get(Friendship, (recipient_id, sender_id)):
        return
    request = db.session.get(FriendRequest, (sender_id, recipient_id))
    if request is None or has_blocked(recipient_id, sender_id):
        raise NotFoundError("friend_request_not_found", f"User {sender_id} has sent no request.")
    pairs.delete_requests(recipient_id, sender_id)
    add_friendship(recipient_id, sender_id)
    pairs.publish_friend_change(recipient_id, sender_id)
    _notify_user(sender_id, recipient_id, "Accepted your friend request")


def add_friendship(user_id: UUID, friend_id: UUID) -> None:
    db.session.add(Friendship(user_id=user_id, friend_id=friend_id))
    db.session.add(Friendship(user_id=friend_id, friend_id=user_id))


def remove_friend(user_id: UUID, other_user_id: UUID) -> None:
    """End the friendship, or decline or withdraw the request, between the two users."""
    pairs.lock_user_pair(user_id, other_user_id)
    pairs.delete_friendship(user_id, other_user_id)
    pairs.delete_requests(user_id, other_user_id)
    pairs.publish_friend_change(user_id, other_user_id)
    pairs.publish_friend_change(other_user_id, user_id)


def _list_users(select_ids: Select[UUID]) -> list[User]:
    return list(
        db.session.scalars(
            select(User)
            .where(User.id.in_(select_ids), User.deletion_requested_at.is_(None))
            .order_by(func.lower(User.display_name), User.id)
        )
    )


def _notify_user(user_id: UUID, sender_id: UUID, body: str) -> None:
    pairs.publish_friend_change(user_id, sender_id)
    notification = Notification(
        NotificationCategory.REQUESTS,
        title=db.session.get_one(User, sender_id).display_name,
        body=body,
        route="/friends",
        collapse_key=f"friend:{sender_id}",
        sender_id=sender_id,
    )
    notify_users([user_id], notification)
