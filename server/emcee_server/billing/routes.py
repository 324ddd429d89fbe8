from typing import Any

from emcee_server.accounts.authentication import get_current_user, get_current_user_id
from emcee_server.billing import service
from emcee_server.billing.schemas import (
    BillingStatusSchema,
    StoreNotificationQuerySchema,
    StoreNotificationSchema,
    StorePurchaseSchema,
)
from emcee_server.billing.verifier import PRODUCT_IDS, get_verifier, purchase_verifiers_slot
from emcee_server.blueprints import allow_signed_out, create_blueprint
from emcee_server.database import db
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("billing")


@blueprint.get("/me/billing")
@blueprint.response(200, BillingStatusSchema)
def get_billing_status() -> dict[str, Any]:
    """Return the caller's tier and subscription, and what is on sale."""
    return _build_status()


@blueprint.post("/me/purchases")
@blueprint.arguments(StorePurchaseSchema)
@blueprint.response(200, BillingStatusSchema)
def submit_purchase(body: dict[str, Any]) -> dict[str, Any]:
    """Verify a store purchase and set the caller's tier from it. Repeating the call is safe."""
    user_id = get_current_user_id()
    # The app resubmits its purchases on every reconnection.
    enforce_rate_limit("240 per hour", "purchase submissions", str(user_id))
    # Releases the connection for the call to the store.
    db.session.commit()
    purchase = get_verifier(body["store"]).verify_purchase(body["proof"])
    service.record_purchase(body["store"], purchase, claimant_id=user_id)
    return _build_status()


@blueprint.post("/store-notifications")
@blueprint.arguments(StoreNotificationQuerySchema, location="query")
@blueprint.arguments(StoreNotificationSchema)
@blueprint.response(204)
@allow_signed_out
def receive_store_notification(query: dict[str, Any], body: dict[str, Any]) -> None:
    """Apply a renewal, an expiry or a refund. The store retries after any error status."""
    purchase = get_verifier(query["store"]).verify_notification(body, query["secret"])
    if purchase is not None:
        service.record_purchase(query["store"], purchase, claimant_id=None)


def _build_status() -> dict[str, Any]:
    user = get_current_user()
    return {
        "tier": user.tier,
        "subscription": service.find_active_subscription(user.id),
        "stores": list(purchase_verifiers_slot.get()),
        "products": [
            {"tier": tier, "product_id": product_id} for tier, product_id in PRODUCT_IDS.items()
        ],
    }
