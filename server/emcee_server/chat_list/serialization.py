"""Writes the JSON of `ChatListSchema` without its `dump`, which takes longer than the query."""

from collections.abc import Sequence
from typing import Any

import orjson
from marshmallow import Schema
from sqlalchemy import Row

from emcee_server.chat_list.schemas import ChatSummarySchema
from emcee_server.messages.schemas import MessageExcerptSchema

_SUMMARY_SCHEMA = ChatSummarySchema()
_EXCERPT_SCHEMA = MessageExcerptSchema()


def serialize_chat_list(rows: Sequence[Row[*tuple[Any, ...]]]) -> bytes:
    return orjson.dumps({"chats": [_build_summary(row) for row in rows]})


def _build_summary(row: Row[*tuple[Any, ...]]) -> dict[str | None, object]:
    excerpt = _read_fields(_EXCERPT_SCHEMA, row.last_message) if row.last_message.id else None
    return _read_fields(_SUMMARY_SCHEMA, row) | {"lastMessage": excerpt}


def _read_fields(schema: Schema, row: Row[*tuple[Any, ...]]) -> dict[str | None, object]:
    return {field.data_key: getattr(row, name) for name, field in schema.fields.items()}
