import time_machine
from sqlalchemy import func, select

from emcee_server.chats.models import Chat
from emcee_server.database import db
from emcee_server.plans.views import describe_pinned_plan
from tests.factories import create_chat
from tests.places.factories import create_place
from tests.plans.factories import answer_plan, create_plan, fetch_plan
from tests.support.clients import ApiClient, SocketClient, run_concurrently


def fetch_chat(user, chat_id):
    return ApiClient(user).get(f"/chats/{chat_id}")


def count_chats():
    return db.session.scalar(select(func.count()).select_from(Chat))


def test_first_yes_opens_private_chat_with_place_details_pinned(sam, noor, theo):
    details = {"address": "12 Rue des Tables", "website": "https://nori.example", "phone": "04 65"}
    plan = create_plan(sam, noor, theo, venue={"placeId": str(create_place(**details).id)})

    chat = fetch_chat(noor, answer_plan(noor, plan, "yes").json["chatId"]).json

    pinned_plan = ApiClient(noor).get(f"/plans/{chat['pinnedPlanId']}").json
    assert chat["visibility"] == "private"
    assert pinned_plan | details | {"placeName": "Nori", "state": "on"} == pinned_plan


def test_maybe_and_no_do_not_turn_plan_on(sam, noor, theo):
    plan = create_plan(sam, noor, theo)

    answer_plan(noor, plan, "maybe")
    answer_plan(theo, plan, "no")

    assert (fetch_plan(sam, plan).json["state"], count_chats()) == ("invited", 0)


def test_guest_without_yes_is_not_in_plan_chat(sam, noor, theo):
    plan = create_plan(sam, noor, theo)

    chat_id = answer_plan(noor, plan, "yes").json["chatId"]

    assert fetch_chat(theo, chat_id).status_code == 404


def test_two_simultaneous_yes_answers_open_one_chat(sam, noor, theo):
    path = f"/plans/{create_plan(sam, noor, theo)['id']}/answer"
    clients = [ApiClient(noor), ApiClient(theo)]

    responses = run_concurrently([lambda c=c: c.put(path, {"answer": "yes"}) for c in clients])

    assert len({response.json["chatId"] for response in responses}) == count_chats() == 1


def test_withdrawing_only_yes_returns_plan_to_invited_and_keeps_chat(sam, noor):
    plan = create_plan(sam, noor)
    chat_id = answer_plan(noor, plan, "yes").json["chatId"]

    answer_plan(noor, plan, "no")

    host_view = fetch_plan(sam, plan).json
    assert (host_view["state"], host_view["chatId"]) == ("invited", chat_id)


def test_answer_reaches_host_live(sam, noor):
    plan = create_plan(sam, noor)
    socket = SocketClient(sam)

    answer_plan(noor, plan, "maybe")

    assert socket.get_events("plan:update") == [{"planId": plan["id"]}]


def test_host_cannot_answer(sam, noor):
    assert answer_plan(sam, create_plan(sam, noor), "no").json["code"] == "plan_host_cannot_answer"


def test_outsider_cannot_answer(sam, noor, theo):
    assert answer_plan(theo, create_plan(sam, noor), "yes").status_code == 404


def test_plan_made_from_chat_pins_there_without_new_chat(sam, noor):
    chat = create_chat(sam, noor)
    plan = create_plan(sam, noor, chatId=str(chat.id))

    answered_plan = answer_plan(noor, plan, "yes").json

    assert (str(chat.pinned_plan_id), answered_plan["chatId"]) == (plan["id"], str(chat.id))
    assert count_chats() == 1


def test_first_yes_takes_pin_back_from_later_plan(sam, noor):
    chat = create_chat(sam, noor)
    plan = create_plan(sam, noor, chatId=str(chat.id))
    create_plan(sam, chatId=str(chat.id))

    answer_plan(noor, plan, "yes")

    assert str(chat.pinned_plan_id) == plan["id"]


def test_uninvited_member_of_source_chat_can_answer(sam, noor):
    plan = create_plan(sam, chatId=str(create_chat(sam, noor).id))

    assert answer_plan(noor, plan, "yes").json["state"] == "on"


def test_outside_invitee_gets_own_chat_and_not_source_history(sam, noor, theo):
    chat = create_chat(sam, noor)
    plan = create_plan(sam, noor, theo, chatId=str(chat.id))

    own_chat_id = answer_plan(theo, plan, "yes").json["chatId"]

    assert fetch_chat(theo, own_chat_id).json["pinnedPlanId"] == plan["id"]
    assert fetch_chat(theo, chat.id).status_code == 404


def test_guest_removed_from_plan_chat_cannot_return_by_answering(sam, noor):
    plan = create_plan(sam, noor)
    chat_id = answer_plan(noor, plan, "yes").json["chatId"]
    ApiClient(sam).delete(f"/chats/{chat_id}/members/{noor.id}")
    answer_plan(noor, plan, "no")

    assert answer_plan(noor, plan, "yes").json["chatId"] is None


def test_plan_outlives_its_deleted_chat(sam, noor):
    plan = create_plan(sam, noor)

    ApiClient(sam).delete(f"/chats/{answer_plan(noor, plan, 'yes').json['chatId']}")

    guest_view = fetch_plan(noor, plan).json
    assert (guest_view["state"], guest_view["chatId"]) == ("on", None)


@time_machine.travel("2030-01-01T12:00Z")
def test_pinned_plan_is_described_in_its_time_zone(sam):
    chat = create_chat(sam)
    create_plan(sam, chatId=str(chat.id), startsAt="2030-01-04T18:30:00Z")

    assert describe_pinned_plan(chat)["startsAt"] == "Friday 2030-01-04 19:30 (Europe/Paris)"
