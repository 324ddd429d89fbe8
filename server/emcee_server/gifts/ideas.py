from typing import Any
from uuid import UUID

from emcee_server.database import db
from emcee_server.gifts import access
from emcee_server.gifts.access import Caller
from emcee_server.gifts.models import GiftIdea, GiftVote


def list_ideas(chat_id: UUID, viewer_id: UUID) -> list[GiftIdea]:
    """Return the visible ideas, newest first."""
    return list(db.session.scalars(access.select_visible(GiftIdea, chat_id, viewer_id)))


def add_idea(caller: Caller, client_id: UUID, recipient_id: UUID | None, **values: Any) -> GiftIdea:
    """Add an idea, or return the one already stored under `client_id`."""
    if stored_idea := access.find_retried_entry(GiftIdea, caller, client_id):
        return stored_idea
    access.require_can_add(GiftIdea, caller)
    access.require_valid_recipient(caller, recipient_id)
    idea = GiftIdea(
        chat_id=caller.chat_id,
        client_id=client_id,
        author_id=caller.id,
        recipient_id=recipient_id,
        **values,
    )
    db.session.add(idea)
    access.publish_change(caller, hidden_from_id=recipient_id)
    return idea


def edit_idea(caller: Caller, idea_id: UUID, values: dict[str, Any]) -> GiftIdea:
    idea = _get_editable_idea(caller, idea_id)
    for name, value in values.items():
        setattr(idea, name, value)
    access.publish_change(caller, hidden_from_id=idea.recipient_id)
    return idea


def delete_idea(caller: Caller, idea_id: UUID) -> None:
    idea = _get_editable_idea(caller, idea_id)
    db.session.delete(idea)
    access.publish_change(caller, hidden_from_id=idea.recipient_id)


def set_vote(caller: Caller, idea_id: UUID, *, has_voted: bool) -> None:
    idea = access.get_visible_entry(GiftIdea, caller, idea_id)
    if not has_voted:
        idea.votes = [vote for vote in idea.votes if vote.user_id != caller.id]
    elif caller.id not in idea.voter_ids:
        idea.votes.append(GiftVote(user_id=caller.id))
    access.publish_change(caller, hidden_from_id=idea.recipient_id)


def _get_editable_idea(caller: Caller, idea_id: UUID) -> GiftIdea:
    idea = access.get_visible_entry(GiftIdea, caller, idea_id)
    access.require_editor(caller, idea.author_id)
    return idea
