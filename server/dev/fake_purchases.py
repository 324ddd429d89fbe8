"""Accepts the purchases of dev/fakeStore.ts, whose proof is `<product id>/<user id>`."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from emcee_server.billing.verifier import VerifiedPurchase, get_product_tier
from emcee_server.clock import get_current_time


class FakePurchaseVerifier:
    def verify_purchase(self, proof: str) -> VerifiedPurchase:
        product_id, _, user_id = proof.partition("/")
        now = get_current_time()
        return VerifiedPurchase(
            subscription_id=user_id,
            tier=get_product_tier(product_id),
            expires_at=now + timedelta(days=30),
            purchased_at=now,
            reported_at=now,
            account_id=UUID(user_id),
        )

    def verify_notification(self, body: dict[str, Any], secret: str) -> None:
        return None
