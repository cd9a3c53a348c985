from unittest.mock import patch
from uuid import uuid4

from kitproof.imports.progress import ImportStage, ProgressReporter, build_progress_key
from kitproof.imports.tests.files import get_counts

PROGRESS_ID = uuid4()
REGISTER = "Name\nDrill\nSaw\nLadder"


def get_progress(client):
    progress = client.get("/imports/progress", {"progressId": PROGRESS_ID}).json()
    return progress["stage"], progress["completedRowCount"], progress["rowCount"]


def test_dry_run_reports_the_validated_rows(tenant, import_assets):
    import_assets(REGISTER, dryRun=True, progressId=PROGRESS_ID)

    assert get_progress(tenant.admin_client) == ("checking", 3, 3)


def test_import_reports_the_saved_rows(tenant, import_assets):
    import_assets(REGISTER, progressId=PROGRESS_ID)

    assert get_progress(tenant.admin_client) == ("saving", 3, 3)


@patch("kitproof.imports.progress.ROWS_PER_BATCH", 2)
def test_progress_advances_with_each_batch(tenant):
    reporter = ProgressReporter(build_progress_key(tenant.admin, PROGRESS_ID))

    reports = [
        get_progress(tenant.admin_client) for _ in reporter.track_batches(ImportStage.SAVING, range(5), 5)
    ]

    assert reports == [("saving", 0, 5), ("saving", 2, 5), ("saving", 4, 5)]


def test_progress_is_hidden_from_other_users(tenant, import_assets):
    import_assets(REGISTER, progressId=PROGRESS_ID)

    assert get_progress(tenant.supervisor_client) == ("reading", 0, None)


def test_import_succeeds_while_redis_is_unavailable(import_assets, settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"

    assert get_counts(import_assets(REGISTER, progressId=PROGRESS_ID)) == (3, 0, 0)
