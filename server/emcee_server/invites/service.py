"""Creating invites and looking them up by code, for chats and plans alike."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update

from emcee_server.chats.members import MAX_MEMBER_COUNT
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import GoneError, NotFoundError
from emcee_server.invites.models import Invite
from emcee_server.link_codes import generate_code, normalize_code

INVITE_LIFETIME = timedelta(days=7)
DEFAULT_MAX_USES = MAX_MEMBER_COUNT
CODE_LOOKUP_LIMIT = "30 per minute"


class InviteNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("invite_not_found", "The invite does not exist.")


def add_invite(invite: Invite) -> Invite:
    """Store `invite` with a new code and the standard lifetime."""
    invite.code = generate_code()
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    db.session.add(invite)
    db.session.flush()
    return invite


def create_plan_invite(
    plan_id: UUID, created_by_id: UUID, max_uses: int = DEFAULT_MAX_USES
) -> Invite:
    return add_invite(Invite(plan_id=plan_id, created_by_id=created_by_id, max_uses=max_uses))


def build_live_condition() -> ColumnElement[bool]:
    """Return the SQL condition that an invite is neither revoked, expired nor used up."""
    return and_(
        Invite.revoked_at.is_(None),
        Invite.expires_at > get_current_time(),
        Invite.use_count < Invite.max_uses,
    )


def find_invite(typed_code: str) -> Invite | None:
    """Return the invite with `typed_code`, live or not. The caller limits the lookup rate."""
    return db.session.scalar(select(Invite).filter_by(code=normalize_code(typed_code)))


def get_invite(typed_code: str) -> Invite:
    invite = find_invite(typed_code)
    if invite is None:
        raise InviteNotFoundError
    return invite


def get_live_invite(typed_code: str) -> Invite:
    invite = get_invite(typed_code)
    require_live_invite(invite)
    return invite


def is_invite_live(invite: Invite) -> bool:
    return _find_refusal(invite) is None


def require_live_invite(invite: Invite) -> None:
    if refusal := _find_refusal(invite):
        raise refusal


def record_invite_use(invite: Invite) -> None:
    """Count one use under the invite's row lock, or raise if the invite is no longer live."""
    db.session.refresh(invite, with_for_update=True)
    require_live_invite(invite)
    invite.use_count += 1


def revoke_invites(*conditions: ColumnElement[bool]) -> None:
    db.session.execute(
        update(Invite)
        .where(Invite.revoked_at.is_(None), *conditions)
        .values(revoked_at=get_current_time())
    )


def _find_refusal(invite: Invite) -> GoneError | None:
    if invite.revoked_at is not None:
        return GoneError("invite_revoked", "The invite was revoked.")
    if invite.expires_at <= get_current_time():
        return GoneError("invite_expired", f"The invite expired at {invite.expires_at}.")
    if invite.use_count >= invite.max_uses:
        return GoneError("invite_used_up", f"The invite has had all {invite.max_uses} uses.")
    return None
