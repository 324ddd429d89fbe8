from uuid import uuid4

import pytest
import time_machine

from emcee_server.chats.members import leave_chat
from emcee_server.chats.models import RoomType
from emcee_server.clock import get_current_time
from emcee_server.messages.search import SEARCH_PAGE_SIZE
from emcee_server.messages.search_plan import ENTRIES_PER_MESSAGE_CHECK
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient


def search_texts(user, text, **query):
    response = ApiClient(user).get("/messages/search", text=text, **query)
    return [hit["text"] for hit in response.json["hits"]]


@pytest.mark.parametrize(
    ("message_text", "search_text"),
    [
        ("Meet at the Café", "cafe"),
        ("meet at the cafe", "CAFÉ"),
        ("Große Straße", "strasse"),
        ("Łódź in May", "lodz"),
        ("Привет всем", "ПРИВЕТ"),
        ("明天一起吃饭吗", "吃饭"),
        ("مَرْحَبًا بكم", "مرحبا"),
        ("Saint-Étienne", "etienne"),
        ("https://nori.example/menu", "nori"),
        ("birthday dinner on Friday", "fri birth"),
        ("I don't know", "don't"),
        ("You're late", "you'r"),
        ("明天一起吃饭吗", "起吃饭"),
    ],
)
def test_search_finds_message(sam, message_text, search_text):
    create_message(create_chat(sam), sam, message_text)

    assert search_texts(sam, search_text) == [message_text]


def test_search_requires_every_word(sam):
    create_message(create_chat(sam), sam, "ramen on Friday")

    assert search_texts(sam, "ramen Saturday") == []


@pytest.mark.parametrize("text", ["!ramen | (", "':*", "\\", "%", "🙌", "a & b <-> c"])
def test_query_operators_are_searched_as_text(sam, text):
    create_message(create_chat(sam), sam, "pizza")

    assert search_texts(sam, text) == []


@pytest.mark.parametrize("separator", ["\uff07", "\uff3c"], ids=["quote", "backslash"])
def test_full_width_punctuation_cannot_end_a_lexeme_of_the_tsquery(sam, separator):
    create_message(create_chat(sam), sam, "ramen pizza")

    assert search_texts(sam, f"ramen{separator}pizza{separator}") == ["ramen pizza"]


def test_search_covers_own_chats_only_newest_first(sam, noor):
    create_message(create_chat(sam), sam, "ramen one")
    create_message(create_chat(noor), noor, "ramen private")
    create_message(create_chat(noor, sam), noor, "ramen two")

    assert search_texts(sam, "ramen") == ["ramen two", "ramen one"]


def test_search_can_be_limited_to_one_chat(sam):
    chat = create_chat(sam)
    create_message(chat, sam, "ramen here")
    create_message(create_chat(sam), sam, "ramen elsewhere")

    assert search_texts(sam, "ramen", chatId=chat.id) == ["ramen here"]


def test_removed_member_finds_nothing(sam, noor):
    chat = create_chat(sam, noor)
    create_message(chat, sam, "ramen")

    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")

    assert search_texts(noor, "ramen") == []


def test_removed_parent_finds_only_kept_record(sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.COPARENTING)
    create_message(chat, sam, "pickup before")
    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")
    create_message(chat, sam, "pickup after")

    assert search_texts(noor, "pickup") == ["pickup before"]


def test_edited_message_is_found_by_new_text_only(sam):
    chat = create_chat(sam)
    message = create_message(chat, sam, "ramen")

    ApiClient(sam).patch(f"/chats/{chat.id}/messages/{message.id}", {"text": "pizza"})

    assert (search_texts(sam, "ramen"), search_texts(sam, "pizza")) == ([], ["pizza"])


def test_cursor_continues_after_first_page(sam):
    chat = create_chat(sam)
    for index in range(SEARCH_PAGE_SIZE + 2):
        create_message(chat, sam, f"ramen {index}")

    first_page = ApiClient(sam).get("/messages/search", text="ramen").json

    assert search_texts(sam, "ramen", cursor=first_page["nextCursor"]) == ["ramen 1", "ramen 0"]


def test_search_hides_a_later_rename_from_a_former_member(sam, noor):
    chat = create_chat(sam, noor, name="School runs", room_type=RoomType.COPARENTING)
    create_message(chat, sam, "Pickup at five")
    leave_chat(chat.id, noor.id)
    ApiClient(sam).patch(f"/chats/{chat.id}", {"name": "New name"})

    [hit] = ApiClient(noor).get("/messages/search", text="pickup").json["hits"]

    assert (chat.name, hit["chatName"]) == ("New name", "School runs")


def test_frequent_word_is_required_beside_a_rare_one(sam):
    chat = create_chat(sam)
    for _ in range(3 * ENTRIES_PER_MESSAGE_CHECK):
        create_message(chat, sam, "dinner")
    create_message(chat, sam, "ramen lunch")

    assert search_texts(sam, "ramen dinner") == []


def test_match_before_the_first_window_is_found(sam, monkeypatch):
    monkeypatch.setattr("emcee_server.messages.search_plan.SAMPLE_SIZE", 5)
    monkeypatch.setattr("emcee_server.messages.search_plan.FIRST_WINDOW_MATCH_COUNT", 1)
    chat = create_chat(sam)
    texts = [f"ramen {index}" for index in range(10)]
    for text in texts:
        create_message(chat, sam, text)

    assert search_texts(sam, "ramen") == texts[::-1]


def test_message_with_two_words_of_one_prefix_is_one_hit(sam):
    create_message(create_chat(sam), sam, "dinner at the diner")

    assert search_texts(sam, "din") == ["dinner at the diner"]


@pytest.mark.parametrize("text", ["di", "di!"])
def test_word_of_two_letters_is_not_a_prefix(sam, text):
    create_message(create_chat(sam), sam, "dinner")

    assert search_texts(sam, text) == []


def test_chinese_characters_must_be_adjacent(sam):
    create_message(create_chat(sam), sam, "吃了晚饭")

    assert search_texts(sam, "吃饭") == []


def test_messages_of_one_instant_keep_their_thread_order(sam):
    chat = create_chat(sam)
    texts = [f"ramen {index}" for index in range(5)]
    with time_machine.travel(get_current_time(), tick=False):
        for text in texts:
            create_message(chat, sam, text)

    assert search_texts(sam, "ramen") == texts[::-1]


def test_unknown_cursor_finds_nothing(sam):
    create_message(create_chat(sam), sam, "ramen")

    assert search_texts(sam, "ramen", cursor=uuid4()) == []


def test_search_in_a_chat_of_others_finds_nothing(sam, noor):
    chat = create_chat(noor)
    create_message(chat, noor, "ramen")

    assert search_texts(sam, "ramen", chatId=chat.id) == []
