"""Verifies the App Store's signed transactions and notifications (version 2), without a request."""

from base64 import b64decode
from collections.abc import Collection
from dataclasses import replace
from datetime import UTC, datetime
from itertools import pairwise
from typing import Any
from uuid import UUID

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from emcee_server.billing.verifier import InvalidPurchaseError, VerifiedPurchase, get_product_tier

# Apple's root also signs developers' certificates. Only its receipt signers carry these markers.
SIGNER_MARKER = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

_VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    x509.ExtensionNotFound,
    LookupError,
    OverflowError,
    TypeError,
    ValueError,
)


class AppStoreVerifier:
    def __init__(
        self, *, root_certificate: x509.Certificate, bundle_id: str, environments: Collection[str]
    ) -> None:
        self._root_certificate = root_certificate
        self._bundle_id = bundle_id
        self._environments = environments

    def verify_purchase(self, proof: str) -> VerifiedPurchase:
        transaction = self._decode_signed_data(proof)
        if transaction.get("bundleId") != self._bundle_id:
            raise InvalidPurchaseError(f"The transaction is not for {self._bundle_id}.")
        if transaction.get("environment") not in self._environments:
            raise InvalidPurchaseError("The transaction's environment is not accepted.")
        tier = get_product_tier(transaction.get("productId", ""))
        is_revoked = "revocationDate" in transaction
        account_token = transaction.get("appAccountToken")
        return VerifiedPurchase(
            subscription_id=transaction["originalTransactionId"],
            tier=tier,
            expires_at=None if is_revoked else _parse_time(transaction["expiresDate"]),
            purchased_at=_parse_time(transaction["purchaseDate"]),
            reported_at=_parse_time(transaction["signedDate"]),
            account_id=UUID(account_token) if account_token else None,
            omits_grace_period=True,
        )

    def verify_notification(self, body: dict[str, Any], secret: str) -> VerifiedPurchase | None:
        data = self._decode_signed_data(body.get("signedPayload", "")).get("data", {})
        if "signedTransactionInfo" not in data:
            return None
        purchase = self.verify_purchase(data["signedTransactionInfo"])
        if "signedRenewalInfo" not in data or purchase.expires_at is None:
            return purchase
        renewal = self._decode_signed_data(data["signedRenewalInfo"])
        grace_ends_at = _parse_time(renewal.get("gracePeriodExpiresDate", 0))
        expires_at = max(purchase.expires_at, grace_ends_at)
        return replace(purchase, expires_at=expires_at, omits_grace_period=False)

    def _decode_signed_data(self, token: str) -> dict[str, Any]:
        try:
            # The header's third certificate is a root, which is never trusted over the operator's.
            signer, intermediate = (
                x509.load_der_x509_certificate(b64decode(item))
                for item in jwt.get_unverified_header(token)["x5c"][:2]
            )
            public_key = signer.public_key()
            if not isinstance(public_key, EllipticCurvePublicKey):
                raise InvalidPurchaseError("The signer's key is not an ES256 key.")
            claims = jwt.decode(token, jwt.Key.load(public_key, "ES256"), ["ES256"])
            self._verify_chain(signer, intermediate, _parse_time(claims["signedDate"]))
        except _VERIFICATION_ERRORS as error:
            raise InvalidPurchaseError(f"Verification raised {type(error).__name__}.") from error
        return claims

    def _verify_chain(
        self, signer: x509.Certificate, intermediate: x509.Certificate, signed_at: datetime
    ) -> None:
        signer.extensions.get_extension_for_oid(SIGNER_MARKER)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_MARKER)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise InvalidPurchaseError("The intermediate certificate is not a CA.")
        chain = [signer, intermediate, self._root_certificate]
        for certificate, issuer in pairwise(chain):
            certificate.verify_directly_issued_by(issuer)
        if not all(
            item.not_valid_before_utc <= signed_at <= item.not_valid_after_utc for item in chain
        ):
            raise InvalidPurchaseError("A certificate was not valid at signedDate.")


def _parse_time(milliseconds: float) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
