from dataclasses import dataclass
from uuid import UUID

from emcee_server.errors import ConflictError
from emcee_server.places.models import Show
from emcee_server.places.service import get_place
from emcee_server.places.shows import get_show
from emcee_server.plans.models import Plan


@dataclass(frozen=True)
class VenueChoice:
    """One of a stored place, a show, or a typed name with its address and time zone."""

    place_id: UUID | None = None
    show_id: UUID | None = None
    name: str = ""
    address: str | None = None
    time_zone: str = "UTC"

    def is_venue_of(self, plan: Plan) -> bool:
        if (self.place_id, self.show_id) != (plan.place_id, plan.show_id):
            return False
        is_typed = self.place_id is None and self.show_id is None
        return not is_typed or (self.name, self.address or None) == (plan.place_name, plan.address)


def assign_venue(plan: Plan, choice: VenueChoice) -> None:
    """Copy the venue's details to `plan`. Only a typed venue's come from the client."""
    place = get_place(choice.place_id) if choice.place_id else None
    show = get_show(choice.show_id) if choice.show_id else None
    plan.place, plan.place_id, plan.show_id = place, choice.place_id, choice.show_id
    plan.show_starts_at, plan.is_show_cancelled = None, False
    if place is not None:
        plan.place_name, plan.address, plan.time_zone = place.name, place.address, place.time_zone
        plan.website, plan.phone = place.website, place.phone
    elif show is not None:
        if show.is_cancelled:
            raise ConflictError("show_cancelled", f"Show {show.id} is cancelled.")
        copy_show_details(plan, show)
    else:
        plan.place_name, plan.address = choice.name, choice.address or None
        plan.time_zone, plan.website, plan.phone = choice.time_zone, None, None


def copy_show_details(plan: Plan, show: Show) -> None:
    plan.place_name, plan.time_zone = show.title, show.time_zone
    plan.address = show.venue or show.city
    plan.website, plan.phone = show.url, None
    plan.show_starts_at, plan.is_show_cancelled = show.starts_at, show.is_cancelled
