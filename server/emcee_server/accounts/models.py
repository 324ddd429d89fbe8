from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import CreationTime, Model, UuidPrimaryKey


class Tier(StrEnum):
    FREE = "free"
    PLUS = "plus"
    PRO = "pro"


class Interest(StrEnum):
    FOOD = "food"
    COFFEE = "coffee"
    DRINKS = "drinks"
    DESSERTS = "desserts"
    OUTDOORS = "outdoors"
    SPORTS = "sports"
    MUSIC = "music"
    FILM = "film"
    THEATRE = "theatre"
    ART = "art"
    BOOKS = "books"
    GAMES = "games"
    DANCING = "dancing"
    SHOPPING = "shopping"


class User(Model):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    avatar_url: Mapped[str | None]
    interests: Mapped[list[str]] = mapped_column(default=list)
    # Each item is {"day": 0 (Monday) to 6, "start": "HH:mm", "end": "HH:mm"} in `time_zone`.
    # An end that is not after its start is on the next day.
    free_times: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    home_city: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    deletion_requested_at: Mapped[datetime | None]


class UserSession(Model):
    """One signed-in device. A token is valid only while its row exists."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class SignInCode(Model):
    """The latest code mailed to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Passkey(Model):
    __tablename__ = "passkeys"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    credential_id: Mapped[bytes] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    device_name: Mapped[str | None]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime | None]


class PasskeyChallenge(Model):
    """A WebAuthn challenge that has not been answered."""

    __tablename__ = "passkey_challenges"

    id: Mapped[UuidPrimaryKey]
    # The user who is adding a passkey, or None for a sign-in.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    challenge: Mapped[bytes]
    expires_at: Mapped[datetime]
