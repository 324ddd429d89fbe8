from functools import partial

from emcee_server.clock import get_current_time
from emcee_server.friends.service import list_friend_ids
from tests.factories import create_chat
from tests.friends.helpers import create_friendships, get_friend_code, list_names, send_request
from tests.support.clients import ApiClient, SocketClient, run_concurrently
from tests.support.jobs import run_due_jobs


def test_request_is_listed_for_both_users_and_is_no_friendship(sam, noor):
    send_request(sam, noor)

    assert list_names(sam, "outgoingRequests") == ["Noor"]
    assert list_names(noor, "incomingRequests") == ["Sam"]
    assert list_friend_ids(sam.id) == []


def test_acceptance_makes_both_users_friends(sam, noor):
    send_request(sam, noor)

    ApiClient(noor).put(f"/friends/{sam.id}")

    assert list_names(sam, "friends") == ["Noor"]
    assert list_names(noor, "friends") == ["Sam"]
    assert list_names(noor, "incomingRequests") == []


def test_sender_cannot_accept_own_request(sam, noor):
    send_request(sam, noor)

    response = ApiClient(sam).put(f"/friends/{noor.id}")

    assert response.json["code"] == "friend_request_not_found"


def test_simultaneous_requests_in_both_directions_make_a_friendship(sam, noor):
    requests = [
        partial(ApiClient(sender).post, f"/friend-links/{get_friend_code(recipient)}/request")
        for sender, recipient in [(sam, noor), (noor, sam)]
    ]

    run_concurrently(requests)

    assert list_friend_ids(sam.id) == [noor.id]


def test_request_reaches_recipient_live(sam, noor):
    socket = SocketClient(noor)

    send_request(sam, noor)

    assert socket.get_events("friends:update") == [{"userId": str(sam.id)}]


def test_repeated_request_sends_one_push(sam, noor, push_sender):
    send_request(sam, noor)
    send_request(sam, noor)
    run_due_jobs()

    assert [(push.user_id, push.payload.route) for push in push_sender.pushes] == [
        (noor.id, "/friends")
    ]


def test_declining_removes_the_request(sam, noor):
    send_request(sam, noor)

    ApiClient(noor).delete(f"/friends/{sam.id}")

    assert list_names(noor, "incomingRequests") == []


def test_removal_ends_the_friendship_for_both(sam, noor):
    create_friendships(sam, noor)

    ApiClient(sam).delete(f"/friends/{noor.id}")

    assert list_friend_ids(sam.id) == list_friend_ids(noor.id) == []


def test_member_can_request_another_member(sam, noor):
    chat = create_chat(sam, noor)

    ApiClient(sam).post(f"/chats/{chat.id}/members/{noor.id}/friend-request")

    assert list_names(noor, "incomingRequests") == ["Sam"]


def test_member_cannot_request_a_non_member(sam, noor):
    chat = create_chat(sam)

    response = ApiClient(sam).post(f"/chats/{chat.id}/members/{noor.id}/friend-request")

    assert response.json["code"] == "member_not_found"


def test_user_cannot_request_themselves(sam):
    assert send_request(sam, sam).json["code"] == "user_not_found"


def test_link_in_lower_case_shows_only_the_public_profile(sam, noor):
    response = ApiClient(noor).get(f"/friend-links/{get_friend_code(sam).lower()}")

    assert response.json == {"id": str(sam.id), "displayName": "Sam", "avatarUrl": None}


def test_reset_invalidates_the_previous_link(sam, noor):
    previous_code = get_friend_code(sam)

    ApiClient(sam).post("/me/friend-link/reset")

    assert ApiClient(noor).get(f"/friend-links/{previous_code}").status_code == 404


def test_deleted_account_is_not_listed_as_a_friend(sam, noor):
    create_friendships(sam, noor)

    noor.deletion_requested_at = get_current_time()

    assert list_names(sam, "friends") == []


def test_closing_an_account_removes_its_link(sam, noor):
    code = get_friend_code(sam)

    ApiClient(sam).delete("/me")

    assert ApiClient(noor).get(f"/friend-links/{code}").status_code == 404
