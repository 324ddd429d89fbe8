from uuid import UUID

from emcee_server.accounts.models import User
from emcee_server.chats.models import Chat
from emcee_server.chats.schemas import ChatMemberReferenceSchema
from emcee_server.database import db
from emcee_server.invites.models import JoinRequest
from emcee_server.push.service import Notification, NotificationCategory, notify_users
from emcee_server.realtime import define_server_event

JOIN_REQUEST_UPDATE = define_server_event("joinRequest:update", ChatMemberReferenceSchema)


def publish_request_change(request: JoinRequest) -> None:
    """Tell the requester and the chat's owner to refetch their join requests."""
    recipient_ids = [user_id for user_id in (request.user_id, request.chat.owner_id) if user_id]
    JOIN_REQUEST_UPDATE.emit_after_commit(recipient_ids, request)


def notify_owner(request: JoinRequest, owner_id: UUID) -> None:
    notification = Notification(
        NotificationCategory.REQUESTS,
        title=request.chat.name,
        body=f"{request.user.display_name} is waiting for you to let them in",
        route=f"/chats/{request.chat_id}/settings",
        collapse_key=f"join:{request.chat_id}",
        sender_id=request.user_id,
        chat_id=request.chat_id,
    )
    notify_users([owner_id], notification)


def notify_added_users(chat: Chat, user_ids: list[UUID], added_by_id: UUID) -> None:
    notification = Notification(
        NotificationCategory.REQUESTS,
        title=chat.name,
        body=f"{db.session.get_one(User, added_by_id).display_name} added you to the chat",
        route=f"/chats/{chat.id}",
        sender_id=added_by_id,
        chat_id=chat.id,
    )
    notify_users(user_ids, notification)
