import logging
from contextlib import AbstractContextManager
from dataclasses import asdict
from datetime import datetime

from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.core.errors import ConflictError
from kitproof.core.import_marker import mark_import_running
from kitproof.hr.client import HrClient
from kitproof.hr.credentials import decrypt_credentials
from kitproof.hr.csv_source import read_csv_shifts
from kitproof.hr.errors import HrReadError
from kitproof.hr.frappe_source import read_frappe_shifts
from kitproof.hr.models import HrConnection, HrSource
from kitproof.hr.plans import build_sync_plan
from kitproof.hr.results import SyncResult, describe_plan
from kitproof.hr.source_shifts import SourceShift, build_window
from kitproof.writes.transaction import Write, begin_system_write, begin_write

logger = logging.getLogger(__name__)


def preview_sync(connection: HrConnection) -> SyncResult:
    """Read the HR system and return what a sync would do. Nothing is stored."""
    now = timezone.now()
    try:
        return describe_plan(build_sync_plan(connection, read_source_shifts(connection, now), now))
    except HrReadError as error:
        return describe_failure(connection, error)


def synchronise_shifts(*, actor: User | None, connection: HrConnection) -> HrConnection:
    """Make the stored HR shifts equal the source's. A failed read changes no shift."""
    now = timezone.now()
    try:
        source_shifts = read_source_shifts(connection, now)
        with mark_import_running(connection.organisation_id), begin_sync_write(actor, connection) as write:
            return store_shifts(write, connection, source_shifts, now)
    except HrReadError as error:
        with begin_sync_write(actor, connection) as write:
            return store_result(write, connection, describe_failure(connection, error), now)


def begin_sync_write(actor: User | None, connection: HrConnection) -> AbstractContextManager[Write]:
    """`actor` is None for the scheduled sync."""
    return begin_write(actor) if actor else begin_system_write(connection.organisation_id)


def store_shifts(
    write: Write, connection: HrConnection, source_shifts: list[SourceShift], read_at: datetime
) -> HrConnection:
    plan = build_sync_plan(reload_connection(write, connection, read_at), source_shifts, read_at)
    write.create_rows(plan.creations, action="imported")
    write.delete_rows([*plan.removals, *plan.duplicates])
    write.update_rows(plan.updates)
    return store_result(write, connection, describe_plan(plan), read_at)


def read_source_shifts(connection: HrConnection, now: datetime) -> list[SourceShift]:
    client = HrClient(decrypt_credentials(connection.encrypted_credentials))
    window = build_window(now, connection.default_site.time_zone)
    if connection.source == HrSource.FRAPPE:
        return read_frappe_shifts(client, window)
    shifts = read_csv_shifts(client, connection.date_order, window.first_day)
    return [shift for shift in shifts if window.first_day <= shift.period.start_day <= window.last_day]


def describe_failure(connection: HrConnection, error: HrReadError) -> SyncResult:
    logger.warning("The HR read for organisation %s failed: %s", connection.organisation_id, error)
    return SyncResult(failure_code=error.code, failure_row=error.row_number)


def reload_connection(write: Write, connection: HrConnection, read_at: datetime) -> HrConnection:
    """Refuse a read that new credentials or a later read have made obsolete."""
    current = write.reload_row(connection)
    has_later_sync = current.last_sync_at is not None and current.last_sync_at > read_at
    if has_later_sync or current.encrypted_credentials != connection.encrypted_credentials:
        raise ConflictError("hr_sync_superseded", f"Connection {connection.id} changed during the read.")
    return current


def store_result(
    write: Write, connection: HrConnection, result: SyncResult, read_at: datetime
) -> HrConnection:
    connection = reload_connection(write, connection, read_at)
    if write.actor_id:
        write.audit_action(connection, "sync_failed" if result.failure_code else "synced")
    return write.update_row(
        connection,
        last_sync_at=read_at,
        last_success_at=connection.last_success_at if result.failure_code else read_at,
        last_result=asdict(result),
    )
