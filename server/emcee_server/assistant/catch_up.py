"""A private summary of the messages that a member has missed."""

import logging
from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel, Field

from emcee_server.accounts.models import User
from emcee_server.assistant.context import list_recent_messages, quote_message
from emcee_server.assistant.prompts import shorten_history
from emcee_server.chats.models import Chat
from emcee_server.database import db
from emcee_server.errors import ConflictError, UnavailableError
from emcee_server.messages.author_labels import load_author_labels
from emcee_server.messages.models import Message
from emcee_server.model_client.interface import ModelError
from emcee_server.model_client.prompt import Prompt
from emcee_server.model_client.slot import model_client_slot
from emcee_server.notes.service import list_notes
from emcee_server.quotas.limits import FAIR_USE_DAILY_REPLY_COUNT, Quota
from emcee_server.quotas.service import charge_quota, refund_quota
from emcee_server.rate_limits import enforce_rate_limit

logger = logging.getLogger(__name__)

MIN_MISSED_MESSAGE_COUNT = 20
MAX_SUMMARIZED_MESSAGE_COUNT = 200
CATCH_UP_TIMEOUT_SECONDS = 25

_INSTRUCTIONS = """\
You are Emcee, the AI host of a group chat. `reader` has missed `messages`. Write to the reader, \
in the language of the messages, and take no side.
- `summary`: what the conversation was about, in at most three sentences.
- `decisions`: what the group settled.
- `requests`: what was asked of the reader and is still unanswered.
Each item is one sentence, with the `number` of the message that shows it. Leave a list empty \
rather than guess. `notes` are background, not news."""


class CitedItem(BaseModel):
    text: str = Field(min_length=1, max_length=400)
    message_number: int


class CatchUpOutput(BaseModel):
    summary: str = Field(min_length=1, max_length=1200)
    decisions: list[CitedItem] = Field(max_length=10)
    requests: list[CitedItem] = Field(max_length=10)


@dataclass(frozen=True)
class CatchUpItem:
    text: str
    message_id: UUID


@dataclass(frozen=True)
class CatchUp:
    summary: str
    decisions: list[CatchUpItem]
    requests: list[CatchUpItem]
    message_count: int


def summarize_missed_messages(chat: Chat, reader: User, after_sequence_number: int) -> CatchUp:
    """Summarize the messages after `after_sequence_number` for one AI reply. Nothing is stored."""
    messages = list_recent_messages(
        chat.id, Message.sequence_number > after_sequence_number, MAX_SUMMARIZED_MESSAGE_COUNT
    )
    missed_count = chat.last_sequence_number - after_sequence_number
    if missed_count < MIN_MISSED_MESSAGE_COUNT or not messages:
        raise ConflictError(
            "too_few_missed_messages", f"A summary needs {MIN_MISSED_MESSAGE_COUNT} messages."
        )
    output = _request_summary(reader, _build_prompt(chat, reader, messages))
    return CatchUp(
        summary=output.summary,
        decisions=_link_items(output.decisions, messages),
        requests=_link_items(output.requests, messages),
        message_count=len(messages),
    )


def _build_prompt(chat: Chat, reader: User, messages: list[Message]) -> Prompt:
    labels = load_author_labels(chat.id)
    quotes = shorten_history([quote_message(message, labels) for message in messages])
    numbered_quotes = [
        {"number": message.sequence_number, "author": quote.author, "text": quote.text}
        for message, quote in zip(messages, quotes, strict=True)
    ]
    notes = [note.text for note in list_notes(chat.id)]
    return Prompt(
        _INSTRUCTIONS, {"reader": labels[reader.id], "notes": notes, "messages": numbered_quotes}
    )


def _request_summary(reader: User, prompt: Prompt) -> CatchUpOutput:
    model = model_client_slot.get()
    if model is None:
        raise UnavailableError("assistant_not_configured", "MODEL_BASE_URL is not set.")
    charge = charge_quota(reader, Quota.AI_REPLIES)
    if charge.used_count > FAIR_USE_DAILY_REPLY_COUNT:
        enforce_rate_limit("2 per minute", "catch_up_past_fair_use", reader.id)
    db.session.commit()
    try:
        return model.generate_structured(
            prompt, CatchUpOutput, timeout_seconds=CATCH_UP_TIMEOUT_SECONDS
        )
    except ModelError as error:
        logger.warning("A catch-up failed: %s", error)
        refund_quota(reader.id, Quota.AI_REPLIES, charge.period_start)
        # An error response rolls back the request's transaction.
        db.session.commit()
        raise UnavailableError("catch_up_failed", "The model returned no summary.") from error


def _link_items(items: list[CitedItem], messages: list[Message]) -> list[CatchUpItem]:
    """Resolve each item's message, and drop the items that cite none of `messages`."""
    message_ids = {message.sequence_number: message.id for message in messages}
    return [
        CatchUpItem(item.text, message_ids[item.message_number])
        for item in items
        if item.message_number in message_ids
    ]
