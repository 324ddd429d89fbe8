import pytest

from emcee_server.chats.models import RoomType
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient, SocketClient


def get_message_path(message):
    return f"/chats/{message.chat_id}/messages/{message.id}"


def test_edit_reaches_other_members_as_next_version(sam, noor):
    message = create_message(create_chat(sam, noor), sam, "See you at 7")
    expected_version = message.thread_version + 1
    socket = SocketClient(noor)

    ApiClient(sam).patch(get_message_path(message), {"text": "See you at 8"})

    [update] = socket.get_events("message:update")
    assert (update["text"], update["threadVersion"]) == ("See you at 8", expected_version)
    assert update["editedAt"] is not None


def test_edit_with_unchanged_text_does_not_mark_message_edited(sam):
    message = create_message(create_chat(sam), sam, "Hello")

    response = ApiClient(sam).patch(get_message_path(message), {"text": "Hello"})

    assert response.json["editedAt"] is None


@pytest.mark.parametrize("text", ["", " \n ", "x" * 8001])
def test_edit_with_blank_or_oversized_text_is_refused(sam, text):
    message = create_message(create_chat(sam), sam, "Hello")

    response = ApiClient(sam).patch(get_message_path(message), {"text": text})

    assert (response.status_code, message.text) == (422, "Hello")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_author_can_change_message(sam, noor, method):
    message = create_message(create_chat(sam, noor), noor, "Hello")

    response = ApiClient(sam).request(method, get_message_path(message), {"text": "Forged"})

    assert (response.json["code"], message.text) == ("author_required", "Hello")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_coparenting_message_cannot_be_changed(sam, noor, method):
    chat = create_chat(sam, noor, room_type=RoomType.COPARENTING)
    message = create_message(chat, sam, "I will pay on Friday")

    response = ApiClient(sam).request(method, get_message_path(message), {"text": "Never"})

    assert (response.json["code"], message.text) == ("record_unalterable", "I will pay on Friday")


def test_message_is_not_reachable_through_another_chat(sam):
    message = create_message(create_chat(sam), sam)
    other_chat = create_chat(sam)

    response = ApiClient(sam).delete(f"/chats/{other_chat.id}/messages/{message.id}")

    assert response.json["code"] == "message_not_found"


def test_deleted_message_cannot_be_edited(sam):
    message = create_message(create_chat(sam), sam)
    client = ApiClient(sam)
    client.delete(get_message_path(message))

    response = client.patch(get_message_path(message), {"text": "Restored"})

    assert response.json["code"] == "message_not_editable"


def test_deleted_text_is_gone_from_history_quotes_preview_and_search(sam, noor):
    chat = create_chat(sam, noor)
    quoted_message = create_message(chat, sam, "The code is pelican")
    create_message(chat, noor, "Thanks", reply_to=quoted_message)
    last_message = create_message(chat, sam, "pelican, I said")
    author, reader = ApiClient(sam), ApiClient(noor)

    author.delete(get_message_path(quoted_message))
    author.delete(get_message_path(last_message))

    responses = [
        reader.get(f"/chats/{chat.id}/messages"),
        reader.get(f"/chats/{chat.id}/changes", after=0),
        reader.get("/chats"),
        reader.get("/messages/search", text="pelican"),
    ]
    assert [response.status_code for response in responses] == [200] * 4
    assert "pelican" not in "".join(response.text for response in responses)


def test_repeated_delete_publishes_one_change(sam):
    message = create_message(create_chat(sam), sam)
    client, socket = ApiClient(sam), SocketClient(sam)

    client.delete(get_message_path(message))
    response = client.delete(get_message_path(message))

    assert response.json["isDeleted"]
    assert len(socket.get_events("message:update")) == 1
