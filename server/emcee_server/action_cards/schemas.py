from marshmallow import fields

from emcee_server.action_cards.models import ActionType
from emcee_server.games.rules.state import GameType
from emcee_server.places.schemas import PlaceSchema
from emcee_server.schemas import ResponseSchema


class PlacesProposalSchema(ResponseSchema):
    city = fields.String(allow_none=True)
    starts_at = fields.String()
    time_zone = fields.String()
    places = fields.List(fields.Nested(PlaceSchema))


class PollProposalSchema(ResponseSchema):
    question = fields.String()
    options = fields.List(fields.String())


class GameProposalSchema(ResponseSchema):
    game_type = fields.Enum(GameType, by_value=True)
    topic = fields.String(allow_none=True)


class NoteProposalSchema(ResponseSchema):
    text = fields.String()


class ActionCardSchema(ResponseSchema):
    """The field named by `type` holds the proposal. A time search has none."""

    id = fields.UUID()
    chat_id = fields.UUID()
    type = fields.Enum(ActionType, by_value=True)
    result_id = fields.UUID(allow_none=True)
    places = fields.Nested(PlacesProposalSchema, allow_none=True)
    poll = fields.Nested(PollProposalSchema, allow_none=True)
    game = fields.Nested(GameProposalSchema, allow_none=True)
    note = fields.Nested(NoteProposalSchema, allow_none=True)
