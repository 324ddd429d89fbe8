from datetime import timedelta

from emcee_server.billing import service
from emcee_server.jobs.definitions import run_periodically


@run_periodically("billing.expire_subscriptions", timedelta(minutes=10))
def expire_subscriptions() -> None:
    service.expire_subscriptions()
