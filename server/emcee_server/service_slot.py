"""Access to the outside services that an entry point passes to `create_app`."""

from typing import Generic, TypeVar, cast

from flask import Flask, current_app

ServiceT = TypeVar("ServiceT")


class ServiceSlot(Generic[ServiceT]):
    """A typed key into `app.extensions`, declared beside the service's protocol."""

    def __init__(self, name: str) -> None:
        self._name = name

    def install(self, app: Flask, service: ServiceT) -> None:
        app.extensions[self._name] = service

    def get(self) -> ServiceT:
        return cast(ServiceT, current_app.extensions[self._name])
