import pytest
from sqlalchemy import select

from emcee_server.chats import members
from emcee_server.chats.locking import lock_chat
from emcee_server.chats.models import Chat, RoomType
from emcee_server.database import db
from emcee_server.errors import ConflictError
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient, SocketClient


def list_texts(user, chat):
    messages = ApiClient(user).get(f"/chats/{chat.id}/messages").json["messages"]
    return [message["text"] for message in messages if message["kind"] == "text"]


def test_new_member_sees_the_history(sam, noor):
    chat = create_chat(sam)
    create_message(chat, sam, "Before Noor")

    members.add_member(lock_chat(chat.id), noor.id)

    assert list_texts(noor, chat) == ["Before Noor"]


def test_full_chat_refuses_another_member(sam, noor, theo, monkeypatch):
    monkeypatch.setattr(members, "MAX_MEMBER_COUNT", 2)
    chat = create_chat(sam, noor)

    with pytest.raises(ConflictError, match="at most 2 members"):
        members.add_member(lock_chat(chat.id), theo.id)


def test_removed_member_gets_no_later_event(sam, noor):
    chat = create_chat(sam, noor)
    removed_member = SocketClient(noor)

    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")
    SocketClient(sam).send_message(chat)

    assert removed_member.get_events() == [("chat:removed", {"chatId": str(chat.id)})]


def test_only_the_owner_removes_a_member(sam, noor, theo):
    chat = create_chat(sam, noor, theo)

    response = ApiClient(noor).delete(f"/chats/{chat.id}/members/{theo.id}")

    assert response.json["code"] == "owner_required"


def test_former_member_keeps_their_name(sam, noor):
    chat = create_chat(sam, noor)

    ApiClient(noor).delete(f"/chats/{chat.id}/membership")

    former_members = ApiClient(sam).get(f"/chats/{chat.id}").json["formerMembers"]
    assert [profile["displayName"] for profile in former_members] == ["Noor"]


def test_ownership_passes_to_the_longest_standing_member(sam, noor, theo):
    chat = create_chat(sam, noor, theo)

    ApiClient(sam).delete(f"/chats/{chat.id}/membership")

    assert chat.owner_id == noor.id


def test_chat_is_deleted_when_its_last_member_leaves(sam):
    chat = create_chat(sam)

    ApiClient(sam).delete(f"/chats/{chat.id}/membership")

    assert db.session.scalar(select(Chat)) is None


def test_removed_parent_reads_the_record_up_to_the_removal(sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.COPARENTING)
    create_message(chat, sam, "Before")

    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")
    create_message(chat, sam, "After")

    assert list_texts(noor, chat) == ["Before"]


def test_removed_parent_does_not_see_a_later_rename(sam, noor):
    chat = create_chat(sam, noor, name="Mia", room_type=RoomType.COPARENTING)
    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")

    ApiClient(sam).patch(f"/chats/{chat.id}", {"name": "For my lawyer"})

    assert ApiClient(noor).get(f"/chats/{chat.id}").json["name"] == "Mia"
    assert [item["name"] for item in ApiClient(noor).get("/chats").json["chats"]] == ["Mia"]


def test_returning_parent_sees_the_current_name(sam, noor):
    chat = create_chat(sam, noor, name="Mia", room_type=RoomType.COPARENTING)
    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")
    ApiClient(sam).patch(f"/chats/{chat.id}", {"name": "Mia and Leo"})

    members.add_member(lock_chat(chat.id), noor.id)

    assert ApiClient(noor).get(f"/chats/{chat.id}").json["name"] == "Mia and Leo"


def test_removed_parent_catches_up_to_the_listed_version_after_a_profile_change(sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.COPARENTING)
    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")
    cursor = ApiClient(noor).get(f"/chats/{chat.id}/messages").json["threadVersion"]

    ApiClient(noor).patch("/me", {"displayName": "Nour"})

    [listed] = ApiClient(noor).get("/chats/versions").json["versions"]
    changes = ApiClient(noor).get(f"/chats/{chat.id}/changes?after={cursor}").json
    assert cursor < listed["threadVersion"] == changes["threadVersion"]


def test_removed_parent_cannot_send(sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.COPARENTING)

    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")

    assert SocketClient(noor).send_message(chat)["error"]["code"] == "chat_not_found"


def test_deleted_coparenting_chat_stays_readable(sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.COPARENTING)
    create_message(chat, sam, "Thursday at 5")

    ApiClient(sam).delete(f"/chats/{chat.id}")

    assert list_texts(noor, chat) == ["Thursday at 5"]


def test_typing_reaches_the_other_members_only(sam, noor):
    chat = create_chat(sam, noor)
    typist, member = SocketClient(sam), SocketClient(noor)

    typist.emit("typing:start", {"chatId": str(chat.id)})

    assert member.get_events("typing:update") == [{"chatId": str(chat.id), "userId": str(sam.id)}]
    assert typist.get_events() == []
