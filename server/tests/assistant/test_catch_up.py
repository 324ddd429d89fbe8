import pytest

from tests.factories import create_chat, create_message
from tests.model_server import get_prompt_data
from tests.support.assistant import fetch_thread, get_used_reply_count, set_used_reply_count
from tests.support.clients import ApiClient, SocketClient

SUMMARY = {
    "summary": "Noor planned dinner.",
    "decisions": [{"text": "Dinner is on Friday.", "message_number": 3}],
    "requests": [{"text": "Invented.", "message_number": 999}],
}


@pytest.fixture
def chat(sam, noor, model_server):
    model_server.add_rule(reply=SUMMARY)
    chat = create_chat(sam, noor)
    for number in range(1, 22):
        create_message(chat, noor, f"Message {number}")
    return chat


def request_catch_up(chat, user, after_sequence_number=1):
    body = {"afterSequenceNumber": after_sequence_number}
    return ApiClient(user).post(f"/chats/{chat.id}/catch-up", body)


def test_item_links_to_the_cited_message(chat, sam):
    catch_up = request_catch_up(chat, sam).json

    cited_id = fetch_thread(chat, sam)[2]["id"]
    assert catch_up["decisions"] == [{"text": "Dinner is on Friday.", "messageId": cited_id}]


def test_item_that_cites_an_unknown_message_is_dropped(chat, sam):
    assert request_catch_up(chat, sam).json["requests"] == []


def test_prompt_holds_the_reader_and_only_the_missed_messages(model_server, chat, sam):
    request_catch_up(chat, sam)

    data = get_prompt_data(model_server.get_requests()[0])
    assert data["reader"] == "Sam"
    assert [message["number"] for message in data["messages"]] == list(range(2, 22))


def test_other_members_learn_nothing(chat, sam, noor):
    other_socket = SocketClient(noor)

    request_catch_up(chat, sam)

    assert other_socket.get_events() == []
    assert len(fetch_thread(chat, noor)) == 21


def test_catch_up_costs_one_reply(chat, sam):
    request_catch_up(chat, sam)

    assert get_used_reply_count(sam) == 1


def test_fewer_than_20_missed_messages_are_refused(chat, sam):
    assert request_catch_up(chat, sam, 2).json["code"] == "too_few_missed_messages"


def test_failure_is_refunded(model_server, chat, sam):
    model_server.add_rule(failure="http_error")

    assert request_catch_up(chat, sam).json["code"] == "catch_up_failed"
    assert get_used_reply_count(sam) == 0


def test_past_the_quota_the_model_is_not_called(model_server, chat, sam):
    set_used_reply_count(sam, 30)

    assert request_catch_up(chat, sam).json["code"] == "quota_exceeded"
    assert model_server.get_requests() == []
