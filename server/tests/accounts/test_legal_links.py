from pydantic import HttpUrl

from tests.support.clients import ApiClient


def test_signed_out_caller_gets_only_the_links_that_are_set(app, settings, monkeypatch):
    monkeypatch.setattr(settings, "terms_url", HttpUrl("https://example.com/terms"))

    links = ApiClient().get("/legal-links").json

    assert links == {"termsUrl": "https://example.com/terms", "privacyPolicyUrl": None}
