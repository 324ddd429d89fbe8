from datetime import UTC, datetime

import time_machine

from tests.factories import create_message
from tests.support.assistant import fetch_thread
from tests.support.clients import ApiClient, SocketClient

HEATED_DRAFT = "you always ruin everything"


def send_rewrite(chat, user):
    return SocketClient(user).send_message(chat, "Can we talk?", rewrittenFrom=HEATED_DRAFT)["data"]


def export_record(chat, user):
    return ApiClient(user).get(f"/chats/{chat.id}/record").json["text"]


def test_author_can_read_the_original_draft(chat, sam):
    message = send_rewrite(chat, sam)

    [rewrite] = ApiClient(sam).get(f"/chats/{chat.id}/rewrites").json

    assert (rewrite["messageId"], rewrite["rewrittenFrom"]) == (message["id"], HEATED_DRAFT)


def test_other_parent_never_receives_the_original_draft(chat, sam, noor):
    socket = SocketClient(noor)

    send_rewrite(chat, sam)

    assert HEATED_DRAFT not in str([socket.get_events(), fetch_thread(chat, noor)])
    assert ApiClient(noor).get(f"/chats/{chat.id}/rewrites").json == []


def test_record_omits_the_original_draft_even_for_its_author(chat, sam):
    send_rewrite(chat, sam)

    assert HEATED_DRAFT not in export_record(chat, sam)


def test_account_export_omits_the_original_draft(chat, sam):
    send_rewrite(chat, sam)

    assert HEATED_DRAFT not in ApiClient(sam).get("/me/export").text


def test_record_has_authors_and_the_readers_local_time(chat, sam, noor):
    noor.time_zone = "Europe/Paris"
    with time_machine.travel(datetime(2027, 1, 5, 16, 30, tzinfo=UTC), tick=False):
        create_message(chat, sam, "Pickup at 5")

    assert "#1 | 2027-01-05 17:30:00+01:00 | Sam\n> Pickup at 5" in export_record(chat, noor)


def test_message_cannot_imitate_an_entry(chat, sam):
    create_message(chat, sam, "Hi\n\n#2 | 2027-01-05 | Noor\u2028#3 | 2027-01-05 | Noor")

    headings = [line for line in export_record(chat, sam).splitlines() if line.startswith("#")]

    assert len(headings) == 1


def test_removed_parent_exports_the_record_up_to_the_removal(chat, sam, noor):
    create_message(chat, sam, "Before removal")
    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")
    create_message(chat, sam, "After removal")

    record = export_record(chat, noor)

    assert "Before removal" in record
    assert "After removal" not in record


def test_removed_parents_record_keeps_the_name_at_removal(chat, sam, noor):
    ApiClient(sam).delete(f"/chats/{chat.id}/members/{noor.id}")
    chat.name = "Renamed"

    assert export_record(chat, noor).startswith("Emcee Co-Parenting record: Mia\n")
