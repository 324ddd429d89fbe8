"""The score of a hand of Spades: contracts, nil bids and bags."""

from collections.abc import Sequence

from pydantic import BaseModel

NIL = 0
TARGET_SCORE = 300
POINTS_PER_BID_TRICK = 10
NIL_POINTS = 100
BAG_LIMIT = 10
BAG_PENALTY = 100


class TeamScore(BaseModel):
    score: int = 0
    bags: int = 0


class TeamHandResult(BaseModel):
    """One team's line of the score sheet. `score` and `bags` are the totals after the hand."""

    bids: list[int]
    trick_counts: list[int]
    contract_points: int
    nil_points: int
    bag_points: int
    bag_penalty: int
    points: int
    score: int
    bags: int


def score_team_hand(
    start: TeamScore, bids: Sequence[int], trick_counts: Sequence[int]
) -> TeamHandResult:
    """Score two partners. `bids` and `trick_counts` hold one value per partner."""
    nil_trick_counts = [count for bid, count in zip(bids, trick_counts, strict=True) if bid == NIL]
    contract = sum(bids)
    overtrick_count = sum(trick_counts) - sum(nil_trick_counts) - contract
    contract_points = POINTS_PER_BID_TRICK * (contract if overtrick_count >= 0 else -contract)
    nil_points = sum(NIL_POINTS if count == 0 else -NIL_POINTS for count in nil_trick_counts)
    new_bag_count = max(0, overtrick_count) + sum(nil_trick_counts)
    penalty_count, bags = divmod(start.bags + new_bag_count, BAG_LIMIT)
    bag_penalty = -BAG_PENALTY * penalty_count
    points = contract_points + nil_points + new_bag_count + bag_penalty
    return TeamHandResult(
        bids=list(bids),
        trick_counts=list(trick_counts),
        contract_points=contract_points,
        nil_points=nil_points,
        bag_points=new_bag_count,
        bag_penalty=bag_penalty,
        points=points,
        score=start.score + points,
        bags=bags,
    )


def find_winning_team(scores: Sequence[int]) -> int | None:
    """Return the index of the team that has won, or `None` if play continues."""
    if max(scores) < TARGET_SCORE or scores[0] == scores[1]:
        return None
    return scores.index(max(scores))
