from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest

from emcee_server.accounts.sessions import decode_session_id, start_session
from emcee_server.chats.locking import lock_chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.editing import delete_message
from emcee_server.messages.fast_sending import build_text_message, try_send_text_message
from emcee_server.messages.models import MessageKind
from emcee_server.messages.schemas import EXCERPT_LENGTH, MessageSchema
from emcee_server.messages.service import send_message
from tests.chats.locks import commit_when_blocked
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient, SocketClient
from tests.support.queries import count_queries

UNIQUE_FIELDS = ["id", "clientId", "sequenceNumber", "threadVersion", "createdAt"]


def try_send(chat, author, text, reply_to_id=None):
    session_id = decode_session_id(start_session(author.id))
    db.session.commit()
    message = build_text_message(chat.id, uuid4(), text, reply_to_id)
    return try_send_text_message(session_id, message)


def omit_unique_fields(message):
    return {name: value for name, value in message.items() if name not in UNIQUE_FIELDS}


def send_on_both_paths(chat, author, text, reply_to_id=None):
    """Return the serialized results of the fast path and of `send_message`."""
    message = try_send(chat, author, text, reply_to_id)
    expected = send_message(lock_chat(chat.id), author.id, uuid4(), text, reply_to_id).message
    return omit_unique_fields(message), omit_unique_fields(MessageSchema().dump(expected))


def test_plain_text_takes_one_query(sam):
    chat = SimpleNamespace(id=create_chat(sam).id)
    sender = SocketClient(sam)

    assert count_queries(lambda: sender.send_message(chat, asksAssistant=False)) == 1


def test_reply_takes_one_query(sam):
    chat = SimpleNamespace(id=create_chat(sam).id)
    original_id = str(create_message(chat, sam).id)
    sender = SocketClient(sam)

    assert count_queries(lambda: sender.send_message(chat, replyToId=original_id)) == 1


def test_mention_takes_two_queries(sam, noor):
    chat = SimpleNamespace(id=create_chat(sam, noor).id)
    sender = SocketClient(sam)

    assert count_queries(lambda: sender.send_message(chat, "@Noor")) == 2


def test_acknowledged_message_equals_the_stored_one(sam):
    chat = create_chat(sam)

    message = SocketClient(sam).send_message(chat)["data"]

    assert ApiClient(sam).get(f"/chats/{chat.id}/messages").json["messages"] == [message]


def test_acknowledged_reply_with_mention_equals_the_stored_one(sam, noor):
    chat = create_chat(sam, noor)
    original_id = str(create_message(chat, noor).id)

    reply = SocketClient(sam).send_message(chat, "@Noor", replyToId=original_id)["data"]

    assert ApiClient(sam).get(f"/chats/{chat.id}/messages").json["messages"][-1] == reply


@pytest.mark.parametrize("text", ["Hello", "@Noor and @sam", "@Theo", "@"])
def test_message_has_the_same_fields_as_from_send_message(sam, noor, theo, text):
    message, expected = send_on_both_paths(create_chat(sam, noor), sam, text)

    assert message == expected


@pytest.mark.parametrize(
    "quote_fields",
    [
        {"text": "a" * (EXCERPT_LENGTH + 1)},
        {"kind": MessageKind.SYSTEM, "system_event": {"code": "emergency_notice", "params": {}}},
        {"kind": MessageKind.GAME, "card": {"type": "game", "id": str(uuid4())}},
    ],
    ids=["long text", "system event", "card"],
)
def test_reply_has_the_same_fields_as_from_send_message(sam, noor, quote_fields):
    chat = create_chat(sam, noor)
    original = create_message(chat, noor, **quote_fields)

    message, expected = send_on_both_paths(chat, sam, "Yes, @Noor", original.id)

    assert message == expected


def test_reply_to_deleted_message_has_the_same_fields_as_from_send_message(sam):
    chat = create_chat(sam)
    original = delete_message(lock_chat(chat.id), sam.id, create_message(chat, sam).id)

    message, expected = send_on_both_paths(chat, sam, "Yes", original.id)

    assert message == expected


def test_reply_to_the_host_is_left_to_send_message(sam):
    chat = create_chat(sam)
    host_message = create_message(chat, None, is_from_assistant=True)

    assert try_send(chat, sam, "Why?", host_message.id) is None


def test_reply_to_missing_message_does_not_change_the_thread_version(sam):
    chat = create_chat(sam)
    expected_version = chat.thread_version

    acknowledgement = SocketClient(sam).send_message(chat, replyToId=str(uuid4()))

    assert acknowledgement["error"]["code"] == "message_not_found"
    assert chat.thread_version == expected_version


def test_mention_in_missing_chat_is_refused(sam):
    acknowledgement = SocketClient(sam).send_message(SimpleNamespace(id=uuid4()), "@Sam")

    assert acknowledgement["error"]["code"] == "chat_not_found"


def test_resend_does_not_change_the_thread_version(sam):
    chat = create_chat(sam)
    sender, client_id = SocketClient(sam), str(uuid4())
    original = sender.send_message(chat, clientId=client_id)["data"]

    sender.send_message(chat, clientId=client_id)

    db.session.refresh(chat)
    assert chat.thread_version == original["threadVersion"]


def test_nothing_is_stored_after_a_message_with_a_later_time(sam):
    chat = create_chat(sam)
    chat.last_message_at = get_current_time() + timedelta(minutes=1)

    assert try_send(chat, sam, "Hello") is None


def test_message_that_waited_for_another_send_is_stored_after_it(app, sam):
    chat_id = create_chat(sam).id
    session_id = decode_session_id(start_session(sam.id))
    db.session.commit()
    first_message = send_message(lock_chat(chat_id), sam.id, uuid4(), "First").message

    def send_text():
        with app.app_context():
            return try_send_text_message(session_id, build_text_message(chat_id, uuid4(), "Hi"))

    with ThreadPoolExecutor() as executor:
        result = executor.submit(send_text)
        commit_when_blocked(result)

    assert result.result()["sequenceNumber"] == first_message.sequence_number + 1
