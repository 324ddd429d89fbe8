import re
from uuid import uuid4

import pytest
from sqlalchemy import select

from emcee_server.attachments.models import Attachment, AttachmentKind, FileVariant
from emcee_server.chats.models import RoomType
from emcee_server.database import db
from emcee_server.moderation.models import Report
from tests.factories import create_chat, create_message
from tests.support.assistant import ask_host, fetch_thread
from tests.support.cases import fetch_party_ids, give_side, open_case
from tests.support.clients import ApiClient, SocketClient, run_isolated


@pytest.fixture
def message(sam, noor):
    return create_message(create_chat(sam, noor), noor, "Buy my coins")


@pytest.fixture
def run_command(app):
    def invoke_command(*arguments):
        return run_isolated(app.test_cli_runner().invoke, args=["reports", *map(str, arguments)])

    return invoke_command


@pytest.fixture
def settle_chat(sam, noor, model_server):
    return create_chat(sam, noor, room_type=RoomType.SETTLE)


@pytest.fixture
def case_path(settle_chat, sam, noor):
    path = open_case(settle_chat, sam)
    give_side(path, noor, "Sam is a fool.")
    return path


def send_report(reporter, path, **fields):
    body = {"clientId": str(uuid4()), "reason": "spam", "details": ""} | fields
    return ApiClient(reporter).post(f"{path}/reports", body)


def report_message(reporter, message, **fields):
    send_report(reporter, f"/chats/{message.chat_id}/messages/{message.id}", **fields)
    return db.session.scalars(select(Report)).one()


def report_side(reporter, case_path, party):
    send_report(reporter, f"{case_path}/sides/{party.id}")
    return db.session.scalars(select(Report)).one()


def sign_in(user, mailer):
    ApiClient().post("/auth/codes", {"email": user.email})
    [code] = re.findall(r"\b\d{6}\b", mailer.mails[-1].body)
    return ApiClient().post("/auth/sessions", {"email": user.email, "code": code})


def test_list_shows_the_reported_message_and_its_author(message, sam, run_command):
    report = report_message(sam, message, details="Third time today")

    output = run_command("list").output

    assert str(report.id) in output
    assert "reported: 'Noor'" in output
    assert "'Buy my coins'" in output
    assert "'Third time today'" in output


def test_report_keeps_the_text_that_its_author_then_deletes(message, sam, noor, run_command):
    report_message(sam, message)

    ApiClient(noor).delete(f"/chats/{message.chat_id}/messages/{message.id}")

    assert "Buy my coins" in run_command("list").output


def test_retry_with_same_client_id_stores_one_report(message, sam):
    client_id = str(uuid4())

    first_report = report_message(sam, message, clientId=client_id)

    assert report_message(sam, message, clientId=client_id) is first_report


def test_message_of_another_chat_cannot_be_reported(message, theo):
    response = send_report(theo, f"/chats/{create_chat(theo).id}/messages/{message.id}")

    assert response.json["code"] == "message_not_found"


def test_removed_parent_cannot_report_a_message_after_the_kept_record(sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.COPARENTING)
    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")
    message = create_message(chat, sam, "After")

    response = send_report(noor, f"/chats/{chat.id}/messages/{message.id}")

    assert response.json["code"] == "message_not_found"


def test_list_names_the_file_of_a_reported_photo(sam, message, run_command):
    message.attachment = Attachment(
        kind=AttachmentKind.IMAGE, file_name="photo.jpg", content_type="image/jpeg", byte_count=1
    )
    db.session.commit()
    file_key = message.attachment.get_file_key(FileVariant.ORIGINAL)

    report_message(sam, message)

    assert f"image {file_key}" in run_command("list").output


def test_report_keeps_the_side_that_its_author_then_replaces(case_path, sam, noor, run_command):
    report_side(sam, case_path, noor)

    give_side(case_path, noor, "I cooked.")

    assert "'Sam is a fool.'" in run_command("list").output


def test_side_that_was_not_given_cannot_be_reported(case_path, sam, noor):
    assert send_report(noor, f"{case_path}/sides/{sam.id}").json["code"] == "case_side_not_found"


def test_deleting_a_reported_side_removes_it_from_the_case(case_path, sam, noor, run_command):
    run_command("delete-message", report_side(sam, case_path, noor).id)

    assert fetch_party_ids(case_path, sam) == {str(sam.id)}


def test_deleting_a_reported_side_erases_the_ruling(settle_chat, case_path, sam, noor, run_command):
    give_side(case_path, sam)
    ask_host(settle_chat, sam, "Please rule")

    run_command("delete-message", report_side(sam, case_path, noor).id)

    assert fetch_thread(settle_chat, sam)[-1]["isDeleted"]


def test_user_is_reported_without_a_message(sam, noor, run_command):
    send_report(sam, f"/users/{noor.id}", reason="harassment")

    assert "harassment  open" in run_command("list").output


def test_newline_in_details_stays_on_one_output_line(message, sam, run_command):
    report_message(sam, message, details="First\n  reported: 'Theo'")

    assert len(run_command("list").output.splitlines()) == 6


def test_dismissed_report_is_listed_only_on_request(message, sam, run_command):
    run_command("dismiss", report_message(sam, message).id)

    assert run_command("list").output == "There are no reports.\n"
    assert "dismissed" in run_command("list", "--all").output


def test_resolution_clears_the_copy_of_the_message(message, sam, run_command):
    run_command("dismiss", report_message(sam, message).id)

    assert "Buy my coins" not in run_command("list", "--all").output


def test_deleting_the_message_updates_members_live(message, sam, run_command):
    report = report_message(sam, message)
    socket = SocketClient(sam)

    run_command("delete-message", report.id)

    [update] = socket.get_events("message:update")
    assert (update["isDeleted"], update["text"]) == (True, "")


def test_suspension_ends_the_users_sessions(message, sam, noor, run_command):
    client = ApiClient(noor)

    run_command("suspend-user", report_message(sam, message).id)

    assert client.get("/me").status_code == 401


def test_suspended_user_cannot_sign_in(message, sam, noor, mailer, run_command):
    run_command("suspend-user", report_message(sam, message).id)

    assert sign_in(noor, mailer).json["code"] == "account_suspended"


def test_reinstated_user_signs_in_again(message, sam, noor, mailer, run_command):
    run_command("suspend-user", report_message(sam, message).id)

    run_command("reinstate-user", noor.id)

    assert "token" in sign_in(noor, mailer).json


def test_unknown_report_is_an_error(run_command):
    result = run_command("dismiss", uuid4())

    assert result.exit_code == 1
    assert "does not exist" in result.output
