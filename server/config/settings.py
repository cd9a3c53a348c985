"""Production settings. Every variable is documented in docs/deployment.md."""

import ssl
from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

from config import logs

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

MIN_SECRET_KEY_LENGTH = 50
SECRET_KEY: str = env.str("SECRET_KEY", default="")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(
        f"SECRET_KEY must be set to at least {MIN_SECRET_KEY_LENGTH} random characters."
    )

PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[env.url("PUBLIC_URL").hostname])
ALLOW_ORGANISATION_SIGNUP: bool = env.bool("ALLOW_ORGANISATION_SIGNUP", default=False)
REQUIRE_SETUP_CODE = True
HR_ALLOWED_HOSTS: list[str] = env.list("HR_ALLOWED_HOSTS", default=[])

# Lowest layer first. .importlinter lists the layers and enforces them.
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "django_filters",
    "drf_spectacular",
    "kitproof.core",
    "kitproof.audit_chain",
    "kitproof.sync",
    "kitproof.writes",
    "kitproof.accounts",
    "kitproof.api_keys",
    "kitproof.realtime",
    "kitproof.media",
    "kitproof.notifications",
    "kitproof.verification",
    "kitproof.checklists",
    "kitproof.assets",
    "kitproof.assignments",
    "kitproof.inspections",
    "kitproof.issues",
    "kitproof.qualifications",
    "kitproof.loans",
    "kitproof.certificates",
    "kitproof.annotations",
    "kitproof.shifts",
    "kitproof.inventory",
    "kitproof.labels",
    "kitproof.recognition",
    "kitproof.assessment",
    "kitproof.expiries",
    "kitproof.workflows",
    "kitproof.imports",
    "kitproof.hr",
    "kitproof.analytics",
    "kitproof.audit_trail",
    "kitproof.reports",
    "kitproof.privacy",
    "kitproof.weekly_summary",
    "kitproof.operations",
]

MIDDLEWARE = [
    "kitproof.api.middleware.log_requests",
    "kitproof.api.middleware.forbid_caching",
    "django.middleware.security.SecurityMiddleware",
    "kitproof.api.middleware.limit_body_size",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

LOGGING = logs.LOGGING

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

LANGUAGE_CODE = "en-gb"
TIME_ZONE = "UTC"
USE_I18N = False

# TLS ends at a reverse proxy, which must set X-Forwarded-Proto.
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 5)
if pool_size := env.int("DATABASE_POOL_SIZE", default=10):
    DATABASES["default"]["OPTIONS"]["pool"] = {"min_size": 1, "max_size": pool_size, "timeout": 20}
else:
    # Only config/gunicorn.py selects this. Under ASGI, persistent connections leak.
    DATABASES["default"]["CONN_MAX_AGE"] = 600
# On large tables the planner's estimates trigger JIT compilation, which takes longer than the query.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c jit=off")
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL: str = env.str("REDIS_URL")
# Deployments that share a Redis server are separated by their database name.
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default=DATABASES["default"]["NAME"])
REDIS_TIMEOUT_SECONDS = 1

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": REDIS_KEY_PREFIX},
    }
}

CELERY_BROKER_URL = REDIS_URL
# Unlike the other Redis clients, Celery accepts any certificate by default.
CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED} if REDIS_URL.startswith("rediss://") else False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS: list[dict[str, Any]] = [
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["name", "email"]},
    },
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

# The per-address limits leave room for a whole site's staff behind one IP address.
RATE_LIMITS: dict[str, str] = {
    name: env.str(f"RATE_LIMIT_{name.upper()}", default=default_limit)
    for name, default_limit in {
        "requests_per_user": "3000/minute",
        "requests_per_api_key": "60/minute",
        "sign_in_per_account": "10/15 minutes",
        "sign_in_per_address": "1000/5 minutes",
        "reset_per_account": "5/hour",
        "reset_per_address": "400/hour",
        "registration_per_account": "20/hour",
        "registration_per_address": "50/hour",
        "password_change_per_account": "10/15 minutes",
        "invitation_per_account": "5/hour",
        "label_page_per_address": "120/minute",
    }.items()
}

# Set for individual gunicorn pools in deploy/pools. None means no limit.
ORGANISATION_CONCURRENCY: int | None = env.int("ORGANISATION_CONCURRENCY", default=None)
ORGANISATION_CONCURRENCY_DURING_IMPORT: int | None = env.int(
    "ORGANISATION_CONCURRENCY_DURING_IMPORT", default=None
)

# A faster inspection is flagged for review. 0 flags none.
MIN_SECONDS_PER_PASSED_ITEM: float = env.float("MIN_SECONDS_PER_PASSED_ITEM", default=2)

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(seconds=env.int("ACCESS_TOKEN_SECONDS", default=15 * 60)),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Kitproof <no-reply@{env.url('PUBLIC_URL').hostname}>")

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))
S3_BUCKET: str = env.str("S3_BUCKET", default="")
S3_SERVER_SIDE_ENCRYPTION: str = env.str("S3_SERVER_SIDE_ENCRYPTION", default="AES256")
S3_OPTIONS: dict[str, Any] = {
    "endpoint_url": env.str("S3_ENDPOINT_URL", default=env.str("AWS_ENDPOINT_URL", default=None)),
    "region_name": env.str("S3_REGION", default=None),
    "access_key": env.str("S3_ACCESS_KEY_ID", default=None),
    "secret_key": env.str("S3_SECRET_ACCESS_KEY", default=None),
}
S3_PUBLIC_ENDPOINT_URL: str | None = env.str("S3_PUBLIC_ENDPOINT_URL", default=S3_OPTIONS["endpoint_url"])

BACKUP_PUBLIC_KEYS: list[str] = env.list("BACKUP_PUBLIC_KEYS", default=[])
BACKUP_RETENTION_DAYS: int = env.int("BACKUP_RETENTION_DAYS", default=30)
BACKUP_VERIFIED_FILE_COUNT: int = env.int("BACKUP_VERIFIED_FILE_COUNT", default=20_000)
BACKUP_DIRECTORY: str = env.str("BACKUP_DIRECTORY", default="")
BACKUP_S3_BUCKET: str = env.str("BACKUP_S3_BUCKET", default="")
BACKUP_S3_OPTIONS: dict[str, Any] = S3_OPTIONS | {
    "location": env.str("BACKUP_S3_PREFIX", default="backups"),
    "endpoint_url": env.str("BACKUP_S3_ENDPOINT_URL", default=S3_OPTIONS["endpoint_url"]),
    "region_name": env.str("BACKUP_S3_REGION", default=S3_OPTIONS["region_name"]),
    "access_key": env.str("BACKUP_S3_ACCESS_KEY_ID", default=S3_OPTIONS["access_key"]),
    "secret_key": env.str("BACKUP_S3_SECRET_ACCESS_KEY", default=S3_OPTIONS["secret_key"]),
}
if BACKUP_PUBLIC_KEYS and not (BACKUP_S3_BUCKET or BACKUP_DIRECTORY):
    raise ImproperlyConfigured("BACKUP_PUBLIC_KEYS needs BACKUP_S3_BUCKET or BACKUP_DIRECTORY.")

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["kitproof.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["kitproof.api.permissions.HasMinimumRole"],
    "DEFAULT_THROTTLE_CLASSES": ["kitproof.accounts.rate_limits.UserRequestThrottle"],
    "DEFAULT_PARSER_CLASSES": ["kitproof.api.json_format.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["kitproof.api.json_format.JsonRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "kitproof.api.pagination.ForwardCursorPagination",
    "DEFAULT_SCHEMA_CLASS": "kitproof.api.schema.ErrorDocumentingSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "kitproof.api.error_responses.handle_api_exception",
    "NON_FIELD_ERRORS_KEY": "body",
    "URL_FORMAT_OVERRIDE": None,
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Kitproof API",
    "VERSION": "1.2.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "DEFAULT_QUERY_MANAGER": "_default_manager",
    "SCHEMA_PATH_PREFIX": "/",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline, because several entities have a different `status` or `kind`.
    "POSTPROCESSING_HOOKS": [],
}
