"""The cards of Spades. A card is its rank and suit, as in "QS"; the ten is "T"."""

from collections.abc import Sequence
from random import Random

RANKS = "23456789TJQKA"
# Display order: the colors alternate.
SUITS = "SHCD"
SPADES = "S"
DECK = tuple(rank + suit for suit in SUITS for rank in reversed(RANKS))
SEAT_COUNT = 4
HAND_SIZE = 13

_RANK_NAMES = {"T": "10", "J": "Jack", "Q": "Queen", "K": "King", "A": "Ace"}
_SUIT_NAMES = {"S": "spades", "H": "hearts", "C": "clubs", "D": "diamonds"}


def get_suit(card: str) -> str:
    return card[1]


def get_rank_value(card: str) -> int:
    return RANKS.index(card[0])


def describe_card(card: str) -> str:
    rank, suit = card[0], get_suit(card)
    return f"{_RANK_NAMES.get(rank, rank)} of {_SUIT_NAMES[suit]}"


def deal_hands(random: Random) -> list[list[str]]:
    """Return one hand per seat, each sorted by suit and then by descending rank."""
    deck = list(DECK)
    random.shuffle(deck)
    return [sorted(deck[seat::SEAT_COUNT], key=DECK.index) for seat in range(SEAT_COUNT)]


def get_legal_cards(hand: Sequence[str], trick: Sequence[str], spades_broken: bool) -> list[str]:
    """Return the cards of `hand` that may be played after the cards of `trick`."""
    if trick:
        allowed_cards = [card for card in hand if get_suit(card) == get_suit(trick[0])]
    else:
        allowed_cards = [card for card in hand if spades_broken or get_suit(card) != SPADES]
    return allowed_cards or list(hand)


def find_winning_card(trick: Sequence[str]) -> str:
    """Return the highest spade, or without a spade the highest card of the suit led."""
    has_spade = any(get_suit(card) == SPADES for card in trick)
    winning_suit = SPADES if has_spade else get_suit(trick[0])
    return max((card for card in trick if get_suit(card) == winning_suit), key=get_rank_value)


def estimate_bid(hand: Sequence[str]) -> int:
    """Count aces, guarded kings and spades after the third. The result is never nil."""
    suits = [get_suit(card) for card in hand]
    ace_count = sum(card[0] == "A" for card in hand)
    king_count = sum(card[0] == "K" and suits.count(get_suit(card)) > 1 for card in hand)
    long_spade_count = max(0, suits.count(SPADES) - 3)
    return max(1, ace_count + king_count + long_spade_count)


def choose_automatic_card(
    legal_cards: Sequence[str], trick: Sequence[str], should_win: bool
) -> str:
    """Choose a card for a seat whose turn timed out.

    With `should_win`, it is the lowest card that takes the lead. Without, it is the highest
    card that does not. If no card qualifies, or `trick` is empty, it is the lowest card.
    """
    cards = sorted(legal_cards, key=lambda card: (get_suit(card) == SPADES, get_rank_value(card)))
    matching_cards = [
        card for card in cards if (find_winning_card([*trick, card]) == card) == should_win
    ]
    if not matching_cards:
        return cards[0]
    return matching_cards[0] if should_win else matching_cards[-1]
