"""Media is stored in S3 when S3_BUCKET is set, otherwise in MEDIA_ROOT. Both give expiring URLs."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import cache
from pathlib import Path
from tempfile import TemporaryFile
from typing import Any, NamedTuple

from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from django.conf import settings
from django.core import signing
from django.core.files.storage import FileSystemStorage, Storage
from django.urls import reverse
from rest_framework import status

from kitproof.core.errors import ForbiddenError, RequestError
from kitproof.infrastructure.s3 import create_s3_storage

URL_LIFETIME = timedelta(minutes=10)
SIGNING_SALT = "kitproof.media.url"
STORAGE_ERRORS = (OSError, BotoCoreError, ClientError)
PROBE_CONFIG = Config(connect_timeout=2, read_timeout=2, retries={"total_max_attempts": 1})

logger = logging.getLogger(__name__)


class SignedFile(NamedTuple):
    storage_name: str
    # The Content-Disposition header, or blank for none.
    disposition: str


class StorageUnavailableError(RequestError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except STORAGE_ERRORS as error:
        logger.exception("A storage operation failed.")
        raise StorageUnavailableError("service_unavailable", "The file storage is unavailable.") from error


@cache
def get_s3_storage(bucket_name: str, endpoint_url: str | None) -> Storage:
    options = settings.S3_OPTIONS | {"bucket_name": bucket_name, "endpoint_url": endpoint_url}
    if settings.S3_SERVER_SIDE_ENCRYPTION:
        options["object_parameters"] = {"ServerSideEncryption": settings.S3_SERVER_SIDE_ENCRYPTION}
    storage: Storage = create_s3_storage(options | {"querystring_expire": int(URL_LIFETIME.total_seconds())})
    return storage


def get_media_storage() -> Storage:
    if settings.S3_BUCKET:
        return get_s3_storage(settings.S3_BUCKET, settings.S3_OPTIONS["endpoint_url"])
    return FileSystemStorage(settings.MEDIA_ROOT)


@cache
def get_s3_probe_client(endpoint_url: str | None) -> Any:
    options = settings.S3_OPTIONS | {"endpoint_url": endpoint_url}
    return create_s3_storage(options, PROBE_CONFIG).connection.meta.client


def is_media_storage_available() -> bool:
    try:
        if settings.S3_BUCKET:
            get_s3_probe_client(settings.S3_OPTIONS["endpoint_url"]).head_bucket(Bucket=settings.S3_BUCKET)
        else:
            Path(settings.MEDIA_ROOT).mkdir(parents=True, exist_ok=True)
            with TemporaryFile(dir=settings.MEDIA_ROOT, buffering=0) as probe_file:
                probe_file.write(b"probe")
    except STORAGE_ERRORS:
        return False
    return True


def sign_media_url(storage_name: str, *, is_download: bool = False) -> str:
    """Return a URL that is valid for URL_LIFETIME. For local storage it is relative to this server."""
    disposition = f'attachment; filename="kitproof-{Path(storage_name).name}"' if is_download else ""
    if settings.S3_BUCKET:
        # The signature covers the host, so it must be made for the endpoint that phones use.
        storage: Any = get_s3_storage(settings.S3_BUCKET, settings.S3_PUBLIC_ENDPOINT_URL)
        parameters = {"ResponseCacheControl": "no-store"}
        if is_download:
            parameters["ResponseContentDisposition"] = disposition
        return str(storage.url(storage_name, parameters))
    token = signing.dumps(SignedFile(storage_name, disposition), salt=SIGNING_SALT)
    return reverse("media-file", args=[token])


def verify_url_token(token: str) -> SignedFile:
    """Return the content of the token of a local media URL."""
    try:
        return SignedFile(*signing.loads(token, salt=SIGNING_SALT, max_age=URL_LIFETIME))
    except signing.BadSignature as error:
        raise ForbiddenError("media_url_invalid", "The URL's signature is invalid or has expired.") from error
