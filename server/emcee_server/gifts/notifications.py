"""Pushes to the payers of a split. Its recipient cannot be a payer, and so never gets one."""

from collections.abc import Mapping
from uuid import UUID

from emcee_server.accounts.models import User
from emcee_server.database import db
from emcee_server.gifts.access import Caller
from emcee_server.gifts.models import GiftSplit
from emcee_server.push.service import Notification, NotificationCategory, notify_users


def notify_payers(
    caller: Caller, split: GiftSplit, previous_amounts: Mapping[UUID | None, int]
) -> None:
    """Notify each payer who owes money and whose share exceeds theirs in `previous_amounts`.

    The text names neither the gift nor its recipient, who may see the payer's lock screen.
    """
    caller_name = db.session.get_one(User, caller.id).display_name
    for share in split.shares:
        if share.user_id is None or share.user_id == caller.id:
            continue
        if share.owed_amount <= 0 or share.amount <= previous_amounts.get(share.user_id, 0):
            continue
        amount_text = split.currency.format_amount(share.owed_amount)
        suffix = " more" if share.paid_amount else ""
        notification = Notification(
            NotificationCategory.GIFTS,
            title=caller.locked_chat.chat.name,
            body=f"{caller_name} asks you to chip in {amount_text}{suffix}.",
            route=f"/chats/{split.chat_id}/gifts?tab=splits",
            collapse_key=f"split:{split.id}",
            sender_id=caller.id,
            chat_id=split.chat_id,
        )
        notify_users([share.user_id], notification)
