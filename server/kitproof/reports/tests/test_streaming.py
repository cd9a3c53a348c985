from unittest.mock import Mock

import pytest
from django.db.models import Func, IntegerField

from kitproof.accounts.models import Site
from kitproof.reports.streaming import UnbufferedResponse, copy_as_csv


def test_closing_the_stream_cancels_the_query(transactional_db, tenant):
    numbers = Func(1, 2_000_000_000, function="generate_series", output_field=IntegerField())
    chunks = copy_as_csv(Site.unscoped.values_list(numbers))
    next(chunks)

    chunks.close()

    assert Site.unscoped.count() == 1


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
