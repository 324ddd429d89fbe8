from marshmallow import fields, validate

from emcee_server.host_mode.content import MAX_PLAYER_NAME_LENGTH, MAX_PLAYERS
from emcee_server.host_mode.models import HostGameType
from emcee_server.schemas import Counter, RequestSchema, ResponseSchema, UserText


class HostModeQuestionSchema(ResponseSchema):
    topic = fields.String()
    question = fields.String()
    answer = fields.String()
    wrong_answers = fields.List(fields.String())


class HostModeScoringSchema(ResponseSchema):
    answer_seconds = fields.Integer()
    correct_answer_points = fields.Integer()
    max_speed_bonus = fields.Integer()
    majority_points = fields.Integer()
    points_per_vote = fields.Integer()
    lie_found_points = fields.Integer()
    player_fooled_points = fields.Integer()
    charades_seconds = fields.Integer()
    charades_word_points = fields.Integer()


class HostModeLimitsSchema(ResponseSchema):
    max_players = fields.Integer()
    max_player_name_length = fields.Integer()
    max_rounds = fields.Integer()


class HostModeContentSchema(ResponseSchema):
    trivia = fields.List(fields.Nested(HostModeQuestionSchema))
    would_you_rather = fields.List(fields.List(fields.String()))
    most_likely = fields.List(fields.String())
    two_truths = fields.List(fields.String())
    charades = fields.List(fields.String())
    scoring = fields.Nested(HostModeScoringSchema)
    limits = fields.Nested(HostModeLimitsSchema)


class LocalPlayerSchema(RequestSchema):
    name = UserText(max_length=MAX_PLAYER_NAME_LENGTH, required=True)
    score = Counter(required=True)


class NewHostModeResultSchema(RequestSchema):
    client_id = fields.UUID(required=True)
    game_type = fields.Enum(HostGameType, by_value=True, required=True)
    local_players = fields.List(
        fields.Nested(LocalPlayerSchema),
        required=True,
        validate=validate.Length(min=1, max=MAX_PLAYERS),
    )


class HostModeResultSchema(ResponseSchema):
    id = fields.UUID()
    game_type = fields.Enum(HostGameType, by_value=True)
    local_players = fields.List(fields.Nested(LocalPlayerSchema))
