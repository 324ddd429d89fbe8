from typing import Any

from emcee_server.accounts.schemas import LegalLinksSchema
from emcee_server.blueprints import allow_signed_out, create_blueprint
from emcee_server.settings import get_settings

blueprint = create_blueprint("legal")


@blueprint.get("/legal-links")
@blueprint.response(200, LegalLinksSchema)
@allow_signed_out
def get_legal_links() -> dict[str, Any]:
    """Return the addresses of the operator's terms and privacy policy, or null for an unset one."""
    settings = get_settings()
    return {"terms_url": settings.terms_url, "privacy_policy_url": settings.privacy_policy_url}
