"""Fill-In, Most Likely To, Would You Rather, Two Truths and a Lie, and Who Said It."""

import pytest

from emcee_server.games.rules import engine
from emcee_server.games.rules.state import GameType, Phase, RuleViolationError
from tests.games.simulation import start_answering

PLAYER_IDS = ("ann", "bo", "cy")


def submit_texts(game_type, seed=0):
    game = start_answering(game_type, seed=seed)
    for index, player_id in enumerate(PLAYER_IDS):
        game.submit_action(player_id, text=f"text {index}")
    return game


def get_entry_index(game, author_id):
    return game.state.current.shuffled_author_ids.index(author_id)


def test_fill_in_scores_50_per_vote():
    game = submit_texts(GameType.FILL_IN)

    for voter_id, author_id in [("ann", "bo"), ("bo", "ann"), ("cy", "ann")]:
        game.submit_action(voter_id, option_index=get_entry_index(game, author_id))

    assert game.state.get_scores() == {"ann": 100, "bo": 50, "cy": 0}


def test_fill_in_refuses_self_vote():
    game = submit_texts(GameType.FILL_IN)

    with pytest.raises(RuleViolationError, match="own entry"):
        game.submit_action("ann", option_index=get_entry_index(game, "ann"))


@pytest.mark.parametrize("text", [None, " \n ", "x" * 81])
def test_fill_in_refuses_blank_or_long_text(text):
    game = start_answering(GameType.FILL_IN)

    with pytest.raises(RuleViolationError, match="1 to 80"):
        game.submit_action("ann", text=text)


def test_fill_in_without_answers_skips_voting():
    game = start_answering(GameType.FILL_IN)

    game.expire_steps()

    assert game.state.phase is Phase.REVEAL


@pytest.mark.parametrize("game_type", [GameType.FILL_IN, GameType.WHO_SAID])
def test_entry_order_does_not_identify_author(game_type):
    games = [submit_texts(game_type, seed) for seed in range(20)]

    assert {get_entry_index(game, "ann") for game in games} == {0, 1, 2}


def test_most_likely_scores_50_per_vote():
    game = start_answering(GameType.MOST_LIKELY)

    for voter_id, candidate_id in [("ann", "cy"), ("bo", "cy"), ("cy", "bo")]:
        game.submit_action(voter_id, player_id=candidate_id)

    assert game.state.get_scores() == {"ann": 0, "bo": 50, "cy": 100}


def test_would_you_rather_scores_majority():
    game = start_answering(GameType.WOULD_YOU_RATHER)

    for player_id, side in zip(PLAYER_IDS, (0, 1, 1), strict=True):
        game.submit_action(player_id, option_index=side)

    assert game.state.get_scores() == {"ann": 0, "bo": 50, "cy": 50}


def test_would_you_rather_tie_scores_everyone_who_picked():
    game = start_answering(GameType.WOULD_YOU_RATHER)
    game.submit_action("ann", option_index=0)
    game.submit_action("bo", option_index=1)

    game.expire_steps()

    assert game.state.get_scores() == {"ann": 50, "bo": 50, "cy": 0}


def test_would_you_rather_ends_with_closest_match():
    game = start_answering(GameType.WOULD_YOU_RATHER, rounds=1)
    for player_id, side in zip(PLAYER_IDS, (1, 0, 1), strict=True):
        game.submit_action(player_id, option_index=side)

    game.expire_steps()

    assert game.get_view("ann")["closest_match"] == {
        "player_ids": ["cy"],
        "agreement_count": 1,
        "round_count": 1,
    }


def submit_statements():
    game = start_answering(GameType.TWO_TRUTHS)
    for player_id in PLAYER_IDS:
        game.submit_action(player_id, statements=["true 1", "true 2", "lie"])
    return game


def test_two_truths_allows_one_timer_per_statement():
    game = start_answering(GameType.TWO_TRUTHS)

    assert (game.state.deadline_at - game.now).total_seconds() == 90


def test_two_truths_scores_finder_and_author():
    game = submit_statements()
    texts = [statement["text"] for statement in game.get_view("bo")["statements"]]

    game.submit_action("bo", option_index=texts.index("lie"))
    game.submit_action("cy", option_index=texts.index("true 1"))

    assert game.state.get_scores() == {"ann": 50, "bo": 100, "cy": 0}


def test_two_truths_ended_between_authors_keeps_its_result():
    game = submit_statements()
    game.submit_action("bo", option_index=0)
    game.expire_steps(2)

    engine.end_game(game.state, game.context)

    assert game.state.phase is Phase.FINISHED


def test_two_truths_presents_each_author_within_round():
    game = submit_statements()
    author_ids = []

    while game.state.round == 1:
        author_ids.append(game.get_view(None)["author_id"])
        game.expire_steps(2)

    assert author_ids == ["ann", "bo", "cy"]


@pytest.mark.parametrize("statements", [None, ["a", "b"], ["a", "b", "A"], ["a", "b", "c", "a"]])
def test_two_truths_needs_three_distinct_statements(statements):
    game = start_answering(GameType.TWO_TRUTHS)

    with pytest.raises(RuleViolationError, match="3 distinct"):
        game.submit_action("ann", statements=statements)


def test_who_said_scores_100_per_correct_guess_of_another_author():
    game = submit_texts(GameType.WHO_SAID)
    game.submit_action("ann", author_guesses=list(game.state.current.shuffled_author_ids))
    game.submit_action("bo", author_guesses=["cy", "cy", "cy"])

    game.expire_steps()

    assert game.state.get_scores() == {"ann": 200, "bo": 100, "cy": 0}


def test_who_said_with_one_quote_skips_guessing():
    game = start_answering(GameType.WHO_SAID)
    game.submit_action("ann", text="alone")

    game.expire_steps()

    assert game.state.phase is Phase.REVEAL
