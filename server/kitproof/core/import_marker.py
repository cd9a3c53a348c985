"""Tells other processes that an import holds, or waits for, an organisation's write lock.

An HR sync, and an edit that can change thousands of assets, count as imports.
The marker is a PostgreSQL advisory lock, which ends with its transaction even if the process is killed.
The ORM cannot express advisory locks.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import connection, transaction


@contextmanager
def mark_import_running(organisation_id: UUID) -> Iterator[None]:
    """Enter this block before `begin_write`."""
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(%s)", [compute_lock_key(organisation_id)])
        yield


def is_import_running(organisation_id: UUID) -> bool:
    """Call this outside a transaction, so that the shared lock is released at once."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_xact_lock_shared(%s)", [compute_lock_key(organisation_id)])
        [is_lock_acquired] = cursor.fetchone()
    return not is_lock_acquired


def compute_lock_key(organisation_id: UUID) -> int:
    """The key of an advisory lock is a signed 64-bit integer."""
    return int.from_bytes(organisation_id.bytes[:8], signed=True)
