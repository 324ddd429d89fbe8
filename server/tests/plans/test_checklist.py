from uuid import uuid4

import pytest

from tests.plans.factories import answer_plan, create_plan, fetch_plan
from tests.support.clients import ApiClient, run_concurrently


@pytest.fixture
def plan(sam, noor, theo):
    plan = create_plan(sam, noor, theo, occasion="party", checklist=["Cake", "Ice"])
    answer_plan(noor, plan, "yes")
    return plan


@pytest.fixture
def cake_path(plan):
    return f"/plans/{plan['id']}/checklist/{plan['checklist'][0]['id']}"


def test_guest_claims_and_completes_item(noor, cake_path):
    cake = ApiClient(noor).patch(cake_path, {"isClaimed": True, "done": True}).json["checklist"][0]

    assert (cake["claimedById"], cake["done"]) == (str(noor.id), True)


def test_one_of_two_simultaneous_claims_wins(sam, noor, cake_path):
    clients = [ApiClient(sam), ApiClient(noor)]

    responses = run_concurrently(
        [lambda client=client: client.patch(cake_path, {"isClaimed": True}) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_declining_releases_claim(sam, noor, plan, cake_path):
    ApiClient(noor).patch(cake_path, {"isClaimed": True})

    answer_plan(noor, plan, "no")

    assert fetch_plan(sam, plan).json["checklist"][0]["claimedById"] is None


def test_invitee_must_answer_before_claiming(theo, cake_path):
    assert ApiClient(theo).patch(cake_path, {"isClaimed": True}).status_code == 403


def test_retried_item_is_appended_once(noor, plan):
    client, body = ApiClient(noor), {"clientId": str(uuid4()), "text": "Cups"}
    client.post(f"/plans/{plan['id']}/checklist", body)

    items = client.post(f"/plans/{plan['id']}/checklist", body).json["checklist"]

    assert [item["text"] for item in items] == ["Cake", "Ice", "Cups"]


def test_host_removes_item(sam, cake_path):
    assert [item["text"] for item in ApiClient(sam).delete(cake_path).json["checklist"]] == ["Ice"]


def test_guest_cannot_remove_item(noor, cake_path):
    assert ApiClient(noor).delete(cake_path).status_code == 403


def test_item_of_another_plan_is_not_found(theo, plan):
    path = f"/plans/{create_plan(theo)['id']}/checklist/{plan['checklist'][0]['id']}"

    assert ApiClient(theo).patch(path, {"done": True}).status_code == 404
