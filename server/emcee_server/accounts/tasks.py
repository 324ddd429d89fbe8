from datetime import timedelta

from sqlalchemy import delete

from emcee_server.accounts.models import PasskeyChallenge, SignInCode, UserSession
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.jobs.definitions import run_periodically


@run_periodically("accounts.delete_expired_credentials", timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at < now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at < now))
    db.session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at < now))
