from uuid import uuid4

import pytest

from emcee_server.chats.locking import lock_chat
from emcee_server.chats.models import RoomType
from emcee_server.database import db
from emcee_server.messages.editing import erase_message
from emcee_server.polls.models import Poll
from tests.factories import create_chat
from tests.model_server import get_prompt_data, get_prompt_text
from tests.support.assistant import (
    ask_host,
    fetch_thread,
    get_used_reply_count,
    set_used_reply_count,
)
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs


@pytest.fixture
def chat(sam, noor, theo):
    return create_chat(sam, noor, theo, room_type=RoomType.FRIENDS)


@pytest.fixture
def poll(chat, noor):
    return create_poll(chat, noor).json


def create_poll(chat, user, **fields):
    body = {
        "clientId": str(uuid4()),
        "question": "Dinner?",
        "options": ["Sushi", "Pizza"],
        "allowsMultiple": False,
    }
    return ApiClient(user).post(f"/chats/{chat.id}/polls", body | fields)


def get_path(poll):
    return f"/chats/{poll['chatId']}/polls/{poll['id']}"


def cast_vote(poll, user, *indexes):
    option_ids = [poll["options"][index]["id"] for index in indexes]
    return ApiClient(user).put(f"{get_path(poll)}/votes", {"optionIds": option_ids})


def close_poll(poll, user):
    return ApiClient(user).post(f"{get_path(poll)}/close")


def count_votes(poll):
    return [len(option["voterIds"]) for option in poll["options"]]


def test_poll_is_a_card_in_the_thread(chat, sam, poll):
    [message] = fetch_thread(chat, sam)

    assert (message["text"], message["card"]) == ("Dinner?", {"type": "poll", "id": poll["id"]})


def test_retried_request_creates_one_poll(chat, sam):
    client_id = str(uuid4())

    poll_ids = {create_poll(chat, sam, clientId=client_id).json["id"] for _ in range(2)}

    assert (len(poll_ids), len(fetch_thread(chat, sam))) == (1, 1)


@pytest.mark.parametrize("options", [["One"], ["Same", " same"], ["A", " "], list("abcdefghijk")])
def test_invalid_options_are_refused(chat, sam, options):
    assert create_poll(chat, sam, options=options).status_code == 422


def test_vote_reaches_members_live(poll, sam, theo):
    socket = SocketClient(theo)

    cast_vote(poll, sam, 1)

    assert socket.get_events("poll:update")[0]["options"][1]["voterIds"] == [str(sam.id)]


def test_new_vote_replaces_the_old_one(poll, sam):
    cast_vote(poll, sam, 0)

    assert count_votes(cast_vote(poll, sam, 1).json) == [0, 1]


def test_repeated_vote_counts_once(poll, sam):
    cast_vote(poll, sam, 0)

    assert count_votes(cast_vote(poll, sam, 0).json) == [1, 0]


@pytest.mark.parametrize(("allows_multiple", "expected_status"), [(False, 422), (True, 200)])
def test_two_votes_need_a_multiple_choice_poll(chat, sam, allows_multiple, expected_status):
    poll = create_poll(chat, sam, allowsMultiple=allows_multiple).json

    assert cast_vote(poll, sam, 0, 1).status_code == expected_status


def test_option_of_another_poll_is_refused(chat, sam, poll):
    other_options = create_poll(chat, sam).json["options"]

    assert cast_vote(poll | {"options": other_options}, sam, 0).status_code == 422


def test_poll_cannot_be_reached_through_another_chat(poll, theo):
    assert cast_vote(poll | {"chatId": create_chat(theo).id}, theo, 0).status_code == 404


def test_closed_poll_takes_no_vote(poll, sam, noor):
    close_poll(poll, noor)

    assert cast_vote(poll, sam, 0).json["code"] == "poll_closed"


def test_only_the_creator_or_the_owner_closes(poll, sam, theo):
    assert (close_poll(poll, theo).status_code, close_poll(poll, sam).status_code) == (403, 200)


def test_tied_options_all_win(poll, sam, noor):
    cast_vote(poll, sam, 0)
    cast_vote(poll, noor, 1)

    assert len(close_poll(poll, noor).json["winningOptionIds"]) == 2


def test_removed_members_vote_is_withdrawn(chat, poll, sam, theo):
    cast_vote(poll, theo, 0)

    ApiClient(sam).delete(f"/chats/{chat.id}/members/{theo.id}")

    assert count_votes(ApiClient(sam).get(get_path(poll)).json) == [0, 0]


def test_creator_can_delete_the_poll(chat, poll, noor):
    message_id = fetch_thread(chat, noor)[0]["id"]

    ApiClient(noor).delete(f"/chats/{chat.id}/messages/{message_id}")

    assert ApiClient(noor).get(get_path(poll)).status_code == 404


def test_question_cannot_be_edited(chat, poll, noor):
    message_path = f"/chats/{chat.id}/messages/{fetch_thread(chat, noor)[0]['id']}"

    response = ApiClient(noor).patch(message_path, {"text": "Lunch?"})

    assert response.json["code"] == "message_not_editable"


def test_poll_is_erased_with_its_message(chat, poll, sam):
    erase_message(lock_chat(chat.id), db.session.get_one(Poll, poll["id"]).message)

    assert ApiClient(sam).get(get_path(poll)).status_code == 404


def test_host_is_told_who_preferred_what_and_who_was_not_heard(model_server, poll, sam, noor):
    cast_vote(poll, sam, 0)
    cast_vote(poll, noor, 0)

    close_poll(poll, noor)
    run_due_jobs()

    [request] = model_server.get_requests()
    assert "Close the decision" in get_prompt_text(request)
    assert get_prompt_data(request)["poll"] == {
        "options": [
            {"option": "Sushi", "voters": ["Sam", "Noor"], "has_won": True},
            {"option": "Pizza", "voters": [], "has_won": False},
        ],
        "not_heard": ["Theo"],
    }


def test_host_sees_the_results_of_a_poll_in_the_history(model_server, chat, poll, sam):
    cast_vote(poll, sam, 0)

    ask_host(chat, sam)

    first_message = get_prompt_data(model_server.get_requests()[0])["messages"][0]
    assert first_message["text"] == "[open poll] Dinner? Votes: Sushi: 1; Pizza: 0"


def test_closing_twice_costs_one_reply(poll, noor):
    cast_vote(poll, noor, 0)

    for _ in range(2):
        close_poll(poll, noor)

    assert get_used_reply_count(noor) == 1


def test_poll_closes_past_the_quota(poll, noor):
    cast_vote(poll, noor, 0)
    set_used_reply_count(noor, 30)

    assert close_poll(poll, noor).json["isClosed"] is True


def test_host_is_silent_outside_friend_groups(sam):
    chat = create_chat(sam)
    poll = create_poll(chat, sam).json
    cast_vote(poll, sam, 0)

    close_poll(poll, sam)

    assert len(fetch_thread(chat, sam)) == 1
