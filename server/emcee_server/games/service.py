"""What a member can do with a game. Each function returns the caller's own snapshot."""

from collections.abc import Callable
from random import SystemRandom
from uuid import UUID

from sqlalchemy import select

from emcee_server.chats.access import IS_ACTIVE, get_chat_for_member
from emcee_server.chats.locking import LockedChat, lock_chat_for_member
from emcee_server.chats.models import Membership, RoomType
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import ConflictError, ForbiddenError
from emcee_server.games.announcements import announce_game
from emcee_server.games.models import Game
from emcee_server.games.pack_loader import draw_prompts, find_pack_topic
from emcee_server.games.rules import engine
from emcee_server.games.rules.registry import RULES_BY_TYPE
from emcee_server.games.rules.state import Action, GameType, RuleViolationError, StepContext
from emcee_server.games.rules.trivia import request_written_questions
from emcee_server.games.snapshots import Snapshot, build_snapshot, can_end_game, describe_players
from emcee_server.games.steps import (
    GameNotFoundError,
    GameStep,
    begin_step,
    find_active_game,
    get_game,
    load_state,
    save_step,
)
from emcee_server.rate_limits import enforce_rate_limit

DEFAULT_TIMER_SECONDS = 30
PROMPT_HISTORY_GAME_COUNT = 1000


def create_game(
    locked_chat: LockedChat,
    user_id: UUID,
    client_id: UUID,
    game_type: GameType,
    rounds: int,
    timer_seconds: int = DEFAULT_TIMER_SECONDS,
    topic: str | None = None,
) -> Snapshot:
    """Open a lobby with `user_id` in it, or return the game stored under `client_id`."""
    chat = locked_chat.chat
    stored_id = db.session.scalar(select(Game.id).filter_by(chat_id=chat.id, client_id=client_id))
    if stored_id is not None:
        return read_game(chat.id, stored_id, user_id)
    if game_type is GameType.COURT and chat.room_type is RoomType.RELATIONSHIPS:
        raise ForbiddenError("game_not_offered", "A Relationships chat has no Judge's Court.")
    _require_no_active_game(locked_chat)
    enforce_rate_limit("60 per hour", "create_game", user_id)

    rules = RULES_BY_TYPE[game_type]
    context = StepContext(get_current_time(), SystemRandom())
    topic = (find_pack_topic(topic) or topic) if game_type is GameType.TRIVIA else None
    prompts = draw_prompts(
        game_type,
        topic,
        rules.get_prompt_count(rounds),
        _list_shown_prompt_ids(chat.id),
        context.random,
    )
    state = rules.create_state(rounds, timer_seconds, list(prompts.values()), context.now)
    engine.join_game(rules, state, str(user_id), context)
    if topic and not find_pack_topic(topic):
        request_written_questions(state, context)

    game = Game(
        chat_id=chat.id,
        client_id=client_id,
        type=game_type,
        topic=topic,
        state={},
        prompt_ids=list(prompts),
    )
    db.session.add(game)
    db.session.flush()
    step = GameStep(locked_chat, game, state, context)
    save_step(step)
    announce_game(locked_chat, game, user_id)
    return step.build_snapshot(user_id)


def read_game(chat_id: UUID, game_id: UUID, user_id: UUID) -> Snapshot:
    """Lock the game only if it has an overdue deadline to apply."""
    chat = get_chat_for_member(chat_id, user_id)
    game = get_game(chat_id, game_id)
    if game.due_at is not None and game.due_at <= get_current_time():
        return _change_game(chat_id, game_id, user_id, lambda step: None)
    state = load_state(game)
    return build_snapshot(chat, game, state, describe_players(state), user_id)


def read_active_game(chat_id: UUID, user_id: UUID) -> Snapshot | None:
    get_chat_for_member(chat_id, user_id)
    game = find_active_game(chat_id)
    if game is None:
        return None
    snapshot = read_game(chat_id, game.id, user_id)
    return snapshot if game.ended_at is None else None


def get_game_chat_id(game_id: UUID, user_id: UUID) -> UUID:
    chat_id = db.session.scalar(
        select(Game.chat_id)
        .join(Membership, Membership.chat_id == Game.chat_id)
        .where(Game.id == game_id, Membership.user_id == user_id, IS_ACTIVE)
    )
    if chat_id is None:
        raise GameNotFoundError(game_id)
    return chat_id


def join_game(chat_id: UUID, game_id: UUID, user_id: UUID) -> Snapshot:
    def add_player(step: GameStep) -> None:
        engine.join_game(step.rules, step.state, str(user_id), step.context)

    return _change_game(chat_id, game_id, user_id, add_player)


def leave_game(chat_id: UUID, game_id: UUID, user_id: UUID) -> Snapshot:
    def remove_player(step: GameStep) -> None:
        engine.leave_game(step.rules, step.state, str(user_id), step.context)

    return _change_game(chat_id, game_id, user_id, remove_player)


def start_game(chat_id: UUID, game_id: UUID, user_id: UUID) -> Snapshot:
    def leave_lobby(step: GameStep) -> None:
        engine.start_game(step.rules, step.state, str(user_id), step.context)

    return _change_game(chat_id, game_id, user_id, leave_lobby)


def end_game(chat_id: UUID, game_id: UUID, user_id: UUID) -> Snapshot:
    def stop_early(step: GameStep) -> None:
        if not can_end_game(step.locked_chat.chat, step.state, user_id):
            raise ForbiddenError("game_end_forbidden", f"The caller cannot end game {game_id}.")
        engine.end_game(step.state, step.context)

    return _change_game(chat_id, game_id, user_id, stop_early)


def submit_action(
    chat_id: UUID, game_id: UUID, user_id: UUID, action: Action, step_number: int, client_id: UUID
) -> Snapshot:
    def apply_action(step: GameStep) -> None:
        engine.submit_action(
            step.rules,
            step.state,
            str(user_id),
            action,
            step.context,
            step=step_number,
            client_id=str(client_id),
        )

    return _change_game(chat_id, game_id, user_id, apply_action)


def _change_game(
    chat_id: UUID, game_id: UUID, user_id: UUID, apply_change: Callable[[GameStep], None]
) -> Snapshot:
    step = begin_step(lock_chat_for_member(chat_id, user_id), game_id)
    try:
        apply_change(step)
    except RuleViolationError as error:
        raise ConflictError(error.code, error.message) from error
    save_step(step)
    return step.build_snapshot(user_id)


def _require_no_active_game(locked_chat: LockedChat) -> None:
    """End an active game that is overdue for abandonment, or that every player has left."""
    game = find_active_game(locked_chat.chat.id)
    if game is None:
        return
    step = begin_step(locked_chat, game.id)
    if not step.state.is_over and step.state.get_present_player_ids():
        raise ConflictError("game_in_progress", f"Game {game.id} is active in this chat.")
    engine.end_game(step.state, step.context)
    save_step(step)


def _list_shown_prompt_ids(chat_id: UUID) -> list[str]:
    """Return the ids of the prompts that the chat has seen, oldest first."""
    id_lists = db.session.scalars(
        select(Game.prompt_ids)
        .filter_by(chat_id=chat_id)
        .order_by(Game.created_at.desc())
        .limit(PROMPT_HISTORY_GAME_COUNT)
    ).all()
    return [prompt_id for prompt_ids in reversed(id_lists) for prompt_id in prompt_ids]
