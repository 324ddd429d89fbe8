"""The busiest paths take the same number of queries whatever the size of the data."""

from types import SimpleNamespace

import pytest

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


@pytest.mark.parametrize("size", [2, 10])
def test_chats_list_takes_a_fixed_number_of_queries(sam, size):
    for _ in range(size):
        create_busy_chat(sam, 2)
    client = ApiClient(sam)

    assert count_queries(lambda: client.get("/chats")) == 2


@pytest.mark.parametrize("size", [2, 10])
def test_history_page_takes_a_fixed_number_of_queries(sam, size):
    path = f"/chats/{create_busy_chat(sam, size).id}/messages"
    client = ApiClient(sam)

    assert count_queries(lambda: client.get(path)) == 4


@pytest.mark.parametrize("size", [2, 10])
def test_send_takes_a_fixed_number_of_queries(sam, size):
    chat = SimpleNamespace(id=create_busy_chat(sam, size).id)
    sender = SocketClient(sam)

    assert count_queries(lambda: sender.send_message(chat)) == 6
