"""Each host feature can be tried in the demo data with the fake model, which names itself."""

from datetime import datetime

import pytest
from sqlalchemy import select

from dev.fake_model import FakeModelClient
from dev.fake_replies import STAND_IN_LABEL
from dev.seed import seed_database
from emcee_server.accounts.models import User
from emcee_server.chats.models import Chat
from emcee_server.database import db
from emcee_server.games.host_prompts import CourtRuling, RevealComment
from emcee_server.model_client.prompt import Prompt
from emcee_server.model_client.slot import model_client_slot
from emcee_server.polls.models import Poll
from tests.places.factories import create_place
from tests.support.assistant import ask_host, fetch_thread
from tests.support.clients import ApiClient
from tests.support.jobs import run_due_jobs


@pytest.fixture
def sam(app):
    model_client_slot.install(app, FakeModelClient(word_delay_seconds=0))
    seed_database()
    db.session.commit()
    return db.session.scalars(select(User).filter_by(display_name="Sam")).one()


def get_chat(name):
    return db.session.scalars(select(Chat).filter_by(name=name)).one()


def request_card(user, text):
    chat = get_chat("Friday crew")
    card_id = ask_host(chat, user, text)["card"]["id"]
    return ApiClient(user).get(f"/chats/{chat.id}/action-cards/{card_id}").json


def test_reply_names_the_member_who_spoke_first(sam):
    reply = ask_host(get_chat("Friday crew"), sam, "Who spoke first?")

    assert reply["text"] == f"{STAND_IN_LABEL}\n\n**Ines** spoke first."


def test_each_keyword_gives_its_card(sam):
    requests = ["When is everyone free?", "Vote on sea or hills", "Let’s play", "Remember my hat"]

    card_types = [request_card(sam, text)["type"] for text in requests]

    assert card_types == ["time_search", "poll", "game", "note"]


def test_dinner_is_on_the_requested_weekday(sam):
    create_place("Chez Mirabelle")

    proposal = request_card(sam, "Find us dinner on Friday")["places"]

    assert proposal["places"]
    assert f"{datetime.fromisoformat(proposal['startsAt']):%A}" == "Friday"


def test_ruling_follows_both_sides(sam):
    chat = get_chat("Who does the dishes")
    case = ApiClient(sam).get(f"/chats/{chat.id}/open-case").json["case"]
    ApiClient(sam).put(f"/chats/{chat.id}/cases/{case['id']}/side", {"statement": "I cooked."})

    summary, ruling = ask_host(chat, sam, "Please rule")["text"].split("### Ruling")

    assert all(text in summary for text in (STAND_IN_LABEL, "limit on pans", "I cooked."))
    assert "**Sam**" in ruling


def test_closed_poll_is_explained(sam):
    chat = get_chat("Friday crew")
    card = request_card(sam, "Vote on beach or mountains")
    accepted_card = ApiClient(sam).post(f"/chats/{chat.id}/action-cards/{card['id']}/accept").json
    poll = db.session.get_one(Poll, accepted_card["resultId"])
    poll_path = f"/chats/{chat.id}/polls/{poll.id}"
    ApiClient(sam).put(f"{poll_path}/votes", {"optionIds": [str(poll.options[0].id)]})

    ApiClient(sam).post(f"{poll_path}/close")
    run_due_jobs()

    text = fetch_thread(chat, sam)[-1]["text"]
    assert all(part in text for part in (STAND_IN_LABEL, "Beach: Sam", "Not heard:"))


def test_rewrite_keeps_the_facts_of_the_draft(sam):
    chat = get_chat("Mia's schedule")
    body = {"draft": "You always do this. Pickup is Friday at 5."}

    result = ApiClient(sam).post(f"/chats/{chat.id}/heat-checks", body).json

    assert result["rewrite"].endswith("Pickup is Friday at 5. (Stand-in rewrite)")


def test_catch_up_quotes_what_was_asked_of_the_reader(sam):
    path = f"/chats/{get_chat('Lake weekend').id}/catch-up"

    catch_up = ApiClient(sam).post(path, {"afterSequenceNumber": 1}).json

    assert "stand-in" in catch_up["summary"]
    assert catch_up["requests"][0]["text"] == "Noor: Sam, can you bring the big one?"


def test_gift_suggestions_name_the_stand_in(sam):
    path = f"/chats/{get_chat('Friday crew').id}/gifts/suggestions"

    response = ApiClient(sam).post(path, {"budget": 5000, "currencyCode": "EUR"})

    assert "stand-in" in response.text


@pytest.mark.parametrize(
    ("output_type", "data"),
    [
        (RevealComment, {"standings": [{"name": "Sam", "total": 100}]}),
        (CourtRuling, {"first_side": {"argument": "Yes"}, "second_side": {"argument": "No"}}),
    ],
)
def test_game_hosting_names_the_stand_in(output_type, data):
    output = FakeModelClient().generate_structured(Prompt("", data), output_type, timeout_seconds=1)

    assert "stand-in" in output.model_dump_json().lower()
