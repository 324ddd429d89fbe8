"""Each test stores something private, then shows that it is in neither kind of prompt."""

from uuid import uuid4

import pytest
import time_machine

from emcee_server.chats.models import RoomType
from tests.factories import create_chat, create_message
from tests.friends.helpers import create_friendships
from tests.games.game_chat import GameChat
from tests.model_server import get_prompt_text
from tests.places.factories import create_place
from tests.support.assistant import ask_host
from tests.support.clients import ApiClient, SocketClient
from tests.weekly_ideas.factories import create_resident, list_ideas, run_generation

SECRET = "Zanzibar"
PUBLIC_TEXT = "Visible to everyone"


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel("2027-03-06T00:00Z", tick=False) as traveller:
        yield traveller


@pytest.fixture(params=["reply", "catch-up"])
def capture_prompt(request, model_server):
    def get_prompt(chat, user):
        for _ in range(20):
            create_message(chat, user, PUBLIC_TEXT)
        model_server.reset_state()
        if request.param == "reply":
            ask_host(chat, user)
        else:
            ApiClient(user).post(f"/chats/{chat.id}/catch-up", {"afterSequenceNumber": 0})
        [request_body] = model_server.get_requests(PUBLIC_TEXT)
        return get_prompt_text(request_body)

    return get_prompt


def test_ordinary_message_is_in_the_prompt(capture_prompt, sam, noor):
    chat = create_chat(sam, noor)
    create_message(chat, noor, SECRET)

    assert SECRET in capture_prompt(chat, sam)


def test_another_chats_messages_and_notes_are_absent(capture_prompt, sam, noor):
    other_chat = create_chat(sam, noor, name=SECRET)
    create_message(other_chat, sam, SECRET)
    note = {"clientId": str(uuid4()), "text": SECRET}
    assert ApiClient(sam).post(f"/chats/{other_chat.id}/notes", note).status_code == 201

    assert SECRET not in capture_prompt(create_chat(sam, noor), sam)


def test_deleted_message_is_absent(capture_prompt, sam):
    chat = create_chat(sam)
    message = create_message(chat, sam, SECRET)
    ApiClient(sam).delete(f"/chats/{chat.id}/messages/{message.id}")

    assert SECRET not in capture_prompt(chat, sam)


def test_heated_draft_is_absent(capture_prompt, sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.COPARENTING)
    ApiClient(sam).post(f"/chats/{chat.id}/heat-checks", {"draft": SECRET})
    assert SocketClient(sam).send_message(chat, "Can we talk?", rewrittenFrom=SECRET)["ok"]

    assert SECRET not in capture_prompt(chat, sam)


def test_game_answer_is_absent(capture_prompt, clock, sam, noor, theo):
    game_chat = GameChat(clock, sam, noor, theo)
    game_chat.start_answering("fillin")
    assert game_chat.submit(noor, text=SECRET)["ok"]

    assert SECRET not in capture_prompt(game_chat.chat, sam)


def test_weekly_idea_and_its_answer_are_absent(capture_prompt, clock):
    sam, noor = create_resident("Sam"), create_resident("Noor")
    create_friendships(sam, noor)
    create_place(SECRET)
    run_generation(clock)
    [idea] = list_ideas(noor)
    answer_path = f"/weekly-ideas/{idea['id']}/answer"
    assert ApiClient(noor).put(answer_path, {"answer": "not_this_week"}).status_code < 300

    prompt = capture_prompt(create_chat(sam, noor), sam)

    assert SECRET not in prompt
    assert "not_this_week" not in prompt


def test_members_profile_is_absent(capture_prompt, sam):
    sam.email, sam.home_city = f"{SECRET}@example.com", SECRET

    assert SECRET not in capture_prompt(create_chat(sam), sam)
