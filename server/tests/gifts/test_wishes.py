from functools import partial

import pytest

from emcee_server.chats.members import leave_chat
from tests.gifts.client import GiftsClient
from tests.support.clients import run_concurrently


@pytest.fixture
def wish(chat, ines):
    return GiftsClient(chat, ines).add_wish()


def fetch_claimant_ids(chat, user):
    return [wish["claimedById"] for wish in GiftsClient(chat, user).fetch_board()["otherWishes"]]


def test_other_members_see_a_claim(chat, wish, sam, noor):
    GiftsClient(chat, noor).claim_wish(wish)

    assert fetch_claimant_ids(chat, sam) == [str(noor.id)]


def test_one_of_two_concurrent_claims_is_refused(chat, wish, sam, noor):
    claims = [partial(GiftsClient(chat, user).claim_wish, wish) for user in (sam, noor)]

    errors = run_concurrently(claims)

    assert [error["code"] for error in errors if error] == ["wish_already_claimed"]


@pytest.mark.parametrize(("user_name", "is_released"), [("noor", True), ("sam", False)])
def test_only_the_claimant_releases_a_claim(request, chat, wish, noor, user_name, is_released):
    user = request.getfixturevalue(user_name)
    GiftsClient(chat, noor).claim_wish(wish)

    GiftsClient(chat, user).request("DELETE", f"/wishes/{wish['id']}/claim")

    assert (fetch_claimant_ids(chat, noor) == [None]) == is_released


def test_only_the_author_removes_a_wish(chat, wish, sam):
    assert GiftsClient(chat, sam).request("DELETE", f"/wishes/{wish['id']}")["code"] == "forbidden"


def test_leaving_releases_the_members_claims(chat, wish, sam, noor):
    GiftsClient(chat, noor).claim_wish(wish)

    leave_chat(chat.id, noor.id)

    assert fetch_claimant_ids(chat, sam) == [None]


def test_leaving_removes_the_members_wishlist(chat, wish, sam, ines):
    leave_chat(chat.id, ines.id)

    assert GiftsClient(chat, sam).fetch_board()["otherWishes"] == []
