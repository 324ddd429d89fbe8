from uuid import UUID

from emcee_server.accounts.models import User
from emcee_server.accounts.signals import account_erasing
from emcee_server.chats.locking import LockedChat
from emcee_server.chats.signals import member_left
from emcee_server.games.erasure import erase_game_texts
from emcee_server.games.rules import engine
from emcee_server.games.steps import begin_step, find_active_game, save_step


@member_left.connect
def remove_departed_player(locked_chat: LockedChat, user_id: UUID, **_: object) -> None:
    game = find_active_game(locked_chat.chat.id)
    if game is not None:
        step = begin_step(locked_chat, game.id)
        engine.leave_game(step.rules, step.state, str(user_id), step.context)
        save_step(step)


@account_erasing.connect
def erase_texts_of_user(user: User) -> None:
    erase_game_texts(user.id)
