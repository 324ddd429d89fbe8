from datetime import datetime, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from emcee_server.places.free_times import (
    Interval,
    expand_free_times,
    intersect_intervals,
    list_outing_starts,
    merge_intervals,
)


def build_interval(start, end):
    return Interval(datetime.fromisoformat(f"{start}Z"), datetime.fromisoformat(f"{end}Z"))


WEEK = build_interval("2027-03-08T00:00", "2027-03-15T12:00")


def expand(day, start, end, time_zone="UTC", window=WEEK):
    return expand_free_times([{"day": day, "start": start, "end": end}], time_zone, window)


def test_free_time_is_read_in_its_time_zone():
    assert expand(4, "18:00", "22:00", "Europe/Paris") == [
        build_interval("2027-03-12T17:00", "2027-03-12T21:00")
    ]


def test_free_time_crosses_midnight():
    assert expand(4, "22:00", "02:00") == [build_interval("2027-03-12T22:00", "2027-03-13T02:00")]


def test_free_time_from_day_before_window_is_clipped():
    assert expand(6, "22:00", "02:00")[0] == build_interval("2027-03-08T00:00", "2027-03-08T02:00")


def test_free_time_across_daylight_saving_change_keeps_wall_clock_end():
    assert expand(5, "22:00", "04:00", "America/New_York") == [
        build_interval("2027-03-14T03:00", "2027-03-14T08:00")
    ]


def test_equal_wall_clock_times_in_distant_zones_do_not_overlap():
    paris = expand(4, "18:00", "22:00", "Europe/Paris")
    new_york = expand(4, "18:00", "22:00", "America/New_York")

    assert intersect_intervals(paris, new_york) == []


def test_free_times_on_different_weekdays_overlap_after_midnight():
    overlap = intersect_intervals(expand(4, "22:00", "03:00"), expand(5, "01:00", "09:00"))

    assert overlap == [build_interval("2027-03-13T01:00", "2027-03-13T03:00")]


def test_outing_starts_on_next_half_hour():
    starts = list_outing_starts([build_interval("2027-03-12T18:10", "2027-03-12T19:30")])

    assert starts == [datetime.fromisoformat("2027-03-12T18:30Z")]


def test_interval_shorter_than_outing_has_no_start():
    assert list_outing_starts([build_interval("2027-03-12T18:10", "2027-03-12T19:15")]) == []


hour_sets = st.sets(st.integers(0, 30))


def convert_hours(hours):
    starts = [WEEK.start + timedelta(hours=hour) for hour in hours]
    return merge_intervals(Interval(start, start + timedelta(hours=1)) for start in starts)


@settings(derandomize=True, max_examples=50, deadline=None)
@given(hour_sets, hour_sets)
def test_intersection_agrees_with_set_intersection(first_hours, second_hours):
    intersection = intersect_intervals(convert_hours(first_hours), convert_hours(second_hours))

    assert intersection == convert_hours(first_hours & second_hours)
