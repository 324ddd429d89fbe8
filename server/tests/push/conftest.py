from dataclasses import dataclass, field

import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from emcee_server.push.sender import push_sender_slot
from emcee_server.push.settings import PushSettings, create_push_sender
from tests.support.keys import encode_private_key, write_google_key_file
from tests.support.loopback import serve_http, serve_http2


@dataclass
class PushService:
    """Stands in for APNs or FCM: records each push and answers with `response`."""

    response: tuple
    base_url: str = ""
    requests: list = field(default_factory=list)
    token_requests: list = field(default_factory=list)

    def respond(self, request):
        if request.path == "/token":
            self.token_requests.append(request)
            return 200, {"access_token": "access-token", "expires_in": 3600}
        self.requests.append(request)
        return self.response


@pytest.fixture
def apns_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def install_sender(app, tmp_path, apns_key):
    def install(apns_base_url, fcm_base_url, timeout_seconds=10):
        apns_key_file = tmp_path / "key.p8"
        apns_key_file.write_text(encode_private_key(apns_key))
        settings = PushSettings(
            apns_base_url=apns_base_url,
            apns_key_file=apns_key_file,
            apns_key_id="KEY123",
            apns_team_id="TEAM123",
            apns_bundle_id="com.example.emcee",
            fcm_base_url=fcm_base_url,
            fcm_key_file=write_google_key_file(tmp_path, fcm_base_url),
            push_timeout_seconds=timeout_seconds,
        )
        push_sender_slot.install(app, create_push_sender(settings))

    return install


@pytest.fixture
def push_services(install_sender):
    """The loopback service of each platform, which the application's real sender calls."""
    apns, fcm = PushService((200, None)), PushService((200, {"name": "messages/1"}))
    with serve_http2(apns.respond) as apns.base_url, serve_http(fcm.respond) as fcm.base_url:
        install_sender(apns.base_url, fcm.base_url)
        yield {"ios": apns, "android": fcm}
