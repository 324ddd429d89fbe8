"""Trivia and Bet On Me."""

import pytest

from emcee_server.games.rules.questions import Question
from emcee_server.games.rules.state import GameType, Phase, RuleViolationError
from emcee_server.games.rules.trivia import QuestionSource, apply_written_questions
from tests.games.simulation import Simulation, start_answering

WRITTEN_QUESTION = Question(question="Written?", answer="Yes", wrong_answers=["A", "B", "C"])


def get_correct_index(game):
    return game.state.current.options.index("Oslo")


def get_wrong_index(game):
    return game.state.current.options.index("A")


def reveal_correct_answer_of_ann():
    game = start_answering(GameType.TRIVIA)
    game.submit_action("ann", option_index=get_correct_index(game))
    game.expire_steps()
    return game


@pytest.mark.parametrize(("elapsed", "expected"), [(0, 150), (10, 133), (15, 125), (29.9, 100)])
def test_correct_trivia_answer_scores_speed_bonus(elapsed, expected):
    game = start_answering(GameType.TRIVIA, player_ids=["ann"])
    game.advance_clock(elapsed)

    game.submit_action("ann", option_index=get_correct_index(game))

    assert game.state.get_scores() == {"ann": expected}


def test_wrong_trivia_answer_scores_nothing():
    game = start_answering(GameType.TRIVIA, player_ids=["ann"])

    game.submit_action("ann", option_index=get_wrong_index(game))

    assert game.state.get_scores() == {"ann": 0}


def test_trivia_options_are_hidden_during_prompt():
    game = Simulation(GameType.TRIVIA)

    game.start_game()

    assert game.get_view("ann")["round"]["options"] == []


def test_correct_option_appears_at_every_index():
    games = [start_answering(GameType.TRIVIA, seed=seed) for seed in range(30)]

    assert {get_correct_index(game) for game in games} == {0, 1, 2, 3}


def test_majority_voids_question():
    game = reveal_correct_answer_of_ann()

    game.submit_action("bo", voids_question=True)
    game.submit_action("cy", voids_question=True)

    assert game.get_view("ann")["round"]["is_voided"]
    assert game.state.get_scores()["ann"] == 0


def test_repeated_vote_of_one_player_does_not_void_question():
    game = reveal_correct_answer_of_ann()

    game.submit_action("bo", voids_question=True)
    game.submit_action("bo", voids_question=True)

    assert game.state.get_scores()["ann"] == 150


def test_first_void_vote_extends_reveal():
    game = reveal_correct_answer_of_ann()
    game.advance_clock(8)
    game.submit_action("bo", voids_question=True)

    game.advance_clock(8)

    assert game.state.phase is Phase.REVEAL


def test_questions_written_after_start_replace_only_later_rounds():
    game = start_answering(GameType.TRIVIA)
    game.state.source = QuestionSource.WRITING

    apply_written_questions(game.state, [WRITTEN_QUESTION] * 2)

    assert [prompt.answer for prompt in game.state.prompts] == ["Oslo", "Yes"]
    assert game.get_view("ann")["source"] == "writing"


@pytest.mark.parametrize("questions", [None, [WRITTEN_QUESTION]])
def test_missing_written_questions_fall_back_to_pack(questions):
    game = Simulation(GameType.TRIVIA)
    game.state.source = QuestionSource.WRITING

    apply_written_questions(game.state, questions)

    assert game.get_view("ann")["source"] == "fallback"


def place_bets(wager=30):
    game = start_answering(GameType.BET_ON_ME)
    game.submit_action("bo", wager=wager, predicts_correct=True)
    game.submit_action("cy", wager=wager, predicts_correct=False)
    return game


def test_bettors_see_category_but_not_question():
    view = start_answering(GameType.BET_ON_ME).get_view("bo")

    assert (view["category"], view["question"], view["options"]) == ("Geography", None, [])


def test_bets_pay_even_money_and_correct_performer_gains_20():
    game = place_bets()

    game.submit_action("ann", option_index=get_correct_index(game))

    assert game.state.get_scores() == {"ann": 120, "bo": 130, "cy": 70}


def test_performer_timeout_counts_as_wrong():
    game = place_bets()

    game.expire_steps()

    assert game.state.get_scores() == {"ann": 100, "bo": 70, "cy": 130}


def test_player_at_zero_receives_10_chips():
    game = place_bets(wager=100)

    game.submit_action("ann", option_index=get_wrong_index(game))

    assert game.state.get_scores()["bo"] == 10


def test_bets_are_returned_when_performer_leaves():
    game = place_bets()

    game.leave_game("ann")

    assert (game.state.phase, set(game.state.get_scores().values())) == (Phase.REVEAL, {100})


@pytest.mark.parametrize("wager", [None, -10, 0, 15, 110])
def test_invalid_wager_is_refused(wager):
    game = start_answering(GameType.BET_ON_ME)

    with pytest.raises(RuleViolationError, match="wager"):
        game.submit_action("bo", wager=wager, predicts_correct=True)


def test_performer_rotates():
    game = start_answering(GameType.BET_ON_ME)

    game.expire_steps(3)

    assert game.get_view(None)["performer_id"] == "bo"
