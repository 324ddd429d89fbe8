from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.accounts.models import Tier
from emcee_server.database import Model


class Store(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


class Subscription(Model):
    """A store subscription's last verified state. It outlives its user, to remember a refund."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    # The App Store's original transaction id, or Google Play's purchase token.
    subscription_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    tier: Mapped[Tier]
    # None while the subscription grants nothing: refunded, on hold, replaced or long expired.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
    purchased_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    is_replaced: Mapped[bool] = mapped_column(default=False)
