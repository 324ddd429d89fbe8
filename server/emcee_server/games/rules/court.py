"""Judge's Court: two litigants argue, the jury votes and the model rules."""

from enum import StrEnum

from pydantic import BaseModel

from emcee_server.games.rules.interface import ERASED_TEXT, Choice, View
from emcee_server.games.rules.party import (
    PartyRules,
    get_choosers,
    require_option_index,
    require_text,
    score_votes,
)
from emcee_server.games.rules.state import Action, GameState, HostRequest, Phase, StepContext

MAX_ARGUMENT_LENGTH = 240
RULING_POINTS = 100
DELIBERATION_SECONDS = 12


class CourtCase(BaseModel):
    case: str
    sides: tuple[str, str]


class Ruling(BaseModel):
    summaries: tuple[str, str]
    reasoning: str
    winning_side: int


class VerdictSource(StrEnum):
    JUDGE = "judge"
    JURY = "jury"
    DEFAULT = "default"


class Verdict(BaseModel):
    source: VerdictSource
    winning_side: int | None


class CourtRound(BaseModel):
    litigant_ids: list[str] = []
    arguments: dict[str, str] = {}
    votes: dict[str, int] = {}
    is_ruling_pending: bool = False
    is_deliberating: bool = False
    ruling: Ruling | None = None
    verdict: Verdict | None = None


class CourtState(GameState):
    prompts: list[CourtCase]
    current: CourtRound = CourtRound()


class CourtRules(PartyRules[CourtState]):
    state_class = CourtState
    min_players = 3
    reveal_seconds = 25

    def prepare_round(self, state: CourtState, context: StepContext) -> None:
        player_ids = state.round_player_ids
        first_index = 2 * (state.round - 1)
        if len(player_ids) % 2 == 0:
            # An even group would repeat the same pairs, so each full rotation shifts by one.
            first_index += first_index // len(player_ids)
        litigant_ids = [player_ids[(first_index + side) % len(player_ids)] for side in (0, 1)]
        state.current = CourtRound(litigant_ids=litigant_ids)

    def open_answering(self, state: CourtState, context: StepContext) -> None:
        state.enter_phase(
            Phase.ANSWERING, context.now, state.timer_seconds, state.current.litigant_ids
        )

    def record_action(
        self, state: CourtState, player_id: str, action: Action, context: StepContext
    ) -> None:
        if state.phase is Phase.ANSWERING:
            state.current.arguments[player_id] = require_text(action.text, MAX_ARGUMENT_LENGTH)
        else:
            state.current.votes[player_id] = require_option_index(action, 2)

    def close_step(self, state: CourtState, context: StepContext) -> None:
        current = state.current
        if state.phase is Phase.ANSWERING and len(current.arguments) == 2:
            # The model works on the ruling while the jury votes.
            current.is_ruling_pending = True
            context.host_requests.append(HostRequest.RULING)
            juror_ids = [
                player_id
                for player_id in state.round_player_ids
                if player_id not in current.litigant_ids
            ]
            state.enter_phase(Phase.VOTING, context.now, state.timer_seconds, juror_ids)
        elif current.is_ruling_pending and not current.is_deliberating:
            current.is_deliberating = True
            state.enter_phase(Phase.VOTING, context.now, DELIBERATION_SECONDS, [])
        else:
            self._reveal_verdict(state, context)

    def apply_ruling(
        self, state: CourtState, round_number: int, ruling: Ruling | None, context: StepContext
    ) -> None:
        """Store the ruling on the case of `round_number`. `None` means that the model failed."""
        current = state.current
        if state.is_over or state.round != round_number or not current.is_ruling_pending:
            return
        current.is_ruling_pending = False
        current.ruling = ruling
        if current.is_deliberating:
            self._reveal_verdict(state, context)

    def list_player_choices(self, state: CourtState, player_id: str) -> list[Choice]:
        side = state.current.votes.get(player_id)
        if side is None:
            return []
        court_case = state.prompts[state.round - 1]
        return [Choice(state.round, court_case.case, court_case.sides[side])]

    def list_player_texts(self, state: CourtState, player_id: str) -> list[str]:
        text = state.current.arguments.get(player_id)
        return [text] if text else []

    def erase_player_texts(self, state: CourtState, player_id: str) -> None:
        if player_id in state.current.arguments:
            state.current.arguments[player_id] = ERASED_TEXT
            state.current.ruling = None

    def build_round_view(self, state: CourtState, viewer_id: str | None) -> View:
        current = state.current
        court_case = state.prompts[state.round - 1]
        are_arguments_public = state.phase in (Phase.VOTING, Phase.REVEAL)
        ruling = current.ruling if state.is_revealed else None
        return {
            "case": court_case.case,
            "max_length": MAX_ARGUMENT_LENGTH,
            "sides": [
                {
                    "player_id": player_id,
                    "position": court_case.sides[side],
                    "argument": (
                        current.arguments.get(player_id)
                        if are_arguments_public or player_id == viewer_id
                        else None
                    ),
                    "summary": ruling.summaries[side] if ruling else None,
                    "voter_ids": get_choosers(state, current.votes, side),
                }
                for side, player_id in enumerate(current.litigant_ids)
            ],
            "my_option_index": current.votes.get(viewer_id) if viewer_id else None,
            "is_deliberating": current.is_deliberating,
            "verdict": (
                {
                    "source": current.verdict.source,
                    "winning_side": current.verdict.winning_side,
                    "reasoning": ruling.reasoning if ruling else None,
                }
                if current.verdict
                else None
            ),
        }

    def _reveal_verdict(self, state: CourtState, context: StepContext) -> None:
        current = state.current
        current.is_ruling_pending = False
        current.is_deliberating = False
        current.verdict = _decide_verdict(current)
        points = score_votes(current.litigant_ids[side] for side in current.votes.values())
        if current.verdict.winning_side is not None:
            winner_id = current.litigant_ids[current.verdict.winning_side]
            points[winner_id] = points.get(winner_id, 0) + RULING_POINTS
        self.reveal_round(state, points, context)
        # The ruling is the host's comment.
        context.host_requests.remove(HostRequest.COMMENT)


def _decide_verdict(current: CourtRound) -> Verdict:
    if current.ruling:
        return Verdict(source=VerdictSource.JUDGE, winning_side=current.ruling.winning_side)
    if len(current.arguments) < 2:
        argued_sides = (current.litigant_ids.index(player_id) for player_id in current.arguments)
        return Verdict(source=VerdictSource.DEFAULT, winning_side=next(argued_sides, None))
    vote_counts = [list(current.votes.values()).count(side) for side in (0, 1)]
    is_tie = vote_counts[0] == vote_counts[1]
    majority_side = None if is_tie else vote_counts.index(max(vote_counts))
    return Verdict(source=VerdictSource.JURY, winning_side=majority_side)
