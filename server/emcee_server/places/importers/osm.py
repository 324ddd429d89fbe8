"""Parses OpenStreetMap data given as GeoJSON or as Overpass JSON."""

import json
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from typing import Any

from emcee_server.places.categories import PlaceCategory
from emcee_server.places.cities import City, find_nearest_city
from emcee_server.places.geometry import Coordinates
from emcee_server.places.importers import osm_tags
from emcee_server.places.importers.records import (
    ParseResult,
    SkippedRecordError,
    UnreadableFileError,
    clean_text,
)

JsonObject = dict[str, Any]


@dataclass(frozen=True, slots=True)
class PlaceRecord:
    source_id: str
    name: str
    category: PlaceCategory
    specialty: str | None
    lat: float
    lng: float
    address: str | None
    website: str | None
    phone: str | None
    opening_hours: str | None
    time_zone: str
    country_code: str


@dataclass(frozen=True, slots=True)
class _Element:
    """A GeoJSON feature or an Overpass element, reduced to what the two have in common."""

    source_id: str | None
    tags: osm_tags.Tags
    # Unvalidated (lat, lng) pairs: one for a point, the outline for a way or a polygon.
    positions: list[tuple[object, object]]


def parse_places(text: str) -> ParseResult[PlaceRecord]:
    """Parse a whole file. Raises UnreadableFileError if it is in neither format."""
    result = ParseResult[PlaceRecord]()
    seen_source_ids = set()
    for element in _read_elements(text):
        try:
            record = _build_record(element)
            if record.source_id in seen_source_ids:
                raise SkippedRecordError("duplicate id")
        except SkippedRecordError as error:
            result.skip_counts[str(error)] += 1
        else:
            seen_source_ids.add(record.source_id)
            result.records.append(record)
    return result


def _read_elements(text: str) -> list[_Element]:
    try:
        document = _as_object(json.loads(text))
    except (ValueError, RecursionError) as error:
        raise UnreadableFileError(f"invalid JSON: {error}") from error
    if "error" in str(document.get("remark", "")):
        raise UnreadableFileError(f"the Overpass result is incomplete: {document['remark']}")
    if isinstance(document.get("elements"), list):
        return _read_overpass_elements([_as_object(item) for item in document["elements"]])
    if isinstance(document.get("features"), list):
        return [_read_feature(_as_object(item)) for item in document["features"]]
    if document.get("type") == "Feature":
        return [_read_feature(document)]
    raise UnreadableFileError(
        'expected a GeoJSON object with "features" or an Overpass object with "elements"'
    )


def _read_feature(feature: JsonObject) -> _Element:
    properties = _as_object(feature.get("properties"))
    source_id = clean_text(properties.get("@id")) or clean_text(feature.get("id")) or ""
    return _Element(
        # A bare number is not an OpenStreetMap id: other files use the same numbers.
        source_id=source_id if source_id.startswith(("node/", "way/", "relation/")) else None,
        # osmtogeojson can nest the tags.
        tags=_as_object(properties.get("tags")) or properties,
        positions=list(_iterate_positions(_as_object(feature.get("geometry")).get("coordinates"))),
    )


def _iterate_positions(coordinates: object) -> Iterator[tuple[object, object]]:
    """Flatten the coordinates of any GeoJSON geometry, whose positions are [lng, lat]."""
    match coordinates:
        case [list(), *_]:
            for child in coordinates:
                yield from _iterate_positions(child)
        case [lng, lat, *_]:
            yield lat, lng


def _read_overpass_elements(items: list[JsonObject]) -> list[_Element]:
    items_by_id = {f"{item.get('type')}/{item.get('id')}": item for item in items}
    return [
        _Element(
            source_id=f"{item['type']}/{item['id']}" if "type" in item and "id" in item else None,
            tags=_as_object(item["tags"]),
            positions=_list_overpass_positions(item, items_by_id),
        )
        # An element without tags is only a part of another one's geometry.
        for item in items
        if "tags" in item
    ]


def _list_overpass_positions(
    item: JsonObject, items_by_id: dict[str, JsonObject]
) -> list[tuple[object, object]]:
    """Read the output of `out center`, `out geom`, `out bb`, or `out` followed by `>`."""
    if "lat" in item or "center" in item:
        point = _as_object(item.get("center", item))
        return [(point.get("lat"), point.get("lon"))]
    if bounds := _as_object(item.get("bounds")):
        return [(bounds.get(f"{end}lat"), bounds.get(f"{end}lon")) for end in ("min", "max")]
    members = [_as_object(member) for member in _as_list(item.get("members"))]
    parts = [items_by_id.get(f"{member.get('type')}/{member.get('ref')}", {}) for member in members]
    node_ids = [node_id for part in [item, *parts] for node_id in _as_list(part.get("nodes"))]
    points = [items_by_id.get(f"node/{node_id}") for node_id in node_ids]
    points += _as_list(item.get("geometry"))
    return [(point.get("lat"), point.get("lon")) for point in points if isinstance(point, dict)]


def _build_record(element: _Element) -> PlaceRecord:
    classification = osm_tags.classify_venue(element.tags)
    if classification is None:
        raise SkippedRecordError("not a venue")
    name = clean_text(element.tags.get("name"))
    if name is None:
        raise SkippedRecordError("no name")
    if osm_tags.is_closed_to_public(element.tags):
        raise SkippedRecordError("private or closed")
    lat, lng = _compute_center(element.positions)
    city = _find_city(Coordinates(round(lat, 2), round(lng, 2)))
    category, specialty = classification
    return PlaceRecord(
        source_id=element.source_id or f"{name}@{lat:.4f},{lng:.4f}",
        name=name,
        category=category,
        specialty=clean_text(specialty),
        lat=lat,
        lng=lng,
        address=osm_tags.extract_address(element.tags, city.country_code),
        website=osm_tags.extract_website(element.tags),
        phone=osm_tags.extract_phone(element.tags),
        opening_hours=osm_tags.extract_opening_hours(element.tags),
        time_zone=city.time_zone,
        country_code=city.country_code,
    )


@lru_cache(maxsize=100_000)
def _find_city(rounded_coordinates: Coordinates) -> City:
    return find_nearest_city(rounded_coordinates)


def _compute_center(positions: list[tuple[object, object]]) -> Coordinates:
    """Return the centre of the bounding box, as Overpass's `out center` does."""
    if not positions:
        raise SkippedRecordError("no coordinates")
    lats = [_parse_degrees(lat, limit=90) for lat, _ in positions]
    lngs = [_parse_degrees(lng, limit=180) for _, lng in positions]
    return Coordinates(round((min(lats) + max(lats)) / 2, 7), round((min(lngs) + max(lngs)) / 2, 7))


def _parse_degrees(value: object, limit: int) -> float:
    """Accept a number or its text, which files converted from a spreadsheet hold."""
    try:
        degrees = float(str(value))
    except ValueError as error:
        raise SkippedRecordError("invalid coordinates") from error
    if not -limit <= degrees <= limit:
        raise SkippedRecordError("invalid coordinates")
    return degrees


def _as_object(value: object) -> JsonObject:
    return value if isinstance(value, dict) else {}


def _as_list(value: object) -> list[Any]:
    return value if isinstance(value, list) else []
