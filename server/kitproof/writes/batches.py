from collections.abc import Callable, Iterator
from contextlib import contextmanager, nullcontext
from typing import TYPE_CHECKING, TypeVar

from django.db.models import QuerySet

from kitproof.core.import_marker import mark_import_running
from kitproof.core.models import TenantEntity
from kitproof.writes.transaction import Write, begin_system_write, begin_write

if TYPE_CHECKING:
    from kitproof.accounts.models import User

RowType = TypeVar("RowType", bound=TenantEntity)

ROWS_PER_WRITE = 1000
MIN_MARKED_ROW_COUNT = 100


@contextmanager
def begin_bulk_write(actor: "User", *, row_count: int) -> Iterator[Write]:
    """Like `begin_write`. From MIN_MARKED_ROW_COUNT rows, waiting writes are limited as for an import."""
    is_marked = row_count >= MIN_MARKED_ROW_COUNT
    marker = mark_import_running(actor.organisation_id) if is_marked else nullcontext()
    with marker, begin_write(actor) as write:
        yield write


def process_in_batches(
    rows: QuerySet[RowType], process_batch: Callable[[Write, list[RowType]], None]
) -> None:
    """Pass `rows`, of any organisations, to `process_batch`, which must make them stop matching `rows`.

    Each batch is read under its organisation's lock, so concurrent workers never process a row twice.
    """
    for organisation_id in rows.order_by().values_list("organisation_id", flat=True).distinct():
        has_more = True
        while has_more:
            with begin_system_write(organisation_id) as write:
                batch = list(rows.filter(organisation_id=organisation_id)[:ROWS_PER_WRITE])
                process_batch(write, batch)
            has_more = len(batch) == ROWS_PER_WRITE
