import pytest

from emcee_server.chats.models import RoomType
from tests.factories import create_chat


@pytest.fixture
def chat(sam, noor):
    return create_chat(sam, noor, name="Mia", room_type=RoomType.COPARENTING)
