import pytest
import time_machine

from tests.games.game_chat import GameChat
from tests.games.simulation import START_TIME


@pytest.fixture
def clock():
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def game_chat(clock, sam, noor, theo):
    return GameChat(clock, sam, noor, theo)
