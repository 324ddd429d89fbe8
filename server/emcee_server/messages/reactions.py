"""Emoji reactions. Adding and removing are idempotent, so a retry is safe."""

from uuid import UUID

from emcee_server.chats.locking import LockedChat
from emcee_server.errors import ConflictError
from emcee_server.messages.models import Message, Reaction
from emcee_server.messages.service import get_message, publish_message_change

MAX_REACTIONS_PER_MEMBER = 6


def add_reaction(locked_chat: LockedChat, user_id: UUID, message_id: UUID, emoji: str) -> Message:
    message = get_message(locked_chat.chat.id, message_id)
    if message.is_deleted or message.system_event is not None:
        raise ConflictError("reaction_not_allowed", f"Message {message_id} takes no reactions.")
    own_emojis = [reaction.emoji for reaction in message.reactions if reaction.user_id == user_id]
    if emoji in own_emojis:
        return message
    if len(own_emojis) >= MAX_REACTIONS_PER_MEMBER:
        raise ConflictError(
            "too_many_reactions",
            f"A member can add at most {MAX_REACTIONS_PER_MEMBER} reactions to a message.",
            {"limit": MAX_REACTIONS_PER_MEMBER},
        )
    message.reactions.append(Reaction(user_id=user_id, emoji=emoji))
    publish_message_change(locked_chat, message)
    return message


def remove_reaction(
    locked_chat: LockedChat, user_id: UUID, message_id: UUID, emoji: str
) -> Message:
    message = get_message(locked_chat.chat.id, message_id)
    for reaction in message.reactions:
        if reaction.user_id == user_id and reaction.emoji == emoji:
            message.reactions.remove(reaction)
            publish_message_change(locked_chat, message)
            break
    return message
