import pytest

from emcee_server.games.rules.spades_cards import (
    choose_automatic_card,
    estimate_bid,
    find_winning_card,
    get_legal_cards,
)
from emcee_server.games.rules.spades_scoring import TeamScore, find_winning_team, score_team_hand


@pytest.mark.parametrize(
    ("start", "bids", "trick_counts", "expected"),
    [
        pytest.param((0, 0), [4, 3], [5, 4], (72, 2), id="made contract with two bags"),
        pytest.param((0, 0), [4, 2], [3, 2], (-60, 0), id="failed contract"),
        pytest.param((0, 0), [0, 4], [0, 5], (141, 1), id="made nil"),
        pytest.param((0, 0), [0, 4], [2, 3], (-138, 2), id="failed nil does not help partner"),
        pytest.param((158, 8), [3, 2], [4, 4], (111, 1), id="tenth bag with carry-over"),
        pytest.param((0, 0), [0, 0], [0, 0], (200, 0), id="two made nils"),
        pytest.param((0, 0), [0, 0], [0, 1], (1, 1), id="one of two nils fails"),
        pytest.param((9, 9), [1, 1], [7, 6], (-160, 0), id="twentieth bag costs twice"),
    ],
)
def test_hand_score(start, bids, trick_counts, expected):
    result = score_team_hand(TeamScore(score=start[0], bags=start[1]), bids, trick_counts)

    assert (result.score, result.bags) == expected


@pytest.mark.parametrize(
    ("scores", "expected_team"),
    [([299, 120], None), ([300, 120], 0), ([310, 342], 1), ([320, 320], None)],
)
def test_higher_team_wins_from_300_points(scores, expected_team):
    assert find_winning_team(scores) == expected_team


@pytest.mark.parametrize(
    ("hand", "trick", "spades_broken", "expected_cards"),
    [
        pytest.param(["AS", "4H", "2C"], ["9H"], False, ["4H"], id="must follow suit"),
        pytest.param(["AS", "2C"], ["9H"], False, ["AS", "2C"], id="void in the suit led"),
        pytest.param(["AS", "2C"], [], False, ["2C"], id="no spade lead before broken"),
        pytest.param(["AS", "2C"], [], True, ["AS", "2C"], id="spade lead once broken"),
        pytest.param(["AS", "2S"], [], False, ["AS", "2S"], id="only spades in hand"),
    ],
)
def test_legal_cards(hand, trick, spades_broken, expected_cards):
    assert get_legal_cards(hand, trick, spades_broken) == expected_cards


@pytest.mark.parametrize(
    ("trick", "expected_card"),
    [
        pytest.param(["9H", "TH", "2H", "AD"], "TH", id="highest of the suit led"),
        pytest.param(["AH", "2S", "KH", "QH"], "2S", id="any spade trumps"),
        pytest.param(["AH", "2S", "JS", "QH"], "JS", id="highest spade"),
    ],
)
def test_winning_card(trick, expected_card):
    assert find_winning_card(trick) == expected_card


def test_estimated_bid_counts_aces_guarded_kings_and_long_spades():
    hand = ["AS", "9S", "5S", "3S", "2S", "KH", "4H", "KC", "9D", "8D", "7D", "6D", "2D"]

    assert estimate_bid(hand) == 4


def test_estimated_bid_is_never_nil():
    assert estimate_bid(["2H", "3H", "4C"]) == 1


def test_automatic_card_is_lowest_that_takes_the_lead():
    assert choose_automatic_card(["AH", "JH", "3H"], ["9H"], should_win=True) == "JH"


def test_automatic_card_for_nil_is_highest_that_loses():
    assert choose_automatic_card(["AH", "8H", "3H"], ["9H"], should_win=False) == "8H"
