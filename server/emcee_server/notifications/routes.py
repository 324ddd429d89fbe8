from typing import Any

from emcee_server.accounts.authentication import get_caller, get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.notifications import preferences
from emcee_server.notifications.schemas import (
    NotificationCategoryChangeSchema,
    NotificationSettingsSchema,
    PushTokenSchema,
)
from emcee_server.push.sender import DeviceToken, push_sender_slot
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("notifications")


@blueprint.put("/me/push-token")
@blueprint.arguments(PushTokenSchema)
@blueprint.response(204)
def register_push_token(body: dict[str, Any]) -> None:
    """Send the caller's pushes, and no other account's, to this device."""
    caller = get_caller()
    enforce_rate_limit("120 per hour", "push token registrations", caller.user_id)
    if sender := push_sender_slot.get():
        sender.register(DeviceToken(caller.user_id, caller.session_id, **body))


@blueprint.get("/me/notification-settings")
@blueprint.response(200, NotificationSettingsSchema)
def get_notification_settings() -> dict[str, Any]:
    """Return the categories that the caller has turned off."""
    return {
        "is_available": push_sender_slot.get() is not None,
        "disabled_categories": preferences.list_disabled_categories(get_current_user_id()),
    }


@blueprint.patch("/me/notification-settings")
@blueprint.arguments(NotificationCategoryChangeSchema)
@blueprint.response(204)
def change_notification_category(body: dict[str, Any]) -> None:
    """Turn one category on or off."""
    preferences.set_category_enabled(get_current_user_id(), **body)
