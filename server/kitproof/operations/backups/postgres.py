"""Advisory locks, snapshots and dumps, none of which the ORM can express."""

import subprocess
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from os import environ
from tempfile import TemporaryFile
from zlib import crc32

from django.db import connection, transaction
from psycopg.conninfo import make_conninfo

from kitproof.operations.backups.errors import BackupError, BackupInProgressError

BACKUP_LOCK_ID = crc32(b"kitproof.backup")


@contextmanager
def hold_backup_lock() -> Iterator[None]:
    """PostgreSQL releases an advisory lock when the process that holds it dies."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(%s)", [BACKUP_LOCK_ID])
        if not cursor.fetchone()[0]:
            raise BackupInProgressError("Another backup is in progress.")
        try:
            # If the worker's machine disappears, PostgreSQL notices within a minute instead of two hours.
            cursor.execute(
                "SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 10; SET tcp_keepalives_count = 3"
            )
            yield
        finally:
            cursor.execute("SELECT pg_advisory_unlock(%s)", [BACKUP_LOCK_ID])


def try_backup_lock_in_transaction() -> bool:
    """Take the backup lock until the current transaction ends. Return False if a backup holds it."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_xact_lock(%s)", [BACKUP_LOCK_ID])
        return bool(cursor.fetchone()[0])


@contextmanager
def export_snapshot() -> Iterator[str]:
    """Yield a snapshot id with which pg_dump reads the same rows as the queries in this block."""
    with transaction.atomic(durable=True), connection.cursor() as cursor:
        cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        cursor.execute("SET LOCAL idle_in_transaction_session_timeout = 0")
        cursor.execute("SELECT pg_export_snapshot()")
        yield cursor.fetchone()[0]


def start_dump(snapshot_id: str) -> AbstractContextManager[subprocess.Popen[bytes]]:
    return start_client(["pg_dump", "--format=custom", "--compress=1", f"--snapshot={snapshot_id}"])


def start_restore() -> AbstractContextManager[subprocess.Popen[bytes]]:
    return start_client(["pg_restore", "--single-transaction", "--no-owner", "--no-acl", "--no-comments"])


@contextmanager
def start_client(command: list[str]) -> Iterator[subprocess.Popen[bytes]]:
    """Run a PostgreSQL client program on DATABASE_URL, and raise its error output if it fails."""
    parameters = {
        name: value
        for name, value in connection.get_connection_params().items()
        if isinstance(value, str | int)
    }
    # Other users of the machine can read a command line, but not the environment.
    password_variable = {"PGPASSWORD": str(parameters.pop("password"))} if "password" in parameters else {}
    with TemporaryFile("w+") as error_output:
        process = subprocess.Popen(  # noqa: S603
            [*command, "--no-password", f"--dbname={make_conninfo('', **parameters)}"],
            env=environ | password_variable,
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
            stderr=error_output,
        )
        try:
            with process:
                yield process
        finally:
            # If the program exits early, the caller's block raises BrokenPipeError. This error replaces it.
            if process.returncode > 0:
                error_output.seek(0)
                raise BackupError(f"{command[0]} failed: {error_output.read().strip()}")
    if process.returncode < 0:
        raise BackupError(f"{command[0]} was ended by signal {-process.returncode}.")
