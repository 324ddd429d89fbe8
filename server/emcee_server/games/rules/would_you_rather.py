"""Would You Rather: pick a side, then see who agrees."""

from collections import Counter

from pydantic import Field

from emcee_server.games.rules.interface import Choice, View
from emcee_server.games.rules.party import PartyRules, get_choosers, require_option_index
from emcee_server.games.rules.state import Action, GameState, Phase, StepContext

MAJORITY_POINTS = 50


class WouldYouRatherState(GameState):
    prompts: list[tuple[str, str]]
    choices: dict[str, int] = Field(default_factory=dict)
    revealed_choices: list[dict[str, int]] = Field(default_factory=list)


class WouldYouRatherRules(PartyRules[WouldYouRatherState]):
    state_class = WouldYouRatherState
    min_players = 2
    max_players = 20
    reveal_seconds = 10

    def prepare_round(self, state: WouldYouRatherState, context: StepContext) -> None:
        state.choices = {}

    def record_action(
        self, state: WouldYouRatherState, player_id: str, action: Action, context: StepContext
    ) -> None:
        state.choices[player_id] = require_option_index(action, 2)

    def close_step(self, state: WouldYouRatherState, context: StepContext) -> None:
        side_sizes = Counter(state.choices.values())
        points = {
            player_id: MAJORITY_POINTS
            for player_id, side in state.choices.items()
            if side_sizes[side] == max(side_sizes.values())
        }
        state.revealed_choices.append(dict(state.choices))
        self.reveal_round(state, points, context)

    def list_player_choices(self, state: WouldYouRatherState, player_id: str) -> list[Choice]:
        choices_by_round = dict(enumerate(state.revealed_choices, start=1))
        choices_by_round[state.round] = state.choices
        return [
            _describe_choice(state, round_number, choices[player_id])
            for round_number, choices in choices_by_round.items()
            if player_id in choices
        ]

    def build_round_view(self, state: WouldYouRatherState, viewer_id: str | None) -> View:
        return {
            "options": [
                {"text": text, "player_ids": get_choosers(state, state.choices, index)}
                for index, text in enumerate(state.prompts[state.round - 1])
            ],
            "my_option_index": state.choices.get(viewer_id) if viewer_id else None,
            "closest_match": (
                _find_closest_match(state, viewer_id)
                if viewer_id and state.phase is Phase.FINISHED
                else None
            ),
        }


def _describe_choice(state: WouldYouRatherState, round_number: int, side: int) -> Choice:
    options = state.prompts[round_number - 1]
    return Choice(round_number, f"Would you rather {options[0]}, or {options[1]}?", options[side])


def _find_closest_match(state: WouldYouRatherState, viewer_id: str) -> View | None:
    """Return the players who most often picked the side of `viewer_id`."""
    answered_rounds = [choices for choices in state.revealed_choices if viewer_id in choices]
    agreement_counts = Counter(
        player_id
        for choices in answered_rounds
        for player_id, side in choices.items()
        if player_id != viewer_id and side == choices[viewer_id]
    )
    if not agreement_counts:
        return None
    highest_count = max(agreement_counts.values())
    return {
        "player_ids": [
            player.id for player in state.players if agreement_counts[player.id] == highest_count
        ],
        "agreement_count": highest_count,
        "round_count": len(answered_rounds),
    }
