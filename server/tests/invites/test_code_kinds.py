from uuid import uuid4

from emcee_server.invites.service import create_plan_invite
from tests.factories import create_chat
from tests.invites.helpers import create_link
from tests.support.clients import ApiClient


def identify_code(user, code):
    return ApiClient(user).get(f"/invites/{code}/kind").json


def test_code_of_a_chat_is_identified(sam, noor):
    code = create_link(create_chat(sam), sam)["code"]

    assert identify_code(noor, code) == {"kind": "chat"}


def test_code_of_a_plan_is_identified(sam, noor):
    code = create_plan_invite(uuid4(), sam.id).code

    assert identify_code(noor, code) == {"kind": "plan"}


def test_code_of_a_friend_link_is_identified(sam, noor):
    code = ApiClient(sam).put("/me/friend-link").json["code"]

    assert identify_code(noor, code.lower()) == {"kind": "friend"}


def test_unknown_code_is_not_found(sam):
    assert identify_code(sam, "ZZZZZZZZ")["code"] == "link_code_not_found"


def test_lookup_past_the_rate_limit_is_refused(sam):
    error_codes = [identify_code(sam, "ZZZZZZZZ")["code"] for _ in range(31)]

    assert error_codes[-2:] == ["link_code_not_found", "rate_limited"]
