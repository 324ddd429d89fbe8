"""Both signals come with a `chat:update` event, on which the app also refetches its gifts."""

from uuid import UUID

from sqlalchemy import delete, select, update

from emcee_server.accounts.models import User
from emcee_server.accounts.signals import account_closing
from emcee_server.chats.locking import LockedChat
from emcee_server.chats.signals import member_left
from emcee_server.database import db
from emcee_server.gifts.models import GiftIdea, GiftVote, Wish


@member_left.connect
def withdraw_departed_member(locked_chat: LockedChat, user_id: UUID, **_: object) -> None:
    """Remove the member's wishes, claims and votes. Their shares stay, as a record of debts."""
    chat_id = locked_chat.chat.id
    idea_ids = select(GiftIdea.id).filter_by(chat_id=chat_id)
    db.session.execute(delete(Wish).filter_by(chat_id=chat_id, author_id=user_id))
    db.session.execute(
        update(Wish).filter_by(chat_id=chat_id, claimed_by_id=user_id).values(claimed_by_id=None)
    )
    db.session.execute(
        delete(GiftVote).where(GiftVote.user_id == user_id, GiftVote.idea_id.in_(idea_ids))
    )


@account_closing.connect
def delete_ideas_of_closing_account(user: User) -> None:
    db.session.execute(delete(GiftIdea).filter_by(author_id=user.id))
