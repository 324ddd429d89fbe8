"""Find a time: members opt in, and the card offers the slots that suit most of them."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from emcee_server.chats.locking import LockedChat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import ConflictError, NotFoundError
from emcee_server.messages.models import Message
from emcee_server.messages.service import find_message_by_client_id, post_message
from emcee_server.places.free_times import Interval, expand_free_times
from emcee_server.polls.models import PollOption
from emcee_server.polls.schemas import MIN_OPTION_COUNT, TimeSearchReferenceSchema
from emcee_server.polls.service import create_poll
from emcee_server.polls.time_search_models import TimeSearch, TimeSearchParticipant
from emcee_server.polls.time_slots import TimeSlot, rank_time_slots
from emcee_server.realtime import define_server_event

MIN_NOTICE = timedelta(hours=2)
# Also the duration of a participant's consent.
SEARCH_PERIOD = timedelta(days=7)
CARD_TITLE = "Find a time"
TIME_POLL_QUESTION = "When should we meet?"

TIME_SEARCH_UPDATE = define_server_event("timeSearch:update", TimeSearchReferenceSchema)


def get_time_search(chat_id: UUID, search_id: UUID) -> TimeSearch:
    search = db.session.get(TimeSearch, search_id)
    if search is None or search.chat_id != chat_id:
        raise NotFoundError("not_found", f"Chat {chat_id} has no time search {search_id}.")
    return search


def find_time_search_of_message(message: Message) -> TimeSearch | None:
    if message.card is None or message.card["type"] != "timeSearch":
        return None
    return db.session.get(TimeSearch, UUID(message.card["id"]))


def create_time_search(locked_chat: LockedChat, creator_id: UUID, client_id: UUID) -> TimeSearch:
    """Post a card with no participant, or return the one stored under `client_id`."""
    chat_id = locked_chat.chat.id
    if stored_message := find_message_by_client_id(chat_id, creator_id, client_id):
        if stored_search := find_time_search_of_message(stored_message):
            return stored_search
        raise ConflictError("validation_failed", f"client_id {client_id} is already in use.")
    search = TimeSearch(id=uuid4(), chat_id=chat_id)
    db.session.add(search)
    card = {"type": "timeSearch", "id": str(search.id)}
    message = Message(author_id=creator_id, client_id=client_id, text=CARD_TITLE, card=card)
    post_message(locked_chat, message)
    return search


def build_time_search_view(search: TimeSearch) -> dict[str, Any]:
    window = _get_remaining_window(search)
    return {
        "id": search.id,
        "chat_id": search.chat_id,
        "poll_id": search.poll_id,
        "is_expired": window.start >= window.end,
        "participant_ids": [participant.user_id for participant in search.participants],
        "slots": _compute_slots(search),
    }


def set_participation(
    locked_chat: LockedChat, search: TimeSearch, user_id: UUID, *, is_participating: bool
) -> None:
    if not is_participating:
        search.participants = [item for item in search.participants if item.user_id != user_id]
    elif all(item.user_id != user_id for item in search.participants):
        search.participants.append(TimeSearchParticipant(user_id=user_id))
    _publish_time_search(locked_chat, search)


def leave_time_searches(locked_chat: LockedChat, user_id: UUID) -> None:
    query = select(TimeSearch).where(
        TimeSearch.chat_id == locked_chat.chat.id, TimeSearch.participants.any(user_id=user_id)
    )
    for search in db.session.scalars(query).all():
        set_participation(locked_chat, search, user_id, is_participating=False)


def start_time_poll(locked_chat: LockedChat, search: TimeSearch, user_id: UUID) -> None:
    """Put the current slots to a vote. A search has one poll."""
    if search.poll_id is not None:
        return
    starts = sorted(slot.starts_at for slot in _compute_slots(search))
    if len(starts) < MIN_OPTION_COUNT:
        raise ConflictError("too_few_slots", f"A poll needs {MIN_OPTION_COUNT} slots.")
    options = [PollOption(starts_at=start) for start in starts]
    search.poll_id = create_poll(
        locked_chat, user_id, uuid4(), TIME_POLL_QUESTION, options, allows_multiple=True
    ).id
    _publish_time_search(locked_chat, search)


def _get_remaining_window(search: TimeSearch) -> Interval:
    return Interval(get_current_time() + MIN_NOTICE, search.created_at + SEARCH_PERIOD)


def _compute_slots(search: TimeSearch) -> list[TimeSlot]:
    window = _get_remaining_window(search)
    return rank_time_slots(
        expand_free_times(participant.user.free_times, participant.user.time_zone, window)
        for participant in search.participants
    )


def _publish_time_search(locked_chat: LockedChat, search: TimeSearch) -> None:
    db.session.flush()
    TIME_SEARCH_UPDATE.emit_after_commit(locked_chat.member_ids, search)
