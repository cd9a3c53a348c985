import os

import pytest


def configure_s3(settings):
    """Point media storage at the S3 server that .ci/run starts, or skip the test if there is none."""
    endpoint_url = os.environ.get("TEST_S3_ENDPOINT_URL") or pytest.skip("TEST_S3_ENDPOINT_URL is not set.")
    settings.S3_BUCKET = os.environ["TEST_S3_BUCKET"]
    settings.S3_PUBLIC_ENDPOINT_URL = endpoint_url
    settings.S3_OPTIONS = settings.S3_OPTIONS | {
        "endpoint_url": endpoint_url,
        "region_name": os.environ["TEST_S3_REGION"],
        "access_key": os.environ["TEST_S3_ACCESS_KEY_ID"],
        "secret_key": os.environ["TEST_S3_SECRET_ACCESS_KEY"],
    }
