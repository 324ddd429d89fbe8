import pytest

FINGERPRINT = ":".join(["AB"] * 32)


def test_apple_file_names_the_app_for_links_and_passkeys(app, monkeypatch):
    monkeypatch.setenv("APPLE_TEAM_ID", "TEAM123456")

    response = app.test_client().get("/.well-known/apple-app-site-association")

    assert response.json["webcredentials"]["apps"] == ["TEAM123456.app.emcee"]
    assert response.json["applinks"]["details"][0]["appIDs"] == ["TEAM123456.app.emcee"]


def test_android_file_lists_the_signing_certificates(app, monkeypatch):
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", FINGERPRINT.lower())

    [statement] = app.test_client().get("/.well-known/assetlinks.json").json

    assert statement["target"]["sha256_cert_fingerprints"] == [FINGERPRINT]


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_file_is_not_found_without_its_setting(app, file_name):
    assert app.test_client().get(f"/.well-known/{file_name}").status_code == 404
