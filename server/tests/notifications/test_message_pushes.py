import pytest

from emcee_server.chats.models import Membership, RoomType
from emcee_server.database import db
from emcee_server.friends.blocks import block_user
from emcee_server.messages.models import MessageKind
from emcee_server.notifications.delivery import DISCREET_BODY, DISCREET_TITLE
from tests.factories import create_chat, create_message
from tests.invites.helpers import create_link, create_private_chat, join_by_link
from tests.support.clients import ApiClient


def disable_category(user, category):
    ApiClient(user).patch("/me/notification-settings", {"category": category, "isEnabled": False})


def test_unread_message_is_pushed_to_the_other_members(collect_pushes, chat, sam, noor):
    create_message(chat, sam, "Ramen?")

    [push] = collect_pushes()

    assert (push.user_id, push.title, push.body) == (noor.id, "Friday crew", "Sam: Ramen?")
    assert push.payload.route == f"/chats/{chat.id}"


def test_message_is_pushed_once(collect_pushes, chat, sam):
    create_message(chat, sam)
    collect_pushes()

    assert len(collect_pushes()) == 1


def test_burst_collapses_into_one_push(collect_pushes, chat, sam):
    for text in ["One", "Two", "Three"]:
        create_message(chat, sam, text)

    assert [push.body for push in collect_pushes()] == ["Sam: Three"]


def test_member_with_the_chat_open_gets_no_push(collect_pushes, chat, sam, noor):
    message = create_message(chat, sam)

    ApiClient(noor).post(f"/chats/{chat.id}/read", {"sequenceNumber": message.sequence_number})

    assert collect_pushes() == []


def test_muted_chat_sends_no_push(collect_pushes, chat, sam, noor):
    db.session.get_one(Membership, (chat.id, noor.id)).is_muted = True
    create_message(chat, sam)

    assert collect_pushes() == []


def test_removed_member_gets_no_push(collect_pushes, chat, sam, noor):
    create_message(chat, sam)

    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")

    assert collect_pushes() == []


def test_blocked_author_causes_no_push(collect_pushes, chat, sam, noor):
    block_user(noor.id, sam.id)
    create_message(chat, sam)

    assert collect_pushes() == []


def test_blocked_author_does_not_displace_another_message(collect_pushes, sam, noor, theo):
    chat = create_chat(sam, noor, theo)
    block_user(noor.id, sam.id)
    create_message(chat, theo, "Ramen?")
    create_message(chat, sam, "Pizza!")

    assert [push.body for push in collect_pushes() if push.user_id == noor.id] == ["Theo: Ramen?"]


def test_game_card_is_not_pushed_as_a_message(collect_pushes, chat, sam):
    create_message(chat, sam, "Trivia", kind=MessageKind.GAME)

    assert collect_pushes() == []


def test_deleted_message_is_not_pushed(collect_pushes, chat, sam):
    message = create_message(chat, sam)

    ApiClient(sam).delete(f"/chats/{chat.id}/messages/{message.id}")

    assert collect_pushes() == []


@pytest.mark.parametrize(
    "room_type", [RoomType.SETTLE, RoomType.RELATIONSHIPS, RoomType.COPARENTING]
)
def test_sensitive_room_shows_no_text(collect_pushes, sam, noor, room_type):
    create_message(create_chat(sam, noor, room_type=room_type), sam, "Private matter")

    [push] = collect_pushes()

    assert (push.title, push.body) == (DISCREET_TITLE, DISCREET_BODY)


def test_join_request_for_a_sensitive_room_shows_no_name(collect_pushes, sam, noor):
    chat = create_private_chat(sam, room_type=RoomType.RELATIONSHIPS)
    join_by_link(noor, create_link(chat, sam))

    [push] = collect_pushes()

    assert (push.title, push.body) == (DISCREET_TITLE, DISCREET_BODY)


def test_disabled_category_sends_no_push(collect_pushes, chat, sam, noor):
    disable_category(noor, "messages")
    create_message(chat, sam)

    assert collect_pushes() == []


def test_mention_is_pushed_when_messages_are_disabled(collect_pushes, chat, sam, noor):
    disable_category(noor, "messages")
    create_message(chat, sam, "@Noor are you in?")
    create_message(chat, sam, "Anyone?")

    assert [push.body for push in collect_pushes()] == ["Sam: @Noor are you in?"]


def test_settings_list_the_disabled_categories(push_sender, noor):
    disable_category(noor, "games")

    assert ApiClient(noor).get("/me/notification-settings").json == {
        "isAvailable": True,
        "disabledCategories": ["games"],
    }
