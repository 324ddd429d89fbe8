from emcee_server.friends.blocks import list_blocker_ids
from tests.factories import create_chat, create_message
from tests.friends.helpers import create_friendships, list_names, send_request
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs


def block_user(blocker, blocked):
    return ApiClient(blocker).put(f"/blocks/{blocked.id}")


def test_block_ends_the_friendship(sam, noor):
    create_friendships(sam, noor)

    block_user(sam, noor)

    assert list_names(sam, "friends") == list_names(noor, "friends") == []
    assert list_names(sam, "blockedUsers") == ["Noor"]


def test_blocker_ids_name_only_those_who_blocked_the_user(sam, noor, theo):
    block_user(sam, noor)
    block_user(noor, theo)

    assert list_blocker_ids(noor.id) == {sam.id}


def test_request_of_blocked_user_does_not_reach_the_blocker(sam, noor, push_sender):
    block_user(sam, noor)
    socket = SocketClient(sam)

    send_request(noor, sam)
    run_due_jobs()

    assert list_names(sam, "incomingRequests") == []
    assert socket.get_events() == []
    assert push_sender.pushes == []


def test_request_of_blocked_user_looks_unanswered_to_them(sam, noor):
    block_user(sam, noor)

    response = send_request(noor, sam)

    assert response.status_code == 204
    assert list_names(noor, "outgoingRequests") == ["Sam"]


def test_blocker_must_unblock_before_sending_a_request(sam, noor):
    block_user(sam, noor)

    assert send_request(sam, noor).json["code"] == "user_blocked"


def test_unblocking_does_not_deliver_a_hidden_request(sam, noor):
    block_user(sam, noor)
    send_request(noor, sam)

    ApiClient(sam).delete(f"/blocks/{noor.id}")

    assert list_names(sam, "blockedUsers") == []
    assert list_names(sam, "incomingRequests") == []


def test_blocked_user_cannot_invite_the_blocker(sam, noor):
    create_friendships(sam, noor)
    chat = create_chat(noor)
    block_user(sam, noor)

    response = ApiClient(noor).post(f"/chats/{chat.id}/members", {"userIds": [str(sam.id)]})

    assert response.json["code"] == "not_friends"


def test_shared_thread_keeps_the_blocked_users_messages(sam, noor):
    chat = create_chat(sam, noor)
    block_user(sam, noor)

    create_message(chat, noor, "Still here")

    messages = ApiClient(sam).get(f"/chats/{chat.id}/messages").json["messages"]
    assert [message["text"] for message in messages] == ["Still here"]
