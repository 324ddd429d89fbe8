from marshmallow import fields

from emcee_server.accounts.schemas import ProfileSchema
from emcee_server.places.schemas import PlaceReasonSchema, PlaceSchema
from emcee_server.schemas import RequestSchema, ResponseSchema
from emcee_server.weekly_ideas.models import IdeaAnswer


class WeeklyAnswerInputSchema(RequestSchema):
    answer = fields.Enum(IdeaAnswer, by_value=True, required=True)


class WeeklyIdeaSchema(ResponseSchema):
    id = fields.UUID()
    week_start = fields.Date()
    friend = fields.Nested(ProfileSchema)
    place = fields.Nested(PlaceSchema)
    reason = fields.Nested(PlaceReasonSchema)
    suggested_at = fields.DateTime()
    my_answer = fields.Enum(IdeaAnswer, by_value=True, allow_none=True)
    is_match = fields.Boolean()
    plan_id = fields.UUID(allow_none=True)


class WeeklyIdeaListSchema(ResponseSchema):
    ideas = fields.List(fields.Nested(WeeklyIdeaSchema))
    next_ideas_at = fields.DateTime()


class WeekReferenceSchema(ResponseSchema):
    week_start = fields.Date()
