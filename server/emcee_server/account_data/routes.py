from typing import Any

from flask import Response

from emcee_server.account_data.archive import get_archive_name, stream_archive
from emcee_server.account_data.archive_links import build_archive_url, decode_archive_token
from emcee_server.account_data.closure import close_account
from emcee_server.account_data.export import build_export
from emcee_server.account_data.schemas import AccountExportSchema, ArchiveLinkSchema
from emcee_server.accounts.authentication import (
    authenticate_session,
    get_caller,
    get_current_user,
    get_current_user_id,
)
from emcee_server.attachments.schemas import DownloadQuerySchema
from emcee_server.attachments.transfer import BINARY_CONTENT
from emcee_server.blueprints import allow_signed_out, create_blueprint
from emcee_server.rate_limits import enforce_rate_limit

EXPORT_LIMIT = "5 per hour"
ZIP_BODY = {"content": {"application/zip": BINARY_CONTENT}}

blueprint = create_blueprint("account_data")


@blueprint.get("/me/export")
@blueprint.response(200, AccountExportSchema)
def export_account() -> dict[str, Any]:
    """Return the caller's own data, without the content of their files."""
    user = get_current_user()
    enforce_rate_limit(EXPORT_LIMIT, "account exports", user.id)
    return build_export(user)


@blueprint.post("/me/archive-links")
@blueprint.response(201, ArchiveLinkSchema)
def create_archive_link() -> dict[str, str]:
    """Return a URL, valid for 2 minutes, of a ZIP archive of the caller's data and files."""
    caller = get_caller()
    enforce_rate_limit(EXPORT_LIMIT, "account exports", caller.user_id)
    return {"url": build_archive_url(caller.session_id), "file_name": get_archive_name()}


@blueprint.get("/account-archives")
@blueprint.arguments(DownloadQuerySchema, location="query")
@blueprint.doc(security=[], responses={200: {"description": "The ZIP archive.", **ZIP_BODY}})
@allow_signed_out
def download_archive(query: dict[str, Any]) -> Response:
    """Serve a signed URL while its session lasts."""
    caller = authenticate_session(decode_archive_token(query["token"]))
    # Twice the limit on links, because a download manager may repeat a request.
    enforce_rate_limit("10 per hour", "archive downloads", caller.user_id)
    headers = {
        "Content-Disposition": f"attachment; filename={get_archive_name()}",
        "Cache-Control": "no-store",
    }
    chunks = stream_archive(get_current_user())
    return Response(chunks, headers=headers, mimetype="application/zip")


@blueprint.delete("/me")
@blueprint.response(204)
def delete_account() -> None:
    """Close the caller's account now. A job erases it within 30 days."""
    close_account(get_current_user_id())
