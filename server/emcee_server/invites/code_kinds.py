"""Tells what a typed code opens, since the codes of chats, plans and friends look alike."""

from enum import StrEnum

from emcee_server.errors import NotFoundError
from emcee_server.friends.links import find_link_owner
from emcee_server.invites.service import find_invite


class CodeKind(StrEnum):
    CHAT = "chat"
    PLAN = "plan"
    FRIEND = "friend"


def get_code_kind(typed_code: str) -> CodeKind:
    if invite := find_invite(typed_code):
        return CodeKind.CHAT if invite.plan_id is None else CodeKind.PLAN
    if find_link_owner(typed_code):
        return CodeKind.FRIEND
    raise NotFoundError("link_code_not_found", "No invite or friend link has this code.")
