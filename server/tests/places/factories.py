from datetime import timedelta
from uuid import uuid4

from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.places.categories import PlaceCategory
from emcee_server.places.geometry import compute_mercator_y
from emcee_server.places.models import Place, Show
from emcee_server.places.search_text import normalize_search_text

LYON = {"lat": 45.764, "lng": 4.8357}
LYON_CITY_ID = 2996944


def create_place(name="Nori", category=PlaceCategory.RESTAURANT, **fields):
    fields = LYON | {"time_zone": "Europe/Paris", "country_code": "FR"} | fields
    place = Place(
        source_id=uuid4().hex,
        name=name,
        search_name=normalize_search_text(name),
        category=category,
        mercator_y=compute_mercator_y(fields["lat"]),
        **fields,
    )
    db.session.add(place)
    db.session.commit()
    return place


def create_show(title="Night Ferry", **fields):
    defaults = {
        "city_id": LYON_CITY_ID,
        "city": "Lyon",
        "venue": "Le Caveau",
        "starts_at": get_current_time() + timedelta(days=2),
        "is_all_day": False,
        "time_zone": "Europe/Paris",
    }
    show = Show(title=title, uid=uuid4().hex, recurrence_id="", **defaults | fields)
    db.session.add(show)
    db.session.commit()
    return show
