import gc

import gevent

# Each socket event starts a greenlet, and by default gevent records its stack for debugging.
gevent.config.track_greenlet_tree = False

# The gevent worker patches the standard library before it imports the application. With
# `preload_app`, psycopg would be imported first and each query would block the whole process.
worker_class = "gevent"
# Counts open WebSockets too.
worker_connections = 10_000
# Open WebSockets never finish by themselves, and clients reconnect.
graceful_timeout = 5
# Longer than a proxy keeps an idle connection (Caddy: 120 s). Otherwise it can send a request on a
# connection that gunicorn is closing, and that request fails.
keepalive = 130
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    # Otherwise each full garbage collection pauses every request to visit the imported modules.
    gc.freeze()
