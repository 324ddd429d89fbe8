from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.moderation import service
from emcee_server.moderation.schemas import NewReportSchema

blueprint = create_blueprint("moderation")


@blueprint.post("/chats/<uuid:chat_id>/messages/<uuid:message_id>/reports")
@blueprint.arguments(NewReportSchema)
@blueprint.response(204)
def report_message(body: dict[str, Any], chat_id: UUID, message_id: UUID) -> None:
    """Report a message to the operator."""
    service.report_message(service.Complaint(get_current_user_id(), **body), chat_id, message_id)


@blueprint.post("/chats/<uuid:chat_id>/cases/<uuid:case_id>/sides/<uuid:user_id>/reports")
@blueprint.arguments(NewReportSchema)
@blueprint.response(204)
def report_side(body: dict[str, Any], chat_id: UUID, case_id: UUID, user_id: UUID) -> None:
    """Report a party's side in a Settle It case to the operator."""
    service.report_side(service.Complaint(get_current_user_id(), **body), chat_id, case_id, user_id)


@blueprint.post("/users/<uuid:user_id>/reports")
@blueprint.arguments(NewReportSchema)
@blueprint.response(204)
def report_user(body: dict[str, Any], user_id: UUID) -> None:
    """Report a user to the operator."""
    service.report_user(service.Complaint(get_current_user_id(), **body), user_id)
