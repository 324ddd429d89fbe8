"""The round cycle of the party games: prompt, answering, optional voting, reveal."""

from abc import abstractmethod
from collections import Counter
from collections.abc import Iterable, Mapping

from emcee_server.games.rules.interface import GameRules, StateT, View
from emcee_server.games.rules.state import (
    Action,
    GameState,
    HostRequest,
    Phase,
    RuleViolationError,
    StepContext,
)

PROMPT_SECONDS = 3
POINTS_PER_VOTE = 50


class PartyRules(GameRules[StateT]):
    reveal_seconds = 12

    @abstractmethod
    def prepare_round(self, state: StateT, context: StepContext) -> None:
        """Reset the round's data. `state.round` and `state.round_player_ids` are already set."""

    @abstractmethod
    def record_action(
        self, state: StateT, player_id: str, action: Action, context: StepContext
    ) -> None:
        """Validate and store an expected player's answer or vote."""

    @abstractmethod
    def close_step(self, state: StateT, context: StepContext) -> None:
        """End an answering or voting step, by entering another or by calling `reveal_round`."""

    @abstractmethod
    def build_round_view(self, state: StateT, viewer_id: str | None) -> View:
        """Build the view of a game that has left the lobby."""

    def open_answering(self, state: StateT, context: StepContext) -> None:
        state.enter_phase(Phase.ANSWERING, context.now, state.timer_seconds, state.round_player_ids)

    def close_reveal(self, state: StateT, context: StepContext) -> None:
        if state.round == state.rounds:
            state.enter_phase(Phase.FINISHED, context.now, None, [])
        elif len(state.get_present_player_ids()) < self.min_players:
            state.enter_phase(Phase.REVEAL, context.now, None, [])
            state.is_paused = True
        else:
            self._begin_round(state, context)

    def reveal_round(self, state: StateT, points: Mapping[str, int], context: StepContext) -> None:
        state.award_points(dict(points))
        state.enter_phase(Phase.REVEAL, context.now, self.reveal_seconds, state.round_player_ids)
        context.host_requests.append(HostRequest.COMMENT)

    def start_game(self, state: StateT, context: StepContext) -> None:
        self._begin_round(state, context)

    def apply_roster_change(self, state: StateT, context: StepContext) -> None:
        if state.is_paused and len(state.get_present_player_ids()) >= self.min_players:
            self._begin_round(state, context)

    def apply_action(
        self, state: StateT, player_id: str, action: Action, context: StepContext
    ) -> None:
        state.require_turn(player_id)
        if not state.is_revealed:
            self.record_action(state, player_id, action, context)
        elif not action.is_ready:
            raise create_invalid_action_error("A reveal accepts only isReady.")
        state.acted_player_ids.append(player_id)

    def apply_deadline(self, state: StateT, context: StepContext) -> None:
        if state.phase is Phase.PROMPT:
            self.open_answering(state, context)
        elif state.is_revealed:
            self.close_reveal(state, context)
        else:
            self.close_step(state, context)

    def build_player_view(self, state: StateT, viewer_id: str | None) -> View | None:
        return None if state.round == 0 else self.build_round_view(state, viewer_id)

    def _begin_round(self, state: StateT, context: StepContext) -> None:
        state.round += 1
        state.round_player_ids = state.get_present_player_ids()
        state.round_points = {}
        self.prepare_round(state, context)
        state.enter_phase(Phase.PROMPT, context.now, PROMPT_SECONDS, [])


def create_invalid_action_error(message: str) -> RuleViolationError:
    return RuleViolationError("invalid_game_action", message)


def require_option_index(action: Action, option_count: int) -> int:
    if action.option_index is None or not 0 <= action.option_index < option_count:
        raise create_invalid_action_error(f"optionIndex must be from 0 to {option_count - 1}.")
    return action.option_index


def require_text(text: str | None, max_length: int) -> str:
    """Return `text` on one line, without surplus white space."""
    normalized_text = " ".join((text or "").split())
    if not 1 <= len(normalized_text) <= max_length:
        raise create_invalid_action_error(f"A text must have 1 to {max_length} characters.")
    return normalized_text


def score_votes(recipient_ids: Iterable[str]) -> dict[str, int]:
    return {
        player_id: vote_count * POINTS_PER_VOTE
        for player_id, vote_count in Counter(recipient_ids).items()
    }


def get_choosers(state: GameState, choices: Mapping[str, object], choice: object) -> list[str]:
    """Return who made `choice`, or nobody before the reveal."""
    if not state.is_revealed:
        return []
    return [player_id for player_id in state.round_player_ids if choices.get(player_id) == choice]


def get_eligible_voter_ids(state: GameState, author_ids: list[str]) -> list[str]:
    """Return the round's players who have an entry other than their own to choose."""
    return [
        player_id
        for player_id in state.round_player_ids
        if any(author_id != player_id for author_id in author_ids)
    ]


def require_other_author(action: Action, author_ids: list[str], voter_id: str) -> str:
    """Return the author of the entry that `action` votes for."""
    author_id = author_ids[require_option_index(action, len(author_ids))]
    if author_id == voter_id:
        raise RuleViolationError("self_vote", "optionIndex names the voter's own entry.")
    return author_id
