"""Judge's Court and Well, That Escalated, whose rounds take content from the model."""

from emcee_server.games.rules.court import Ruling
from emcee_server.games.rules.escalated import apply_written_twist
from emcee_server.games.rules.state import GameType, HostRequest, Phase
from tests.games.simulation import start_answering

RULING_FOR_BO = Ruling(summaries=("Sipped.", "Spooned."), reasoning="Spoons win.", winning_side=1)


def argue_case():
    game = start_answering(GameType.COURT)
    game.submit_action("ann", text="You can sip it.")
    game.submit_action("bo", text="It needs a spoon.")
    return game


def test_court_requests_ruling_when_jury_starts_voting():
    game = argue_case()

    assert (game.state.phase, game.host_requests) == (Phase.VOTING, [HostRequest.RULING])


def test_court_hides_early_ruling_from_jury():
    game = argue_case()
    expected = game.get_view("cy")

    game.rules.apply_ruling(game.state, 1, RULING_FOR_BO, game.context)

    assert game.get_view("cy") == expected


def test_court_scores_votes_and_ruling():
    game = argue_case()
    game.submit_action("cy", option_index=0)

    game.rules.apply_ruling(game.state, 1, RULING_FOR_BO, game.context)

    assert game.state.get_scores() == {"ann": 50, "bo": 100, "cy": 0}


def test_jury_decides_when_ruling_times_out():
    game = argue_case()
    game.submit_action("cy", option_index=0)

    game.expire_steps()

    assert game.get_view(None)["verdict"]["source"] == "jury"
    assert game.state.get_scores()["ann"] == 150


def test_court_does_not_wait_for_failed_model():
    game = argue_case()
    game.rules.apply_ruling(game.state, 1, None, game.context)

    game.submit_action("cy", option_index=0)

    assert game.state.phase is Phase.REVEAL


def test_ruling_after_timeout_is_ignored():
    game = argue_case()
    game.expire_steps(2)

    game.rules.apply_ruling(game.state, 1, RULING_FOR_BO, game.context)

    assert game.get_view(None)["verdict"] == {
        "source": "jury",
        "winning_side": None,
        "reasoning": None,
    }


def test_only_litigant_who_argued_wins_by_default():
    game = start_answering(GameType.COURT)
    game.submit_action("bo", text="It needs a spoon.")

    game.expire_steps()

    assert game.state.get_scores() == {"ann": 0, "bo": 100, "cy": 0}


def test_litigants_rotate_into_new_pairs():
    game = start_answering(GameType.COURT, player_ids="abcd", rounds=4)
    pairs = []

    while not game.state.is_over:
        if game.state.phase is Phase.ANSWERING:
            pairs.append("".join(game.state.current.litigant_ids))
        game.expire_steps()

    assert pairs == ["ab", "cd", "bc", "da"]


def write_chapter(rounds=2):
    game = start_answering(GameType.ESCALATED, player_ids=["ann", "bo"], rounds=rounds)
    game.submit_action("ann", text="Hard.")
    game.submit_action("bo", text="Upwards.")
    return game


def get_story(game):
    return [line["text"] for line in game.get_view(None)["stories"][-1]["lines"]]


def test_escalated_skips_timed_out_turn():
    game = start_answering(GameType.ESCALATED)
    game.expire_steps()

    game.submit_action("bo", text="Upwards.")

    assert get_story(game) == ["It rained.", "Upwards."]


def test_escalated_scores_50_per_vote():
    game = write_chapter()
    game.submit_action("ann", option_index=1)

    game.expire_steps()

    assert game.state.get_scores() == {"ann": 0, "bo": 50}


def test_written_twist_opens_next_chapter():
    game = write_chapter()
    apply_written_twist(game.state, 1, "Gravity resigned.")

    game.expire_steps(2)

    assert get_story(game) == ["It rained.", "Hard.", "Upwards.", "Gravity resigned."]


def test_pack_twist_opens_next_chapter_without_model():
    game = write_chapter()

    game.expire_steps(2)

    assert get_story(game)[-1] == "Frogs."


def test_fifth_round_begins_new_story():
    game = write_chapter(rounds=5)

    while game.state.round < 5:
        game.expire_steps()

    assert get_story(game) == ["It rained."]
