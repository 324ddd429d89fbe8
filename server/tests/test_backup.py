"""Runs the commands of docs/deployment.md, and reads the result from a production web process."""

import os
import re
import subprocess
import sys
from pathlib import Path

import pytest
import requests

from emcee_server.blueprints import API_PREFIX
from tests.factories import create_chat, create_message
from tests.support.attachments import request_links, send_file
from tests.support.clients import ApiClient
from tests.support.environment import build_environment, create_isolated_settings
from tests.support.processes import run_gunicorn

SERVER_DIRECTORY = Path(__file__).parents[1]


def read_documented_scripts():
    manual = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text(encoding="utf-8")
    section = manual.partition("## Backup and restore")[2].partition("\n## ")[0]
    return re.findall(r"```sh\n(.*?)```", section, re.DOTALL)


@pytest.fixture
def restore_backup(settings, tmp_path, monkeypatch):
    """A function that backs up the test's data, and points `os.environ` at a restored copy."""
    backup_script, restore_script = read_documented_scripts()
    monkeypatch.setenv("PATH", str(Path(sys.executable).parent), prepend=os.pathsep)
    monkeypatch.setenv("PYTHONPATH", str(SERVER_DIRECTORY))
    monkeypatch.setenv("FLASK_APP", "cli")

    def run_script(script, target_settings, attachment_directory):
        attachment_directory.mkdir(exist_ok=True)
        environment = build_environment(target_settings) | {
            "ATTACHMENT_DIRECTORY": str(attachment_directory),
            "DATABASE_URL": target_settings.database_url.replace("+psycopg", "", 1),
            "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        }
        for name, value in environment.items():
            monkeypatch.setenv(name, value)
        subprocess.run(["sh", "-ec", script], cwd=tmp_path, check=True)

    with create_isolated_settings() as restored_settings:

        def run_scripts():
            run_script(backup_script, settings, tmp_path / "attachments")
            run_script(restore_script, restored_settings, tmp_path / "restored")

        yield run_scripts


def test_restored_server_has_the_same_thread_under_a_new_sync_epoch(restore_backup, sam, noor):
    chat = create_chat(sam, noor)
    create_message(chat, noor, "À vendredi 🍜")
    client = ApiClient(sam)
    file_path = request_links(client, send_file(chat, sam, b"menu")).json["url"]
    original_page = client.get(f"/chats/{chat.id}/messages").json

    restore_backup()

    with run_gunicorn() as url:
        restored_page = requests.get(
            f"{url}{API_PREFIX}/chats/{chat.id}/messages",
            headers={"Authorization": f"Bearer {client.token}"},
        ).json()
        restored_file = requests.get(url + file_path).content
    assert restored_page["messages"] == original_page["messages"]
    assert restored_page["syncEpoch"] != original_page["syncEpoch"]
    assert restored_file == b"menu"
