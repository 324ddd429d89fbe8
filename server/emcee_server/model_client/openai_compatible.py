"""`ModelClient` for any service that implements the OpenAI chat completions API."""

import json
import logging
from collections import defaultdict
from collections.abc import Generator, Iterable, Iterator, Sequence
from dataclasses import dataclass, replace

import openai
from openai.types.chat import ChatCompletionChunk, ChatCompletionFunctionToolParam
from openai.types.shared_params import ResponseFormatJSONSchema
from pydantic import ValidationError

from emcee_server.model_client.interface import (
    ModelError,
    ModelRefusalError,
    ModelTimeoutError,
    OutputT,
    ToolCall,
)
from emcee_server.model_client.prompt import Prompt
from emcee_server.model_client.timeout import iterate_with_timeout

logger = logging.getLogger(__name__)

MAX_OUTPUT_TOKENS = 4096


@dataclass
class _RawToolCall:
    name: str = ""
    arguments: str = ""


class _RequestRejectedError(ModelError):
    """The service answered with HTTP status 400."""


class OpenAICompatibleModelClient:
    def __init__(self, *, base_url: str, model_name: str, api_key: str | None = None) -> None:
        self._model_name = model_name
        # The SDK requires a key, which self-hosted services ignore. Callers decide on retries.
        self._client = openai.OpenAI(base_url=base_url, api_key=api_key or "none", max_retries=0)

    def stream_reply(
        self, prompt: Prompt, *, timeout_seconds: float, tools: Sequence[type[ToolCall]] = ()
    ) -> Iterator[str | ToolCall]:
        return iterate_with_timeout(
            self._request_reply(prompt, timeout_seconds, tools), timeout_seconds
        )

    def generate_structured(
        self, prompt: Prompt, output_type: type[OutputT], *, timeout_seconds: float
    ) -> OutputT:
        schema = output_type.model_json_schema()
        # Some services constrain the output to the schema without showing it to the model.
        instructions = (
            f"{prompt.instructions.strip()}\n\n"
            f"Answer with only a JSON object that matches this JSON Schema:\n{json.dumps(schema)}"
        )
        fragments = self._request_completion(
            replace(prompt, instructions=instructions),
            timeout_seconds,
            response_format={
                "type": "json_schema",
                "json_schema": {"name": output_type.__name__, "schema": schema},
            },
        )
        text = "".join(map(str, iterate_with_timeout(fragments, timeout_seconds)))
        try:
            return output_type.model_validate_json(text)
        except ValidationError:
            # The ValidationError quotes the response, which can contain users' text.
            raise ModelError(f"The response is not a valid {output_type.__name__}") from None

    def _request_reply(
        self, prompt: Prompt, timeout_seconds: float, tools: Sequence[type[ToolCall]]
    ) -> Generator[str | ToolCall, None, None]:
        try:
            yield from self._request_completion(prompt, timeout_seconds, tools=tools)
        except _RequestRejectedError:
            if not tools:
                raise
            # A service whose model has no tool support rejects any request that offers tools.
            yield from self._request_completion(prompt, timeout_seconds)

    def _request_completion(
        self,
        prompt: Prompt,
        timeout_seconds: float,
        *,
        tools: Sequence[type[ToolCall]] = (),
        response_format: ResponseFormatJSONSchema | None = None,
    ) -> Generator[str | ToolCall, None, None]:
        try:
            with self._client.chat.completions.create(
                model=self._model_name,
                messages=[
                    {"role": "system", "content": prompt.render_system_message()},
                    {"role": "user", "content": prompt.render_user_message()},
                ],
                tools=[_describe_tool(tool) for tool in tools] or openai.omit,
                response_format=response_format or openai.omit,
                max_completion_tokens=MAX_OUTPUT_TOKENS,
                stream=True,
                timeout=timeout_seconds,
            ) as chunks:
                yield from _parse_chunks(chunks, tools)
        except openai.APITimeoutError as error:
            raise ModelTimeoutError(f"No data within timeout_seconds={timeout_seconds}") from error
        except openai.BadRequestError as error:
            raise _RequestRejectedError("The model service rejected the request") from error
        except (openai.APIError, json.JSONDecodeError) as error:
            raise ModelError(f"The model request failed with {type(error).__name__}") from error


def _describe_tool(tool: type[ToolCall]) -> ChatCompletionFunctionToolParam:
    parameters = tool.model_json_schema()
    description = parameters.pop("description", "")
    return {
        "type": "function",
        "function": {"name": tool.tool_name, "description": description, "parameters": parameters},
    }


def _parse_chunks(
    chunks: Iterable[ChatCompletionChunk], tools: Sequence[type[ToolCall]]
) -> Iterator[str | ToolCall]:
    raw_calls: defaultdict[int, _RawToolCall] = defaultdict(_RawToolCall)
    finish_reason = None
    for chunk in chunks:
        if not chunk.choices:
            continue
        choice = chunk.choices[0]
        finish_reason = choice.finish_reason or finish_reason
        if choice.delta.refusal or finish_reason == "content_filter":
            raise ModelRefusalError("The model declined the prompt")
        if choice.delta.content:
            # PostgreSQL cannot store NUL in a text column.
            yield choice.delta.content.replace("\x00", "")
        for fragment in choice.delta.tool_calls or []:
            if fragment.function:
                raw_calls[fragment.index].name += fragment.function.name or ""
                raw_calls[fragment.index].arguments += fragment.function.arguments or ""
    if finish_reason is None:
        raise ModelError("The stream ended without a finish_reason")
    yield from _validate_tool_calls(raw_calls.values(), tools)


def _validate_tool_calls(
    raw_calls: Iterable[_RawToolCall], tools: Sequence[type[ToolCall]]
) -> Iterator[ToolCall]:
    tools_by_name = {tool.tool_name: tool for tool in tools}
    for raw_call in raw_calls:
        tool = tools_by_name.get(raw_call.name)
        if tool is None:
            logger.warning("Ignored a call of the unknown tool %r", raw_call.name[:64])
            continue
        try:
            yield tool.model_validate_json(raw_call.arguments or "{}")
        except ValidationError:
            logger.warning("Ignored a call of the tool %r with invalid arguments", raw_call.name)
