"""The meaning of OpenStreetMap tags."""

import re
from collections.abc import Mapping

import opening_hours

from emcee_server.places.categories import PlaceCategory
from emcee_server.places.importers.records import clean_text, clean_web_url

Tags = Mapping[str, object]

MAX_OPENING_HOURS_LENGTH = 1_000
MIN_PHONE_DIGIT_COUNT = 5

_TAGS_BY_CATEGORY = {
    PlaceCategory.RESTAURANT: "amenity=restaurant amenity=fast_food amenity=food_court",
    PlaceCategory.CAFE: "amenity=cafe",
    PlaceCategory.BAR: "amenity=bar amenity=pub amenity=biergarten",
    PlaceCategory.DESSERT: "amenity=ice_cream shop=pastry shop=chocolate shop=confectionery",
    PlaceCategory.PARK: (
        "leisure=park leisure=garden leisure=nature_reserve tourism=viewpoint tourism=zoo "
        "natural=beach"
    ),
    PlaceCategory.SPORTS: (
        "leisure=sports_centre leisure=stadium leisure=ice_rink leisure=swimming_pool "
        "leisure=water_park leisure=golf_course"
    ),
    PlaceCategory.MUSIC: "amenity=music_venue amenity=concert_hall amenity=karaoke_box",
    PlaceCategory.CINEMA: "amenity=cinema",
    PlaceCategory.THEATRE: "amenity=theatre",
    PlaceCategory.MUSEUM: "tourism=museum tourism=gallery amenity=arts_centre",
    PlaceCategory.BOOKS: "amenity=library shop=books",
    PlaceCategory.GAMES: (
        "leisure=bowling_alley leisure=escape_game leisure=amusement_arcade "
        "leisure=miniature_golf shop=games"
    ),
    PlaceCategory.NIGHTCLUB: "amenity=nightclub leisure=dance",
    PlaceCategory.SHOPPING: "amenity=marketplace shop=mall shop=department_store",
}
_CATEGORY_BY_TAG = {
    tag: category for category, tags in _TAGS_BY_CATEGORY.items() for tag in tags.split()
}
# In order of precedence: a café that also sells books is a café.
_CLASSIFYING_KEYS = ("amenity", "leisure", "tourism", "shop", "natural")
_PHONE_KEYS = ("phone", "contact:phone", "mobile", "contact:mobile")
_WEBSITE_KEYS = ("website", "contact:website", "url")
_PHONE_SEPARATORS = re.compile(r"[;,]|(?<=\d)[\s/]+(?=\+)")
# The pattern and the replacement of each typo that has only one reading.
_OPENING_HOURS_CORRECTIONS = (
    # A typographic dash.
    (r"[\u2010-\u2015]", "-"),
    # A three-letter weekday.
    *((rf"\b{day}\b", day[:2]) for day in ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")),
    # A missing space before or after a weekday.
    (r"(\d),([A-Z])", r"\1, \2"),
    (r"(Mo|Tu|We|Th|Fr|Sa|Su)(\d)", r"\1 \2"),
    # A final semicolon.
    (r"[; ]+$", ""),
)
# Countries that write the house number before the street. Most others write it after.
_NUMBER_FIRST_COUNTRIES = {"AU", "CA", "FR", "GB", "IE", "IN", "LU", "NZ", "PH", "SG", "US", "ZA"}


def classify_venue(tags: Tags) -> tuple[PlaceCategory, str | None] | None:
    """Return the category and a finer label, such as the cuisine, or None for a non-venue."""
    for key in _CLASSIFYING_KEYS:
        for value in _split_values(tags.get(key)):
            if category := _CATEGORY_BY_TAG.get(f"{key}={value.lower()}"):
                label = next(iter(_split_values(tags.get("cuisine"))), value)
                return category, None if label == category else label.replace("_", " ").capitalize()
    return None


def is_closed_to_public(tags: Tags) -> bool:
    return (
        tags.get("access") in ("private", "no")
        or tags.get("disused") == "yes"
        or tags.get("opening_hours") in ("closed", "off")
    )


def extract_address(tags: Tags, country_code: str) -> str | None:
    def get_part(name: str) -> str | None:
        return clean_text(tags.get(f"addr:{name}")) or clean_text(tags.get(f"contact:{name}"))

    street = get_part("street") or get_part("place")
    if street is None:
        return get_part("full")
    street_parts = [street, get_part("housenumber")]
    if country_code in _NUMBER_FIRST_COUNTRIES:
        street_parts.reverse()
    lines = (street_parts, [get_part("postcode"), get_part("city")])
    return ", ".join(" ".join(filter(None, line)) for line in lines if any(line))


def extract_phone(tags: Tags) -> str | None:
    for key in _PHONE_KEYS:
        for number in _PHONE_SEPARATORS.split(clean_text(tags.get(key)) or ""):
            if sum(character.isdigit() for character in number) >= MIN_PHONE_DIGIT_COUNT:
                return str(number.strip())
    return None


def extract_website(tags: Tags) -> str | None:
    values = (value for key in _WEBSITE_KEYS for value in _split_values(tags.get(key)))
    return next(filter(None, map(clean_web_url, values)), None)


def extract_opening_hours(tags: Tags) -> str | None:
    """Return the opening hours if they are valid once common typos are corrected, or else None."""
    expression = clean_text(tags.get("opening_hours"), MAX_OPENING_HOURS_LENGTH)
    if expression is None or opening_hours.validate(expression):
        return expression
    for pattern, replacement in _OPENING_HOURS_CORRECTIONS:
        expression = re.sub(pattern, replacement, expression)
    return expression if opening_hours.validate(expression) else None


def _split_values(value: object) -> list[str]:
    if not isinstance(value, str):
        return []
    return [text for part in value.split(";") if (text := clean_text(part, len(part)))]
