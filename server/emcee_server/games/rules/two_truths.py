"""Two Truths and a Lie: everyone writes, then each author's statements go to a vote in turn."""

from pydantic import BaseModel

from emcee_server.games.rules.interface import ERASED_TEXT, Choice, View
from emcee_server.games.rules.party import (
    PartyRules,
    create_invalid_action_error,
    get_choosers,
    require_option_index,
    require_text,
)
from emcee_server.games.rules.state import Action, GameState, Phase, StepContext

STATEMENT_COUNT = 3
MAX_STATEMENT_LENGTH = 100
LIE_FOUND_POINTS = 100
PLAYER_FOOLED_POINTS = 50


class StatementSet(BaseModel):
    shuffled_statements: list[str]
    lie_index: int


class TwoTruthsRound(BaseModel):
    statement_sets: dict[str, StatementSet] = {}
    author_id: str | None = None
    remaining_author_ids: list[str] = []
    votes: dict[str, int] = {}


class TwoTruthsState(GameState):
    prompts: list[str]
    current: TwoTruthsRound = TwoTruthsRound()


class TwoTruthsRules(PartyRules[TwoTruthsState]):
    state_class = TwoTruthsState
    min_players = 2
    reveal_seconds = 10

    def prepare_round(self, state: TwoTruthsState, context: StepContext) -> None:
        state.current = TwoTruthsRound()

    def open_answering(self, state: TwoTruthsState, context: StepContext) -> None:
        seconds = state.timer_seconds * STATEMENT_COUNT
        state.enter_phase(Phase.ANSWERING, context.now, seconds, state.round_player_ids)

    def record_action(
        self, state: TwoTruthsState, player_id: str, action: Action, context: StepContext
    ) -> None:
        if state.phase is Phase.ANSWERING:
            state.current.statement_sets[player_id] = _require_statement_set(action, context)
        else:
            state.current.votes[player_id] = require_option_index(action, STATEMENT_COUNT)

    def close_step(self, state: TwoTruthsState, context: StepContext) -> None:
        current = state.current
        if state.phase is Phase.ANSWERING and current.statement_sets:
            current.remaining_author_ids = [
                player_id
                for player_id in state.round_player_ids
                if player_id in current.statement_sets
            ]
            _open_next_vote(state, context)
        else:
            self.reveal_round(state, _score_guesses(current), context)

    def close_reveal(self, state: TwoTruthsState, context: StepContext) -> None:
        if state.current.remaining_author_ids:
            _open_next_vote(state, context)
        else:
            super().close_reveal(state, context)

    def list_player_choices(self, state: TwoTruthsState, player_id: str) -> list[Choice]:
        current = state.current
        choices = []
        if own_set := current.statement_sets.get(player_id):
            lie = own_set.shuffled_statements[own_set.lie_index]
            choices.append(Choice(state.round, "Which of your statements is the lie?", lie))
        if current.author_id and player_id in current.votes:
            statements = current.statement_sets[current.author_id].shuffled_statements
            guess = statements[current.votes[player_id]]
            choices.append(Choice(state.round, "Which of their statements is the lie?", guess))
        return choices

    def list_player_texts(self, state: TwoTruthsState, player_id: str) -> list[str]:
        statement_set = state.current.statement_sets.get(player_id)
        return list(statement_set.shuffled_statements) if statement_set else []

    def erase_player_texts(self, state: TwoTruthsState, player_id: str) -> None:
        if statement_set := state.current.statement_sets.get(player_id):
            statement_set.shuffled_statements = [ERASED_TEXT] * STATEMENT_COUNT

    def build_round_view(self, state: TwoTruthsState, viewer_id: str | None) -> View:
        current = state.current
        statement_set = current.statement_sets[current.author_id] if current.author_id else None
        statements = statement_set.shuffled_statements if statement_set else []
        knows_lie = state.is_revealed or viewer_id == current.author_id
        return {
            "theme": state.prompts[state.round - 1],
            "max_length": MAX_STATEMENT_LENGTH,
            "author_id": current.author_id,
            "statements": [
                {"text": text, "player_ids": get_choosers(state, current.votes, index)}
                for index, text in enumerate(statements)
            ],
            "my_option_index": current.votes.get(viewer_id) if viewer_id else None,
            "lie_index": statement_set.lie_index if statement_set and knows_lie else None,
        }


def _require_statement_set(action: Action, context: StepContext) -> StatementSet:
    """Read `action.statements`, whose last element is the lie."""
    statements = [require_text(text, MAX_STATEMENT_LENGTH) for text in action.statements or []]
    distinct_count = len({text.casefold() for text in statements})
    if not len(statements) == distinct_count == STATEMENT_COUNT:
        raise create_invalid_action_error(f"statements must be {STATEMENT_COUNT} distinct texts.")
    lie = statements[-1]
    context.random.shuffle(statements)
    return StatementSet(shuffled_statements=statements, lie_index=statements.index(lie))


def _open_next_vote(state: TwoTruthsState, context: StepContext) -> None:
    current = state.current
    current.author_id = current.remaining_author_ids.pop(0)
    current.votes = {}
    state.round_points = {}
    voter_ids = [
        player_id for player_id in state.round_player_ids if player_id != current.author_id
    ]
    state.enter_phase(Phase.VOTING, context.now, state.timer_seconds, voter_ids)


def _score_guesses(current: TwoTruthsRound) -> dict[str, int]:
    if current.author_id is None:
        return {}
    lie_index = current.statement_sets[current.author_id].lie_index
    points = {
        player_id: LIE_FOUND_POINTS
        for player_id, guess in current.votes.items()
        if guess == lie_index
    }
    fooled_count = len(current.votes) - len(points)
    if fooled_count:
        points[current.author_id] = fooled_count * PLAYER_FOOLED_POINTS
    return points
