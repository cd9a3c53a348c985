"""The production settings, changed for plain HTTP, the browser preview and the demo data."""

from pathlib import Path

from corsheaders.defaults import default_headers
from pyrage import x25519

from config import settings as production_settings
from config.settings import *  # noqa: F403

REQUIRE_SETUP_CODE = False
SECURE_SSL_REDIRECT = False
# A phone or emulator reaches this machine under its own address.
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = [*production_settings.INSTALLED_APPS, "corsheaders", "demo"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production_settings.MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_ALLOW_HEADERS = [*default_headers, "x-unlock-method"]

# Plain text with complete tracebacks, and no line per request.
LOGGING = production_settings.LOGGING | {
    "handlers": {"stderr": {"class": "logging.StreamHandler", "level": "WARNING"}}
}

# Every end-to-end test registers an organisation and signs in from the same IP address.
RATE_LIMITS = production_settings.RATE_LIMITS | {
    "registration_per_address": "10000/minute",
    "sign_in_per_address": "10000/minute",
}

BACKUP_DIRECTORY = str(Path(production_settings.MEDIA_ROOT).with_name("backups"))
backup_key_path = Path(BACKUP_DIRECTORY).with_name("backup-key.txt")
if not backup_key_path.exists():
    backup_key_path.parent.mkdir(parents=True, exist_ok=True)
    backup_key_path.write_text(str(x25519.Identity.generate()))
BACKUP_PUBLIC_KEYS = [str(x25519.Identity.from_str(backup_key_path.read_text()).to_public())]
