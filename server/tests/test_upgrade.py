"""A database written by a released version, and the tokens issued with it, work after later migrations."""

from hashlib import sha256

import orjson
import pytest
from django.db import connection

from config import settings as production_settings
from kitproof.accounts.models import User
from kitproof.accounts.tests.requests import post_login
from kitproof.assets.models import Asset
from kitproof.hr.credentials import Credentials, decrypt_credentials
from kitproof.hr.models import HrConnection
from kitproof.media.models import Media
from kitproof.media.storage import get_media_storage
from tests import releases
from tests.tenant import create_client

pytestmark = pytest.mark.django_db

# A migration derives these again from the inspections. test_upgrade_schedules.py has their expected values.
DERIVED_COLUMNS = {
    ("assets_asset", "last_check"),
    ("assets_asset", "next_due_at"),
    ("assignments_assignment", "due_at"),
    ("assignments_assignment", "remind_at"),
}
# Its values became categories. test_upgrade_categories.py has their expected names.
MOVED_COLUMNS = {("assets_asset", "category")}


@pytest.fixture(autouse=True)
def move_to_dump_time(time_machine):
    time_machine.move_to(releases.DUMPED_AT)


@pytest.fixture
def admin_client(release):
    return create_client_for_email(release.admin_email)


def create_client_for_email(email):
    return create_client(User.unscoped.get(email=email))


def list_records(client, path):
    page = client.get(path, {"pageSize": 200}).json()
    records = page["results"]
    while page["next"]:
        page = client.get(page["next"]).json()
        records += page["results"]
    return records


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


def compute_stored_hash(media):
    with get_media_storage().open(media.storage_name) as stored_file:
        return sha256(stored_file.read()).hexdigest()


@pytest.mark.parametrize("version", releases.VERSIONS)
def test_migrations_keep_every_stored_value(version):
    releases.load_dump(version)
    released_values = read_stored_values()

    releases.apply_migrations()

    changed_columns = {(table, column) for table, _, column, _ in released_values - read_stored_values()}
    assert changed_columns - DERIVED_COLUMNS - MOVED_COLUMNS == set()


@pytest.mark.parametrize("release", releases.VERSIONS, indirect=True)
class TestEveryRelease:
    def test_every_record_is_listed(self, release, admin_client):
        counts = {path: len(list_records(admin_client, path)) for path in release.record_counts}

        assert counts == release.record_counts

    def test_audit_chains_verify(self, release):
        for email, expected_hash in release.head_hashes_by_admin_email.items():
            body = create_client_for_email(email).get("/audit-entries/verify").json()

            assert (body["isChainValid"], body["headHash"]) == (True, expected_hash)

    def test_sync_cursor_is_accepted(self, release, admin_client):
        assert admin_client.get("/sync", {"cursor": release.sync_cursor}).status_code == 200

    def test_password_signs_in(self, release, settings):
        settings.PASSWORD_HASHERS = production_settings.PASSWORD_HASHERS

        assert post_login(release.admin_email).status_code == 200

    def test_refresh_token_is_valid(self, release):
        assert create_client().post("/auth/refresh", {"refresh": release.refresh_token}).status_code == 200

    def test_invitation_link_is_valid(self, release, client):
        assert client.get("/set-password", {"token": release.invitation_token}).status_code == 200

    def test_hr_credentials_decrypt(self, release):
        credentials = decrypt_credentials(HrConnection.unscoped.get().encrypted_credentials)

        assert credentials == Credentials(
            url="https://hr.example.com/rota.csv", authorization="Bearer example"
        )


@pytest.mark.parametrize("release", ["1.1.0"], indirect=True)
class TestReleaseWithMedia:
    @pytest.fixture(autouse=True)
    def extract_media(self, release, settings):
        releases.extract_media(release.version, settings.MEDIA_ROOT)

    def test_every_uploaded_file_has_its_stored_hash(self):
        uploads = Media.unscoped.exclude(uploaded_at=None)

        assert [compute_stored_hash(media) == media.sha256 for media in uploads] == [True] * 81

    @pytest.mark.parametrize("asset_tag", ["IN-DATE", "REPAIRED", "LOAN-RETURNED"])
    def test_evidence_pack_is_rendered(self, admin_client, asset_tag):
        asset = Asset.unscoped.get(asset_tag=asset_tag)
        period = {"startDate": "2027-01-01", "endDate": "2027-01-08"}

        assert admin_client.get(f"/assets/{asset.id}/evidence.pdf", period).status_code == 200
