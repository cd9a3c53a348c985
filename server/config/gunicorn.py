"""Usage: gunicorn --config python:config.gunicorn"""

from config.logs import LOGGING

wsgi_app = "config.wsgi"
worker_class = "gthread"
# At most DATABASE_POOL_SIZE, so that no request waits for a connection.
threads = 8
logconfig_dict = LOGGING
control_socket_disable = True
