from dataclasses import dataclass, field
from pathlib import Path

from emcee_server.attachments.models import AttachmentKind


@dataclass(frozen=True)
class ProcessedFile:
    """An upload in the form in which it is stored."""

    kind: AttachmentKind
    path: Path
    content_type: str
    # Replaces the suffix of the uploaded name. None keeps it.
    suffix: str | None = None
    thumbnail: bytes | None = None
    width: int | None = None
    height: int | None = None
    duration_ms: int | None = None
    waveform: list[int] = field(default_factory=list)
