from tests.factories import create_user
from tests.places.factories import LYON
from tests.support.clients import ApiClient
from tests.support.jobs import run_periodic_task

FRIDAY_EVENING = {"day": 4, "start": "18:00", "end": "23:00"}
SUNDAY_IN_LYON = "2027-03-07T08:00Z"


def create_resident(display_name="Sam", **fields):
    defaults = LYON | {"time_zone": "Europe/Paris", "free_times": [FRIDAY_EVENING]}
    return create_user(display_name, **defaults | fields)


def run_generation(clock, now=SUNDAY_IN_LYON):
    clock.move_to(now)
    run_periodic_task("weekly_ideas.generate")


def list_ideas(user):
    return ApiClient(user).get("/weekly-ideas").json["ideas"]
