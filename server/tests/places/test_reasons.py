from datetime import datetime
from types import SimpleNamespace

from emcee_server.places.categories import PlaceCategory
from emcee_server.places.free_times import Interval, expand_free_times
from emcee_server.places.reasons import Preferences, Reason, build_reason

WEEK = Interval(
    datetime.fromisoformat("2027-07-12T00:00Z"), datetime.fromisoformat("2027-07-19T00:00Z")
)
FRIDAY_EVENING = {"day": 4, "start": "18:00", "end": "23:00"}


def compute_reason(*, interests=(), free_times=(FRIDAY_EVENING,), **venue_fields):
    defaults = {
        "category": PlaceCategory.RESTAURANT,
        "opening_hours": None,
        "time_zone": "Europe/Paris",
        "country_code": "FR",
    }
    preferences = Preferences(interests, expand_free_times(free_times, "Europe/Paris", WEEK))
    return build_reason(SimpleNamespace(**defaults | venue_fields), preferences)


def test_reason_names_matching_interest():
    assert compute_reason(interests=["art", "food"]).interest == "food"


def test_reason_omits_interest_that_viewer_lacks():
    assert compute_reason(interests=["art"]).interest is None


def test_reason_gives_first_time_that_is_both_free_and_open():
    reason = compute_reason(opening_hours="Mo-Sa 12:00-14:00,19:30-22:00")

    assert reason == Reason(None, datetime.fromisoformat("2027-07-16T19:30+02:00"), is_open=True)


def test_unknown_opening_hours_are_not_reported_as_open():
    reason = compute_reason(opening_hours=None)

    assert reason == Reason(None, datetime.fromisoformat("2027-07-16T18:30+02:00"), is_open=False)


def test_place_closed_during_free_time_has_no_time():
    assert compute_reason(opening_hours="Mo-Th 19:00-23:00").free_at is None


def test_place_that_closes_within_an_hour_has_no_time():
    assert compute_reason(opening_hours="Fr 12:00-19:00").free_at is None


def test_public_holiday_closure_is_respected():
    bastille_day_evening = {"day": 2, "start": "18:00", "end": "23:00"}

    reason = compute_reason(free_times=[bastille_day_evening], opening_hours="18:00-23:00; PH off")

    assert reason.free_at is None


def test_country_without_holiday_data_still_has_opening_hours():
    assert compute_reason(opening_hours="24/7", country_code="XK").is_open


def test_park_is_not_proposed_at_night():
    assert compute_reason(category=PlaceCategory.PARK, opening_hours="24/7").free_at is None


def test_viewer_without_free_times_gets_no_time():
    assert compute_reason(free_times=[], opening_hours="24/7") == Reason(None, None, is_open=False)
