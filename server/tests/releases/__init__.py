"""Loads what each released version stored. README.md describes the files."""

import gzip
import json
import shutil
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import time_machine
from django.core.management import call_command
from django.db import connection, transaction

RELEASES_DIRECTORY = Path(__file__).parent
VERSIONS = ["1.0.0", "1.1.0"]
DUMPED_AT = "2027-01-08T09:01:00Z"


@dataclass(frozen=True)
class Release:
    """The values that a version had returned to `admin_email` when its database was dumped."""

    version: str
    admin_email: str
    head_hashes_by_admin_email: dict[str, str]
    invitation_token: str
    record_counts: dict[str, int]
    refresh_token: str
    sync_cursor: str


def read_release(version):
    return Release(version=version, **json.loads((RELEASES_DIRECTORY / f"{version}.json").read_text()))


def load_dump(version):
    """Replace the schema with the dump. The caller's transaction must roll that back."""
    with connection.cursor() as cursor:
        cursor.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        cursor.execute(gzip.decompress((RELEASES_DIRECTORY / f"{version}.sql.gz").read_bytes()).decode())


def apply_migrations():
    """Here all migrations share a transaction, in which a deferred constraint would block ALTER TABLE."""
    with connection.cursor() as cursor, time_machine.travel(DUMPED_AT):
        cursor.execute("SET CONSTRAINTS ALL IMMEDIATE")
        call_command("migrate", verbosity=0)
        cursor.execute("SET CONSTRAINTS ALL DEFERRED")


@contextmanager
def open_upgraded_database(version):
    """Load and migrate the dump of `version`, and roll both back when the block exits."""
    with transaction.atomic():
        load_dump(version)
        apply_migrations()
        yield read_release(version)
        transaction.set_rollback(True)


def extract_media(version, output_directory):
    shutil.unpack_archive(RELEASES_DIRECTORY / f"{version}-media.tar.gz", output_directory)


def extract_backup(version, output_directory):
    """Return the path of the file that holds the backup's private key."""
    shutil.unpack_archive(RELEASES_DIRECTORY / f"{version}-backup.tar.gz", output_directory)
    return RELEASES_DIRECTORY / f"{version}-backup-key.txt"
