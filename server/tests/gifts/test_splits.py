import pytest
from sqlalchemy import delete

from emcee_server.accounts.models import User
from emcee_server.chats.members import leave_chat
from emcee_server.database import db
from tests.factories import create_user
from tests.gifts.client import GiftsClient


@pytest.fixture
def collector(chat, sam):
    return GiftsClient(chat, sam)


@pytest.fixture
def split(collector, sam, noor, theo, ines):
    """10.00 among Sam, Noor and Theo."""
    return collector.add_split([sam, noor, theo], ines)


def fetch_owed_amounts(client):
    [split] = client.fetch_board()["splits"]
    return [share["owedAmount"] for share in split["shares"]]


def test_payer_marks_their_own_share(chat, collector, split, noor):
    GiftsClient(chat, noor).record_payment(split, 1, 333)

    assert fetch_owed_amounts(collector) == [334, 0, 333]


def test_payer_cannot_mark_another_share(chat, split, noor):
    assert GiftsClient(chat, noor).record_payment(split, 2, 333)["code"] == "forbidden"


@pytest.mark.parametrize(
    ("total", "expected_amounts"), [(1200, [400, 67, 400]), (900, [300, -33, 300])]
)
def test_new_total_shows_the_difference(collector, split, sam, noor, theo, total, expected_amounts):
    collector.record_payment(split, 1, 333)

    collector.edit_split(split, [sam, noor, theo], total=total)

    assert fetch_owed_amounts(collector) == expected_amounts


def test_payment_of_an_outdated_share_shows_the_difference(collector, split, sam, noor, theo):
    collector.edit_split(split, [sam, noor, theo], total=1200)

    collector.record_payment(split, 1, 333)

    assert fetch_owed_amounts(collector) == [400, 67, 400]


def test_removed_payer_is_owed_their_payment(collector, split, sam, theo):
    collector.record_payment(split, 1, 333)

    collector.edit_split(split, [sam, theo])

    assert fetch_owed_amounts(collector) == [500, 500, -333]


def test_refund_drops_a_removed_payer(collector, split, sam, theo):
    collector.record_payment(split, 1, 333)
    collector.edit_split(split, [sam, theo])

    collector.record_payment(split, 1, 0)

    assert fetch_owed_amounts(collector) == [500, 500]


def test_currency_is_fixed_after_a_payment(collector, split, sam):
    collector.record_payment(split, 1, 333)

    assert collector.edit_split(split, [sam], currencyCode="JPY")["code"] == "split_currency_locked"


def test_payer_cannot_edit_the_split(chat, split, noor):
    assert GiftsClient(chat, noor).edit_split(split, [noor])["code"] == "forbidden"


@pytest.mark.parametrize("second_payer", ["recipient", "duplicate", "outsider"])
def test_invalid_payer_is_refused(collector, sam, ines, second_payer):
    payers = {"recipient": ines, "duplicate": sam, "outsider": create_user("Alex")}

    response = collector.add_split([sam, payers[second_payer]], ines)

    assert response["code"] == "invalid_split_participants"


def test_payer_who_left_can_stay_in_an_edited_split(chat, collector, split, sam, noor):
    leave_chat(chat.id, noor.id)

    collector.edit_split(split, [sam, noor])

    assert fetch_owed_amounts(collector) == [500, 500]


def test_shares_survive_the_erasure_of_a_payer(collector, split, noor):
    db.session.execute(delete(User).filter_by(id=noor.id))

    assert fetch_owed_amounts(collector) == [334, 333, 333]
