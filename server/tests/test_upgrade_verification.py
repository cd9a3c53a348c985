"""Data stored by a released version verifies after the migrations, and tampering with it still shows."""

import pytest
from django.db import connection

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.verification.tests.requests import extract_mismatches
from tests import releases
from tests.tenant import create_client

pytestmark = pytest.mark.django_db

ADMIN_EMAIL = "admin@example.com"
# This organisation has a retention checkpoint, and records that have outlived their entries.
PURGED_ORGANISATION_ADMIN_EMAIL = "admin@calder.example.com"


@pytest.fixture
def verify_release(settings, time_machine):
    releases.extract_media("1.1.0", settings.MEDIA_ROOT)

    def get_verification(admin_email):
        time_machine.move_to(releases.DUMPED_AT)
        return create_client(User.unscoped.get(email=admin_email)).get("/audit-entries/verify").json()

    return get_verification


@pytest.mark.parametrize("release", releases.VERSIONS, indirect=True)
class TestEveryRelease:
    def test_every_record_verifies(self, release, verify_release):
        """If a data migration fails this test, it must call `attest_migrated_rows`."""
        bodies = [verify_release(email) for email in release.head_hashes_by_admin_email]

        # The dump of 1.0.0 was kept without its media files.
        expected_mismatches = {("media", "file_missing")} if release.version == "1.0.0" else set()
        assert {mismatch for body in bodies for mismatch in extract_mismatches(body)} == expected_mismatches


@pytest.mark.parametrize("release", ["1.1.0"], indirect=True)
class TestTamperingAfterTheUpgrade:
    def test_change_to_a_record_without_entries_is_reported(self, release, verify_release):
        Asset.unscoped.update(serial="Forged")

        body = verify_release(PURGED_ORGANISATION_ADMIN_EMAIL)

        assert set(extract_mismatches(body)) == {("asset", "changed")}

    def test_name_given_to_an_erased_user_is_reported(self, release, verify_release):
        User.unscoped.exclude(erased_at=None).update(name="Sam Reed")

        assert extract_mismatches(verify_release(ADMIN_EMAIL)) == [("user", "changed")]


def upgrade_after_tampering(statement):
    releases.load_dump("1.1.0")
    with connection.cursor() as cursor:
        cursor.execute(statement)
    releases.apply_migrations()


def test_upgrade_does_not_attest_an_inserted_checkpoint(verify_release):
    upgrade_after_tampering(
        "INSERT INTO audit_auditcheckpoint "
        "SELECT organisation_id, sequence, hash FROM audit_auditentry WHERE sequence = 3"
    )

    assert verify_release(ADMIN_EMAIL)["isCheckpointValid"] is False


def test_upgrade_does_not_attest_changed_template_items(verify_release):
    upgrade_after_tampering("UPDATE checklists_templateversion SET items = items - 0")

    assert set(extract_mismatches(verify_release(ADMIN_EMAIL))) == {("templateVersion", "changed")}
