from emcee_server.model_client.interface import ModelClient
from emcee_server.service_slot import ServiceSlot

# Holds None when the operator has configured no model.
model_client_slot = ServiceSlot[ModelClient | None]("model_client")
