from typing import Any
from uuid import UUID

from sqlalchemy import or_, select

from emcee_server.accounts.models import User
from emcee_server.accounts.signals import account_erasing
from emcee_server.cases.models import Case
from emcee_server.cases.service import (
    close_case,
    erase_ruling,
    erase_side,
    find_open_case,
    publish_case_change,
    remove_party,
)
from emcee_server.chats import signals
from emcee_server.chats.locking import LockedChat, lock_chat
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.signals import message_erasing


@signals.member_left.connect
def remove_departed_party(locked_chat: LockedChat, user_id: UUID, **_: Any) -> None:
    if case := find_open_case(locked_chat.chat.id):
        remove_party(locked_chat, case, user_id)


@signals.settings_changed.connect
def close_case_on_room_change(locked_chat: LockedChat, changes: dict[str, Any], **_: Any) -> None:
    if "room_type" in changes and (case := find_open_case(locked_chat.chat.id)):
        close_case(locked_chat, case, ruling=None)


@message_erasing.connect
def update_case_of_message(locked_chat: LockedChat, message: Message) -> None:
    """Erasing a question closes its case and erases the ruling, which restates the question."""
    has_message = or_(Case.question_message_id == message.id, Case.ruling_message_id == message.id)
    case = db.session.scalar(select(Case).where(has_message))
    if case is None:
        return
    if case.question_message_id == message.id:
        erase_ruling(locked_chat, case)
        if case.is_open:
            close_case(locked_chat, case, ruling=None)
    publish_case_change(locked_chat)


@account_erasing.connect
def erase_sides_of_user(user: User) -> None:
    query = select(Case).where(Case.sides.any(user_id=user.id)).order_by(Case.chat_id)
    for case in db.session.scalars(query).all():
        erase_side(lock_chat(case.chat_id), case, user.id)
