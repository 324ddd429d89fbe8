"""The immediate half of account deletion: the user can no longer be seen, reached or signed in."""

from uuid import UUID

from sqlalchemy import delete, select

from emcee_server.account_data.avatars import discard_avatar
from emcee_server.accounts import sessions
from emcee_server.accounts.models import Passkey, SignInCode, User
from emcee_server.accounts.signals import account_closing
from emcee_server.chats.members import withdraw_closed_account
from emcee_server.chats.models import Membership
from emcee_server.clock import get_current_time
from emcee_server.database import db

DELETED_USER_NAME = "Deleted user"


def close_account(user_id: UUID) -> None:
    user = db.session.get_one(User, user_id, with_for_update={"key_share": True})
    if user.deletion_requested_at is not None:
        return
    user.deletion_requested_at = get_current_time()
    account_closing.send(user)
    _revoke_credentials(user)
    _clear_profile(user)
    # Ordered, so that two accounts that close at once take their chats' locks in the same order.
    chat_ids = select(Membership.chat_id).filter_by(user_id=user_id).order_by(Membership.chat_id)
    for chat_id in db.session.scalars(chat_ids).all():
        withdraw_closed_account(chat_id, user_id)


def _revoke_credentials(user: User) -> None:
    for session in sessions.list_sessions(user.id):
        sessions.end_session(session.id)
    db.session.execute(delete(Passkey).filter_by(user_id=user.id))
    db.session.execute(delete(SignInCode).filter_by(email=user.email))


def _clear_profile(user: User) -> None:
    # Frees the address for a new account. No mail can be sent to the reserved .invalid domain.
    user.email = f"{user.id}@deleted.invalid"
    user.display_name = DELETED_USER_NAME
    discard_avatar(user)
    user.interests = []
    user.free_times = []
    user.home_city = user.lat = user.lng = None
    user.time_zone = "UTC"
