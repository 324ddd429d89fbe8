import pytest
import time_machine


@pytest.fixture
def clock():
    """Starts on Saturday 6 March 2027, the day before ideas are generated."""
    with time_machine.travel("2027-03-06T00:00Z") as traveller:
        yield traveller
