from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

from emcee_server.accounts.models import Tier
from emcee_server.billing.models import Store
from emcee_server.errors import InvalidInputError, UnavailableError
from emcee_server.service_slot import ServiceSlot

# The product ids are the same in both stores.
PRODUCT_IDS = {Tier.PLUS: "emcee.plus.monthly", Tier.PRO: "emcee.pro.monthly"}


class InvalidPurchaseError(InvalidInputError):
    def __init__(self, reason: str) -> None:
        super().__init__("purchase_invalid", reason)


class StoreUnavailableError(UnavailableError):
    def __init__(self, reason: str) -> None:
        super().__init__("store_unavailable", reason)


@dataclass(frozen=True)
class VerifiedPurchase:
    """What a store reported of one subscription at `reported_at`."""

    subscription_id: str
    tier: Tier
    # None if the subscription grants nothing.
    expires_at: datetime | None
    purchased_at: datetime
    reported_at: datetime
    # The user id that the app attached to the purchase.
    account_id: UUID | None
    replaced_subscription_id: str | None = None
    # True if the proof does not say whether a billing grace period extends `expires_at`.
    omits_grace_period: bool = False


class PurchaseVerifier(Protocol):
    """Both methods raise `InvalidPurchaseError` or `StoreUnavailableError`."""

    def verify_purchase(self, proof: str) -> VerifiedPurchase:
        """Verify the signed transaction or purchase token that the app received."""

    def verify_notification(self, body: dict[str, Any], secret: str) -> VerifiedPurchase | None:
        """Verify a store's server notification. None means that it concerns no subscription."""


purchase_verifiers_slot = ServiceSlot[Mapping[Store, PurchaseVerifier]]("purchase_verifiers")


def get_verifier(store: Store) -> PurchaseVerifier:
    verifier = purchase_verifiers_slot.get().get(store)
    if verifier is None:
        raise StoreUnavailableError(f"Billing is not configured for {store}.")
    return verifier


def get_product_tier(product_id: str) -> Tier:
    for tier, tier_product_id in PRODUCT_IDS.items():
        if tier_product_id == product_id:
            return tier
    raise InvalidPurchaseError(f"Product {product_id!r} is not a tier.")
