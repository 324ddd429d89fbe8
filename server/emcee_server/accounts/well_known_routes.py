"""The files that iOS and Android fetch before they associate the app with this host."""

from typing import Any

from flask import abort
from flask_smorest import Blueprint

from emcee_server.accounts.app_association import AppAssociationSettings
from emcee_server.blueprints import allow_signed_out

blueprint = Blueprint("well_known", __name__, url_prefix="/.well-known")


@blueprint.get("/apple-app-site-association")
@blueprint.response(200)
@allow_signed_out
def get_apple_association() -> dict[str, Any]:
    """Associate the iOS app with this host. Not found until APPLE_TEAM_ID is set."""
    settings = AppAssociationSettings()
    if settings.apple_team_id is None:
        abort(404)
    app_ids = [f"{settings.apple_team_id}.{settings.application_id}"]
    components = [{"/": "/api/*", "exclude": True}, {"/": "*"}]
    return {
        "applinks": {"details": [{"appIDs": app_ids, "components": components}]},
        "webcredentials": {"apps": app_ids},
    }


@blueprint.get("/assetlinks.json")
@blueprint.response(200)
@allow_signed_out
def get_android_association() -> list[dict[str, Any]]:
    """Associate the Android app. Not found until ANDROID_CERTIFICATE_FINGERPRINTS is set."""
    settings = AppAssociationSettings()
    if not settings.android_certificate_fingerprints:
        abort(404)
    relations = [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
    ]
    target = {
        "namespace": "android_app",
        "package_name": settings.application_id,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": relations, "target": target}]
