from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from emcee_server.database import Model, UuidPrimaryKey


class Job(Model):
    """Unfinished background work. The row is deleted when the job succeeds or finally fails."""

    __tablename__ = "jobs"

    id: Mapped[UuidPrimaryKey]
    job_type: Mapped[str]
    payload: Mapped[dict[str, Any]]
    due_at: Mapped[datetime]
    # When the sweep next sends a Celery message for this row.
    trigger_at: Mapped[datetime] = mapped_column(index=True)
    # Cleared by the first claim, so it only merges jobs that have not started.
    unique_key: Mapped[str | None] = mapped_column(unique=True)
    ordering_key: Mapped[str | None] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    attempt_id: Mapped[UUID | None]
    lease_expires_at: Mapped[datetime | None]
