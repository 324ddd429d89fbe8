"""The all-time wins of a chat's members."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import RowMapping, func, select

from emcee_server.accounts.models import User
from emcee_server.chats.access import list_member_ids
from emcee_server.database import db
from emcee_server.games.models import Game, GameResult
from emcee_server.games.rules.state import GameState


def record_results(game: Game, state: GameState) -> None:
    """Every player in first place wins. A game played alone does not count."""
    if len(state.players) < 2:
        return
    ranks = state.get_ranks()
    winner_ids = {
        UUID(player.id) for player in state.players if ranks[player.id] == 1 and player.score > 0
    }
    # An account can be erased between joining a game and its end.
    user_ids = db.session.scalars(select(User.id).where(User.id.in_(map(UUID, ranks)))).all()
    db.session.add_all(
        GameResult(game_id=game.id, user_id=user_id, is_winner=user_id in winner_ids)
        for user_id in user_ids
    )


def list_leaderboard_entries(chat_id: UUID) -> Sequence[RowMapping]:
    win_count = func.count().filter(GameResult.is_winner).label("win_count")
    game_count = func.count().label("game_count")
    query = (
        select(User.id, User.display_name, User.avatar_url, win_count, game_count)
        .join(GameResult, GameResult.user_id == User.id)
        .join(Game, Game.id == GameResult.game_id)
        .where(Game.chat_id == chat_id, User.id.in_(list_member_ids(chat_id)))
        .group_by(User.id)
        .order_by(win_count.desc(), game_count, User.display_name)
    )
    return db.session.execute(query).mappings().all()
