"""Plays Spades through the API and sockets, and inspects everything that a client receives."""

import json
import re

import pytest

from tests.factories import create_user
from tests.games.table import Table
from tests.support.clients import SocketClient


@pytest.fixture
def spades_table(clock, sam, noor, theo):
    """A started game of four, in a chat whose fifth member only watches."""
    table = Table(clock, sam, noor, theo, create_user("Ines"), create_user("Alex"))
    table.create_game("spades")
    for player in table.members[:4]:
        table.join_game(player)
    table.send_command("start")
    return table


def find_cards(payload):
    return set(re.findall(r"\b[2-9TJQKA][SHCD]\b", json.dumps(payload)))


def get_view(table, user):
    return table.get_last_event(user)["views"]["spades"]


def play_step(table):
    view = get_view(table, table.members[0])
    if view["turnSeat"] is None:
        table.pass_deadline()
        return
    player = table.members[view["turnSeat"]]
    view = get_view(table, player)
    is_bid = view["stage"] == "bidding"
    table.submit(player, optionIndex=3 if is_bid else view["hand"].index(view["legalCards"][0]))


def test_no_event_of_a_whole_hand_holds_an_unplayed_card_of_another_player(spades_table, sam):
    known_cards = set(get_view(spades_table, sam)["hand"])
    while get_view(spades_table, sam)["stage"] != "hand_scored":
        play_step(spades_table)

    for name, payload in spades_table.sockets[sam].get_events():
        if name == "game:state":
            known_cards |= find_cards(payload["views"]["spades"]["trick"])
        assert find_cards(payload) <= known_cards
    assert len(known_cards) == 52


def test_rejoining_player_receives_only_their_own_hand(spades_table, sam):
    hand = get_view(spades_table, sam)["hand"]

    acknowledgement = SocketClient(sam).emit("game:join", {"gameId": spades_table.game_id})

    assert find_cards(acknowledgement) == set(hand)


def test_watcher_receives_no_card(spades_table):
    watcher = spades_table.members[4]

    payloads = [
        spades_table.read_game(watcher),
        spades_table.join_game(watcher),
        spades_table.sockets[watcher].get_events(),
    ]

    assert payloads[0]["views"]["spades"]["stage"] == "bidding"
    assert find_cards(payloads) == set()


def test_refusal_names_no_card(spades_table):
    dealer = spades_table.members[get_view(spades_table, spades_table.members[0])["dealerSeat"]]

    acknowledgement = spades_table.submit(dealer, optionIndex=3)

    assert acknowledgement["error"]["code"] == "not_your_turn"
    assert find_cards(acknowledgement) == set()
