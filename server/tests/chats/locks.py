from sqlalchemy import text

from emcee_server.database import db

COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def commit_when_blocked(future):
    """Commit once `future` waits for a lock of this transaction, or is done."""
    while not future.done() and not db.session.scalar(COUNT_BLOCKED_SESSIONS):
        pass
    db.session.commit()
