"""The development stand-in for the language model. Its text says that no model wrote it."""

import re
from collections.abc import Iterator, Sequence
from time import sleep

from dev.fake_outputs import OUTPUT_BUILDERS
from dev.fake_replies import build_reply, choose_tool_call
from emcee_server.model_client.interface import ModelError, OutputT, ToolCall
from emcee_server.model_client.prompt import Prompt


class FakeModelClient:
    def __init__(self, *, word_delay_seconds: float = 0.03) -> None:
        self._word_delay_seconds = word_delay_seconds

    def stream_reply(
        self, prompt: Prompt, *, timeout_seconds: float, tools: Sequence[type[ToolCall]] = ()
    ) -> Iterator[str | ToolCall]:
        tool_call = choose_tool_call(prompt.data, tools)
        for word in re.findall(r"\S+\s*", build_reply(prompt.data, has_card=tool_call is not None)):
            sleep(self._word_delay_seconds)
            yield word
        if tool_call is not None:
            yield tool_call

    def generate_structured(
        self, prompt: Prompt, output_type: type[OutputT], *, timeout_seconds: float
    ) -> OutputT:
        build_output = OUTPUT_BUILDERS.get(output_type)
        if build_output is None:
            raise ModelError(f"The fake model has no output of type {output_type.__name__}")
        return output_type.model_validate(build_output(prompt.data))
