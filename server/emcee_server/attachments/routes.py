from typing import Any
from uuid import UUID

from flask import Response

from emcee_server.accounts.authentication import (
    authenticate_session,
    get_caller,
    get_current_user_id,
)
from emcee_server.attachments import service
from emcee_server.attachments.images import THUMBNAIL_CONTENT_TYPE
from emcee_server.attachments.links import LINK_LIFETIME, build_download_url, decode_download_token
from emcee_server.attachments.models import Attachment, AttachmentKind, FileVariant
from emcee_server.attachments.processing import GENERIC_CONTENT_TYPE
from emcee_server.attachments.schemas import (
    AttachmentLinksSchema,
    AttachmentSchema,
    DownloadQuerySchema,
    UploadQuerySchema,
)
from emcee_server.attachments.transfer import (
    BINARY_BODY,
    FILE_RESPONSE,
    receive_upload,
    send_stored_file,
)
from emcee_server.blueprints import allow_signed_out, create_blueprint
from emcee_server.chats.access import get_chat_for_member
from emcee_server.rate_limits import enforce_rate_limit

blueprint = create_blueprint("attachments")


@blueprint.post("/chats/<uuid:chat_id>/attachments")
@blueprint.arguments(UploadQuerySchema, location="query")
@blueprint.doc(requestBody=BINARY_BODY)
@blueprint.response(201, AttachmentSchema)
def upload_attachment(query: dict[str, Any], chat_id: UUID) -> Attachment:
    """Store the body, for a message to name. A repeated `clientId` returns the first upload."""
    user_id = get_current_user_id()
    get_chat_for_member(chat_id, user_id)
    enforce_rate_limit("300 per hour", "uploads", user_id)
    with receive_upload() as source_path:
        return service.create_upload(source_path, chat_id, user_id, **query)


@blueprint.get("/chats/<uuid:chat_id>/attachments/<uuid:attachment_id>/links")
@blueprint.response(200, AttachmentLinksSchema)
def get_attachment_links(chat_id: UUID, attachment_id: UUID) -> dict[str, str | None]:
    """Return download URLs that are valid for 15 minutes."""
    caller = get_caller()
    attachment = service.get_readable_attachment(chat_id, caller.user_id, attachment_id)
    thumbnail_url = build_download_url(attachment, FileVariant.THUMBNAIL, caller.session_id)
    return {
        "url": build_download_url(attachment, FileVariant.ORIGINAL, caller.session_id),
        "thumbnail_url": thumbnail_url if attachment.has_thumbnail else None,
    }


@blueprint.get("/downloads")
@blueprint.arguments(DownloadQuerySchema, location="query")
@blueprint.doc(security=[], responses={200: FILE_RESPONSE})
@allow_signed_out
def download_attachment(query: dict[str, Any]) -> Response:
    """Serve a signed URL while its session lasts and its user can read the message."""
    grant = decode_download_token(query["token"])
    caller = authenticate_session(grant.session_id)
    attachment = service.get_readable_attachment(grant.chat_id, caller.user_id, grant.attachment_id)
    return send_stored_file(
        attachment.get_file_key(grant.variant),
        _get_served_content_type(attachment, grant.variant),
        max_age_seconds=int(LINK_LIFETIME.total_seconds()),
        download_name=attachment.file_name,
    )


def _get_served_content_type(attachment: Attachment, variant: FileVariant) -> str:
    """Only what the server has decoded gets a type that a browser renders."""
    if variant is FileVariant.THUMBNAIL:
        return THUMBNAIL_CONTENT_TYPE
    is_decoded = attachment.kind is not AttachmentKind.FILE
    return attachment.content_type if is_decoded else GENERIC_CONTENT_TYPE
