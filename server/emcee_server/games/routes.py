from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_chat_for_member
from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.games import service
from emcee_server.games.leaderboard import list_leaderboard_entries
from emcee_server.games.schemas import (
    ActiveGameSchema,
    GameSchema,
    LeaderboardSchema,
    NewGameSchema,
)
from emcee_server.games.snapshots import Snapshot

blueprint = create_blueprint("games")


@blueprint.post("/chats/<uuid:chat_id>/games")
@blueprint.arguments(NewGameSchema)
@blueprint.response(201, GameSchema)
def create_game(body: dict[str, Any], chat_id: UUID) -> Snapshot:
    """Open a game's lobby, with the caller as its first player."""
    user_id = get_current_user_id()
    locked_chat = lock_chat_for_member(chat_id, user_id)
    return service.create_game(locked_chat, user_id, game_type=body.pop("type"), **body)


@blueprint.get("/chats/<uuid:chat_id>/active-game")
@blueprint.response(200, ActiveGameSchema)
def get_active_game(chat_id: UUID) -> dict[str, Any]:
    """Return the chat's game that is not over, if it has one."""
    return {"game": service.read_active_game(chat_id, get_current_user_id())}


@blueprint.get("/chats/<uuid:chat_id>/games/<uuid:game_id>")
@blueprint.response(200, GameSchema)
def get_game(chat_id: UUID, game_id: UUID) -> Snapshot:
    """Return the game as the caller may see it."""
    return service.read_game(chat_id, game_id, get_current_user_id())


@blueprint.post("/chats/<uuid:chat_id>/games/<uuid:game_id>/start")
@blueprint.response(200, GameSchema)
def start_game(chat_id: UUID, game_id: UUID) -> Snapshot:
    """Start the first round. Any player in the lobby can."""
    return service.start_game(chat_id, game_id, get_current_user_id())


@blueprint.post("/chats/<uuid:chat_id>/games/<uuid:game_id>/leave")
@blueprint.response(200, GameSchema)
def leave_game(chat_id: UUID, game_id: UUID) -> Snapshot:
    """Stop playing. The caller keeps their score and can return with `game:join`."""
    return service.leave_game(chat_id, game_id, get_current_user_id())


@blueprint.post("/chats/<uuid:chat_id>/games/<uuid:game_id>/end")
@blueprint.response(200, GameSchema)
def end_game(chat_id: UUID, game_id: UUID) -> Snapshot:
    """End the game for everyone, with the scores so far."""
    return service.end_game(chat_id, game_id, get_current_user_id())


@blueprint.get("/chats/<uuid:chat_id>/leaderboard")
@blueprint.response(200, LeaderboardSchema)
def get_leaderboard(chat_id: UUID) -> dict[str, Any]:
    """Return the members who have finished a game, most wins first."""
    get_chat_for_member(chat_id, get_current_user_id())
    return {"entries": list_leaderboard_entries(chat_id)}
