from datetime import date, datetime, timedelta

import pytest

from emcee_server.weekly_ideas.weeks import compute_week_start


@pytest.mark.parametrize(
    ("time_zone", "generation_time", "sunday"),
    [
        ("America/New_York", "2027-03-07T14:00Z", date(2027, 3, 7)),
        ("America/New_York", "2027-03-14T13:00Z", date(2027, 3, 14)),
        ("Asia/Kolkata", "2027-03-07T03:30Z", date(2027, 3, 7)),
        ("Pacific/Auckland", "2027-03-06T20:00Z", date(2027, 3, 7)),
    ],
)
def test_week_changes_on_sunday_at_nine_local_time(time_zone, generation_time, sunday):
    instant = datetime.fromisoformat(generation_time)

    assert compute_week_start(instant - timedelta(seconds=1), time_zone) == sunday - timedelta(7)
    assert compute_week_start(instant, time_zone) == sunday
