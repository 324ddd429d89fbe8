from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine

from tests.places.factories import create_place
from tests.support.clients import ApiClient


@pytest.fixture(autouse=True)
def clock():
    """It is already Monday 12 July in Lyon. Wednesday is a public holiday."""
    with time_machine.travel("2027-07-11T23:00Z"):
        yield


def fetch_days(user, expression):
    place = create_place(opening_hours=expression)
    return ApiClient(user).get(f"/places/{place.id}/opening-hours").json["days"]


def format_time(instant):
    return f"{datetime.fromisoformat(instant).astimezone(ZoneInfo('Europe/Paris')):%H:%M}"


def format_periods(day):
    return [f"{format_time(item['start'])}-{format_time(item['end'])}" for item in day["periods"]]


def test_week_starts_on_the_date_at_the_place(sam):
    days = fetch_days(sam, "Mo-Fr 09:00-17:00")

    assert [day["date"] for day in days] == [f"2027-07-{number}" for number in range(12, 19)]


def test_public_holiday_is_closed(sam):
    days = fetch_days(sam, "Mo-Su 12:00-14:00,19:00-22:00; PH off")

    assert [format_periods(day) for day in days[1:3]] == [["12:00-14:00", "19:00-22:00"], []]


def test_period_past_midnight_belongs_to_the_day_on_which_it_starts(sam):
    days = fetch_days(sam, "Su,Mo 18:00-02:00")

    assert [format_periods(day) for day in days[:2]] == [["18:00-02:00"], []]


def test_place_that_never_closes_is_always_open(sam):
    assert [day["isAlwaysOpen"] for day in fetch_days(sam, "24/7")] == [True] * 7


def test_undecided_hours_are_uncertain(sam):
    days = fetch_days(sam, 'Mo 09:00-17:00; Tu unknown "by appointment"')

    assert [day["isUncertain"] for day in days[:3]] == [False, True, False]


def test_place_without_hours_has_no_days(sam):
    assert fetch_days(sam, None) == []
