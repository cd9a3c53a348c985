"""Usage: gunicorn --config python:config.gunicorn"""

import gc
import sys
from importlib import import_module

from config.logs import LOGGING

wsgi_app = "config.wsgi"
worker_class = "gthread"
# The most requests that one process holds. They run on the few threads of `kitproof.api.request_queues`.
threads = 400
# With a temporary file for each thread, this stays under the usual limit of 1,024 open files.
worker_connections = 500
logconfig_dict = LOGGING
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    # Imports every view before the first request, and excludes those objects from garbage collection.
    import_module("config.urls")
    gc.freeze()
    # At the default of 700, collection takes a quarter of a large import's time.
    gc.set_threshold(10_000)
    # After each query a thread waits this long for one that is computing, such as a PDF. The default is 5 ms.
    sys.setswitchinterval(0.0005)
