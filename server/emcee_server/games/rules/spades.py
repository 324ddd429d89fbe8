"""Spades: two teams of two bid for tricks, until one team has 300 points.

`Action.option_index` is a seat in the lobby, a bid while bidding, and an index into the player's
own hand while playing. No action names a card, so no error can reveal who holds one.
"""

from emcee_server.games.rules.interface import Choice, GameRules, View
from emcee_server.games.rules.party import create_invalid_action_error, require_option_index
from emcee_server.games.rules.spades_cards import (
    HAND_SIZE,
    SEAT_COUNT,
    SPADES,
    choose_automatic_card,
    deal_hands,
    describe_card,
    estimate_bid,
    get_suit,
)
from emcee_server.games.rules.spades_scoring import (
    NIL,
    TeamScore,
    find_winning_team,
    score_team_hand,
)
from emcee_server.games.rules.spades_state import (
    TEAM_COUNT,
    Seat,
    SpadesState,
    Stage,
    Trick,
    build_spades_view,
)
from emcee_server.games.rules.state import Action, Phase, RuleViolationError, StepContext

TRICK_DISPLAY_SECONDS = 2
SCORE_SHEET_SECONDS = 20


class SpadesRules(GameRules[SpadesState]):
    state_class = SpadesState
    min_players = SEAT_COUNT
    max_players = SEAT_COUNT
    allows_late_join = False

    def get_prompt_count(self, rounds: int) -> int:
        return 0

    def apply_roster_change(self, state: SpadesState, context: StepContext) -> None:
        if state.phase is Phase.LOBBY:
            _assign_seats(state)

    def start_game(self, state: SpadesState, context: StepContext) -> None:
        _begin_hand(state, context.random.randrange(SEAT_COUNT), context)

    def apply_action(
        self, state: SpadesState, player_id: str, action: Action, context: StepContext
    ) -> None:
        if state.stage is Stage.SEATING:
            _move_to_seat(state, player_id, require_option_index(action, SEAT_COUNT))
            return
        state.require_turn(player_id)
        if state.stage is Stage.BIDDING:
            _record_bid(state, require_option_index(action, HAND_SIZE + 1), context)
        elif state.stage is Stage.PLAYING:
            _play_card(state, _require_legal_card(state, action), context)
        elif action.is_ready:
            state.acted_player_ids.append(player_id)
        else:
            raise create_invalid_action_error("The score sheet accepts only isReady.")

    def apply_deadline(self, state: SpadesState, context: StepContext) -> None:
        match state.stage:
            case Stage.BIDDING:
                _record_bid(state, estimate_bid(state.seats[state.turn_seat].cards), context)
            case Stage.PLAYING:
                _play_card(state, _choose_card_for_turn(state), context)
            case Stage.TRICK_WON:
                _collect_trick(state, context)
            case Stage.HAND_SCORED:
                _close_score_sheet(state, context)

    def list_player_choices(self, state: SpadesState, player_id: str) -> list[Choice]:
        seat_index = state.find_seat(player_id)
        if seat_index is None or state.seats[seat_index].bid is None:
            return []
        bid = state.seats[seat_index].bid
        bid_choice = Choice(state.round, "Your bid", "Nil" if bid == NIL else str(bid))
        card_choices = [
            Choice(state.round, f"Your card in trick {trick_number}", describe_card(card))
            for trick_number, trick in enumerate([*state.completed_tricks, state.trick], start=1)
            for card_index, card in enumerate(trick.cards)
            if trick.get_seat(card_index) == seat_index
        ]
        return [bid_choice, *card_choices]

    def build_player_view(self, state: SpadesState, viewer_id: str | None) -> View:
        return build_spades_view(state, viewer_id)


def _assign_seats(state: SpadesState) -> None:
    """Free the seats of players who left the lobby, and seat the players who joined it."""
    player_ids = state.get_present_player_ids()
    for seat in state.seats:
        if seat.player_id not in player_ids:
            seat.player_id = None
    for player_id in player_ids:
        if state.find_seat(player_id) is None:
            free_seat = next(seat for seat in state.seats if seat.player_id is None)
            free_seat.player_id = player_id


def _move_to_seat(state: SpadesState, player_id: str, seat_index: int) -> None:
    """Move `player_id` to `seat_index`. Its occupant, if any, takes the vacated seat."""
    old_seat = next(seat for seat in state.seats if seat.player_id == player_id)
    new_seat = state.seats[seat_index]
    old_seat.player_id, new_seat.player_id = new_seat.player_id, player_id


def _begin_hand(state: SpadesState, dealer_seat: int, context: StepContext) -> None:
    state.round += 1
    state.round_player_ids = [player.id for player in state.players]
    state.round_points = {}
    state.dealer_seat = dealer_seat
    state.seats = [
        Seat(player_id=seat.player_id, cards=cards)
        for seat, cards in zip(state.seats, deal_hands(context.random), strict=True)
    ]
    state.trick = Trick(leader_seat=_get_next_seat(dealer_seat))
    state.completed_tricks = []
    state.spades_broken = False
    _begin_turn(state, Stage.BIDDING, state.trick.leader_seat, context)


def _begin_turn(state: SpadesState, stage: Stage, seat_index: int, context: StepContext) -> None:
    state.stage = stage
    state.turn_seat = seat_index
    player_id = state.seats[seat_index].player_id
    assert player_id is not None
    state.enter_phase(Phase.ANSWERING, context.now, state.timer_seconds, [player_id])


def _record_bid(state: SpadesState, bid: int, context: StepContext) -> None:
    state.seats[state.turn_seat].bid = bid
    next_stage = Stage.PLAYING if state.turn_seat == state.dealer_seat else Stage.BIDDING
    _begin_turn(state, next_stage, _get_next_seat(state.turn_seat), context)


def _require_legal_card(state: SpadesState, action: Action) -> str:
    hand = state.seats[state.turn_seat].cards
    card = hand[require_option_index(action, len(hand))]
    if card in state.get_legal_cards():
        return card
    if state.trick.cards:
        raise RuleViolationError("must_follow_suit", "optionIndex must be a card of the suit led.")
    raise RuleViolationError("spades_not_broken", "optionIndex is a spade, and none was played.")


def _choose_card_for_turn(state: SpadesState) -> str:
    should_win = state.seats[state.turn_seat].bid != NIL
    return choose_automatic_card(state.get_legal_cards(), state.trick.cards, should_win)


def _play_card(state: SpadesState, card: str, context: StepContext) -> None:
    state.seats[state.turn_seat].cards.remove(card)
    state.trick.cards.append(card)
    state.spades_broken = state.spades_broken or get_suit(card) == SPADES
    winner_seat = state.trick.winner_seat
    if winner_seat is None:
        _begin_turn(state, Stage.PLAYING, _get_next_seat(state.turn_seat), context)
        return
    state.seats[winner_seat].trick_count += 1
    state.stage = Stage.TRICK_WON
    state.turn_seat = winner_seat
    state.enter_phase(Phase.PROMPT, context.now, TRICK_DISPLAY_SECONDS, [])


def _collect_trick(state: SpadesState, context: StepContext) -> None:
    state.completed_tricks.append(state.trick)
    state.trick = Trick(leader_seat=state.turn_seat)
    if len(state.completed_tricks) < HAND_SIZE:
        _begin_turn(state, Stage.PLAYING, state.turn_seat, context)
    else:
        _score_hand(state, context)


def _score_hand(state: SpadesState, context: StepContext) -> None:
    results = [
        score_team_hand(
            team,
            [seat.bid or NIL for seat in state.get_team_seats(team_index)],
            [seat.trick_count for seat in state.get_team_seats(team_index)],
        )
        for team_index, team in enumerate(state.teams)
    ]
    state.hand_results.append(results)
    state.teams = [TeamScore(score=result.score, bags=result.bags) for result in results]
    state.award_points(
        {
            seat.player_id: results[seat_index % TEAM_COUNT].points
            for seat_index, seat in enumerate(state.seats)
            if seat.player_id is not None
        }
    )
    state.stage = Stage.HAND_SCORED
    state.enter_phase(Phase.REVEAL, context.now, SCORE_SHEET_SECONDS, state.round_player_ids)


def _close_score_sheet(state: SpadesState, context: StepContext) -> None:
    if find_winning_team([team.score for team in state.teams]) is None:
        _begin_hand(state, _get_next_seat(state.dealer_seat), context)
    else:
        state.enter_phase(Phase.FINISHED, context.now, None, [])


def _get_next_seat(seat_index: int) -> int:
    return (seat_index + 1) % SEAT_COUNT
