"""Plays Spades through the API and sockets, and inspects everything that a client receives."""

import json
import re

import pytest

from tests.factories import create_user
from tests.games.game_chat import GameChat
from tests.support.clients import SocketClient


@pytest.fixture
def spades_chat(clock, sam, noor, theo):
    """A started game of four, in a chat whose fifth member only watches."""
    game_chat = GameChat(clock, sam, noor, theo, create_user("Ines"), create_user("Alex"))
    game_chat.create_game("spades")
    for player in game_chat.members[:4]:
        game_chat.join_game(player)
    game_chat.send_command("start")
    return game_chat


def find_cards(payload):
    return set(re.findall(r"\b[2-9TJQKA][SHCD]\b", json.dumps(payload)))


def get_view(game_chat, user):
    return game_chat.get_last_event(user)["views"]["spades"]


def play_step(game_chat):
    view = get_view(game_chat, game_chat.members[0])
    if view["turnSeat"] is None:
        game_chat.pass_deadline()
        return
    player = game_chat.members[view["turnSeat"]]
    view = get_view(game_chat, player)
    is_bid = view["stage"] == "bidding"
    game_chat.submit(player, optionIndex=3 if is_bid else view["hand"].index(view["legalCards"][0]))


def test_no_event_of_a_whole_hand_holds_an_unplayed_card_of_another_player(spades_chat, sam):
    known_cards = set(get_view(spades_chat, sam)["hand"])
    while get_view(spades_chat, sam)["stage"] != "hand_scored":
        play_step(spades_chat)

    for name, payload in spades_chat.sockets[sam].get_events():
        if name == "game:state":
            known_cards |= find_cards(payload["views"]["spades"]["trick"])
        assert find_cards(payload) <= known_cards
    assert len(known_cards) == 52


def test_rejoining_player_receives_only_their_own_hand(spades_chat, sam):
    hand = get_view(spades_chat, sam)["hand"]

    acknowledgement = SocketClient(sam).emit("game:join", {"gameId": spades_chat.game_id})

    assert find_cards(acknowledgement) == set(hand)


def test_watcher_receives_no_card(spades_chat):
    watcher = spades_chat.members[4]

    payloads = [
        spades_chat.read_game(watcher),
        spades_chat.join_game(watcher),
        spades_chat.sockets[watcher].get_events(),
    ]

    assert payloads[0]["views"]["spades"]["stage"] == "bidding"
    assert find_cards(payloads) == set()


def test_refusal_names_no_card(spades_chat):
    dealer = spades_chat.members[get_view(spades_chat, spades_chat.members[0])["dealerSeat"]]

    acknowledgement = spades_chat.submit(dealer, optionIndex=3)

    assert acknowledgement["error"]["code"] == "not_your_turn"
    assert find_cards(acknowledgement) == set()
