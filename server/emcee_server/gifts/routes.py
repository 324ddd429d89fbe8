from typing import Any
from uuid import UUID

from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.chats.access import get_chat_for_member
from emcee_server.chats.locking import lock_chat_for_member
from emcee_server.gifts import ideas, schemas, splits, wishes
from emcee_server.gifts.access import Caller
from emcee_server.gifts.models import GiftIdea, GiftSplit, Wish
from emcee_server.gifts.money import CURRENCY_CODES, Currency
from emcee_server.gifts.splits import SplitTerms
from emcee_server.gifts.suggestions import GiftSuggestion, suggest_gifts
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("gifts")

_GIFTS_PATH = "/chats/<uuid:chat_id>/gifts"
_IDEA_PATH = f"{_GIFTS_PATH}/ideas/<uuid:gift_idea_id>"
_WISH_PATH = f"{_GIFTS_PATH}/wishes/<uuid:wish_id>"
_SPLIT_PATH = f"{_GIFTS_PATH}/splits/<uuid:split_id>"


def _authorize_change(chat_id: UUID) -> Caller:
    user_id = get_current_user_id()
    enforce_rate_limit("120 per minute", "gift changes", user_id)
    return Caller(user_id, lock_chat_for_member(chat_id, user_id))


@blueprint.get(_GIFTS_PATH)
@blueprint.response(200, schemas.GiftBoardSchema)
def get_gift_board(chat_id: UUID) -> dict[str, Any]:
    """Return the ideas, wishes and splits that the caller may see."""
    user_id = get_current_user_id()
    get_chat_for_member(chat_id, user_id)
    chat_wishes = wishes.list_wishes(chat_id)
    return {
        "ideas": ideas.list_ideas(chat_id, user_id),
        "own_wishes": [wish for wish in chat_wishes if wish.author_id == user_id],
        "other_wishes": [wish for wish in chat_wishes if wish.author_id != user_id],
        "splits": splits.list_splits(chat_id, user_id),
    }


@blueprint.get(f"{_GIFTS_PATH}/currencies")
@blueprint.response(200, schemas.CurrencySchema(many=True))
def list_gift_currencies(chat_id: UUID) -> list[Currency]:
    """Return the currencies that prices and splits can use."""
    get_chat_for_member(chat_id, get_current_user_id())
    return [Currency(code) for code in CURRENCY_CODES]


@blueprint.post(f"{_GIFTS_PATH}/suggestions")
@blueprint.arguments(schemas.GiftSuggestionRequestSchema)
@blueprint.response(200, schemas.GiftSuggestionSchema(many=True))
def request_gift_suggestions(body: dict[str, Any], chat_id: UUID) -> list[GiftSuggestion]:
    """Ask the AI for gifts within a budget. Uses one AI reply."""
    enforce_rate_limit("20 per hour", "gift suggestions", get_current_user_id())
    return suggest_gifts(_authorize_change(chat_id), **body)


@blueprint.post(f"{_GIFTS_PATH}/ideas")
@blueprint.arguments(schemas.NewGiftIdeaSchema)
@blueprint.response(201, schemas.GiftIdeaSchema)
def add_gift_idea(body: dict[str, Any], chat_id: UUID) -> GiftIdea:
    """Add an idea, hidden from its recipient."""
    return ideas.add_idea(_authorize_change(chat_id), **body)


@blueprint.put(_IDEA_PATH)
@blueprint.arguments(schemas.GiftItemInputSchema)
@blueprint.response(200, schemas.GiftIdeaSchema)
def edit_gift_idea(body: dict[str, Any], chat_id: UUID, gift_idea_id: UUID) -> GiftIdea:
    """Change an idea, as its author or the chat's owner."""
    return ideas.edit_idea(_authorize_change(chat_id), gift_idea_id, body)


@blueprint.delete(_IDEA_PATH)
@blueprint.response(204)
def delete_gift_idea(chat_id: UUID, gift_idea_id: UUID) -> None:
    """Remove an idea, as its author or the chat's owner."""
    ideas.delete_idea(_authorize_change(chat_id), gift_idea_id)


@blueprint.put(f"{_IDEA_PATH}/vote")
@blueprint.response(204)
def add_gift_vote(chat_id: UUID, gift_idea_id: UUID) -> None:
    """Vote for an idea."""
    ideas.set_vote(_authorize_change(chat_id), gift_idea_id, has_voted=True)


@blueprint.delete(f"{_IDEA_PATH}/vote")
@blueprint.response(204)
def remove_gift_vote(chat_id: UUID, gift_idea_id: UUID) -> None:
    """Withdraw the caller's vote."""
    ideas.set_vote(_authorize_change(chat_id), gift_idea_id, has_voted=False)


@blueprint.post(f"{_GIFTS_PATH}/wishes")
@blueprint.arguments(schemas.NewWishSchema)
@blueprint.response(201, schemas.GiftItemSchema)
def add_wish(body: dict[str, Any], chat_id: UUID) -> Wish:
    """Add to the caller's wishlist in this chat."""
    return wishes.add_wish(_authorize_change(chat_id), **body)


@blueprint.put(_WISH_PATH)
@blueprint.arguments(schemas.GiftItemInputSchema)
@blueprint.response(200, schemas.GiftItemSchema)
def edit_wish(body: dict[str, Any], chat_id: UUID, wish_id: UUID) -> Wish:
    """Change one of the caller's wishes."""
    return wishes.edit_wish(_authorize_change(chat_id), wish_id, body)


@blueprint.delete(_WISH_PATH)
@blueprint.response(204)
def delete_wish(chat_id: UUID, wish_id: UUID) -> None:
    """Remove one of the caller's wishes."""
    wishes.delete_wish(_authorize_change(chat_id), wish_id)


@blueprint.put(f"{_WISH_PATH}/claim")
@blueprint.response(204)
def claim_wish(chat_id: UUID, wish_id: UUID) -> None:
    """Claim another member's wish, hidden from that member."""
    wishes.set_claim(_authorize_change(chat_id), wish_id, is_claimed=True)


@blueprint.delete(f"{_WISH_PATH}/claim")
@blueprint.response(204)
def release_wish(chat_id: UUID, wish_id: UUID) -> None:
    """Release the caller's claim."""
    wishes.set_claim(_authorize_change(chat_id), wish_id, is_claimed=False)


@blueprint.post(f"{_GIFTS_PATH}/splits")
@blueprint.arguments(schemas.NewGiftSplitSchema)
@blueprint.response(201, schemas.GiftSplitSchema)
def add_gift_split(body: dict[str, Any], chat_id: UUID) -> GiftSplit:
    """Split a total among payers, hidden from its recipient."""
    client_id, recipient_id = body.pop("client_id"), body.pop("recipient_id")
    return splits.add_split(_authorize_change(chat_id), client_id, recipient_id, SplitTerms(**body))


@blueprint.put(_SPLIT_PATH)
@blueprint.arguments(schemas.GiftSplitInputSchema)
@blueprint.response(200, schemas.GiftSplitSchema)
def edit_gift_split(body: dict[str, Any], chat_id: UUID, split_id: UUID) -> GiftSplit:
    """Change a split, as its author, its collector or the chat's owner. Payments are kept."""
    return splits.edit_split(_authorize_change(chat_id), split_id, SplitTerms(**body))


@blueprint.delete(_SPLIT_PATH)
@blueprint.response(204)
def delete_gift_split(chat_id: UUID, split_id: UUID) -> None:
    """Remove a split, as its author, its collector or the chat's owner."""
    splits.delete_split(_authorize_change(chat_id), split_id)


@blueprint.put(f"{_SPLIT_PATH}/shares/<uuid:share_id>/payment")
@blueprint.arguments(schemas.GiftPaymentSchema)
@blueprint.response(204)
def record_gift_payment(
    body: dict[str, Any], chat_id: UUID, split_id: UUID, share_id: UUID
) -> None:
    """Set what has been paid toward a share, as its payer or the collector."""
    splits.record_payment(_authorize_change(chat_id), split_id, share_id, body["paid_amount"])
