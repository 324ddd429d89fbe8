import json
from uuid import UUID, uuid4

import pytest

from emcee_server.chats.locking import lock_chat
from emcee_server.chats.signals import member_left
from emcee_server.database import db
from emcee_server.games import service
from emcee_server.games.erasure import erase_game_texts
from emcee_server.games.models import Game
from emcee_server.games.rules.state import Action
from emcee_server.games.steps import TURN_REMINDER_DELAY, load_state
from tests.factories import create_user
from tests.support.clients import SocketClient, run_concurrently
from tests.support.jobs import run_due_jobs


def get_trivia_state(game_chat):
    return load_state(db.session.get_one(Game, UUID(game_chat.game_id)))


def get_correct_index(game_chat):
    state = get_trivia_state(game_chat)
    return state.current.options.index(state.question.answer)


def test_acceptance_3_player_who_does_not_answer_scores_0_after_30_seconds(game_chat, sam, noor):
    game_chat.start_answering(players=[sam, noor])
    game_chat.submit(sam, optionIndex=get_correct_index(game_chat))

    game_chat.clock.shift(29)
    run_due_jobs()
    state_before_deadline = game_chat.get_last_event(noor)["state"]
    game_chat.clock.shift(1)
    run_due_jobs()

    assert (state_before_deadline, game_chat.get_last_event(noor)["state"]) == (
        "answering",
        "reveal",
    )
    assert game_chat.get_scores() == {"Sam": 150, "Noor": 0}


def test_acceptance_4_player_who_returns_after_5_minutes_gets_current_round(game_chat, noor):
    game_chat.start_answering(rounds=20)
    game_chat.submit(noor, optionIndex=get_correct_index(game_chat))
    while game_chat.get_last_event()["round"] < 8:
        game_chat.pass_deadline()

    game = SocketClient(noor).emit("game:join", {"gameId": game_chat.game_id})["data"]

    assert game["round"] == 8
    assert [player["score"] for player in game["players"]] == [0, 150, 0]


def test_resent_answer_is_scored_once(game_chat, sam):
    game_chat.start_answering()
    fields = {"client_id": str(uuid4()), "optionIndex": get_correct_index(game_chat)}

    acknowledgements = [game_chat.submit(sam, **fields) for _ in range(2)]
    game_chat.join_game(sam)
    game_chat.pass_deadline()

    assert [acknowledgement["ok"] for acknowledgement in acknowledgements] == [True, True]
    assert game_chat.get_scores()["Sam"] == 150


def test_answer_after_deadline_is_rejected_before_job_has_run(game_chat, sam):
    game_chat.start_answering()
    game_chat.clock.shift(30)

    acknowledgement = game_chat.submit(sam, optionIndex=0)

    assert acknowledgement["error"]["code"] == "step_closed"


def test_read_applies_overdue_deadline(game_chat):
    game_chat.start_answering()
    game_chat.clock.shift(31)

    assert game_chat.read_game()["state"] == "reveal"


def test_simultaneous_answers_all_count(game_chat):
    game_chat.start_answering("wyr")
    ids = (game_chat.chat.id, UUID(game_chat.game_id))
    step = game_chat.get_last_event()["step"]

    def create_submitter(user_id):
        def submit_answer():
            service.submit_action(*ids, user_id, Action(option_index=0), step, uuid4())
            db.session.commit()

        return submit_answer

    run_concurrently([create_submitter(member.id) for member in game_chat.members])

    assert game_chat.get_scores() == {"Sam": 50, "Noor": 50, "Theo": 50}


def test_rejoin_before_reveal_holds_no_solution(game_chat, sam, noor):
    game_chat.start_answering()
    game_chat.submit(sam, optionIndex=get_correct_index(game_chat))

    game = game_chat.join_game(noor)["data"]

    view = game["views"]["trivia"]["round"]
    assert view["correctIndex"] is None
    assert [option["playerIds"] for option in view["options"]] == [[]] * 4
    assert {(player["score"], player["roundPoints"]) for player in game["players"]} == {(0, 0)}


def test_no_event_before_voting_holds_answer_of_another_player(game_chat, sam, noor):
    game_chat.start_answering("fillin")

    game_chat.submit(sam, text="a secret llama")

    assert game_chat.get_last_event(sam)["views"]["fillin"]["myAnswer"] == "a secret llama"
    assert "secret llama" not in json.dumps(game_chat.sockets[noor].get_events())


def test_member_who_has_not_joined_watches(game_chat, sam, noor, theo):
    game_chat.start_answering("wyr", players=[sam, noor])

    game = game_chat.get_last_event(theo)

    assert (game["state"], game["canJoin"], len(game["players"])) == ("answering", True, 2)


def test_late_joiner_waits_for_next_round(game_chat, sam, noor, theo):
    game_chat.start_answering("wyr", players=[sam, noor])

    game = game_chat.join_game(theo)["data"]

    assert game["players"][-1]["status"] == "waiting"


@pytest.mark.parametrize("event_name", ["game:join", "game:answer", "game:vote"])
def test_non_member_cannot_reach_game(game_chat, event_name):
    game_chat.create_game()
    submission = {"clientId": str(uuid4()), "step": 0, "action": {}}
    payload = {"gameId": game_chat.game_id} | ({} if event_name == "game:join" else submission)

    acknowledgement = SocketClient(create_user("Eve")).emit(event_name, payload)

    assert acknowledgement["error"]["code"] == "game_not_found"


def test_member_who_leaves_chat_does_not_delay_round(game_chat, sam, noor, theo):
    game_chat.start_answering()
    game_chat.submit(sam, optionIndex=0)
    game_chat.submit(noor, optionIndex=0)

    member_left.send(lock_chat(game_chat.chat.id), user_id=theo.id, removed_by_id=None)

    assert game_chat.read_game()["state"] == "reveal"


def test_idle_game_is_abandoned_after_10_minutes(game_chat):
    game_chat.create_game()

    game_chat.clock.shift(600)
    run_due_jobs()

    assert game_chat.get_last_event()["state"] == "abandoned"


def list_reminded_user_ids(push_sender):
    return [push.user_id for push in push_sender.pushes if "your turn" in push.body]


def test_unanswered_turn_is_pushed_to_its_player(game_chat, push_sender, sam):
    game_chat.start_answering("escalated")

    game_chat.clock.shift(TURN_REMINDER_DELAY)
    run_due_jobs()

    assert list_reminded_user_ids(push_sender) == [sam.id]


def test_turn_answered_before_reminder_delay_is_not_pushed(game_chat, push_sender, sam):
    game_chat.start_answering("escalated")
    game_chat.clock.shift(TURN_REMINDER_DELAY / 2)
    run_due_jobs()

    game_chat.submit(sam, text="It got worse.")
    game_chat.clock.shift(TURN_REMINDER_DELAY / 2)
    run_due_jobs()

    assert list_reminded_user_ids(push_sender) == []


@pytest.mark.parametrize(
    ("game_type", "action"),
    [
        ("fillin", {"text": "my secret"}),
        ("whosaid", {"text": "my secret"}),
        ("court", {"text": "my secret"}),
        ("escalated", {"text": "my secret"}),
        ("twotruths", {"statements": ["my secret", "b", "c"]}),
    ],
)
def test_erasure_removes_texts_of_player(game_chat, sam, game_type, action):
    game_chat.start_answering(game_type)
    assert game_chat.submit(sam, **action)["ok"]
    game_chat.finish_game()

    erase_game_texts(sam.id)

    assert "my secret" not in json.dumps(db.session.get_one(Game, UUID(game_chat.game_id)).state)
