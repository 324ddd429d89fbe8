"""The packs and parameters that the app stores, so that host mode works offline."""

from typing import Any

from emcee_server.games.pack_loader import load_pack
from emcee_server.games.rules.party import POINTS_PER_VOTE
from emcee_server.games.rules.trivia import CORRECT_ANSWER_POINTS, MAX_SPEED_BONUS
from emcee_server.games.rules.two_truths import LIE_FOUND_POINTS, PLAYER_FOOLED_POINTS
from emcee_server.games.rules.would_you_rather import MAJORITY_POINTS
from emcee_server.games.titles import TOPIC_TITLES

ANSWER_SECONDS = 30
CHARADES_SECONDS = 60
CHARADES_WORD_POINTS = 100
MAX_PLAYERS = 12
MAX_PLAYER_NAME_LENGTH = 40
MAX_ROUNDS = 20


def build_content() -> dict[str, Any]:
    """Trivia comes from `host_trivia/`, so that no phone holds the answers to online questions."""
    return {
        "trivia": [
            {
                "topic": topic,
                "question": entry["question"],
                "answer": entry["answer"],
                "wrong_answers": entry["wrongAnswers"],
            }
            for topic in TOPIC_TITLES
            for entry in load_pack(f"host_trivia/{topic}")
        ],
        "would_you_rather": load_pack("would_you_rather"),
        "most_likely": load_pack("most_likely"),
        "two_truths": load_pack("two_truths"),
        "charades": load_pack("charades"),
        "scoring": {
            "answer_seconds": ANSWER_SECONDS,
            "correct_answer_points": CORRECT_ANSWER_POINTS,
            "max_speed_bonus": MAX_SPEED_BONUS,
            "majority_points": MAJORITY_POINTS,
            "points_per_vote": POINTS_PER_VOTE,
            "lie_found_points": LIE_FOUND_POINTS,
            "player_fooled_points": PLAYER_FOOLED_POINTS,
            "charades_seconds": CHARADES_SECONDS,
            "charades_word_points": CHARADES_WORD_POINTS,
        },
        "limits": {
            "max_players": MAX_PLAYERS,
            "max_player_name_length": MAX_PLAYER_NAME_LENGTH,
            "max_rounds": MAX_ROUNDS,
        },
    }
