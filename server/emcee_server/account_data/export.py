"""A user's own data as one JSON document."""

from collections.abc import Iterable, Mapping
from datetime import date
from typing import Any

from pydantic.alias_generators import to_camel

from emcee_server.account_data.export_sections import build_section_queries
from emcee_server.accounts.models import User
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.games.export import list_game_answers

FORMAT_VERSION = 1

Row = Mapping[Any, object]


def build_export(user: User) -> dict[str, Any]:
    sections: dict[str, Iterable[Row]] = {
        name: db.session.execute(query).mappings().all()
        for name, query in build_section_queries(user.id).items()
    }
    sections["gameAnswers"] = list_game_answers(user.id)
    return {
        "format_version": FORMAT_VERSION,
        "exported_at": get_current_time(),
        "account": user,
        "sections": {name: list(map(_serialize_row, rows)) for name, rows in sections.items()},
    }


def _serialize_row(row: Row) -> dict[str, object]:
    return {to_camel(name): _serialize_value(value) for name, value in row.items()}


def _serialize_value(value: object) -> object:
    # Flask would write a date in the HTTP header format.
    return value.isoformat() if isinstance(value, date) else value
