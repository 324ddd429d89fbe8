from marshmallow import fields

from emcee_server.games.rules.spades_state import Stage
from emcee_server.schemas import ResponseSchema


class SpadesSeatSchema(ResponseSchema):
    player_id = fields.String(allow_none=True)
    bid = fields.Integer(allow_none=True)
    trick_count = fields.Integer()


class SpadesPlaySchema(ResponseSchema):
    seat = fields.Integer()
    card = fields.String()


class SpadesTrickSchema(ResponseSchema):
    plays = fields.List(fields.Nested(SpadesPlaySchema))
    winner_seat = fields.Integer(allow_none=True)


class SpadesTeamSchema(ResponseSchema):
    score = fields.Integer()
    bags = fields.Integer()


class SpadesTeamResultSchema(SpadesTeamSchema):
    bids = fields.List(fields.Integer())
    trick_counts = fields.List(fields.Integer())
    contract_points = fields.Integer()
    nil_points = fields.Integer()
    bag_points = fields.Integer()
    bag_penalty = fields.Integer()
    points = fields.Integer()


class SpadesHandResultSchema(ResponseSchema):
    teams = fields.List(fields.Nested(SpadesTeamResultSchema))


class SpadesViewSchema(ResponseSchema):
    stage = fields.Enum(Stage, by_value=True)
    target_score = fields.Integer()
    my_seat = fields.Integer(allow_none=True)
    dealer_seat = fields.Integer()
    turn_seat = fields.Integer(allow_none=True)
    seats = fields.List(fields.Nested(SpadesSeatSchema))
    hand = fields.List(fields.String())
    legal_cards = fields.List(fields.String())
    suggested_bid = fields.Integer(allow_none=True)
    trick = fields.Nested(SpadesTrickSchema)
    last_trick = fields.Nested(SpadesTrickSchema, allow_none=True)
    spades_broken = fields.Boolean()
    teams = fields.List(fields.Nested(SpadesTeamSchema))
    hand_results = fields.List(fields.Nested(SpadesHandResultSchema))
