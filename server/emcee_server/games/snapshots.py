"""Builds what a member may see of a game. Only this and the data export send game state."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from emcee_server.accounts.models import User
from emcee_server.chats.models import Chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.games.models import Game
from emcee_server.games.rules import engine
from emcee_server.games.rules.registry import RULES_BY_TYPE
from emcee_server.games.rules.state import GameState, Phase, Player

Snapshot = dict[str, Any]

_SELECT_PROFILES = select(User.id, User.display_name, User.avatar_url).where(
    User.id.in_(bindparam("user_ids")), User.deletion_requested_at.is_(None)
)


def can_end_game(chat: Chat, state: GameState, user_id: UUID) -> bool:
    """The chat's owner and the longest-standing player can, or anyone if no player is left."""
    present_ids = state.get_present_player_ids()
    return user_id == chat.owner_id or not present_ids or present_ids[0] == str(user_id)


def describe_players(state: GameState) -> list[dict[str, Any]]:
    """Return the part of a snapshot that is the same for every viewer."""
    user_ids = [UUID(player.id) for player in state.players]
    rows = db.session.execute(_SELECT_PROFILES, {"user_ids": user_ids})
    profiles = {str(row.id): row for row in rows}
    ranks = state.get_ranks()
    pending_ids = state.get_pending_player_ids()
    return [
        {
            "id": player.id,
            "display_name": profiles[player.id].display_name if player.id in profiles else "",
            "avatar_url": profiles[player.id].avatar_url if player.id in profiles else None,
            "score": player.score,
            "round_points": state.round_points.get(player.id, 0),
            "rank": ranks[player.id],
            "status": _get_player_status(state, player),
            "is_pending": player.id in pending_ids,
            "has_acted": player.id in state.acted_player_ids,
        }
        for player in state.players
    ]


def build_snapshot(
    chat: Chat, game: Game, state: GameState, players: list[dict[str, Any]], viewer_id: UUID
) -> Snapshot:
    rules = RULES_BY_TYPE[game.type]
    player = state.find_player(str(viewer_id))
    view = (
        None
        if state.phase is Phase.ABANDONED
        else rules.build_player_view(state, player.id if player else None)
    )
    return {
        "id": game.id,
        "chat_id": game.chat_id,
        "type": game.type,
        "topic": game.topic,
        "version": game.version,
        "state": state.phase,
        "round": state.round,
        "rounds": state.rounds,
        "step": state.step,
        "timer_seconds": state.timer_seconds,
        "server_time": get_current_time(),
        "phase_started_at": state.phase_started_at,
        "deadline_at": state.deadline_at,
        "is_paused": state.is_paused,
        "min_players": rules.min_players,
        "can_join": engine.can_join_game(rules, state, str(viewer_id)),
        "can_end": not state.is_over and can_end_game(chat, state, viewer_id),
        "host_comment": state.host_comment,
        "players": players,
        "views": {} if view is None else {game.type.value: view},
    }


def _get_player_status(state: GameState, player: Player) -> str:
    if player.has_left:
        return "left"
    is_late = bool(state.round_player_ids) and player.id not in state.round_player_ids
    return "waiting" if is_late else "playing"
