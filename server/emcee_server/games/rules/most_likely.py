"""Most Likely To: vote for the player who fits the prompt."""

from pydantic import Field

from emcee_server.games.rules.interface import Choice, PlayerReference, View
from emcee_server.games.rules.party import (
    PartyRules,
    create_invalid_action_error,
    get_choosers,
    score_votes,
)
from emcee_server.games.rules.state import Action, GameState, StepContext


class MostLikelyState(GameState):
    prompts: list[str]
    votes: dict[str, str] = Field(default_factory=dict)


class MostLikelyRules(PartyRules[MostLikelyState]):
    state_class = MostLikelyState
    min_players = 3
    max_players = 20
    reveal_seconds = 10

    def prepare_round(self, state: MostLikelyState, context: StepContext) -> None:
        state.votes = {}

    def record_action(
        self, state: MostLikelyState, player_id: str, action: Action, context: StepContext
    ) -> None:
        if action.player_id is None or action.player_id not in state.round_player_ids:
            raise create_invalid_action_error("playerId must name a player of this round.")
        state.votes[player_id] = action.player_id

    def close_step(self, state: MostLikelyState, context: StepContext) -> None:
        self.reveal_round(state, score_votes(state.votes.values()), context)

    def list_player_choices(self, state: MostLikelyState, player_id: str) -> list[Choice]:
        candidate_id = state.votes.get(player_id)
        if candidate_id is None:
            return []
        question = f"Who is most likely to {state.prompts[state.round - 1]}?"
        return [Choice(state.round, question, PlayerReference(candidate_id))]

    def build_round_view(self, state: MostLikelyState, viewer_id: str | None) -> View:
        return {
            "prompt": state.prompts[state.round - 1],
            "candidates": [
                {"player_id": player_id, "voter_ids": get_choosers(state, state.votes, player_id)}
                for player_id in state.round_player_ids
            ],
            "my_vote_id": state.votes.get(viewer_id) if viewer_id else None,
        }
