from datetime import timedelta

import pytest
import time_machine

from emcee_server.billing.settings import BillingSettings, create_purchase_verifiers
from emcee_server.billing.verifier import purchase_verifiers_slot
from emcee_server.clock import get_current_time
from tests.billing.signing import UNRELATED_OID, SigningChain, get_milliseconds
from tests.support.clients import ApiClient, SocketClient, run_concurrently
from tests.support.jobs import run_periodic_task

PURCHASE_DATE = get_milliseconds(days=-1)


@pytest.fixture
def trust_chain(app, tmp_path):
    def install_verifier(chain, **settings):
        root_file = tmp_path / "root.cer"
        root_file.write_bytes(chain.root_bytes)
        billing_settings = BillingSettings(app_store_root_certificate_file=root_file, **settings)
        purchase_verifiers_slot.install(app, create_purchase_verifiers(billing_settings))
        return chain

    return install_verifier


@pytest.fixture
def chain(trust_chain):
    return trust_chain(SigningChain())


def sign_transaction(chain, buyer, **claims):
    transaction = {
        "bundleId": "app.emcee",
        "environment": "Production",
        "productId": "emcee.plus.monthly",
        "originalTransactionId": "2000000123",
        "purchaseDate": PURCHASE_DATE,
        "expiresDate": get_milliseconds(days=29),
        "appAccountToken": buyer and str(buyer.id),
    }
    return chain.sign_claims(transaction | claims)


def submit_purchase(user, proof):
    return ApiClient(user).post("/me/purchases", {"store": "appStore", "proof": proof})


def send_notification(chain, signed_transaction):
    payload = chain.sign_claims({"data": {"signedTransactionInfo": signed_transaction}})
    return ApiClient().post("/store-notifications?store=appStore", {"signedPayload": payload})


def send_refund(chain, buyer, **claims):
    later = get_milliseconds(seconds=1)
    refund = sign_transaction(chain, buyer, revocationDate=later, signedDate=later, **claims)
    send_notification(chain, refund)


def send_grace_period(chain, buyer):
    """Report that the renewal failed a day ago, and that a grace period has 15 days left."""
    renewal = {"gracePeriodExpiresDate": get_milliseconds(days=15)}
    data = {
        "signedTransactionInfo": sign_transaction(chain, buyer, expiresDate=PURCHASE_DATE),
        "signedRenewalInfo": chain.sign_claims(renewal),
    }
    payload = chain.sign_claims({"data": data})
    ApiClient().post("/store-notifications?store=appStore", {"signedPayload": payload})


def run_expiry_after(**offset):
    with time_machine.travel(get_current_time() + timedelta(**offset)):
        run_periodic_task("billing.expire_subscriptions")


def test_purchase_raises_the_quotas(chain, sam):
    submit_purchase(sam, sign_transaction(chain, sam))

    assert ApiClient(sam).get("/me/usage").json["images"]["limit"] == 20


def test_users_other_devices_are_told(chain, sam):
    socket = SocketClient(sam)

    submit_purchase(sam, sign_transaction(chain, sam))

    assert socket.get_events("tier:update") == [{"tier": "plus"}]


def test_repeated_submission_keeps_the_tier(chain, sam):
    proof = sign_transaction(chain, sam)
    submit_purchase(sam, proof)

    assert submit_purchase(sam, proof).json["tier"] == "plus"


def test_transaction_from_another_root_is_refused(chain, sam):
    response = submit_purchase(sam, sign_transaction(SigningChain(), sam))

    assert (response.json["code"], sam.tier) == ("purchase_invalid", "free")


def test_trusted_chain_with_another_signing_key_is_refused(chain, sam):
    chain.key = SigningChain().key

    assert submit_purchase(sam, sign_transaction(chain, sam)).json["code"] == "purchase_invalid"


@pytest.mark.parametrize(
    "defect", [{"signer_oid": UNRELATED_OID}, {"intermediate_oid": UNRELATED_OID}, {"is_ca": False}]
)
def test_certificate_for_another_purpose_is_refused(trust_chain, sam, defect):
    chain = trust_chain(SigningChain(**defect))

    assert submit_purchase(sam, sign_transaction(chain, sam)).json["code"] == "purchase_invalid"


@pytest.mark.parametrize(
    "claims",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Sandbox"},
        {"productId": "emcee.lifetime"},
        {"signedDate": get_milliseconds(days=-400)},
    ],
    ids=["other app", "sandbox", "unknown product", "before the certificate"],
)
def test_transaction_that_does_not_apply_is_refused(chain, sam, claims):
    response = submit_purchase(sam, sign_transaction(chain, sam, **claims))

    assert response.json["code"] == "purchase_invalid"


@pytest.mark.parametrize("proof", ["text", "e30.e30.", "é.\ud800."])
def test_malformed_proof_is_refused(chain, sam, proof):
    assert submit_purchase(sam, proof).status_code == 422


def test_sandbox_is_accepted_when_the_operator_allows_it(trust_chain, sam):
    chain = trust_chain(SigningChain(), app_store_accepts_sandbox=True)

    submit_purchase(sam, sign_transaction(chain, sam, environment="Sandbox"))

    assert sam.tier == "plus"


def test_expired_transaction_grants_nothing(chain, sam):
    proof = sign_transaction(chain, sam, expiresDate=get_milliseconds(minutes=-1))

    assert submit_purchase(sam, proof).json["tier"] == "free"


def test_another_users_purchase_is_refused(chain, sam, noor):
    response = submit_purchase(noor, sign_transaction(chain, sam))

    assert (response.json["code"], noor.tier) == ("purchase_in_use", "free")


def test_unattributed_purchase_goes_to_one_of_two_simultaneous_claimants(chain, sam, noor):
    body = {"store": "appStore", "proof": sign_transaction(chain, None)}
    first_client, second_client = ApiClient(sam), ApiClient(noor)

    run_concurrently(
        [
            lambda: first_client.post("/me/purchases", body),
            lambda: second_client.post("/me/purchases", body),
        ]
    )

    assert sorted([sam.tier, noor.tier]) == ["free", "plus"]


def test_purchase_of_a_deleted_account_can_be_restored(chain, sam, noor):
    proof = sign_transaction(chain, sam)
    submit_purchase(sam, proof)
    ApiClient(sam).delete("/me")

    assert submit_purchase(noor, proof).json["tier"] == "plus"


def test_notification_alone_grants_the_tier(chain, sam):
    send_notification(chain, sign_transaction(chain, sam, productId="emcee.pro.monthly"))

    assert sam.tier == "pro"


def test_forged_notification_is_refused(chain, sam):
    assert send_notification(SigningChain(), sign_transaction(chain, sam)).status_code == 422


def test_refund_lowers_the_tier(chain, sam):
    submit_purchase(sam, sign_transaction(chain, sam))

    send_refund(chain, sam)

    assert sam.tier == "free"


def test_transaction_signed_before_its_refund_grants_nothing(chain, sam):
    proof = sign_transaction(chain, sam)
    send_refund(chain, sam)

    assert submit_purchase(sam, proof).json["tier"] == "free"


def test_refund_of_an_earlier_period_keeps_the_tier(chain, sam):
    submit_purchase(sam, sign_transaction(chain, sam))

    send_refund(chain, sam, purchaseDate=get_milliseconds(days=-31))

    assert sam.tier == "plus"


@pytest.mark.parametrize(("elapsed_minutes", "expected_tier"), [(30, "plus"), (61, "free")])
def test_tier_falls_an_hour_after_expiry(chain, sam, elapsed_minutes, expected_tier):
    submit_purchase(sam, sign_transaction(chain, sam))

    run_expiry_after(days=29, minutes=elapsed_minutes)

    assert sam.tier == expected_tier


def test_renewal_extends_the_tier(chain, sam):
    submit_purchase(sam, sign_transaction(chain, sam))
    period = {"purchaseDate": get_milliseconds(days=29), "expiresDate": get_milliseconds(days=59)}
    send_notification(chain, sign_transaction(chain, sam, **period))

    run_expiry_after(days=31)

    assert sam.tier == "plus"


@pytest.mark.parametrize(("elapsed_days", "expected_tier"), [(14, "plus"), (16, "free")])
def test_grace_period_extends_the_tier(chain, sam, elapsed_days, expected_tier):
    send_grace_period(chain, sam)

    run_expiry_after(days=elapsed_days)

    assert sam.tier == expected_tier


def test_resubmitted_transaction_keeps_the_grace_period(chain, sam):
    send_grace_period(chain, sam)
    claims = {"expiresDate": PURCHASE_DATE, "signedDate": get_milliseconds(seconds=1)}

    assert submit_purchase(sam, sign_transaction(chain, sam, **claims)).json["tier"] == "plus"


def test_refund_ends_the_grace_period(chain, sam):
    send_grace_period(chain, sam)

    send_refund(chain, sam)

    assert sam.tier == "free"


def test_store_that_is_not_configured_is_reported_as_unavailable(chain, sam):
    response = ApiClient(sam).post("/me/purchases", {"store": "googlePlay", "proof": "token"})

    assert response.json["code"] == "store_unavailable"


def test_user_cannot_set_their_own_tier(sam):
    assert ApiClient(sam).patch("/me", {"tier": "pro"}).status_code == 422
