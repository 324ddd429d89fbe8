"""The state that every game shares, and the inputs of a step."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import StrEnum
from random import Random

from pydantic import BaseModel


class GameType(StrEnum):
    TRIVIA = "trivia"
    FILL_IN = "fillin"
    BET_ON_ME = "betonme"
    MOST_LIKELY = "mostlikely"
    WOULD_YOU_RATHER = "wyr"
    TWO_TRUTHS = "twotruths"
    COURT = "court"
    WHO_SAID = "whosaid"
    ESCALATED = "escalated"
    SPADES = "spades"


class Phase(StrEnum):
    LOBBY = "lobby"
    PROMPT = "prompt"
    ANSWERING = "answering"
    VOTING = "voting"
    REVEAL = "reveal"
    FINISHED = "finished"
    ABANDONED = "abandoned"


FINAL_PHASES = (Phase.FINISHED, Phase.ABANDONED)


class HostRequest(StrEnum):
    """Content that a step asks the model for. The game continues without it."""

    QUESTIONS = "questions"
    COMMENT = "comment"
    TWIST = "twist"
    RULING = "ruling"


class RuleViolationError(Exception):
    """An action that the rules refuse. The message reaches the caller, so it holds no secret."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


@dataclass(frozen=True)
class StepContext:
    now: datetime
    random: Random
    host_requests: list[HostRequest] = field(default_factory=list)


@dataclass(frozen=True)
class Action:
    """A player's move. Each phase of each game reads only the fields that it needs."""

    option_index: int | None = None
    text: str | None = None
    player_id: str | None = None
    statements: list[str] | None = None
    author_guesses: list[str | None] | None = None
    wager: int | None = None
    predicts_correct: bool | None = None
    voids_question: bool = False
    is_ready: bool = False


class Player(BaseModel):
    id: str
    score: int = 0
    has_left: bool = False


class GameState(BaseModel):
    """Stored as JSON and never sent: clients receive only `build_player_view`."""

    rounds: int
    timer_seconds: int
    last_action_at: datetime
    phase: Phase = Phase.LOBBY
    round: int = 0
    # Increases with every phase and turn. An action names the step that it responds to.
    step: int = 0
    phase_started_at: datetime | None = None
    deadline_at: datetime | None = None
    is_paused: bool = False
    players: list[Player] = []
    round_player_ids: list[str] = []
    expected_player_ids: list[str] = []
    acted_player_ids: list[str] = []
    round_points: dict[str, int] = {}
    host_comment: str | None = None
    recent_client_ids: list[str] = []

    @property
    def is_over(self) -> bool:
        return self.phase in FINAL_PHASES

    @property
    def is_revealed(self) -> bool:
        return self.phase is Phase.REVEAL

    def find_player(self, player_id: str) -> Player | None:
        return next((player for player in self.players if player.id == player_id), None)

    def get_scores(self) -> dict[str, int]:
        return {player.id: player.score for player in self.players}

    def get_ranks(self) -> dict[str, int]:
        """Return competition ranks: equal scores share a rank, as in 1, 1, 3."""
        return {
            player.id: 1 + sum(other.score > player.score for other in self.players)
            for player in self.players
        }

    def get_present_player_ids(self) -> list[str]:
        return [player.id for player in self.players if not player.has_left]

    def get_pending_player_ids(self) -> list[str]:
        """Return the players whose action the current step still waits for."""
        present_ids = self.get_present_player_ids()
        return [
            player_id
            for player_id in self.expected_player_ids
            if player_id in present_ids and player_id not in self.acted_player_ids
        ]

    def enter_phase(
        self, phase: Phase, now: datetime, seconds: int | None, expected_player_ids: list[str]
    ) -> None:
        """Start a step that ends after `seconds`, or once `expected_player_ids` have acted."""
        self.phase = phase
        self.step += 1
        self.phase_started_at = now
        self.deadline_at = None if seconds is None else now + timedelta(seconds=seconds)
        self.expected_player_ids = list(expected_player_ids)
        self.acted_player_ids = []
        self.is_paused = False
        self.host_comment = None

    def require_turn(self, player_id: str) -> None:
        if player_id in self.acted_player_ids:
            raise RuleViolationError("already_answered", f"Step {self.step} has your action.")
        if player_id not in self.expected_player_ids:
            raise RuleViolationError("not_your_turn", f"Step {self.step} expects another player.")

    def award_points(self, points: dict[str, int]) -> None:
        for player in self.players:
            player.score += points.get(player.id, 0)
        self.round_points = dict(points)
