from io import BytesIO
from uuid import uuid4

import pytest
import time_machine
from PIL import ExifTags, Image

from emcee_server.account_data.avatars import replace_avatar
from emcee_server.attachments.cleanup import UNCOMMITTED_LIFETIME
from emcee_server.clock import get_current_time
from emcee_server.database import db
from tests.factories import create_chat
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs


def upload_avatar(user):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (45.0, 45.0, 0.0)}
    photo = BytesIO()
    Image.new("RGB", (800, 400)).save(photo, "JPEG", exif=exif)
    return ApiClient(user).put("/me/avatar", data=photo.getvalue()).json["avatarUrl"]


def download_avatar(url):
    return ApiClient().request("GET", url.removeprefix("/api/v1"), buffered=True)


def test_photo_is_served_square_and_without_metadata(sam):
    image = Image.open(BytesIO(download_avatar(upload_avatar(sam)).data))

    assert image.size == (384, 384)
    assert dict(image.getexif()) == {}


def test_members_are_told_of_a_new_photo(sam, noor):
    chat = create_chat(noor, sam)
    socket = SocketClient(noor)

    upload_avatar(sam)

    assert [event["chatId"] for event in socket.get_events("chat:update")] == [str(chat.id)]


def test_file_that_is_not_a_picture_is_refused_and_keeps_the_photo(sam):
    url = upload_avatar(sam)

    response = ApiClient(sam).put("/me/avatar", data=b"<svg></svg>")

    assert (response.json["code"], sam.avatar_url) == ("media_unreadable", url)


def test_replaced_photo_is_no_longer_served(sam):
    previous_url = upload_avatar(sam)

    upload_avatar(sam)

    assert download_avatar(previous_url).status_code == 404


def test_user_id_alone_does_not_give_the_photo(sam):
    upload_avatar(sam)

    assert download_avatar(f"/avatars/{sam.id}/{uuid4()}").status_code == 404


@pytest.mark.parametrize("path", ["/me/avatar", "/me"])
def test_file_is_deleted_with_the_photo_or_the_account(sam, tmp_path, path):
    upload_avatar(sam)
    [file] = tmp_path.rglob("*-avatar")

    ApiClient(sam).delete(path)
    run_due_jobs()

    assert not file.exists()


def test_file_of_an_upload_that_never_committed_is_deleted(sam, tmp_path):
    replace_avatar(sam.id, b"photo")
    db.session.rollback()
    [file] = tmp_path.rglob("*-avatar")

    with time_machine.travel(get_current_time() + UNCOMMITTED_LIFETIME):
        run_due_jobs()

    assert not file.exists()


def test_current_photo_is_kept_by_the_cleanup(sam):
    url = upload_avatar(sam)

    with time_machine.travel(get_current_time() + UNCOMMITTED_LIFETIME):
        run_due_jobs()

    assert download_avatar(url).status_code == 200
