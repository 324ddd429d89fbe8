from datetime import timedelta

import time_machine
from sqlalchemy import Text, Uuid, cast, func, inspect, select

from dev.seed import seed_database
from emcee_server.account_data import erasure
from emcee_server.accounts.models import User
from emcee_server.chats.locking import lock_chat
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.messages.reactions import add_reaction
from tests.factories import create_chat, create_message
from tests.support.clients import ApiClient
from tests.support.jobs import run_due_jobs, run_periodic_task


def delete_account(user, elapsed_time=erasure.ERASURE_DELAY):
    """Request the deletion, then run the background work that is due after `elapsed_time`."""
    ApiClient(user).delete("/me")
    with time_machine.travel(get_current_time() + elapsed_time):
        run_periodic_task("account_data.enqueue_due_erasures")
        run_due_jobs()


def list_columns():
    return [column for table in db.metadata.sorted_tables for column in table.columns]


def find_columns_containing(pattern, columns):
    return [
        str(column)
        for column in columns
        if db.session.scalar(select(func.count()).where(cast(column, Text).regexp_match(pattern)))
    ]


def test_every_foreign_key_to_users_deletes_or_detaches_its_row(app):
    foreign_keys_by_table = inspect(db.engine).get_multi_foreign_keys()

    delete_rules = {
        foreign_key["name"]: foreign_key["options"].get("ondelete")
        for foreign_keys in foreign_keys_by_table.values()
        for foreign_key in foreign_keys
        if foreign_key["referred_table"] == "users"
    }

    assert "fk_messages_author_id" in delete_rules
    assert [
        name for name, rule in delete_rules.items() if rule not in {"CASCADE", "SET NULL"}
    ] == []


def test_every_column_named_for_a_user_has_a_foreign_key(app):
    suffixes = ("user_id", "_by_id", "author_id", "owner_id", "creator_id", "player_id")

    columns = [column for column in list_columns() if column.name.endswith(suffixes)]

    assert [str(column) for column in columns if not column.foreign_keys] == []


def test_erasing_a_demo_account_leaves_no_reference_in_any_table(app):
    seed_database()
    user = db.session.scalars(select(User).filter_by(display_name="Sam")).one()
    user_id, email = str(user.id), user.email

    delete_account(user)

    id_columns = [column for column in list_columns() if isinstance(column.type, Uuid)]
    assert find_columns_containing(user_id, id_columns) == []
    assert find_columns_containing(email, list_columns()) == []


def test_erasing_a_demo_account_leaves_its_name_only_in_the_words_of_others(app):
    seed_database()
    user = db.session.scalars(select(User).filter_by(display_name="Sam")).one()

    delete_account(user)

    # A whole word, because the demo game can draw the question about Seven Samurai.
    assert find_columns_containing(r"Sam\M", list_columns()) == ["messages.text"]


def test_message_text_is_gone_from_every_table(sam, noor):
    chat = create_chat(noor, sam)
    create_message(chat, noor, "Noted", reply_to=create_message(chat, sam, "My door code is 4821"))

    delete_account(sam)

    assert find_columns_containing(r"\mdoor\M", list_columns()) == []


def test_synced_client_receives_a_placeholder_for_each_message(sam, noor, monkeypatch):
    monkeypatch.setattr(erasure, "MESSAGE_BATCH_SIZE", 2)
    chat = create_chat(noor, sam)
    message_ids = [str(create_message(chat, sam).id) for _ in range(3)]
    synced_version = chat.thread_version

    delete_account(sam)

    changes = ApiClient(noor).get(f"/chats/{chat.id}/changes", after=synced_version).json
    placeholders = {
        item["id"]: item["authorId"] for item in changes["messages"] if item["isDeleted"]
    }
    assert placeholders == dict.fromkeys(message_ids)


def test_synced_client_learns_that_the_reactions_are_gone(sam, noor):
    chat = create_chat(noor, sam)
    message = create_message(chat, noor)
    add_reaction(lock_chat(chat.id), sam.id, message.id, "🎉")
    synced_version = message.thread_version

    delete_account(sam)

    assert (message.reactions, message.thread_version > synced_version) == ([], True)


def test_other_members_messages_are_kept(sam, noor):
    message = create_message(create_chat(noor, sam), noor, "Still here")

    delete_account(sam)

    assert (message.text, message.author_id) == ("Still here", noor.id)


def test_mention_keeps_its_text_and_loses_the_user_id(sam, noor, theo):
    chat = create_chat(noor, sam, theo)
    create_message(chat, noor, "@Sam @Theo lunch?")
    synced_version = chat.thread_version

    delete_account(sam)

    changes = ApiClient(noor).get(f"/chats/{chat.id}/changes", after=synced_version).json
    [message] = [item for item in changes["messages"] if item["kind"] == "text"]
    assert (message["text"], message["mentionedUserIds"]) == ("@Sam @Theo lunch?", [str(theo.id)])


def test_nothing_is_erased_before_the_delay(sam, noor):
    message = create_message(create_chat(noor, sam), sam, "Pickup is at 5")

    delete_account(sam, elapsed_time=erasure.ERASURE_DELAY - timedelta(hours=1))

    assert message.text == "Pickup is at 5"
