"""Invented places and shows, two plans, and this week's ideas.

The websites are under .example, and the phone numbers are in ranges reserved for fiction.
"""

import math
from datetime import datetime, time, timedelta
from typing import NamedTuple
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dev.seed.demo import Demo
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.places.categories import PlaceCategory as Category
from emcee_server.places.cities import City, find_cities_by_name
from emcee_server.places.importers.ical import ShowRecord
from emcee_server.places.importers.osm import PlaceRecord
from emcee_server.places.importers.storage import store_places, store_shows
from emcee_server.places.models import Place
from emcee_server.places.search_text import normalize_search_text
from emcee_server.plans.access import lock_plan
from emcee_server.plans.invitations import record_answer
from emcee_server.plans.models import Occasion, PlanAnswer
from emcee_server.plans.service import create_plan
from emcee_server.plans.venues import VenueChoice
from emcee_server.quotas.limits import Quota
from emcee_server.quotas.service import charge_quota
from emcee_server.weekly_ideas.models import IdeaAnswer, WeeklyAnswer, WeeklyIdea
from emcee_server.weekly_ideas.weeks import compute_week_start

FRIDAY, SATURDAY, SUNDAY = 4, 5, 6
LYON_TIME_ZONE = "Europe/Paris"


class DemoPlace(NamedTuple):
    french_name: str
    english_name: str
    category: Category
    specialty: str | None
    opening_hours: str | None


_PLACES = [
    DemoPlace("Nori", "Nori", Category.RESTAURANT, "Ramen", "Tu-Su 12:00-14:30,19:30-23:00"),
    DemoPlace("Café Hirondelle", "Swallow Coffee", Category.CAFE, None, "08:00-18:00"),
    DemoPlace("Le Meeple", "The Meeple", Category.GAMES, "Board game café", "Sa,Su 14:00-23:00"),
    DemoPlace("Bar des Lucioles", "Firefly Bar", Category.BAR, "Wine bar", "Tu-Sa 17:00-01:00"),
    DemoPlace("Givre", "Frost", Category.DESSERT, "Ice cream", "12:00-21:00"),
    DemoPlace("Jardin des Ombrelles", "Parasol Gardens", Category.PARK, None, "07:00-20:00"),
    DemoPlace("Chez Mirabelle", "Plum Kitchen", Category.RESTAURANT, "Bistro", None),
    DemoPlace(
        "Le Caveau Bleu", "The Blue Cellar", Category.MUSIC, "Jazz club", "Th-Sa 20:00-02:00"
    ),
    DemoPlace("Cinéma Bobine", "Reel House", Category.CINEMA, None, "13:30-23:30"),
    DemoPlace(
        "Musée des Automates", "Clockwork Museum", Category.MUSEUM, None, "Tu-Su 10:00-18:00"
    ),
    DemoPlace("La Page Cornée", "Dog-Ear Books", Category.BOOKS, None, "Mo-Sa 10:00-19:00"),
    DemoPlace("Bloc Perché", "High Perch", Category.SPORTS, "Climbing gym", "09:00-22:00"),
    DemoPlace("Théâtre du Strapontin", "Attic Theatre", Category.THEATRE, None, None),
    DemoPlace("Minuit Pile", "Five Past Twelve", Category.NIGHTCLUB, None, "Fr,Sa 23:00-05:00"),
    DemoPlace(
        "Halle aux Trouvailles", "Magpie Market", Category.SHOPPING, None, "Sa,Su 09:00-14:00"
    ),
    DemoPlace("Forno Luna", "Forno Luna", Category.RESTAURANT, "Pizza", "12:00-23:00"),
]
_FRENCH_STREETS = ["Rue des Tables", "Quai des Lanternes", "Place du Carrousel", "Rue Papillon"]
_ENGLISH_STREETS = ["Lantern Street", "Carousel Lane", "Juniper Road", "Ferry Walk"]
_PHONE_PREFIXES = {
    "Lyon": "04 65 71 00 ",
    "Paris": "01 99 00 00 ",
    "London": "020 7946 00",
    "New York City": "(212) 555-01",
}
# Title, index of the venue in _PLACES, weekday, and start time or None for all day.
_SHOWS = [
    ("Night Ferry Trio", 7, FRIDAY, time(20, 30)),
    ("Winter makers’ market", 14, SATURDAY, None),
    ("Improv: The Wrong Wedding", 12, SATURDAY, time(20)),
    ("Silent films with live piano", 8, SUNDAY, time(17)),
    ("Bouldering cup final", 11, 2, time(19)),
]


def add_demo_data(demo: Demo) -> None:
    for city_name in _PHONE_PREFIXES:
        _add_city(find_cities_by_name(city_name)[0])
    _add_plans(demo)
    _add_idea(demo, ("Sam", "Noor"), "Jardin des Ombrelles", _find_next(SATURDAY, time(10)))
    _add_idea(demo, ("Theo", "Ines"), "Cinéma Bobine", _find_next(SUNDAY, time(15)))


def _find_next(weekday: int, start: time, time_zone: str = LYON_TIME_ZONE) -> datetime:
    zone = ZoneInfo(time_zone)
    tomorrow = get_current_time().astimezone(zone).date() + timedelta(days=1)
    return datetime.combine(tomorrow + timedelta((weekday - tomorrow.weekday()) % 7), start, zone)


def _add_city(city: City) -> None:
    places = [_build_place(city, index, place) for index, place in enumerate(_PLACES)]
    store_places(places)
    shows = [
        ShowRecord(
            uid=title,
            recurrence_id=str(week),
            title=title,
            venue=places[venue_index].name,
            starts_at=_find_next(weekday, start or time.min, city.time_zone)
            + timedelta(weeks=week),
            is_all_day=start is None,
            url=places[venue_index].website,
        )
        for title, venue_index, weekday, start in _SHOWS
        for week in range(0, 12, 3)
    ]
    store_shows(shows, city)


def _build_place(city: City, index: int, place: DemoPlace) -> PlaceRecord:
    is_french = city.country_code == "FR"
    name = place.french_name if is_french else place.english_name
    streets = _FRENCH_STREETS if is_french else _ENGLISH_STREETS
    # The places lie on a spiral. In Lyon its centre is the demo users' home.
    lat, lng = (45.764, 4.8357) if city.name == "Lyon" else city.coordinates
    radius_degrees, angle = 0.004 + 0.002 * index, 2.4 * index
    return PlaceRecord(
        source_id=f"demo/{city.id}/{index}",
        name=name,
        category=place.category,
        specialty=place.specialty,
        lat=lat + radius_degrees * math.cos(angle),
        lng=lng + radius_degrees * math.sin(angle),
        address=f"{12 + 3 * index} {streets[index % len(streets)]}, {city.name}",
        website=f"https://{normalize_search_text(name).replace(' ', '-')}.example",
        phone=f"{_PHONE_PREFIXES[city.name]}{12 + index}",
        opening_hours=place.opening_hours,
        time_zone=city.time_zone,
        country_code=city.country_code,
    )


def _get_lyon_place(name: str) -> Place:
    query = select(Place).where(Place.name == name, Place.address.endswith("Lyon"))
    return db.session.scalars(query).one()


def _add_plans(demo: Demo) -> None:
    sam, noor, theo, ines = (demo.users[name].id for name in ("Sam", "Noor", "Theo", "Ines"))
    dinner = create_plan(
        noor,
        client_id=uuid4(),
        title="Ramen night",
        venue=VenueChoice(place_id=_get_lyon_place("Nori").id),
        starts_at=_find_next(FRIDAY, time(19, 30)),
        invitee_ids=[sam, theo, ines],
        chat_id=demo.chats["Friday crew"].chat.id,
    )
    for guest_id in (sam, theo, ines):
        record_answer(lock_plan(dinner.id), guest_id, PlanAnswer.YES)
    game_night = create_plan(
        theo,
        client_id=uuid4(),
        title="Game night at Theo’s",
        occasion=Occasion.GAMENIGHT,
        venue=VenueChoice(
            name="Theo’s place", address="8 Rue Papillon, Lyon", time_zone=LYON_TIME_ZONE
        ),
        starts_at=_find_next(SATURDAY, time(20)) + timedelta(weeks=1),
        invitee_ids=[sam, noor, ines],
        invite_text="I finally have enough chairs. Bring a game you think you can win.",
        checklist=["Crisps and dips", "Something fizzy", "A party game", "Folding table"],
    )
    record_answer(lock_plan(game_night.id), noor, PlanAnswer.MAYBE)
    game_night.checklist[2].claimed_by_id = noor
    game_night.checklist[3].claimed_by_id, game_night.checklist[3].done = theo, True


def _add_idea(demo: Demo, names: tuple[str, str], place_name: str, starts_at: datetime) -> None:
    """The second user has already said yes, so a yes from the first is a match."""
    users = [demo.users[name] for name in names]
    first_user_id, second_user_id = sorted(user.id for user in users)
    idea = WeeklyIdea(
        week_start=compute_week_start(get_current_time(), LYON_TIME_ZONE),
        first_user_id=first_user_id,
        second_user_id=second_user_id,
        place=_get_lyon_place(place_name),
        suggested_at=starts_at,
        answers=[WeeklyAnswer(user_id=users[1].id, answer=IdeaAnswer.YES)],
    )
    db.session.add(idea)
    for user in users:
        charge_quota(user, Quota.WEEKLY_IDEAS)
