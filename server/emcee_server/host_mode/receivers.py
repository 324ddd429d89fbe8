from sqlalchemy import delete

from emcee_server.chats.locking import LockedChat
from emcee_server.database import db
from emcee_server.host_mode.models import HostModeResult
from emcee_server.messages.models import Message
from emcee_server.messages.signals import message_erasing


@message_erasing.connect
def delete_result(locked_chat: LockedChat, message: Message) -> None:
    db.session.execute(delete(HostModeResult).where(HostModeResult.message_id == message.id))
