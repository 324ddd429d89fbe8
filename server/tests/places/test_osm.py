import json

import pytest

from emcee_server.places.importers.osm import parse_places
from emcee_server.places.importers.records import UnreadableFileError

LYON_POINT = {"type": "Point", "coordinates": [4.83, 45.76]}
CAFE_TAGS = {"amenity": "cafe", "name": "Café Lune"}
SQUARE = [[4.80, 45.70], [4.82, 45.70], [4.82, 45.72], [4.80, 45.72], [4.80, 45.70]]


def build_feature(tags=None, geometry=LYON_POINT, feature_id="node/1"):
    properties = CAFE_TAGS | (tags or {})
    return {"type": "Feature", "id": feature_id, "properties": properties, "geometry": geometry}


def parse_features(*features):
    return parse_places(json.dumps({"type": "FeatureCollection", "features": features}))


def parse_record(tags=None, geometry=LYON_POINT):
    return parse_features(build_feature(tags, geometry)).records[0]


def test_point_keeps_latitude_and_longitude_apart():
    record = parse_record()

    assert (record.name, record.lat, record.lng) == ("Café Lune", 45.76, 4.83)


def test_record_takes_time_zone_of_nearest_city():
    assert parse_record().time_zone == "Europe/Paris"


@pytest.mark.parametrize(
    "geometry",
    [
        {"type": "LineString", "coordinates": SQUARE},
        {"type": "Polygon", "coordinates": [SQUARE]},
        {"type": "MultiPolygon", "coordinates": [[SQUARE]]},
    ],
)
def test_shape_is_located_at_its_center(geometry):
    record = parse_record(geometry=geometry)

    assert (record.lat, record.lng) == (45.71, 4.81)


@pytest.mark.parametrize(
    "location",
    [
        {"type": "node", "lat": 45.71, "lon": 4.81},
        {"center": {"lat": 45.71, "lon": 4.81}},
        {"bounds": {"minlat": 45.7, "minlon": 4.8, "maxlat": 45.72, "maxlon": 4.82}},
        {"geometry": [{"lat": 45.7, "lon": 4.8}, None, {"lat": 45.72, "lon": 4.82}]},
        {"nodes": [1, 2]},
        {"type": "relation", "members": [{"type": "way", "ref": 3}]},
    ],
)
def test_overpass_element_is_located_in_every_output_mode(location):
    elements = [
        {"type": "way", "id": 9, "tags": CAFE_TAGS} | location,
        {"type": "node", "id": 1, "lat": 45.7, "lon": 4.8},
        {"type": "node", "id": 2, "lat": 45.72, "lon": 4.82},
        {"type": "way", "id": 3, "nodes": [1, 2]},
    ]

    result = parse_places(json.dumps({"elements": elements}))

    assert [(record.lat, record.lng) for record in result.records] == [(45.71, 4.81)]


def test_both_formats_give_same_source_id():
    element = {"type": "node", "id": 1, "lat": 45.76, "lon": 4.83, "tags": CAFE_TAGS}

    assert parse_places(json.dumps({"elements": [element]})).records == [parse_record()]


def test_row_numbers_are_not_used_as_source_ids():
    first = parse_features(build_feature({"name": "A"}, feature_id=1)).records[0]
    second = parse_features(build_feature({"name": "B"}, feature_id=1)).records[0]

    assert first.source_id != second.source_id


@pytest.mark.parametrize(
    ("tags", "field_name", "expected"),
    [
        ({"amenity": "restaurant;club"}, "category", "restaurant"),
        ({"shop": "books"}, "category", "cafe"),
        ({"amenity": None, "leisure": "bowling_alley"}, "specialty", "Bowling alley"),
        ({"cuisine": "bubble_tea;cake"}, "specialty", "Bubble tea"),
        ({"name": " Café\n\x00Lune "}, "name", "Café Lune"),
        ({"name": "\x1b[1;31mCafé\x1b[0m\rLune"}, "name", "Café Lune"),
        ({"name": "Café\u202e Lune\x9b"}, "name", "Café Lune"),
        ({"name": 1912}, "name", "1912"),
        ({"contact:phone": "+33 4 65 71 00 01"}, "phone", "+33 4 65 71 00 01"),
        ({"phone": "+33 4 65 71 00 01;+33 4 65 71 00 02"}, "phone", "+33 4 65 71 00 01"),
        ({"phone": "no"}, "phone", None),
        ({"contact:website": "lune.example/menu"}, "website", "https://lune.example/menu"),
        ({"website": "http://a.example;http://b.example"}, "website", "http://a.example"),
        ({"website": "javascript:alert(1)"}, "website", None),
        ({"website": "hello@lune.example"}, "website", None),
        ({"opening_hours": "Mo-Fr 08:00-18:00"}, "opening_hours", "Mo-Fr 08:00-18:00"),
        ({"opening_hours": "quand on veut"}, "opening_hours", None),
        ({"contact:street": "Rue Neuve", "contact:housenumber": "3"}, "address", "3 Rue Neuve"),
        (
            {"addr:street": "Rue Neuve", "addr:postcode": "69002", "addr:city": "Lyon"},
            "address",
            "Rue Neuve, 69002 Lyon",
        ),
        ({"addr:housenumber": "3"}, "address", None),
    ],
)
def test_tags_map_to_field(tags, field_name, expected):
    assert getattr(parse_record(tags), field_name) == expected


@pytest.mark.parametrize(
    ("typed_hours", "expected_hours"),
    [
        ("Mo-Fr 10:00\u201316:00", "Mo-Fr 10:00-16:00"),
        ("Tue-Sun 11:00-23:00", "Tu-Su 11:00-23:00"),
        ("Tu 08:00-15:00,Th 18:00-23:00", "Tu 08:00-15:00, Th 18:00-23:00"),
        ("Fr,Sa11:00-01:00", "Fr,Sa 11:00-01:00"),
        ("Su 12:00-14:00; ", "Su 12:00-14:00"),
    ],
)
def test_typo_in_opening_hours_is_corrected(typed_hours, expected_hours):
    assert parse_record({"opening_hours": typed_hours}).opening_hours == expected_hours


def test_coordinates_given_as_text_are_read():
    record = parse_record(geometry={"type": "Point", "coordinates": ["4.83", "45.76"]})

    assert (record.lat, record.lng) == (45.76, 4.83)


def test_house_number_follows_street_in_austria():
    salzburg = {"type": "Point", "coordinates": [13.04, 47.8]}

    record = parse_record({"addr:street": "Mondgasse", "addr:housenumber": "3"}, salzburg)

    assert record.address == "Mondgasse 3"


@pytest.mark.parametrize(
    ("feature", "reason"),
    [
        (build_feature({"amenity": "public_bookcase"}), "not a venue"),
        ("text", "not a venue"),
        (build_feature({"name": " "}), "no name"),
        (build_feature({"access": "private"}), "private or closed"),
        (build_feature(geometry=None), "no coordinates"),
        (build_feature(geometry={"coordinates": [842e3, 6519e3]}), "invalid coordinates"),
        (build_feature(geometry={"coordinates": [float("nan"), 45]}), "invalid coordinates"),
        (build_feature(geometry={"coordinates": ["4,83", "45,76"]}), "invalid coordinates"),
        (build_feature(feature_id="node/2"), "duplicate id"),
    ],
)
def test_bad_record_is_counted_and_others_are_kept(feature, reason):
    result = parse_features(build_feature(feature_id="node/2"), feature)

    assert (len(result.records), result.skip_counts) == (1, {reason: 1})


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("", "invalid JSON"),
        ('{"features": [', "invalid JSON"),
        ("[]", "expected a GeoJSON object"),
        ('{"elements": [], "remark": "runtime error: Query timed out"}', "incomplete"),
    ],
)
def test_unreadable_file_is_refused(text, message):
    with pytest.raises(UnreadableFileError, match=message):
        parse_places(text)
