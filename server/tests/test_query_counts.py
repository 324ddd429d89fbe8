"""The busiest paths take the same number of queries whatever the size of the data."""

from types import SimpleNamespace

from tests.factories import create_chat, create_message, create_user
from tests.support.clients import ApiClient, SocketClient
from tests.support.queries import count_queries


def create_busy_chat(owner, size):
    members = [create_user() for _ in range(size)]
    chat = create_chat(owner, *members)
    previous_message = None
    for member in members:
        previous_message = create_message(chat, member, reply_to=previous_message)
    return chat


def count_chats_list_queries(size):
    user = create_user()
    for _ in range(size):
        create_busy_chat(user, 2)
    client = ApiClient(user)
    return count_queries(lambda: client.get("/chats"))


def count_history_page_queries(size):
    user = create_user()
    path = f"/chats/{create_busy_chat(user, size).id}/messages"
    client = ApiClient(user)
    return count_queries(lambda: client.get(path))


def count_send_queries(size):
    user = create_user()
    chat = SimpleNamespace(id=create_busy_chat(user, size).id)
    sender = SocketClient(user)
    return count_queries(lambda: sender.send_message(chat))


def test_chats_list_takes_a_fixed_number_of_queries(app):
    assert count_chats_list_queries(2) == count_chats_list_queries(10)


def test_history_page_takes_a_fixed_number_of_queries(app):
    assert count_history_page_queries(2) == count_history_page_queries(10)


def test_send_takes_a_fixed_number_of_queries(app):
    assert count_send_queries(2) == count_send_queries(10)
