import pytest

from emcee_server.chats import members
from tests.factories import create_chat
from tests.friends.helpers import create_friendships
from tests.invites.helpers import (
    create_link,
    create_private_chat,
    decide_request,
    get_join_status,
    is_member,
    join_by_link,
    list_requester_names,
)
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs


@pytest.fixture
def chat(sam):
    return create_private_chat(sam)


@pytest.fixture
def link(chat, sam):
    return create_link(chat, sam)


def invite_friends(chat, inviter, *friends):
    body = {"userIds": [str(friend.id) for friend in friends]}
    return ApiClient(inviter).post(f"/chats/{chat.id}/members", body).json


def test_private_link_waits_for_the_owner(chat, link, sam, noor):
    state = join_by_link(noor, link)

    assert state["status"] == "pending"
    assert not is_member(chat, noor)
    assert list_requester_names(chat, sam) == ["Noor"]


def test_request_reaches_the_owner_live(chat, link, sam, noor):
    socket = SocketClient(sam)

    join_by_link(noor, link)

    assert socket.get_events("joinRequest:update") == [
        {"chatId": str(chat.id), "userId": str(noor.id)}
    ]


def test_repeated_request_sends_the_owner_one_push(link, sam, noor, push_sender):
    join_by_link(noor, link)
    join_by_link(noor, link)
    run_due_jobs()

    assert [push.user_id for push in push_sender.pushes] == [sam.id]


def test_chat_list_counts_requests_for_the_owner_only(sam, noor, theo):
    join_by_link(theo, create_link(create_private_chat(sam, noor), sam))

    counts = [
        ApiClient(user).get("/chats").json["chats"][0]["joinRequestCount"] for user in (sam, noor)
    ]

    assert counts == [1, 0]


def test_approval_adds_the_member_and_tells_them_live(chat, link, sam, noor):
    join_by_link(noor, link)
    socket = SocketClient(noor)

    decide_request(chat, sam, noor, is_approved=True)

    assert get_join_status(noor, link) == "member"
    assert len(socket.get_events("joinRequest:update")) == 1
    assert list_requester_names(chat, sam) == []


def test_member_cannot_approve(sam, noor, theo):
    chat = create_private_chat(sam, noor)
    join_by_link(theo, create_link(chat, noor))

    response = decide_request(chat, noor, theo, is_approved=True)

    assert response.json["code"] == "owner_required"


def test_owner_cannot_approve_a_user_who_did_not_ask(chat, sam, noor):
    response = decide_request(chat, sam, noor, is_approved=True)

    assert response.json["code"] == "join_request_not_found"


def test_declined_user_cannot_ask_again_with_the_same_link(chat, link, sam, noor):
    join_by_link(noor, link)
    decide_request(chat, sam, noor, is_approved=False)

    assert join_by_link(noor, link)["status"] == "declined"
    assert list_requester_names(chat, sam) == []


def test_declined_user_can_ask_again_with_a_new_link(chat, link, sam, noor):
    join_by_link(noor, link)
    decide_request(chat, sam, noor, is_approved=False)

    assert join_by_link(noor, create_link(chat, sam))["status"] == "pending"


def test_request_stays_pending_after_it_uses_up_the_link(chat, sam, noor):
    link = create_link(chat, sam, max_uses=1)

    join_by_link(noor, link)

    assert get_join_status(noor, link) == "pending"


def test_requester_sees_their_pending_request(chat, link, noor):
    join_by_link(noor, link)

    assert ApiClient(noor).get("/me/join-requests").json["requests"] == [
        {"chatId": str(chat.id), "name": "Friday crew", "roomType": "general"}
    ]


def test_withdrawn_request_leaves_the_owners_list(chat, link, sam, noor):
    join_by_link(noor, link)

    ApiClient(noor).delete(f"/me/join-requests/{chat.id}")

    assert list_requester_names(chat, sam) == []


def test_deleting_the_chat_tells_those_who_wait(chat, link, sam, noor):
    join_by_link(noor, link)
    socket = SocketClient(noor)

    ApiClient(sam).delete(f"/chats/{chat.id}")

    assert len(socket.get_events("joinRequest:update")) == 1


def test_request_stays_pending_when_the_chat_becomes_public(chat, link, sam, noor):
    join_by_link(noor, link)

    ApiClient(sam).patch(f"/chats/{chat.id}", {"visibility": "public"})

    assert (get_join_status(noor, link), list_requester_names(chat, sam)) == ("pending", ["Noor"])


def test_waiting_user_joins_with_a_new_link_once_the_chat_is_public(chat, link, sam, noor):
    join_by_link(noor, link)
    ApiClient(sam).patch(f"/chats/{chat.id}", {"visibility": "public"})

    assert join_by_link(noor, create_link(chat, sam))["status"] == "member"


def test_removed_member_needs_approval_to_return_to_a_public_chat(sam, noor):
    chat = create_chat(sam, noor)
    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")

    assert join_by_link(noor, create_link(chat, sam))["status"] == "pending"


def test_member_who_left_returns_to_a_public_chat_by_link(sam, noor):
    chat = create_chat(sam, noor)
    ApiClient(noor).delete(f"/chats/{chat.id}/membership")

    assert join_by_link(noor, create_link(chat, sam))["status"] == "member"


def test_request_of_a_blocked_user_is_hidden_from_the_owner(chat, link, sam, noor, push_sender):
    ApiClient(sam).put(f"/blocks/{noor.id}")

    join_by_link(noor, link)
    run_due_jobs()

    assert list_requester_names(chat, sam) == []
    assert push_sender.pushes == []


def test_friends_whom_the_owner_invites_need_no_approval(chat, sam, noor, theo):
    create_friendships(sam, noor, theo)

    result = invite_friends(chat, sam, noor, theo)

    assert result == {"addedIds": [str(noor.id), str(theo.id)], "pendingIds": []}
    assert is_member(chat, theo)


def test_friend_whom_a_member_invites_to_a_private_chat_needs_approval(sam, noor, theo):
    chat = create_private_chat(sam, noor)
    create_friendships(noor, theo)

    result = invite_friends(chat, noor, theo)

    assert result == {"addedIds": [], "pendingIds": [str(theo.id)]}
    assert list_requester_names(chat, sam) == ["Theo"]


def test_invite_beyond_the_member_limit_adds_nobody(chat, sam, noor, theo, monkeypatch):
    monkeypatch.setattr(members, "MAX_MEMBER_COUNT", 2)
    create_friendships(sam, noor, theo)

    result = invite_friends(chat, sam, noor, theo)

    assert result["code"] == "chat_full"
    assert not is_member(chat, noor)


def test_closing_an_account_withdraws_its_request(chat, link, sam, noor):
    join_by_link(noor, link)
    socket = SocketClient(sam)

    ApiClient(noor).delete("/me")

    assert len(socket.get_events("joinRequest:update")) == 1
    assert list_requester_names(chat, sam) == []
