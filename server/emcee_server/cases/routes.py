from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.cases import service
from emcee_server.cases.models import Case
from emcee_server.cases.schemas import CaseSchema, CaseStatementSchema, OpenCaseSchema
from emcee_server.chats.access import get_chat_for_member
from emcee_server.chats.locking import lock_chat_for_member

blueprint = create_blueprint("cases")


@blueprint.get("/chats/<uuid:chat_id>/open-case")
@blueprint.response(200, OpenCaseSchema)
def get_open_case(chat_id: UUID) -> dict[str, Case | None]:
    """Return the chat's open case, if it has one."""
    return {"case": service.find_open_case(get_chat_for_member(chat_id, get_current_user_id()).id)}


@blueprint.get("/chats/<uuid:chat_id>/cases/<uuid:case_id>")
@blueprint.response(200, CaseSchema)
def get_case(chat_id: UUID, case_id: UUID) -> Case:
    """Return a case with its sides."""
    return service.get_case(get_chat_for_member(chat_id, get_current_user_id()).id, case_id)


@blueprint.put("/chats/<uuid:chat_id>/cases/<uuid:case_id>/side")
@blueprint.arguments(CaseStatementSchema)
@blueprint.response(204)
def give_side(body: dict[str, Any], chat_id: UUID, case_id: UUID) -> None:
    """Give or replace the caller's side."""
    user_id = get_current_user_id()
    locked_chat = lock_chat_for_member(chat_id, user_id)
    service.give_side(locked_chat, service.get_case(chat_id, case_id), user_id, body["statement"])


@blueprint.delete("/chats/<uuid:chat_id>/cases/<uuid:case_id>/side")
@blueprint.response(204)
def leave_case(chat_id: UUID, case_id: UUID) -> None:
    """Stop being a party to the case."""
    user_id = get_current_user_id()
    locked_chat = lock_chat_for_member(chat_id, user_id)
    service.leave_case(locked_chat, service.get_case(chat_id, case_id), user_id)


@blueprint.post("/chats/<uuid:chat_id>/cases/<uuid:case_id>/withdraw")
@blueprint.response(204)
def withdraw_case(chat_id: UUID, case_id: UUID) -> None:
    """Close the case without a ruling."""
    user_id = get_current_user_id()
    locked_chat = lock_chat_for_member(chat_id, user_id)
    service.withdraw_case(locked_chat, service.get_case(chat_id, case_id), user_id)
