from typing import Any

from emcee_server.account_data.closure import close_account
from emcee_server.account_data.export import build_export
from emcee_server.account_data.schemas import AccountExportSchema
from emcee_server.accounts.authentication import get_current_user, get_current_user_id
from emcee_server.blueprints import create_blueprint
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("account_data")


@blueprint.get("/me/export")
@blueprint.response(200, AccountExportSchema)
def export_account() -> dict[str, Any]:
    """Return the caller's own data."""
    user = get_current_user()
    enforce_rate_limit("5 per hour", "account exports", str(user.id))
    return build_export(user)


@blueprint.delete("/me")
@blueprint.response(204)
def delete_account() -> None:
    """Close the caller's account now. A job erases it within 30 days."""
    close_account(get_current_user_id())
