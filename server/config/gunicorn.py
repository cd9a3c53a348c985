"""Usage: gunicorn --config python:config.gunicorn

These defaults suit one pool that serves every route. Each file in deploy/pools overrides them.
"""

from importlib import import_module

from config.logs import LOGGING

wsgi_app = "config.wsgi"
worker_class = "gthread"
threads = 8
# The thread count bounds the database connections, so each thread keeps its own. If PostgreSQL is down,
# a request then fails at once, where a connection pool would hold its thread until the pool's timeout.
raw_env = ["DATABASE_POOL_SIZE=0"]
preload_app = True
logconfig_dict = LOGGING
control_socket_disable = True


def on_starting(arbiter: object) -> None:
    """Import the views before the workers are forked, so that no first request waits for them."""
    import_module("config.urls")
