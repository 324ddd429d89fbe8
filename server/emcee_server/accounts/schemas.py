import unicodedata
from typing import Any
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError, fields, validate

from emcee_server.accounts.models import Interest, Tier
from emcee_server.schemas import RequestSchema, ResponseSchema, UserText

MAX_DISPLAY_NAME_LENGTH = 40
MAX_DEVICE_NAME_LENGTH = 100
MAX_FREE_TIME_COUNT = 50

_TIME_ZONES = available_timezones()
_validate_time_of_day = validate.Regexp(r"^([01][0-9]|2[0-3]):[0-5][0-9]$(?!\n)")


def validate_time_zone(value: str) -> None:
    if value not in _TIME_ZONES:
        raise ValidationError("Not an IANA time zone name.")


class EmailAddress(fields.String):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs).strip()
        try:
            address = validate_email(text, check_deliverability=False, allow_smtputf8=False)
        except EmailNotValidError as error:
            raise ValidationError(str(error)) from error
        return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


class Digits(fields.String):
    """Keeps only the digits, in any script, so that a pasted `123 456` is accepted."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        return "".join(str(unicodedata.decimal(item)) for item in text if item.isdecimal())


class FreeTimeSchema(RequestSchema):
    day = fields.Integer(required=True, validate=validate.Range(min=0, max=6))
    start = fields.String(required=True, validate=_validate_time_of_day)
    end = fields.String(required=True, validate=_validate_time_of_day)


class ProfileSchema(ResponseSchema):
    """What other users may see of a user."""

    id = fields.UUID()
    display_name = fields.String()
    avatar_url = fields.String(allow_none=True)


class AccountSchema(ProfileSchema):
    """What users see of themselves."""

    email = fields.String()
    interests = fields.List(fields.String(validate=validate.OneOf([*map(str, Interest)])))
    free_times = fields.List(fields.Nested(FreeTimeSchema))
    home_city = fields.String(allow_none=True)
    lat = fields.Float(allow_none=True)
    lng = fields.Float(allow_none=True)
    time_zone = fields.String()
    tier = fields.Enum(Tier, by_value=True)
    is_onboarded = fields.Boolean()


class AccountChangesSchema(RequestSchema):
    display_name = UserText(max_length=MAX_DISPLAY_NAME_LENGTH)
    interests = fields.List(
        fields.Enum(Interest, by_value=True), validate=validate.Length(max=len(Interest))
    )
    free_times = fields.List(
        fields.Nested(FreeTimeSchema), validate=validate.Length(max=MAX_FREE_TIME_COUNT)
    )
    home_city = UserText(max_length=200, allow_none=True)
    lat = fields.Float(allow_none=True, validate=validate.Range(min=-90, max=90))
    lng = fields.Float(allow_none=True, validate=validate.Range(min=-180, max=180))
    time_zone = fields.String(validate=validate_time_zone)
    is_onboarded = fields.Boolean()


class CodeRequestSchema(RequestSchema):
    email = EmailAddress(required=True)


class CodeVerificationSchema(CodeRequestSchema):
    code = Digits(required=True)
    device_name = UserText(max_length=MAX_DEVICE_NAME_LENGTH)


class TokenSchema(ResponseSchema):
    token = fields.String()


class SignInSchema(TokenSchema):
    account = fields.Nested(AccountSchema)


class EndedSessionSchema(ResponseSchema):
    session_id = fields.UUID()


class DeviceSchema(ResponseSchema):
    """A session of the caller's."""

    id = fields.UUID()
    device_name = fields.String(allow_none=True)
    created_at = fields.AwareDateTime()


class DeviceListSchema(ResponseSchema):
    devices = fields.List(fields.Nested(DeviceSchema))
    current_device_id = fields.UUID()


class PasskeyChallengeSchema(ResponseSchema):
    """`options` is the JSON form of the WebAuthn creation or request options."""

    challenge_id = fields.UUID()
    options = fields.Dict()


class PasskeyAnswerSchema(RequestSchema):
    """`credential` is the JSON form of the authenticator's `PublicKeyCredential`."""

    challenge_id = fields.UUID(required=True)
    credential = fields.Dict(required=True)
    device_name = UserText(max_length=MAX_DEVICE_NAME_LENGTH)


class PasskeySchema(ResponseSchema):
    id = fields.UUID()
    device_name = fields.String(allow_none=True)
    created_at = fields.AwareDateTime()
    last_used_at = fields.AwareDateTime(allow_none=True)


class PasskeyListSchema(ResponseSchema):
    passkeys = fields.List(fields.Nested(PasskeySchema))


class LegalLinksSchema(ResponseSchema):
    terms_url = fields.String(allow_none=True)
    privacy_policy_url = fields.String(allow_none=True)
