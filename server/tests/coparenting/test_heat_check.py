import pytest

from emcee_server.coparenting import heat_check
from emcee_server.coparenting.heat_check import preserves_facts
from tests.factories import create_chat
from tests.support.assistant import get_used_reply_count
from tests.support.clients import ApiClient

NOT_FLAGGED = {"isFlagged": False, "rewrite": None}


def check_heat(chat, user, draft="you always ruin everything"):
    return ApiClient(user).post(f"/chats/{chat.id}/heat-checks", {"draft": draft}).json


@pytest.mark.parametrize(
    ("score", "expected_result"),
    [(0.59, NOT_FLAGGED), (0.6, {"isFlagged": True, "rewrite": "Can we talk?"})],
)
def test_threshold_is_inclusive(model_server, chat, sam, score, expected_result):
    model_server.add_rule(reply={"score": score, "rewrite": "Can we talk?"})

    assert check_heat(chat, sam) == expected_result


@pytest.mark.parametrize("rule", [{"failure": "http_error"}, {"reply": {"score": 7}}])
def test_model_failure_does_not_flag(model_server, chat, sam, rule):
    model_server.add_rule(**rule)

    assert check_heat(chat, sam) == NOT_FLAGGED


def test_timeout_does_not_flag(model_server, chat, sam, monkeypatch):
    monkeypatch.setattr(heat_check, "HEAT_CHECK_TIMEOUT_SECONDS", 0.1)
    model_server.add_rule(delay_seconds=60)

    assert check_heat(chat, sam) == NOT_FLAGGED


def test_emergency_is_never_held(model_server, chat, sam):
    assert check_heat(chat, sam, "You never pick up! Mia is not breathing") == NOT_FLAGGED


def test_check_uses_no_quota(model_server, chat, sam):
    check_heat(chat, sam)

    assert get_used_reply_count(sam) == 0


def test_check_is_rate_limited(chat, sam):
    results = [check_heat(chat, sam) for _ in range(61)]

    assert (results[-2], results[-1]["code"]) == (NOT_FLAGGED, "rate_limited")


def test_other_room_types_have_no_check(model_server, sam):
    assert check_heat(create_chat(sam), sam)["code"] == "not_coparenting"


def test_rewrite_that_loses_a_fact_is_withheld(model_server, chat, sam):
    model_server.add_rule(reply={"score": 0.9, "rewrite": "Could you pay me back?"})

    assert check_heat(chat, sam, "Pay the 120, you liar") == {"isFlagged": True, "rewrite": None}


@pytest.mark.parametrize(
    ("draft", "rewrite", "is_preserved"),
    [
        ("Pay the €120 by Friday, liar", "Please pay the €120 by Friday.", True),
        ("Pay the €120 by Friday, liar", "Please pay the €12 by Friday.", False),
        ("Pay the €120 by Friday, liar", "Please pay the €120 soon.", False),
        ("No, I won’t swap, idiot", "I can’t swap this time.", True),
        ("No, I won’t swap, idiot", "Happy to talk about a swap.", False),
    ],
)
def test_rewrite_must_keep_dates_amounts_and_refusals(draft, rewrite, is_preserved):
    assert preserves_facts(draft, rewrite) is is_preserved
