"""What each game's rules list for the data export."""

from copy import deepcopy

import pytest

from emcee_server.games.rules.interface import Choice, PlayerReference
from emcee_server.games.rules.spades_cards import HAND_SIZE, SEAT_COUNT, describe_card
from emcee_server.games.rules.state import GameType
from tests.games.random_play import change_hidden_content, play_random_game
from tests.games.simulation import PARTY_GAME_TYPES, Simulation, start_answering

PLAYER_IDS = ("ann", "bo", "cy")


def list_choices(game, player_id):
    return game.rules.list_player_choices(game.state, player_id)


def start_voting(game_type):
    """Return a simulation in which each expected player has written "<id>'s text"."""
    game = start_answering(game_type)
    while game.state.phase == "answering":
        player_id = game.state.get_pending_player_ids()[0]
        game.submit_action(player_id, text=f"{player_id}'s text")
    return game


def start_spades():
    game = Simulation(GameType.SPADES, (*PLAYER_IDS, "dee"))
    game.start_game()
    return game


@pytest.mark.parametrize("game_type", GameType)
def test_lobby_has_no_choices(game_type):
    assert list_choices(Simulation(game_type), "ann") == []


def test_trivia_lists_a_vote_to_void():
    game = start_answering(GameType.TRIVIA)
    game.expire_steps()
    game.submit_action("ann", voids_question=True)

    assert list_choices(game, "ann") == [
        Choice(1, "Capital of Norway?", "Voted to void the question")
    ]


def test_bet_is_listed_without_the_secret_question():
    game = start_answering(GameType.BET_ON_ME)
    game.submit_action("bo", wager=30, predicts_correct=False)

    assert list_choices(game, "bo") == [
        Choice(1, "Will the performer get the Geography question right?", "No, for 30 chips")
    ]


def test_performers_option_is_listed_only_for_the_performer():
    game = start_answering(GameType.BET_ON_ME)
    game.expire_steps()
    game.submit_action("ann", option_index=game.get_view("ann")["options"].index("B"))

    assert list_choices(game, "ann") == [Choice(1, "Capital of Norway?", "B")]
    assert list_choices(game, "bo") == []


def test_would_you_rather_lists_every_round_once():
    game = start_answering(GameType.WOULD_YOU_RATHER)
    game.submit_action("ann", option_index=0)
    game.expire_steps(3)
    game.submit_action("ann", option_index=1)
    game.expire_steps()

    assert list_choices(game, "ann") == [
        Choice(1, "Would you rather fly, or teleport?", "fly"),
        Choice(2, "Would you rather fly, or teleport?", "teleport"),
    ]


def test_most_likely_lists_the_chosen_player():
    game = start_answering(GameType.MOST_LIKELY)
    game.submit_action("ann", player_id="cy")

    assert list_choices(game, "ann") == [
        Choice(1, "Who is most likely to miss a flight?", PlayerReference("cy"))
    ]


@pytest.mark.parametrize("game_type", [GameType.FILL_IN, GameType.ESCALATED])
def test_vote_is_listed_as_the_chosen_entry(game_type):
    game = start_voting(game_type)
    texts = [entry["text"] for entry in game.get_view("ann")["entries"]]
    game.submit_action("ann", option_index=texts.index("cy's text"))

    assert [choice.answer for choice in list_choices(game, "ann")] == ["cy's text"]


def test_court_lists_the_jurors_side():
    game = start_voting(GameType.COURT)
    game.submit_action("cy", option_index=1)

    assert list_choices(game, "cy") == [Choice(1, "Is soup a drink?", "It is not")]


def test_who_said_lists_the_guess_and_not_the_author():
    game = start_voting(GameType.WHO_SAID)
    quotes = game.get_view("ann")["quotes"]
    guesses = ["bo" if quote["text"] == "cy's text" else None for quote in quotes]
    game.submit_action("ann", author_guesses=guesses)

    assert list_choices(game, "ann") == [Choice(1, "Who said “cy's text”?", PlayerReference("bo"))]


def test_two_truths_lists_the_players_own_lie():
    game = start_answering(GameType.TWO_TRUTHS)
    game.submit_action("ann", statements=["I ski", "I sail", "I fly"])

    assert list_choices(game, "ann") == [Choice(1, "Which of your statements is the lie?", "I fly")]


def test_two_truths_lists_the_guess_and_not_the_lie():
    game = start_answering(GameType.TWO_TRUTHS)
    game.submit_action("ann", statements=["I ski", "I sail", "I fly"])
    game.expire_steps()
    texts = [statement["text"] for statement in game.get_view("bo")["statements"]]
    game.submit_action("bo", option_index=texts.index("I ski"))

    assert list_choices(game, "bo") == [Choice(1, "Which of their statements is the lie?", "I ski")]


@pytest.mark.parametrize(("bid", "expected_answer"), [(0, "Nil"), (4, "4")])
def test_spades_lists_the_bid(bid, expected_answer):
    game = start_spades()
    [player_id] = game.state.expected_player_ids
    game.submit_action(player_id, option_index=bid)

    assert list_choices(game, player_id) == [Choice(1, "Your bid", expected_answer)]


def test_spades_lists_only_the_players_own_cards():
    game = start_spades()
    hand = game.get_view("ann")["hand"]
    # The timeouts must play the whole hand before the game is abandoned.
    game.state.timer_seconds = 1
    game.expire_steps(SEAT_COUNT + HAND_SIZE * (SEAT_COUNT + 1))

    _, *card_choices = list_choices(game, "ann")

    assert sorted(choice.answer for choice in card_choices) == sorted(map(describe_card, hand))


@pytest.mark.parametrize(
    ("card", "expected_name"), [("QS", "Queen of spades"), ("7H", "7 of hearts")]
)
def test_card_is_described_in_words(card, expected_name):
    assert describe_card(card) == expected_name


@pytest.mark.parametrize("game_type", PARTY_GAME_TYPES)
def test_choices_do_not_depend_on_solution_or_authors(game_type):
    choice_count = 0
    for seed in range(4):
        for game in play_random_game(game_type, seed):
            changed_game = deepcopy(game)
            change_hidden_content(changed_game, "ann")

            choice_count += len(list_choices(game, "ann"))
            assert list_choices(changed_game, "ann") == list_choices(game, "ann"), f"seed {seed}"

    assert choice_count > 0
