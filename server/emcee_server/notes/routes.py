from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_chat_for_member
from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.notes import service
from emcee_server.notes.models import Note
from emcee_server.notes.schemas import NewNoteSchema, NoteSchema, NoteTextSchema

blueprint = create_blueprint("notes")


@blueprint.get("/chats/<uuid:chat_id>/notes")
@blueprint.response(200, NoteSchema(many=True))
def list_notes(chat_id: UUID) -> list[Note]:
    """Return the chat's shared notes."""
    return service.list_notes(get_chat_for_member(chat_id, get_current_user_id()).id)


@blueprint.post("/chats/<uuid:chat_id>/notes")
@blueprint.arguments(NewNoteSchema)
@blueprint.response(201, NoteSchema)
def add_note(body: dict[str, Any], chat_id: UUID) -> Note:
    """Add a shared note."""
    user_id = get_current_user_id()
    return service.add_note(lock_chat_for_member(chat_id, user_id), user_id, **body)


@blueprint.put("/chats/<uuid:chat_id>/notes/<uuid:note_id>")
@blueprint.arguments(NoteTextSchema)
@blueprint.response(200, NoteSchema)
def edit_note(body: dict[str, Any], chat_id: UUID, note_id: UUID) -> Note:
    """Replace a note's text. Any member may."""
    user_id = get_current_user_id()
    return service.edit_note(lock_chat_for_member(chat_id, user_id), note_id, user_id, body["text"])


@blueprint.delete("/chats/<uuid:chat_id>/notes/<uuid:note_id>")
@blueprint.response(204)
def delete_note(chat_id: UUID, note_id: UUID) -> None:
    """Remove a note. Any member may."""
    service.delete_note(lock_chat_for_member(chat_id, get_current_user_id()), note_id)
