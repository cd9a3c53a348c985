from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

Item = TypeVar("Item")


def split_into_batches(items: Iterable[Item], batch_size: int) -> Iterator[list[Item]]:
    """Consume `items` one batch at a time, like `itertools.batched` of Python 3.12."""
    remaining_items = iter(items)
    while batch := list(islice(remaining_items, batch_size)):
        yield batch
