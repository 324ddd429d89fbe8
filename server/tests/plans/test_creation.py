from datetime import timedelta
from uuid import uuid4

import pytest

from emcee_server.clock import get_current_time
from emcee_server.friends.blocks import block_user
from tests.factories import create_chat, create_user
from tests.places.factories import create_place, create_show
from tests.plans.factories import build_plan_body, create_plan, fetch_plan
from tests.support.clients import ApiClient, SocketClient, run_concurrently
from tests.support.jobs import run_due_jobs
from tests.support.queries import count_queries


def test_invitee_lists_unanswered_invitation(sam, noor):
    create_plan(sam, noor)

    [plan] = ApiClient(noor).get("/plans").json["plans"]

    assert (plan["state"], plan["myAnswer"], plan["chatId"]) == ("invited", None, None)


def test_invitee_gets_event_and_push(sam, noor, push_sender):
    socket = SocketClient(noor)

    plan = create_plan(sam, noor)
    run_due_jobs()

    assert socket.get_events("plan:update") == [{"planId": plan["id"]}]
    assert [(push.user_id, push.payload.route) for push in push_sender.pushes] == [
        (noor.id, f"/plans/{plan['id']}")
    ]


def test_plan_without_invitees_is_draft(sam):
    assert create_plan(sam)["state"] == "draft"


def test_plan_takes_title_and_time_zone_from_place(sam):
    place = create_place("Nori", time_zone="Asia/Tokyo")

    plan = create_plan(sam, title="", venue={"placeId": str(place.id)})

    assert (plan["title"], plan["timeZone"]) == ("Nori", "Asia/Tokyo")


def test_plan_from_show_has_its_venue_and_link(sam):
    show = create_show(venue="Le Caveau", url="https://caveau.example")

    plan = create_plan(sam, venue={"showId": str(show.id)})

    assert (plan["address"], plan["website"]) == ("Le Caveau", "https://caveau.example")


def test_cancelled_show_cannot_become_plan(sam):
    body = build_plan_body(venue={"showId": str(create_show(is_cancelled=True).id)})

    assert ApiClient(sam).post("/plans", body).json["code"] == "show_cancelled"


def test_simultaneous_retries_create_one_plan(sam):
    body = build_plan_body()
    clients = [ApiClient(sam), ApiClient(sam)]

    responses = run_concurrently([lambda c=client: c.post("/plans", body) for client in clients])

    assert len({response.json["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"startsAt": "2020-01-01T19:00:00Z"}, "plan_start_invalid"),
        ({"startsAt": "9999-12-31T23:00:00-10:00"}, "plan_start_invalid"),
        ({"startsAt": "2030-01-01T19:00:00"}, "invalid_input"),
        ({"venue": {}}, "invalid_input"),
        ({"venue": {"name": "Home"}}, "invalid_input"),
        ({"venue": {"name": "Home", "timeZone": "Mars/Base"}}, "invalid_input"),
        ({"venue": {"placeId": str(uuid4())}}, "place_not_found"),
        ({"chatId": str(uuid4())}, "chat_not_found"),
        ({"checklist": ["Ice"] * 51}, "invalid_input"),
    ],
)
def test_invalid_plan_is_refused_and_not_stored(sam, fields, code):
    client = ApiClient(sam)

    response = client.post("/plans", build_plan_body(**fields))

    assert (response.json["code"], client.get("/plans").json["plans"]) == (code, [])


def test_stranger_cannot_be_invited(sam, noor):
    response = ApiClient(sam).post("/plans", build_plan_body(noor))

    assert response.json["code"] == "invitee_not_allowed"


def test_chat_member_who_blocked_host_gets_no_invitation(sam, noor):
    chat = create_chat(sam, noor)
    block_user(noor.id, sam.id)

    response = ApiClient(sam).post("/plans", build_plan_body(noor, chatId=str(chat.id)))

    assert (response.status_code, ApiClient(noor).get("/plans").json["plans"]) == (201, [])


def test_plan_is_hidden_from_outsider(sam, noor, theo):
    assert fetch_plan(theo, create_plan(sam, noor)).status_code == 404


def test_plans_are_listed_earliest_first(sam):
    for title, day_count in [("Later", 5), ("Sooner", 1)]:
        starts_at = get_current_time() + timedelta(days=day_count)
        create_plan(sam, title=title, startsAt=starts_at.isoformat())

    plans = ApiClient(sam).get("/plans").json["plans"]

    assert [plan["title"] for plan in plans] == ["Sooner", "Later"]


def test_list_query_count_does_not_grow_with_plans(sam):
    client = ApiClient(sam)
    create_plan(sam, create_user())
    query_count = count_queries(lambda: client.get("/plans"))
    for _ in range(3):
        create_plan(sam, create_user(), venue={"placeId": str(create_place().id)})

    assert count_queries(lambda: client.get("/plans")) == query_count
