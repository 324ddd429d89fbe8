from uuid import UUID

from sqlalchemy import select

from emcee_server.coparenting.models import MessageRewrite
from emcee_server.coparenting.schemas import MessageRewriteSchema
from emcee_server.database import db
from emcee_server.messages.models import Message
from emcee_server.realtime import define_server_event

REWRITE_NEW = define_server_event("rewrite:new", MessageRewriteSchema)


def store_rewrite(message: Message, author_id: UUID, rewritten_from: str) -> None:
    rewrite = MessageRewrite(
        message_id=message.id,
        chat_id=message.chat_id,
        author_id=author_id,
        rewritten_from=rewritten_from,
    )
    db.session.add(rewrite)
    REWRITE_NEW.emit_after_commit([author_id], rewrite)


def list_own_rewrites(chat_id: UUID, author_id: UUID) -> list[MessageRewrite]:
    query = select(MessageRewrite).filter_by(author_id=author_id, chat_id=chat_id)
    return list(db.session.scalars(query))
