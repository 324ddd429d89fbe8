import pytest
from pydantic import BaseModel, Field

from emcee_server.model_client.interface import (
    ModelError,
    ModelRefusalError,
    ModelTimeoutError,
    ToolCall,
)
from emcee_server.model_client.openai_compatible import OpenAICompatibleModelClient
from emcee_server.model_client.prompt import DISCLAIMER, Prompt
from tests.model_server import ModelServer, get_prompt_text

PROMPT = Prompt("Greet the group.", {"topic": "dinner"})


class Rating(BaseModel):
    stars: int = Field(ge=1, le=5)


class RollDice(ToolCall):
    """Roll some dice."""

    tool_name = "roll_dice"
    dice_count: int


@pytest.fixture
def server():
    with ModelServer() as server:
        yield server


@pytest.fixture
def model(server):
    return OpenAICompatibleModelClient(base_url=server.base_url, model_name="test-model")


def collect_reply(model, timeout_seconds=30, tools=()):
    return list(model.stream_reply(PROMPT, timeout_seconds=timeout_seconds, tools=tools))


def test_reply_is_streamed_in_fragments(server, model):
    server.add_rule(reply="Hello there, everyone")

    assert collect_reply(model) == ["Hello", " there,", " everyone"]


def test_request_names_the_configured_model(server, model):
    collect_reply(model)

    assert server.get_requests()[0]["model"] == "test-model"


@pytest.mark.parametrize("failure", ["http_error", "cut_stream", "stream_error"])
def test_service_failure_raises_model_error_without_a_retry(server, model, failure):
    server.add_rule(failure=failure)

    with pytest.raises(ModelError):
        collect_reply(model)

    assert len(server.get_requests()) == 1


def test_refusal_raises_refusal_error(server, model):
    server.add_rule(failure="refusal")

    with pytest.raises(ModelRefusalError):
        collect_reply(model)


def test_silent_service_times_out(server, model):
    server.add_rule(delay_seconds=60)

    with pytest.raises(ModelTimeoutError):
        collect_reply(model, timeout_seconds=0.2)


def test_timeout_bounds_a_stream_whose_every_chunk_is_on_time(server, model):
    server.add_rule(reply="word " * 1000, chunk_delay_seconds=0.05)

    with pytest.raises(ModelTimeoutError):
        collect_reply(model, timeout_seconds=0.3)


def test_structured_output_is_parsed(server, model):
    server.add_rule(reply={"stars": 4})

    assert model.generate_structured(PROMPT, Rating, timeout_seconds=30) == Rating(stars=4)


def test_structured_prompt_holds_the_schema_and_the_disclaimer(server, model):
    server.add_rule(reply={"stars": 4})

    model.generate_structured(PROMPT, Rating, timeout_seconds=30)

    prompt_text = get_prompt_text(server.get_requests()[0])
    assert '"stars"' in prompt_text
    assert DISCLAIMER in prompt_text


@pytest.mark.parametrize("reply", [{"stars": 9}, "four stars", ""])
def test_invalid_structured_output_raises_model_error(server, model, reply):
    server.add_rule(reply=reply)

    with pytest.raises(ModelError):
        model.generate_structured(PROMPT, Rating, timeout_seconds=30)


def test_tool_call_is_assembled_from_fragments(server, model):
    server.add_rule(reply="", tool_calls=[{"name": "roll_dice", "arguments": {"dice_count": 2}}])

    assert collect_reply(model, tools=[RollDice]) == [RollDice(dice_count=2)]


@pytest.mark.parametrize(
    "tool_call",
    [
        {"name": "delete_chat", "arguments": {}},
        {"name": "roll_dice", "arguments": {"dice_count": "many"}},
        {"name": "roll_dice", "arguments": '{"dice_count": '},
    ],
)
def test_unknown_or_malformed_tool_call_is_ignored(server, model, tool_call):
    server.add_rule(reply="Sure", tool_calls=[tool_call])

    assert collect_reply(model, tools=[RollDice]) == ["Sure"]


def test_model_without_tool_support_answers_in_text(server, model):
    server.add_rule(reply="Sure", failure="no_tool_support")

    assert collect_reply(model, tools=[RollDice]) == ["Sure"]
