"""Removes what a user wrote in games, when their account is erased."""

from uuid import UUID

from emcee_server.chats.locking import lock_chat
from emcee_server.database import db
from emcee_server.games.models import Game
from emcee_server.games.steps import begin_step, save_step, select_player_games


def erase_game_texts(user_id: UUID) -> None:
    query = select_player_games(user_id).with_only_columns(Game.chat_id, Game.id)
    for chat_id, game_id in db.session.execute(query.order_by(Game.chat_id)).all():
        step = begin_step(lock_chat(chat_id), game_id)
        step.state.host_comment = None
        step.rules.erase_player_texts(step.state, str(user_id))
        save_step(step)
