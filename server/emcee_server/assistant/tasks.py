"""The job that turns a pending reply into a complete or a failed one."""

import logging
from datetime import date
from uuid import UUID

from emcee_server.accounts.models import User
from emcee_server.action_cards.models import ActionCard
from emcee_server.action_cards.proposals import build_action_card, list_offered_tools
from emcee_server.assistant.context import load_reply_context
from emcee_server.assistant.prompts import build_reply_prompt
from emcee_server.assistant.replies import REPLY_JOB, REPLY_TIMEOUT_SECONDS, find_request
from emcee_server.assistant.streaming import relay_output
from emcee_server.cases.service import close_case, find_case_awaiting_ruling, publish_case_change
from emcee_server.chats.models import Chat
from emcee_server.database import db
from emcee_server.jobs.definitions import JobPayload, handle_job
from emcee_server.messages.models import Message
from emcee_server.messages.pending import (
    complete_pending_message,
    fail_pending_message,
    lock_pending_message,
)
from emcee_server.model_client.interface import ModelError, ModelRefusalError, ModelTimeoutError
from emcee_server.model_client.slot import model_client_slot
from emcee_server.quotas.limits import Quota
from emcee_server.quotas.service import refund_quota
from emcee_server.text import normalize_text

logger = logging.getLogger(__name__)

_FAILURE_CODES = {ModelTimeoutError: "assistant_timed_out", ModelRefusalError: "assistant_refused"}
_DEFAULT_FAILURE_CODE = "assistant_failed"


def fail_reply(payload: JobPayload, code: str = _DEFAULT_FAILURE_CODE) -> None:
    """Mark the reply as failed with the system event `code`, and refund its quota."""
    if locked_reply := lock_pending_message(UUID(payload["message_id"])):
        locked_chat, reply = locked_reply
        fail_pending_message(locked_chat, reply, code)
        if find_case_awaiting_ruling(reply):
            publish_case_change(locked_chat)
    period_start = date.fromisoformat(payload["period_start"])
    refund_quota(UUID(payload["user_id"]), Quota.AI_REPLIES, period_start)


@handle_job(REPLY_JOB, on_failure=fail_reply)
def generate_reply(payload: JobPayload) -> None:
    model = model_client_slot.get()
    if model is None:
        return fail_reply(payload, "assistant_not_configured")
    reply = db.session.get(Message, UUID(payload["message_id"]))
    requester = db.session.get(User, UUID(payload["user_id"]))
    if reply is None or requester is None or (request := find_request(reply)) is None:
        return fail_reply(payload)
    chat = db.session.get_one(Chat, reply.chat_id)
    context = load_reply_context(chat, reply, request, requester)
    tools = [] if context.poll else list_offered_tools(chat.room_type)
    prompt = build_reply_prompt(context, has_tools=bool(tools))
    db.session.commit()
    try:
        fragments = model.stream_reply(prompt, timeout_seconds=REPLY_TIMEOUT_SECONDS, tools=tools)
        output = relay_output(reply, fragments)
    except ModelError as error:
        logger.warning("Reply %s failed: %s", reply.id, error)
        return fail_reply(payload, _FAILURE_CODES.get(type(error), _DEFAULT_FAILURE_CODE))
    card = build_action_card(chat, requester, output.tool_calls)
    return _complete_reply(payload, normalize_text(output.text), card)


def _complete_reply(payload: JobPayload, text: str, card: ActionCard | None) -> None:
    locked_reply = lock_pending_message(UUID(payload["message_id"]))
    if locked_reply is None or not (text or card):
        return fail_reply(payload)
    locked_chat, reply = locked_reply
    reply.text = text
    if card is not None:
        db.session.add(card)
        reply.card = {"type": "action", "id": str(card.id)}
    if case := find_case_awaiting_ruling(reply):
        close_case(locked_chat, case, ruling=reply)
    return complete_pending_message(locked_chat, reply)
