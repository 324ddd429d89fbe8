import pytest

from emcee_server.chats.models import RoomType
from tests.factories import create_chat, create_user


@pytest.fixture
def ines(app):
    """The recipient of the gifts."""
    return create_user("Ines")


@pytest.fixture
def chat(sam, noor, theo, ines):
    return create_chat(sam, noor, theo, ines, room_type=RoomType.FRIENDS)
