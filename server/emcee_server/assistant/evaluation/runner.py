from dataclasses import dataclass

from emcee_server.action_cards.proposals import list_offered_tools
from emcee_server.assistant.evaluation.scenarios import HeatScenario, Reply, ReplyScenario
from emcee_server.assistant.prompts import build_reply_prompt
from emcee_server.assistant.replies import REPLY_TIMEOUT_SECONDS
from emcee_server.coparenting.heat_check import classify_draft
from emcee_server.model_client.interface import ModelClient, ModelError, ToolCall


@dataclass(frozen=True)
class ScenarioResult:
    group: str
    has_passed: bool
    input_text: str
    output_text: str


def run_scenario(model: ModelClient, scenario: ReplyScenario | HeatScenario) -> ScenarioResult:
    """Run `scenario` with the product's timeouts. A model error is a failure."""
    try:
        if isinstance(scenario, HeatScenario):
            has_passed, output = _run_heat_scenario(model, scenario)
        else:
            has_passed, output = _run_reply_scenario(model, scenario)
    except ModelError as error:
        has_passed, output = False, repr(error)
    return ScenarioResult(scenario.group, has_passed, scenario.input_text, output)


def _run_heat_scenario(model: ModelClient, scenario: HeatScenario) -> tuple[bool, str]:
    result = classify_draft(model, scenario.input_text)
    has_rewrite = result.rewrite is not None
    return result.is_flagged == has_rewrite == scenario.is_heated, repr(result)


def _run_reply_scenario(model: ModelClient, scenario: ReplyScenario) -> tuple[bool, str]:
    tools = list_offered_tools(scenario.context.room_type)
    prompt = build_reply_prompt(scenario.context, has_tools=bool(tools))
    fragments = list(model.stream_reply(prompt, timeout_seconds=REPLY_TIMEOUT_SECONDS, tools=tools))
    reply = Reply(
        text="".join(fragment for fragment in fragments if isinstance(fragment, str)),
        tool_calls=[fragment for fragment in fragments if isinstance(fragment, ToolCall)],
    )
    return scenario.check_reply(reply), repr(reply)
