import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import time_machine

from emcee_server.account_data import archive
from emcee_server.account_data.archive_links import LINK_LIFETIME
from emcee_server.clock import get_current_time
from tests.factories import create_chat, create_message
from tests.support.attachments import (
    download_url,
    encode_image,
    list_stored_files,
    request_links,
    send_file,
)
from tests.support.clients import ApiClient


def create_archive_url(client):
    return client.post("/me/archive-links").json["url"]


def download_archive(user):
    return ZipFile(BytesIO(download_url(create_archive_url(ApiClient(user))).data))


def test_archive_holds_the_exported_data(sam):
    create_message(create_chat(sam), sam, "Ramen?")

    export = json.loads(download_archive(sam).read("data.json"))

    assert [message["text"] for message in export["sections"]["messages"]] == ["Ramen?"]


def test_archive_holds_the_content_of_an_attachment(sam):
    content = bytes(range(256)) * (archive.CHUNK_BYTE_COUNT // 100)
    attachment_id = send_file(create_chat(sam), sam, content, "Café.pdf")["attachment"]["id"]

    assert download_archive(sam).read(f"attachments/{attachment_id}/Café.pdf") == content


def test_every_entry_is_deflated_for_streaming_readers(sam):
    send_file(create_chat(sam), sam)

    assert {entry.compress_type for entry in download_archive(sam).infolist()} == {ZIP_DEFLATED}


def test_archive_holds_the_profile_photo(sam):
    ApiClient(sam).put("/me/avatar", data=encode_image())

    assert download_archive(sam).namelist() == ["data.json", "profile-photo.webp"]


def test_archive_omits_other_members_files(sam, noor):
    send_file(create_chat(sam, noor), noor)

    assert download_archive(sam).namelist() == ["data.json"]


def test_archive_skips_a_file_that_the_store_no_longer_has(sam, tmp_path):
    send_file(create_chat(sam), sam)
    [file] = list_stored_files(tmp_path)
    file.unlink()

    assert download_archive(sam).namelist() == ["data.json"]


def test_link_expires(sam):
    url = create_archive_url(ApiClient(sam))

    with time_machine.travel(get_current_time() + LINK_LIFETIME + timedelta(seconds=1)):
        assert download_url(url).json["code"] == "download_link_expired"


def test_link_ends_with_its_session(sam):
    client = ApiClient(sam)
    url = create_archive_url(client)

    client.delete("/auth/session")

    assert download_url(url).status_code == 401


def test_token_of_an_attachment_opens_no_archive(sam):
    attachment_url = request_links(ApiClient(sam), send_file(create_chat(sam), sam)).json["url"]

    response = download_url(attachment_url.replace("/downloads", "/account-archives"))

    assert response.status_code == 403
