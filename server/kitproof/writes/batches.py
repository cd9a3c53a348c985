from collections.abc import Callable
from typing import TypeVar

from django.db.models import QuerySet

from kitproof.core.models import TenantEntity
from kitproof.writes.transaction import Write, begin_system_write

RowType = TypeVar("RowType", bound=TenantEntity)

ROWS_PER_WRITE = 1000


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
