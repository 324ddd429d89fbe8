import pytest

from emcee_server.places.cities import (
    find_cities_by_name,
    find_metropolitan_city,
    find_nearest_city,
    search_cities,
)
from emcee_server.places.geometry import Coordinates


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("lyon", "Lyon, France"),
        ("LYON ", "Lyon, France"),
        ("Saint-Etienne", "Saint-Étienne, France"),
        ("st etienne", "Saint-Étienne, France"),
        ("sao paulo", "São Paulo, Brazil"),
        ("lodz", "Łódź, Poland"),
        ("München", "Munich, Germany"),
        ("東京", "Tokyo, Japan"),
        ("new york", "New York City, New York, United States"),
        ("marsei", "Marseille, France"),
        ("Paris, TX", "Paris, Texas, United States"),
        ("durham, united k", "Durham, United Kingdom"),
    ],
)
def test_search_ranks_intended_city_first(query, expected_name):
    assert search_cities(query)[0].full_name == expected_name


def test_ambiguous_name_gives_choice_with_largest_first():
    cities = search_cities("Paris")

    assert [city.country_code for city in cities[:2]] == ["FR", "US"]


def test_search_omits_numbered_districts():
    assert "Lyon 03" not in [city.name for city in search_cities("Lyon")]


@pytest.mark.parametrize("query", ["", "  ", ",", "|", "zzzzqqq", "Lyon, Japan"])
def test_search_without_match_is_empty(query):
    assert search_cities(query) == []


def test_lookup_by_name_does_not_accept_prefix():
    assert find_cities_by_name("Marsei") == []


def test_nearest_city_is_found_far_from_any_city():
    assert find_nearest_city(Coordinates(66.5, -18.0)).time_zone == "Atlantic/Reykjavik"


def test_metropolitan_city_outweighs_nearer_suburb():
    assert find_metropolitan_city(Coordinates(45.764, 4.865)).name == "Lyon"


def test_open_ocean_has_no_metropolitan_city():
    assert find_metropolitan_city(Coordinates(0, -30)) is None
