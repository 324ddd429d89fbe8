import pytest

from emcee_server.model_client.prompt import DISCLAIMER
from tests.model_server import get_prompt_data, get_prompt_text
from tests.support.clients import ApiClient

DRAFT = {"invite_text": "Come and celebrate!", "checklist": ["Cake", " "]}


def request_draft(user):
    body = {"occasion": "birthday", "title": "Noor turns 30", "placeName": "Nori"}
    return ApiClient(user).post("/event-drafts", body)


def test_draft_comes_from_model(sam, model_server):
    model_server.add_rule(reply=DRAFT)

    assert request_draft(sam).json == {"inviteText": "Come and celebrate!", "checklist": ["Cake"]}


def test_prompt_holds_disclaimer_and_quotes_title_as_data(sam, model_server):
    model_server.add_rule(reply=DRAFT)

    request_draft(sam)

    [request] = model_server.get_requests("Noor turns 30")
    assert DISCLAIMER in get_prompt_text(request)
    assert get_prompt_data(request)["title"] == "Noor turns 30"


@pytest.mark.parametrize(
    "rule",
    [
        {"failure": "http_error"},
        {"reply": "not JSON"},
        {"reply": DRAFT | {"invite_text": "Call 04 65 71 00 12 to book."}},
        {"reply": DRAFT | {"checklist": ["Book on www.nori.example"]}},
    ],
)
def test_unusable_model_response_is_unavailable(sam, model_server, rule):
    model_server.add_rule(**rule)

    assert request_draft(sam).json["code"] == "draft_unavailable"


def test_draft_without_model_is_unavailable(sam):
    assert request_draft(sam).status_code == 503
