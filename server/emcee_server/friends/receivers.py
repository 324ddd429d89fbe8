from sqlalchemy import delete, or_

from emcee_server.accounts.models import User
from emcee_server.accounts.signals import account_closing
from emcee_server.database import db
from emcee_server.friends import pairs
from emcee_server.friends.models import FriendLink, FriendRequest
from emcee_server.friends.service import list_friend_ids


@account_closing.connect
def end_friendships(user: User) -> None:
    for friend_id in list_friend_ids(user.id):
        pairs.delete_friendship(user.id, friend_id)
        pairs.publish_friend_change(friend_id, user.id)
    involves_user = or_(FriendRequest.sender_id == user.id, FriendRequest.recipient_id == user.id)
    db.session.execute(delete(FriendRequest).where(involves_user))
    db.session.execute(delete(FriendLink).filter_by(user_id=user.id))
