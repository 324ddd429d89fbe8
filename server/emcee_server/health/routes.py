from redis import Redis, RedisError
from sqlalchemy import select

from emcee_server.blueprints import allow_signed_out, create_blueprint
from emcee_server.database import db
from emcee_server.errors import UnavailableError
from emcee_server.settings import get_settings

blueprint = create_blueprint("health")


@blueprint.get("/health")
@blueprint.response(204)
@allow_signed_out
def check_health() -> None:
    """Succeeds while the process serves requests."""


@blueprint.get("/readiness")
@blueprint.response(204)
@allow_signed_out
def check_readiness() -> None:
    """Succeeds while PostgreSQL and Redis answer."""
    db.session.execute(select(1))
    try:
        with Redis.from_url(get_settings().redis_url, socket_timeout=2) as client:
            client.ping()
    except RedisError as error:
        raise UnavailableError("server_busy", "Redis is unavailable.") from error
