from dataclasses import dataclass

from flask import Flask

from emcee_server.accounts.mailer import Mailer, mailer_slot
from emcee_server.model_client.interface import ModelClient
from emcee_server.model_client.slot import model_client_slot
from emcee_server.push.sender import PushSender, push_sender_slot


@dataclass(frozen=True)
class Services:
    """The outside services that an entry point hands in. None means not configured."""

    mailer: Mailer
    model_client: ModelClient | None = None
    push_sender: PushSender | None = None

    def install(self, app: Flask) -> None:
        mailer_slot.install(app, self.mailer)
        model_client_slot.install(app, self.model_client)
        push_sender_slot.install(app, self.push_sender)
