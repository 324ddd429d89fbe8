"""Passkeys. py_webauthn verifies signatures; challenges and user handles are checked here."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialCreationOptions,
    PublicKeyCredentialDescriptor,
    PublicKeyCredentialRequestOptions,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from emcee_server.accounts.app_association import AppAssociationSettings
from emcee_server.accounts.models import Passkey, PasskeyChallenge, User
from emcee_server.clock import get_current_time
from emcee_server.database import db
from emcee_server.errors import ConflictError, InvalidInputError, NotFoundError
from emcee_server.settings import get_settings

CHALLENGE_LIFETIME = timedelta(minutes=5)
MAX_PASSKEY_COUNT = 20


class InvalidPasskeyError(InvalidInputError):
    def __init__(self, reason: str) -> None:
        super().__init__("passkey_invalid", reason)


@dataclass(frozen=True)
class IssuedChallenge:
    challenge_id: UUID
    options: dict[str, Any]


def start_registration(user: User) -> IssuedChallenge:
    passkeys = list_passkeys(user.id)
    if len(passkeys) >= MAX_PASSKEY_COUNT:
        raise ConflictError("passkey_limit_reached", f"The limit is {MAX_PASSKEY_COUNT} passkeys.")
    options = webauthn.generate_registration_options(
        rp_id=_get_relying_party_id(),
        rp_name="Emcee",
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(item.credential_id) for item in passkeys
        ],
    )
    return _store_challenge(options, user.id)


def finish_registration(
    user_id: UUID, challenge_id: UUID, credential: dict[str, Any], device_name: str | None = None
) -> Passkey:
    challenge = _consume_challenge(challenge_id, user_id)
    origins = _list_origins()
    with _reject_invalid_credential():
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=_get_relying_party_id(),
            expected_origin=origins,
            require_user_verification=True,
        )
    passkey = db.session.scalar(
        insert(Passkey)
        .values(
            user_id=user_id,
            credential_id=registration.credential_id,
            public_key=registration.credential_public_key,
            sign_count=registration.sign_count,
            device_name=device_name,
        )
        .on_conflict_do_nothing()
        .returning(Passkey)
    )
    if passkey is None:
        raise ConflictError("passkey_exists", "The credential is already registered.")
    return passkey


def start_sign_in() -> IssuedChallenge:
    """Issue a challenge for any discoverable credential, so that no account is named."""
    options = webauthn.generate_authentication_options(
        rp_id=_get_relying_party_id(), user_verification=UserVerificationRequirement.REQUIRED
    )
    return _store_challenge(options, user_id=None)


def finish_sign_in(challenge_id: UUID, credential: dict[str, Any]) -> User:
    challenge = _consume_challenge(challenge_id, user_id=None)
    origins = _list_origins()
    with _reject_invalid_credential():
        assertion = parse_authentication_credential_json(credential)
    passkey = db.session.scalar(
        select(Passkey).where(Passkey.credential_id == assertion.raw_id).with_for_update()
    )
    if passkey is None or assertion.response.user_handle != passkey.user_id.bytes:
        raise InvalidPasskeyError("The credential is not registered for this user handle.")
    with _reject_invalid_credential():
        authentication = webauthn.verify_authentication_response(
            credential=assertion,
            expected_challenge=challenge,
            expected_rp_id=_get_relying_party_id(),
            expected_origin=origins,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = authentication.new_sign_count
    passkey.last_used_at = get_current_time()
    return db.session.get_one(User, passkey.user_id)


def list_passkeys(user_id: UUID) -> list[Passkey]:
    query = select(Passkey).where(Passkey.user_id == user_id).order_by(Passkey.created_at)
    return list(db.session.scalars(query))


def remove_passkey(user_id: UUID, passkey_id: UUID) -> None:
    statement = delete(Passkey).filter_by(id=passkey_id, user_id=user_id).returning(Passkey.id)
    if db.session.scalar(statement) is None:
        raise NotFoundError("not_found", f"The caller has no passkey {passkey_id}.")


def _store_challenge(
    options: PublicKeyCredentialCreationOptions | PublicKeyCredentialRequestOptions,
    user_id: UUID | None,
) -> IssuedChallenge:
    challenge = PasskeyChallenge(
        user_id=user_id,
        challenge=options.challenge,
        expires_at=get_current_time() + CHALLENGE_LIFETIME,
    )
    db.session.add(challenge)
    db.session.flush()
    return IssuedChallenge(challenge.id, options_to_json_dict(options))


def _consume_challenge(challenge_id: UUID, user_id: UUID | None) -> bytes:
    challenge = db.session.scalar(
        delete(PasskeyChallenge)
        .filter_by(id=challenge_id, user_id=user_id)
        .where(PasskeyChallenge.expires_at > get_current_time())
        .returning(PasskeyChallenge.challenge)
    )
    if challenge is None:
        raise InvalidPasskeyError(f"Challenge {challenge_id} is unknown, used or expired.")
    # A failed verification rolls the request back, and the challenge must stay consumed.
    db.session.commit()
    return challenge


@contextmanager
def _reject_invalid_credential() -> Iterator[None]:
    try:
        yield
    # py_webauthn raises built-in errors for malformed base64, JSON and CBOR inside a credential.
    except (WebAuthnException, ValueError, LookupError, TypeError) as error:
        raise InvalidPasskeyError(f"The credential failed verification: {error}") from error


def _get_relying_party_id() -> str:
    return str(urlsplit(get_settings().public_url).hostname)


def _list_origins() -> list[str]:
    ios_origin = f"https://{_get_relying_party_id()}"
    return [*get_settings().browser_origins, ios_origin, *AppAssociationSettings().android_origins]
