from datetime import timedelta

import pytest
import time_machine
from webauthn.helpers import bytes_to_base64url

from emcee_server.clock import get_current_time
from tests.passkeys.authenticator import USER_PRESENT, Authenticator
from tests.support.clients import ApiClient


def register_passkey(user, authenticator):
    client = ApiClient(user)
    challenge = client.post("/me/passkey-challenges").json
    answer = authenticator.create_credential(challenge) | {"deviceName": "Pixel 9"}
    return client.post("/me/passkeys", answer)


def answer_sign_in_challenge(authenticator):
    return authenticator.sign_challenge(ApiClient().post("/auth/passkey-challenges").json)


def submit_answer(answer):
    return ApiClient().post("/auth/passkey-sessions", answer)


def sign_in_with_passkey(authenticator):
    return submit_answer(answer_sign_in_challenge(authenticator))


@pytest.fixture
def authenticator(sam):
    """Holds a passkey that is registered for Sam."""
    registered_authenticator = Authenticator()
    register_passkey(sam, registered_authenticator)
    return registered_authenticator


def test_passkey_signs_its_owner_in(sam, authenticator):
    token = sign_in_with_passkey(authenticator).json["token"]

    assert ApiClient(token=token).get("/me").json["id"] == str(sam.id)


def test_list_shows_device_and_last_use(sam, authenticator):
    sign_in_with_passkey(authenticator)

    [passkey] = ApiClient(sam).get("/me/passkeys").json["passkeys"]

    assert passkey["deviceName"] == "Pixel 9"
    assert passkey["lastUsedAt"] is not None


def test_answer_works_only_once(authenticator):
    answer = answer_sign_in_challenge(authenticator)
    submit_answer(answer)

    assert submit_answer(answer).json["code"] == "passkey_invalid"


def test_failed_answer_consumes_the_challenge(authenticator):
    answer = answer_sign_in_challenge(authenticator)
    submit_answer(answer | {"credential": {}})

    assert submit_answer(answer).json["code"] == "passkey_invalid"


def test_challenge_expires_after_five_minutes(authenticator):
    answer = answer_sign_in_challenge(authenticator)

    with time_machine.travel(get_current_time() + timedelta(minutes=5, seconds=1)):
        assert submit_answer(answer).json["code"] == "passkey_invalid"


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.example"),
        ("flags", USER_PRESENT),
        ("private_key", Authenticator().private_key),
        ("user_handle", bytes_to_base64url(bytes(16))),
    ],
    ids=["foreign origin", "unverified user", "other key", "other user handle"],
)
def test_mismatched_answer_is_refused(authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert sign_in_with_passkey(authenticator).json["code"] == "passkey_invalid"


def test_repeated_signature_counter_is_refused(authenticator):
    authenticator.sign_count = 7
    sign_in_with_passkey(authenticator)

    assert sign_in_with_passkey(authenticator).json["code"] == "passkey_invalid"


@pytest.mark.parametrize("field_name", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", ["", "a", "W10", "NQ", "oA", "é", 5])
def test_malformed_registration_is_refused(sam, field_name, value):
    client = ApiClient(sam)
    answer = Authenticator().create_credential(client.post("/me/passkey-challenges").json)
    answer["credential"]["response"][field_name] = value

    assert client.post("/me/passkeys", answer).json["code"] == "passkey_invalid"


@pytest.mark.parametrize(
    "origin", ["https://localhost", f"android:apk-key-hash:{bytes_to_base64url(bytes([251] * 32))}"]
)
def test_phone_app_origin_is_accepted(authenticator, monkeypatch, origin):
    monkeypatch.setenv("ANDROID_CERTIFICATE_FINGERPRINTS", ":".join(["FB"] * 32))
    authenticator.origin = origin

    assert sign_in_with_passkey(authenticator).status_code == 201


def test_registration_challenge_belongs_to_its_user(sam, noor):
    answer = Authenticator().create_credential(ApiClient(sam).post("/me/passkey-challenges").json)

    assert ApiClient(noor).post("/me/passkeys", answer).json["code"] == "passkey_invalid"


def test_credential_cannot_be_registered_for_a_second_user(noor, authenticator):
    assert register_passkey(noor, authenticator).json["code"] == "passkey_exists"


def test_removed_passkey_no_longer_signs_in(sam, authenticator):
    [passkey] = ApiClient(sam).get("/me/passkeys").json["passkeys"]

    ApiClient(sam).delete(f"/me/passkeys/{passkey['id']}")

    assert sign_in_with_passkey(authenticator).json["code"] == "passkey_invalid"


def test_another_user_cannot_remove_a_passkey(sam, noor):
    passkey = register_passkey(sam, Authenticator()).json

    assert ApiClient(noor).delete(f"/me/passkeys/{passkey['id']}").status_code == 404


def test_passkey_of_a_deleted_account_no_longer_signs_in(sam, authenticator):
    ApiClient(sam).delete("/me")

    assert sign_in_with_passkey(authenticator).json["code"] == "passkey_invalid"
