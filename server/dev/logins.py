"""One-tap sign-in to the demo accounts."""

from flask import Blueprint, abort

from dev.seed.demo import DEMO_NAMES, get_demo_email
from emcee_server.accounts.service import get_or_create_user
from emcee_server.accounts.sessions import start_session
from emcee_server.blueprints import allow_signed_out

blueprint = Blueprint("dev_logins", __name__, url_prefix="/dev/logins")


@blueprint.get("")
@allow_signed_out
def list_logins() -> list[dict[str, str]]:
    return [{"displayName": name, "email": get_demo_email(name)} for name in DEMO_NAMES]


@blueprint.post("/<email>")
@allow_signed_out
def sign_in(email: str) -> dict[str, str]:
    if email not in map(get_demo_email, DEMO_NAMES):
        abort(404)
    return {"token": start_session(get_or_create_user(email).id, "Test login")}
