"""Runs the host's model calls outside any transaction, and applies what is still relevant."""

import logging
from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select

from emcee_server.chats.locking import lock_chat
from emcee_server.database import db
from emcee_server.errors import RateLimitError
from emcee_server.games import host_prompts
from emcee_server.games.host_prompts import HostCall
from emcee_server.games.models import Game
from emcee_server.games.rules.court import CourtRules, CourtState, Ruling
from emcee_server.games.rules.escalated import EscalatedState, apply_written_twist
from emcee_server.games.rules.questions import Question
from emcee_server.games.rules.registry import RULES_BY_TYPE
from emcee_server.games.rules.state import GameState, HostRequest
from emcee_server.games.rules.trivia import QuestionSource, TriviaState, apply_written_questions
from emcee_server.games.snapshots import describe_players
from emcee_server.games.steps import begin_step, load_state, save_step
from emcee_server.games.titles import GAME_TITLES
from emcee_server.model_client.interface import ModelError
from emcee_server.model_client.slot import model_client_slot
from emcee_server.rate_limits import enforce_rate_limit

logger = logging.getLogger(__name__)

# Per chat. Hosting costs no quota, so these bound what one chat can spend.
RATE_LIMITS = {
    HostRequest.QUESTIONS: "20 per hour",
    HostRequest.COMMENT: "200 per hour",
    HostRequest.TWIST: "60 per hour",
    HostRequest.RULING: "60 per hour",
}
EARLIER_GAME_COUNT = 3


@dataclass(frozen=True)
class HostingTask:
    """A request, with the round and the step that made it."""

    game_id: UUID
    chat_id: UUID
    request: HostRequest
    round: int
    step: int


def run_hosting_task(task: HostingTask) -> None:
    game = db.session.get(Game, task.game_id)
    call = _build_call(task, game) if game else None
    if call is None:
        return
    # No connection stays checked out during the model call.
    db.session.commit()
    apply_host_output(task, _call_model(task, call))


def apply_host_output(task: HostingTask, output: BaseModel | None) -> None:
    """Give `output` to the game. `None` lets it continue from its packs."""
    is_optional = task.request in (HostRequest.COMMENT, HostRequest.TWIST)
    if (output is None and is_optional) or db.session.get(Game, task.game_id) is None:
        return
    step = begin_step(lock_chat(task.chat_id), task.game_id)
    state = step.state
    if isinstance(output, host_prompts.RevealComment) and state.step == task.step:
        state.host_comment = output.comment
    elif isinstance(output, host_prompts.StoryTwist) and isinstance(state, EscalatedState):
        apply_written_twist(state, task.round, output.twist)
    elif task.request is HostRequest.RULING and isinstance(state, CourtState):
        CourtRules().apply_ruling(state, task.round, _convert_ruling(output), step.context)
    elif task.request is HostRequest.QUESTIONS and isinstance(state, TriviaState):
        apply_written_questions(state, _convert_questions(output))
        if state.source is QuestionSource.MODEL:
            step.game.prompt_ids = step.game.prompt_ids[: state.round]
    save_step(step)


def _build_call(task: HostingTask, game: Game) -> HostCall | None:
    """Return `None` if the game has moved past the point where the response could be used."""
    state = load_state(game)
    if state.is_over:
        return None
    if task.request is HostRequest.QUESTIONS and game.topic:
        earlier_questions = _list_earlier_questions(game)
        return host_prompts.build_questions_call(game.topic, state.rounds, earlier_questions)
    if task.request is HostRequest.COMMENT:
        return _build_comment_call(game, state) if state.step == task.step else None
    if state.round != task.round:
        return None
    if isinstance(state, EscalatedState):
        return host_prompts.build_twist_call(state)
    if isinstance(state, CourtState) and state.current.is_ruling_pending:
        return host_prompts.build_ruling_call(state, _get_player_names(state))
    return None


def _call_model(task: HostingTask, call: HostCall) -> BaseModel | None:
    model = model_client_slot.get()
    if model is None:
        return None
    try:
        enforce_rate_limit(RATE_LIMITS[task.request], f"game_{task.request}", task.chat_id)
        return model.generate_structured(
            call.prompt, call.output_type, timeout_seconds=call.timeout_seconds
        )
    except (ModelError, RateLimitError) as error:
        logger.warning("Game %s continues without its %s: %s", task.game_id, task.request, error)
        return None


def _build_comment_call(game: Game, state: GameState) -> HostCall:
    names = _get_player_names(state)
    watcher_view = RULES_BY_TYPE[game.type].build_player_view(state, None)
    standings = [
        {
            "name": names[player.id],
            "points_this_round": state.round_points.get(player.id, 0),
            "total": player.score,
        }
        for player in state.players
    ]
    reveal = _replace_ids_with_names(watcher_view, names)
    return host_prompts.build_comment_call(GAME_TITLES[game.type], reveal, standings)


def _get_player_names(state: GameState) -> dict[str, str]:
    return {player["id"]: player["display_name"] for player in describe_players(state)}


def _replace_ids_with_names(value: object, names: dict[str, str]) -> object:
    if isinstance(value, dict):
        return {key: _replace_ids_with_names(item, names) for key, item in value.items()}
    if isinstance(value, list):
        return [_replace_ids_with_names(item, names) for item in value]
    return names.get(value, value) if isinstance(value, str) else value


def _list_earlier_questions(game: Game) -> list[str]:
    """Return the questions of the chat's latest games on the same topic."""
    states = db.session.scalars(
        select(Game.state)
        .where(Game.chat_id == game.chat_id, Game.topic == game.topic, Game.id != game.id)
        .order_by(Game.created_at.desc())
        .limit(EARLIER_GAME_COUNT)
    )
    return [
        prompt.question
        for state in map(TriviaState.model_validate, states)
        if state.source is QuestionSource.MODEL
        for prompt in state.prompts[: state.round]
    ]


def _convert_questions(output: BaseModel | None) -> list[Question] | None:
    if not isinstance(output, host_prompts.WrittenQuestions):
        return None
    return [Question.model_validate(question.model_dump()) for question in output.questions]


def _convert_ruling(output: BaseModel | None) -> Ruling | None:
    if not isinstance(output, host_prompts.CourtRuling):
        return None
    return Ruling(
        summaries=(output.first_side_summary, output.second_side_summary),
        reasoning=output.reasoning,
        winning_side=0 if output.winner == "first" else 1,
    )
