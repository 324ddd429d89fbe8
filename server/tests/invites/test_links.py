from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
import time_machine

from emcee_server.chats.models import RoomType
from emcee_server.clock import get_current_time
from emcee_server.errors import GoneError
from emcee_server.invites.service import create_plan_invite, get_live_invite, record_invite_use
from tests.factories import create_chat, create_user
from tests.invites.helpers import create_link, create_private_chat, is_member, join_by_link
from tests.support.clients import ApiClient, run_concurrently


def preview_link(link):
    return ApiClient().get(f"/invites/{link['code']}").json


def test_signed_out_preview_has_only_name_room_type_visibility_and_member_count(sam, noor):
    link = create_link(create_private_chat(sam, noor), sam)

    assert preview_link(link) == {
        "name": "Friday crew",
        "roomType": "general",
        "visibility": "private",
        "memberCount": 2,
    }


def test_link_is_the_public_url_with_an_eight_character_code(sam, settings):
    link = create_link(create_chat(sam), sam)

    assert len(link["code"]) == 8
    assert link["url"] == f"{settings.public_url}/join/{link['code']}"


def test_public_chat_is_joined_by_link_alone(sam, noor):
    chat = create_chat(sam)

    state = join_by_link(noor, create_link(chat, sam))

    assert (state["status"], state["chatId"]) == ("member", str(chat.id))
    assert is_member(chat, noor)


def test_code_in_lower_case_with_a_space_is_accepted(sam, noor):
    code = create_link(create_chat(sam), sam)["code"].lower()

    assert join_by_link(noor, {"code": f"{code[:4]} {code[4:]}"})["status"] == "member"


@pytest.mark.parametrize("code", ["ZZZZZZZZ", "%00", "你好"])
def test_unknown_code_is_not_found(app, code):
    assert preview_link({"code": code})["code"] == "invite_not_found"


def test_link_expires_after_seven_days(sam, noor):
    link = create_link(create_chat(sam), sam)

    with time_machine.travel(get_current_time() + timedelta(days=7)):
        assert join_by_link(noor, link)["code"] == "invite_expired"


def test_link_is_used_up_at_max_uses(sam, noor, theo):
    link = create_link(create_chat(sam), sam, max_uses=1)
    join_by_link(noor, link)

    assert join_by_link(theo, link)["code"] == "invite_used_up"


def test_repeated_join_counts_one_use(sam, noor, theo):
    link = create_link(create_chat(sam), sam, max_uses=2)
    join_by_link(noor, link)
    join_by_link(noor, link)

    assert join_by_link(theo, link)["status"] == "member"


def test_concurrent_joins_with_one_use_left_admit_one_user(sam):
    link = create_link(create_chat(sam), sam, max_uses=1)
    clients = [ApiClient(create_user()) for _ in range(5)]

    responses = run_concurrently(
        [partial(client.post, f"/invites/{link['code']}/join") for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410, 410]


def test_owner_revokes_another_members_link(sam, noor):
    chat = create_chat(sam, noor)
    link = create_link(chat, noor)

    ApiClient(sam).delete(f"/chats/{chat.id}/invites/{link['id']}")

    assert preview_link(link)["code"] == "invite_revoked"


def test_member_neither_sees_nor_revokes_the_owners_link(sam, noor):
    chat = create_chat(sam, noor)
    link = create_link(chat, sam)

    response = ApiClient(noor).delete(f"/chats/{chat.id}/invites/{link['id']}")

    assert response.status_code == 404
    assert ApiClient(noor).get(f"/chats/{chat.id}/invites").json["links"] == []


def test_making_a_chat_public_revokes_its_links(sam):
    chat = create_private_chat(sam)
    link = create_link(chat, sam)

    ApiClient(sam).patch(f"/chats/{chat.id}", {"visibility": "public"})

    assert preview_link(link)["code"] == "invite_revoked"


def test_removing_a_member_revokes_their_links(sam, noor):
    chat = create_chat(sam, noor)
    link = create_link(chat, noor)

    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")

    assert preview_link(link)["code"] == "invite_revoked"


def test_link_of_a_closed_coparenting_record_is_not_found(sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.COPARENTING)
    link = create_link(chat, sam)

    ApiClient(sam).delete(f"/chats/{chat.id}")

    assert preview_link(link)["code"] == "invite_not_found"


def test_current_link_is_reused(sam):
    path = f"/chats/{create_chat(sam).id}/invites/current"

    assert ApiClient(sam).put(path).json == ApiClient(sam).put(path).json


def test_current_link_is_replaced_in_its_last_day(sam):
    path = f"/chats/{create_chat(sam).id}/invites/current"
    first_link = ApiClient(sam).put(path).json

    with time_machine.travel(get_current_time() + timedelta(days=6, hours=1)):
        assert ApiClient(sam).put(path).json["code"] != first_link["code"]


def test_retry_with_same_client_id_returns_the_same_link(sam):
    path = f"/chats/{create_chat(sam).id}/invites"
    body = {"clientId": str(uuid4()), "maxUses": 5}

    assert ApiClient(sam).post(path, body).json == ApiClient(sam).post(path, body).json


def test_code_lookups_are_rate_limited(app):
    statuses = [ApiClient().get("/invites/ZZZZZZZZ").status_code for _ in range(31)]

    assert statuses[-2:] == [404, 429]


def test_plan_invite_is_found_by_typed_code(sam):
    invite = create_plan_invite(uuid4(), sam.id)

    assert get_live_invite(invite.code.lower()) is invite


def test_used_up_plan_invite_is_not_live(sam):
    invite = create_plan_invite(uuid4(), sam.id, max_uses=1)
    record_invite_use(invite)

    with pytest.raises(GoneError, match="all 1 uses"):
        get_live_invite(invite.code)


def test_chat_routes_identify_a_plans_code(sam, noor):
    link = {"code": create_plan_invite(uuid4(), sam.id).code}

    assert preview_link(link)["code"] == join_by_link(noor, link)["code"] == "invite_is_for_plan"
