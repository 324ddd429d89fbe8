"""What a game posts to its chat's thread and pushes to its members."""

from uuid import UUID

from emcee_server.chats.locking import LockedChat
from emcee_server.chats.models import Chat
from emcee_server.database import db
from emcee_server.games.models import Game
from emcee_server.games.rules.state import GameState
from emcee_server.games.titles import GAME_TITLES
from emcee_server.messages.models import Message, MessageKind
from emcee_server.messages.service import post_message
from emcee_server.push.service import Notification, NotificationCategory, notify_users


def announce_game(locked_chat: LockedChat, game: Game, creator_id: UUID) -> None:
    title = GAME_TITLES[game.type]
    card = {"type": "game", "id": str(game.id)}
    post_message(
        locked_chat, Message(kind=MessageKind.GAME, author_id=creator_id, text=title, card=card)
    )
    notify_users(
        [member_id for member_id in locked_chat.member_ids if member_id != creator_id],
        _create_notification(
            locked_chat.chat, game, f"{title} is starting. Tap to join.", creator_id
        ),
    )


def post_results(locked_chat: LockedChat, game: Game) -> None:
    text = f"{GAME_TITLES[game.type]}: final scores"
    card = {"type": "gameResult", "id": str(game.id)}
    post_message(locked_chat, Message(kind=MessageKind.GAME, text=text, card=card))


def notify_unanswered_turn(game: Game, state: GameState) -> None:
    chat = db.session.get_one(Chat, game.chat_id)
    body = f"It’s your turn in {GAME_TITLES[game.type]}."
    notify_users(
        map(UUID, state.get_pending_player_ids()), _create_notification(chat, game, body, None)
    )


def _create_notification(chat: Chat, game: Game, body: str, sender_id: UUID | None) -> Notification:
    return Notification(
        category=NotificationCategory.GAMES,
        title=chat.name,
        body=body,
        route=f"/chats/{game.chat_id}/games/{game.id}",
        collapse_key=f"game:{game.id}",
        sender_id=sender_id,
        chat_id=game.chat_id,
    )
