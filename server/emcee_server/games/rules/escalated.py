"""Well, That Escalated: each round adds a chapter to a story, one line per player."""

from math import ceil

from pydantic import BaseModel, Field

from emcee_server.games.rules.interface import ERASED_TEXT, Choice, View
from emcee_server.games.rules.party import (
    PartyRules,
    get_choosers,
    get_eligible_voter_ids,
    require_other_author,
    require_text,
    score_votes,
)
from emcee_server.games.rules.state import Action, GameState, HostRequest, Phase, StepContext

MAX_LINE_LENGTH = 140
# The host begins the first chapter with an opening, and each later one with a twist.
CHAPTERS_PER_STORY = 4


class StoryPrompt(BaseModel):
    opening: str
    twists: tuple[str, str, str]


class StoryLine(BaseModel):
    text: str
    author_id: str | None
    round: int


class EscalatedState(GameState):
    prompts: list[StoryPrompt]
    stories: list[list[StoryLine]] = Field(default_factory=list)
    remaining_writer_ids: list[str] = Field(default_factory=list)
    votes: dict[str, str] = Field(default_factory=dict)
    written_twist: str | None = None

    @property
    def chapter_index(self) -> int:
        return (self.round - 1) % CHAPTERS_PER_STORY

    def get_chapter_lines(self) -> dict[str, str]:
        """Return the lines of this round by author, in the order of the story."""
        return {
            line.author_id: line.text
            for line in self.stories[-1]
            if line.round == self.round and line.author_id
        }


class EscalatedRules(PartyRules[EscalatedState]):
    state_class = EscalatedState
    min_players = 2
    reveal_seconds = 10

    def get_prompt_count(self, rounds: int) -> int:
        return ceil(rounds / CHAPTERS_PER_STORY)

    def prepare_round(self, state: EscalatedState, context: StepContext) -> None:
        prompt = state.prompts[(state.round - 1) // CHAPTERS_PER_STORY]
        if state.chapter_index == 0:
            state.stories.append([])
            host_text = prompt.opening
        else:
            host_text = state.written_twist or prompt.twists[state.chapter_index - 1]
        state.stories[-1].append(StoryLine(text=host_text, author_id=None, round=state.round))
        player_ids = state.round_player_ids
        first_index = (state.round - 1) % len(player_ids)
        state.remaining_writer_ids = player_ids[first_index:] + player_ids[:first_index]
        state.votes = {}
        state.written_twist = None

    def open_answering(self, state: EscalatedState, context: StepContext) -> None:
        writer_id = state.remaining_writer_ids.pop(0)
        state.enter_phase(Phase.ANSWERING, context.now, state.timer_seconds, [writer_id])

    def record_action(
        self, state: EscalatedState, player_id: str, action: Action, context: StepContext
    ) -> None:
        if state.phase is Phase.ANSWERING:
            text = require_text(action.text, MAX_LINE_LENGTH)
            state.stories[-1].append(StoryLine(text=text, author_id=player_id, round=state.round))
        else:
            author_ids = list(state.get_chapter_lines())
            state.votes[player_id] = require_other_author(action, author_ids, player_id)

    def close_step(self, state: EscalatedState, context: StepContext) -> None:
        author_ids = list(state.get_chapter_lines())
        if state.remaining_writer_ids:
            self.open_answering(state, context)
        elif state.phase is Phase.ANSWERING and author_ids:
            if state.round < state.rounds and state.chapter_index < CHAPTERS_PER_STORY - 1:
                context.host_requests.append(HostRequest.TWIST)
            voter_ids = get_eligible_voter_ids(state, author_ids)
            state.enter_phase(Phase.VOTING, context.now, state.timer_seconds, voter_ids)
        else:
            self.reveal_round(state, score_votes(state.votes.values()), context)

    def list_player_choices(self, state: EscalatedState, player_id: str) -> list[Choice]:
        author_id = state.votes.get(player_id)
        if author_id is None:
            return []
        return [
            Choice(state.round, "Which line is the best?", state.get_chapter_lines()[author_id])
        ]

    def list_player_texts(self, state: EscalatedState, player_id: str) -> list[str]:
        lines = (line for story in state.stories for line in story)
        return [line.text for line in lines if line.author_id == player_id]

    def erase_player_texts(self, state: EscalatedState, player_id: str) -> None:
        for story in state.stories:
            for line in story:
                if line.author_id == player_id:
                    line.text = ERASED_TEXT

    def build_round_view(self, state: EscalatedState, viewer_id: str | None) -> View:
        my_vote = state.votes.get(viewer_id) if viewer_id else None
        visible_stories = state.stories if state.is_over else state.stories[-1:]
        return {
            "max_length": MAX_LINE_LENGTH,
            "chapter": state.chapter_index + 1,
            "chapter_count": CHAPTERS_PER_STORY,
            "stories": [
                {"lines": [{"text": line.text, "author_id": line.author_id} for line in story]}
                for story in visible_stories
            ],
            "entries": [
                {
                    "text": text,
                    "is_mine": author_id == viewer_id,
                    "has_my_vote": author_id == my_vote,
                    "author_id": author_id,
                    "voter_ids": get_choosers(state, state.votes, author_id),
                }
                for author_id, text in state.get_chapter_lines().items()
            ],
        }


def apply_written_twist(state: EscalatedState, round_number: int, twist: str) -> None:
    """Store the twist that follows `round_number`, unless the next round has begun."""
    if state.round == round_number:
        state.written_twist = twist
