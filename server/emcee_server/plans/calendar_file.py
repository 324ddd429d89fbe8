from datetime import UTC, timedelta

from icalendar import Calendar, Event

from emcee_server.clock import get_current_time
from emcee_server.plans.models import Plan, PlanState

EVENT_DURATION = timedelta(hours=2)


def build_calendar_file(plan: Plan, public_url: str) -> bytes:
    """Return the plan as iCalendar data. Its UID is stable, so a second import updates it."""
    starts_at = plan.starts_at.astimezone(UTC)
    event = Event()
    event.add("uid", str(plan.id))
    event.add("sequence", plan.revision)
    event.add("dtstamp", get_current_time())
    event.add("dtstart", starts_at)
    event.add("dtend", starts_at + EVENT_DURATION)
    event.add("summary", plan.title)
    event.add("location", ", ".join(filter(None, (plan.place_name, plan.address))))
    event.add("description", "\n".join(filter(None, (plan.invite_text, plan.website, plan.phone))))
    event.add("url", f"{public_url}/plans/{plan.id}")
    event.add("status", "CANCELLED" if plan.state is PlanState.CANCELLED else "CONFIRMED")
    calendar = Calendar()
    calendar.add("prodid", "-//Emcee//Plans//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
