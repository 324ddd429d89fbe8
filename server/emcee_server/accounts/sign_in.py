"""Sign-in by a mailed one-time code. No result reveals whether an account exists."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from emcee_server.accounts.mailer import MailError, mailer_slot
from emcee_server.accounts.models import SignInCode, User
from emcee_server.accounts.service import get_or_create_user
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import InvalidInputError, UnavailableError
from emcee_server.rate_limits import enforce_rate_limit
from emcee_server.settings import get_settings

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5

_MAIL_BODY = """\
Your Emcee code is {code}

It works once, for {minutes} minutes. If you didn't ask for it, you can ignore this email.
"""


def send_sign_in_code(email: str) -> None:
    enforce_rate_limit("5 per 15 minutes", "code requests by address", email)
    enforce_rate_limit("20 per day", "daily code requests by address", email)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    values = {
        "code_hash": _hash_code(email, code),
        "failed_attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()
    body = _MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    try:
        mailer_slot.get().send_mail(email, f"{code} is your Emcee code", body)
    except MailError as error:
        raise UnavailableError("mail_unavailable", str(error)) from error


def verify_sign_in_code(email: str, code: str) -> User:
    """Consume the code and return the address's user, who is created on first sign-in."""
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failed_attempt_count >= MAX_CODE_ATTEMPTS
    ):
        raise InvalidInputError("code_expired", "No usable code exists for this address.")
    if not hmac.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        stored_code.failed_attempt_count += 1
        # The error rolls the request back, and the attempt must still count.
        db.session.commit()
        raise InvalidInputError("code_incorrect", "The code does not match.")
    db.session.delete(stored_code)
    return get_or_create_user(email)


def _hash_code(email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits can be reversed by enumeration.
    key = get_settings().jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"sign-in:{email}:{code}".encode(), "sha256").hexdigest()
