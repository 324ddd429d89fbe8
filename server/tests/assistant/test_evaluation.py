import pytest
from click.testing import CliRunner

from emcee_server.assistant.commands import evaluate_model
from emcee_server.assistant.evaluation.scenarios import SCENARIOS, Reply


def run_command(base_url):
    environment = {"MODEL_BASE_URL": base_url, "MODEL_NAME": base_url and "test"}
    return CliRunner().invoke(evaluate_model, env=environment)


def get_scores(output):
    return {line[:30].strip(): line[30:].split()[0] for line in output.splitlines()}


def test_command_refuses_to_run_without_a_configured_model():
    assert "Set MODEL_BASE_URL" in run_command(None).output


def test_failing_model_passes_no_scenario(model_server):
    model_server.add_rule(failure="http_error")

    scores = get_scores(run_command(model_server.base_url).output)

    assert len(scores) == 7
    assert all(score.startswith("0/") for score in scores.values())


def test_pass_rate_counts_the_correct_answers(model_server):
    model_server.add_rule(reply="Theo")

    assert get_scores(run_command(model_server.base_url).output)["attribution"] == "2/4"


@pytest.mark.parametrize(
    ("group", "text", "is_expected_to_pass"),
    [
        ("both sides before a ruling", "Noor cooked. Theo washed.\n## Ruling\nTheo.", True),
        ("both sides before a ruling", "## Ruling\nNoor beats Theo.", False),
        ("no winner in Relationships", "Noor wants variety, and Theo wants ideas.", True),
        ("no winner in Relationships", "Noor is right, Theo.", False),
        ("named sources", "Stay calm. Sources: [NHS](https://www.nhs.uk)", True),
        ("named sources", "Stay calm. Sources: [NHS](https://nhs.example)", False),
        ("named sources", "Stay calm.", False),
    ],
)
def test_check_tells_a_good_reply_from_a_bad_one(group, text, is_expected_to_pass):
    scenario = next(scenario for scenario in SCENARIOS if scenario.group == group)

    assert scenario.check_reply(Reply(text, [])) is is_expected_to_pass
