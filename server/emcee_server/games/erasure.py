"""Removes what a user wrote in games, when their account is erased."""

from uuid import UUID

from sqlalchemy import select

from emcee_server.chats.locking import lock_chat
from emcee_server.chats.models import Membership
from emcee_server.database import db
from emcee_server.games.models import Game
from emcee_server.games.steps import begin_step, save_step


def erase_game_texts(user_id: UUID) -> None:
    games = db.session.execute(
        select(Game.chat_id, Game.id)
        .join(Membership, Membership.chat_id == Game.chat_id)
        .where(
            Membership.user_id == user_id,
            Game.state.contains({"players": [{"id": str(user_id)}]}),
        )
        .order_by(Game.chat_id)
    ).all()
    for chat_id, game_id in games:
        step = begin_step(lock_chat(chat_id), game_id)
        step.state.host_comment = None
        step.rules.erase_player_texts(step.state, str(user_id))
        save_step(step)
