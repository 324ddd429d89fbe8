from pathlib import Path

import pytest

from emcee_server.production import SETTINGS_TYPES

MANUAL = (Path(__file__).parents[2] / "docs/deployment.md").read_text(encoding="utf-8")


@pytest.mark.parametrize("settings_type", SETTINGS_TYPES)
def test_manual_names_every_setting(settings_type):
    variable_names = [name.upper() for name in settings_type.model_fields]

    assert [name for name in variable_names if f"`{name}`" not in MANUAL] == []
