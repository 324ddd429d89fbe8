from marshmallow import fields, validate

from emcee_server.accounts.models import Interest
from emcee_server.places.categories import PlaceCategory
from emcee_server.schemas import RequestSchema, ResponseSchema, UserText


class CityQuerySchema(RequestSchema):
    query = UserText(required=True, min_length=0, max_length=100)


class OriginQuerySchema(RequestSchema):
    lat = fields.Float(required=True, validate=validate.Range(min=-90, max=90))
    lng = fields.Float(required=True, validate=validate.Range(min=-180, max=180))


class PlaceQuerySchema(OriginQuerySchema):
    category = fields.Enum(PlaceCategory, by_value=True)
    query = UserText(min_length=0, max_length=200)


class ShowQuerySchema(OriginQuerySchema):
    after = fields.UUID()


class CitySchema(ResponseSchema):
    id = fields.Integer()
    name = fields.String()
    region = fields.String(allow_none=True)
    country = fields.String()
    lat = fields.Float()
    lng = fields.Float()
    time_zone = fields.String()


class CityListSchema(ResponseSchema):
    cities = fields.List(fields.Nested(CitySchema))


class NearestCitySchema(ResponseSchema):
    city = fields.Nested(CitySchema, allow_none=True)


class PlaceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    category = fields.Enum(PlaceCategory, by_value=True)
    specialty = fields.String(allow_none=True)
    address = fields.String(allow_none=True)
    lat = fields.Float()
    lng = fields.Float()
    website = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    time_zone = fields.String()


class OpeningPeriodSchema(ResponseSchema):
    start = fields.DateTime()
    end = fields.DateTime()


class OpeningDaySchema(ResponseSchema):
    date = fields.Date()
    periods = fields.List(fields.Nested(OpeningPeriodSchema))
    is_always_open = fields.Boolean()
    is_uncertain = fields.Boolean()


class OpeningHoursSchema(ResponseSchema):
    days = fields.List(fields.Nested(OpeningDaySchema))


class PlaceReasonSchema(ResponseSchema):
    """The facts from which the app words a reason in the viewer's language."""

    interest = fields.String(allow_none=True, validate=validate.OneOf([*map(str, Interest)]))
    free_at = fields.DateTime(allow_none=True)
    is_open = fields.Boolean()


class PlaceSuggestionSchema(ResponseSchema):
    place = fields.Nested(PlaceSchema)
    distance_meters = fields.Integer()
    reason = fields.Nested(PlaceReasonSchema)


class PlaceSuggestionListSchema(ResponseSchema):
    suggestions = fields.List(fields.Nested(PlaceSuggestionSchema))
    categories = fields.List(
        fields.Enum(PlaceCategory, by_value=True),
        metadata={"description": "The categories that have a match, most suitable first."},
    )


class ShowSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    venue = fields.String(allow_none=True)
    city = fields.String()
    starts_at = fields.DateTime()
    is_all_day = fields.Boolean()
    time_zone = fields.String()
    url = fields.String(allow_none=True)


class ShowPageSchema(ResponseSchema):
    shows = fields.List(fields.Nested(ShowSchema))
    next_cursor = fields.UUID(allow_none=True)
