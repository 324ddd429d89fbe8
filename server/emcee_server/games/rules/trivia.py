"""Trivia: four options, with a bonus for speed."""

from datetime import timedelta
from enum import StrEnum

from pydantic import BaseModel

from emcee_server.games.rules.interface import Choice, View
from emcee_server.games.rules.party import PartyRules, get_choosers, require_option_index
from emcee_server.games.rules.questions import Question, shuffle_options
from emcee_server.games.rules.state import (
    Action,
    GameState,
    HostRequest,
    Phase,
    RuleViolationError,
    StepContext,
)

CORRECT_ANSWER_POINTS = 100
MAX_SPEED_BONUS = 50
VOID_VOTE_DURATION = timedelta(seconds=10)


class QuestionSource(StrEnum):
    PACK = "pack"
    WRITING = "writing"
    MODEL = "model"
    FALLBACK = "fallback"


class TriviaRound(BaseModel):
    options: list[str] = []
    choices: dict[str, int] = {}
    speed_bonuses: dict[str, int] = {}
    void_voter_ids: list[str] = []
    is_voided: bool = False


class TriviaState(GameState):
    prompts: list[Question]
    source: QuestionSource = QuestionSource.PACK
    # The rounds before this one were played from the packs while the model was writing.
    first_model_round: int | None = None
    current: TriviaRound = TriviaRound()

    @property
    def question(self) -> Question:
        return self.prompts[self.round - 1]


class TriviaRules(PartyRules[TriviaState]):
    state_class = TriviaState
    min_players = 1
    max_players = 20
    reveal_seconds = 9

    def prepare_round(self, state: TriviaState, context: StepContext) -> None:
        state.current = TriviaRound(options=shuffle_options(state.question, context.random))

    def apply_action(
        self, state: TriviaState, player_id: str, action: Action, context: StepContext
    ) -> None:
        if action.voids_question:
            _record_void_vote(state, player_id, context)
        else:
            super().apply_action(state, player_id, action, context)

    def record_action(
        self, state: TriviaState, player_id: str, action: Action, context: StepContext
    ) -> None:
        state.current.choices[player_id] = require_option_index(action, len(state.current.options))
        assert state.deadline_at is not None
        remaining = state.deadline_at - context.now
        duration = timedelta(seconds=state.timer_seconds)
        state.current.speed_bonuses[player_id] = (
            MAX_SPEED_BONUS * min(remaining, duration) // duration
        )

    def close_step(self, state: TriviaState, context: StepContext) -> None:
        points = {
            player_id: CORRECT_ANSWER_POINTS + state.current.speed_bonuses[player_id]
            for player_id, option_index in state.current.choices.items()
            if state.current.options[option_index] == state.question.answer
        }
        self.reveal_round(state, points, context)

    def list_player_choices(self, state: TriviaState, player_id: str) -> list[Choice]:
        current = state.current
        answers = []
        if player_id in current.choices:
            answers.append(current.options[current.choices[player_id]])
        if player_id in current.void_voter_ids:
            answers.append("Voted to void the question")
        return [Choice(state.round, state.question.question, answer) for answer in answers]

    def build_player_view(self, state: TriviaState, viewer_id: str | None) -> View:
        return {
            "source": _get_current_source(state),
            "round": super().build_player_view(state, viewer_id),
        }

    def build_round_view(self, state: TriviaState, viewer_id: str | None) -> View:
        current = state.current
        visible_options = [] if state.phase is Phase.PROMPT else current.options
        return {
            "question": state.question.question,
            "options": [
                {"text": text, "player_ids": get_choosers(state, current.choices, index)}
                for index, text in enumerate(visible_options)
            ],
            "my_option_index": current.choices.get(viewer_id) if viewer_id else None,
            "correct_index": (
                current.options.index(state.question.answer) if state.is_revealed else None
            ),
            "void_voter_ids": list(current.void_voter_ids),
            "void_votes_needed": _get_void_majority(state),
            "is_voided": current.is_voided,
        }


def request_written_questions(state: TriviaState, context: StepContext) -> None:
    state.source = QuestionSource.WRITING
    context.host_requests.append(HostRequest.QUESTIONS)


def apply_written_questions(state: TriviaState, questions: list[Question] | None) -> None:
    """Replace the rounds that have not begun. `None` means that the model failed."""
    if state.source is not QuestionSource.WRITING:
        return
    remaining_count = state.rounds - state.round
    if questions is None or remaining_count == 0 or len(questions) < remaining_count:
        state.source = QuestionSource.FALLBACK
        return
    state.prompts = [*state.prompts[: state.round], *questions[:remaining_count]]
    state.source = QuestionSource.MODEL
    state.first_model_round = state.round + 1


def _get_current_source(state: TriviaState) -> QuestionSource:
    if state.first_model_round is not None and 0 < state.round < state.first_model_round:
        return QuestionSource.WRITING
    return state.source


def _get_void_majority(state: TriviaState) -> int:
    voter_ids = set(state.round_player_ids) & set(state.get_present_player_ids())
    return len(voter_ids) // 2 + 1


def _record_void_vote(state: TriviaState, player_id: str, context: StepContext) -> None:
    current = state.current
    if not state.is_revealed or player_id not in state.expected_player_ids:
        raise RuleViolationError("not_your_turn", "Only the round's players void, at the reveal.")
    if current.is_voided or player_id in current.void_voter_ids:
        return
    if not current.void_voter_ids:
        # The other players need time to consider the objection.
        state.phase_started_at = context.now
        state.deadline_at = context.now + VOID_VOTE_DURATION
    current.void_voter_ids.append(player_id)
    if len(current.void_voter_ids) >= _get_void_majority(state):
        current.is_voided = True
        state.award_points({scorer_id: -points for scorer_id, points in state.round_points.items()})
        state.round_points = {}
        state.host_comment = None
