"""Every change to a poll happens under its chat's lock."""

from uuid import UUID, uuid4

from sqlalchemy import select

from emcee_server.chats.access import require_owner
from emcee_server.chats.locking import LockedChat
from emcee_server.database import db
from emcee_server.errors import ConflictError, InvalidInputError, NotFoundError
from emcee_server.messages.models import Message
from emcee_server.messages.service import find_message_by_client_id, post_message
from emcee_server.polls.models import Poll, PollOption, PollVote
from emcee_server.polls.schemas import PollSchema
from emcee_server.polls.signals import poll_closed
from emcee_server.realtime import define_server_event

POLL_UPDATE = define_server_event("poll:update", PollSchema)


def get_poll(chat_id: UUID, poll_id: UUID) -> Poll:
    poll = db.session.get(Poll, poll_id)
    if poll is None or poll.chat_id != chat_id:
        raise NotFoundError("not_found", f"Chat {chat_id} has no poll {poll_id}.")
    return poll


def find_poll_of_message(message: Message) -> Poll | None:
    if message.card is None or message.card["type"] != "poll":
        return None
    return db.session.get(Poll, UUID(message.card["id"]))


def create_poll(
    locked_chat: LockedChat,
    creator_id: UUID,
    client_id: UUID,
    question: str,
    options: list[PollOption],
    *,
    allows_multiple: bool = False,
) -> Poll:
    """Post a poll with the unsaved `options`, or return the one stored under `client_id`."""
    chat_id = locked_chat.chat.id
    if stored_message := find_message_by_client_id(chat_id, creator_id, client_id):
        if stored_poll := find_poll_of_message(stored_message):
            return stored_poll
        raise ConflictError("validation_failed", f"client_id {client_id} is already in use.")
    poll_id = uuid4()
    card = {"type": "poll", "id": str(poll_id)}
    message = Message(author_id=creator_id, client_id=client_id, text=question, card=card)
    post_message(locked_chat, message)
    for position, option in enumerate(options):
        option.position = position
    poll = Poll(
        id=poll_id,
        chat_id=chat_id,
        message=message,
        options=options,
        allows_multiple=allows_multiple,
    )
    db.session.add(poll)
    db.session.flush()
    return poll


def set_votes(locked_chat: LockedChat, poll: Poll, user_id: UUID, option_ids: set[UUID]) -> None:
    """Replace the user's votes with `option_ids`."""
    if poll.is_closed:
        raise ConflictError("poll_closed", f"Poll {poll.id} is closed.")
    if not option_ids <= {option.id for option in poll.options}:
        raise InvalidInputError("validation_failed", f"An option is not in poll {poll.id}.")
    if len(option_ids) > 1 and not poll.allows_multiple:
        raise InvalidInputError("validation_failed", f"Poll {poll.id} takes one vote per member.")
    for option in poll.options:
        if option.id not in option_ids:
            option.votes = [vote for vote in option.votes if vote.user_id != user_id]
        elif user_id not in option.voter_ids:
            option.votes.append(PollVote(user_id=user_id))
    _publish_poll(locked_chat, poll)


def close_poll(locked_chat: LockedChat, poll: Poll, user_id: UUID) -> None:
    """Make the result final. The poll's creator and the chat's owner may."""
    if user_id != poll.message.author_id:
        require_owner(locked_chat.chat, user_id)
    if poll.is_closed:
        return
    poll.is_closed = True
    _publish_poll(locked_chat, poll)
    poll_closed.send(locked_chat, poll=poll, closed_by_id=user_id)


def withdraw_open_votes(locked_chat: LockedChat, user_id: UUID) -> None:
    has_vote = Poll.options.any(PollOption.votes.any(user_id=user_id))
    query = select(Poll).where(Poll.chat_id == locked_chat.chat.id, ~Poll.is_closed, has_vote)
    for poll in db.session.scalars(query).all():
        set_votes(locked_chat, poll, user_id, set())


def _publish_poll(locked_chat: LockedChat, poll: Poll) -> None:
    poll.version += 1
    db.session.flush()
    POLL_UPDATE.emit_after_commit(locked_chat.member_ids, poll)
