"""Every change to a case happens under its chat's lock."""

import re
from uuid import UUID

from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.cases.models import Case, CaseSide, CaseStatus
from emcee_server.chats.access import require_owner
from emcee_server.chats.locking import LockedChat
from emcee_server.chats.schemas import ChatReferenceSchema
from emcee_server.database import db
from emcee_server.errors import ConflictError, NotFoundError
from emcee_server.messages.editing import erase_message
from emcee_server.messages.models import Message, MessageKind
from emcee_server.messages.service import post_message, post_system_message
from emcee_server.realtime import define_server_event
from emcee_server.safety_words import contains_emergency_words

MAX_PARTY_COUNT = 8
# In a chat of up to this size, a question that names nobody makes every member a party.
MAX_DEFAULT_PARTY_COUNT = 4

CASE_UPDATE = define_server_event("case:update", ChatReferenceSchema)


def find_open_case(chat_id: UUID) -> Case | None:
    return db.session.scalar(select(Case).where(Case.chat_id == chat_id, Case.is_open))


def find_case_awaiting_ruling(reply: Message) -> Case | None:
    """Return the open case whose ruling is `reply`, if it still has every side."""
    case = find_open_case(reply.chat_id)
    is_awaiting = case and case.ruling_message_id == reply.id and case.has_every_side
    return case if is_awaiting else None


def get_case(chat_id: UUID, case_id: UUID) -> Case:
    case = db.session.get(Case, case_id)
    if case is None or case.chat_id != chat_id:
        raise NotFoundError("case_not_found", f"Chat {chat_id} has no case {case_id}.")
    return case


def open_case(locked_chat: LockedChat, opener_id: UUID, question: Message) -> Case:
    party_ids = _choose_party_ids(locked_chat, opener_id, question.text)
    case = Case(
        chat_id=locked_chat.chat.id,
        question_message=question,
        sides=[CaseSide(user_id=user_id) for user_id in party_ids],
    )
    db.session.add(case)
    publish_case_change(locked_chat)
    card_message = Message(
        kind=MessageKind.SYSTEM,
        system_event={"code": "case_opened", "params": {"userId": str(opener_id)}},
        card={"type": "case", "id": str(case.id)},
    )
    post_message(locked_chat, card_message)
    return case


def request_missing_side(locked_chat: LockedChat, case: Case) -> None:
    missing_side = next((side for side in case.sides if not side.statement), None)
    if missing_side is None:
        post_system_message(locked_chat, "case_needs_another_party")
    else:
        post_system_message(locked_chat, "case_side_missing", userId=missing_side.user_id)


def give_side(locked_chat: LockedChat, case: Case, user_id: UUID, statement: str) -> None:
    """Store the user's statement. A member who is not yet a party becomes one."""
    _require_editable(case)
    side = case.find_side(user_id)
    if side is not None:
        side.statement = statement
    elif len(case.sides) < MAX_PARTY_COUNT:
        case.sides.append(CaseSide(user_id=user_id, statement=statement))
    else:
        raise ConflictError("case_full", f"A case has at most {MAX_PARTY_COUNT} parties.")
    publish_case_change(locked_chat)
    if contains_emergency_words(statement):
        post_system_message(locked_chat, "emergency_notice")


def leave_case(locked_chat: LockedChat, case: Case, user_id: UUID) -> None:
    _require_editable(case)
    remove_party(locked_chat, case, user_id)


def remove_party(locked_chat: LockedChat, case: Case, user_id: UUID) -> None:
    case.sides = [side for side in case.sides if side.user_id != user_id]
    publish_case_change(locked_chat)


def withdraw_case(locked_chat: LockedChat, case: Case, user_id: UUID) -> None:
    """Close the case without a ruling. Its opener and the chat's owner may."""
    if user_id != case.question_message.author_id:
        require_owner(locked_chat.chat, user_id)
    _require_editable(case)
    close_case(locked_chat, case, ruling=None)


def close_case(locked_chat: LockedChat, case: Case, ruling: Message | None) -> None:
    case.is_open = False
    case.ruling_message = ruling
    publish_case_change(locked_chat)


def erase_side(locked_chat: LockedChat, case: Case, user_id: UUID) -> None:
    """Erase the user's side without authorization, and the ruling that summarizes it."""
    if case.find_side(user_id) is not None:
        erase_ruling(locked_chat, case)
        remove_party(locked_chat, case, user_id)


def erase_ruling(locked_chat: LockedChat, case: Case) -> None:
    if case.ruling_message is not None and not case.ruling_message.is_deleted:
        erase_message(locked_chat, case.ruling_message)


def publish_case_change(locked_chat: LockedChat) -> None:
    db.session.flush()
    CASE_UPDATE.emit_after_commit(locked_chat.member_ids, {"chat_id": locked_chat.chat.id})


def _require_editable(case: Case) -> None:
    if case.status not in (CaseStatus.COLLECTING, CaseStatus.READY):
        raise ConflictError("case_closed", f"Case {case.id} has the status {case.status}.")


def _choose_party_ids(locked_chat: LockedChat, opener_id: UUID, question: str) -> list[UUID]:
    """Return the opener, then the members whose first name is in `question`."""
    other_members = db.session.scalars(
        select(User)
        .where(User.id.in_(locked_chat.member_ids), User.id != opener_id)
        .order_by(User.display_name)
    ).all()
    parties = [member for member in other_members if _is_named(member, question)]
    if not parties and len(locked_chat.member_ids) <= MAX_DEFAULT_PARTY_COUNT:
        parties = list(other_members)
    return [opener_id, *(party.id for party in parties)][:MAX_PARTY_COUNT]


def _is_named(member: User, text: str) -> bool:
    first_name = member.display_name.partition(" ")[0]
    return re.search(rf"(?<!\w){re.escape(first_name)}(?!\w)", text, re.IGNORECASE) is not None
