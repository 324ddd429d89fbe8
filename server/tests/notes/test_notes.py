from uuid import uuid4

import pytest
from sqlalchemy import delete, select

from emcee_server.accounts.models import User
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.notes import service
from emcee_server.notes.models import Note
from tests.factories import create_chat
from tests.model_server import get_prompt_data
from tests.support.assistant import ask_host
from tests.support.clients import ApiClient, SocketClient


@pytest.fixture
def chat(sam, noor):
    return create_chat(sam, noor)


def add_note(chat, user, text="Noor is vegetarian", client_id=None):
    body = {"clientId": str(client_id or uuid4()), "text": text}
    return ApiClient(user).post(f"/chats/{chat.id}/notes", body).json


def fetch_note_texts(chat, user):
    return [note["text"] for note in ApiClient(user).get(f"/chats/{chat.id}/notes").json]


def test_note_reaches_the_prompt(model_server, chat, sam, noor):
    add_note(chat, noor)

    ask_host(chat, sam)

    assert get_prompt_data(model_server.get_requests()[0])["notes"] == ["Noor is vegetarian"]


def test_new_note_reaches_members_live(chat, sam, noor):
    socket = SocketClient(noor)

    add_note(chat, sam)

    assert socket.get_events("notes:update") == [{"chatId": str(chat.id)}]


def test_retried_request_adds_one_note(chat, sam):
    client_id = uuid4()

    for _ in range(2):
        add_note(chat, sam, client_id=client_id)

    assert len(fetch_note_texts(chat, sam)) == 1


def test_any_member_can_edit(chat, sam, noor):
    note = add_note(chat, sam)

    ApiClient(noor).put(f"/chats/{chat.id}/notes/{note['id']}", {"text": "Noor is vegan"})

    assert fetch_note_texts(chat, sam) == ["Noor is vegan"]


def test_any_member_can_remove(chat, sam, noor):
    note = add_note(chat, sam)

    ApiClient(noor).delete(f"/chats/{chat.id}/notes/{note['id']}")

    assert fetch_note_texts(chat, sam) == []


def test_note_cannot_be_changed_through_another_chat(chat, sam, theo):
    note = add_note(chat, sam)

    response = ApiClient(theo).delete(f"/chats/{create_chat(theo).id}/notes/{note['id']}")

    assert response.json["code"] == "note_not_found"


def test_note_count_is_limited(chat, sam, monkeypatch):
    monkeypatch.setattr(service, "MAX_NOTE_COUNT", 1)
    add_note(chat, sam)

    assert add_note(chat, sam)["code"] == "too_many_notes"


def test_note_disappears_when_its_author_requests_deletion(chat, sam, noor):
    add_note(chat, noor)

    noor.deletion_requested_at = get_current_time()

    assert fetch_note_texts(chat, sam) == []


def test_note_is_erased_with_its_authors_account(chat, noor):
    add_note(chat, noor)

    db.session.execute(delete(User).where(User.id == noor.id))

    assert db.session.scalars(select(Note)).all() == []
