import pytest

from emcee_server.friends.service import remove_friend
from tests.friends.helpers import create_friendships
from tests.places.factories import create_place
from tests.support.clients import ApiClient, SocketClient, run_concurrently
from tests.support.jobs import run_due_jobs
from tests.weekly_ideas.factories import create_resident, list_ideas, run_generation


@pytest.fixture
def sam(app, clock):
    return create_resident("Sam", lat=45.7511, lng=4.8511)


@pytest.fixture
def noor(app, clock):
    return create_resident("Noor")


@pytest.fixture
def idea_path(sam, noor, clock, push_sender):
    create_place()
    create_friendships(sam, noor)
    run_generation(clock)
    run_due_jobs()
    push_sender.pushes.clear()
    return f"/weekly-ideas/{list_ideas(sam)[0]['id']}"


def answer_idea(user, idea_path, answer):
    return ApiClient(user).put(f"{idea_path}/answer", {"answer": answer})


def record_responses(user, idea_path):
    """Return every response about the idea that `user` can get, ending on their initial answer."""
    client = ApiClient(user)
    responses = [client.get("/weekly-ideas"), client.get("/plans"), client.get("/me/usage")]
    for answer in ("yes", "not_this_week"):
        responses.append(client.put(f"{idea_path}/answer", {"answer": answer}))
        responses += [client.get("/weekly-ideas"), client.post(f"{idea_path}/plan")]
    return [(response.status_code, response.data) for response in responses]


def test_acceptance_8_responses_are_identical_for_decline_and_no_answer(sam, noor, idea_path):
    answer_idea(noor, idea_path, "not_this_week")
    responses_without_answer = record_responses(noor, idea_path)

    answer_idea(sam, idea_path, "not_this_week")

    assert record_responses(noor, idea_path) == responses_without_answer


@pytest.mark.parametrize("answer", ["yes", "not_this_week"])
def test_single_answer_sends_friend_nothing(sam, noor, idea_path, push_sender, answer):
    ideas_before, socket = list_ideas(noor), SocketClient(noor)

    answer_idea(sam, idea_path, answer)
    run_due_jobs()

    assert (list_ideas(noor), socket.get_events(), push_sender.pushes) == (ideas_before, [], [])


def test_idea_shows_only_public_profile_of_friend(noor, idea_path):
    response = ApiClient(noor).get("/weekly-ideas")

    assert response.json["ideas"][0]["friend"].keys() == {"id", "displayName", "avatarUrl"}
    assert "45.7511" not in response.text


def test_two_simultaneous_yes_answers_notify_both_once(sam, noor, idea_path, push_sender):
    clients = [ApiClient(sam), ApiClient(noor)]

    run_concurrently([lambda c=c: c.put(f"{idea_path}/answer", {"answer": "yes"}) for c in clients])
    run_due_jobs()

    assert sorted(push.body for push in push_sender.pushes) == [
        "You and Noor both said yes to Nori.",
        "You and Sam both said yes to Nori.",
    ]


def test_match_cannot_be_withdrawn(sam, noor, idea_path):
    answer_idea(sam, idea_path, "yes")
    answer_idea(noor, idea_path, "yes")

    assert answer_idea(sam, idea_path, "not_this_week").json["code"] == "idea_matched"


def test_match_becomes_one_plan_that_is_on(sam, noor, idea_path):
    answer_idea(sam, idea_path, "yes")
    answer_idea(noor, idea_path, "yes")
    clients = [ApiClient(sam), ApiClient(noor)]

    first, second = run_concurrently([lambda c=c: c.post(f"{idea_path}/plan") for c in clients])

    assert first.json["id"] == second.json["id"] == list_ideas(sam)[0]["planId"]
    assert first.json["state"] == "on"


def test_outsider_cannot_answer(theo, idea_path):
    assert answer_idea(theo, idea_path, "yes").status_code == 404


def test_idea_disappears_with_friendship(sam, noor, idea_path):
    remove_friend(sam.id, noor.id)

    assert list_ideas(noor) == []
