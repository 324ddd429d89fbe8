import pytest

from tests.factories import create_chat


@pytest.fixture
def chat(sam, noor):
    return create_chat(sam, noor)
