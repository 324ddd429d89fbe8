from collections.abc import Mapping
from dataclasses import dataclass, field

from flask import Flask

from emcee_server.accounts.mailer import Mailer, mailer_slot
from emcee_server.attachments.store import AttachmentStore, attachment_store_slot
from emcee_server.billing.models import Store
from emcee_server.billing.verifier import PurchaseVerifier, purchase_verifiers_slot
from emcee_server.generated_images.generator import ImageGenerator, image_generator_slot
from emcee_server.model_client.interface import ModelClient
from emcee_server.model_client.slot import model_client_slot
from emcee_server.push.sender import PushSender, push_sender_slot


@dataclass(frozen=True)
class Services:
    """The outside services that an entry point hands in. None means not configured."""

    mailer: Mailer
    attachment_store: AttachmentStore
    image_generator: ImageGenerator | None = None
    model_client: ModelClient | None = None
    push_sender: PushSender | None = None
    purchase_verifiers: Mapping[Store, PurchaseVerifier] = field(default_factory=dict)

    def install(self, app: Flask) -> None:
        mailer_slot.install(app, self.mailer)
        attachment_store_slot.install(app, self.attachment_store)
        image_generator_slot.install(app, self.image_generator)
        model_client_slot.install(app, self.model_client)
        push_sender_slot.install(app, self.push_sender)
        purchase_verifiers_slot.install(app, self.purchase_verifiers)
