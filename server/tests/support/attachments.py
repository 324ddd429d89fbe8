"""Uploads, sends and downloads attachments as the app does."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from emcee_server.blueprints import API_PREFIX
from tests.support.clients import ApiClient, SocketClient


def encode_image(format_name="JPEG", size=(40, 20), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, format_name, **options)
    return output.getvalue()


def upload_file(chat, user, content, file_name="upload.bin", **query):
    query = {"clientId": str(uuid4()), "fileName": file_name} | query
    return ApiClient(user).post(f"/chats/{chat.id}/attachments", data=content, query_string=query)


def send_file(chat, user, content=b"notes", file_name="upload.bin", **query):
    """Return the message that carries the upload."""
    response = upload_file(chat, user, content, file_name, **query)
    assert response.status_code == 201, response.json
    return SocketClient(user).send_message(chat, "", attachmentId=response.json["id"])["data"]


def request_links(client, message):
    return client.get(f"/chats/{message['chatId']}/attachments/{message['attachment']['id']}/links")


def download_url(url, **headers):
    """The request has no bearer token."""
    return ApiClient().request("GET", url.removeprefix(API_PREFIX), headers=headers, buffered=True)


def download_file(user, message, link_name="url", **headers):
    return download_url(request_links(ApiClient(user), message).json[link_name], **headers)


def list_stored_files(tmp_path):
    return [path for path in (tmp_path / "attachments").rglob("*") if path.is_file()]
