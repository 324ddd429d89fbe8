"""The games section of an account's data export."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.database import db
from emcee_server.games.models import Game
from emcee_server.games.rules.interface import Choice, PlayerReference
from emcee_server.games.rules.registry import RULES_BY_TYPE
from emcee_server.games.rules.state import GameState
from emcee_server.games.steps import load_state, select_player_games
from emcee_server.games.titles import GAME_TITLES
from emcee_server.messages.author_labels import DELETED_USER_LABEL


def list_game_answers(user_id: UUID) -> list[dict[str, object]]:
    """Return the user's score, stored texts and stored choices in each game, oldest first."""
    games = db.session.scalars(select_player_games(user_id).order_by(Game.created_at)).all()
    states = [load_state(game) for game in games]
    names_by_id = _load_player_names(states)
    return [
        _build_row(game, state, str(user_id), names_by_id)
        for game, state in zip(games, states, strict=True)
    ]


def _load_player_names(states: Iterable[GameState]) -> dict[str, str]:
    user_ids = {UUID(player.id) for state in states for player in state.players}
    query = select(User.id, User.display_name).where(
        User.id.in_(user_ids), User.deletion_requested_at.is_(None)
    )
    return {str(row.id): row.display_name for row in db.session.execute(query)}


def _build_row(
    game: Game, state: GameState, player_id: str, names_by_id: Mapping[str, str]
) -> dict[str, object]:
    rules = RULES_BY_TYPE[game.type]
    choices = rules.list_player_choices(state, player_id)
    return {
        "chat_id": game.chat_id,
        "type": game.type,
        "title": GAME_TITLES[game.type],
        "created_at": game.created_at,
        "score": state.get_scores()[player_id],
        "texts": rules.list_player_texts(state, player_id),
        "choices": [_serialize_choice(choice, names_by_id) for choice in choices],
    }


def _serialize_choice(choice: Choice, names_by_id: Mapping[str, str]) -> dict[str, object]:
    answer = choice.answer
    if isinstance(answer, PlayerReference):
        answer = names_by_id.get(answer.player_id, DELETED_USER_LABEL)
    return {"round": choice.round, "question": choice.question, "answer": answer}
