"""The development stand-in for the language model. Its text says that no model wrote it."""

import re
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from typing import Any

from emcee_server.model_client.interface import ModelError, OutputT, ToolCall
from emcee_server.model_client.prompt import Prompt

FAKE_REPLY = (
    "**This is a fixed reply from the development stand-in, not from an AI model.**\n\n"
    "To talk with a real host, set `MODEL_BASE_URL`, `MODEL_NAME` and `MODEL_API_KEY`, "
    "then run `npm run dev` again."
)

_HEATED_WORDS = re.compile(r"\b(always|never|ruin\w*|fault|useless|selfish|hate|liar)\b", re.I)


def _build_heat_check(data: Mapping[str, Any]) -> dict[str, Any]:
    if not _HEATED_WORDS.search(data["draft"]):
        return {"score": 0.1, "rewrite": ""}
    return {
        "score": 0.9,
        "rewrite": "I’m frustrated about this. Can we agree on a way forward? (Stand-in rewrite)",
    }


# Keyed by the output type's name. Any other type raises ModelError, as an outage would.
_OUTPUT_BUILDERS: dict[str, Callable[[Mapping[str, Any]], dict[str, Any]]] = {
    "HeatCheck": _build_heat_check,
}


class FakeModelClient:
    def __init__(self, *, word_delay_seconds: float = 0.03) -> None:
        self._word_delay_seconds = word_delay_seconds

    def stream_reply(
        self, prompt: Prompt, *, timeout_seconds: float, tools: Sequence[type[ToolCall]] = ()
    ) -> Iterator[str | ToolCall]:
        for word in re.findall(r"\S+\s*", FAKE_REPLY):
            time.sleep(self._word_delay_seconds)
            yield word

    def generate_structured(
        self, prompt: Prompt, output_type: type[OutputT], *, timeout_seconds: float
    ) -> OutputT:
        build_output = _OUTPUT_BUILDERS.get(output_type.__name__)
        if build_output is None:
            raise ModelError(f"The fake model has no output of type {output_type.__name__}")
        return output_type.model_validate(build_output(prompt.data))
