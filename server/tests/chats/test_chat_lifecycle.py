from uuid import uuid4

import pytest

from emcee_server.chats.models import RoomType
from tests.factories import create_chat
from tests.support.clients import ApiClient, SocketClient


def post_chat(user, **fields):
    body = {"clientId": str(uuid4()), "name": "Friday crew", "roomType": "general"} | fields
    return ApiClient(user).post("/chats", body).json


def test_new_chat_has_an_empty_thread(sam):
    chat = post_chat(sam)

    assert ApiClient(sam).get(f"/chats/{chat['id']}/messages").json["messages"] == []


def test_creator_owns_the_new_chat(sam):
    members = post_chat(sam)["members"]

    assert [(member["id"], member["role"]) for member in members] == [(str(sam.id), "owner")]


def test_retried_creation_returns_the_same_chat(sam):
    client_id = str(uuid4())

    assert post_chat(sam, clientId=client_id)["id"] == post_chat(sam, clientId=client_id)["id"]


@pytest.mark.parametrize("room_type", ["relationships", "coparenting", "settle"])
def test_sensitive_room_defaults_to_private(sam, room_type):
    assert post_chat(sam, roomType=room_type)["visibility"] == "private"


def test_rename_is_announced_in_the_thread(sam, noor):
    chat = create_chat(sam, noor)
    member = SocketClient(noor)

    ApiClient(sam).patch(f"/chats/{chat.id}", {"name": "Ramen club"})

    assert [message["systemEvent"] for message in member.get_events("message:new")] == [
        {"code": "chat_renamed", "params": {"userId": str(sam.id), "value": "Ramen club"}}
    ]


def test_making_a_chat_public_is_announced_in_the_thread(sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.RELATIONSHIPS)
    member = SocketClient(noor)

    ApiClient(sam).patch(f"/chats/{chat.id}", {"visibility": "public"})

    assert [message["systemEvent"] for message in member.get_events("message:new")] == [
        {"code": "visibility_changed", "params": {"userId": str(sam.id), "value": "public"}}
    ]


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"name": "Mine"}), ("DELETE", None)])
def test_only_the_owner_changes_or_deletes_a_chat(sam, noor, method, body):
    chat = create_chat(sam, noor)

    response = ApiClient(noor).request(method, f"/chats/{chat.id}", body)

    assert response.json["code"] == "owner_required"


@pytest.mark.parametrize(
    ("current_type", "new_type"),
    [(RoomType.COPARENTING, "general"), (RoomType.GENERAL, "coparenting")],
)
def test_coparenting_type_is_fixed_once_a_second_member_joins(sam, noor, current_type, new_type):
    chat = create_chat(sam, noor, room_type=current_type)

    response = ApiClient(sam).patch(f"/chats/{chat.id}", {"roomType": new_type})

    assert response.json["code"] == "room_type_locked"


def test_deleted_chat_is_removed_for_every_member(sam, noor):
    chat_id = str(create_chat(sam, noor).id)
    member = SocketClient(noor)

    ApiClient(sam).delete(f"/chats/{chat_id}")

    assert member.get_events("chat:removed") == [{"chatId": chat_id}]
    assert ApiClient(noor).get("/chats").json["chats"] == []
