"""Compares every page of random searches with a scan of the same messages in Python."""

import random
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from emcee_server.messages import search, search_plan
from emcee_server.messages.search_terms import MIN_PREFIX_LENGTH
from tests.factories import create_chat, create_message

WORDS = ["the", "them", "theatre", "to", "tonight", "din", "dinner", "a", "ramen", "ramp", "zoo"]
WEIGHTS = [1 / rank for rank in range(1, len(WORDS) + 1)]
START_TIME = datetime(2027, 1, 1, tzinfo=UTC)


def create_random_messages(generator, chats, author):
    messages = []
    for _ in range(120):
        [chat] = generator.choices(chats, WEIGHTS[: len(chats)])
        text = " ".join(generator.choices(WORDS, WEIGHTS, k=generator.randint(1, 5)))
        # Few distinct times give ties, and an order that differs from the threads' own.
        with time_machine.travel(START_TIME + timedelta(hours=generator.randrange(40)), tick=False):
            messages.append(create_message(chat, author, text))
    return messages


def contains_word(message, word):
    message_words = message.text.split()
    if len(word) < MIN_PREFIX_LENGTH:
        return word in message_words
    return any(message_word.startswith(word) for message_word in message_words)


def scan_messages(messages, words):
    matches = [item for item in messages if all(contains_word(item, word) for word in words)]
    matches.sort(key=lambda item: (item.created_at, item.sequence_number, item.chat_id))
    return [item.id for item in reversed(matches)]


def search_every_page(user, words):
    pages = [search.search_messages(user.id, " ".join(words))]
    while pages[-1].next_cursor:
        pages.append(search.search_messages(user.id, " ".join(words), cursor=pages[-1].next_cursor))
    return [hit["message_id"] for page in pages for hit in page.hits]


@pytest.mark.parametrize("seed", range(3))
def test_pages_equal_a_scan_of_the_messages(sam, monkeypatch, seed):
    monkeypatch.setattr(search, "SEARCH_PAGE_SIZE", 3)
    monkeypatch.setattr(search_plan, "SAMPLE_SIZE", 30)
    monkeypatch.setattr(search_plan, "FIRST_WINDOW_MATCH_COUNT", 1)
    generator = random.Random(seed)
    with time_machine.travel(START_TIME):
        chats = [create_chat(sam) for _ in range(3)]
    messages = create_random_messages(generator, chats, sam)
    queries = [tuple(generator.sample(WORDS, generator.randint(1, 5))) for _ in range(25)]

    results = {words: search_every_page(sam, words) for words in queries}

    assert results == {words: scan_messages(messages, words) for words in queries}
