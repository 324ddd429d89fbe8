"""Where uploaded bytes are kept. The database holds only their keys."""

import os
import re
import shutil
from pathlib import Path
from typing import BinaryIO, Protocol

from pydantic_settings import BaseSettings, SettingsConfigDict

from emcee_server.service_slot import ServiceSlot

_KEY_PATTERN = re.compile(r"[0-9a-z][0-9a-z-]{2,127}")
_PARTIAL_SUFFIX = ".partial"


class AttachmentStore(Protocol):
    """A key is 3 to 128 lower-case letters, digits and hyphens, chosen by the server."""

    def save_file(self, key: str, content: BinaryIO) -> None:
        """Store `content`. A reader sees all of it or none."""
        ...

    def open_file(self, key: str) -> BinaryIO:
        """Return a seekable stream, or raise `FileNotFoundError`."""
        ...

    def delete_file(self, key: str) -> None:
        """Do nothing if `key` is absent."""
        ...


attachment_store_slot = ServiceSlot[AttachmentStore]("attachment_store")


class AttachmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    attachment_directory: Path


class DiskAttachmentStore:
    """Every web process and worker must see the same `directory`."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def save_file(self, key: str, content: BinaryIO) -> None:
        path = self._get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        partial_path = path.with_suffix(_PARTIAL_SUFFIX)
        try:
            partial_path.touch(mode=0o600)
            with partial_path.open("wb") as partial_file:
                shutil.copyfileobj(content, partial_file)
                partial_file.flush()
                os.fsync(partial_file.fileno())
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)

    def open_file(self, key: str) -> BinaryIO:
        return self._get_path(key).open("rb")

    def delete_file(self, key: str) -> None:
        path = self._get_path(key)
        path.unlink(missing_ok=True)
        # A process that is killed during `save_file` leaves this behind.
        path.with_suffix(_PARTIAL_SUFFIX).unlink(missing_ok=True)

    def _get_path(self, key: str) -> Path:
        if not _KEY_PATTERN.fullmatch(key):
            raise ValueError(f"key={key!r} does not match {_KEY_PATTERN.pattern}")
        return self._directory / key[:2] / key
