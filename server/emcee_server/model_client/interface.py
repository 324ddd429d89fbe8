from collections.abc import Iterator, Sequence
from typing import ClassVar, Protocol, TypeVar

from pydantic import BaseModel

from emcee_server.model_client.prompt import Prompt

OutputT = TypeVar("OutputT", bound=BaseModel)


class ModelError(Exception):
    """The model service failed, or its response was incomplete or invalid."""


class ModelTimeoutError(ModelError):
    """The response was not complete within `timeout_seconds`."""


class ModelRefusalError(ModelError):
    """The model or its content filter declined the prompt."""


class ToolCall(BaseModel):
    """A subclass declares a tool, and an instance is a validated call of it.

    The subclass's fields are the tool's arguments. Its docstring is sent as the description.
    """

    tool_name: ClassVar[str]


class ModelClient(Protocol):
    """Both methods raise `ModelError`. `timeout_seconds` bounds the whole response."""

    def stream_reply(
        self, prompt: Prompt, *, timeout_seconds: float, tools: Sequence[type[ToolCall]] = ()
    ) -> Iterator[str | ToolCall]:
        """Yield text fragments as they arrive, then each valid call of one of `tools`."""
        ...

    def generate_structured(
        self, prompt: Prompt, output_type: type[OutputT], *, timeout_seconds: float
    ) -> OutputT:
        """Return the model's response, validated as `output_type`."""
        ...
