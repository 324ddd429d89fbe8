"""Relays a reply to the chat's members while the model writes it."""

import time
from collections.abc import Iterable
from dataclasses import dataclass, field

from emcee_server.assistant.schemas import MessageDeltaSchema
from emcee_server.chats.access import list_member_ids
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.schemas import MAX_MESSAGE_LENGTH
from emcee_server.model_client.interface import ToolCall
from emcee_server.realtime import define_server_event

DELTA_INTERVAL_SECONDS = 0.1

MESSAGE_DELTA = define_server_event("message:delta", MessageDeltaSchema)


@dataclass
class ModelOutput:
    text: str = ""
    tool_calls: list[ToolCall] = field(default_factory=list)


def relay_output(reply: Message, fragments: Iterable[str | ToolCall]) -> ModelOutput:
    """Collect `fragments`, and emit the text so far at most once per DELTA_INTERVAL_SECONDS."""
    output = ModelOutput()
    next_delta_time = time.monotonic()
    for fragment in fragments:
        if isinstance(fragment, ToolCall):
            output.tool_calls.append(fragment)
            continue
        output.text = (output.text + fragment)[:MAX_MESSAGE_LENGTH]
        if len(output.text) == MAX_MESSAGE_LENGTH:
            break
        if time.monotonic() >= next_delta_time:
            _emit_delta(reply, output.text)
            next_delta_time = time.monotonic() + DELTA_INTERVAL_SECONDS
    return output


def _emit_delta(reply: Message, text: str) -> None:
    # The members are read for each delta, so a removed member stops receiving at once.
    member_ids = list_member_ids(reply.chat_id)
    db.session.commit()
    delta = {"chat_id": reply.chat_id, "message_id": reply.id, "text": text}
    MESSAGE_DELTA.emit_now(member_ids, delta)
