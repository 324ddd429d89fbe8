from tests.factories import create_chat
from tests.support.clients import ApiClient


def test_mute_applies_to_the_caller_only(sam, noor):
    chat = create_chat(sam, noor)

    ApiClient(sam).patch(f"/chats/{chat.id}/membership", {"isMuted": True})

    assert ApiClient(sam).get("/chats").json["chats"][0]["isMuted"] is True
    assert ApiClient(noor).get(f"/chats/{chat.id}").json["isMuted"] is False
