from datetime import timedelta
from uuid import uuid4

from emcee_server.clock import get_current_time
from tests.friends.helpers import create_friendships
from tests.support.clients import ApiClient

TYPED_VENUE = {"name": "Sam’s flat", "address": "3 Rue Secrète", "timeZone": "Europe/Paris"}


def build_plan_body(*invitees, **fields):
    return {
        "clientId": str(uuid4()),
        "title": "Dinner",
        "venue": TYPED_VENUE,
        "startsAt": (get_current_time() + timedelta(days=2)).isoformat(),
        "inviteeIds": [str(invitee.id) for invitee in invitees],
    } | fields


def create_plan(host, *invitees, **fields):
    """Make `invitees` friends of `host`, create a plan through the API, and return its JSON."""
    create_friendships(host, *invitees)
    response = ApiClient(host).post("/plans", build_plan_body(*invitees, **fields))
    assert response.status_code == 201, response.json
    return response.json


def answer_plan(user, plan, answer):
    return ApiClient(user).put(f"/plans/{plan['id']}/answer", {"answer": answer})


def fetch_plan(user, plan):
    return ApiClient(user).get(f"/plans/{plan['id']}")


def edit_plan(user, plan, **changes):
    body = {"title": plan["title"], "venue": TYPED_VENUE, "startsAt": plan["startsAt"]}
    return ApiClient(user).patch(f"/plans/{plan['id']}", body | changes)
