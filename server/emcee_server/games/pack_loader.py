"""Reads the prompt packs, and draws from them without repeats."""

import hashlib
import json
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from random import Random
from typing import Any

from emcee_server.games.rules.state import GameType
from emcee_server.games.titles import TOPIC_TITLES

_PACK_DIRECTORY = Path(__file__).parent / "packs"
_PACK_NAMES = {
    GameType.FILL_IN: "fill_in",
    GameType.MOST_LIKELY: "most_likely",
    GameType.WOULD_YOU_RATHER: "would_you_rather",
    GameType.TWO_TRUTHS: "two_truths",
    GameType.COURT: "court",
    GameType.WHO_SAID: "who_said",
    GameType.ESCALATED: "escalated",
}


@cache
def load_pack(name: str) -> tuple[Any, ...]:
    return tuple(json.loads((_PACK_DIRECTORY / f"{name}.json").read_text(encoding="utf-8")))


def find_pack_topic(topic: str | None) -> str | None:
    """Return the key of the Trivia pack that `topic` names by its key or its title."""
    for key, title in TOPIC_TITLES.items():
        if topic and topic.casefold() in (key, title.casefold()):
            return key
    return None


def draw_prompts(
    game_type: GameType, topic: str | None, count: int, shown_ids: Sequence[str], random: Random
) -> dict[str, Any]:
    """Return `count` prompts by id: unseen ones first, then in the order of `shown_ids`."""
    prompts = _load_prompts(game_type, find_pack_topic(topic))
    last_shown_indexes = {prompt_id: index for index, prompt_id in enumerate(shown_ids)}
    prompt_ids = random.sample(list(prompts), len(prompts))
    prompt_ids.sort(key=lambda prompt_id: last_shown_indexes.get(prompt_id, -1))
    return {prompt_id: prompts[prompt_id] for prompt_id in prompt_ids[:count]}


@cache
def _load_prompts(game_type: GameType, pack_topic: str | None) -> dict[str, Any]:
    prompts: Sequence[Any] = ()
    if game_type is GameType.TRIVIA:
        prompts = _load_questions([pack_topic] if pack_topic else list(TOPIC_TITLES))
    elif game_type is GameType.BET_ON_ME:
        prompts = [*load_pack("bet_on_me"), *_load_questions(list(TOPIC_TITLES))]
    elif game_type in _PACK_NAMES:
        prompts = load_pack(_PACK_NAMES[game_type])
    return {_compute_prompt_id(prompt): prompt for prompt in prompts}


def _load_questions(topics: list[str]) -> list[dict[str, Any]]:
    return [
        {**question, "category": TOPIC_TITLES[topic]}
        for topic in topics
        for question in load_pack(f"trivia/{topic}")
    ]


def _compute_prompt_id(prompt: object) -> str:
    """Hash the content, so that reordering or extending a pack keeps each chat's history."""
    return hashlib.sha256(json.dumps(prompt, sort_keys=True).encode()).hexdigest()[:12]
