from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse
from redis import RedisError

from emcee_server.errors import RateLimitError, UnavailableError
from emcee_server.settings import get_settings

limiter = Limiter(key_func=get_remote_address)


def enforce_rate_limit(limit: str, scope: str, key: object) -> None:
    """Count one hit for `key` in `scope`, and raise past `limit`, such as "5 per 15 minutes"."""
    try:
        is_allowed = limiter.limiter.hit(parse(limit), get_settings().redis_prefix, scope, str(key))
    except RedisError as error:
        raise UnavailableError("server_busy", "The rate limit store is unavailable.") from error
    if not is_allowed:
        raise RateLimitError("rate_limited", f"The limit of {limit} for {scope} is exceeded.")


def enforce_ip_rate_limit(limit: str, scope: str) -> None:
    enforce_rate_limit(limit, scope, get_remote_address())
