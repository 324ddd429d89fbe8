"""The rules of each game type."""

from typing import Any

from emcee_server.games.rules.bet_on_me import BetOnMeRules
from emcee_server.games.rules.court import CourtRules
from emcee_server.games.rules.escalated import EscalatedRules
from emcee_server.games.rules.fill_in import FillInRules
from emcee_server.games.rules.interface import GameRules
from emcee_server.games.rules.most_likely import MostLikelyRules
from emcee_server.games.rules.spades import SpadesRules
from emcee_server.games.rules.state import GameType
from emcee_server.games.rules.trivia import TriviaRules
from emcee_server.games.rules.two_truths import TwoTruthsRules
from emcee_server.games.rules.who_said import WhoSaidRules
from emcee_server.games.rules.would_you_rather import WouldYouRatherRules

RULES_BY_TYPE: dict[GameType, GameRules[Any]] = {
    GameType.TRIVIA: TriviaRules(),
    GameType.FILL_IN: FillInRules(),
    GameType.BET_ON_ME: BetOnMeRules(),
    GameType.MOST_LIKELY: MostLikelyRules(),
    GameType.WOULD_YOU_RATHER: WouldYouRatherRules(),
    GameType.TWO_TRUTHS: TwoTruthsRules(),
    GameType.COURT: CourtRules(),
    GameType.WHO_SAID: WhoSaidRules(),
    GameType.ESCALATED: EscalatedRules(),
    GameType.SPADES: SpadesRules(),
}
