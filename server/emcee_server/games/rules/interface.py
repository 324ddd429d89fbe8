"""What a game implements in order to run on the engine."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic, TypeVar

from emcee_server.games.rules.state import Action, GameState, StepContext

StateT = TypeVar("StateT", bound=GameState)
View = dict[str, Any]

ERASED_TEXT = "…"


@dataclass(frozen=True)
class PlayerReference:
    player_id: str


@dataclass(frozen=True)
class Choice:
    """A vote, guess, bet or picked option, in the words of the data export."""

    round: int
    question: str
    answer: str | PlayerReference


class GameRules(ABC, Generic[StateT]):
    """The methods change `state` in place, and raise `RuleViolationError` before any change."""

    state_class: type[StateT]
    min_players: int
    max_players = 12
    allows_late_join = True
    starting_score = 0

    def get_prompt_count(self, rounds: int) -> int:
        """Return how many pack prompts `rounds` rounds consume."""
        return rounds

    def create_state(
        self, rounds: int, timer_seconds: int, prompts: Sequence[object], now: datetime
    ) -> StateT:
        return self.state_class.model_validate(
            {
                "rounds": rounds,
                "timer_seconds": timer_seconds,
                "prompts": prompts,
                "last_action_at": now,
            }
        )

    def apply_roster_change(self, state: StateT, context: StepContext) -> None:
        """React to a player joining, leaving or returning. The default does nothing."""

    def list_player_texts(self, state: StateT, player_id: str) -> list[str]:
        """Return the stored texts that `player_id` wrote. By default, players write nothing."""
        return []

    def erase_player_texts(self, state: StateT, player_id: str) -> None:
        """Replace what `player_id` wrote with `ERASED_TEXT`. The default does nothing."""

    @abstractmethod
    def list_player_choices(self, state: StateT, player_id: str) -> list[Choice]:
        """Return the stored choices of `player_id`, with nothing that their view has not shown."""

    @abstractmethod
    def start_game(self, state: StateT, context: StepContext) -> None:
        """Leave the lobby. The engine has checked `min_players`."""

    @abstractmethod
    def apply_action(
        self, state: StateT, player_id: str, action: Action, context: StepContext
    ) -> None:
        """Apply an action that a present player sent for the current step, lobby included."""

    @abstractmethod
    def apply_deadline(self, state: StateT, context: StepContext) -> None:
        """End the current step: its deadline has passed, or no expected player is pending."""

    @abstractmethod
    def build_player_view(self, state: StateT, viewer_id: str | None) -> View | None:
        """Build what `viewer_id` may know, field by field. A watcher is `None`."""
