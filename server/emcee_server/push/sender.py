from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from emcee_server.service_slot import ServiceSlot


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class DeviceToken:
    user_id: UUID
    session_id: UUID
    platform: PushPlatform
    value: str


@dataclass(frozen=True)
class PushPayload:
    # The link path that a tap opens, such as /chats/<id>.
    route: str
    # A push replaces a displayed one with the same key.
    collapse_key: str


class PushSender(Protocol):
    def register(self, token: DeviceToken) -> None:
        """Remember `token` as an address of its user."""

    def send(self, user_id: UUID, title: str, body: str, payload: PushPayload) -> None:
        """Deliver to each of the user's devices. An exception makes the job retry."""


push_sender_slot = ServiceSlot[PushSender | None]("push_sender")
