import pytest
import time_machine
from sqlalchemy import select

from emcee_server.database import db
from emcee_server.places.models import Show
from tests.plans.factories import answer_plan, create_plan, edit_plan, fetch_plan
from tests.support.jobs import run_due_jobs

ONE_HOUR_BEFORE_SHOW = "2027-03-12T18:00:00+00:00"


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel("2027-03-10T12:00Z"):
        yield


@pytest.fixture
def import_show(app, tmp_path):
    def run_import(start="20270312T190000Z", venue="Le Caveau", status="CONFIRMED"):
        event = f"UID:a\nSUMMARY:Night Ferry\nDTSTART:{start}\nLOCATION:{venue}\nSTATUS:{status}"
        file = tmp_path / "shows.ics"
        file.write_text(f"BEGIN:VCALENDAR\nBEGIN:VEVENT\n{event}\nEND:VEVENT\nEND:VCALENDAR\n")
        result = app.test_cli_runner().invoke(args=["import-shows", str(file), "--city", "Lyon"])
        assert result.exit_code == 0, result.exception
        run_due_jobs()

    return run_import


@pytest.fixture
def plan(sam, noor, import_show, push_sender):
    import_show()
    venue = {"showId": str(db.session.scalars(select(Show.id)).one())}
    plan = create_plan(sam, noor, venue=venue, startsAt=ONE_HOUR_BEFORE_SHOW)
    answer_plan(noor, plan, "yes")
    run_due_jobs()
    push_sender.pushes.clear()
    return plan


def test_plan_moves_by_as_much_as_its_show(sam, plan, import_show):
    import_show(start="20270313T200000Z")

    assert fetch_plan(sam, plan).json["startsAt"] == "2027-03-13T19:00:00+00:00"


def test_plan_that_the_host_already_moved_stays(sam, plan, import_show):
    edit_plan(sam, plan, venue={"showId": plan["showId"]}, startsAt="2027-03-13T20:00:00Z")

    import_show(start="20270313T200000Z")

    assert fetch_plan(sam, plan).json["startsAt"] == "2027-03-13T20:00:00+00:00"


@pytest.mark.parametrize(
    ("changes", "expected_body"),
    [
        ({"start": "20270313T200000Z"}, "Changed to Sat, Mar 13, 8:00 PM at Le Caveau"),
        ({"venue": "La Halle"}, "Changed to Fri, Mar 12, 7:00 PM at La Halle"),
        ({"status": "CANCELLED"}, "Night Ferry is listed as canceled."),
    ],
)
def test_everyone_is_notified_once(
    sam, noor, plan, import_show, push_sender, changes, expected_body
):
    import_show(**changes)
    import_show(**changes)

    pushes = [(push.user_id, push.body) for push in push_sender.pushes]
    assert sorted(pushes) == sorted([(sam.id, expected_body), (noor.id, expected_body)])


def test_cancelled_show_flags_the_plan_and_leaves_it_on(noor, plan, import_show):
    import_show(status="CANCELLED")

    assert fetch_plan(noor, plan).json.items() >= {"isShowCancelled": True, "state": "on"}.items()


def test_restored_show_clears_the_flag(noor, plan, import_show):
    import_show(status="CANCELLED")

    import_show()

    assert fetch_plan(noor, plan).json["isShowCancelled"] is False
