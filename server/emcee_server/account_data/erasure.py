"""The delayed half of account deletion. Foreign keys' ON DELETE rules cover the related tables."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, delete, select

from emcee_server.accounts.models import User
from emcee_server.accounts.signals import account_erasing
from emcee_server.chats.locking import lock_chat
from emcee_server.chats.models import Membership
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.jobs.definitions import JobType
from emcee_server.jobs.service import enqueue_job
from emcee_server.messages.editing import erase_message
from emcee_server.messages.models import Message, Reaction
from emcee_server.messages.reactions import remove_reaction
from emcee_server.messages.service import publish_message_change

# Gives a co-parent time to export the record, and leaves 16 of the promised 30 days for retries.
ERASURE_DELAY = timedelta(days=14)
MESSAGE_BATCH_SIZE = 100

ERASE_ACCOUNT_JOB = JobType("account_data.erase", lease_duration=timedelta(minutes=30))


def enqueue_due_erasures() -> None:
    is_due = User.deletion_requested_at <= get_current_time() - ERASURE_DELAY
    for user_id in db.session.scalars(select(User.id).where(is_due)).all():
        key = f"{ERASE_ACCOUNT_JOB.name}:{user_id}"
        enqueue_job(ERASE_ACCOUNT_JOB, {"user_id": str(user_id)}, unique_key=key, ordering_key=key)


def erase_account(user_id: UUID) -> None:
    """Erase a closed account. An interrupted run continues from its last committed batch."""
    user = db.session.get(User, user_id)
    if user is None:
        return
    next_chat_id = select(Message.chat_id).filter_by(author_id=user_id).limit(1)
    while (chat_id := db.session.scalar(next_chat_id)) is not None:
        _erase_message_batch(chat_id, user_id)
        # Releases the chat's lock, which every send in that chat waits for.
        db.session.commit()
    _remove_reactions(user_id)
    _unlink_mentions(user_id)
    account_erasing.send(user)
    db.session.execute(delete(User).filter_by(id=user_id))


def _erase_message_batch(chat_id: UUID, author_id: UUID) -> None:
    locked_chat = lock_chat(chat_id)
    batch = (
        select(Message).filter_by(chat_id=chat_id, author_id=author_id).limit(MESSAGE_BATCH_SIZE)
    )
    for message in db.session.scalars(batch).all():
        message.author_id = None
        erase_message(locked_chat, message)


def _remove_reactions(user_id: UUID) -> None:
    """Remove them one by one, because the foreign key would not update the threads' versions."""
    reactions = (
        select(Message.chat_id, Reaction.message_id, Reaction.emoji)
        .join_from(Reaction, Message)
        .where(Reaction.user_id == user_id)
    )
    for chat_id, message_id, emoji in db.session.execute(reactions).all():
        remove_reaction(lock_chat(chat_id), user_id, message_id, emoji)
        db.session.commit()


def _unlink_mentions(user_id: UUID) -> None:
    """Remove the user's id from others' messages. The text belongs to its author and stays."""
    mentioning_messages = (
        select(Message.chat_id, Message.id)
        .join(Membership, Membership.chat_id == Message.chat_id)
        .where(Membership.user_id == user_id, any_(Message.mentioned_user_ids) == user_id)
    )
    for chat_id, message_id in db.session.execute(mentioning_messages).all():
        locked_chat = lock_chat(chat_id)
        message = db.session.get_one(Message, message_id, populate_existing=True)
        message.mentioned_user_ids = [
            mentioned_id for mentioned_id in message.mentioned_user_ids if mentioned_id != user_id
        ]
        publish_message_change(locked_chat, message)
        db.session.commit()
