"""The two ways into a chat: opening a link, and being picked by a friend."""

from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from emcee_server.chats.access import list_member_ids
from emcee_server.chats.locking import lock_chat, lock_chat_for_member
from emcee_server.chats.members import add_member
from emcee_server.chats.models import Chat, Membership, MembershipStatus, RoomType, Visibility
from emcee_server.database import db
from emcee_server.errors import ForbiddenError, NotFoundError
from emcee_server.friends.service import list_friend_ids
from emcee_server.invites import notifications
from emcee_server.invites.join_requests import add_join_request
from emcee_server.invites.models import Invite, JoinRequest
from emcee_server.invites.service import (
    InviteNotFoundError,
    get_invite,
    is_invite_live,
    record_invite_use,
    require_live_invite,
)


class JoinStatus(StrEnum):
    OPEN = "open"
    NEEDS_APPROVAL = "needsApproval"
    PENDING = "pending"
    DECLINED = "declined"
    MEMBER = "member"


@dataclass(frozen=True)
class ChatPreview:
    name: str
    room_type: RoomType
    visibility: Visibility
    member_count: int


@dataclass(frozen=True)
class JoinState:
    status: JoinStatus
    chat_id: UUID
    chat: ChatPreview


@dataclass(frozen=True)
class FriendInviteResult:
    added_ids: list[UUID] = field(default_factory=list)
    pending_ids: list[UUID] = field(default_factory=list)


def preview_chat(typed_code: str) -> ChatPreview:
    invite, chat = _get_chat_invite(typed_code)
    require_live_invite(invite)
    return _build_preview(chat)


def get_join_state(typed_code: str, user_id: UUID) -> JoinState:
    invite, chat = _get_chat_invite(typed_code)
    return JoinState(_get_join_status(invite, chat, user_id), chat.id, _build_preview(chat))


def join_by_code(typed_code: str, user_id: UUID) -> JoinState:
    """Join the chat or ask its owner, either of which is one use. A repeat changes nothing."""
    invite, chat = _get_chat_invite(typed_code)
    locked_chat = lock_chat(chat.id)
    status = _get_join_status(invite, chat, user_id)
    if status is JoinStatus.OPEN:
        record_invite_use(invite)
        add_member(locked_chat, user_id)
    elif status is JoinStatus.NEEDS_APPROVAL:
        record_invite_use(invite)
        add_join_request(locked_chat, user_id)
    return get_join_state(typed_code, user_id)


def invite_friends(chat_id: UUID, inviter_id: UUID, friend_ids: list[UUID]) -> FriendInviteResult:
    """Add the inviter's friends. Only the owner's invite skips approval."""
    locked_chat = lock_chat_for_member(chat_id, inviter_id)
    chat = locked_chat.chat
    if not set(friend_ids) <= set(list_friend_ids(inviter_id)):
        raise ForbiddenError("not_friends", "userIds may only name friends of the caller.")
    result = FriendInviteResult()
    for friend_id in dict.fromkeys(friend_ids):
        if friend_id in locked_chat.member_ids:
            continue
        if inviter_id != chat.owner_id and _needs_approval(chat, friend_id):
            add_join_request(locked_chat, friend_id, invited_by_id=inviter_id)
            result.pending_ids.append(friend_id)
        else:
            add_member(locked_chat, friend_id)
            result.added_ids.append(friend_id)
    notifications.notify_added_users(chat, result.added_ids, inviter_id)
    return result


def _get_chat_invite(typed_code: str) -> tuple[Invite, Chat]:
    invite = get_invite(typed_code)
    if invite.plan_id is not None:
        raise NotFoundError("invite_is_for_plan", "The code belongs to a plan, not to a chat.")
    chat = db.session.get(Chat, invite.chat_id)
    # A chat without an owner is a closed Co-Parenting record.
    if chat is None or chat.owner_id is None:
        raise InviteNotFoundError
    return invite, chat


def _get_join_status(invite: Invite, chat: Chat, user_id: UUID) -> JoinStatus:
    """Return what the link offers the user. Only someone who has yet to use it needs it live."""
    membership = db.session.get(Membership, (chat.id, user_id))
    if membership is not None and membership.is_active:
        return JoinStatus.MEMBER
    if is_invite_live(invite) and not _needs_approval(chat, user_id):
        return JoinStatus.OPEN
    # A request outlives its link, which making the chat public revokes.
    request = db.session.get(JoinRequest, (chat.id, user_id))
    if request is not None:
        if request.declined_at is None:
            return JoinStatus.PENDING
        # Only a link that is newer than the refusal lets the user ask again.
        if request.declined_at >= invite.created_at:
            return JoinStatus.DECLINED
    require_live_invite(invite)
    return JoinStatus.NEEDS_APPROVAL


def _needs_approval(chat: Chat, user_id: UUID) -> bool:
    membership = db.session.get(Membership, (chat.id, user_id))
    was_removed = membership is not None and membership.status is MembershipStatus.REMOVED
    return was_removed or chat.visibility is Visibility.PRIVATE


def _build_preview(chat: Chat) -> ChatPreview:
    return ChatPreview(chat.name, chat.room_type, chat.visibility, len(list_member_ids(chat.id)))
