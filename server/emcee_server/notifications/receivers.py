from emcee_server.chats.locking import LockedChat
from emcee_server.messages.models import Message
from emcee_server.messages.signals import message_completed
from emcee_server.notifications.requested_replies import schedule_requester_push


@message_completed.connect
def push_completed_reply(locked_chat: LockedChat, message: Message) -> None:
    schedule_requester_push(message)
