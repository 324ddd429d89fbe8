from emcee_server.clock import get_current_time
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient, SocketClient


def list_chats(user):
    return ApiClient(user).get("/chats").json["chats"]


def mark_read(user, message):
    body = {"sequenceNumber": message.sequence_number}
    ApiClient(user).post(f"/chats/{message.chat_id}/read", body)


def test_most_recently_active_chat_is_first(sam):
    older_chat = create_chat(sam, name="Older")
    create_chat(sam, name="Newer")

    create_message(older_chat, sam)

    assert [chat["name"] for chat in list_chats(sam)] == ["Older", "Newer"]


def test_summary_shows_the_last_message_and_its_author(sam, noor):
    chat = create_chat(sam, noor)
    create_message(chat, sam, "First")
    create_message(chat, noor, "Second")

    [summary] = list_chats(sam)

    assert (summary["lastAuthorName"], summary["lastMessage"]["text"]) == ("Noor", "Second")


def test_own_messages_are_not_unread(sam):
    create_message(create_chat(sam), sam)

    assert list_chats(sam)[0]["unreadCount"] == 0


def test_deleted_message_is_not_unread(sam, noor):
    chat = create_chat(sam, noor)
    create_message(chat, noor)
    create_message(chat, noor, "", deleted_at=get_current_time())

    assert list_chats(sam)[0]["unreadCount"] == 1


def test_reading_on_one_device_clears_the_count_on_all(sam, noor):
    message = create_message(create_chat(sam, noor), noor)
    other_device = SocketClient(sam)

    mark_read(sam, message)

    assert other_device.get_events("chat:read")[0]["lastReadSequenceNumber"] == 1
    assert list_chats(sam)[0]["unreadCount"] == 0


def test_read_marker_never_moves_back(sam, noor):
    chat = create_chat(sam, noor)
    first_message, second_message = create_message(chat, noor), create_message(chat, noor)
    mark_read(sam, second_message)

    mark_read(sam, first_message)

    assert list_chats(sam)[0]["unreadCount"] == 0
