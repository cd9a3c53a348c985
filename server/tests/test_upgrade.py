"""A database written by version 1.0.0, and the tokens issued with it, work after the later migrations.

The dump is `pg_dump --inserts` output without its session settings. Never regenerate it.
"""

import gzip
from pathlib import Path

import orjson
import pytest
from django.core.management import call_command
from django.db import connection

from config import settings as production_settings
from kitproof.accounts.models import User
from kitproof.accounts.tests.requests import post_login
from kitproof.hr.credentials import Credentials, decrypt_credentials
from kitproof.hr.models import HrConnection
from tests.tenant import create_client

DUMP_PATH = Path(__file__).parent / "releases" / "1.0.0.sql.gz"
DUMPED_AT = "2027-01-08T09:01:00Z"
ADMIN_EMAIL = "user0@example.com"
ADMIN_PASSWORD = "correct-horse-battery"
ADMIN_REFRESH_TOKEN = (
    "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJ0b2tlbl90eXBlIjoicmVmcmVzaCIsImV4cCI6MTgwNzE3NDgwNSwiaWF0Ijo"
    "xNzk5Mzk4ODA1LCJqdGkiOiI2YWQ0ZjdmMWQ0NWY0YmI0YTdiNzQ5YzUxNGRmMmNiMSIsInVzZXJfaWQiOiI0NTYxZjU5OS01MGJ"
    "kLTRiOTMtYjJhNS1mNDBlYTU3NWNmMGUiLCJzaWQiOiIyM2ZjMGVlOC0yMTFlLTRiNmYtYTE4Zi0zMWZjNWE5MzViNjIiLCJnZW4"
    "iOjB9.ttRezs_OuJWOHGK57UHEi6cgxTh1wuj2sMEglGknlwI"
)
ADMIN_SYNC_CURSOR = (
    "eyJzY29wZSI6ImZkYWFkMzBiMDEzMTk4YzkiLCJ2ZXJzaW9uIjo0MSwic25hcHNob3RfZW50aXR5IjpudWxsLCJzbmFwc2hvdF9s"
    "YXN0X2lkIjpudWxsfQ:-Y0jYpxLu87Dsr_aJ9BY62eUVeg1OIJI4j_Mj5NDOnA"
)
INVITATION_TOKEN = "2ea426e9532748dca32bb54d2267f61e.DyDemJqdywY8U_PC3aG28NTIpRfI6KSamZ4Ha-A6vjU"
AUDIT_HEAD_HASH = "3db991de034730858d4b5d351c32fcfb126baaab337343671866f421dec8dd7b"


@pytest.fixture
def released_database(db, time_machine):
    """Replace the schema with the dump. The test's transaction rolls that back."""
    time_machine.move_to(DUMPED_AT)
    with connection.cursor() as cursor:
        cursor.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        cursor.execute(gzip.decompress(DUMP_PATH.read_bytes()).decode())


@pytest.fixture
def upgraded_database(released_database):
    call_command("migrate", verbosity=0)


@pytest.fixture
def upgraded_client(upgraded_database):
    return create_client(User.unscoped.get(email=ADMIN_EMAIL))


def read_stored_values():
    """Return `(table name, primary key, column name, JSON value)` for every value in the database."""
    values = set()
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            key_name = connection.introspection.get_primary_key_column(cursor, table_name)
            cursor.execute(f'SELECT to_json(record) FROM "{table_name}" AS record')
            for (row,) in cursor.fetchall():
                values |= {(table_name, row[key_name], name, orjson.dumps(row[name])) for name in row}
    return values


def test_migrations_keep_every_stored_value(released_database):
    released_values = read_stored_values()

    call_command("migrate", verbosity=0)

    assert released_values - read_stored_values() == set()


def test_every_record_is_listed(upgraded_client):
    expected_counts = {
        "/assets": 1,
        "/assignments": 2,
        "/audit-entries": 36,
        "/data-requests": 1,
        "/inspections": 1,
        "/issues": 1,
        "/loan-requests": 1,
        "/loans": 1,
        "/notifications": 2,
        "/shifts": 1,
        "/sites": 1,
        "/teams": 1,
        "/templates": 1,
        "/users": 5,
    }

    counts = {path: len(upgraded_client.get(path).json()["results"]) for path in expected_counts}

    assert counts == expected_counts


def test_audit_chain_verifies(upgraded_client):
    body = upgraded_client.get("/audit-entries/verify").json()

    assert (body["isChainValid"], body["headHash"]) == (True, AUDIT_HEAD_HASH)


def test_sync_cursor_needs_no_full_pull(upgraded_client):
    page = upgraded_client.get("/sync", {"cursor": ADMIN_SYNC_CURSOR}).json()

    assert page["fullPullRowCount"] is None


def test_password_signs_in(upgraded_database, settings):
    settings.PASSWORD_HASHERS = production_settings.PASSWORD_HASHERS

    assert post_login(ADMIN_EMAIL, ADMIN_PASSWORD).status_code == 200


def test_refresh_token_is_valid(upgraded_database):
    assert create_client().post("/auth/refresh", {"refresh": ADMIN_REFRESH_TOKEN}).status_code == 200


def test_invitation_link_is_valid(upgraded_database, client):
    assert client.get("/set-password", {"token": INVITATION_TOKEN}).status_code == 200


def test_hr_credentials_decrypt(upgraded_database):
    credentials = decrypt_credentials(HrConnection.unscoped.get().encrypted_credentials)

    assert credentials == Credentials(url="https://hr.example.com/rota.csv", authorization="Bearer example")
