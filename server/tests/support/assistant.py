"""Steps that the tests of the AI host share."""

from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.quotas.limits import Quota, get_period_start
from emcee_server.quotas.models import Usage
from emcee_server.quotas.service import get_quota_statuses
from tests.support.clients import ApiClient, SocketClient
from tests.support.jobs import run_due_jobs


def ask_host(chat, user, text="What do you think?", **fields):
    """Send `text` with Ask AI, run the jobs, and return the thread's last message."""
    SocketClient(user).send_message(chat, text, asksAssistant=True, **fields)
    run_due_jobs()
    return fetch_thread(chat, user)[-1]


def fetch_thread(chat, user):
    return ApiClient(user).get(f"/chats/{chat.id}/messages").json["messages"]


def fetch_system_event_codes(chat, user):
    events = [message["systemEvent"] for message in fetch_thread(chat, user)]
    return [event["code"] for event in events if event]


def get_used_reply_count(user):
    return get_quota_statuses(user)[Quota.AI_REPLIES].used_count


def set_used_reply_count(user, used_count):
    period_start = get_period_start(Quota.AI_REPLIES, get_current_time())
    db.session.merge(
        Usage(
            user_id=user.id,
            quota=Quota.AI_REPLIES,
            period_start=period_start,
            used_count=used_count,
        )
    )
    db.session.commit()
