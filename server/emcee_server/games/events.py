from typing import Any

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.games import service
from emcee_server.games.rules.state import Action
from emcee_server.games.schemas import GameReferenceSchema, GameSchema, GameSubmissionSchema
from emcee_server.games.snapshots import Snapshot
from emcee_server.realtime import handle_client_event


@handle_client_event("game:join", GameReferenceSchema, GameSchema)
def join_game(payload: dict[str, Any]) -> Snapshot:
    user_id = get_current_user_id()
    chat_id = service.get_game_chat_id(payload["game_id"], user_id)
    return service.join_game(chat_id, payload["game_id"], user_id)


# The payload's step decides whether an action is an answer or a vote.
@handle_client_event("game:answer", GameSubmissionSchema, GameSchema)
@handle_client_event("game:vote", GameSubmissionSchema, GameSchema)
def submit_action(payload: dict[str, Any]) -> Snapshot:
    user_id = get_current_user_id()
    return service.submit_action(
        service.get_game_chat_id(payload["game_id"], user_id),
        payload["game_id"],
        user_id,
        Action(**payload["action"]),
        payload["step"],
        payload["client_id"],
    )
