from uuid import UUID

from sqlalchemy import Executable, or_, select

from emcee_server.gifts.models import GiftIdea, GiftShare, GiftSplit, GiftVote, Wish


def build_gift_export_queries(user_id: UUID) -> dict[str, Executable]:
    """Return the data export's sections. They omit gifts for the user and claims on their list."""
    return {
        "giftIdeas": select(
            GiftIdea.chat_id, GiftIdea.title, GiftIdea.price, GiftIdea.currency_code, GiftIdea.url
        ).where(GiftIdea.author_id == user_id),
        "giftVotes": select(GiftIdea.chat_id, GiftIdea.title)
        .join(GiftVote)
        .where(GiftVote.user_id == user_id),
        "wishes": select(Wish.chat_id, Wish.title, Wish.price, Wish.currency_code, Wish.url)
        .where(Wish.author_id == user_id)
        # A claim moves its row in the table, so the default order would reveal it.
        .order_by(Wish.created_at, Wish.id),
        "wishClaims": select(Wish.chat_id, Wish.title).where(Wish.claimed_by_id == user_id),
        "giftSplits": select(
            GiftSplit.chat_id, GiftSplit.title, GiftSplit.total, GiftSplit.currency_code
        ).where(or_(GiftSplit.author_id == user_id, GiftSplit.collector_id == user_id)),
        "giftShares": select(
            GiftSplit.chat_id,
            GiftSplit.title,
            GiftSplit.currency_code,
            GiftShare.amount,
            GiftShare.paid_amount,
        )
        .join_from(GiftSplit, GiftShare)
        .where(GiftShare.user_id == user_id),
    }
