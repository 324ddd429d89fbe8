from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.accounts.signals import profile_changed
from emcee_server.chats.locking import lock_chat, publish_chat_change
from emcee_server.chats.models import Membership
from emcee_server.database import db


@profile_changed.connect
def publish_profile_change(user: User) -> None:
    # A fixed lock order prevents a deadlock between two users who share chats.
    chat_ids = db.session.scalars(
        select(Membership.chat_id).filter_by(user_id=user.id).order_by(Membership.chat_id)
    ).all()
    for chat_id in chat_ids:
        publish_chat_change(lock_chat(chat_id))
