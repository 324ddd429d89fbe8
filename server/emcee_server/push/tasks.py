from uuid import UUID

from emcee_server.jobs.definitions import JobPayload, handle_job
from emcee_server.push.sender import PushPayload, push_sender_slot
from emcee_server.push.service import SEND_PUSH_JOB


@handle_job(SEND_PUSH_JOB)
def send_push(payload: JobPayload) -> None:
    if sender := push_sender_slot.get():
        push_payload = PushPayload(payload["route"], payload.get("collapse_key"))
        sender.send(UUID(payload["user_id"]), payload["title"], payload["body"], push_payload)
