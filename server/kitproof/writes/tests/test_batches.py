import pytest
from django.db import connection

from kitproof.writes.batches import begin_bulk_write


def count_advisory_locks():
    with connection.cursor() as cursor:
        cursor.execute("SELECT count(*) FROM pg_locks WHERE locktype = 'advisory' AND pid = pg_backend_pid()")
        return cursor.fetchone()[0]


@pytest.mark.parametrize(("row_count", "expected_lock_count"), [(99, 0), (100, 1)])
def test_only_a_large_write_holds_the_import_marker(tenant, row_count, expected_lock_count):
    with begin_bulk_write(tenant.admin, row_count=row_count):
        assert count_advisory_locks() == expected_lock_count
