from uuid import uuid4

import pytest

from emcee_server.gifts import access
from tests.factories import create_chat, create_user
from tests.gifts.client import ITEM, GiftsClient
from tests.support.clients import ApiClient, SocketClient


def test_new_idea_reaches_members_live(chat, sam, noor, ines):
    socket = SocketClient(noor)

    GiftsClient(chat, sam).add_idea(ines)

    assert socket.get_events("gifts:update") == [{"chatId": str(chat.id)}]


def test_retried_request_adds_one_idea(chat, sam):
    client, client_id = GiftsClient(chat, sam), str(uuid4())

    for _ in range(2):
        client.add_idea(clientId=client_id)

    assert len(client.fetch_board()["ideas"]) == 1


def test_link_is_stored(chat, sam):
    url = "https://shop.example/@maker/camera?colour=red"

    assert GiftsClient(chat, sam).add_idea(url=url)["url"] == url


@pytest.mark.parametrize(
    "fields",
    [
        {"url": "javascript:alert(1)"},
        {"url": "ftp://shop.example"},
        {"url": "https://shop.example@other.example"},
        {"price": -1},
        {"price": 24.5},
        {"price": 10**12},
        {"currencyCode": "ABC"},
        {"title": " "},
    ],
    ids=str,
)
def test_invalid_idea_is_refused(chat, sam, fields):
    assert GiftsClient(chat, sam).add_idea(**fields)["code"] == "invalid_input"


def test_recipient_must_be_a_member(chat, sam):
    assert GiftsClient(chat, sam).add_idea(create_user("Alex"))["code"] == "invalid_gift_recipient"


def test_general_chat_takes_no_idea(sam):
    assert GiftsClient(create_chat(sam), sam).add_idea()["code"] == "gifts_unavailable"


def test_idea_count_is_limited(chat, sam, monkeypatch):
    monkeypatch.setattr(access, "MAX_ENTRY_COUNT", 1)
    client = GiftsClient(chat, sam)
    client.add_idea()

    assert client.add_idea()["code"] == "too_many_gifts"


def test_repeated_vote_counts_once(chat, sam):
    client = GiftsClient(chat, sam)
    idea = client.add_idea()

    for _ in range(2):
        client.add_vote(idea)

    assert client.fetch_board()["ideas"][0]["voterIds"] == [str(sam.id)]


def test_vote_can_be_withdrawn(chat, sam):
    client = GiftsClient(chat, sam)
    idea = client.add_idea()
    client.add_vote(idea)

    client.request("DELETE", f"/ideas/{idea['id']}/vote")

    assert client.fetch_board()["ideas"][0]["voterIds"] == []


def test_author_can_edit(chat, noor):
    client = GiftsClient(chat, noor)
    idea = client.add_idea()

    client.request("PUT", f"/ideas/{idea['id']}", ITEM | {"price": 9000})

    assert client.fetch_board()["ideas"][0]["price"] == 9000


def test_other_member_cannot_remove_an_idea(chat, noor, theo):
    idea = GiftsClient(chat, noor).add_idea()

    assert GiftsClient(chat, theo).request("DELETE", f"/ideas/{idea['id']}")["code"] == "forbidden"


def test_idea_cannot_be_reached_through_another_chat(chat, sam):
    idea = GiftsClient(chat, sam).add_idea()

    assert GiftsClient(create_chat(sam), sam).add_vote(idea)["code"] == "gift_not_found"


def test_idea_disappears_when_its_author_requests_deletion(chat, sam, noor):
    GiftsClient(chat, noor).add_idea()

    ApiClient(noor).delete("/me")

    assert GiftsClient(chat, sam).fetch_board()["ideas"] == []
