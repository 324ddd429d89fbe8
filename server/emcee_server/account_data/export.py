"""A user's own data as one JSON document."""

from datetime import date
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Executable

from emcee_server.account_data.export_sections import build_section_queries
from emcee_server.accounts.models import User
from emcee_server.clock import get_current_time
from emcee_server.database import db

FORMAT_VERSION = 1


def build_export(user: User) -> dict[str, Any]:
    queries = build_section_queries(user.id)
    return {
        "format_version": FORMAT_VERSION,
        "exported_at": get_current_time(),
        "account": user,
        "sections": {name: _fetch_rows(query) for name, query in queries.items()},
    }


def _fetch_rows(query: Executable) -> list[dict[str, Any]]:
    return [
        {to_camel(name): _serialize_value(value) for name, value in row.items()}
        for row in db.session.execute(query).mappings()
    ]


def _serialize_value(value: object) -> object:
    # Flask would write a date in the HTTP header format.
    return value.isoformat() if isinstance(value, date) else value
