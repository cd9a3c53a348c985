from typing import Any

from botocore.config import Config
from storages.backends.s3 import S3Storage

# With any other addressing style, boto3 presigns URLs for the global host in place of the region's.
AWS_CONFIG = Config(signature_version="s3v4", s3={"addressing_style": "virtual"})
# By default boto3 appends a checksum to each upload in `aws-chunked` encoding. Some S3-compatible
# servers refuse that encoding, and others store it as part of the file.
CUSTOM_ENDPOINT_CONFIG = Config(
    signature_version="s3v4",
    s3={"addressing_style": "path"},
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


def create_s3_storage(options: dict[str, Any], extra_config: Config | None = None) -> S3Storage:
    """Return an `S3Storage` with `options`, whose client is configured for their `endpoint_url`."""
    config = CUSTOM_ENDPOINT_CONFIG if options["endpoint_url"] else AWS_CONFIG
    return S3Storage(**options, client_config=config.merge(extra_config) if extra_config else config)
