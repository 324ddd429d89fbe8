"""One transaction on a game: lock it, let the rules change it, then store and publish it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from random import SystemRandom
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from emcee_server.chats.locking import LockedChat
from emcee_server.chats.models import Membership
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import NotFoundError
from emcee_server.games import announcements
from emcee_server.games.leaderboard import record_results
from emcee_server.games.models import Game
from emcee_server.games.rules import engine
from emcee_server.games.rules.interface import GameRules
from emcee_server.games.rules.registry import RULES_BY_TYPE
from emcee_server.games.rules.state import GameState, Phase, StepContext
from emcee_server.games.schemas import GameSchema
from emcee_server.games.snapshots import Snapshot, build_snapshot, can_end_game, describe_players
from emcee_server.jobs.definitions import JobQueue, JobType
from emcee_server.jobs.service import enqueue_job
from emcee_server.realtime import define_server_event

GAME_STATE = define_server_event("game:state", GameSchema)
DEADLINE_JOB = JobType(
    "games.deadline", JobQueue.DEADLINES, lease_duration=timedelta(seconds=5), max_attempts=10
)
# A second attempt would arrive after the round has moved on.
HOSTING_JOB = JobType("games.hosting", max_attempts=1)
TURN_REMINDER_JOB = JobType("games.turn_reminder", max_attempts=1)
# A player who has the game on screen usually acts within this time, and gets no push.
TURN_REMINDER_DELAY = timedelta(seconds=10)

_SELECT_GAME = (
    select(Game)
    .where(Game.id == bindparam("game_id"), Game.chat_id == bindparam("chat_id"))
    .execution_options(populate_existing=True)
)


class GameNotFoundError(NotFoundError):
    def __init__(self, game_id: UUID) -> None:
        super().__init__("game_not_found", f"The caller's chats have no game {game_id}.")


@dataclass(frozen=True)
class GameStep:
    """A game under its chat's lock, with the state that the rules change in place."""

    locked_chat: LockedChat
    game: Game
    state: GameState
    context: StepContext

    @property
    def rules(self) -> GameRules[Any]:
        return RULES_BY_TYPE[self.game.type]

    def build_snapshot(self, viewer_id: UUID) -> Snapshot:
        players = describe_players(self.state)
        return build_snapshot(self.locked_chat.chat, self.game, self.state, players, viewer_id)


def get_game(chat_id: UUID, game_id: UUID) -> Game:
    game = db.session.scalar(_SELECT_GAME, {"game_id": game_id, "chat_id": chat_id})
    if game is None:
        raise GameNotFoundError(game_id)
    return game


def find_active_game(chat_id: UUID) -> Game | None:
    return db.session.scalar(select(Game).where(Game.chat_id == chat_id, Game.ended_at.is_(None)))


def select_player_games(user_id: UUID) -> Select[Game]:
    """Select the games that list `user_id` as a player. The join limits the scan to their chats."""
    return (
        select(Game)
        .join(Membership, Membership.chat_id == Game.chat_id)
        .where(
            Membership.user_id == user_id,
            Game.state.contains({"players": [{"id": str(user_id)}]}),
        )
    )


def load_state(game: Game) -> GameState:
    state: GameState = RULES_BY_TYPE[game.type].state_class.model_validate(game.state)
    return state


def begin_step(locked_chat: LockedChat, game_id: UUID, now: datetime | None = None) -> GameStep:
    """Load the game and apply its overdue deadline, if it has one."""
    game = get_game(locked_chat.chat.id, game_id)
    context = StepContext(now or get_current_time(), SystemRandom())
    step = GameStep(locked_chat, game, load_state(game), context)
    engine.apply_overdue_deadline(step.rules, step.state, context)
    return step


def save_step(step: GameStep) -> None:
    """Store a changed state, and send each member their own view after the commit."""
    game, state = step.game, step.state
    new_state = state.model_dump(mode="json")
    if new_state == game.state:
        return
    has_advanced = state.step != game.state.get("step")
    game.state = new_state
    game.version += 1
    _publish_snapshots(step)
    _enqueue_jobs(step)
    if state.is_over and game.ended_at is None:
        _close_game(step)
    elif has_advanced and _is_single_player_turn(state):
        enqueue_job(
            TURN_REMINDER_JOB,
            {"game_id": str(game.id), "step": state.step},
            due_at=step.context.now + TURN_REMINDER_DELAY,
        )


def _is_single_player_turn(state: GameState) -> bool:
    """Return whether the step waits for one player while the others can only watch."""
    pending_ids = state.get_pending_player_ids()
    return state.phase is Phase.ANSWERING and len(pending_ids) == 1 and len(state.players) > 1


def _publish_snapshots(step: GameStep) -> None:
    chat, state = step.locked_chat.chat, step.state
    # Members who are not players share a snapshot, which keeps a large chat's cost low.
    audiences: dict[tuple[UUID | None, bool], list[UUID]] = {}
    for member_id in step.locked_chat.member_ids:
        player_id = member_id if state.find_player(str(member_id)) else None
        audience_key = (player_id, can_end_game(chat, state, member_id))
        audiences.setdefault(audience_key, []).append(member_id)
    players = describe_players(state)
    for member_ids in audiences.values():
        snapshot = build_snapshot(chat, step.game, state, players, member_ids[0])
        GAME_STATE.emit_after_commit(member_ids, snapshot)


def _enqueue_jobs(step: GameStep) -> None:
    game, state = step.game, step.state
    payload = {"game_id": str(game.id), "chat_id": str(game.chat_id)}
    due_at = engine.get_due_time(state)
    if due_at is not None and due_at != game.due_at:
        enqueue_job(DEADLINE_JOB, {**payload, "due_at": due_at.isoformat()}, due_at=due_at)
    game.due_at = due_at
    for request in step.context.host_requests:
        enqueue_job(
            HOSTING_JOB, {**payload, "request": request, "round": state.round, "step": state.step}
        )


def _close_game(step: GameStep) -> None:
    game, state = step.game, step.state
    game.ended_at = step.context.now
    game.prompt_ids = game.prompt_ids[: step.rules.get_prompt_count(state.round)]
    if state.phase is Phase.FINISHED:
        record_results(game, state)
        announcements.post_results(step.locked_chat, game)
