from pathlib import Path
from uuid import UUID

import flask_migrate
import pytest
from sqlalchemy import create_engine, func, inspect, select, table

from emcee_server.accounts.models import User
from emcee_server.database import Model, db
from tests.support.clients import ApiClient
from tests.support.engines import use_engine
from tests.support.environment import create_isolated_settings

ROWS_PATH = Path(__file__).with_name("rows_at_0001.sql")
SAM_ID = UUID("00000000-0000-0000-0000-000000000007")
CHAT_PATH = "/chats/00000000-0000-0000-0000-000000000002"


@pytest.fixture
def database_at_0001(app):
    """Points the application at a database of the first release, which holds rows."""
    with create_isolated_settings() as settings:
        engine = create_engine(settings.database_url)
        with use_engine(engine):
            flask_migrate.upgrade(revision="0001")
            with engine.begin() as connection:
                connection.exec_driver_sql(ROWS_PATH.read_text(encoding="utf-8"))
            yield
        engine.dispose()


def count_rows(table_names):
    with db.engine.connect() as connection:
        return {
            name: connection.scalar(select(func.count()).select_from(table(name)))
            for name in table_names
        }


def sign_in_as_sam():
    return ApiClient(db.session.get_one(User, SAM_ID))


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_upgrade_keeps_every_row(database_at_0001):
    table_names = inspect(db.engine).get_table_names()
    expected_counts = {name: count for name, count in count_rows(table_names).items() if count}

    flask_migrate.upgrade()

    assert count_rows(expected_counts) == expected_counts


def test_upgraded_rows_load_into_the_models(database_at_0001):
    flask_migrate.upgrade()

    loaded_counts = {
        mapper.local_table.name: len(db.session.scalars(select(mapper)).unique().all())
        for mapper in Model.registry.mappers
    }

    assert loaded_counts == count_rows(loaded_counts)


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/chats", "Friday crew"),
        (f"{CHAT_PATH}/messages", "handed in the thesis"),
        ("/messages/search?text=thesis", "thesis"),
        (f"{CHAT_PATH}/games/00000000-0000-0000-0000-000000000003", "finished"),
        (f"{CHAT_PATH}/gifts", "Film camera"),
    ],
    ids=["chats", "thread", "search", "game", "gifts"],
)
def test_upgraded_rows_are_served(database_at_0001, path, expected_text):
    flask_migrate.upgrade()

    response = sign_in_as_sam().get(path)

    assert expected_text in response.text


def test_messages_are_searchable_after_a_downgrade_and_an_upgrade(database_at_0001):
    flask_migrate.upgrade()
    flask_migrate.downgrade(revision="0002")

    flask_migrate.upgrade()

    assert "handed in the thesis" in sign_in_as_sam().get("/messages/search?text=thesis").text
