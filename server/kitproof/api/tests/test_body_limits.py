import orjson
import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application


@pytest.mark.parametrize(
    ("headers", "expected_status", "expected_code"),
    [
        ({b"content-length": b"2097153"}, 413, "body_too_large"),
        ({b"content-length": b"27262977", b"content-type": b"multipart/form-data"}, 413, "body_too_large"),
        ({b"transfer-encoding": b"chunked"}, 411, "length_required"),
    ],
)
async def test_asgi_application_refuses_a_body_before_receiving_it(headers, expected_status, expected_code):
    scope = {"type": "http", "method": "POST", "path": "/media", "headers": list(headers.items())}

    communicator = ApplicationCommunicator(application, scope)

    assert (await communicator.receive_output(timeout=20))["status"] == expected_status
    assert orjson.loads((await communicator.receive_output(timeout=20))["body"])["code"] == expected_code
