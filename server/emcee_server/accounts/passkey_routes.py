from typing import Any
from uuid import UUID

from emcee_server.accounts import passkeys, sessions
from emcee_server.accounts.authentication import get_current_user, get_current_user_id
from emcee_server.accounts.models import Passkey
from emcee_server.accounts.schemas import (
    PasskeyAnswerSchema,
    PasskeyChallengeSchema,
    PasskeyListSchema,
    PasskeySchema,
    SignInSchema,
)
from emcee_server.blueprints import allow_signed_out, create_blueprint
from emcee_server.rate_limits import enforce_ip_rate_limit, enforce_rate_limit

blueprint = create_blueprint("passkeys")


@blueprint.post("/auth/passkey-challenges")
@blueprint.response(201, PasskeyChallengeSchema)
@allow_signed_out
def start_passkey_sign_in() -> passkeys.IssuedChallenge:
    """Issue a challenge for signing in with a passkey."""
    enforce_ip_rate_limit("200 per hour", "passkey challenges by IP")
    return passkeys.start_sign_in()


@blueprint.post("/auth/passkey-sessions")
@blueprint.arguments(PasskeyAnswerSchema)
@blueprint.response(201, SignInSchema)
@allow_signed_out
def sign_in_with_passkey(body: dict[str, Any]) -> dict[str, Any]:
    """Exchange a signed challenge for a token."""
    user = passkeys.finish_sign_in(body["challenge_id"], body["credential"])
    return {"token": sessions.start_session(user.id, body.get("device_name")), "account": user}


@blueprint.post("/me/passkey-challenges")
@blueprint.response(201, PasskeyChallengeSchema)
def start_passkey_registration() -> passkeys.IssuedChallenge:
    """Issue a challenge for adding a passkey."""
    user = get_current_user()
    enforce_rate_limit("30 per hour", "passkey registrations", str(user.id))
    return passkeys.start_registration(user)


@blueprint.post("/me/passkeys")
@blueprint.arguments(PasskeyAnswerSchema)
@blueprint.response(201, PasskeySchema)
def add_passkey(body: dict[str, Any]) -> Passkey:
    """Register the credential that answers a challenge."""
    return passkeys.finish_registration(get_current_user_id(), **body)


@blueprint.get("/me/passkeys")
@blueprint.response(200, PasskeyListSchema)
def list_passkeys() -> dict[str, list[Passkey]]:
    """Return the caller's passkeys."""
    return {"passkeys": passkeys.list_passkeys(get_current_user_id())}


@blueprint.delete("/me/passkeys/<uuid:passkey_id>")
@blueprint.response(204)
def remove_passkey(passkey_id: UUID) -> None:
    """Remove one of the caller's passkeys."""
    passkeys.remove_passkey(get_current_user_id(), passkey_id)
