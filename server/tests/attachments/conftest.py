import pytest

from tests.factories import create_chat
from tests.support.attachments import download_file, send_file


@pytest.fixture
def chat(sam, noor):
    return create_chat(sam, noor)


@pytest.fixture
def send_and_download(chat, sam, noor):
    return lambda content: download_file(noor, send_file(chat, sam, content)).data
