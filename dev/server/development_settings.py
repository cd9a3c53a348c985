"""The production settings, changed for plain HTTP, the browser preview and the demo data."""

from config import settings as production_settings
from config.settings import *  # noqa: F403

SECURE_SSL_REDIRECT = False
# A phone or emulator reaches this machine under its own address.
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = [*production_settings.INSTALLED_APPS, "corsheaders", "demo"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production_settings.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]

# Plain text with complete tracebacks, and no line per request.
LOGGING = production_settings.LOGGING | {
    "handlers": {"stderr": {"class": "logging.StreamHandler", "level": "WARNING"}}
}

# Every end-to-end test registers an organisation and signs in from the same IP address.
RATE_LIMITS = production_settings.RATE_LIMITS | {
    "registration_per_address": "10000/minute",
    "sign_in_per_address": "10000/minute",
}
