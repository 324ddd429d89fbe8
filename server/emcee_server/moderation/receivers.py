from uuid import UUID

from emcee_server.accounts.signals import session_starting
from emcee_server.database import db
from emcee_server.errors import ForbiddenError
from emcee_server.moderation.models import Suspension


@session_starting.connect
def refuse_suspended_user(user_id: UUID) -> None:
    if db.session.get(Suspension, user_id) is not None:
        raise ForbiddenError("account_suspended", f"User {user_id} is suspended.")
