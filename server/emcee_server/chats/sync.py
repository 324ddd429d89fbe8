"""What a client needs to find out that its copy of a chat is stale."""

from uuid import UUID

from sqlalchemy import select

from emcee_server.chats.access import CAN_READ
from emcee_server.chats.models import Chat, Membership, SyncEpoch
from emcee_server.database import db

INITIAL_SYNC_EPOCH = "initial"


def get_sync_epoch() -> str:
    epoch_id = db.session.scalar(select(SyncEpoch.id).order_by(SyncEpoch.created_at.desc()))
    return str(epoch_id or INITIAL_SYNC_EPOCH)


def list_chat_versions(user_id: UUID) -> list[dict[str, object]]:
    rows = db.session.execute(
        select(Membership.chat_id, Chat.thread_version)
        .join(Membership.chat)
        .where(Membership.user_id == user_id, CAN_READ)
    )
    return [dict(row) for row in rows.mappings()]
