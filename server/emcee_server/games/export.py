"""The games section of an account's data export."""

from uuid import UUID

from emcee_server.database import db
from emcee_server.games.models import Game
from emcee_server.games.rules.registry import RULES_BY_TYPE
from emcee_server.games.steps import load_state, select_player_games


def list_game_answers(user_id: UUID) -> list[dict[str, object]]:
    """Return the user's score and stored texts in each game that they played, oldest first."""
    games = db.session.scalars(select_player_games(user_id).order_by(Game.created_at))
    return [_build_row(game, str(user_id)) for game in games]


def _build_row(game: Game, player_id: str) -> dict[str, object]:
    state = load_state(game)
    return {
        "chat_id": game.chat_id,
        "type": game.type,
        "created_at": game.created_at,
        "score": state.get_scores()[player_id],
        "texts": RULES_BY_TYPE[game.type].list_player_texts(state, player_id),
    }
