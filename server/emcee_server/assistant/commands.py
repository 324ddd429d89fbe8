from itertools import groupby
from operator import attrgetter

import click

from emcee_server.assistant.evaluation.runner import run_scenario
from emcee_server.assistant.evaluation.scenarios import SCENARIOS
from emcee_server.model_client.settings import ModelSettings, create_model_client


@click.command("evaluate-model")
@click.option("--show-failures", is_flag=True, help="Print each failed scenario's output.")
def evaluate_model(show_failures: bool) -> None:
    """Run written scenarios against the configured model, and print a pass rate per group."""
    # The client comes from the settings, not from the app, so a stand-in is never scored.
    model = create_model_client(ModelSettings())
    if model is None:
        raise click.UsageError("Set MODEL_BASE_URL and MODEL_NAME to the model to evaluate.")
    for group, scenarios in groupby(SCENARIOS, key=attrgetter("group")):
        results = [run_scenario(model, scenario) for scenario in scenarios]
        failures = [result for result in results if not result.has_passed]
        pass_count = len(results) - len(failures)
        click.echo(f"{group:<30}{pass_count}/{len(results)}{pass_count / len(results):>7.0%}")
        if show_failures:
            for failure in failures:
                click.echo(f"  {failure.input_text!r} -> {failure.output_text}")


COMMANDS = [evaluate_model]
