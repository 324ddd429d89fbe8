"""Creating and ending games, their messages, the packs and the leaderboard."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

import pytest

from emcee_server.chats.models import RoomType
from emcee_server.clock import get_current_time
from emcee_server.games import service
from emcee_server.games.pack_loader import draw_prompts, load_pack
from emcee_server.games.rules.registry import RULES_BY_TYPE
from emcee_server.games.rules.state import GameType
from emcee_server.games.schemas import MAX_ROUNDS, GameViewsSchema
from tests.games.game_chat import GameChat
from tests.games.random_play import play_random_game
from tests.games.simulation import PARTY_GAME_TYPES, START_TIME


def list_card_types(game_chat):
    messages = game_chat.sockets[game_chat.members[1]].get_events("message:new")
    return [message["card"]["type"] for message in messages]


def test_game_posts_live_card_and_then_results(game_chat):
    game_chat.start_answering()

    game_chat.finish_game()

    assert list_card_types(game_chat) == ["game", "gameResult"]


def test_finished_story_is_readable_by_a_member_who_did_not_play(game_chat, sam, noor, theo):
    game_chat.start_answering("escalated", players=[sam, noor])
    game_chat.submit(sam, text="A goose arrived.")

    game_chat.finish_game()

    assert "A goose arrived." in str(game_chat.read_game(theo)["views"]["escalated"])


@pytest.mark.parametrize("timer_seconds", [60, 90])
def test_chosen_timer_sets_the_deadline(game_chat, timer_seconds):
    game_chat.start_answering(timerSeconds=timer_seconds)

    deadline = datetime.fromisoformat(game_chat.read_game()["deadlineAt"])

    assert deadline - get_current_time() == timedelta(seconds=timer_seconds)


def test_create_with_same_client_id_returns_same_game(game_chat):
    client_id = str(uuid4())

    game_ids = {game_chat.create_game(clientId=client_id).json["id"] for _ in range(2)}

    assert (len(game_ids), list_card_types(game_chat)) == (1, ["game"])


def test_chat_has_one_active_game(game_chat, noor):
    game_chat.create_game()

    response = game_chat.create_game("wyr", user=noor)

    assert (response.status_code, response.json["code"]) == (409, "game_in_progress")


def test_new_game_replaces_game_that_every_player_left(game_chat, sam, noor):
    game_chat.start_answering(players=[sam])
    game_chat.send_command("leave")

    game_chat.create_game("wyr", user=noor)

    assert (
        game_chat.apis[sam].get(f"{game_chat.chat_path}/active-game").json["game"]["type"] == "wyr"
    )


@pytest.mark.parametrize(
    "fields",
    [{"rounds": 0}, {"rounds": 21}, {"timerSeconds": 45}, {"type": "chess"}, {"topic": "x" * 61}],
)
def test_invalid_settings_are_refused(game_chat, fields):
    assert game_chat.create_game(**fields).status_code == 422


def test_court_is_not_offered_in_relationships_chat(clock, sam, noor):
    game_chat = GameChat(clock, sam, noor, room_type=RoomType.RELATIONSHIPS)

    assert game_chat.create_game("court").json["code"] == "game_not_offered"


def test_later_player_cannot_end_game(game_chat, noor):
    game_chat.start_answering()

    assert game_chat.send_command("end", noor).json["code"] == "game_end_forbidden"


def test_abandoned_game_shows_no_view_and_posts_no_results(game_chat):
    game_chat.start_answering()

    game = game_chat.send_command("end").json

    assert (game["state"], game["views"], list_card_types(game_chat)) == ("abandoned", {}, ["game"])


def play_would_you_rather(game_chat, sides):
    game_chat.start_answering("wyr")
    for member, side in zip(game_chat.members, sides, strict=True):
        game_chat.submit(member, optionIndex=side)
    game_chat.finish_game()


def get_leaderboard(game_chat):
    entries = (
        game_chat.apis[game_chat.members[0]]
        .get(f"{game_chat.chat_path}/leaderboard")
        .json["entries"]
    )
    return [(entry["displayName"], entry["winCount"], entry["gameCount"]) for entry in entries]


def test_leaderboard_counts_shared_wins(game_chat):
    play_would_you_rather(game_chat, (0, 0, 1))
    play_would_you_rather(game_chat, (0, 1, 1))

    assert get_leaderboard(game_chat) == [("Noor", 2, 2), ("Sam", 1, 2), ("Theo", 1, 2)]


def test_game_played_alone_is_not_on_leaderboard(game_chat, sam):
    game_chat.start_answering(players=[sam])

    game_chat.finish_game()

    assert get_leaderboard(game_chat) == []


def test_chat_sees_no_repeat_until_pack_runs_out(game_chat, sam):
    pack_size = len(load_pack("trivia/animals"))
    questions = []

    for _ in range(pack_size):
        game_chat.create_game(topic="animals", rounds=3)
        questions.append(
            game_chat.send_command("start").json["views"]["trivia"]["round"]["question"]
        )
        game_chat.send_command("end")
        game_chat.clock.shift(1)

    assert len(set(questions)) == pack_size


def test_running_game_keeps_a_prompt_that_its_pack_no_longer_has(game_chat, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(service, "draw_prompts", lambda *_: {"old-id": "apologise to a chair"})
        game_chat.create_game("mostlikely")
    for user in game_chat.members:
        game_chat.join_game(user)

    game = game_chat.send_command("start").json

    assert game["views"]["mostlikely"]["prompt"] == "apologise to a chair"


def test_exhausted_pack_repeats_earliest_prompts_first():
    shown_ids = list(draw_prompts(GameType.COURT, None, 10_000, [], Random(1)))

    drawn_ids = list(draw_prompts(GameType.COURT, None, 3, shown_ids, Random(2)))

    assert drawn_ids == shown_ids[:3]


@pytest.mark.parametrize("game_type", PARTY_GAME_TYPES)
def test_pack_fills_longest_game(game_type):
    rules = RULES_BY_TYPE[game_type]
    count = rules.get_prompt_count(MAX_ROUNDS)
    prompts = draw_prompts(game_type, None, count, [], Random(0))

    state = rules.create_state(MAX_ROUNDS, 30, list(prompts.values()), START_TIME)

    assert len(state.prompts) == count


@pytest.mark.parametrize("game_type", PARTY_GAME_TYPES)
def test_schema_describes_every_field_of_view(game_type):
    schema = GameViewsSchema()
    for game in play_random_game(game_type, seed=3):
        views = {game_type.value: game.get_view("ann")}

        assert schema.load(schema.dump(views)) == views
