from sqlalchemy import delete, select

from emcee_server.chats.models import Chat
from emcee_server.database import db
from emcee_server.messages.models import MessageWord
from emcee_server.messages.schemas import MAX_MESSAGE_LENGTH
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient


def list_indexed_words():
    return list(db.session.scalars(select(MessageWord.word).order_by(MessageWord.word)))


def test_each_distinct_word_is_indexed_once(sam):
    create_message(create_chat(sam), sam, "Ramen, ramen or pizza?")

    assert list_indexed_words() == ["or", "pizza", "ramen"]


def test_edit_replaces_the_words(sam):
    message = create_message(create_chat(sam), sam, "ramen tonight")

    ApiClient(sam).patch(f"/chats/{message.chat_id}/messages/{message.id}", {"text": "pho tonight"})

    assert list_indexed_words() == ["pho", "tonight"]


def test_deletion_removes_only_that_message_from_the_index(sam):
    chat = create_chat(sam)
    create_message(chat, sam, "ramen")
    message = create_message(chat, sam, "ramen tonight")

    ApiClient(sam).delete(f"/chats/{chat.id}/messages/{message.id}")

    assert list_indexed_words() == ["ramen"]


def test_deleting_a_chat_removes_its_words(sam):
    chat = create_chat(sam)
    create_message(chat, sam, "ramen")
    create_message(create_chat(sam), sam, "pizza")

    db.session.execute(delete(Chat).filter_by(id=chat.id))

    assert list_indexed_words() == ["pizza"]


def test_message_with_a_word_too_long_to_index_is_stored(sam):
    create_message(create_chat(sam), sam, "ramen ".ljust(MAX_MESSAGE_LENGTH, "x"))

    assert list_indexed_words() == ["ramen"]
