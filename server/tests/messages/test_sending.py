from uuid import uuid4

import pytest

from emcee_server.messages.schemas import MAX_MESSAGE_LENGTH
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient, SocketClient


def test_sent_message_reaches_other_members(sam, noor):
    chat = create_chat(sam, noor)
    recipient = SocketClient(noor)

    acknowledgement = SocketClient(sam).send_message(chat, "Ramen?")

    assert acknowledgement["data"]["text"] == "Ramen?"
    assert recipient.get_events("message:new") == [acknowledgement["data"]]


def test_sent_message_does_not_reach_non_members(sam, noor):
    chat = create_chat(sam)
    non_member = SocketClient(noor)

    SocketClient(sam).send_message(chat)

    assert non_member.get_events() == []


def test_resend_with_same_client_id_returns_original_message(sam):
    chat = create_chat(sam)
    sender = SocketClient(sam)
    client_id = str(uuid4())
    original = sender.send_message(chat, clientId=client_id)["data"]

    resent = sender.send_message(chat, clientId=client_id)["data"]

    assert resent["id"] == original["id"]
    assert len(ApiClient(sam).get(f"/chats/{chat.id}/messages").json["messages"]) == 1


def test_reply_quotes_the_original(sam):
    chat = create_chat(sam)
    original = create_message(chat, sam, "Friday?")

    reply = SocketClient(sam).send_message(chat, replyToId=str(original.id))["data"]

    assert reply["replyTo"]["text"] == "Friday?"


def test_reply_to_message_of_another_chat_is_refused(sam, noor):
    other_message = create_message(create_chat(noor), noor, "Secret")

    acknowledgement = SocketClient(sam).send_message(
        create_chat(sam), replyToId=str(other_message.id)
    )

    assert acknowledgement["error"]["code"] == "message_not_found"


@pytest.mark.parametrize("text", ["", " \n", "\u200b", "a" * (MAX_MESSAGE_LENGTH + 1)], ids=len)
def test_blank_or_oversized_text_is_refused(sam, text):
    acknowledgement = SocketClient(sam).send_message(create_chat(sam), text)

    assert acknowledgement["error"]["code"] == "invalid_input"


def test_characters_that_postgresql_cannot_store_are_removed(sam):
    acknowledgement = SocketClient(sam).send_message(create_chat(sam), "a\x00b\ud800c")

    assert acknowledgement["data"]["text"] == "abc"
