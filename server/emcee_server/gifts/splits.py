from dataclasses import dataclass
from uuid import UUID

from emcee_server.database import db
from emcee_server.errors import ConflictError, ForbiddenError, InvalidInputError
from emcee_server.gifts import access
from emcee_server.gifts.access import Caller, GiftNotFoundError
from emcee_server.gifts.models import GiftShare, GiftSplit
from emcee_server.gifts.money import calculate_shares
from emcee_server.gifts.notifications import notify_payers


@dataclass(frozen=True)
class SplitTerms:
    title: str
    total: int
    currency_code: str
    collector_id: UUID
    payer_ids: list[UUID]


def list_splits(chat_id: UUID, viewer_id: UUID) -> list[GiftSplit]:
    """Return the visible splits, newest first."""
    return list(db.session.scalars(access.select_visible(GiftSplit, chat_id, viewer_id)))


def add_split(
    caller: Caller, client_id: UUID, recipient_id: UUID | None, terms: SplitTerms
) -> GiftSplit:
    """Add a split, or return the one already stored under `client_id`."""
    if stored_split := access.find_retried_entry(GiftSplit, caller, client_id):
        return stored_split
    access.require_can_add(GiftSplit, caller)
    access.require_valid_recipient(caller, recipient_id)
    split = GiftSplit(
        chat_id=caller.chat_id, client_id=client_id, author_id=caller.id, recipient_id=recipient_id
    )
    _apply_terms(caller, split, terms)
    db.session.add(split)
    access.publish_change(caller, hidden_from_id=recipient_id)
    notify_payers(caller, split, previous_amounts={})
    return split


def edit_split(caller: Caller, split_id: UUID, terms: SplitTerms) -> GiftSplit:
    split = _get_editable_split(caller, split_id)
    has_payment = any(share.paid_amount for share in split.shares)
    if has_payment and terms.currency_code != split.currency_code:
        raise ConflictError("split_currency_locked", "currencyCode is fixed after a payment.")
    # Amounts in another currency are not comparable, so every share then counts as new.
    comparable_shares = split.shares if terms.currency_code == split.currency_code else []
    previous_amounts = {share.user_id: share.amount for share in comparable_shares}
    _apply_terms(caller, split, terms)
    access.publish_change(caller, hidden_from_id=split.recipient_id)
    notify_payers(caller, split, previous_amounts)
    return split


def delete_split(caller: Caller, split_id: UUID) -> None:
    split = _get_editable_split(caller, split_id)
    db.session.delete(split)
    access.publish_change(caller, hidden_from_id=split.recipient_id)


def record_payment(caller: Caller, split_id: UUID, share_id: UUID, paid_amount: int) -> None:
    """Store the amount that the caller saw, so a concurrent change shows as a difference."""
    split = access.get_visible_entry(GiftSplit, caller, split_id)
    share = next((share for share in split.shares if share.id == share_id), None)
    if share is None:
        raise GiftNotFoundError(share_id)
    if caller.id not in (share.user_id, split.collector_id):
        raise ForbiddenError("forbidden", "Only the payer or the collector may mark a share.")
    share.paid_amount = paid_amount
    if not share.is_payer and paid_amount == 0:
        split.shares.remove(share)
    access.publish_change(caller, hidden_from_id=split.recipient_id)


def _get_editable_split(caller: Caller, split_id: UUID) -> GiftSplit:
    split = access.get_visible_entry(GiftSplit, caller, split_id)
    access.require_editor(caller, split.author_id, split.collector_id)
    return split


def _apply_terms(caller: Caller, split: GiftSplit, terms: SplitTerms) -> None:
    _validate_participants(caller, split, terms)
    split.title = terms.title
    split.total = terms.total
    split.currency_code = terms.currency_code
    split.collector_id = terms.collector_id
    split.shares = _recalculate_shares(split.shares, terms)


def _validate_participants(caller: Caller, split: GiftSplit, terms: SplitTerms) -> None:
    # A participant who has left the chat may stay in the split.
    participant_ids = {split.collector_id, *(share.user_id for share in split.shares)}
    allowed_ids = participant_ids.union(caller.locked_chat.member_ids) - {split.recipient_id}
    has_duplicates = len(set(terms.payer_ids)) < len(terms.payer_ids)
    if has_duplicates or not allowed_ids.issuperset([terms.collector_id, *terms.payer_ids]):
        raise InvalidInputError(
            "invalid_split_participants",
            "collectorId and the distinct payerIds must be members other than the recipient.",
        )


def _recalculate_shares(shares: list[GiftShare], terms: SplitTerms) -> list[GiftShare]:
    """Keep every payment, including that of someone who is no longer a payer."""
    shares_by_user_id = {share.user_id: share for share in shares}
    amounts = calculate_shares(terms.total, len(terms.payer_ids))
    payer_shares = []
    for index, payer_id in enumerate(terms.payer_ids):
        share = shares_by_user_id.get(payer_id) or GiftShare(user_id=payer_id, paid_amount=0)
        share.payer_index, share.amount = index, amounts[index]
        payer_shares.append(share)
    refund_shares = [share for share in shares if share not in payer_shares and share.paid_amount]
    for share in refund_shares:
        share.payer_index, share.amount = None, 0
    return payer_shares + refund_shares
