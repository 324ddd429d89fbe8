"""Reactions and a quoted reply in the demo's conversations."""

from sqlalchemy import select

from dev.seed.demo import Demo
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.messages.reactions import add_reaction

_CHAT_NAME = "Friday crew"
# The start of a message's text, with each member's reaction to it.
_REACTIONS = {
    "I finally handed in": [("Sam", "🎉"), ("Noor", "🎉"), ("Theo", "❤️")],
    "Noor wants to keep going": [("Noor", "🙌"), ("Theo", "🙌"), ("Ines", "🙌"), ("Sam", "🎲")],
}


def add_demo_data(demo: Demo) -> None:
    locked_chat = demo.chats[_CHAT_NAME]

    def find_message(text_start: str) -> Message:
        query = select(Message).filter_by(chat_id=locked_chat.chat.id)
        return db.session.scalars(query.where(Message.text.startswith(text_start))).one()

    find_message("Only if it's indoors").reply_to = find_message("Can we do something after")
    for text_start, reactions in _REACTIONS.items():
        for name, emoji in reactions:
            add_reaction(locked_chat, demo.users[name].id, find_message(text_start).id, emoji)
