from collections.abc import Mapping
from dataclasses import asdict, dataclass
from uuid import UUID

import httpx
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from emcee_server.database import db
from emcee_server.jobs.runner import RetryLaterError
from emcee_server.push.gateway import DeliveryResult, PushGateway
from emcee_server.push.models import PushToken
from emcee_server.push.sender import DeviceToken, PushPayload, PushPlatform


@dataclass(frozen=True)
class DevicePushSender:
    """The real `PushSender`: stores tokens, and delivers through each platform's gateway."""

    gateways: Mapping[PushPlatform, PushGateway]

    def register(self, token: DeviceToken) -> None:
        values = asdict(token)
        db.session.execute(
            insert(PushToken)
            .values(values)
            .on_conflict_do_update(index_elements=[PushToken.value], set_=values)
        )

    def send(self, user_id: UUID, title: str, body: str, payload: PushPayload) -> None:
        tokens = db.session.scalars(
            select(PushToken).where(
                PushToken.user_id == user_id, PushToken.platform.in_(self.gateways)
            )
        ).all()
        db.session.commit()
        errors: list[Exception] = []
        for token in tokens:
            try:
                result = self.gateways[token.platform].deliver(token.value, title, body, payload)
            except (httpx.HTTPError, RetryLaterError) as error:
                errors.append(error)
                continue
            if result is DeliveryResult.TOKEN_UNREGISTERED:
                db.session.execute(delete(PushToken).filter_by(value=token.value))
                db.session.commit()
        # The retry reaches every device again; the collapse key replaces a copy already shown.
        if errors:
            raise errors[0]
