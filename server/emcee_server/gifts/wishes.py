from typing import Any
from uuid import UUID

from sqlalchemy import select

from emcee_server.database import db
from emcee_server.errors import ConflictError, ForbiddenError
from emcee_server.gifts import access
from emcee_server.gifts.access import Caller, GiftNotFoundError
from emcee_server.gifts.models import Wish


def list_wishes(chat_id: UUID) -> list[Wish]:
    """Return every member's wishes, oldest first. The order must not depend on claims."""
    query = select(Wish).filter_by(chat_id=chat_id).order_by(Wish.created_at, Wish.id)
    return list(db.session.scalars(query))


def add_wish(caller: Caller, client_id: UUID, **values: Any) -> Wish:
    """Add a wish, or return the one already stored under `client_id`."""
    if stored_wish := access.find_retried_entry(Wish, caller, client_id):
        return stored_wish
    access.require_can_add(Wish, caller)
    wish = Wish(chat_id=caller.chat_id, client_id=client_id, author_id=caller.id, **values)
    db.session.add(wish)
    access.publish_change(caller, hidden_from_id=None)
    return wish


def edit_wish(caller: Caller, wish_id: UUID, values: dict[str, Any]) -> Wish:
    wish = _get_own_wish(caller, wish_id)
    for name, value in values.items():
        setattr(wish, name, value)
    access.publish_change(caller, hidden_from_id=None)
    return wish


def delete_wish(caller: Caller, wish_id: UUID) -> None:
    db.session.delete(_get_own_wish(caller, wish_id))
    access.publish_change(caller, hidden_from_id=None)


def set_claim(caller: Caller, wish_id: UUID, *, is_claimed: bool) -> None:
    wish = _get_wish(caller, wish_id)
    # Checked first, so that the author gets the same response with and without a claim.
    if wish.author_id == caller.id:
        raise ForbiddenError("forbidden", "A wish cannot be claimed by its author.")
    if wish.claimed_by_id not in (None, caller.id):
        raise ConflictError("wish_already_claimed", f"Another member claimed wish {wish_id}.")
    wish.claimed_by_id = caller.id if is_claimed else None
    access.publish_change(caller, hidden_from_id=wish.author_id)


def _get_wish(caller: Caller, wish_id: UUID) -> Wish:
    wish = db.session.get(Wish, wish_id)
    if wish is None or wish.chat_id != caller.chat_id:
        raise GiftNotFoundError(wish_id)
    return wish


def _get_own_wish(caller: Caller, wish_id: UUID) -> Wish:
    wish = _get_wish(caller, wish_id)
    if wish.author_id != caller.id:
        raise ForbiddenError("forbidden", f"Only the author of wish {wish_id} may change it.")
    return wish
