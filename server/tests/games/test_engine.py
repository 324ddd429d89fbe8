import pytest

from emcee_server.games.rules import engine
from emcee_server.games.rules.state import GameType, Phase, RuleViolationError
from tests.games.simulation import Simulation, start_answering

WYR = GameType.WOULD_YOU_RATHER


def get_error_code(function, *args, **kwargs):
    with pytest.raises(RuleViolationError) as raised:
        function(*args, **kwargs)
    return raised.value.code


def test_round_with_votes_passes_through_every_phase():
    game = Simulation(GameType.FILL_IN, rounds=1)
    phases = [game.state.phase]

    game.start_game()
    while not game.state.is_over:
        phases.append(game.state.phase)
        if game.state.phase is Phase.ANSWERING:
            game.submit_action("ann", text="ants")
        game.expire_steps()

    assert [*phases, game.state.phase] == [
        "lobby", "prompt", "answering", "voting", "reveal", "finished",
    ]  # fmt: skip


@pytest.mark.parametrize(
    ("game_type", "player_count"),
    [
        (GameType.BET_ON_ME, 1),
        (GameType.WOULD_YOU_RATHER, 1),
        (GameType.TWO_TRUTHS, 1),
        (GameType.ESCALATED, 1),
        (GameType.FILL_IN, 2),
        (GameType.MOST_LIKELY, 2),
        (GameType.COURT, 2),
        (GameType.WHO_SAID, 2),
    ],
)
def test_start_needs_minimum_player_count(game_type, player_count):
    game = Simulation(game_type, player_ids=["ann", "bo"][:player_count])

    assert get_error_code(game.start_game) == "not_enough_players"


def test_join_past_maximum_player_count_is_refused():
    game = Simulation(GameType.FILL_IN, player_ids=[str(index) for index in range(12)])

    assert get_error_code(game.join_game, "late") == "game_full"


def test_step_ends_when_every_player_has_answered():
    game = start_answering(WYR)

    for player_id in ("ann", "bo", "cy"):
        game.submit_action(player_id, option_index=0)

    assert game.state.phase is Phase.REVEAL


def test_first_answer_counts():
    game = start_answering(WYR)
    game.submit_action("ann", option_index=0)

    assert get_error_code(game.submit_action, "ann", option_index=1) == "already_answered"
    assert game.get_view("ann")["my_option_index"] == 0


def test_retry_after_step_has_ended_succeeds_and_scores_once():
    game = start_answering(WYR)
    step = game.state.step
    game.submit_action("ann", option_index=0, client_id="a")
    game.expire_steps()

    game.submit_action("ann", option_index=0, client_id="a", step=step)

    assert game.state.get_scores()["ann"] == 50


def test_answer_for_earlier_round_is_rejected():
    game = start_answering(WYR)
    first_round_step = game.state.step
    game.expire_steps(3)

    code = get_error_code(game.submit_action, "ann", option_index=0, step=first_round_step)

    assert (game.state.round, game.state.phase, code) == (2, Phase.ANSWERING, "step_closed")


def test_watcher_cannot_answer():
    game = start_answering(WYR)

    assert get_error_code(game.submit_action, "dee", option_index=0) == "not_a_player"


def test_player_who_left_does_not_delay_round():
    game = start_answering(WYR)
    game.submit_action("ann", option_index=0)
    game.submit_action("bo", option_index=0)

    game.leave_game("cy")

    assert game.state.phase is Phase.REVEAL


def test_returning_player_keeps_score():
    game = start_answering(WYR)
    game.submit_action("cy", option_index=0)
    game.expire_steps()
    game.leave_game("cy")
    game.expire_steps()

    game.join_game("cy")

    assert game.state.get_scores()["cy"] == 50


def test_player_who_returns_within_round_can_answer():
    game = start_answering(WYR)
    game.leave_game("cy")

    game.join_game("cy")

    assert "cy" in game.state.get_pending_player_ids()


def test_late_joiner_enters_at_next_round():
    game = start_answering(WYR)
    game.join_game("dee")

    code = get_error_code(game.submit_action, "dee", option_index=0)
    game.expire_steps(3)

    assert code == "not_your_turn"
    assert "dee" in game.state.get_pending_player_ids()


def test_game_pauses_below_minimum_player_count():
    game = start_answering(GameType.MOST_LIKELY)
    game.leave_game("cy")

    game.expire_steps(2)

    assert (game.state.is_paused, game.state.round, game.state.deadline_at) == (True, 1, None)


def test_paused_game_resumes_when_player_returns():
    game = start_answering(GameType.MOST_LIKELY)
    game.leave_game("cy")
    game.expire_steps(2)

    game.join_game("cy")

    assert (game.state.is_paused, game.state.round, game.state.phase) == (False, 2, Phase.PROMPT)


def test_reveal_ends_when_every_player_is_ready():
    game = start_answering(WYR)
    game.expire_steps()

    for player_id in ("ann", "bo", "cy"):
        game.submit_action(player_id, is_ready=True)

    assert game.state.round == 2


def test_deadlines_do_not_reset_abandonment_timer():
    game = Simulation(WYR, rounds=20)
    started_at = game.now
    game.start_game()

    while not game.state.is_over:
        game.expire_steps()

    assert game.state.phase is Phase.ABANDONED
    assert (game.now - started_at).total_seconds() == 600


def test_action_resets_abandonment_timer():
    game = Simulation(WYR)
    game.advance_clock(599)
    game.join_game("dee")

    game.advance_clock(599)

    assert game.state.phase is Phase.LOBBY


def test_outage_skips_no_round():
    game = start_answering(WYR, rounds=5)

    game.advance_clock(300)

    assert (game.state.round, game.state.phase) == (1, Phase.REVEAL)


def test_empty_lobby_is_abandoned():
    game = Simulation(WYR, player_ids=["ann"])

    game.leave_game("ann")

    assert game.state.phase is Phase.ABANDONED


@pytest.mark.parametrize(("step_count", "expected"), [(0, Phase.ABANDONED), (1, Phase.FINISHED)])
def test_game_ended_early_has_result_only_after_first_reveal(step_count, expected):
    game = start_answering(WYR)
    game.expire_steps(step_count)

    engine.end_game(game.state, game.context)

    assert game.state.phase is expected


def test_ties_share_rank():
    game = Simulation(WYR)

    game.state.award_points({"ann": 50, "cy": 50})

    assert game.state.get_ranks() == {"ann": 1, "cy": 1, "bo": 3}
