"""Sends that overlap another change to the chat."""

from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import pytest
from flask import current_app

from emcee_server.accounts.service import update_account
from emcee_server.chats.locking import lock_chat
from emcee_server.chats.members import remove_member
from emcee_server.database import db
from emcee_server.messages import fast_sending
from emcee_server.messages.editing import delete_message, edit_message, erase_message
from emcee_server.messages.mentions import match_mentions
from tests.chats.locks import commit_when_blocked
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient, SocketClient


@pytest.fixture
def chat(sam, noor):
    return create_chat(sam, noor)


@pytest.fixture
def original(chat, noor):
    return create_message(chat, noor, "Friday?")


@pytest.fixture
def sender(sam):
    return SocketClient(sam)


def send_before_commit(client, chat, text="Hello", **fields):
    """Commit the test's transaction while the send waits for its lock on `chat`."""
    app, detached_chat = current_app._get_current_object(), SimpleNamespace(id=chat.id)
    db.session.flush()

    def send_message():
        with app.app_context():
            return client.send_message(detached_chat, text, **fields)

    with ThreadPoolExecutor() as executor:
        acknowledgement = executor.submit(send_message)
        commit_when_blocked(acknowledgement)
    return acknowledgement.result()


def test_quote_has_the_text_of_a_concurrent_edit(chat, noor, original, sender):
    edit_message(lock_chat(chat.id), noor.id, original.id, "Saturday?")

    reply = send_before_commit(sender, chat, replyToId=str(original.id))["data"]

    assert reply["replyTo"]["text"] == "Saturday?"


def test_quote_is_a_placeholder_after_a_concurrent_deletion(chat, noor, original, sender):
    delete_message(lock_chat(chat.id), noor.id, original.id)

    quote = send_before_commit(sender, chat, replyToId=str(original.id))["data"]["replyTo"]

    assert (quote["isDeleted"], quote["text"]) == (True, "")


def test_quote_has_no_author_after_a_concurrent_erasure(chat, original, sender):
    locked_chat = lock_chat(chat.id)
    original.author_id = None
    erase_message(locked_chat, original)

    reply = send_before_commit(sender, chat, replyToId=str(original.id))["data"]

    assert reply["replyTo"]["authorId"] is None


@pytest.mark.parametrize("text", ["Hello", "@Sam"])
def test_concurrently_removed_member_cannot_send(chat, sam, noor, text):
    removed_member = SocketClient(noor)
    remove_member(chat.id, sam.id, noor.id)

    acknowledgement = send_before_commit(removed_member, chat, text)

    assert acknowledgement["error"]["code"] == "chat_not_found"


def test_concurrently_removed_member_cannot_reply(chat, sam, noor, original):
    removed_member = SocketClient(noor)
    remove_member(chat.id, sam.id, noor.id)

    acknowledgement = send_before_commit(removed_member, chat, replyToId=str(original.id))

    assert acknowledgement["error"]["code"] == "chat_not_found"


def test_concurrently_removed_member_does_not_receive_the_reply(chat, sam, noor, original, sender):
    removed_member = SocketClient(noor)
    remove_member(chat.id, sam.id, noor.id)

    reply = send_before_commit(sender, chat, replyToId=str(original.id))["data"]

    assert reply not in removed_member.get_events("message:new")


def test_concurrently_removed_member_is_not_mentioned(chat, sam, noor, sender):
    remove_member(chat.id, sam.id, noor.id)

    message = send_before_commit(sender, chat, "@Noor")["data"]

    assert message["mentionedUserIds"] == []


def test_concurrently_renamed_member_is_mentioned_by_the_new_name(chat, noor, sender):
    update_account(noor, {"display_name": "Nura"})

    message = send_before_commit(sender, chat, "@Nura")["data"]

    assert message["mentionedUserIds"] == [str(noor.id)]


def test_member_removed_after_the_names_were_read_is_not_mentioned(
    chat, sam, noor, sender, monkeypatch
):
    owner, member_path = ApiClient(sam), f"/chats/{chat.id}/members/{noor.id}"

    def match_and_remove_member(text, names_by_id):
        owner.delete(member_path)
        return match_mentions(text, names_by_id)

    monkeypatch.setattr(fast_sending, "match_mentions", match_and_remove_member)

    assert sender.send_message(chat, "@Noor")["data"]["mentionedUserIds"] == []
