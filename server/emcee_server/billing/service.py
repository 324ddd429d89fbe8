"""Derives each user's tier from verified purchases. No other code changes a tier."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, update

from emcee_server.accounts.models import Tier, User
from emcee_server.billing.models import Store, Subscription
from emcee_server.billing.schemas import TierChangeSchema
from emcee_server.billing.verifier import VerifiedPurchase
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import ConflictError
from emcee_server.realtime import define_server_event

# A renewal's notification can arrive shortly after the previous period ends.
RENEWAL_TOLERANCE = timedelta(hours=1)
_ADVISORY_LOCK_ID = 7001

TIER_UPDATE = define_server_event("tier:update", TierChangeSchema)


def record_purchase(store: Store, purchase: VerifiedPurchase, claimant_id: UUID | None) -> None:
    """Store `purchase` and update tiers. `claimant_id` is None for a store's notification."""
    _lock_subscriptions()
    subscription = db.session.get(Subscription, (store, purchase.subscription_id))
    previous_owner_id = subscription.user_id if subscription else None
    owner_ids = [previous_owner_id, claimant_id]
    if subscription is None or not _is_outdated(purchase, subscription):
        subscription = _store_state(store, purchase, subscription)
        owner_ids.insert(0, purchase.account_id)
    # The purchase of a deleted account can be restored into a new one.
    subscription.user_id = next(filter(_is_open_account, owner_ids), None)
    if claimant_id is not None and subscription.user_id != claimant_id:
        raise ConflictError("purchase_in_use", "The purchase belongs to another account.")
    replaced_owner_id = _retire_replaced_subscription(store, purchase)
    for user_id in {subscription.user_id, previous_owner_id, replaced_owner_id}:
        if user_id is not None:
            _update_tier(user_id)


def expire_subscriptions() -> None:
    _lock_subscriptions()
    user_ids = db.session.scalars(
        update(Subscription)
        .where(Subscription.expires_at < get_current_time() - RENEWAL_TOLERANCE)
        .values(expires_at=None)
        .returning(Subscription.user_id)
    )
    for user_id in set(user_ids):
        if user_id is not None:
            _update_tier(user_id)


def find_active_subscription(user_id: UUID) -> Subscription | None:
    """Return the user's unexpired subscription with the highest tier."""
    subscriptions = db.session.scalars(
        select(Subscription).where(
            Subscription.user_id == user_id, Subscription.expires_at > get_current_time()
        )
    )
    return max(subscriptions, key=lambda item: list(Tier).index(item.tier), default=None)


def _lock_subscriptions() -> None:
    # Writes are rare, and one can change two rows and three users, so one lock serializes them.
    db.session.execute(select(func.pg_advisory_xact_lock(_ADVISORY_LOCK_ID)))


def _is_outdated(purchase: VerifiedPurchase, subscription: Subscription) -> bool:
    """Whether a later period or report is stored. A signed transaction outlives its refund."""
    stored_version = (subscription.purchased_at, subscription.reported_at)
    return (
        subscription.is_replaced or (purchase.purchased_at, purchase.reported_at) <= stored_version
    )


def _store_state(
    store: Store, purchase: VerifiedPurchase, subscription: Subscription | None
) -> Subscription:
    expires_at = _choose_expiry(purchase, subscription)
    subscription = subscription or Subscription(
        store=store, subscription_id=purchase.subscription_id
    )
    subscription.tier = purchase.tier
    subscription.expires_at = expires_at
    subscription.purchased_at = purchase.purchased_at
    subscription.reported_at = purchase.reported_at
    db.session.add(subscription)
    return subscription


def _choose_expiry(
    purchase: VerifiedPurchase, subscription: Subscription | None
) -> datetime | None:
    """Keep a stored grace period when the app resubmits the transaction of the same period."""
    if (
        purchase.omits_grace_period
        and purchase.expires_at is not None
        and subscription is not None
        and subscription.expires_at is not None
        and subscription.purchased_at == purchase.purchased_at
    ):
        return max(purchase.expires_at, subscription.expires_at)
    return purchase.expires_at


def _retire_replaced_subscription(store: Store, purchase: VerifiedPurchase) -> UUID | None:
    """End the subscription that `purchase` replaces, and return its user's id."""
    if purchase.replaced_subscription_id is None:
        return None
    replaced_subscription = db.session.merge(
        Subscription(
            store=store,
            subscription_id=purchase.replaced_subscription_id,
            tier=Tier.FREE,
            expires_at=None,
            purchased_at=purchase.purchased_at,
            reported_at=purchase.reported_at,
            is_replaced=True,
        )
    )
    return replaced_subscription.user_id


def _is_open_account(user_id: UUID | None) -> bool:
    user = db.session.get(User, user_id) if user_id else None
    return user is not None and user.deletion_requested_at is None


def _update_tier(user_id: UUID) -> None:
    user = db.session.get_one(User, user_id, populate_existing=True)
    subscription = find_active_subscription(user_id)
    tier = subscription.tier if subscription else Tier.FREE
    if tier is not user.tier:
        user.tier = tier
        TIER_UPDATE.emit_after_commit([user_id], {"tier": tier})
