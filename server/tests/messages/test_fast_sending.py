from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

from emcee_server.accounts.sessions import decode_session_id, start_session
from emcee_server.chats import members
from emcee_server.chats.locking import lock_chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.fast_sending import build_plain_message, try_send_plain_message
from emcee_server.messages.schemas import MessageSchema
from emcee_server.messages.service import send_message
from tests.chats.locks import commit_when_blocked
from tests.factories import create_chat
from tests.support.clients import ApiClient, SocketClient
from tests.support.queries import count_queries

UNIQUE_FIELDS = ["id", "client_id", "sequence_number", "thread_version", "created_at"]


def test_plain_text_takes_one_query(sam):
    chat = SimpleNamespace(id=create_chat(sam).id)
    sender = SocketClient(sam)

    assert count_queries(lambda: sender.send_message(chat, asksAssistant=False)) == 1


def test_acknowledged_message_equals_the_stored_one(sam):
    chat = create_chat(sam)

    message = SocketClient(sam).send_message(chat)["data"]

    assert ApiClient(sam).get(f"/chats/{chat.id}/messages").json["messages"] == [message]


def test_message_has_the_same_fields_as_from_send_message(sam):
    chat = create_chat(sam)
    expected = send_message(lock_chat(chat.id), sam.id, uuid4(), "Hello").message
    session_id = decode_session_id(start_session(sam.id))
    db.session.commit()

    message = try_send_plain_message(session_id, build_plain_message(chat.id, uuid4(), "Hello"))

    schema = MessageSchema(exclude=UNIQUE_FIELDS)
    assert schema.dump(message) == schema.dump(expected)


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
    session_id = decode_session_id(start_session(sam.id))
    db.session.commit()

    message = try_send_plain_message(session_id, build_plain_message(chat.id, uuid4(), "Hello"))

    assert message is None


def test_nothing_is_stored_for_an_author_removed_during_the_wait_for_the_lock(app, sam, noor):
    chat_id = create_chat(sam, noor).id
    session_id = decode_session_id(start_session(noor.id))
    db.session.commit()
    members.remove_member(chat_id, sam.id, noor.id)
    db.session.flush()

    def send_text():
        with app.app_context():
            return try_send_plain_message(session_id, build_plain_message(chat_id, uuid4(), "Hi"))

    with ThreadPoolExecutor() as executor:
        result = executor.submit(send_text)
        commit_when_blocked(result)

    assert result.result() is None
