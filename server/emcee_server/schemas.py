"""Base schemas and shared fields. Attributes are snake_case in Python and camelCase in JSON."""

from typing import Any

from marshmallow import Schema, fields, validate
from pydantic.alias_generators import to_camel

from emcee_server.text import normalize_line, normalize_text

MAX_DATABASE_INTEGER = 2**31 - 1


class RequestSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)


class ResponseSchema(RequestSchema):
    """Every field is always present; one that can be null declares `allow_none=True`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class UserText(fields.String):
    """Text typed by a user, normalized before its length is validated."""

    def __init__(
        self, *, max_length: int, min_length: int = 1, is_multiline: bool = False, **kwargs: Any
    ) -> None:
        super().__init__(validate=validate.Length(min=min_length, max=max_length), **kwargs)
        self._normalize = normalize_text if is_multiline else normalize_line

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        return self._normalize(super()._deserialize(value, attr, data, **kwargs))


class Counter(fields.Integer):
    """A non-negative integer that fits a database column."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=validate.Range(min=0, max=MAX_DATABASE_INTEGER), **kwargs)


class ErrorSchema(ResponseSchema):
    code = fields.String()
    message = fields.String()
    details = fields.Dict()
