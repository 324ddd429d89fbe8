from datetime import timedelta

import time_machine

from emcee_server.clock import get_current_time
from emcee_server.friends.blocks import block_user
from tests.factories import create_chat
from tests.places.factories import create_place
from tests.plans.factories import create_plan
from tests.support.clients import ApiClient


def create_link_path(host, plan):
    url = ApiClient(host).post(f"/plans/{plan['id']}/link").json["url"]
    return f"/plan-invites/{url.rsplit('/', 1)[1]}"


def accept_link(user, path):
    return ApiClient(user).post(f"{path}/answer", {"answer": "yes"})


def test_signed_out_preview_omits_address_and_guests(sam, noor):
    place = create_place("Nori", address="12 Rue des Tables")
    plan = create_plan(sam, noor, venue={"placeId": str(place.id)}, inviteText="Ring twice")

    assert ApiClient().get(create_link_path(sam, plan)).json == {
        "title": "Dinner",
        "occasion": "none",
        "state": "invited",
        "category": "restaurant",
        "placeName": "Nori",
        "startsAt": plan["startsAt"],
        "timeZone": "Europe/Paris",
        "isShowCancelled": False,
        "hostName": "Sam",
    }


def test_preview_omits_typed_place_even_as_title(sam):
    plan = create_plan(sam, title="", venue={"name": "3 Rue Secrète", "timeZone": "UTC"})

    assert "Rue" not in ApiClient().get(create_link_path(sam, plan)).text


def test_link_is_stable_until_revoked(sam):
    plan = create_plan(sam)

    assert create_link_path(sam, plan) == create_link_path(sam, plan)


def test_stranger_joins_with_code_in_lower_case(sam, noor):
    plan = accept_link(noor, create_link_path(sam, create_plan(sam)).lower()).json

    assert (plan["state"], plan["address"]) == ("on", "3 Rue Secrète")


def test_host_who_opens_own_link_gets_plan_unchanged(sam):
    assert accept_link(sam, create_link_path(sam, create_plan(sam))).json["state"] == "invited"


def test_link_does_not_open_source_chat(sam, noor):
    chat = create_chat(sam)
    path = create_link_path(sam, create_plan(sam, chatId=str(chat.id)))

    assert accept_link(noor, path).json["chatId"] not in (None, str(chat.id))
    assert ApiClient(noor).get(f"/chats/{chat.id}/messages").status_code == 404


def test_guest_cannot_create_link(sam, noor):
    assert ApiClient(noor).post(f"/plans/{create_plan(sam, noor)['id']}/link").status_code == 403


def test_revoked_link_is_refused(sam, noor):
    plan = create_plan(sam)
    path = create_link_path(sam, plan)

    ApiClient(sam).delete(f"/plans/{plan['id']}/link")

    assert accept_link(noor, path).json["code"] == "invite_revoked"


def test_link_expires_after_seven_days(sam):
    now = get_current_time()
    path = create_link_path(sam, create_plan(sam, startsAt=(now + timedelta(30)).isoformat()))

    with time_machine.travel(now + timedelta(days=7, minutes=1)):
        assert ApiClient().get(path).json["code"] == "invite_expired"


def test_link_of_cancelled_plan_is_refused(sam):
    plan = create_plan(sam)
    path = create_link_path(sam, plan)

    ApiClient(sam).post(f"/plans/{plan['id']}/cancel")

    assert ApiClient().get(path).status_code == 410


def test_user_blocked_by_host_cannot_join(sam, noor):
    path = create_link_path(sam, create_plan(sam))
    block_user(sam.id, noor.id)

    assert accept_link(noor, path).status_code == 404


def test_code_lookups_are_rate_limited(app):
    client = ApiClient()

    statuses = [client.get("/plan-invites/AAAAAAAA").status_code for _ in range(31)]

    assert statuses == [404] * 30 + [429]
