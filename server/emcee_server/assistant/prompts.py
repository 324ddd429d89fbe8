"""Builds the host's prompts from plain values, with no database access."""

from dataclasses import asdict, dataclass, field

from emcee_server.assistant.instructions import (
    EMERGENCY_INSTRUCTIONS,
    HOST_INSTRUCTIONS,
    POLL_INSTRUCTIONS,
    ROOM_INSTRUCTIONS,
    TOOL_INSTRUCTIONS,
)
from emcee_server.chats.models import RoomType
from emcee_server.model_client.prompt import Prompt
from emcee_server.safety_words import contains_emergency_words

# Some services silently truncate a prompt that exceeds the model's context.
MAX_HISTORY_CHARACTERS = 32_000


@dataclass(frozen=True)
class QuotedText:
    author: str
    text: str


@dataclass(frozen=True)
class CaseContext:
    question: str
    sides: list[QuotedText]


@dataclass(frozen=True)
class PollOptionContext:
    option: str
    voters: list[str]
    has_won: bool


@dataclass(frozen=True)
class PollContext:
    options: list[PollOptionContext]
    not_heard: list[str]


@dataclass(frozen=True)
class ReplyContext:
    """Everything that a reply's prompt can contain. All of it is visible to every member."""

    room_type: RoomType
    local_time: str
    members: list[str]
    messages: list[QuotedText]
    request: QuotedText
    request_replies_to: QuotedText | None = None
    notes: list[str] = field(default_factory=list)
    pinned_plan: dict[str, str] | None = None
    case: CaseContext | None = None
    poll: PollContext | None = None


def build_reply_prompt(context: ReplyContext, *, has_tools: bool) -> Prompt:
    sections = [HOST_INSTRUCTIONS, ROOM_INSTRUCTIONS[context.room_type]]
    if context.poll is not None:
        sections.append(POLL_INSTRUCTIONS)
    if has_tools:
        sections.append(TOOL_INSTRUCTIONS)
    if contains_emergency_words(context.request.text):
        sections.append(EMERGENCY_INSTRUCTIONS)
    data = {key: value for key, value in asdict(context).items() if value is not None}
    data["messages"] = [asdict(message) for message in shorten_history(context.messages)]
    return Prompt("\n\n".join(sections), data)


def shorten_history(messages: list[QuotedText]) -> list[QuotedText]:
    """Truncate the longest texts until all of `messages` fit in MAX_HISTORY_CHARACTERS."""
    max_length = max((len(message.text) for message in messages), default=0)
    while sum(min(len(message.text), max_length) for message in messages) > MAX_HISTORY_CHARACTERS:
        max_length = max_length * 9 // 10
    return [
        message
        if len(message.text) <= max_length
        else QuotedText(message.author, f"{message.text[: max_length - 1]}…")
        for message in messages
    ]
