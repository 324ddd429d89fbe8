from datetime import timedelta

import pytest
import time_machine

from emcee_server.attachments.links import LINK_LIFETIME
from emcee_server.chats.members import remove_member
from emcee_server.chats.models import RoomType
from emcee_server.clock import get_current_time
from tests.factories import create_chat
from tests.support.attachments import (
    download_file,
    download_url,
    request_links,
    send_file,
    upload_file,
)
from tests.support.clients import ApiClient


@pytest.fixture
def message(chat, sam):
    return send_file(chat, sam, b"0123456789")


def test_member_downloads_the_file(message, noor):
    assert download_file(noor, message).data == b"0123456789"


def test_range_request_returns_part_of_the_file(message, noor):
    response = download_file(noor, message, Range="bytes=2-5")

    assert (response.status_code, response.data) == (206, b"2345")
    assert response.headers["Content-Range"] == "bytes 2-5/10"


def test_range_past_the_end_is_refused(message, noor):
    assert download_file(noor, message, Range="bytes=10-").status_code == 416


@pytest.mark.parametrize("file_name", ["page.html", "drawing.svg", "photo.jpg"])
@pytest.mark.parametrize("content", [b"<html><script></script>", b"<svg><script/></svg>"])
def test_markup_is_downloaded_and_never_rendered(chat, sam, noor, file_name, content):
    message = send_file(chat, sam, content, file_name)

    response = download_file(noor, message)

    assert message["kind"] == "file"
    assert response.content_type == "application/octet-stream"
    assert response.headers["Content-Disposition"] == f"attachment; filename={file_name}"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


def test_link_expires(message, noor):
    url = request_links(ApiClient(noor), message).json["url"]

    with time_machine.travel(get_current_time() + LINK_LIFETIME + timedelta(seconds=1)):
        assert download_url(url).json["code"] == "download_link_expired"


def test_link_with_a_changed_signature_is_refused(message, noor):
    url = request_links(ApiClient(noor), message).json["url"]

    assert download_url(f"{url.rpartition('.')[0]}.{'A' * 43}").status_code == 403


def test_link_stops_working_when_its_user_is_removed(chat, message, sam, noor):
    url = request_links(ApiClient(noor), message).json["url"]

    remove_member(chat.id, sam.id, noor.id)

    assert download_url(url).json["code"] == "chat_not_found"


def test_link_stops_working_after_sign_out(message, noor):
    client = ApiClient(noor)
    url = request_links(client, message).json["url"]

    client.delete("/auth/session")

    assert download_url(url).status_code == 401


def test_download_token_is_not_a_session_token(message, noor):
    token = request_links(ApiClient(noor), message).json["url"].partition("token=")[2]

    assert ApiClient(token=token).get("/me").status_code == 401


def test_session_token_is_not_a_download_token(noor):
    assert download_url(f"/downloads?token={ApiClient(noor).token}").status_code == 403


def test_attachment_is_not_reachable_through_another_chat(message, theo):
    response = request_links(ApiClient(theo), message | {"chatId": create_chat(theo).id})

    assert response.json["code"] == "attachment_not_found"


def test_unsent_upload_has_no_link(chat, sam, noor):
    attachment = upload_file(chat, sam, b"notes").json

    response = request_links(ApiClient(noor), {"chatId": chat.id, "attachment": attachment})

    assert response.json["code"] == "attachment_not_found"


def test_removed_co_parent_reads_only_the_files_of_their_record(sam, noor):
    chat = create_chat(sam, noor, room_type=RoomType.COPARENTING)
    earlier_message = send_file(chat, sam)
    remove_member(chat.id, sam.id, noor.id)

    later_message = send_file(chat, sam)

    assert download_file(noor, earlier_message).status_code == 200
    assert request_links(ApiClient(noor), later_message).status_code == 404
