import pytest

from tests.factories import create_chat
from tests.support.clients import ApiClient, SocketClient


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("Sam\u202e", "Sam"),
        ("  Sam \n Lee ", "Sam Lee"),
        ("🦊 Kit", "🦊 Kit"),
        ("نور الهدى", "نور الهدى"),
        ("👩\u200d👩\u200d👧", "👩\u200d👩\u200d👧"),
    ],
)
def test_display_name_is_normalized(sam, typed_name, expected_name):
    response = ApiClient(sam).patch("/me", {"displayName": typed_name})

    assert response.json["displayName"] == expected_name


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "\u200b"},
        {"tier": "pro"},
        {"timeZone": "Mars/Olympus"},
        {"interests": ["unknown"]},
        {"freeTimes": [{"day": 0, "start": "25:00", "end": "26:00"}]},
    ],
    ids=lambda changes: next(iter(changes)),
)
def test_invalid_change_is_refused(sam, changes):
    assert ApiClient(sam).patch("/me", changes).json["code"] == "invalid_input"


def test_free_time_may_cross_midnight(sam):
    free_times = [{"day": 4, "start": "22:00", "end": "02:00"}]

    ApiClient(sam).patch("/me", {"freeTimes": free_times})

    assert ApiClient(sam).get("/me").json["freeTimes"] == free_times


def test_new_display_name_is_announced_to_shared_chats(sam, noor):
    chat = create_chat(sam, noor)
    member = SocketClient(noor)

    ApiClient(sam).patch("/me", {"displayName": "Sammy"})

    assert [event["chatId"] for event in member.get_events("chat:update")] == [str(chat.id)]
