"""Random legal and illegal input for the property tests."""

from contextlib import suppress
from random import Random

from emcee_server.games.rules.court import Ruling
from emcee_server.games.rules.state import GameType, RuleViolationError
from tests.games.simulation import Simulation

USER_IDS = ["ann", "bo", "cy", "dee", "eve"]


def create_random_fields(random):
    """Return action fields of which any game finds some valid and some invalid."""
    return {
        "option_index": random.choice([-1, 0, 0, 1, 1, 2, 3, 9]),
        "text": f"text {random.random()}" if random.random() < 0.9 else " ",
        "player_id": random.choice(USER_IDS),
        "statements": [f"statement {random.random()}" for _ in range(random.choice([3, 3, 3, 2]))],
        "author_guesses": random.choices([None, *USER_IDS[:3]], k=random.randint(2, 4)),
        "wager": random.choice([10, 10, 50, 100, 7]),
        "predicts_correct": random.random() < 0.5,
        "voids_question": random.random() < 0.15,
        "is_ready": random.random() < 0.5,
    }


def apply_random_event(game, random):
    user_id = random.choice(USER_IDS)
    event = random.choices(["submit", "wait", "leave", "join", "rule"], [30, 3, 1, 2, 1])[0]
    with suppress(RuleViolationError):
        if event == "submit":
            game.submit_action(user_id, **create_random_fields(random))
        elif event == "wait":
            game.advance_clock(random.uniform(0, 20))
        elif event == "leave":
            game.leave_game(user_id)
        elif event == "join":
            game.join_game(user_id)
        elif game.game_type is GameType.COURT:
            ruling = Ruling(summaries=("a", "b"), reasoning="c", winning_side=random.randint(0, 1))
            game.rules.apply_ruling(game.state, game.state.round, ruling, game.context)


def play_random_game(game_type, seed):
    """Yield the simulation at the start and after each event, until the game is over."""
    random = Random(seed)
    game = Simulation(game_type, USER_IDS[: random.randint(3, 4)], random.randint(1, 5), seed)
    game.start_game()
    yield game
    while not game.state.is_over:
        apply_random_event(game, random)
        # The server stores the state as JSON between steps.
        game.state = game.rules.state_class.model_validate_json(game.state.model_dump_json())
        yield game
