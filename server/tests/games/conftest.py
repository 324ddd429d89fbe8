import pytest
import time_machine

from tests.games.simulation import START_TIME
from tests.games.table import Table


@pytest.fixture
def clock():
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def table(clock, sam, noor, theo):
    return Table(clock, sam, noor, theo)
