from queue import Queue
from uuid import uuid4

from emcee_server.accounts.sessions import start_session
from emcee_server.chats.locking import lock_chat
from emcee_server.database import db
from emcee_server.games import service
from emcee_server.games.rules.state import GameType
from emcee_server.jobs.definitions import JobQueue
from tests.factories import create_chat
from tests.games.sockets import connect_socket
from tests.support.environment import build_environment
from tests.support.processes import run_celery, run_gunicorn

EVENT_TIMEOUT_SECONDS = 90


def wait_for_phase(events, phase):
    while (game := events.get(timeout=EVENT_TIMEOUT_SECONDS))["state"] != phase:
        pass
    return game


def test_game_continues_after_every_process_is_killed_mid_round(settings, sam, noor, monkeypatch):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)
    chat = create_chat(sam, noor)
    game_id = service.create_game(
        lock_chat(chat.id), sam.id, uuid4(), GameType.WOULD_YOU_RATHER, rounds=2, timer_seconds=6
    )["id"]
    service.join_game(chat.id, game_id, noor.id)
    token = start_session(sam.id)
    db.session.commit()
    events = Queue()

    with run_gunicorn() as url:
        client = connect_socket(url, token, events.put)
        with run_celery(settings, JobQueue.DEADLINES, has_beat=True):
            service.start_game(chat.id, game_id, sam.id)
            db.session.commit()
            step = wait_for_phase(events, "answering")["step"]
            answer = {"clientId": str(uuid4()), "step": step, "action": {"optionIndex": 0}}
            assert client.call("game:answer", {"gameId": str(game_id), **answer})["ok"]

    with run_gunicorn() as url:
        connect_socket(url, token, events.put)
        with run_celery(settings, JobQueue.DEADLINES, has_beat=True):
            game = wait_for_phase(events, "reveal")

    assert (game["round"], [player["score"] for player in game["players"]]) == (1, [50, 0])
