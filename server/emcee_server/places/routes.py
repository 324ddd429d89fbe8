from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user
from emcee_server.blueprints import create_blueprint
from emcee_server.places import cities, service, shows
from emcee_server.places.geometry import Coordinates
from emcee_server.places.models import Place, Show
from emcee_server.places.opening_hours import list_opening_days
from emcee_server.places.schemas import (
    CityListSchema,
    CityQuerySchema,
    NearestCitySchema,
    OpeningHoursSchema,
    OriginQuerySchema,
    PlaceQuerySchema,
    PlaceSchema,
    PlaceSuggestionListSchema,
    ShowPageSchema,
    ShowQuerySchema,
    ShowSchema,
)

blueprint = create_blueprint("places")


@blueprint.get("/cities")
@blueprint.arguments(CityQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CityListSchema)
def search_cities(query: str) -> dict[str, Any]:
    """Return the cities that match a typed name, best match first."""
    return {"cities": cities.search_cities(query)}


@blueprint.get("/cities/nearest")
@blueprint.arguments(OriginQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, NearestCitySchema)
def get_nearest_city(lat: float, lng: float) -> dict[str, Any]:
    """Return the city that a point belongs to."""
    return {"city": cities.find_metropolitan_city(Coordinates(lat, lng))}


@blueprint.get("/places")
@blueprint.arguments(PlaceQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, PlaceSuggestionListSchema)
def suggest_places(lat: float, lng: float, **filters: Any) -> dict[str, Any]:
    """Return the places near a point that suit the caller best, each with its reason."""
    preferences = service.build_preferences(get_current_user())
    suggestions = service.suggest_places(Coordinates(lat, lng), preferences, **filters)
    return {
        "suggestions": suggestions[: service.SUGGESTION_COUNT],
        "categories": list(dict.fromkeys(item.place.category for item in suggestions)),
    }


@blueprint.get("/places/<uuid:place_id>")
@blueprint.response(200, PlaceSchema)
def get_place(place_id: UUID) -> Place:
    """Return a place."""
    return service.get_place(place_id)


@blueprint.get("/places/<uuid:place_id>/opening-hours")
@blueprint.response(200, OpeningHoursSchema)
def get_opening_hours(place_id: UUID) -> dict[str, Any]:
    """Return a place's hours for seven days from its current date, or no days if it lists none."""
    return {"days": list_opening_days(service.get_place(place_id))}


@blueprint.get("/shows")
@blueprint.arguments(ShowQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ShowPageSchema)
def list_shows(lat: float, lng: float, after: UUID | None = None) -> shows.ShowPage:
    """Return the upcoming shows near a point, earliest first."""
    return shows.list_upcoming_shows(Coordinates(lat, lng), after)


@blueprint.get("/shows/<uuid:show_id>")
@blueprint.response(200, ShowSchema)
def get_show(show_id: UUID) -> Show:
    """Return a show."""
    return shows.get_show(show_id)
