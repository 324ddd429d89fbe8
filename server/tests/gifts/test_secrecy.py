import pytest

from emcee_server.gifts import access
from tests.factories import create_message
from tests.gifts.client import ITEM, GiftsClient
from tests.model_server import get_prompt_text
from tests.support.assistant import ask_host
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs

SECRET = "Zanzibar"


@pytest.fixture
def wish(chat, ines):
    return GiftsClient(chat, ines).add_wish()


@pytest.fixture
def make_hidden_changes(chat, wish, sam, noor, ines):
    """Make every kind of change that is hidden from Ines."""

    def make_changes():
        client = GiftsClient(chat, sam)
        idea = client.add_idea(ines, title=SECRET)
        split = client.add_split([sam, noor], ines, title=SECRET)
        responses = [
            client.add_vote(idea),
            client.request("PUT", f"/ideas/{idea['id']}", ITEM | {"title": SECRET}),
            client.request("DELETE", f"/ideas/{client.add_idea(ines)['id']}"),
            client.claim_wish(wish),
            client.record_payment(split, 0, 500),
            client.edit_split(split, [sam, noor], title=SECRET, total=2000),
            client.request("DELETE", f"/splits/{client.add_split([sam], ines)['id']}"),
        ]
        assert [response for response in responses if response and "code" in response] == []
        run_due_jobs()

    return make_changes


def test_recipients_responses_do_not_change(make_hidden_changes, chat, ines):
    client = ApiClient(ines)
    chat_paths = [f"/chats/{chat.id}{suffix}" for suffix in ("", "/gifts", "/messages")]
    paths = ["/chats", "/chats/versions", *chat_paths]
    bodies_before = [client.get(path).json for path in paths]

    make_hidden_changes()

    assert [client.get(path).json for path in paths] == bodies_before


def test_recipients_export_does_not_change(make_hidden_changes, ines):
    client = ApiClient(ines)
    sections_before = client.get("/me/export").json["sections"]

    make_hidden_changes()

    assert client.get("/me/export").json["sections"] == sections_before


def test_recipient_receives_no_event(make_hidden_changes, ines):
    socket = SocketClient(ines)

    make_hidden_changes()

    assert socket.get_events() == []


def test_recipient_receives_no_push(push_sender, make_hidden_changes, noor):
    make_hidden_changes()

    assert {push.user_id for push in push_sender.pushes} == {noor.id}


def test_reply_prompt_holds_no_gift(make_hidden_changes, model_server, chat, sam):
    make_hidden_changes()

    ask_host(chat, sam)

    [request_body] = model_server.get_requests()
    assert SECRET not in get_prompt_text(request_body)


def test_catch_up_prompt_holds_no_gift(make_hidden_changes, model_server, chat, sam):
    make_hidden_changes()
    for _ in range(20):
        create_message(chat, sam)

    ApiClient(sam).post(f"/chats/{chat.id}/catch-up", {"afterSequenceNumber": 0})

    [request_body] = model_server.get_requests()
    assert SECRET not in get_prompt_text(request_body)


def test_chats_owner_cannot_reach_a_gift_for_them(chat, sam, noor):
    idea = GiftsClient(chat, noor).add_idea(sam)

    response = GiftsClient(chat, sam).request("DELETE", f"/ideas/{idea['id']}")

    assert response["code"] == "gift_not_found"


def test_hidden_ideas_do_not_count_toward_the_recipients_limit(chat, sam, ines, monkeypatch):
    monkeypatch.setattr(access, "MAX_ENTRY_COUNT", 1)
    GiftsClient(chat, sam).add_idea(ines)

    assert "id" in GiftsClient(chat, ines).add_idea()


def test_claiming_ones_own_wish_does_not_reveal_a_claim(chat, wish, sam, ines):
    response_before = GiftsClient(chat, ines).claim_wish(wish)

    GiftsClient(chat, sam).claim_wish(wish)

    assert GiftsClient(chat, ines).claim_wish(wish) == response_before
