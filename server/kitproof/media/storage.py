"""Media is stored in S3 when S3_BUCKET is set, otherwise in MEDIA_ROOT. Both give expiring URLs."""

from datetime import timedelta
from functools import cache

from django.conf import settings
from django.core import signing
from django.core.files.storage import FileSystemStorage, Storage
from django.urls import reverse
from storages.backends.s3 import S3Storage

from kitproof.core.errors import ForbiddenError

URL_LIFETIME = timedelta(minutes=10)
SIGNING_SALT = "kitproof.media.url"


@cache
def get_s3_storage(bucket_name: str, endpoint_url: str | None) -> Storage:
    options = settings.S3_OPTIONS | {"bucket_name": bucket_name, "endpoint_url": endpoint_url}
    if settings.S3_SERVER_SIDE_ENCRYPTION:
        options["object_parameters"] = {"ServerSideEncryption": settings.S3_SERVER_SIDE_ENCRYPTION}
    storage: Storage = S3Storage(**options, querystring_expire=int(URL_LIFETIME.total_seconds()))
    return storage


def get_media_storage() -> Storage:
    if settings.S3_BUCKET:
        return get_s3_storage(settings.S3_BUCKET, settings.S3_OPTIONS["endpoint_url"])
    return FileSystemStorage(settings.MEDIA_ROOT)


def sign_media_url(storage_name: str) -> str:
    """Return a URL that is valid for URL_LIFETIME. For local storage it is relative to this server."""
    if settings.S3_BUCKET:
        # The signature covers the host, so it must be made for the endpoint that phones use.
        return get_s3_storage(settings.S3_BUCKET, settings.S3_PUBLIC_ENDPOINT_URL).url(storage_name)
    return reverse("media-file", args=[signing.dumps(storage_name, salt=SIGNING_SALT)])


def verify_url_token(token: str) -> str:
    """Return the storage name in the token of a local media URL."""
    try:
        return str(signing.loads(token, salt=SIGNING_SALT, max_age=URL_LIFETIME))
    except signing.BadSignature as error:
        raise ForbiddenError("media_url_invalid", "The URL's signature is invalid or has expired.") from error
