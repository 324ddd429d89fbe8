from uuid import uuid4

import pytest

from emcee_server.chats.members import leave_chat
from tests.gifts.client import GiftsClient
from tests.support.jobs import run_due_jobs


@pytest.fixture
def collector(chat, sam, push_sender):
    return GiftsClient(chat, sam)


@pytest.fixture
def split(collector, sam, noor, ines, push_sender):
    """10.00 between Sam and Noor, with its pushes so far discarded."""
    split = collector.add_split([sam, noor], ines)
    run_due_jobs()
    push_sender.pushes.clear()
    return split


def collect_pushes(push_sender):
    run_due_jobs()
    return [(push.user_id, push.body) for push in push_sender.pushes]


def test_new_split_notifies_the_other_payers(collector, sam, noor, ines, push_sender):
    collector.add_split([sam, noor], ines)

    assert collect_pushes(push_sender) == [(noor.id, "Sam asks you to chip in €5.00.")]


def test_push_names_neither_the_gift_nor_its_recipient(collector, sam, noor, ines, push_sender):
    collector.add_split([sam, noor], ines, title="Zanzibar")

    run_due_jobs()

    [push] = push_sender.pushes
    assert [word for word in ("Zanzibar", "Ines") if word in repr(push)] == []


def test_retried_split_notifies_once(collector, sam, noor, push_sender):
    client_id = str(uuid4())

    for _ in range(2):
        collector.add_split([sam, noor], clientId=client_id)

    assert len(collect_pushes(push_sender)) == 1


def test_added_payer_is_the_only_one_notified(collector, split, sam, noor, theo, push_sender):
    collector.edit_split(split, [sam, noor, theo])

    assert collect_pushes(push_sender) == [(theo.id, "Sam asks you to chip in €3.33.")]


def test_higher_total_asks_for_the_difference(collector, split, sam, noor, push_sender):
    collector.record_payment(split, 1, 500)

    collector.edit_split(split, [sam, noor], total=1200)

    assert collect_pushes(push_sender) == [(noor.id, "Sam asks you to chip in €1.00 more.")]


def test_new_currency_notifies_again(collector, split, sam, noor, push_sender):
    collector.edit_split(split, [sam, noor], currencyCode="GBP")

    assert collect_pushes(push_sender) == [(noor.id, "Sam asks you to chip in £5.00.")]


def test_new_title_notifies_nobody(collector, split, sam, noor, push_sender):
    collector.edit_split(split, [sam, noor], title="Film camera")

    assert collect_pushes(push_sender) == []


def test_payer_who_left_the_chat_is_not_notified(chat, collector, split, sam, noor, push_sender):
    leave_chat(chat.id, noor.id)

    collector.edit_split(split, [sam, noor], total=1200)

    assert collect_pushes(push_sender) == []
