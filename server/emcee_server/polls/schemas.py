from typing import Any

from marshmallow import ValidationError, fields, validate, validates

from emcee_server.schemas import RequestSchema, ResponseSchema, UserText

MAX_QUESTION_LENGTH = 200
MAX_OPTION_LENGTH = 60
MIN_OPTION_COUNT = 2
MAX_OPTION_COUNT = 10


class NewPollSchema(RequestSchema):
    client_id = fields.UUID(required=True)
    question = UserText(max_length=MAX_QUESTION_LENGTH, required=True)
    options = fields.List(
        UserText(max_length=MAX_OPTION_LENGTH),
        validate=validate.Length(min=MIN_OPTION_COUNT, max=MAX_OPTION_COUNT),
        required=True,
    )
    allows_multiple = fields.Boolean(required=True)

    @validates("options")
    def reject_duplicate_options(self, options: list[str], **_: Any) -> None:
        if len({option.casefold() for option in options}) < len(options):
            raise ValidationError("Options must be distinct.")


class PollBallotSchema(RequestSchema):
    """The caller's whole choice. An empty list withdraws it."""

    option_ids = fields.List(
        fields.UUID(), validate=validate.Length(max=MAX_OPTION_COUNT), required=True
    )


class PollOptionSchema(ResponseSchema):
    id = fields.UUID()
    text = fields.String()
    place_id = fields.UUID(allow_none=True)
    starts_at = fields.AwareDateTime(allow_none=True)
    voter_ids = fields.List(fields.UUID())


class PollSchema(ResponseSchema):
    id = fields.UUID()
    chat_id = fields.UUID()
    version = fields.Integer()
    creator_id = fields.UUID(attribute="message.author_id", allow_none=True)
    question = fields.String(attribute="message.text")
    allows_multiple = fields.Boolean()
    is_closed = fields.Boolean()
    options = fields.List(fields.Nested(PollOptionSchema))
    winning_option_ids = fields.List(fields.UUID())


class NewTimeSearchSchema(RequestSchema):
    client_id = fields.UUID(required=True)


class TimeSearchParticipationSchema(RequestSchema):
    is_participating = fields.Boolean(required=True)


class TimeSlotSchema(ResponseSchema):
    starts_at = fields.AwareDateTime()
    free_count = fields.Integer()


class TimeSearchReferenceSchema(ResponseSchema):
    id = fields.UUID()


class TimeSearchSchema(TimeSearchReferenceSchema):
    """It says how many participants are free in a slot, and never which."""

    chat_id = fields.UUID()
    poll_id = fields.UUID(allow_none=True)
    is_expired = fields.Boolean()
    participant_ids = fields.List(fields.UUID())
    slots = fields.List(fields.Nested(TimeSlotSchema))
