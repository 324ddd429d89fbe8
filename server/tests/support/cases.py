"""Steps that the tests of Settle It cases share."""

from tests.support.assistant import ask_host
from tests.support.clients import ApiClient


def open_case(chat, user, question="Should Noor do the dishes?"):
    """Return the path of the new case."""
    return f"/chats/{chat.id}/cases/{ask_host(chat, user, question)['card']['id']}"


def give_side(case_path, user, statement="I cooked."):
    return ApiClient(user).put(f"{case_path}/side", {"statement": statement})


def fetch_case(case_path, user):
    return ApiClient(user).get(case_path).json


def fetch_party_ids(case_path, user):
    return {side["userId"] for side in fetch_case(case_path, user)["sides"]}
