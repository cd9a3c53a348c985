import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# The app registry must be loaded before the consumer imports models.
http_application = get_asgi_application()

from kitproof.api.middleware import limit_asgi_body_size  # noqa: E402
from kitproof.realtime.consumers import EventConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": limit_asgi_body_size(http_application),
        "websocket": URLRouter([path("ws", EventConsumer.as_asgi())]),  # type: ignore[list-item, arg-type]
    }
)
