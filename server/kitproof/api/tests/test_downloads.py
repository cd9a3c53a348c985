from unittest.mock import Mock

import pytest

from kitproof.api.downloads import UnbufferedResponse


async def test_asgi_reads_one_chunk_at_a_time():
    chunks = iter([b"first", b"second"])

    first_chunk = await anext(aiter(UnbufferedResponse(chunks)))

    assert (first_chunk, list(chunks)) == (b"first", [b"second"])


async def test_failure_under_asgi_propagates_and_closes_the_response():
    def generate_chunks():
        yield b"first"
        raise ConnectionError

    response = UnbufferedResponse(generate_chunks())
    response.close = Mock()

    with pytest.raises(ConnectionError):
        [chunk async for chunk in response]
    response.close.assert_called_once()
