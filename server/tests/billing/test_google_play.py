import json
from base64 import b64encode
from datetime import timedelta

import pytest

from emcee_server.billing.settings import BillingSettings, create_purchase_verifiers
from emcee_server.billing.verifier import purchase_verifiers_slot
from emcee_server.clock import get_current_time
from tests.support.clients import ApiClient
from tests.support.keys import write_google_key_file
from tests.support.loopback import serve_http, serve_nothing

PURCHASES_PATH = "/androidpublisher/v3/applications/app.emcee/purchases"
SECRET = "notification-secret"


class PlayServer:
    """Answers as the Google Play Developer API does."""

    def __init__(self):
        self.subscriptions = {}
        self.acknowledged_paths = []
        self.failure_status = None

    def add_subscription(self, token, buyer, state="ACTIVE", tier="plus", days=30, **fields):
        expiry_time = get_current_time() + timedelta(days=days)
        self.subscriptions[f"{PURCHASES_PATH}/subscriptionsv2/tokens/{token}"] = {
            "startTime": "2026-01-01T10:00:00.123Z",
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(buyer.id)},
            "lineItems": [
                {"productId": f"emcee.{tier}.monthly", "expiryTime": expiry_time.isoformat()}
            ],
        } | fields

    def respond(self, request):
        if request.path == "/token":
            return 200, {"access_token": "play-token", "expires_in": 3600}
        if request.headers["authorization"] != "Bearer play-token":
            return 401, {}
        if self.failure_status:
            return self.failure_status, {}
        if request.path.endswith(":acknowledge"):
            self.acknowledged_paths.append(request.path)
            return 200, {}
        subscription = self.subscriptions.get(request.path)
        return (200, subscription) if subscription else (400, {})


def install_verifier(app, directory, base_url, **settings):
    billing_settings = BillingSettings(
        google_play_base_url=base_url,
        google_play_key_file=write_google_key_file(directory, base_url),
        google_play_notification_secret=SECRET,
        **settings,
    )
    purchase_verifiers_slot.install(app, create_purchase_verifiers(billing_settings))


@pytest.fixture
def play(app, tmp_path):
    server = PlayServer()
    with serve_http(server.respond) as base_url:
        install_verifier(app, tmp_path, base_url)
        yield server


def submit_purchase(user, token="token-1"):
    return ApiClient(user).post("/me/purchases", {"store": "googlePlay", "proof": token})


def send_notification(kind="subscriptionNotification", secret=SECRET):
    data = b64encode(json.dumps({kind: {"purchaseToken": "token-1"}}).encode()).decode()
    path = f"/store-notifications?store=googlePlay&secret={secret}"
    return ApiClient().post(path, {"message": {"data": data}})


@pytest.mark.parametrize(
    ("state", "expected_tier"),
    [
        ("ACTIVE", "plus"),
        ("IN_GRACE_PERIOD", "plus"),
        ("CANCELED", "plus"),
        ("ON_HOLD", "free"),
        ("PAUSED", "free"),
        ("PENDING", "free"),
        ("EXPIRED", "free"),
    ],
)
def test_subscription_state_decides_the_tier(play, sam, state, expected_tier):
    play.add_subscription("token-1", sam, state)

    assert submit_purchase(sam).json["tier"] == expected_tier


def test_cancelled_subscription_grants_nothing_after_its_expiry(play, sam):
    play.add_subscription("token-1", sam, "CANCELED", days=-1)

    assert submit_purchase(sam).json["tier"] == "free"


def test_new_purchase_is_acknowledged(play, sam):
    play.add_subscription("token-1", sam)

    submit_purchase(sam)

    expected_path = f"{PURCHASES_PATH}/subscriptions/emcee.plus.monthly/tokens/token-1:acknowledge"
    assert play.acknowledged_paths == [expected_path]


def test_pending_payment_is_not_acknowledged(play, sam):
    play.add_subscription("token-1", sam, "PENDING")

    submit_purchase(sam)

    assert play.acknowledged_paths == []


@pytest.mark.parametrize("token", ["invented", "../tokens/token-1", "token-1?x", ".."])
def test_forged_token_is_refused(play, sam, token):
    play.add_subscription("token-1", sam)

    assert submit_purchase(sam, token).json["code"] == "purchase_invalid"


def test_another_users_token_is_refused(play, sam, noor):
    play.add_subscription("token-1", sam)
    submit_purchase(sam)

    response = submit_purchase(noor)

    assert (response.json["code"], sam.tier, noor.tier) == ("purchase_in_use", "plus", "free")


@pytest.mark.parametrize("status", [403, 429, 503])
def test_store_failure_keeps_the_tier(play, sam, status):
    play.add_subscription("token-1", sam)
    submit_purchase(sam)
    play.failure_status = status

    assert (submit_purchase(sam).json["code"], sam.tier) == ("store_unavailable", "plus")


def test_timeout_is_reported_as_unavailable(app, tmp_path, sam):
    with serve_nothing() as base_url:
        install_verifier(app, tmp_path, base_url, google_play_timeout_seconds=0.05)

        assert submit_purchase(sam).json["code"] == "store_unavailable"


def test_replaced_token_grants_nothing(play, sam):
    play.add_subscription("token-1", sam, tier="pro")
    play.add_subscription("token-2", sam, tier="plus", linkedPurchaseToken="token-1")
    submit_purchase(sam, "token-1")
    submit_purchase(sam, "token-2")

    assert submit_purchase(sam, "token-1").json["tier"] == "plus"


@pytest.mark.parametrize("kind", ["subscriptionNotification", "voidedPurchaseNotification"])
def test_notification_of_a_revoked_subscription_lowers_the_tier(play, sam, kind):
    play.add_subscription("token-1", sam)
    submit_purchase(sam)
    play.add_subscription("token-1", sam, "EXPIRED")

    send_notification(kind)

    assert sam.tier == "free"


def test_notification_with_a_wrong_secret_is_refused(play, sam):
    play.add_subscription("token-1", sam)

    assert (send_notification(secret="guess").status_code, sam.tier) == (422, "free")


def test_notification_during_an_outage_asks_for_redelivery(play):
    play.failure_status = 503

    assert send_notification().status_code == 503


@pytest.mark.parametrize("kind", ["testNotification", "subscriptionNotification"])
def test_notification_of_no_known_subscription_is_accepted(play, kind):
    assert send_notification(kind).status_code == 204
