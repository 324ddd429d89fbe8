from sqlalchemy import select

from emcee_server.accounts.service import get_or_create_user
from emcee_server.chats.models import Chat, RoomType
from emcee_server.database import db
from tests.factories import create_chat, create_message, create_user
from tests.support.clients import ApiClient, SocketClient


def test_deletion_ends_the_sessions_of_every_device(sam):
    other_device = ApiClient(sam)

    ApiClient(sam).delete("/me")

    assert other_device.get("/me").status_code == 401


def test_deletion_clears_the_profile(app):
    user = create_user("Ines", home_city="Lyon", lat=45.7, lng=4.8, interests=["food"])

    ApiClient(user).delete("/me")

    assert user.display_name == "Deleted user"
    assert (user.home_city, user.lat, user.lng, user.interests) == (None, None, None, [])


def test_same_address_gets_a_new_account(sam):
    email = sam.email

    ApiClient(sam).delete("/me")

    assert get_or_create_user(email).id != sam.id


def test_owned_chat_passes_to_the_longest_standing_member(sam, noor, theo):
    chat = create_chat(sam, noor, theo)

    ApiClient(sam).delete("/me")

    assert chat.owner_id == noor.id


def test_messages_stay_while_their_author_is_no_longer_listed(sam, noor):
    chat = create_chat(noor, sam)
    create_message(chat, sam, "See you Friday")

    ApiClient(sam).delete("/me")

    changes = ApiClient(noor).get(f"/chats/{chat.id}/changes", after=0).json
    profiles = changes["chat"]["members"] + changes["chat"]["formerMembers"]
    assert [profile["displayName"] for profile in profiles] == ["Noor"]
    assert "See you Friday" in [message["text"] for message in changes["messages"]]


def test_members_are_told_at_once(sam, noor):
    chat = create_chat(noor, sam)
    socket = SocketClient(noor)

    ApiClient(sam).delete("/me")

    assert {event["chatId"] for event in socket.get_events("chat:update")} == {str(chat.id)}


def test_members_of_a_chat_that_the_user_left_are_told(sam, noor):
    chat = create_chat(noor, sam)
    ApiClient(sam).delete(f"/chats/{chat.id}/membership")
    socket = SocketClient(noor)

    ApiClient(sam).delete("/me")

    assert [event["chatId"] for event in socket.get_events("chat:update")] == [str(chat.id)]


def test_record_that_only_the_user_can_read_is_deleted(sam, noor):
    chat = create_chat(noor, sam, room_type=RoomType.COPARENTING)
    ApiClient(noor).delete(f"/chats/{chat.id}/members/{sam.id}")
    ApiClient(noor).delete("/me")

    ApiClient(sam).delete("/me")

    assert db.session.scalars(select(Chat)).all() == []


def test_chat_without_another_member_is_deleted(sam):
    create_chat(sam)

    ApiClient(sam).delete("/me")

    assert db.session.scalars(select(Chat)).all() == []


def test_coparenting_record_is_deleted_when_both_parents_delete_their_accounts(sam, noor):
    create_chat(sam, noor, room_type=RoomType.COPARENTING)

    ApiClient(sam).delete("/me")
    ApiClient(noor).delete("/me")

    assert db.session.scalars(select(Chat)).all() == []
