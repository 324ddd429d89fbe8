from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_chat_for_member, get_readable_membership
from emcee_server.chats.models import Chat, RoomType
from emcee_server.coparenting.heat_check import HeatCheckResult, check_draft
from emcee_server.coparenting.models import MessageRewrite
from emcee_server.coparenting.record import ChatRecord, export_record
from emcee_server.coparenting.rewrites import list_own_rewrites
from emcee_server.coparenting.schemas import (
    ChatRecordSchema,
    HeatCheckRequestSchema,
    HeatCheckResultSchema,
    MessageRewriteSchema,
)
from emcee_server.database import db
from emcee_server.errors import ConflictError
from emcee_server.model_client.slot import model_client_slot
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("coparenting")


@blueprint.post("/chats/<uuid:chat_id>/heat-checks")
@blueprint.arguments(HeatCheckRequestSchema)
@blueprint.response(200, HeatCheckResultSchema)
def check_heat(body: dict[str, Any], chat_id: UUID) -> HeatCheckResult:
    """Classify a draft. Nothing is stored, and no quota is used."""
    user_id = get_current_user_id()
    _require_coparenting(get_chat_for_member(chat_id, user_id))
    enforce_rate_limit("60 per 10 minutes", "heat_check", user_id)
    db.session.commit()
    return check_draft(model_client_slot.get(), body["draft"])


@blueprint.get("/chats/<uuid:chat_id>/rewrites")
@blueprint.response(200, MessageRewriteSchema(many=True))
def list_rewrites(chat_id: UUID) -> list[MessageRewrite]:
    """Return the original drafts of the caller's own rewritten messages."""
    viewer = get_readable_membership(chat_id, get_current_user_id())
    return list_own_rewrites(viewer.chat_id, viewer.user_id)


@blueprint.get("/chats/<uuid:chat_id>/record")
@blueprint.response(200, ChatRecordSchema)
def get_record(chat_id: UUID) -> ChatRecord:
    """Export the thread. A former member gets the part that they can still read."""
    viewer = get_readable_membership(chat_id, get_current_user_id())
    _require_coparenting(viewer.chat)
    enforce_rate_limit("20 per hour", "record_export", viewer.user_id)
    return export_record(viewer)


def _require_coparenting(chat: Chat) -> None:
    if chat.room_type is not RoomType.COPARENTING:
        raise ConflictError("not_coparenting", f"Chat {chat.id} is not a Co-Parenting chat.")
