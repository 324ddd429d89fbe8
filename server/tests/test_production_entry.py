import os
import subprocess
import sys
from pathlib import Path

import pytest

from tests.support.environment import build_environment, create_isolated_settings

SERVER_DIRECTORY = Path(__file__).parents[1]


@pytest.fixture
def environment():
    with create_isolated_settings() as settings:
        yield build_environment(settings)


def run_python(arguments, environment):
    connection_variables = {name: value for name, value in os.environ.items() if name[:2] == "PG"}
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=connection_variables | environment,
        capture_output=True,
        text=True,
    )


def test_missing_settings_are_named():
    result = run_python(["-c", "import worker"], {})

    assert all(name in result.stderr for name in ["DATABASE_URL", "JWT_SECRET", "MAIL_HOST"])


def test_public_url_without_a_scheme_is_refused(environment):
    result = run_python(["-c", "import worker"], environment | {"PUBLIC_URL": "emcee.example.com"})

    assert "PUBLIC_URL" in result.stderr


def test_development_code_is_not_loaded(environment):
    result = run_python(["-c", "import sys, worker; print('dev' in sys.modules)"], environment)

    assert result.stdout == "False\n"


def test_seeded_database_is_refused(environment):
    run_python(["-m", "dev.prepare"], environment).check_returncode()

    result = run_python(["-c", "import worker"], environment)

    assert "development database" in result.stderr
