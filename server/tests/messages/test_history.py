from functools import partial

from emcee_server.chats.commands import reset_sync_epoch
from emcee_server.chats.locking import lock_chat
from emcee_server.database import db
from emcee_server.messages import history
from emcee_server.messages.models import Message
from emcee_server.messages.service import post_message, publish_message_change
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient, SocketClient, run_concurrently


def create_thread(author, message_count):
    chat = create_chat(author)
    for number in range(1, message_count + 1):
        create_message(chat, author, str(number))
    return chat


def get_texts(page):
    return [message["text"] for message in page["messages"]]


def test_first_page_holds_the_latest_messages_in_order(sam):
    chat = create_thread(sam, 5)

    page = ApiClient(sam).get(f"/chats/{chat.id}/messages", limit=2).json

    assert (get_texts(page), page["hasMore"]) == (["4", "5"], True)


def test_page_before_a_message_reaches_the_start(sam):
    chat = create_thread(sam, 5)

    page = ApiClient(sam).get(f"/chats/{chat.id}/messages", before=3, limit=2).json

    assert (get_texts(page), page["hasMore"]) == (["1", "2"], False)


def test_page_after_a_message_follows_it(sam):
    chat = create_thread(sam, 5)

    page = ApiClient(sam).get(f"/chats/{chat.id}/messages", after=1, limit=2).json

    assert get_texts(page) == ["2", "3"]


def test_changes_include_an_old_message_that_changed(sam):
    chat = create_chat(sam)
    old_message = create_message(chat, sam, "Old")
    cursor = create_message(chat, sam, "Unchanged").thread_version
    old_message.text = "Changed"
    publish_message_change(lock_chat(chat.id), old_message)

    page = ApiClient(sam).get(f"/chats/{chat.id}/changes", after=cursor).json

    assert get_texts(page) == ["Changed"]


def test_changes_continue_from_the_returned_version(sam, monkeypatch):
    monkeypatch.setattr(history, "MAX_PAGE_SIZE", 2)
    get_changes = partial(ApiClient(sam).get, f"/chats/{create_thread(sam, 3).id}/changes")

    first_page = get_changes(after=0).json
    second_page = get_changes(after=first_page["threadVersion"]).json

    assert get_texts(first_page) + get_texts(second_page) == ["1", "2", "3"]


def test_each_change_is_one_event_with_the_next_version(sam, noor, theo):
    chat = create_chat(sam, noor, theo)
    initial_version = chat.thread_version
    member = SocketClient(noor)

    member.send_message(chat)
    ApiClient(sam).patch(f"/chats/{chat.id}", {"name": "Ramen club"})
    ApiClient(theo).delete(f"/chats/{chat.id}/membership")

    versions = [
        event["threadVersion"] for _, event in member.get_events() if "threadVersion" in event
    ]
    assert versions == list(range(initial_version + 1, chat.thread_version + 1))


def test_concurrent_messages_get_consecutive_sequence_numbers(sam):
    chat_id = create_chat(sam).id

    def post_and_get_sequence_number():
        message = post_message(lock_chat(chat_id), Message(text="Hello"))
        db.session.commit()
        return message.sequence_number

    assert sorted(run_concurrently([post_and_get_sequence_number] * 8)) == list(range(1, 9))


def test_restore_command_changes_the_sync_epoch(app, sam):
    previous_epoch = ApiClient(sam).get("/chats/versions").json["syncEpoch"]

    app.test_cli_runner().invoke(reset_sync_epoch)

    assert ApiClient(sam).get("/chats/versions").json["syncEpoch"] != previous_epoch
