from io import BytesIO
from uuid import uuid4

import pytest

from emcee_server.attachments.limits import MAX_UPLOAD_BYTES
from tests.factories import create_chat
from tests.support.attachments import list_stored_files, send_file, upload_file
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs


def upload_stream(chat, user, content, content_length):
    """Upload as gunicorn delivers a body: it ends by itself, whatever `content_length` says."""
    return ApiClient(user).post(
        f"/chats/{chat.id}/attachments",
        query_string={"clientId": str(uuid4()), "fileName": "upload.bin"},
        input_stream=BytesIO(content),
        environ_overrides={"wsgi.input_terminated": True, "CONTENT_LENGTH": content_length},
    )


def test_members_receive_the_attachment_with_its_caption(chat, sam, noor):
    noor_socket = SocketClient(noor)
    attachment = upload_file(chat, sam, b"%PDF-1.7", "Menu.pdf").json

    SocketClient(sam).send_message(chat, "Tonight", attachmentId=attachment["id"])

    [message] = noor_socket.get_events("message:new")
    assert (message["kind"], message["text"]) == ("file", "Tonight")
    assert message["attachment"] == attachment


def test_history_holds_the_attachment(chat, sam, noor):
    message = send_file(chat, sam)

    assert ApiClient(noor).get(f"/chats/{chat.id}/messages").json["messages"] == [message]


def test_file_at_the_limit_is_stored(chat, sam):
    response = upload_file(chat, sam, bytes(MAX_UPLOAD_BYTES))

    assert response.json["byteCount"] == MAX_UPLOAD_BYTES


@pytest.mark.parametrize("excess", [1, 4096])
@pytest.mark.parametrize("has_length", [True, False])
def test_file_over_the_limit_is_refused(chat, sam, tmp_path, excess, has_length):
    content = bytes(MAX_UPLOAD_BYTES + excess)

    response = upload_stream(chat, sam, content, str(len(content)) if has_length else "")

    assert (response.status_code, response.json["code"]) == (413, "file_too_large")
    assert list_stored_files(tmp_path) == []


def test_interrupted_upload_is_refused(chat, sam):
    assert upload_stream(chat, sam, b"half", "8").json["code"] == "upload_incomplete"


def test_empty_file_is_refused(chat, sam):
    assert upload_file(chat, sam, b"").json["code"] == "file_empty"


def test_repeated_upload_keeps_only_the_first_copy(chat, sam, tmp_path):
    client_id = str(uuid4())

    responses = [upload_file(chat, sam, b"notes", clientId=client_id) for _ in range(2)]
    run_due_jobs()

    assert responses[0].json == responses[1].json
    assert len(list_stored_files(tmp_path)) == 1


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("../../notes.txt", "_.._notes.txt"),
        ("..", "file"),
        ("a\r\nb.txt", "a b.txt"),
        ("photo\u202egpj.exe", "photogpj.exe"),
        ("été 🦊.txt", "été 🦊.txt"),
    ],
)
def test_file_name_becomes_one_safe_path_segment(chat, sam, file_name, expected):
    assert upload_file(chat, sam, b"notes", file_name).json["fileName"] == expected


def test_upload_of_another_member_cannot_be_sent(chat, sam, noor):
    attachment_id = upload_file(chat, sam, b"notes").json["id"]

    acknowledgement = SocketClient(noor).send_message(chat, attachmentId=attachment_id)

    assert acknowledgement["error"]["code"] == "attachment_not_found"


def test_upload_cannot_be_sent_to_another_chat(chat, sam):
    attachment_id = upload_file(chat, sam, b"notes").json["id"]

    acknowledgement = SocketClient(sam).send_message(create_chat(sam), attachmentId=attachment_id)

    assert acknowledgement["error"]["code"] == "attachment_not_found"


def test_attachment_cannot_be_sent_twice(chat, sam):
    attachment_id = send_file(chat, sam)["attachment"]["id"]

    acknowledgement = SocketClient(sam).send_message(chat, attachmentId=attachment_id)

    assert acknowledgement["error"]["code"] == "attachment_not_found"


def test_resend_with_same_client_id_returns_original_message(chat, sam):
    message = send_file(chat, sam)

    acknowledgement = SocketClient(sam).send_message(
        chat, "", clientId=message["clientId"], attachmentId=message["attachment"]["id"]
    )

    assert acknowledgement["data"] == message
