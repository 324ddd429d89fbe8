import pytest
from flask import Flask

from emcee_server.web_app import register_web_app


@pytest.fixture
def client(tmp_path):
    (tmp_path / "index.html").write_text("<title>Emcee</title>")
    app = Flask(__name__, static_folder=None)
    register_web_app(app, tmp_path)
    return app.test_client()


def test_deep_link_gets_the_app(client):
    assert client.get("/join/ABCD2345").text == "<title>Emcee</title>"


def test_page_may_only_run_its_own_scripts(client):
    assert "default-src 'self'" in client.get("/").headers["Content-Security-Policy"]


@pytest.mark.parametrize("path", ["/api/v1/unknown", "/_expo/static/js/missing.js"])
def test_missing_resource_is_not_answered_with_the_page(client, path):
    assert client.get(path).status_code == 404
