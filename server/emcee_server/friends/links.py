"""Personal links, by which users who share no chat find each other."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from emcee_server.accounts.models import User
from emcee_server.database import db
from emcee_server.errors import NotFoundError
from emcee_server.friends.models import FriendLink
from emcee_server.link_codes import generate_code, normalize_code


def get_or_create_link(user_id: UUID) -> FriendLink:
    db.session.execute(
        insert(FriendLink)
        .values(user_id=user_id, code=generate_code())
        .on_conflict_do_nothing(index_elements=[FriendLink.user_id])
    )
    return db.session.get_one(FriendLink, user_id)


def reset_link(user_id: UUID) -> FriendLink:
    """Give the user's link a new code, which invalidates the previous one."""
    link = get_or_create_link(user_id)
    link.code = generate_code()
    return link


def find_link_owner(typed_code: str) -> User | None:
    return db.session.scalar(
        select(User)
        .join(FriendLink)
        .where(FriendLink.code == normalize_code(typed_code), User.deletion_requested_at.is_(None))
    )


def get_link_owner(typed_code: str) -> User:
    user = find_link_owner(typed_code)
    if user is None:
        raise NotFoundError("friend_link_not_found", "No friend link has this code.")
    return user
