from datetime import timedelta
from uuid import UUID

from emcee_server.account_data import avatars, erasure
from emcee_server.jobs.definitions import JobPayload, handle_job, run_periodically


@run_periodically("account_data.enqueue_due_erasures", timedelta(hours=1))
def enqueue_due_erasures() -> None:
    erasure.enqueue_due_erasures()


@handle_job(erasure.ERASE_ACCOUNT_JOB)
def erase_account(payload: JobPayload) -> None:
    erasure.erase_account(UUID(payload["user_id"]))


@handle_job(avatars.DELETE_UNUSED_AVATAR_JOB)
def delete_unused_avatar(payload: JobPayload) -> None:
    avatars.delete_unused_avatar(UUID(payload["user_id"]), UUID(payload["avatar_id"]))
