import json
import re
from random import Random

import pytest

from emcee_server.games.rules.spades_cards import DECK, estimate_bid
from emcee_server.games.rules.spades_state import Stage
from emcee_server.games.rules.state import GameType, Phase, RuleViolationError
from tests.games.simulation import Simulation

PLAYER_IDS = ("ann", "bo", "cy", "di")
SEEDS = range(1, 4)


def create_lobby(player_ids=PLAYER_IDS, seed=0):
    return Simulation(GameType.SPADES, player_ids, seed=seed)


def start_bidding(seed=0):
    game = create_lobby(seed=seed)
    game.start_game()
    return game


def start_playing():
    game = start_bidding()
    for _ in PLAYER_IDS:
        game.submit_action(get_turn_player_id(game), option_index=3)
    return game


def get_turn_player_id(game):
    return game.state.seats[game.state.turn_seat].player_id


def get_seated_ids(game):
    return [seat["player_id"] for seat in game.get_view(None)["seats"]]


def get_refusal_code(function, *arguments, **fields):
    with pytest.raises(RuleViolationError) as error:
        function(*arguments, **fields)
    return error.value.code


def play_until(game, stage):
    while game.state.stage is not stage:
        game.state.last_action_at = game.now
        game.expire_steps()


def test_players_take_free_seats_in_joining_order():
    assert get_seated_ids(create_lobby(("ann", "bo"))) == ["ann", "bo", None, None]


def test_player_moves_to_free_seat():
    game = create_lobby(("ann", "bo"))

    game.submit_action("bo", option_index=2)

    assert get_seated_ids(game) == ["ann", None, "bo", None]


def test_choosing_occupied_seat_swaps_the_two_players():
    game = create_lobby()

    game.submit_action("ann", option_index=1)

    assert get_seated_ids(game) == ["bo", "ann", "cy", "di"]


def test_leaving_lobby_frees_the_seat():
    game = create_lobby()

    game.leave_game("bo")

    assert get_seated_ids(game) == ["ann", None, "cy", "di"]


def test_three_players_cannot_start():
    assert get_refusal_code(create_lobby(PLAYER_IDS[:3]).start_game) == "not_enough_players"


def test_fifth_player_cannot_join():
    assert get_refusal_code(create_lobby().join_game, "ed") == "game_full"


def test_player_left_of_dealer_bids_first():
    state = start_bidding().state

    assert state.turn_seat == (state.dealer_seat + 1) % 4


def test_player_left_of_dealer_leads_after_four_bids():
    state = start_playing().state

    assert (state.stage, state.turn_seat) == (Stage.PLAYING, (state.dealer_seat + 1) % 4)


def test_bid_out_of_turn_is_refused():
    game = start_bidding()
    dealer_id = game.state.seats[game.state.dealer_seat].player_id

    assert get_refusal_code(game.submit_action, dealer_id, option_index=3) == "not_your_turn"


@pytest.mark.parametrize("bid", [-1, 14, None])
def test_bid_outside_nil_to_13_is_refused(bid):
    game = start_bidding()

    code = get_refusal_code(game.submit_action, get_turn_player_id(game), option_index=bid)

    assert code == "invalid_game_action"


def test_timed_out_bid_is_estimated_by_the_server():
    game = start_bidding()
    seat = game.state.seats[game.state.turn_seat]

    game.advance_clock(30)

    assert seat.bid == estimate_bid(seat.cards)


def test_timed_out_turn_plays_legal_card_and_keeps_the_seat():
    game = start_playing()
    legal_cards = game.state.get_legal_cards()

    game.advance_clock(30)

    assert game.state.trick.cards[0] in legal_cards
    assert get_seated_ids(game) == list(PLAYER_IDS)


def test_turn_of_player_who_left_is_played_without_delay():
    game = start_playing()

    game.leave_game(get_turn_player_id(game))

    assert len(game.state.trick.cards) == 1


def test_returning_player_has_the_same_hand():
    game = start_bidding()
    hand = game.get_view("bo")["hand"]
    game.leave_game("bo")

    game.join_game("bo")

    assert game.get_view("bo")["hand"] == hand


def test_winner_of_trick_leads_the_next():
    game = start_playing()
    play_until(game, Stage.TRICK_WON)

    game.expire_steps()

    view = game.get_view(None)
    assert view["turn_seat"] == view["last_trick"]["winner_seat"]


def test_dealer_rotates_after_each_hand():
    game = start_playing()
    first_dealer_seat = game.state.dealer_seat
    play_until(game, Stage.HAND_SCORED)

    for player_id in PLAYER_IDS:
        game.submit_action(player_id, is_ready=True)

    assert (game.state.round, game.state.dealer_seat) == (2, (first_dealer_seat + 1) % 4)


def test_tie_above_300_plays_another_hand():
    game = start_playing()
    play_until(game, Stage.HAND_SCORED)
    for team in game.state.teams:
        team.score = 320

    game.expire_steps()

    assert game.state.stage is Stage.BIDDING


def play_random_game(seed):
    """Yield the game before every step. Players bid sensibly and play any legal card."""
    game = start_bidding(seed)
    random = Random(seed)
    while not game.state.is_over:
        yield game
        player_id = get_turn_player_id(game)
        view = game.get_view(player_id)
        if view["turn_seat"] is None or random.random() < 0.1:
            game.expire_steps()
        elif view["stage"] is Stage.BIDDING:
            bid = 0 if random.random() < 0.03 else view["suggested_bid"]
            game.submit_action(player_id, option_index=bid)
        else:
            card = random.choice(view["legal_cards"])
            game.submit_action(player_id, option_index=view["hand"].index(card))
    yield game


def get_played_cards(state):
    return [card for trick in [*state.completed_tricks, state.trick] for card in trick.cards]


def is_legal_play(state, card):
    """Apply the rules of play, independently of `get_legal_cards`."""
    held_suits = {held_card[1] for held_card in state.seats[state.turn_seat].cards}
    if state.trick.cards:
        led_suit = state.trick.cards[0][1]
        return card[1] == led_suit or led_suit not in held_suits
    is_broken = any(played_card[1] == "S" for played_card in get_played_cards(state))
    return card[1] != "S" or is_broken or held_suits == {"S"}


@pytest.mark.parametrize("seed", SEEDS)
def test_random_game_conserves_52_cards(seed):
    for game in play_random_game(seed):
        held_cards = [card for seat in game.state.seats for card in seat.cards]

        assert sorted([*held_cards, *get_played_cards(game.state)]) == sorted(DECK)


@pytest.mark.parametrize("seed", SEEDS)
def test_random_game_accepts_only_legal_cards(seed):
    for game in play_random_game(seed):
        if game.state.stage is not Stage.PLAYING:
            continue
        player_id = get_turn_player_id(game)
        view = game.get_view(player_id)
        for index, card in enumerate(view["hand"]):
            assert (card in view["legal_cards"]) == is_legal_play(game.state, card)
            if card not in view["legal_cards"]:
                code = get_refusal_code(game.submit_action, player_id, option_index=index)
                assert code in ("must_follow_suit", "spades_not_broken")


@pytest.mark.parametrize("seed", SEEDS)
def test_random_game_never_shows_unplayed_card_of_another_seat(seed):
    for game in play_random_game(seed):
        for viewer_id in (*PLAYER_IDS, "spectator", None):
            visible_cards = re.findall(
                r'"([2-9TJQKA][SHCD])"', json.dumps(game.get_view(viewer_id))
            )
            other_seats = [seat for seat in game.state.seats if seat.player_id != viewer_id]

            assert not set(visible_cards) & {card for seat in other_seats for card in seat.cards}


@pytest.mark.parametrize("seed", SEEDS)
def test_random_game_ends_with_one_team_ranked_first(seed):
    *_, game = play_random_game(seed)

    ranks = [game.state.get_ranks()[player_id] for player_id in PLAYER_IDS]
    assert game.state.phase is Phase.FINISHED
    assert max(game.state.get_scores().values()) >= 300
    assert ranks in ([1, 2, 1, 2], [2, 1, 2, 1])
