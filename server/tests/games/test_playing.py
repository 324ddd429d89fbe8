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


def get_trivia_state(table):
    return load_state(db.session.get_one(Game, UUID(table.game_id)))


def get_correct_index(table):
    state = get_trivia_state(table)
    return state.current.options.index(state.question.answer)


def test_acceptance_3_player_who_does_not_answer_scores_0_after_30_seconds(table, sam, noor):
    table.start_answering(players=[sam, noor])
    table.submit(sam, optionIndex=get_correct_index(table))

    table.clock.shift(29)
    run_due_jobs()
    state_before_deadline = table.get_last_event(noor)["state"]
    table.clock.shift(1)
    run_due_jobs()

    assert (state_before_deadline, table.get_last_event(noor)["state"]) == ("answering", "reveal")
    assert table.get_scores() == {"Sam": 150, "Noor": 0}


def test_acceptance_4_player_who_returns_after_5_minutes_gets_current_round(table, noor):
    table.start_answering(rounds=20)
    table.submit(noor, optionIndex=get_correct_index(table))
    while table.get_last_event()["round"] < 8:
        table.pass_deadline()

    game = SocketClient(noor).emit("game:join", {"gameId": table.game_id})["data"]

    assert game["round"] == 8
    assert [player["score"] for player in game["players"]] == [0, 150, 0]


def test_resent_answer_is_scored_once(table, sam):
    table.start_answering()
    fields = {"client_id": str(uuid4()), "optionIndex": get_correct_index(table)}

    acknowledgements = [table.submit(sam, **fields) for _ in range(2)]
    table.join_game(sam)
    table.pass_deadline()

    assert [acknowledgement["ok"] for acknowledgement in acknowledgements] == [True, True]
    assert table.get_scores()["Sam"] == 150


def test_answer_after_deadline_is_rejected_before_job_has_run(table, sam):
    table.start_answering()
    table.clock.shift(30)

    acknowledgement = table.submit(sam, optionIndex=0)

    assert acknowledgement["error"]["code"] == "step_closed"


def test_read_applies_overdue_deadline(table):
    table.start_answering()
    table.clock.shift(31)

    assert table.read_game()["state"] == "reveal"


def test_simultaneous_answers_all_count(table):
    table.start_answering("wyr")
    ids = (table.chat.id, UUID(table.game_id))
    step = table.get_last_event()["step"]

    def create_submitter(user_id):
        def submit_answer():
            service.submit_action(*ids, user_id, Action(option_index=0), step, uuid4())
            db.session.commit()

        return submit_answer

    run_concurrently([create_submitter(member.id) for member in table.members])

    assert table.get_scores() == {"Sam": 50, "Noor": 50, "Theo": 50}


def test_rejoin_before_reveal_holds_no_solution(table, sam, noor):
    table.start_answering()
    table.submit(sam, optionIndex=get_correct_index(table))

    game = table.join_game(noor)["data"]

    view = game["views"]["trivia"]["round"]
    assert view["correctIndex"] is None
    assert [option["playerIds"] for option in view["options"]] == [[]] * 4
    assert {(player["score"], player["roundPoints"]) for player in game["players"]} == {(0, 0)}


def test_no_event_before_voting_holds_answer_of_another_player(table, sam, noor):
    table.start_answering("fillin")

    table.submit(sam, text="a secret llama")

    assert table.get_last_event(sam)["views"]["fillin"]["myAnswer"] == "a secret llama"
    assert "secret llama" not in json.dumps(table.sockets[noor].get_events())


def test_member_who_has_not_joined_watches(table, sam, noor, theo):
    table.start_answering("wyr", players=[sam, noor])

    game = table.get_last_event(theo)

    assert (game["state"], game["canJoin"], len(game["players"])) == ("answering", True, 2)


def test_late_joiner_waits_for_next_round(table, sam, noor, theo):
    table.start_answering("wyr", players=[sam, noor])

    game = table.join_game(theo)["data"]

    assert game["players"][-1]["status"] == "waiting"


@pytest.mark.parametrize("event_name", ["game:join", "game:answer", "game:vote"])
def test_non_member_cannot_reach_game(table, event_name):
    table.create_game()
    submission = {"clientId": str(uuid4()), "step": 0, "action": {}}
    payload = {"gameId": table.game_id} | ({} if event_name == "game:join" else submission)

    acknowledgement = SocketClient(create_user("Eve")).emit(event_name, payload)

    assert acknowledgement["error"]["code"] == "game_not_found"


def test_member_who_leaves_chat_does_not_delay_round(table, sam, noor, theo):
    table.start_answering()
    table.submit(sam, optionIndex=0)
    table.submit(noor, optionIndex=0)

    member_left.send(lock_chat(table.chat.id), user_id=theo.id, removed_by_id=None)

    assert table.read_game()["state"] == "reveal"


def test_idle_game_is_abandoned_after_10_minutes(table):
    table.create_game()

    table.clock.shift(600)
    run_due_jobs()

    assert table.get_last_event()["state"] == "abandoned"


def list_reminded_user_ids(push_sender):
    return [push.user_id for push in push_sender.pushes if "your turn" in push.body]


def test_unanswered_turn_is_pushed_to_its_player(table, push_sender, sam):
    table.start_answering("escalated")

    table.clock.shift(TURN_REMINDER_DELAY)
    run_due_jobs()

    assert list_reminded_user_ids(push_sender) == [sam.id]


def test_turn_answered_before_reminder_delay_is_not_pushed(table, push_sender, sam):
    table.start_answering("escalated")
    table.clock.shift(TURN_REMINDER_DELAY / 2)
    run_due_jobs()

    table.submit(sam, text="It got worse.")
    table.clock.shift(TURN_REMINDER_DELAY / 2)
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
def test_erasure_removes_texts_of_player(table, sam, game_type, action):
    table.start_answering(game_type)
    assert table.submit(sam, **action)["ok"]
    table.finish_game()

    erase_game_texts(sam.id)

    assert "my secret" not in json.dumps(db.session.get_one(Game, UUID(table.game_id)).state)
