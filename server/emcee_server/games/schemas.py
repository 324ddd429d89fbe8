from marshmallow import fields, validate

from emcee_server.accounts.schemas import ProfileSchema
from emcee_server.games import view_schemas
from emcee_server.games.rules.state import GameType, Phase
from emcee_server.games.spades_schemas import SpadesViewSchema
from emcee_server.schemas import Counter, RequestSchema, ResponseSchema, UserText

MAX_ROUNDS = 20
TIMER_SECONDS = (30, 60, 90)
MAX_TOPIC_LENGTH = 60
# The bounds of any game's action. The rules apply each game's own, lower limits.
MAX_TEXT_LENGTH = 500
MAX_LIST_LENGTH = 20


class NewGameSchema(RequestSchema):
    client_id = fields.UUID(required=True)
    type = fields.Enum(GameType, by_value=True, required=True)
    rounds = fields.Integer(required=True, strict=True, validate=validate.Range(1, MAX_ROUNDS))
    timer_seconds = fields.Integer(strict=True, validate=validate.OneOf(TIMER_SECONDS))
    topic = UserText(max_length=MAX_TOPIC_LENGTH, allow_none=True)


class GameActionSchema(RequestSchema):
    """Each step of each game reads only the fields that it needs."""

    option_index = Counter(strict=True)
    text = UserText(max_length=MAX_TEXT_LENGTH)
    player_id = fields.String()
    statements = fields.List(
        UserText(max_length=MAX_TEXT_LENGTH), validate=validate.Length(max=MAX_LIST_LENGTH)
    )
    author_guesses = fields.List(
        fields.String(allow_none=True), validate=validate.Length(max=MAX_LIST_LENGTH)
    )
    wager = Counter(strict=True)
    predicts_correct = fields.Boolean()
    voids_question = fields.Boolean()
    is_ready = fields.Boolean()


class GameReferenceSchema(RequestSchema):
    game_id = fields.UUID(required=True)


class GameSubmissionSchema(GameReferenceSchema):
    client_id = fields.UUID(required=True)
    step = Counter(required=True)
    action = fields.Nested(GameActionSchema, required=True)


class GamePlayerSchema(ProfileSchema):
    """`displayName` is empty for a deleted account."""

    score = fields.Integer()
    round_points = fields.Integer()
    rank = fields.Integer()
    status = fields.String(validate=validate.OneOf(["playing", "waiting", "left"]))
    is_pending = fields.Boolean()
    has_acted = fields.Boolean()


class GameViewsSchema(RequestSchema):
    """Holds at most the field that the game's `type` names."""

    trivia = fields.Nested(view_schemas.TriviaViewSchema)
    fillin = fields.Nested(view_schemas.FillInViewSchema)
    betonme = fields.Nested(view_schemas.BetOnMeViewSchema)
    mostlikely = fields.Nested(view_schemas.MostLikelyViewSchema)
    wyr = fields.Nested(view_schemas.WouldYouRatherViewSchema)
    twotruths = fields.Nested(view_schemas.TwoTruthsViewSchema)
    court = fields.Nested(view_schemas.CourtViewSchema)
    whosaid = fields.Nested(view_schemas.WhoSaidViewSchema)
    escalated = fields.Nested(view_schemas.EscalatedViewSchema)
    spades = fields.Nested(SpadesViewSchema)


class GameSchema(ResponseSchema):
    """A game as one member may see it. A higher `version` replaces a lower one."""

    id = fields.UUID()
    chat_id = fields.UUID()
    type = fields.Enum(GameType, by_value=True)
    topic = fields.String(allow_none=True)
    version = fields.Integer()
    state = fields.Enum(Phase, by_value=True)
    round = fields.Integer()
    rounds = fields.Integer()
    step = fields.Integer()
    timer_seconds = fields.Integer(validate=validate.OneOf(TIMER_SECONDS))
    server_time = fields.AwareDateTime()
    phase_started_at = fields.AwareDateTime(allow_none=True)
    deadline_at = fields.AwareDateTime(allow_none=True)
    is_paused = fields.Boolean()
    min_players = fields.Integer()
    can_join = fields.Boolean()
    can_end = fields.Boolean()
    host_comment = fields.String(allow_none=True)
    players = fields.List(fields.Nested(GamePlayerSchema))
    views = fields.Nested(GameViewsSchema)


class ActiveGameSchema(ResponseSchema):
    game = fields.Nested(GameSchema, allow_none=True)


class LeaderboardEntrySchema(ProfileSchema):
    win_count = fields.Integer()
    game_count = fields.Integer()


class LeaderboardSchema(ResponseSchema):
    entries = fields.List(fields.Nested(LeaderboardEntrySchema))
