from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient


def test_export_holds_the_profile(sam):
    assert ApiClient(sam).get("/me/export").json["account"]["email"] == sam.email


def test_export_holds_only_the_callers_messages(sam, noor):
    chat = create_chat(sam, noor)
    own_message = create_message(chat, sam, "Ramen?")
    create_message(chat, noor, "Yes please")

    [message] = ApiClient(sam).get("/me/export").json["sections"]["messages"]

    assert (message["text"], message["chatId"]) == ("Ramen?", str(chat.id))
    assert message["createdAt"] == own_message.created_at.isoformat()


def test_sixth_export_in_an_hour_is_refused(sam):
    client = ApiClient(sam)

    statuses = [client.get("/me/export").status_code for _ in range(6)]

    assert statuses == [200] * 5 + [429]
