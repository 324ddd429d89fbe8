from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from emcee_server.database import db
from emcee_server.notifications.models import DisabledNotificationCategory
from emcee_server.push.service import NotificationCategory


def list_disabled_categories(user_id: UUID) -> list[NotificationCategory]:
    query = select(DisabledNotificationCategory.category).filter_by(user_id=user_id)
    return sorted(db.session.scalars(query))


def set_category_enabled(user_id: UUID, category: NotificationCategory, is_enabled: bool) -> None:
    key = {"user_id": user_id, "category": category}
    if is_enabled:
        db.session.execute(delete(DisabledNotificationCategory).filter_by(**key))
    else:
        db.session.execute(
            insert(DisabledNotificationCategory).values(key).on_conflict_do_nothing()
        )
