import pytest

from tests.gifts.client import GiftsClient
from tests.model_server import get_prompt_data, get_prompt_text
from tests.support.assistant import get_used_reply_count, set_used_reply_count
from tests.support.clients import SocketClient

GIFT = {"title": "Sketchbook", "reason": "She paints.", "estimated_price": 24.5}


@pytest.fixture
def asker(chat, sam):
    return GiftsClient(chat, sam)


@pytest.fixture
def working_model(model_server):
    model_server.add_rule(reply={"gifts": [GIFT]})
    return model_server


def test_price_is_returned_in_minor_units(working_model, asker, ines):
    assert asker.request_suggestions(ines) == [
        {"title": "Sketchbook", "reason": "She paints.", "price": 2450}
    ]


def test_request_uses_one_reply(working_model, asker, sam, ines):
    asker.request_suggestions(ines)

    assert get_used_reply_count(sam) == 1


def test_exhausted_quota_is_refused(working_model, asker, sam, ines):
    set_used_reply_count(sam, 30)

    assert asker.request_suggestions(ines)["code"] == "quota_exceeded"


@pytest.mark.parametrize(
    "rule",
    [
        {"failure": "http_error"},
        {"reply": {"gifts": [GIFT | {"estimated_price": 50.01}]}},
        {"reply": {"gifts": [GIFT | {"reason": "See https://shop.example"}]}},
    ],
    ids=["outage", "over budget", "link"],
)
def test_unusable_result_is_refunded(model_server, asker, sam, ines, rule):
    model_server.add_rule(**rule)

    response = asker.request_suggestions(ines)

    assert (response["code"], get_used_reply_count(sam)) == ("gift_suggestions_unavailable", 0)


def test_prompt_holds_the_unclaimed_wishes_and_the_budget(working_model, chat, asker, ines):
    GiftsClient(chat, ines).add_wish(title="Paints")
    asker.claim_wish(GiftsClient(chat, ines).add_wish(title="Easel"))

    asker.request_suggestions(ines)

    data = get_prompt_data(working_model.get_requests()[0])
    assert (data["wishlist"], data["already_covered"]) == (["Paints"], ["Easel"])
    assert (data["budget"], data["currency"]) == ("50.00", "EUR")


@pytest.mark.parametrize("has_recipient", [True, False])
def test_prompt_holds_nothing_hidden_from_the_asker(
    working_model, chat, asker, sam, noor, ines, has_recipient
):
    GiftsClient(chat, noor).add_idea(sam, title="Zanzibar")
    GiftsClient(chat, noor).claim_wish(asker.add_wish(title="Zanzibar"))

    asker.request_suggestions(ines if has_recipient else None)

    assert "Zanzibar" not in get_prompt_text(working_model.get_requests()[0])


def test_asker_cannot_be_the_recipient(working_model, asker, sam):
    assert asker.request_suggestions(sam)["code"] == "invalid_gift_recipient"


def test_other_members_receive_no_event(working_model, asker, noor, ines):
    socket = SocketClient(noor)

    asker.request_suggestions(ines)

    assert socket.get_events() == []
