"""No test here opens a connection: presigning is local, and an upload is intercepted before it is sent."""

from unittest.mock import Mock
from urllib.parse import urlsplit

import pytest
from botocore.awsrequest import AWSResponse
from django.core.files.base import ContentFile

from kitproof.infrastructure.s3 import create_s3_storage

CUSTOM_ENDPOINT_URL = "https://store.invalid"


def create_storage(endpoint_url, bucket_name="photos"):
    credentials = {"access_key": "test-key-id", "secret_key": "test-secret"}
    return create_s3_storage(
        credentials | {"endpoint_url": endpoint_url, "region_name": "eu-west-2", "bucket_name": bucket_name}
    )


def capture_upload_request(storage):
    send_request = Mock(return_value=AWSResponse("", 200, {}, Mock(stream=list)))
    storage.connection.meta.client.meta.events.register("before-send.s3", send_request)
    storage.save("photo.jpg", ContentFile(b"content"))
    return send_request.call_args.kwargs["request"]


@pytest.mark.parametrize(
    ("endpoint_url", "bucket_name", "expected_location"),
    [
        (None, "photos", "photos.s3.eu-west-2.amazonaws.com/photo.jpg"),
        (None, "photos.example", "s3.eu-west-2.amazonaws.com/photos.example/photo.jpg"),
        (CUSTOM_ENDPOINT_URL, "photos", "store.invalid/photos/photo.jpg"),
    ],
)
def test_url_is_signed_for_the_host_of_the_bucket(endpoint_url, bucket_name, expected_location):
    url = urlsplit(create_storage(endpoint_url, bucket_name).url("photo.jpg"))

    assert url.netloc + url.path == expected_location


def test_upload_to_a_custom_endpoint_has_no_checksum_trailer():
    request = capture_upload_request(create_storage(CUSTOM_ENDPOINT_URL))

    header_names = {name.lower() for name in request.headers}
    assert header_names & {"content-encoding", "x-amz-trailer", "x-amz-sdk-checksum-algorithm"} == set()
