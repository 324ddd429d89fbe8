from uuid import UUID

from sqlalchemy import delete

from emcee_server.action_cards.models import ActionCard
from emcee_server.chats.locking import LockedChat
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.signals import message_erasing


@message_erasing.connect
def delete_action_card(locked_chat: LockedChat, message: Message) -> None:
    if message.card is not None and message.card["type"] == "action":
        db.session.execute(delete(ActionCard).filter_by(id=UUID(message.card["id"])))
