from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.factories import create_chat, create_user
from tests.support.clients import ApiClient, SocketClient

FRIDAY, SATURDAY = 4, 5


@pytest.fixture(autouse=True)
def clock(app):
    with time_machine.travel("2027-01-13T12:00Z") as traveller:
        yield traveller


def create_member(*free_times, time_zone="UTC"):
    items = [{"day": day, "start": start, "end": end} for day, start, end in free_times]
    return create_user(time_zone=time_zone, free_times=items)


def start_search(*members, participants=None):
    """Return the path of a search that `participants`, by default all `members`, have joined."""
    base_path = f"/chats/{create_chat(*members).id}/time-searches"
    search = ApiClient(members[0]).post(base_path, {"clientId": str(uuid4())}).json
    path = f"{base_path}/{search['id']}"
    for member in members if participants is None else participants:
        set_participation(path, member, True)
    return path


def set_participation(path, user, is_participating):
    ApiClient(user).put(f"{path}/participation", {"isParticipating": is_participating})


def fetch_slots(path, user):
    slots = ApiClient(user).get(path).json["slots"]
    return [(slot["startsAt"][:16], slot["freeCount"]) for slot in slots]


def get_chat_path(search_path):
    return search_path.partition("/time-searches")[0]


def fetch_messages(search_path, user):
    return ApiClient(user).get(f"{get_chat_path(search_path)}/messages").json["messages"]


def delete_card(search_path, user):
    message_id = fetch_messages(search_path, user)[0]["id"]
    return ApiClient(user).delete(f"{get_chat_path(search_path)}/messages/{message_id}")


@pytest.fixture
def pair():
    return [create_member((FRIDAY, "18:00", "21:00"), (SATURDAY, "10:00", "12:00")) for _ in "ab"]


def test_slot_that_suits_most_comes_first(pair):
    path = start_search(*pair, create_member((SATURDAY, "11:00", "15:00")))

    assert fetch_slots(path, pair[0]) == [("2027-01-16T11:00", 3), ("2027-01-15T18:00", 2)]


def test_free_times_are_compared_across_time_zones():
    paris_member = create_member((FRIDAY, "20:00", "01:00"), time_zone="Europe/Paris")
    new_york_member = create_member((FRIDAY, "18:00", "22:00"), time_zone="America/New_York")

    path = start_search(paris_member, new_york_member)

    assert fetch_slots(path, paris_member) == [("2027-01-15T23:00", 2)]


def test_overlap_shorter_than_an_hour_is_no_slot(pair):
    path = start_search(pair[0], create_member((FRIDAY, "20:30", "23:00")))

    assert fetch_slots(path, pair[0]) == []


def test_one_participant_reveals_no_slot(pair):
    assert fetch_slots(start_search(*pair, participants=pair[:1]), pair[1]) == []


def test_slot_does_not_say_who_is_free(pair):
    slot = ApiClient(pair[0]).get(start_search(*pair)).json["slots"][0]

    assert set(slot) == {"startsAt", "freeCount"}


def test_opting_out_removes_the_free_times(pair):
    path = start_search(*pair)

    set_participation(path, pair[1], False)

    assert fetch_slots(path, pair[0]) == []


def test_removed_member_is_opted_out(pair):
    path = start_search(*pair)

    ApiClient(pair[0]).delete(f"{get_chat_path(path)}/members/{pair[1].id}")

    assert fetch_slots(path, pair[0]) == []


def test_opting_in_reaches_members_live(pair):
    path = start_search(*pair, participants=[])
    socket = SocketClient(pair[0])

    set_participation(path, pair[1], True)

    assert len(socket.get_events("timeSearch:update")) == 1


def test_search_expires_after_a_week(pair, clock):
    path = start_search(*pair)

    clock.shift(timedelta(days=8))

    search = ApiClient(pair[0]).get(path).json
    assert (search["isExpired"], search["slots"]) == (True, [])


def test_slots_become_one_poll(pair):
    path = start_search(*pair)

    for member in pair:
        ApiClient(member).post(f"{path}/poll")

    _, poll_message = fetch_messages(path, pair[0])
    poll_path = f"{get_chat_path(path)}/polls/{poll_message['card']['id']}"
    options = ApiClient(pair[0]).get(poll_path).json["options"]
    assert [option["startsAt"][:16] for option in options] == [
        "2027-01-15T18:00",
        "2027-01-16T10:00",
    ]


def test_creator_can_delete_the_search(pair):
    path = start_search(*pair)

    delete_card(path, pair[0])

    assert ApiClient(pair[0]).get(path).status_code == 404


def test_participant_cannot_delete_the_search(pair):
    assert delete_card(start_search(*pair), pair[1]).json["code"] == "author_required"


def test_poll_remains_after_its_search_is_deleted(pair):
    path = start_search(*pair)
    ApiClient(pair[0]).post(f"{path}/poll")
    poll_id = ApiClient(pair[0]).get(path).json["pollId"]

    delete_card(path, pair[0])

    assert ApiClient(pair[0]).get(f"{get_chat_path(path)}/polls/{poll_id}").status_code == 200
