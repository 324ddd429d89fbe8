from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from emcee_server.chats import members
from emcee_server.chats.locking import lock_chat
from emcee_server.database import db
from tests.factories import create_chat

COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def test_lock_sees_a_removal_committed_while_it_waited(app, sam, noor):
    chat_id = create_chat(sam, noor).id
    members.remove_member(chat_id, sam.id, noor.id)
    db.session.flush()

    def read_member_ids():
        with app.app_context():
            return lock_chat(chat_id).member_ids

    with ThreadPoolExecutor() as executor:
        member_ids = executor.submit(read_member_ids)
        while not member_ids.done() and not db.session.scalar(COUNT_BLOCKED_SESSIONS):
            pass
        db.session.commit()

    assert member_ids.result() == [sam.id]
