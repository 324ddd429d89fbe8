from uuid import UUID

from flask import Response

from emcee_server.account_data import avatars
from emcee_server.accounts.authentication import get_current_user_id
from emcee_server.accounts.models import User
from emcee_server.accounts.schemas import AccountSchema
from emcee_server.attachments.images import THUMBNAIL_CONTENT_TYPE, render_square_thumbnail
from emcee_server.attachments.threads import run_in_thread
from emcee_server.attachments.transfer import (
    BINARY_BODY,
    FILE_RESPONSE,
    receive_upload,
    send_stored_file,
)
from emcee_server.blueprints import allow_signed_out, create_blueprint
from emcee_server.rate_limits import enforce_rate_limit

CACHE_MAX_AGE_SECONDS = 7 * 24 * 60 * 60

blueprint = create_blueprint("avatars")


@blueprint.put("/me/avatar")
@blueprint.doc(requestBody=BINARY_BODY)
@blueprint.response(200, AccountSchema)
def upload_avatar() -> User:
    """Replace the caller's profile photo with the centre of the uploaded picture."""
    user_id = get_current_user_id()
    enforce_rate_limit("20 per hour", "avatar uploads", str(user_id))
    with receive_upload() as path:
        content = run_in_thread(render_square_thumbnail, path, avatars.AVATAR_SIDE_PIXELS)
    return avatars.replace_avatar(user_id, content)


@blueprint.delete("/me/avatar")
@blueprint.response(200, AccountSchema)
def remove_avatar() -> User:
    """Remove the caller's profile photo."""
    return avatars.remove_avatar(get_current_user_id())


@blueprint.get("/avatars/<uuid:user_id>/<uuid:avatar_id>")
@blueprint.doc(security=[], responses={200: FILE_RESPONSE})
@allow_signed_out
def download_avatar(user_id: UUID, avatar_id: UUID) -> Response:
    """Serve a current `avatarUrl`. An image element cannot send a bearer token."""
    key = avatars.get_current_file_key(user_id, avatar_id)
    return send_stored_file(key, THUMBNAIL_CONTENT_TYPE, max_age_seconds=CACHE_MAX_AGE_SECONDS)
