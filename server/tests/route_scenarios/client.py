"""The client that scenarios call. Its session decides how a request is sent."""

from dataclasses import dataclass
from typing import Any, Protocol
from uuid import uuid4

from emcee_server.blueprints import API_PREFIX


class Session(Protocol):
    def send_request(self, method: str, path: str, **options: Any) -> Any:
        """Return the JSON body, if there is one. Raise unless the request succeeds.

        `options` are `headers`, `params`, `json` and `data`, as in the requests library.
        """


@dataclass(frozen=True)
class Client:
    """Keyword arguments are the query of a GET or DELETE, and otherwise the JSON body."""

    session: Session
    token: str | None = None

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        full_path = API_PREFIX + path.removeprefix(API_PREFIX)
        return self.session.send_request(method, full_path, headers=headers, **options)

    def get(self, path: str, **query: Any) -> Any:
        return self.send_request("GET", path, params=query)

    def delete(self, path: str, **query: Any) -> Any:
        return self.send_request("DELETE", path, params=query)

    def post(self, path: str, **body: Any) -> Any:
        return self.send_request("POST", path, json=body)

    def put(self, path: str, **body: Any) -> Any:
        return self.send_request("PUT", path, json=body)

    def patch(self, path: str, **body: Any) -> Any:
        return self.send_request("PATCH", path, json=body)

    def create(self, path: str, **body: Any) -> Any:
        return self.post(path, clientId=str(uuid4()), **body)

    def create_path(self, path: str, **body: Any) -> str:
        """Create a resource in the collection at `path`, and return the resource's path."""
        return f"{path}/{self.create(path, **body)['id']}"
