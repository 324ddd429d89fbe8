"""The state of a game of Spades, and the part of it that each viewer may know."""

from enum import StrEnum

from pydantic import BaseModel, Field

from emcee_server.games.rules.interface import View
from emcee_server.games.rules.spades_cards import (
    SEAT_COUNT,
    estimate_bid,
    find_winning_card,
    get_legal_cards,
)
from emcee_server.games.rules.spades_scoring import TARGET_SCORE, TeamHandResult, TeamScore
from emcee_server.games.rules.state import GameState, Phase

TEAM_COUNT = 2


class Stage(StrEnum):
    SEATING = "seating"
    BIDDING = "bidding"
    PLAYING = "playing"
    TRICK_WON = "trick_won"
    HAND_SCORED = "hand_scored"


class Seat(BaseModel):
    """Seats run clockwise from 0 to 3. The team of a seat is its index modulo 2."""

    player_id: str | None = None
    cards: list[str] = []
    bid: int | None = None
    trick_count: int = 0


class Trick(BaseModel):
    leader_seat: int = 0
    cards: list[str] = []

    def get_seat(self, card_index: int) -> int:
        return (self.leader_seat + card_index) % SEAT_COUNT

    @property
    def winner_seat(self) -> int | None:
        if len(self.cards) < SEAT_COUNT:
            return None
        return self.get_seat(self.cards.index(find_winning_card(self.cards)))


class SpadesState(GameState):
    stage: Stage = Stage.SEATING
    seats: list[Seat] = Field(default_factory=lambda: [Seat() for _ in range(SEAT_COUNT)])
    dealer_seat: int = 0
    turn_seat: int = 0
    trick: Trick = Trick()
    completed_tricks: list[Trick] = Field(default_factory=list)
    spades_broken: bool = False
    teams: list[TeamScore] = Field(default_factory=lambda: [TeamScore(), TeamScore()])
    hand_results: list[list[TeamHandResult]] = Field(default_factory=list)

    def get_ranks(self) -> dict[str, int]:
        """Rank the teams, whose players share a score: 1, 1, 2, 2."""
        highest_score = max(self.get_scores().values(), default=0)
        return {player.id: 1 if player.score == highest_score else 2 for player in self.players}

    def find_seat(self, player_id: str) -> int | None:
        return next(
            (index for index, seat in enumerate(self.seats) if seat.player_id == player_id), None
        )

    def get_team_seats(self, team_index: int) -> list[Seat]:
        return self.seats[team_index::TEAM_COUNT]

    def get_legal_cards(self) -> list[str]:
        """Return what the seat whose turn it is may play."""
        hand = self.seats[self.turn_seat].cards
        return get_legal_cards(hand, self.trick.cards, self.spades_broken)


def build_spades_view(state: SpadesState, viewer_id: str | None) -> View:
    """Build the table as `viewer_id` sees it. The only unplayed cards in it are the viewer's."""
    my_seat = None if viewer_id is None else state.find_seat(viewer_id)
    hand = [] if my_seat is None else state.seats[my_seat].cards
    turn_seat = state.turn_seat if state.phase is Phase.ANSWERING else None
    may_play = my_seat is not None and my_seat == turn_seat and state.stage is Stage.PLAYING
    return {
        "stage": state.stage,
        "target_score": TARGET_SCORE,
        "my_seat": my_seat,
        "dealer_seat": state.dealer_seat,
        "turn_seat": turn_seat,
        "seats": [
            {"player_id": seat.player_id, "bid": seat.bid, "trick_count": seat.trick_count}
            for seat in state.seats
        ],
        "hand": list(hand),
        "legal_cards": state.get_legal_cards() if may_play else [],
        "suggested_bid": estimate_bid(hand) if hand and state.stage is Stage.BIDDING else None,
        "trick": _build_trick_view(state.trick),
        "last_trick": (
            _build_trick_view(state.completed_tricks[-1]) if state.completed_tricks else None
        ),
        "spades_broken": state.spades_broken,
        "teams": [{"score": team.score, "bags": team.bags} for team in state.teams],
        "hand_results": [
            {"teams": [result.model_dump() for result in results]} for results in state.hand_results
        ],
    }


def _build_trick_view(trick: Trick) -> View:
    return {
        "plays": [
            {"seat": trick.get_seat(index), "card": card} for index, card in enumerate(trick.cards)
        ],
        "winner_seat": trick.winner_seat,
    }
