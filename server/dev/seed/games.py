"""A finished game in the friends' chat, played through the real rules."""

from random import Random
from uuid import UUID, uuid4

from dev.seed.demo import Demo
from emcee_server.chats.locking import LockedChat
from emcee_server.chats.models import RoomType
from emcee_server.games import service
from emcee_server.games.rules import engine
from emcee_server.games.rules.state import Action, GameState, GameType, Phase
from emcee_server.games.rules.trivia import TriviaState
from emcee_server.games.steps import begin_step, save_step


def add_demo_data(demo: Demo) -> None:
    locked_chat = next(
        chat for chat in demo.chats.values() if chat.chat.room_type is RoomType.FRIENDS
    )
    _play_trivia(locked_chat, Random(7))


def _play_trivia(locked_chat: LockedChat, random: Random) -> None:
    creator_id = locked_chat.member_ids[1]
    game_id: UUID = service.create_game(
        locked_chat, creator_id, uuid4(), GameType.TRIVIA, rounds=5, topic="film-tv"
    )["id"]
    step = begin_step(locked_chat, game_id)
    rules, state, context = step.rules, step.state, step.context
    for member_id in locked_chat.member_ids:
        engine.join_game(rules, state, str(member_id), context)
    engine.start_game(rules, state, str(creator_id), context)
    while not state.is_over:
        if state.phase is Phase.ANSWERING:
            for player_id in state.round_player_ids:
                rules.apply_action(state, player_id, _choose_answer(state, random), context)
        rules.apply_deadline(state, context)
    context.host_requests.clear()
    save_step(step)


def _choose_answer(state: GameState, random: Random) -> Action:
    assert isinstance(state, TriviaState)
    answer = state.question.answer if random.random() < 0.6 else state.question.wrong_answers[0]
    return Action(option_index=state.current.options.index(answer))
