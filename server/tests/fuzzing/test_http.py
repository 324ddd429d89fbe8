"""Runs the route scenarios. A 500, or a response outside the schema, fails a test."""

import pytest

from emcee_server.production import create_production_services
from tests.fuzzing.sessions import FuzzingSession, ValidatingSession
from tests.places.factories import create_place, create_show
from tests.route_scenarios import SCENARIOS
from tests.route_scenarios.group import Group
from tests.route_scenarios.outside_services import run_outside_services
from tests.support.environment import build_environment
from tests.support.openapi import list_operations


@pytest.fixture(scope="module")
def running_services():
    with run_outside_services() as services:
        yield services


@pytest.fixture
def services(app, settings, running_services, monkeypatch):
    """The application calls the loopback services through its production clients."""
    for name, value in (build_environment(settings) | running_services.environment).items():
        monkeypatch.setenv(name, value)
    create_production_services().install(app)
    return running_services


@pytest.fixture
def catalog_ids(app):
    return {"placeId": str(create_place().id), "showId": str(create_show().id)}


@pytest.mark.usefixtures("catalog_ids")
def test_scenarios_call_every_operation_successfully(services):
    session = ValidatingSession()
    group = Group(session, services)

    for run_scenario in SCENARIOS:
        run_scenario(group)

    missing_operations = set(list_operations()) - session.called_operations
    assert not missing_operations, "Add a request for each to tests/route_scenarios/"


@pytest.mark.parametrize("run_scenario", SCENARIOS)
def test_responses_to_varied_requests_match_the_schema(services, catalog_ids, run_scenario):
    session = FuzzingSession()
    group = Group(session, services)
    session.known_ids = catalog_ids | {
        "chatId": str(group.chat.id),
        **dict.fromkeys(["userId", "inviteeId", "payerId", "collectorId"], group.user_ids[1]),
        "recipientId": group.user_ids[-1],
    }

    run_scenario(group)
