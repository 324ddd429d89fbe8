"""Bet On Me: bet chips on whether the performer will answer a question correctly."""

from pydantic import BaseModel

from emcee_server.games.rules.interface import Choice, View
from emcee_server.games.rules.party import (
    PartyRules,
    create_invalid_action_error,
    require_option_index,
)
from emcee_server.games.rules.questions import Question, shuffle_options
from emcee_server.games.rules.state import Action, GameState, Phase, StepContext

STARTING_CHIPS = 100
WAGER_INCREMENT = 10
PERFORMER_REWARD = 20
TOP_UP_CHIPS = 10


class CategoryQuestion(Question):
    category: str


class Bet(BaseModel):
    wager: int
    predicts_correct: bool


class BetOnMeRound(BaseModel):
    performer_id: str = ""
    options: list[str] = []
    bets: dict[str, Bet] = {}
    is_question_open: bool = False
    performer_choice: int | None = None
    is_cancelled: bool = False
    topped_up_ids: list[str] = []


class BetOnMeState(GameState):
    prompts: list[CategoryQuestion]
    current: BetOnMeRound = BetOnMeRound()

    @property
    def question(self) -> CategoryQuestion:
        return self.prompts[self.round - 1]


class BetOnMeRules(PartyRules[BetOnMeState]):
    state_class = BetOnMeState
    min_players = 2
    starting_score = STARTING_CHIPS

    def prepare_round(self, state: BetOnMeState, context: StepContext) -> None:
        player_ids = state.round_player_ids
        state.current = BetOnMeRound(
            performer_id=player_ids[(state.round - 1) % len(player_ids)],
            options=shuffle_options(state.question, context.random),
        )

    def open_answering(self, state: BetOnMeState, context: StepContext) -> None:
        bettor_ids = [
            player_id
            for player_id in state.round_player_ids
            if player_id != state.current.performer_id
        ]
        state.enter_phase(Phase.ANSWERING, context.now, state.timer_seconds, bettor_ids)

    def record_action(
        self, state: BetOnMeState, player_id: str, action: Action, context: StepContext
    ) -> None:
        current = state.current
        if current.is_question_open:
            current.performer_choice = require_option_index(action, len(current.options))
        else:
            current.bets[player_id] = _require_bet(action, state.get_scores()[player_id])

    def close_step(self, state: BetOnMeState, context: StepContext) -> None:
        current = state.current
        if not current.is_question_open:
            current.is_question_open = True
            state.enter_phase(
                Phase.ANSWERING, context.now, state.timer_seconds, [current.performer_id]
            )
            return
        has_performer_left = current.performer_id not in state.get_present_player_ids()
        current.is_cancelled = has_performer_left and current.performer_choice is None
        self.reveal_round(state, {} if current.is_cancelled else _settle_bets(state), context)

    def list_player_choices(self, state: BetOnMeState, player_id: str) -> list[Choice]:
        current = state.current
        if bet := current.bets.get(player_id):
            # The question itself is secret until every bet is placed.
            question = f"Will the performer get the {state.question.category} question right?"
            prediction = "Yes" if bet.predicts_correct else "No"
            return [Choice(state.round, question, f"{prediction}, for {bet.wager} chips")]
        if player_id == current.performer_id and current.performer_choice is not None:
            answer = current.options[current.performer_choice]
            return [Choice(state.round, state.question.question, answer)]
        return []

    def build_round_view(self, state: BetOnMeState, viewer_id: str | None) -> View:
        current = state.current
        return {
            "performer_id": current.performer_id,
            "category": state.question.category,
            "wager_increment": WAGER_INCREMENT,
            "question": state.question.question if current.is_question_open else None,
            "options": list(current.options) if current.is_question_open else [],
            "bets": [
                {
                    "player_id": player_id,
                    "wager": bet.wager,
                    "predicts_correct": bet.predicts_correct,
                }
                for player_id, bet in sorted(current.bets.items())
                if state.is_revealed or player_id == viewer_id
            ],
            "performer_option_index": current.performer_choice if state.is_revealed else None,
            "correct_index": (
                current.options.index(state.question.answer) if state.is_revealed else None
            ),
            "is_cancelled": current.is_cancelled,
            "topped_up_ids": list(current.topped_up_ids),
        }


def _require_bet(action: Action, chip_count: int) -> Bet:
    allowed_wagers = range(WAGER_INCREMENT, chip_count + 1, WAGER_INCREMENT)
    if action.wager is None or action.wager not in allowed_wagers:
        raise create_invalid_action_error(
            f"wager must be a multiple of {WAGER_INCREMENT}, at most {chip_count}."
        )
    if action.predicts_correct is None:
        raise create_invalid_action_error("predictsCorrect is required.")
    return Bet(wager=action.wager, predicts_correct=action.predicts_correct)


def _settle_bets(state: BetOnMeState) -> dict[str, int]:
    current = state.current
    is_correct = current.performer_choice == current.options.index(state.question.answer)
    scores = state.get_scores()
    points = {current.performer_id: PERFORMER_REWARD} if is_correct else {}
    for player_id, bet in sorted(current.bets.items()):
        points[player_id] = bet.wager if bet.predicts_correct == is_correct else -bet.wager
        if scores[player_id] + points[player_id] == 0:
            points[player_id] += TOP_UP_CHIPS
            current.topped_up_ids.append(player_id)
    return points
