"""Checks the counts, shapes and uniqueness of the JSON content packs."""

import json
import re
from collections import Counter
from pathlib import Path

import pytest

PACKS_DIRECTORY = Path(__file__).parents[2] / "emcee_server" / "games" / "packs"
TOPICS = [
    "animals",
    "books-art",
    "film-tv",
    "food",
    "games-tech",
    "geography",
    "history",
    "music",
    "science",
    "sports",
]
ONLINE_TRIVIA_PACKS = [f"trivia/{topic}" for topic in TOPICS]
HOST_TRIVIA_PACKS = [f"host_trivia/{topic}" for topic in TOPICS]
QUESTION_PACKS = [*ONLINE_TRIVIA_PACKS, *HOST_TRIVIA_PACKS, "bet_on_me"]
STRING_PACKS = ["charades", "fill_in", "most_likely", "two_truths", "who_said"]
MINIMUM_COUNTS = {
    **dict.fromkeys(ONLINE_TRIVIA_PACKS, 30),
    **dict.fromkeys(HOST_TRIVIA_PACKS, 15),
    **dict.fromkeys([*STRING_PACKS, "bet_on_me", "court", "escalated", "would_you_rather"], 60),
    "charades": 200,
}
BRITISH_SPELLING_PATTERN = re.compile(
    r"colour|favour|flavour|neighbour|behaviour|armour|centre|metre|travell|\bgrey\b|\bmaths\b"
    r"|(apolog|civil|organ|real|recogn|synchron)is(e|ing|ation)",
    re.IGNORECASE,
)


def read_pack(name):
    return json.loads((PACKS_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))


def is_trimmed_text(value):
    return isinstance(value, str) and value != "" and value == value.strip()


def find_duplicates(texts):
    counts = Counter(text.casefold() for text in texts)
    return [text for text, count in counts.items() if count > 1]


@pytest.mark.parametrize(("name", "minimum_count"), MINIMUM_COUNTS.items())
def test_pack_has_its_minimum_entry_count(name, minimum_count):
    assert len(read_pack(name)) >= minimum_count


@pytest.mark.parametrize("name", MINIMUM_COUNTS)
def test_pack_has_no_duplicate_entries(name):
    assert find_duplicates(json.dumps(entry) for entry in read_pack(name)) == []


@pytest.mark.parametrize("name", MINIMUM_COUNTS)
def test_pack_has_no_common_british_spelling(name):
    assert BRITISH_SPELLING_PATTERN.search(json.dumps(read_pack(name))) is None


@pytest.mark.parametrize("name", QUESTION_PACKS)
def test_every_question_has_four_distinct_options(name):
    for entry in read_pack(name):
        options = [entry["answer"], *entry["wrongAnswers"]]

        assert len(options) == 4, entry
        assert find_duplicates(options) == [], entry
        assert all(map(is_trimmed_text, [entry["question"], *options])), entry


def test_no_question_appears_in_two_packs():
    questions = [entry["question"] for name in QUESTION_PACKS for entry in read_pack(name)]

    assert find_duplicates(questions) == []


@pytest.mark.parametrize("name", HOST_TRIVIA_PACKS)
def test_host_trivia_options_are_short_enough_to_say_aloud(name):
    for entry in read_pack(name):
        for option in [entry["answer"], *entry["wrongAnswers"]]:
            assert len(option.split()) <= 3, entry
            assert not any(character.isdigit() for character in option), entry


@pytest.mark.parametrize("name", STRING_PACKS)
def test_string_pack_holds_trimmed_text(name):
    assert all(map(is_trimmed_text, read_pack(name)))


def test_every_fill_in_prompt_has_one_blank():
    assert [prompt for prompt in read_pack("fill_in") if prompt.count("____") != 1] == []


def test_every_most_likely_prompt_completes_the_question():
    for prompt in read_pack("most_likely"):
        assert prompt[0].islower(), prompt
        assert not prompt.endswith(("?", ".")), prompt


def test_every_would_you_rather_entry_has_two_distinct_sides():
    for first_side, second_side in read_pack("would_you_rather"):
        assert is_trimmed_text(first_side)
        assert is_trimmed_text(second_side)
        assert first_side != second_side


def test_every_court_case_has_two_distinct_sides():
    for entry in read_pack("court"):
        assert len(set(entry["sides"])) == len(entry["sides"]) == 2, entry
        assert all(map(is_trimmed_text, [entry["case"], *entry["sides"]])), entry


def test_every_escalated_story_has_three_twists():
    for entry in read_pack("escalated"):
        assert len(entry["twists"]) == 3, entry
        assert all(map(is_trimmed_text, [entry["opening"], *entry["twists"]])), entry


def test_every_bet_on_me_question_has_a_category():
    assert all(is_trimmed_text(entry["category"]) for entry in read_pack("bet_on_me"))
