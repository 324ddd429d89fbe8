from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from emcee_server.accounts.models import Tier
from emcee_server.assistant import tasks
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.models import Message
from tests.factories import create_chat, create_message, create_user
from tests.support.assistant import (
    ask_host,
    fetch_system_event_codes,
    fetch_thread,
    get_used_reply_count,
    set_used_reply_count,
)
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs


@pytest.fixture
def chat(sam, noor):
    return create_chat(sam, noor)


def retry_reply(chat, user, reply):
    return ApiClient(user).post(f"/chats/{chat.id}/replies/{reply['id']}/retry")


def test_reply_names_the_member_who_spoke_first(model_server, chat, sam, noor):
    create_message(chat, noor, "Morning!")

    reply = ask_host(chat, sam, "who spoke first?")

    assert reply["text"] == "Noor spoke first."
    assert (reply["status"], reply["requestedById"]) == ("complete", str(sam.id))


@pytest.mark.parametrize(
    ("text", "expected_count"),
    [("@emcee hello", 2), ("Hello", 1), ("Write to hi@emcee.example", 1), ("@Emceeing", 1)],
)
def test_only_a_mention_starts_a_reply(chat, sam, text, expected_count):
    SocketClient(sam).send_message(chat, text)

    assert len(fetch_thread(chat, sam)) == expected_count


def test_replying_to_the_host_starts_a_reply(chat, sam):
    host_message = create_message(chat, None, is_from_assistant=True)

    SocketClient(sam).send_message(chat, "Why?", replyToId=str(host_message.id))

    assert fetch_thread(chat, sam)[-1]["status"] == "pending"


def test_resend_starts_one_reply_and_is_charged_once(chat, sam):
    socket, client_id = SocketClient(sam), str(uuid4())

    for _ in range(2):
        socket.send_message(chat, asksAssistant=True, clientId=client_id)

    assert len(fetch_thread(chat, sam)) == 2
    assert get_used_reply_count(sam) == 1


def test_reply_streams_to_members_only(model_server, chat, sam, noor, theo):
    model_server.add_rule(reply="Hello everyone")
    member_socket, outsider_socket = SocketClient(noor), SocketClient(theo)

    ask_host(chat, sam)

    assert member_socket.get_events("message:delta")[0]["text"] == "Hello"
    assert member_socket.get_events("message:update")[-1]["text"] == "Hello everyone"
    assert outsider_socket.get_events() == []


def test_overlong_reply_is_truncated(model_server, chat, sam):
    model_server.add_rule(reply="x" * 9000)

    assert len(ask_host(chat, sam)["text"]) == 8000


@pytest.mark.parametrize(
    ("rule", "expected_code"),
    [
        ({"failure": "cut_stream"}, "assistant_failed"),
        ({"failure": "http_error"}, "assistant_failed"),
        ({"reply": ""}, "assistant_failed"),
        ({"failure": "refusal"}, "assistant_refused"),
    ],
)
def test_model_failure_is_shown_and_refunded(model_server, chat, sam, rule, expected_code):
    model_server.add_rule(**rule)

    reply = ask_host(chat, sam)

    assert (reply["status"], reply["text"]) == ("failed", "")
    assert reply["systemEvent"]["code"] == expected_code
    assert get_used_reply_count(sam) == 0


def test_slow_model_times_out(model_server, chat, sam, monkeypatch):
    monkeypatch.setattr(tasks, "REPLY_TIMEOUT_SECONDS", 0.1)
    model_server.add_rule(delay_seconds=60)

    assert ask_host(chat, sam)["systemEvent"]["code"] == "assistant_timed_out"


def test_server_without_a_model_says_so(chat, sam):
    assert ask_host(chat, sam)["systemEvent"]["code"] == "assistant_not_configured"


def test_retry_completes_the_same_message_on_the_retriers_quota(model_server, chat, sam, noor):
    model_server.add_rule(failure="http_error", max_uses=1)
    failed_reply = ask_host(chat, sam)

    retry_reply(chat, noor, failed_reply)
    run_due_jobs()

    reply = fetch_thread(chat, sam)[-1]
    assert (reply["id"], reply["status"]) == (failed_reply["id"], "complete")
    assert (get_used_reply_count(sam), get_used_reply_count(noor)) == (0, 1)


def test_second_retry_of_a_pending_reply_is_not_charged(chat, sam, noor):
    failed_reply = ask_host(chat, sam)
    retry_reply(chat, sam, failed_reply)

    retry_reply(chat, noor, failed_reply)

    assert get_used_reply_count(noor) == 0


def test_members_message_cannot_be_retried(chat, sam):
    message = create_message(chat, sam)

    assert retry_reply(chat, sam, {"id": message.id}).json["code"] == "reply_not_retryable"


def test_request_deleted_before_the_job_never_reaches_the_model(model_server, chat, sam):
    SocketClient(sam).send_message(chat, asksAssistant=True)
    request_id = fetch_thread(chat, sam)[0]["id"]
    db.session.get_one(Message, request_id).deleted_at = get_current_time()

    run_due_jobs()

    assert model_server.get_requests() == []
    assert get_used_reply_count(sam) == 0


def test_past_the_quota_the_message_is_delivered_without_a_reply(model_server, chat, sam):
    set_used_reply_count(sam, 30)

    last_message = ask_host(chat, sam, "One more?")

    assert last_message["text"] == "One more?"
    assert model_server.get_requests() == []


def test_only_the_asker_is_told_of_the_exceeded_quota(chat, sam, noor):
    set_used_reply_count(sam, 30)
    asker_socket, other_socket = SocketClient(sam), SocketClient(noor)

    asker_socket.send_message(chat, asksAssistant=True)

    [event] = asker_socket.get_events("quota:exceeded")
    assert (event["quota"], event["limit"]) == ("aiReplies", 30)
    assert other_socket.get_events("quota:exceeded") == []


def test_past_fair_use_the_reply_is_delayed(model_server, app):
    subscriber = create_user(tier=Tier.PLUS)
    chat = create_chat(subscriber)
    set_used_reply_count(subscriber, 500)

    delayed_reply = ask_host(chat, subscriber)
    with time_machine.travel(get_current_time() + timedelta(seconds=31)):
        run_due_jobs()

    assert delayed_reply["systemEvent"]["code"] == "assistant_delayed"
    assert fetch_thread(chat, subscriber)[-1]["status"] == "complete"


def test_fair_use_delay_does_not_hold_up_another_member(model_server, sam):
    subscriber = create_user(tier=Tier.PLUS)
    chat = create_chat(subscriber, sam)
    set_used_reply_count(subscriber, 500)
    ask_host(chat, subscriber)

    assert ask_host(chat, sam)["status"] == "complete"


def test_emergency_notice_needs_no_request_to_the_host(chat, sam):
    SocketClient(sam).send_message(chat, "I can't breathe")

    assert fetch_system_event_codes(chat, sam) == ["emergency_notice"]


def test_emergency_notice_shows_with_the_model_down(model_server, chat, sam):
    model_server.add_rule(failure="http_error")

    ask_host(chat, sam, "I can't breathe")

    assert fetch_system_event_codes(chat, sam) == ["emergency_notice", "assistant_failed"]


def test_emergency_notice_shows_past_the_quota(chat, sam):
    set_used_reply_count(sam, 30)

    ask_host(chat, sam, "I can't breathe")

    assert fetch_system_event_codes(chat, sam) == ["emergency_notice"]


def test_edit_that_adds_emergency_words_adds_the_notice(chat, sam):
    message = SocketClient(sam).send_message(chat, "I can breathe")["data"]

    ApiClient(sam).patch(f"/chats/{chat.id}/messages/{message['id']}", {"text": "I can't breathe"})

    assert fetch_system_event_codes(chat, sam) == ["emergency_notice"]


def test_edit_that_keeps_emergency_words_adds_no_second_notice(chat, sam):
    message = SocketClient(sam).send_message(chat, "cant breathe")["data"]

    ApiClient(sam).patch(f"/chats/{chat.id}/messages/{message['id']}", {"text": "I can't breathe"})

    assert fetch_system_event_codes(chat, sam) == ["emergency_notice"]


def test_custody_question_points_to_an_attorney(model_server, chat, sam):
    ask_host(chat, sam, "Can I get full custody?")

    assert fetch_system_event_codes(chat, sam) == ["custody_notice"]
