from uuid import UUID

from sqlalchemy import select

from emcee_server.accounts.models import User
from emcee_server.chats.locking import LockedChat
from emcee_server.chats.schemas import ChatReferenceSchema
from emcee_server.database import db
from emcee_server.errors import ConflictError, NotFoundError
from emcee_server.notes.models import Note
from emcee_server.realtime import define_server_event

MAX_NOTE_COUNT = 30

NOTES_UPDATE = define_server_event("notes:update", ChatReferenceSchema)


def list_notes(chat_id: UUID) -> list[Note]:
    """Return the chat's notes, oldest first, without those of accounts that await erasure."""
    return list(
        db.session.scalars(
            select(Note)
            .join(User, User.id == Note.author_id)
            .where(Note.chat_id == chat_id, User.deletion_requested_at.is_(None))
            .order_by(Note.created_at)
        )
    )


def add_note(locked_chat: LockedChat, author_id: UUID, client_id: UUID, text: str) -> Note:
    """Add a note, or return the one already stored under `client_id`."""
    chat_id = locked_chat.chat.id
    stored_note = db.session.scalar(select(Note).filter_by(chat_id=chat_id, client_id=client_id))
    if stored_note is not None:
        return stored_note
    if len(list_notes(chat_id)) >= MAX_NOTE_COUNT:
        raise ConflictError("too_many_notes", f"A chat has at most {MAX_NOTE_COUNT} notes.")
    note = Note(chat_id=chat_id, client_id=client_id, author_id=author_id, text=text)
    db.session.add(note)
    _publish_notes(locked_chat)
    return note


def edit_note(locked_chat: LockedChat, note_id: UUID, author_id: UUID, text: str) -> Note:
    note = _get_note(locked_chat.chat.id, note_id)
    note.text = text
    note.author_id = author_id
    _publish_notes(locked_chat)
    return note


def delete_note(locked_chat: LockedChat, note_id: UUID) -> None:
    db.session.delete(_get_note(locked_chat.chat.id, note_id))
    _publish_notes(locked_chat)


def _get_note(chat_id: UUID, note_id: UUID) -> Note:
    note = db.session.get(Note, note_id)
    if note is None or note.chat_id != chat_id:
        raise NotFoundError("note_not_found", f"Chat {chat_id} has no note {note_id}.")
    return note


def _publish_notes(locked_chat: LockedChat) -> None:
    db.session.flush()
    NOTES_UPDATE.emit_after_commit(locked_chat.member_ids, {"chat_id": locked_chat.chat.id})
