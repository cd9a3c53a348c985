import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from kitproof.accounts.models import PasswordLink
from kitproof.accounts.tasks import send_password_link


class Mailbox:
    """The handler of a real SMTP server."""

    def __init__(self):
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def collect_messages(self):
        """Run the delivery task of every link, as a worker would, and return all received messages."""
        for link in PasswordLink.objects.order_by("next_attempt_at"):
            send_password_link(str(link.id))
        return self.messages


@pytest.fixture
def mailbox(settings, unused_tcp_port):
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=unused_tcp_port, ready_timeout=60)
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = controller.hostname, controller.port
    settings.EMAIL_HOST_USER = ""
    settings.EMAIL_USE_TLS = settings.EMAIL_USE_SSL = False
    controller.start()
    yield controller.handler
    controller.stop()


@pytest.fixture
def unavailable_redis(settings):
    """Point REDIS_URL at a port that is bound but not listening."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{bound_socket.getsockname()[1]}"
        yield
