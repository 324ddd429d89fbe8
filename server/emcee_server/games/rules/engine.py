"""The steps that are the same in every game: the roster, the start, deadlines and the end."""

from datetime import datetime, timedelta

from emcee_server.games.rules.interface import GameRules, StateT
from emcee_server.games.rules.state import (
    Action,
    GameState,
    Phase,
    Player,
    RuleViolationError,
    StepContext,
)

ABANDONMENT_TIMEOUT = timedelta(minutes=10)
RECENT_CLIENT_ID_COUNT = 60


def can_join_game(rules: GameRules[StateT], state: StateT, player_id: str) -> bool:
    if state.is_over:
        return False
    if player := state.find_player(player_id):
        return player.has_left
    is_open = state.phase is Phase.LOBBY or rules.allows_late_join
    return is_open and len(state.players) < rules.max_players


def join_game(
    rules: GameRules[StateT], state: StateT, player_id: str, context: StepContext
) -> None:
    """Add a new player, or bring back one who left with their score."""
    _require_active_game(state)
    player = state.find_player(player_id)
    if player is None:
        if state.phase is not Phase.LOBBY and not rules.allows_late_join:
            raise RuleViolationError("game_already_started", "This game has no late join.")
        if len(state.players) >= rules.max_players:
            raise RuleViolationError("game_full", f"The game has {rules.max_players} players.")
        state.players.append(Player(id=player_id, score=rules.starting_score))
    elif player.has_left:
        player.has_left = False
    else:
        return
    state.last_action_at = context.now
    rules.apply_roster_change(state, context)
    _end_completed_steps(rules, state, context)


def leave_game(
    rules: GameRules[StateT], state: StateT, player_id: str, context: StepContext
) -> None:
    player = state.find_player(player_id)
    if player is None or player.has_left or state.is_over:
        return
    if state.phase is Phase.LOBBY:
        state.players.remove(player)
    else:
        player.has_left = True
    if not state.players:
        state.enter_phase(Phase.ABANDONED, context.now, None, [])
        return
    rules.apply_roster_change(state, context)
    _end_completed_steps(rules, state, context)


def start_game(
    rules: GameRules[StateT], state: StateT, player_id: str, context: StepContext
) -> None:
    """Start the first round. Starting a game that is already running changes nothing."""
    _require_active_game(state)
    _require_present_player(state, player_id)
    if state.phase is not Phase.LOBBY:
        return
    if len(state.players) < rules.min_players:
        raise RuleViolationError(
            "not_enough_players", f"The game needs {rules.min_players} players."
        )
    rules.start_game(state, context)
    state.last_action_at = context.now


def submit_action(
    rules: GameRules[StateT],
    state: StateT,
    player_id: str,
    action: Action,
    context: StepContext,
    *,
    step: int,
    client_id: str,
) -> None:
    """Apply an action once: a retry with the same `client_id` succeeds and changes nothing."""
    action_key = f"{player_id}:{client_id}"
    if action_key in state.recent_client_ids:
        return
    _require_active_game(state)
    _require_present_player(state, player_id)
    if step != state.step:
        raise RuleViolationError("step_closed", f"Step {step} is not the current step.")
    rules.apply_action(state, player_id, action, context)
    state.last_action_at = context.now
    state.recent_client_ids = [*state.recent_client_ids, action_key][-RECENT_CLIENT_ID_COUNT:]
    _end_completed_steps(rules, state, context)


def end_game(state: GameState, context: StepContext) -> None:
    """Stop early. The game has a result only once a reveal has happened."""
    if state.is_over:
        return
    has_result = state.round > 1 or state.is_revealed or len(set(state.get_scores().values())) > 1
    state.enter_phase(Phase.FINISHED if has_result else Phase.ABANDONED, context.now, None, [])


def get_due_time(state: GameState) -> datetime | None:
    """Return when `apply_overdue_deadline` next has work to do."""
    if state.is_over:
        return None
    abandons_at = state.last_action_at + ABANDONMENT_TIMEOUT
    return min(abandons_at, state.deadline_at or abandons_at)


def apply_overdue_deadline(rules: GameRules[StateT], state: StateT, context: StepContext) -> None:
    """End an overdue step. The next one starts now, so an outage skips no rounds."""
    if state.is_over:
        return
    if context.now >= state.last_action_at + ABANDONMENT_TIMEOUT:
        state.enter_phase(Phase.ABANDONED, context.now, None, [])
    elif state.deadline_at is not None and context.now >= state.deadline_at:
        rules.apply_deadline(state, context)
        _end_completed_steps(rules, state, context)


def _end_completed_steps(rules: GameRules[StateT], state: StateT, context: StepContext) -> None:
    # With nobody present, steps run to their deadlines so that a player has time to return.
    while (
        state.expected_player_ids
        and not state.get_pending_player_ids()
        and state.get_present_player_ids()
    ):
        rules.apply_deadline(state, context)


def _require_active_game(state: GameState) -> None:
    if state.is_over:
        raise RuleViolationError("game_over", f"The game is {state.phase}.")


def _require_present_player(state: GameState, player_id: str) -> None:
    if player_id not in state.get_present_player_ids():
        raise RuleViolationError("not_a_player", "Join the game before acting in it.")
