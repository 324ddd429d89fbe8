from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from emcee_server.chats.locking import lock_chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.games import announcements, hosting
from emcee_server.games.models import Game
from emcee_server.games.rules.state import HostRequest
from emcee_server.games.steps import (
    DEADLINE_JOB,
    HOSTING_JOB,
    TURN_REMINDER_JOB,
    begin_step,
    load_state,
    save_step,
)
from emcee_server.jobs.definitions import JobPayload, handle_job

_SELECT_DUE_TIME = select(Game.due_at).where(Game.id == bindparam("game_id"))


@handle_job(DEADLINE_JOB)
def apply_deadline(payload: JobPayload) -> None:
    game_id = UUID(payload["game_id"])
    due_at = datetime.fromisoformat(payload["due_at"])
    if db.session.scalar(_SELECT_DUE_TIME, {"game_id": game_id}) != due_at:
        return
    locked_chat = lock_chat(UUID(payload["chat_id"]))
    # A job can be claimed a few milliseconds before its due time.
    save_step(begin_step(locked_chat, game_id, now=max(get_current_time(), due_at)))


@handle_job(TURN_REMINDER_JOB)
def send_turn_reminder(payload: JobPayload) -> None:
    game = db.session.get(Game, UUID(payload["game_id"]))
    if game is not None and game.state["step"] == payload["step"]:
        announcements.notify_unanswered_turn(game, load_state(game))


def _parse_hosting_task(payload: JobPayload) -> hosting.HostingTask:
    return hosting.HostingTask(
        game_id=UUID(payload["game_id"]),
        chat_id=UUID(payload["chat_id"]),
        request=HostRequest(payload["request"]),
        round=payload["round"],
        step=payload["step"],
    )


def continue_without_host(payload: JobPayload) -> None:
    hosting.apply_host_output(_parse_hosting_task(payload), None)


@handle_job(HOSTING_JOB, on_failure=continue_without_host)
def host_game(payload: JobPayload) -> None:
    hosting.run_hosting_task(_parse_hosting_task(payload))
