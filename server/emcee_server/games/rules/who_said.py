"""Who Said It: everyone answers a question, then guesses who wrote each answer."""

from math import ceil

from pydantic import BaseModel

from emcee_server.games.rules.interface import ERASED_TEXT, Choice, PlayerReference, View
from emcee_server.games.rules.party import PartyRules, create_invalid_action_error, require_text
from emcee_server.games.rules.state import Action, GameState, Phase, StepContext

MAX_QUOTE_LENGTH = 100
CORRECT_GUESS_POINTS = 100
QUOTES_PER_TIMER = 4


class WhoSaidRound(BaseModel):
    quotes: dict[str, str] = {}
    shuffled_author_ids: list[str] = []
    # For each guesser, one guessed author per element of `shuffled_author_ids`.
    guesses: dict[str, list[str | None]] = {}


class WhoSaidState(GameState):
    prompts: list[str]
    current: WhoSaidRound = WhoSaidRound()


class WhoSaidRules(PartyRules[WhoSaidState]):
    state_class = WhoSaidState
    min_players = 3
    reveal_seconds = 18

    def prepare_round(self, state: WhoSaidState, context: StepContext) -> None:
        state.current = WhoSaidRound()

    def record_action(
        self, state: WhoSaidState, player_id: str, action: Action, context: StepContext
    ) -> None:
        current = state.current
        if state.phase is Phase.ANSWERING:
            current.quotes[player_id] = require_text(action.text, MAX_QUOTE_LENGTH)
            return
        guesses = action.author_guesses or []
        has_unknown_author = any(guess not in (None, *current.quotes) for guess in guesses)
        if len(guesses) != len(current.quotes) or has_unknown_author:
            raise create_invalid_action_error("authorGuesses needs one author or null per quote.")
        current.guesses[player_id] = guesses

    def close_step(self, state: WhoSaidState, context: StepContext) -> None:
        current = state.current
        if state.phase is Phase.ANSWERING:
            current.shuffled_author_ids = sorted(current.quotes)
            context.random.shuffle(current.shuffled_author_ids)
            # A single quote leaves nothing to guess, because who has answered is public.
            if len(current.quotes) > 1:
                seconds = state.timer_seconds * ceil(len(current.quotes) / QUOTES_PER_TIMER)
                state.enter_phase(Phase.VOTING, context.now, seconds, state.round_player_ids)
                return
        points: dict[str, int] = {}
        for quote_index in range(len(current.quotes)):
            for player_id in _get_correct_guesser_ids(state, quote_index):
                points[player_id] = points.get(player_id, 0) + CORRECT_GUESS_POINTS
        self.reveal_round(state, points, context)

    def list_player_choices(self, state: WhoSaidState, player_id: str) -> list[Choice]:
        current = state.current
        if player_id not in current.guesses:
            return []
        guesses = zip(current.shuffled_author_ids, current.guesses[player_id], strict=True)
        return [
            Choice(state.round, f"Who said “{current.quotes[author_id]}”?", PlayerReference(guess))
            for author_id, guess in guesses
            if guess is not None
        ]

    def list_player_texts(self, state: WhoSaidState, player_id: str) -> list[str]:
        text = state.current.quotes.get(player_id)
        return [text] if text else []

    def erase_player_texts(self, state: WhoSaidState, player_id: str) -> None:
        if player_id in state.current.quotes:
            state.current.quotes[player_id] = ERASED_TEXT

    def build_round_view(self, state: WhoSaidState, viewer_id: str | None) -> View:
        current = state.current
        my_guesses = current.guesses.get(viewer_id) if viewer_id else None
        return {
            "question": state.prompts[state.round - 1],
            "max_length": MAX_QUOTE_LENGTH,
            "my_answer": current.quotes.get(viewer_id) if viewer_id else None,
            "candidate_ids": [
                player_id
                for player_id in state.round_player_ids
                if player_id in current.shuffled_author_ids
            ],
            "quotes": [
                {
                    "text": current.quotes[author_id],
                    "is_mine": author_id == viewer_id,
                    "my_guess_id": my_guesses[index] if my_guesses else None,
                    "author_id": author_id if state.is_revealed else None,
                    "correct_guesser_ids": (
                        _get_correct_guesser_ids(state, index) if state.is_revealed else []
                    ),
                }
                for index, author_id in enumerate(current.shuffled_author_ids)
            ],
        }


def _get_correct_guesser_ids(state: WhoSaidState, quote_index: int) -> list[str]:
    guesses = state.current.guesses
    author_id = state.current.shuffled_author_ids[quote_index]
    return [
        player_id
        for player_id in state.round_player_ids
        if player_id != author_id
        and player_id in guesses
        and guesses[player_id][quote_index] == author_id
    ]
