"""Fill-In: complete the blank, then vote on the anonymous answers."""

from pydantic import BaseModel

from emcee_server.games.rules.interface import ERASED_TEXT, Choice, View
from emcee_server.games.rules.party import (
    PartyRules,
    get_choosers,
    get_eligible_voter_ids,
    require_other_author,
    require_text,
    score_votes,
)
from emcee_server.games.rules.state import Action, GameState, Phase, StepContext

MAX_ANSWER_LENGTH = 80


class FillInRound(BaseModel):
    answers: dict[str, str] = {}
    shuffled_author_ids: list[str] = []
    votes: dict[str, str] = {}


class FillInState(GameState):
    prompts: list[str]
    current: FillInRound = FillInRound()


class FillInRules(PartyRules[FillInState]):
    state_class = FillInState
    min_players = 3

    def prepare_round(self, state: FillInState, context: StepContext) -> None:
        state.current = FillInRound()

    def record_action(
        self, state: FillInState, player_id: str, action: Action, context: StepContext
    ) -> None:
        current = state.current
        if state.phase is Phase.ANSWERING:
            current.answers[player_id] = require_text(action.text, MAX_ANSWER_LENGTH)
        else:
            current.votes[player_id] = require_other_author(
                action, current.shuffled_author_ids, player_id
            )

    def close_step(self, state: FillInState, context: StepContext) -> None:
        current = state.current
        if state.phase is Phase.ANSWERING and current.answers:
            current.shuffled_author_ids = sorted(current.answers)
            context.random.shuffle(current.shuffled_author_ids)
            voter_ids = get_eligible_voter_ids(state, current.shuffled_author_ids)
            state.enter_phase(Phase.VOTING, context.now, state.timer_seconds, voter_ids)
        else:
            self.reveal_round(state, score_votes(current.votes.values()), context)

    def list_player_choices(self, state: FillInState, player_id: str) -> list[Choice]:
        author_id = state.current.votes.get(player_id)
        if author_id is None:
            return []
        question = f"Which answer best completes “{state.prompts[state.round - 1]}”?"
        return [Choice(state.round, question, state.current.answers[author_id])]

    def list_player_texts(self, state: FillInState, player_id: str) -> list[str]:
        text = state.current.answers.get(player_id)
        return [text] if text else []

    def erase_player_texts(self, state: FillInState, player_id: str) -> None:
        if player_id in state.current.answers:
            state.current.answers[player_id] = ERASED_TEXT

    def build_round_view(self, state: FillInState, viewer_id: str | None) -> View:
        current = state.current
        my_vote = current.votes.get(viewer_id) if viewer_id else None
        return {
            "sentence": state.prompts[state.round - 1],
            "max_length": MAX_ANSWER_LENGTH,
            "my_answer": current.answers.get(viewer_id) if viewer_id else None,
            "entries": [
                {
                    "text": current.answers[author_id],
                    "is_mine": author_id == viewer_id,
                    "has_my_vote": author_id == my_vote,
                    "author_id": author_id if state.is_revealed else None,
                    "voter_ids": get_choosers(state, current.votes, author_id),
                }
                for author_id in current.shuffled_author_ids
            ],
        }
