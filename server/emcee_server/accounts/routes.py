from typing import Any
from uuid import UUID

from emcee_server.accounts import service, sessions, sign_in
from emcee_server.accounts.authentication import get_caller, get_current_user
from emcee_server.accounts.models import User
from emcee_server.accounts.schemas import (
    AccountChangesSchema,
    AccountSchema,
    CodeRequestSchema,
    CodeVerificationSchema,
    DeviceListSchema,
    SignInSchema,
    TokenSchema,
)
from emcee_server.blueprints import allow_signed_out, create_blueprint
from emcee_server.rate_limits import enforce_ip_rate_limit

blueprint = create_blueprint("accounts")


@blueprint.post("/auth/codes")
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(204)
@allow_signed_out
def request_code(body: dict[str, Any]) -> None:
    """Mail a sign-in code."""
    enforce_ip_rate_limit("60 per hour", "code requests by IP")
    sign_in.send_sign_in_code(body["email"])


@blueprint.post("/auth/sessions")
@blueprint.arguments(CodeVerificationSchema)
@blueprint.response(201, SignInSchema)
@allow_signed_out
def sign_in_with_code(body: dict[str, Any]) -> dict[str, Any]:
    """Exchange a mailed code for a token."""
    enforce_ip_rate_limit("200 per hour", "code attempts by IP")
    user = sign_in.verify_sign_in_code(body["email"], body["code"])
    return {"token": sessions.start_session(user.id, body.get("device_name")), "account": user}


@blueprint.post("/auth/session/renewal")
@blueprint.response(200, TokenSchema)
def renew_session() -> dict[str, str]:
    """Extend the caller's session and return a new token."""
    return {"token": sessions.renew_session(get_caller().session_id)}


@blueprint.delete("/auth/session")
@blueprint.response(204)
def sign_out() -> None:
    """End the caller's session."""
    sessions.end_session(get_caller().session_id)


@blueprint.get("/me")
@blueprint.response(200, AccountSchema)
def get_account() -> User:
    """Return the caller's account."""
    return get_current_user()


@blueprint.patch("/me")
@blueprint.arguments(AccountChangesSchema)
@blueprint.response(200, AccountSchema)
def update_account(changes: dict[str, Any]) -> User:
    """Change the given fields of the caller's account."""
    return service.update_account(get_current_user(), changes)


@blueprint.get("/me/devices")
@blueprint.response(200, DeviceListSchema)
def list_devices() -> dict[str, Any]:
    """Return the caller's signed-in devices."""
    caller = get_caller()
    return {
        "devices": sessions.list_sessions(caller.user_id),
        "current_device_id": caller.session_id,
    }


@blueprint.delete("/me/devices/<uuid:device_id>")
@blueprint.response(204)
def sign_out_device(device_id: UUID) -> None:
    """End one of the caller's sessions."""
    sessions.end_own_session(get_caller().user_id, device_id)
