import pytest
import time_machine
from icalendar import Calendar

from emcee_server.accounts.signals import account_closing
from tests.factories import create_chat
from tests.plans.factories import TYPED_VENUE, answer_plan, create_plan, edit_plan, fetch_plan
from tests.support.clients import ApiClient
from tests.support.jobs import run_due_jobs

START = "2027-03-12T18:30:00+00:00"


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel("2027-03-10T12:00Z") as traveller:
        yield traveller


@pytest.fixture
def plan(sam, noor, theo, push_sender):
    """A plan to which Noor has said yes and Theo no, with its pushes so far discarded."""
    plan = create_plan(sam, noor, theo, startsAt=START)
    answer_plan(noor, plan, "yes")
    answer_plan(theo, plan, "no")
    run_due_jobs()
    push_sender.pushes.clear()
    return plan


def collect_pushes(push_sender):
    run_due_jobs()
    return {push.user_id: push.body for push in push_sender.pushes}


def cancel_plan(user, plan):
    return ApiClient(user).post(f"/plans/{plan['id']}/cancel")


@pytest.mark.parametrize(
    ("changes", "body"),
    [
        ({"startsAt": "2027-03-13T19:00:00Z"}, "Changed to Sat, Mar 13, 8:00 PM at Sam’s flat"),
        ({"venue": TYPED_VENUE | {"name": "Park"}}, "Changed to Fri, Mar 12, 7:30 PM at Park"),
    ],
)
def test_changed_time_or_place_notifies_everyone(plan, sam, noor, theo, push_sender, changes, body):
    edit_plan(sam, plan, **changes)

    assert collect_pushes(push_sender) == {noor.id: body, theo.id: body}


def test_changed_title_notifies_nobody(plan, sam, push_sender):
    assert edit_plan(sam, plan, title="Supper").json["title"] == "Supper"
    assert collect_pushes(push_sender) == {}


def test_guest_cannot_edit(plan, noor):
    assert edit_plan(noor, plan, title="Mine").status_code == 403


def test_guest_cannot_cancel(plan, noor):
    assert cancel_plan(noor, plan).status_code == 403


def test_cancellation_notifies_guests_who_have_not_declined(plan, sam, noor, push_sender):
    cancel_plan(sam, plan)

    assert collect_pushes(push_sender) == {noor.id: "This plan is canceled."}


def test_cancelled_plan_takes_no_answer(plan, sam, theo):
    cancel_plan(sam, plan)

    assert answer_plan(theo, plan, "yes").json["code"] == "plan_closed"


def test_cancellation_pins_next_plan_of_chat(sam):
    chat = create_chat(sam)
    first_plan, second_plan = (create_plan(sam, chatId=str(chat.id)) for _ in range(2))

    cancel_plan(sam, second_plan)

    assert str(chat.pinned_plan_id) == first_plan["id"]


def test_reminder_goes_to_those_coming_two_hours_before(plan, sam, noor, push_sender, clock):
    clock.move_to("2027-03-12T16:30Z")

    assert collect_pushes(push_sender).keys() == {sam.id, noor.id}


def test_rescheduled_plan_sends_no_reminder_for_old_time(plan, sam, push_sender, clock):
    edit_plan(sam, plan, startsAt="2027-03-13T19:00:00Z")
    clock.move_to("2027-03-12T16:30Z")

    assert sam.id not in collect_pushes(push_sender)


def test_cancelled_plan_sends_no_reminder(plan, sam, push_sender, clock):
    cancel_plan(sam, plan)
    clock.move_to("2027-03-12T16:30Z")

    assert sam.id not in collect_pushes(push_sender)


@pytest.mark.parametrize(("now", "state"), [("00:29", "on"), ("00:30", "past")])
def test_plan_is_past_six_hours_after_start_without_worker(plan, sam, clock, now, state):
    clock.move_to(f"2027-03-13T{now}Z")

    assert fetch_plan(sam, plan).json["state"] == state


def test_past_plan_is_unpinned(sam, clock):
    chat = create_chat(sam)
    create_plan(sam, chatId=str(chat.id), startsAt=START)
    clock.move_to("2027-03-13T00:30Z")

    run_due_jobs()

    assert chat.pinned_plan_id is None


def test_calendar_file_keeps_typed_text_as_text(sam):
    text = "Bring ice;\nEND:VEVENT\nBEGIN:VEVENT"
    plan = create_plan(sam, startsAt=START, inviteText=text)

    response = ApiClient(sam).get(f"/plans/{plan['id']}/calendar")

    [event] = Calendar.from_ical(response.data).walk("VEVENT")
    assert (event.start.isoformat(), event["DESCRIPTION"]) == (START, text)
    assert event["LOCATION"] == "Sam’s flat, 3 Rue Secrète"


def test_closing_host_account_cancels_plan(plan, sam, noor):
    account_closing.send(sam)

    assert fetch_plan(noor, plan).json["state"] == "cancelled"


def test_closing_guest_account_withdraws_their_yes(plan, sam, noor):
    account_closing.send(noor)

    host_view = fetch_plan(sam, plan).json
    assert (host_view["state"], len(host_view["responses"])) == ("invited", 2)
