from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from emcee_server.accounts.schemas import ProfileSchema, validate_time_zone
from emcee_server.chats.members import MAX_MEMBER_COUNT
from emcee_server.places.categories import PlaceCategory
from emcee_server.plans.models import Occasion, PlanAnswer, PlanState
from emcee_server.plans.venues import VenueChoice
from emcee_server.schemas import RequestSchema, ResponseSchema, UserText

MAX_TITLE_LENGTH = 80
MAX_PLACE_TEXT_LENGTH = 200
MAX_INVITE_TEXT_LENGTH = 1000
MAX_CHECKLIST_TEXT_LENGTH = 120
MAX_CHECKLIST_ITEM_COUNT = 50


class PlanVenueSchema(RequestSchema):
    """A stored place, a show, or a typed name with its time zone."""

    place_id = fields.UUID(allow_none=True)
    show_id = fields.UUID(allow_none=True)
    name = UserText(max_length=MAX_PLACE_TEXT_LENGTH)
    address = UserText(min_length=0, max_length=MAX_PLACE_TEXT_LENGTH, allow_none=True)
    time_zone = fields.String(validate=validate_time_zone)

    @validates_schema
    def validate_choice(self, data: dict[str, Any], **_: Any) -> None:
        if sum(data.get(name) is not None for name in ("place_id", "show_id", "name")) != 1:
            raise ValidationError("Give exactly one of placeId, showId and name.")
        if "name" in data and "time_zone" not in data:
            raise ValidationError("A typed name needs a timeZone.")

    @post_load
    def build_choice(self, data: dict[str, Any], **_: Any) -> VenueChoice:
        return VenueChoice(**data)


class PlanUpdateSchema(RequestSchema):
    """An empty title stands for the name of the venue."""

    title = UserText(required=True, min_length=0, max_length=MAX_TITLE_LENGTH)
    venue = fields.Nested(PlanVenueSchema, required=True)
    starts_at = fields.AwareDateTime(required=True)
    invite_text = UserText(min_length=0, max_length=MAX_INVITE_TEXT_LENGTH, is_multiline=True)


class PlanInviteesSchema(RequestSchema):
    invitee_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_MEMBER_COUNT - 1)
    )


class PlanCreationSchema(PlanUpdateSchema, PlanInviteesSchema):
    client_id = fields.UUID(required=True)
    chat_id = fields.UUID()
    occasion = fields.Enum(Occasion, by_value=True)
    checklist = fields.List(
        UserText(max_length=MAX_CHECKLIST_TEXT_LENGTH),
        validate=validate.Length(max=MAX_CHECKLIST_ITEM_COUNT),
    )


class PlanAnswerInputSchema(RequestSchema):
    answer = fields.Enum(PlanAnswer, by_value=True, required=True)


class ChecklistItemCreationSchema(RequestSchema):
    client_id = fields.UUID(required=True)
    text = UserText(required=True, max_length=MAX_CHECKLIST_TEXT_LENGTH)


class ChecklistItemUpdateSchema(RequestSchema):
    done = fields.Boolean()
    is_claimed = fields.Boolean()


class EventDraftRequestSchema(RequestSchema):
    occasion = fields.Enum(Occasion, by_value=True, required=True)
    title = UserText(required=True, max_length=MAX_TITLE_LENGTH)
    place_name = UserText(required=True, max_length=MAX_PLACE_TEXT_LENGTH)


class EventDraftSchema(ResponseSchema):
    invite_text = fields.String()
    checklist = fields.List(fields.String())


class ChecklistItemSchema(ResponseSchema):
    id = fields.UUID()
    text = fields.String()
    done = fields.Boolean()
    claimed_by_id = fields.UUID(allow_none=True)


class PlanResponseSchema(ResponseSchema):
    user = fields.Nested(ProfileSchema)
    answer = fields.Enum(PlanAnswer, by_value=True, allow_none=True)


class PlanSchema(ResponseSchema):
    id = fields.UUID(attribute="plan.id")
    title = fields.String(attribute="plan.title")
    occasion = fields.Enum(Occasion, by_value=True, attribute="plan.occasion")
    state = fields.Enum(PlanState, by_value=True, attribute="plan.current_state")
    creator_id = fields.UUID(attribute="plan.creator_id")
    invite_text = fields.String(attribute="plan.invite_text")
    starts_at = fields.DateTime(attribute="plan.starts_at")
    time_zone = fields.String(attribute="plan.time_zone")
    place_id = fields.UUID(attribute="plan.place_id", allow_none=True)
    show_id = fields.UUID(attribute="plan.show_id", allow_none=True)
    is_show_cancelled = fields.Boolean(attribute="plan.is_show_cancelled")
    place_name = fields.String(attribute="plan.place_name")
    address = fields.String(attribute="plan.address", allow_none=True)
    website = fields.String(attribute="plan.website", allow_none=True)
    phone = fields.String(attribute="plan.phone", allow_none=True)
    checklist = fields.List(fields.Nested(ChecklistItemSchema), attribute="plan.checklist")
    category = fields.Enum(PlaceCategory, by_value=True, allow_none=True)
    lat = fields.Float(allow_none=True)
    lng = fields.Float(allow_none=True)
    responses = fields.List(fields.Nested(PlanResponseSchema))
    my_answer = fields.Enum(PlanAnswer, by_value=True, allow_none=True)
    chat_id = fields.UUID(
        allow_none=True, metadata={"description": "The plan's chat that the caller can open."}
    )


class PlanListSchema(ResponseSchema):
    plans = fields.List(fields.Nested(PlanSchema))


class PlanReferenceSchema(ResponseSchema):
    plan_id = fields.UUID()


class PlanLinkSchema(ResponseSchema):
    url = fields.String()


class PlanPreviewSchema(ResponseSchema):
    title = fields.String(allow_none=True)
    occasion = fields.Enum(Occasion, by_value=True)
    state = fields.Enum(PlanState, by_value=True)
    category = fields.Enum(PlaceCategory, by_value=True, allow_none=True)
    place_name = fields.String(allow_none=True)
    starts_at = fields.DateTime()
    time_zone = fields.String()
    is_show_cancelled = fields.Boolean()
    host_name = fields.String()
