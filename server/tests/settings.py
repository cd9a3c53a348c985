import os
from pathlib import Path
from uuid import uuid4

import environ

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[2]
for file_name in (".env", ".env.example"):
    environ.Env.read_env(REPOSITORY_DIRECTORY / file_name)
os.environ.update(
    SECRET_KEY="test-" * 12,
    PUBLIC_URL="http://testserver",
    REDIS_KEY_PREFIX=f"test-{uuid4().hex}",
    ALLOW_ORGANISATION_SIGNUP="false",
    S3_BUCKET="",
    BACKUP_PUBLIC_KEYS="",
    BACKUP_DIRECTORY="",
    BACKUP_S3_BUCKET="",
    AWS_EC2_METADATA_DISABLED="true",
)

from config.settings import *  # noqa: E402, F403

DATABASES["default"]["TEST"] = {"CHARSET": "UTF8", "TEMPLATE": "template0"}  # noqa: F405
SECURE_SSL_REDIRECT = False
# The factories submit an inspection at the instant of its start.
MIN_SECONDS_PER_PASSED_ITEM = 0
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
RATE_LIMITS = dict.fromkeys(RATE_LIMITS, "1000000/minute")  # noqa: F405
