from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import select

from emcee_server.chats.models import RoomType
from emcee_server.database import db
from emcee_server.games.models import Game
from emcee_server.notes.service import list_notes
from tests.factories import create_chat
from tests.places.factories import LYON, create_place
from tests.support.assistant import ask_host
from tests.support.clients import ApiClient, SocketClient

DINNER = {"category": "restaurant", "local_start_time": "2027-03-12T19:30:00"}
NOTE = {"text": "Noor is vegetarian"}
TRIVIA = {"game_type": "trivia", "topic": "music"}


@pytest.fixture(autouse=True)
def wednesday():
    with time_machine.travel(datetime(2027, 3, 10, 12, tzinfo=UTC)):
        yield


@pytest.fixture
def chat(sam, noor):
    sam.lat, sam.lng = LYON["lat"], LYON["lng"]
    return create_chat(sam, noor)


@pytest.fixture
def call_tool(model_server, sam):
    """Make the model call a tool, and return the card's path, or None if there is no card."""

    def get_card_path(chat, name, arguments):
        model_server.add_rule(reply="Here.", tool_calls=[{"name": name, "arguments": arguments}])
        reply = ask_host(chat, sam)
        assert (reply["status"], reply["text"]) == ("complete", "Here.")
        return reply["card"] and f"/chats/{chat.id}/action-cards/{reply['card']['id']}"

    return get_card_path


def fetch_proposal(card_path, user, action_type):
    return ApiClient(user).get(card_path).json[action_type]


def accept_card(card_path, user):
    return ApiClient(user).post(f"{card_path}/accept")


def test_places_card_has_at_most_three_stored_places(call_tool, chat, noor):
    place_ids = {str(create_place(f"Place {index}").id) for index in range(4)}

    places = fetch_proposal(call_tool(chat, "suggest_places", DINNER), noor, "places")["places"]

    assert len(places) == 3
    assert {place["id"] for place in places} <= place_ids


def test_time_is_local_to_the_city(call_tool, chat, noor):
    proposal = fetch_proposal(call_tool(chat, "suggest_places", DINNER), noor, "places")

    assert (proposal["city"], proposal["startsAt"]) == ("Lyon", "2027-03-12T18:30:00+00:00")


@pytest.mark.parametrize("arguments", [{"city": ""}, {"local_start_time": "2027-03-12T19:30:00Z"}])
def test_loosely_formatted_argument_gives_the_same_proposal(call_tool, chat, noor, arguments):
    expected_proposal = fetch_proposal(call_tool(chat, "suggest_places", DINNER), noor, "places")

    card_path = call_tool(chat, "suggest_places", DINNER | arguments)

    assert fetch_proposal(card_path, noor, "places") == expected_proposal


def test_place_that_is_closed_at_that_time_is_left_out(call_tool, chat, noor):
    create_place("Lunch only", opening_hours="12:00-14:00")
    create_place("Open late", opening_hours="18:00-23:00")

    places = fetch_proposal(call_tool(chat, "suggest_places", DINNER), noor, "places")["places"]

    assert [place["name"] for place in places] == ["Open late"]


def test_unknown_city_gives_a_card_without_places(call_tool, chat, noor):
    create_place()

    card_path = call_tool(chat, "suggest_places", DINNER | {"city": "Zzyzxopolis"})

    assert fetch_proposal(card_path, noor, "places")["places"] == []


def test_card_changes_nothing_until_it_is_accepted(call_tool, chat):
    call_tool(chat, "suggest_note", NOTE)
    call_tool(chat, "suggest_game", TRIVIA)

    assert (list_notes(chat.id), db.session.scalars(select(Game)).all()) == ([], [])


def test_note_belongs_to_the_member_who_accepts_it(call_tool, chat, noor):
    accept_card(call_tool(chat, "suggest_note", NOTE), noor)

    [note] = list_notes(chat.id)
    assert (note.text, note.author_id) == ("Noor is vegetarian", noor.id)


def test_acceptance_reaches_the_other_members(call_tool, chat, sam, noor):
    card_path = call_tool(chat, "suggest_note", NOTE)
    socket = SocketClient(sam)

    card = accept_card(card_path, noor).json

    assert socket.get_events("actionCard:update") == [card]


def test_two_acceptances_create_one_game(call_tool, chat, sam, noor):
    card_path = call_tool(chat, "suggest_game", TRIVIA)

    result_ids = {accept_card(card_path, user).json["resultId"] for user in (sam, noor)}

    game = db.session.scalars(select(Game)).one()
    assert (result_ids, game.topic) == ({str(game.id)}, "music")


def test_game_card_obeys_the_one_game_rule(call_tool, chat, sam):
    accept_card(call_tool(chat, "suggest_game", TRIVIA), sam)

    assert accept_card(call_tool(chat, "suggest_game", TRIVIA), sam).status_code == 409


def test_card_cannot_be_accepted_through_another_chat(call_tool, chat, theo):
    card_path = call_tool(chat, "suggest_note", NOTE)
    foreign_path = card_path.replace(str(chat.id), str(create_chat(theo).id))

    assert accept_card(foreign_path, theo).status_code == 404


@pytest.mark.parametrize(
    ("name", "arguments"),
    [
        ("remove_member", {"name": "Noor"}),
        ("suggest_note", '{"text": '),
        ("suggest_note", {"text": "x" * 201}),
        ("suggest_note", {"text": "a\x00b"}),
        ("suggest_poll", {"question": "Where?", "options": ["Here", "here"]}),
        ("suggest_game", {"game_type": "poker"}),
        ("suggest_places", DINNER | {"local_start_time": "0001-01-01T00:00:00"}),
        ("suggest_places", DINNER | {"local_start_time": "9999-12-31T23:59:59"}),
    ],
)
def test_invalid_call_leaves_a_text_reply(call_tool, chat, name, arguments):
    assert call_tool(chat, name, arguments) is None


@pytest.mark.parametrize(
    ("room_type", "game_type"),
    [(RoomType.COPARENTING, "trivia"), (RoomType.RELATIONSHIPS, "court")],
)
def test_call_that_the_room_does_not_allow_is_ignored(call_tool, sam, room_type, game_type):
    chat = create_chat(sam, room_type=room_type)

    assert call_tool(chat, "suggest_game", {"game_type": game_type}) is None


def test_tool_call_without_text_is_a_complete_reply(model_server, chat, sam):
    model_server.add_rule(reply="", tool_calls=[{"name": "suggest_note", "arguments": NOTE}])

    reply = ask_host(chat, sam)

    assert (reply["status"], reply["card"]["type"]) == ("complete", "action")


def fetch_result(card_path, user, chat, collection):
    result_id = accept_card(card_path, user).json["resultId"]
    return ApiClient(user).get(f"/chats/{chat.id}/{collection}/{result_id}").json


def test_poll_card_starts_a_poll_of_the_member_who_accepts_it(call_tool, chat, noor):
    card_path = call_tool(chat, "suggest_poll", {"question": "Film?", "options": ["Up", "Alien"]})

    poll = fetch_result(card_path, noor, chat, "polls")

    assert (poll["question"], poll["creatorId"]) == ("Film?", str(noor.id))
    assert [option["text"] for option in poll["options"]] == ["Up", "Alien"]


def test_places_card_becomes_a_poll_with_each_place_and_the_time(call_tool, chat, noor):
    place_ids = {str(create_place(name).id) for name in ("Nori", "Luna")}

    poll = fetch_result(call_tool(chat, "suggest_places", DINNER), noor, chat, "polls")

    assert {option["placeId"] for option in poll["options"]} == place_ids
    assert {option["startsAt"] for option in poll["options"]} == {"2027-03-12T18:30:00+00:00"}


def test_time_search_card_opts_nobody_in(call_tool, chat, noor):
    card_path = call_tool(chat, "suggest_time_search", {})

    assert fetch_result(card_path, noor, chat, "time-searches")["participantIds"] == []
