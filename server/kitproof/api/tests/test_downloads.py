from contextlib import suppress
from unittest.mock import Mock

import pytest

from kitproof.api.downloads import UnbufferedResponse


def generate_chunk_and_fail():
    yield b"first"
    raise ConnectionError


async def test_asgi_reads_one_chunk_at_a_time():
    chunks = iter([b"first", b"second"])

    first_chunk = await anext(aiter(UnbufferedResponse(chunks)))

    assert (first_chunk, list(chunks)) == (b"first", [b"second"])


async def test_failure_under_asgi_propagates():
    with pytest.raises(ConnectionError):
        [chunk async for chunk in UnbufferedResponse(generate_chunk_and_fail())]


async def test_failure_under_asgi_closes_the_response():
    response = UnbufferedResponse(generate_chunk_and_fail())
    response.close = Mock()

    with suppress(ConnectionError):
        [chunk async for chunk in response]

    response.close.assert_called_once()
