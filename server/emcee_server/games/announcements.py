"""What a game posts to its chat's thread and pushes to its members."""

from uuid import UUID

from emcee_server.chats.locking import LockedChat
from emcee_server.games.models import Game
from emcee_server.games.rules.state import GameState, Phase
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
        _create_notification(locked_chat, game, f"{title} is starting. Tap to join.", creator_id),
    )


def post_results(locked_chat: LockedChat, game: Game) -> None:
    text = f"{GAME_TITLES[game.type]}: final scores"
    card = {"type": "gameResult", "id": str(game.id)}
    post_message(locked_chat, Message(kind=MessageKind.GAME, text=text, card=card))


def notify_turn(locked_chat: LockedChat, game: Game, state: GameState) -> None:
    """Push to the players of a step that waits for them while the others can only watch."""
    pending_ids = state.get_pending_player_ids()
    if state.phase is Phase.ANSWERING and len(pending_ids) == 1 and len(state.players) > 1:
        body = f"It’s your turn in {GAME_TITLES[game.type]}."
        notify_users(map(UUID, pending_ids), _create_notification(locked_chat, game, body, None))


def _create_notification(
    locked_chat: LockedChat, game: Game, body: str, sender_id: UUID | None
) -> Notification:
    return Notification(
        category=NotificationCategory.GAMES,
        title=locked_chat.chat.name,
        body=body,
        route=f"/chats/{game.chat_id}/games/{game.id}",
        collapse_key=f"game:{game.id}",
        sender_id=sender_id,
        chat_id=game.chat_id,
    )
