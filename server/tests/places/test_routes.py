from datetime import timedelta

import pytest
import time_machine

from emcee_server.clock import get_current_time
from emcee_server.places import shows
from emcee_server.places.categories import PlaceCategory
from tests.factories import create_user
from tests.places.factories import LYON, create_place, create_show
from tests.support.clients import ApiClient
from tests.support.queries import count_queries


def list_place_names(user, **query):
    suggestions = ApiClient(user).get("/places", **LYON | query).json["suggestions"]
    return [suggestion["place"]["name"] for suggestion in suggestions]


def list_show_titles(user):
    return [show["title"] for show in ApiClient(user).get("/shows", **LYON).json["shows"]]


def test_typed_city_lists_places_by_distance_not_by_address(sam):
    create_place("Nori", address=None)
    create_place("Paris Bistro", lat=48.85, lng=2.35, address="1 Rue de Lyon")

    city = ApiClient(sam).get("/cities", query="lyon").json["cities"][0]

    assert list_place_names(sam, lat=city["lat"], lng=city["lng"]) == ["Nori"]


def test_nearest_city_names_device_location(sam):
    assert ApiClient(sam).get("/cities/nearest", **LYON).json["city"]["name"] == "Lyon"


def test_distance_is_in_meters(sam):
    create_place(lat=LYON["lat"] + 0.01)

    assert ApiClient(sam).get("/places", **LYON).json["suggestions"][0]["distanceMeters"] == 1112


def test_nearer_place_ranks_first_although_its_longitude_differs_more(sam):
    create_place("North", lat=LYON["lat"] + 0.010)
    create_place("East", lng=LYON["lng"] + 0.012)

    assert list_place_names(sam) == ["East", "North"]


def test_liked_category_ranks_above_many_nearer_places(app):
    for index in range(15):
        create_place(f"Restaurant {index}")
    create_place("Le Meeple", PlaceCategory.GAMES, lat=LYON["lat"] + 0.02)

    assert list_place_names(create_user(interests=["games"]))[0] == "Le Meeple"


@time_machine.travel("2027-03-08T09:00Z")
def test_reason_is_computed_for_each_viewer(app):
    create_place(opening_hours="Fr 19:00-23:00")
    friday = [{"day": 4, "start": "18:00", "end": "23:00"}]
    fan = create_user(interests=["food"], free_times=friday, time_zone="Europe/Paris")

    reasons = [
        ApiClient(user).get("/places", **LYON).json["suggestions"][0]["reason"]
        for user in (fan, create_user())
    ]

    assert reasons == [
        {"interest": "food", "freeAt": "2027-03-12T18:00:00+00:00", "isOpen": True},
        {"interest": None, "freeAt": None, "isOpen": False},
    ]


def test_category_filters_places(sam):
    create_place("Nori")
    create_place("Jardin", PlaceCategory.PARK)

    assert list_place_names(sam, category="park") == ["Jardin"]


@pytest.mark.parametrize(("query", "expected"), [("CAFE lu", ["Café Lune"]), ("%", [])])
def test_query_filters_places_by_name(sam, query, expected):
    create_place("Nori")
    create_place("Café Lune")

    assert list_place_names(sam, query=query) == expected


def test_suggestions_take_three_queries(sam):
    for category in PlaceCategory:
        create_place(category=category)
    client = ApiClient(sam)

    assert count_queries(lambda: client.get("/places", **LYON)) == 3


@pytest.mark.parametrize("lat", ["91", "nan", "north"])
def test_invalid_latitude_is_refused(sam, lat):
    assert ApiClient(sam).get("/places", lat=lat, lng=0).status_code == 422


def test_pole_has_no_places(sam):
    assert list_place_names(sam, lat=90, lng=180) == []


def test_shows_omit_started_cancelled_and_distant_ones(sam):
    create_show("Upcoming")
    create_show("Started", starts_at=get_current_time() - timedelta(minutes=1))
    create_show("Cancelled", is_cancelled=True)
    create_show("In Paris", city_id=2988507)

    assert list_show_titles(sam) == ["Upcoming"]


def test_all_day_show_is_listed_during_its_day(sam):
    create_show("Fair", is_all_day=True, starts_at=get_current_time() - timedelta(hours=15))

    assert list_show_titles(sam) == ["Fair"]


def test_show_pages_cover_equal_start_times_once(sam, monkeypatch):
    monkeypatch.setattr(shows, "PAGE_SIZE", 2)
    starts_at = get_current_time() + timedelta(days=1)
    for title in "ABC":
        create_show(title, starts_at=starts_at)
    client = ApiClient(sam)

    first_page = client.get("/shows", **LYON).json
    last_page = client.get("/shows", **LYON, after=first_page["nextCursor"]).json

    assert sorted(show["title"] for show in first_page["shows"] + last_page["shows"]) == [*"ABC"]
    assert last_page["nextCursor"] is None
