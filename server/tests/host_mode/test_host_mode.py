from uuid import UUID, uuid4

import pytest

from emcee_server.chats.locking import lock_chat
from emcee_server.database import db
from emcee_server.games.pack_loader import load_pack
from emcee_server.games.titles import TOPIC_TITLES
from emcee_server.host_mode.models import HostModeResult
from emcee_server.messages.editing import erase_message
from tests.factories import create_chat
from tests.support.clients import ApiClient, SocketClient

LOCAL_PLAYERS = [{"name": "Mamie", "score": 300}, {"name": "Lou", "score": 100}]


@pytest.fixture
def chat(sam, noor):
    return create_chat(sam, noor)


def post_result(user, chat, **fields):
    body = {"clientId": str(uuid4()), "gameType": "charades", "localPlayers": LOCAL_PLAYERS}
    return ApiClient(user).post(f"/chats/{chat.id}/host-mode-results", body | fields)


def get_result(user, chat, result_id):
    return ApiClient(user).get(f"/chats/{chat.id}/host-mode-results/{result_id}")


def test_content_has_enough_prompts_for_offline_play(sam):
    content = ApiClient(sam).get("/host-mode/content").json

    assert len(content["trivia"]) >= 150
    assert len(content["charades"]) >= 200


def test_content_holds_no_question_of_the_online_packs(sam):
    online_questions = {
        entry["question"] for topic in TOPIC_TITLES for entry in load_pack(f"trivia/{topic}")
    }

    content = ApiClient(sam).get("/host-mode/content").json

    assert online_questions.isdisjoint(entry["question"] for entry in content["trivia"])


def test_posted_result_reaches_members_as_card(sam, noor, chat):
    socket = SocketClient(noor)

    result_id = post_result(sam, chat).json["id"]

    [message] = socket.get_events("message:new")
    assert message["card"] == {"type": "hostResult", "id": result_id}


def test_member_reads_posted_scores(sam, noor, chat):
    result_id = post_result(sam, chat).json["id"]

    result = get_result(noor, chat, result_id).json

    assert result == {"id": result_id, "gameType": "charades", "localPlayers": LOCAL_PLAYERS}


def test_retry_with_same_client_id_posts_once(sam, noor, chat):
    socket = SocketClient(noor)
    client_id = str(uuid4())

    first, second = (post_result(sam, chat, clientId=client_id) for _ in range(2))

    assert second.json == first.json
    assert len(socket.get_events("message:new")) == 1


def test_client_id_of_result_in_another_chat_is_refused(sam, chat):
    client_id = str(uuid4())
    post_result(sam, chat, clientId=client_id)

    response = post_result(sam, create_chat(sam), clientId=client_id)

    assert response.json["code"] == "client_id_reused"


def test_result_is_not_readable_through_another_chat(sam, theo, chat):
    result_id = post_result(sam, chat).json["id"]

    assert get_result(theo, create_chat(theo), result_id).status_code == 404


def test_erasing_the_message_deletes_the_result(sam, chat):
    result_id = post_result(sam, chat).json["id"]
    message = db.session.get(HostModeResult, UUID(result_id)).message

    erase_message(lock_chat(chat.id), message)

    assert get_result(sam, chat, result_id).status_code == 404


@pytest.mark.parametrize(
    "local_players",
    [
        pytest.param([], id="no players"),
        pytest.param([{"name": "Lou", "score": 0}] * 13, id="13 players"),
        pytest.param([{"name": " ", "score": 0}], id="blank name"),
        pytest.param([{"name": "x" * 41, "score": 0}], id="long name"),
        pytest.param([{"name": "Lou", "score": -1}], id="negative score"),
    ],
)
def test_invalid_players_are_refused(sam, chat, local_players):
    assert post_result(sam, chat, localPlayers=local_players).status_code == 422
