"""Seeded random play of every party game."""

from collections import Counter
from copy import deepcopy
from itertools import islice
from random import Random

import pytest

from emcee_server.games.rules.state import GameType, Phase, RuleViolationError
from tests.games.random_play import (
    USER_IDS,
    change_hidden_content,
    create_random_fields,
    play_random_game,
)
from tests.games.simulation import PARTY_GAME_TYPES

SEEDS = range(8)
MAX_EVENT_COUNT = 5000

pytestmark = pytest.mark.parametrize("game_type", PARTY_GAME_TYPES)


def test_game_terminates(game_type):
    for seed in SEEDS:
        *_, game = islice(play_random_game(game_type, seed), MAX_EVENT_COUNT)

        assert game.state.is_over, f"seed {seed}"


def compute_expected_points(game):
    """Score a reveal from the watcher's view, independently of the rules' own scoring."""
    view = game.get_view(None)
    points = Counter()
    match game.game_type:
        case GameType.TRIVIA if not view["round"]["is_voided"]:
            for player_id in view["round"]["options"][view["round"]["correct_index"]]["player_ids"]:
                assert 0 <= game.state.current.speed_bonuses[player_id] <= 50
                points[player_id] = 100 + game.state.current.speed_bonuses[player_id]
        case GameType.FILL_IN | GameType.ESCALATED:
            for entry in view["entries"]:
                assert entry["author_id"] not in entry["voter_ids"]
                points[entry["author_id"]] = 50 * len(entry["voter_ids"])
        case GameType.MOST_LIKELY:
            for candidate in view["candidates"]:
                points[candidate["player_id"]] = 50 * len(candidate["voter_ids"])
        case GameType.WOULD_YOU_RATHER:
            sides = [option["player_ids"] for option in view["options"]]
            for side, other_side in (sides, sides[::-1]):
                points.update(dict.fromkeys(side, 50 if len(side) >= len(other_side) else 0))
        case GameType.BET_ON_ME if not view["is_cancelled"]:
            is_correct = view["performer_option_index"] == view["correct_index"]
            points[view["performer_id"]] = 20 * is_correct
            for bet in view["bets"]:
                sign = 1 if bet["predicts_correct"] == is_correct else -1
                points[bet["player_id"]] = sign * bet["wager"]
            points.update(dict.fromkeys(view["topped_up_ids"], 10))
        case GameType.TWO_TRUTHS:
            for index, statement in enumerate(view["statements"]):
                if index == view["lie_index"]:
                    points.update(dict.fromkeys(statement["player_ids"], 100))
                else:
                    points[view["author_id"]] += 50 * len(statement["player_ids"])
        case GameType.COURT:
            for index, side in enumerate(view["sides"]):
                has_won = index == view["verdict"]["winning_side"]
                points[side["player_id"]] = 50 * len(side["voter_ids"]) + 100 * has_won
        case GameType.WHO_SAID:
            for quote in view["quotes"]:
                points.update(dict.fromkeys(quote["correct_guesser_ids"], 100))
    return points


def test_score_is_sum_of_revealed_points(game_type):
    reveal_count = 0
    for seed in SEEDS:
        points_by_reveal = {}
        for game in play_random_game(game_type, seed):
            if game.state.is_revealed:
                reveal_key = (game.state.round, game.get_view(None).get("author_id"))
                points_by_reveal[reveal_key] = compute_expected_points(game)

            for player in game.state.players:
                earned = sum(points[player.id] for points in points_by_reveal.values())
                assert player.score == game.rules.starting_score + earned, f"seed {seed}"
                assert player.score >= 0
        reveal_count += len(points_by_reveal)

    assert reveal_count > 0


def submit_to_copy(game, player_id, seed):
    """Return a copy of `game` after a random valid action, or `None` if the step ended."""
    random = Random(seed)
    game = deepcopy(game)
    step = game.state.step
    for _ in range(20):
        try:
            game.submit_action(player_id, **create_random_fields(random))
        except RuleViolationError:
            continue
        return game if game.state.step == step else None
    return None


def test_view_does_not_depend_on_secret_action_of_another_player(game_type):
    comparison_count = 0
    for seed in SEEDS:
        compared_steps = set()
        for game in play_random_game(game_type, seed):
            pending_ids = game.state.get_pending_player_ids()
            if game.state.is_revealed or not pending_ids or game.state.step in compared_steps:
                continue
            compared_steps.add(game.state.step)
            first, second = (submit_to_copy(game, pending_ids[0], variant) for variant in (1, 2))
            if first is None or second is None:
                continue

            comparison_count += 1
            for viewer_id in {None, *USER_IDS} - {pending_ids[0]}:
                assert first.get_view(viewer_id) == second.get_view(viewer_id), f"seed {seed}"

    assert comparison_count > 0


def test_view_before_reveal_does_not_depend_on_solution_or_authors(game_type):
    for seed in SEEDS:
        compared_steps = set()
        for game in play_random_game(game_type, seed):
            if game.state.step in compared_steps or game.state.phase not in (
                Phase.PROMPT,
                Phase.ANSWERING,
                Phase.VOTING,
            ):
                continue
            compared_steps.add(game.state.step)
            for viewer_id in (None, "ann"):
                changed_game = deepcopy(game)
                change_hidden_content(changed_game, viewer_id)

                assert changed_game.get_view(viewer_id) == game.get_view(viewer_id), f"seed {seed}"
