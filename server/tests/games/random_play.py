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


def change_hidden_content(game, viewer_id):
    """Change the solution, the hidden authors and the later prompts, as `viewer_id` allows."""
    state = game.state
    state.prompts = state.prompts[: game.rules.get_prompt_count(state.round)]
    match game.game_type:
        case GameType.TRIVIA | GameType.BET_ON_ME:
            state.question.answer = "A"
        case GameType.TWO_TRUTHS:
            for author_id, statement_set in state.current.statement_sets.items():
                if author_id != viewer_id:
                    statement_set.lie_index = (statement_set.lie_index + 1) % 3
        case GameType.FILL_IN | GameType.WHO_SAID:
            current = state.current
            texts = current.answers if game.game_type is GameType.FILL_IN else current.quotes
            other_ids = [author_id for author_id in texts if author_id != viewer_id]
            new_ids = dict(zip(other_ids, other_ids[::-1], strict=True))
            texts.update({new_ids[author_id]: texts[author_id] for author_id in other_ids})
            current.shuffled_author_ids = [
                new_ids.get(author_id, author_id) for author_id in current.shuffled_author_ids
            ]
            if game.game_type is GameType.FILL_IN:
                for voter_id, author_id in current.votes.items():
                    current.votes[voter_id] = new_ids.get(author_id, author_id)
