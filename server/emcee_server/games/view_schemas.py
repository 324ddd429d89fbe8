"""The shape of each party game's `build_player_view`."""

from marshmallow import fields

from emcee_server.games.rules.court import VerdictSource
from emcee_server.games.rules.trivia import QuestionSource
from emcee_server.schemas import ResponseSchema


class ChoiceOptionSchema(ResponseSchema):
    """`playerIds` is empty until the reveal."""

    text = fields.String()
    player_ids = fields.List(fields.String())


class VotedEntrySchema(ResponseSchema):
    text = fields.String()
    is_mine = fields.Boolean()
    has_my_vote = fields.Boolean()
    author_id = fields.String(allow_none=True)
    voter_ids = fields.List(fields.String())


class TriviaRoundSchema(ResponseSchema):
    question = fields.String()
    options = fields.List(fields.Nested(ChoiceOptionSchema))
    my_option_index = fields.Integer(allow_none=True)
    correct_index = fields.Integer(allow_none=True)
    void_voter_ids = fields.List(fields.String())
    void_votes_needed = fields.Integer()
    is_voided = fields.Boolean()


class TriviaViewSchema(ResponseSchema):
    source = fields.Enum(QuestionSource, by_value=True)
    round = fields.Nested(TriviaRoundSchema, allow_none=True)


class FillInViewSchema(ResponseSchema):
    sentence = fields.String()
    max_length = fields.Integer()
    my_answer = fields.String(allow_none=True)
    entries = fields.List(fields.Nested(VotedEntrySchema))


class BetSchema(ResponseSchema):
    player_id = fields.String()
    wager = fields.Integer()
    predicts_correct = fields.Boolean()


class BetOnMeViewSchema(ResponseSchema):
    performer_id = fields.String()
    category = fields.String()
    wager_increment = fields.Integer()
    question = fields.String(allow_none=True)
    options = fields.List(fields.String())
    bets = fields.List(fields.Nested(BetSchema))
    performer_option_index = fields.Integer(allow_none=True)
    correct_index = fields.Integer(allow_none=True)
    is_cancelled = fields.Boolean()
    topped_up_ids = fields.List(fields.String())


class MostLikelyCandidateSchema(ResponseSchema):
    player_id = fields.String()
    voter_ids = fields.List(fields.String())


class MostLikelyViewSchema(ResponseSchema):
    prompt = fields.String()
    candidates = fields.List(fields.Nested(MostLikelyCandidateSchema))
    my_vote_id = fields.String(allow_none=True)


class ClosestMatchSchema(ResponseSchema):
    player_ids = fields.List(fields.String())
    agreement_count = fields.Integer()
    round_count = fields.Integer()


class WouldYouRatherViewSchema(ResponseSchema):
    options = fields.List(fields.Nested(ChoiceOptionSchema))
    my_option_index = fields.Integer(allow_none=True)
    closest_match = fields.Nested(ClosestMatchSchema, allow_none=True)


class TwoTruthsViewSchema(ResponseSchema):
    theme = fields.String()
    max_length = fields.Integer()
    author_id = fields.String(allow_none=True)
    statements = fields.List(fields.Nested(ChoiceOptionSchema))
    my_option_index = fields.Integer(allow_none=True)
    lie_index = fields.Integer(allow_none=True)


class CourtSideSchema(ResponseSchema):
    player_id = fields.String()
    position = fields.String()
    argument = fields.String(allow_none=True)
    summary = fields.String(allow_none=True)
    voter_ids = fields.List(fields.String())


class CourtVerdictSchema(ResponseSchema):
    source = fields.Enum(VerdictSource, by_value=True)
    winning_side = fields.Integer(allow_none=True)
    reasoning = fields.String(allow_none=True)


class CourtViewSchema(ResponseSchema):
    case = fields.String()
    max_length = fields.Integer()
    sides = fields.List(fields.Nested(CourtSideSchema))
    my_option_index = fields.Integer(allow_none=True)
    is_deliberating = fields.Boolean()
    verdict = fields.Nested(CourtVerdictSchema, allow_none=True)


class WhoSaidQuoteSchema(ResponseSchema):
    text = fields.String()
    is_mine = fields.Boolean()
    my_guess_id = fields.String(allow_none=True)
    author_id = fields.String(allow_none=True)
    correct_guesser_ids = fields.List(fields.String())


class WhoSaidViewSchema(ResponseSchema):
    question = fields.String()
    max_length = fields.Integer()
    my_answer = fields.String(allow_none=True)
    candidate_ids = fields.List(fields.String())
    quotes = fields.List(fields.Nested(WhoSaidQuoteSchema))


class StoryLineSchema(ResponseSchema):
    """`authorId` is null for the host's lines."""

    text = fields.String()
    author_id = fields.String(allow_none=True)


class StorySchema(ResponseSchema):
    lines = fields.List(fields.Nested(StoryLineSchema))


class EscalatedViewSchema(ResponseSchema):
    max_length = fields.Integer()
    chapter = fields.Integer()
    chapter_count = fields.Integer()
    stories = fields.List(fields.Nested(StorySchema))
    entries = fields.List(fields.Nested(VotedEntrySchema))
