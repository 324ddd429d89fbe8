"""Drives a game's rules with a manual clock and a seeded random generator."""

from datetime import UTC, datetime, timedelta
from random import Random

from emcee_server.games.rules import engine
from emcee_server.games.rules.registry import RULES_BY_TYPE
from emcee_server.games.rules.state import Action, GameType, StepContext

START_TIME = datetime(2027, 1, 8, 20, 0, tzinfo=UTC)
QUESTION = {"question": "Capital of Norway?", "answer": "Oslo", "wrongAnswers": ["A", "B", "C"]}
PROMPTS = {
    GameType.TRIVIA: QUESTION,
    GameType.FILL_IN: "Never bring ____ to a picnic.",
    GameType.BET_ON_ME: {**QUESTION, "category": "Geography"},
    GameType.MOST_LIKELY: "miss a flight",
    GameType.WOULD_YOU_RATHER: ["fly", "teleport"],
    GameType.TWO_TRUTHS: "Travel",
    GameType.COURT: {"case": "Is soup a drink?", "sides": ["It is", "It is not"]},
    GameType.WHO_SAID: "What is your motto?",
    GameType.ESCALATED: {"opening": "It rained.", "twists": ["Frogs.", "Whales.", "Moons."]},
}
PARTY_GAME_TYPES = list(PROMPTS)


class Simulation:
    def __init__(self, game_type, player_ids=("ann", "bo", "cy"), rounds=2, seed=0):
        self.game_type = game_type
        self.rules = RULES_BY_TYPE[game_type]
        self.now = START_TIME
        self.random = Random(seed)
        self.host_requests = []
        self._action_count = 0
        prompts = [PROMPTS[game_type] for _ in range(self.rules.get_prompt_count(rounds))]
        self.state = self.rules.create_state(rounds, 30, prompts, self.now)
        for player_id in player_ids:
            self.join_game(player_id)

    @property
    def context(self):
        return StepContext(self.now, self.random, self.host_requests)

    def join_game(self, player_id):
        engine.join_game(self.rules, self.state, player_id, self.context)

    def leave_game(self, player_id):
        engine.leave_game(self.rules, self.state, player_id, self.context)

    def start_game(self):
        engine.start_game(self.rules, self.state, self.state.players[0].id, self.context)

    def submit_action(self, player_id, /, *, step=None, client_id=None, **fields):
        self._action_count += 1
        engine.submit_action(
            self.rules,
            self.state,
            player_id,
            Action(**fields),
            self.context,
            step=self.state.step if step is None else step,
            client_id=client_id or str(self._action_count),
        )

    def advance_clock(self, seconds):
        self.now += timedelta(seconds=seconds)
        engine.apply_overdue_deadline(self.rules, self.state, self.context)

    def expire_steps(self, step_count=1):
        for _ in range(step_count):
            self.now = engine.get_due_time(self.state)
            engine.apply_overdue_deadline(self.rules, self.state, self.context)

    def get_view(self, viewer_id):
        return self.rules.build_player_view(self.state, viewer_id)


def start_answering(game_type, **options):
    """Return a simulation in the first answering step."""
    game = Simulation(game_type, **options)
    game.start_game()
    game.expire_steps()
    return game
