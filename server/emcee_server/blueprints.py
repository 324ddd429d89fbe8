"""What a package's `routes.py` needs to declare its routes."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask_smorest import Blueprint

API_PREFIX = "/api/v1"

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


def create_blueprint(name: str) -> Blueprint:
    return Blueprint(name, __name__, url_prefix=API_PREFIX)


def allow_signed_out(view: ViewT) -> ViewT:
    """Exempt `view` from authentication. It must be the innermost decorator."""
    view.__dict__["allows_signed_out"] = True
    return view


def is_signed_out_allowed(view: Callable[..., Any]) -> bool:
    return getattr(view, "allows_signed_out", False)
