"""The tools that the model can call. Their docstrings and descriptions are part of the prompt."""

from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, Field, StringConstraints, field_validator

from emcee_server.games.rules.state import GameType
from emcee_server.model_client.interface import ToolCall
from emcee_server.places.categories import PlaceCategory

_SINGLE_LINE = r"^[^\x00-\x1f]+$"

ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=60, pattern=_SINGLE_LINE)
]
Sentence = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=_SINGLE_LINE)
]
# Models often send "" for an argument that they mean to omit.
OptionalText = Annotated[ShortText | None, BeforeValidator(lambda value: value or None)]


class SuggestPlaces(ToolCall):
    """Show up to three real places for an outing. Do not name places yourself."""

    tool_name = "suggest_places"
    category: PlaceCategory
    # Models often append "Z" to a local time, so a time zone is accepted and ignored.
    local_start_time: datetime = Field(
        description="When to meet, as YYYY-MM-DDTHH:MM:SS with no time zone."
    )
    city: OptionalText = Field(default=None, description="Only if a member named a city.")


class SuggestPoll(ToolCall):
    """Offer a poll, when the group has to choose between options."""

    tool_name = "suggest_poll"
    question: Sentence
    options: list[ShortText] = Field(min_length=2, max_length=6)

    @field_validator("options")
    @classmethod
    def reject_duplicate_options(cls, options: list[str]) -> list[str]:
        if len({option.casefold() for option in options}) < len(options):
            raise ValueError("options must be distinct")
        return options


class SuggestTimeSearch(ToolCall):
    """Offer to find when most members are free. You cannot see their free times yourself."""

    tool_name = "suggest_time_search"


class SuggestGame(ToolCall):
    """Offer a party game. Trivia suits any group; most others need three or more members."""

    tool_name = "suggest_game"
    game_type: GameType
    topic: OptionalText = Field(default=None, description="Only for trivia.")


class SuggestNote(ToolCall):
    """Offer to keep a fact in the chat's shared notes, when a member asks you to remember it."""

    tool_name = "suggest_note"
    text: Sentence = Field(description='One fact, such as "Noor is vegetarian".')
