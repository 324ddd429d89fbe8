"""The query of each section of an account's export.

Each one names its columns. Selecting whole rows by foreign key would disclose what is hidden from
the user, such as a gift for them, a block of them, or a friend's answer to a weekly idea.
"""

from uuid import UUID

from sqlalchemy import Executable, func, select

from emcee_server.accounts.models import Passkey, User, UserSession
from emcee_server.attachments.models import Attachment
from emcee_server.billing.models import Subscription
from emcee_server.cases.models import CaseSide
from emcee_server.chats.access import CAN_READ
from emcee_server.chats.models import Chat, Membership
from emcee_server.friends.models import Block, Friendship
from emcee_server.games.models import Game, GameResult
from emcee_server.gifts.export import build_gift_export_queries
from emcee_server.messages.models import Message, Reaction
from emcee_server.moderation.models import Report
from emcee_server.notes.models import Note
from emcee_server.notifications.models import DisabledNotificationCategory
from emcee_server.plans.models import Plan, PlanResponse
from emcee_server.polls.models import PollOption, PollVote
from emcee_server.quotas.models import Usage
from emcee_server.weekly_ideas.models import WeeklyAnswer, WeeklyIdea

Sections = dict[str, Executable]


def build_section_queries(user_id: UUID) -> Sections:
    return (
        _build_account_sections(user_id)
        | _build_people_sections(user_id)
        | _build_chat_sections(user_id)
        | _build_plan_sections(user_id)
        | build_gift_export_queries(user_id)
    )


def _build_account_sections(user_id: UUID) -> Sections:
    return {
        "devices": select(UserSession.device_name, UserSession.created_at).filter_by(
            user_id=user_id
        ),
        "passkeys": select(Passkey.device_name, Passkey.created_at, Passkey.last_used_at).filter_by(
            user_id=user_id
        ),
        "usage": select(Usage.quota, Usage.period_start, Usage.used_count).filter_by(
            user_id=user_id
        ),
        "subscriptions": select(
            Subscription.store, Subscription.tier, Subscription.expires_at
        ).filter_by(user_id=user_id),
        "disabledNotifications": select(DisabledNotificationCategory.category).filter_by(
            user_id=user_id
        ),
    }


def _build_people_sections(user_id: UUID) -> Sections:
    return {
        "friends": select(User.display_name, Friendship.created_at)
        .join(Friendship, Friendship.friend_id == User.id)
        .where(Friendship.user_id == user_id),
        "blockedPeople": select(User.display_name, Block.created_at)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == user_id),
        "reports": select(Report.reason, Report.details, Report.created_at).filter_by(
            reporter_id=user_id
        ),
    }


def _build_chat_sections(user_id: UUID) -> Sections:
    visible_chat_name = func.coalesce(Membership.kept_chat_name, Chat.name).label("name")
    return {
        "chats": select(Chat.id, visible_chat_name, Chat.room_type, Membership.joined_at)
        .join_from(Chat, Membership)
        .where(Membership.user_id == user_id, CAN_READ),
        "messages": select(
            Message.id, Message.chat_id, Message.kind, Message.text, Message.created_at
        )
        .filter_by(author_id=user_id, deleted_at=None)
        .order_by(Message.created_at),
        "reactions": select(Reaction.message_id, Reaction.emoji).filter_by(user_id=user_id),
        "attachments": select(
            Attachment.id,
            Attachment.chat_id,
            Attachment.file_name,
            Attachment.byte_count,
            Attachment.created_at,
        ).filter_by(uploader_id=user_id),
        "sharedNotes": select(Note.chat_id, Note.text, Note.created_at).filter_by(
            author_id=user_id
        ),
        "pollVotes": select(PollOption.text, PollOption.starts_at, PollVote.created_at)
        .join_from(PollOption, PollVote)
        .where(PollVote.user_id == user_id),
        "caseSides": select(CaseSide.statement, CaseSide.created_at).filter_by(user_id=user_id),
        "games": select(Game.type, Game.ended_at, GameResult.is_winner)
        .join_from(Game, GameResult)
        .where(GameResult.user_id == user_id),
    }


def _build_plan_sections(user_id: UUID) -> Sections:
    return {
        "hostedPlans": select(
            Plan.title, Plan.starts_at, Plan.place_name, Plan.address, Plan.invite_text
        ).filter_by(creator_id=user_id),
        "planAnswers": select(Plan.title, Plan.starts_at, PlanResponse.answer)
        .join_from(Plan, PlanResponse)
        .where(PlanResponse.user_id == user_id),
        "weeklyAnswers": select(WeeklyIdea.week_start, WeeklyAnswer.answer)
        .join_from(WeeklyIdea, WeeklyAnswer)
        .where(WeeklyAnswer.user_id == user_id),
    }
