"""The host's replies restate what members wrote, so they are erased with it."""

import pytest
from sqlalchemy import select

from emcee_server.account_data.closure import close_account
from emcee_server.account_data.erasure import erase_account
from emcee_server.action_cards.models import ActionCard
from emcee_server.chats.models import RoomType
from emcee_server.database import db
from tests.factories import create_chat
from tests.model_server import get_prompt_text
from tests.support.assistant import ask_host, fetch_thread, get_used_reply_count
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs

SECRET = "Zanzibar"


@pytest.fixture(autouse=True)
def quoting_model(model_server):
    note_call = {"name": "suggest_note", "arguments": {"text": SECRET}}
    model_server.add_rule(SECRET, reply=f"You said {SECRET}.", tool_calls=[note_call])


def delete_message(chat, user, message_id):
    assert ApiClient(user).delete(f"/chats/{chat.id}/messages/{message_id}").status_code < 300


def delete_account(user):
    user_id = user.id
    close_account(user_id)
    erase_account(user_id)
    db.session.commit()


def test_reply_to_a_deleted_request_is_in_no_later_prompt(model_server, sam, noor):
    chat = create_chat(sam, noor)
    delete_message(chat, noor, ask_host(chat, noor, SECRET)["replyTo"]["id"])

    ask_host(chat, sam)

    assert SECRET not in get_prompt_text(model_server.get_requests()[-1])


def test_card_is_erased_with_its_request(sam):
    chat = create_chat(sam)
    reply = ask_host(chat, sam, SECRET)
    assert reply["card"]["type"] == "action"

    delete_message(chat, sam, reply["replyTo"]["id"])

    assert db.session.scalars(select(ActionCard)).all() == []


def test_pending_reply_to_a_deleted_request_is_refunded(sam):
    chat = create_chat(sam)
    request = SocketClient(sam).send_message(chat, SECRET, asksAssistant=True)["data"]

    delete_message(chat, sam, request["id"])
    run_due_jobs()

    assert get_used_reply_count(sam) == 0


def test_reply_is_erased_with_the_askers_account(sam, noor):
    chat = create_chat(sam, noor)
    ask_host(chat, noor, SECRET)

    delete_account(noor)

    assert SECRET not in str(fetch_thread(chat, sam))


@pytest.fixture
def court(sam, noor):
    return create_chat(sam, noor, room_type=RoomType.SETTLE)


def prepare_case(chat, question, statements_by_user):
    """Open a case as the first user, give every side, and return the case's path."""
    opener = next(iter(statements_by_user))
    case_path = f"/chats/{chat.id}/cases/{ask_host(chat, opener, question)['card']['id']}"
    for user, statement in statements_by_user.items():
        ApiClient(user).put(f"{case_path}/side", {"statement": statement})
    return case_path


def test_side_and_ruling_are_erased_with_a_partys_account(court, sam, noor):
    case_path = prepare_case(court, "Who cooks?", {sam: "Not me.", noor: SECRET})
    assert SECRET in ask_host(court, sam, "Please rule")["text"]

    delete_account(noor)

    assert SECRET not in str([fetch_thread(court, sam), ApiClient(sam).get(case_path).json])


def test_ruling_is_erased_with_its_question(court, sam, noor):
    prepare_case(court, SECRET, {sam: "Yes.", noor: "No."})
    ask_host(court, noor, "Please rule")

    delete_message(court, sam, fetch_thread(court, sam)[0]["id"])

    assert SECRET not in str(fetch_thread(court, sam))


def test_members_are_told_when_a_closed_case_loses_its_question(court, sam, noor):
    case_path = prepare_case(court, SECRET, {sam: "Yes."})
    ApiClient(sam).post(f"{case_path}/withdraw")
    socket = SocketClient(noor)

    delete_message(court, sam, fetch_thread(court, sam)[0]["id"])

    assert socket.get_events("case:update") == [{"chatId": str(court.id)}]


def test_case_is_ready_again_when_its_pending_ruling_is_erased(court, sam, noor):
    case_path = prepare_case(court, "Who cooks?", {sam: "Not me.", noor: "Nor me."})
    request = SocketClient(sam).send_message(court, "Please rule", asksAssistant=True)["data"]

    delete_message(court, sam, request["id"])

    assert ApiClient(sam).get(case_path).json["status"] == "ready"
