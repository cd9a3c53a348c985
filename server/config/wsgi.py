import os

from django.core.wsgi import get_wsgi_application

from kitproof.api.request_queues import queue_requests

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = queue_requests(get_wsgi_application())
