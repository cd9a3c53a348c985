"""Writes that arrive after an import has built its plan, or while it holds the organisation's lock."""

from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import closing, contextmanager
from datetime import UTC, datetime
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.db import connection

from kitproof.accounts.organisations import delete_site
from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.checklists.tests.factories import create_template
from kitproof.imports import services
from kitproof.imports.tests.files import build_upload, get_counts, get_skipped_rows, list_values
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.shifts.services import create_shift
from kitproof.workflows.assets import delete_asset
from tests.concurrency import run_concurrently
from tests.tenant import create_client

pytestmark = pytest.mark.django_db(transaction=True)

SHIFT_CSV = "Email,Start,End\nsian@example.com,2027-01-08 07:00,15:00"
POLL_SECONDS = 0.02
BLOCKED_WRITE_SQL = "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"


def call_and_close_connection(function):
    with closing(connection):
        function()


@contextmanager
def write_after_planning(write_rows):
    """Commit `write_rows` on another connection after the import has built its plan, before it locks."""
    mark_import_running = services.mark_import_running

    def write_and_mark_running(organisation_id):
        executor.submit(call_and_close_connection, write_rows).result(timeout=30)
        return mark_import_running(organisation_id)

    with (
        ThreadPoolExecutor(1) as executor,
        patch.object(services, "mark_import_running", write_and_mark_running),
    ):
        yield


@contextmanager
def write_during_storing(write_rows):
    """Start `write_rows` on another connection, and commit the import only when it blocks that write."""
    store_table = services.store_table
    futures = []

    def store_table_and_start_write(*args):
        result = store_table(*args)
        futures.append(executor.submit(call_and_close_connection, write_rows))
        with connection.cursor() as cursor:
            while not cursor.execute(BLOCKED_WRITE_SQL).fetchone():
                assert wait(futures, POLL_SECONDS).not_done
        return result

    with (
        ThreadPoolExecutor(1) as executor,
        patch.object(services, "store_table", store_table_and_start_write),
    ):
        yield
    futures[0].result()


def report_critical_issue(tenant, asset):
    body = {"clientId": uuid4(), "assetId": asset.id, "severity": "critical", "description": "Cracked"}
    assert tenant.staff_client.post("/issues", body).status_code == 201


def send_asset_file(tenant, template, content):
    body = {"file": build_upload(content), "templateId": template.id}
    return create_client(tenant.admin).post("/assets/import", body, format="multipart")


def test_field_record_and_import_form_one_valid_audit_chain(tenant, import_assets):
    asset = create_asset(tenant)

    with write_during_storing(lambda: report_critical_issue(tenant, asset)):
        import_assets("Name\nDrill")

    assert tenant.admin_client.get("/audit-entries/verify").json()["isChainValid"] is True


def test_pull_during_an_import_does_not_skip_its_rows(tenant, import_assets):
    asset = create_asset(tenant)
    pages = []

    def pull_and_report_issue():
        pages.append(tenant.staff_client.get("/sync").json())
        report_critical_issue(tenant, asset)

    with write_during_storing(pull_and_report_issue):
        import_assets("Name\nDrill")

    changes = tenant.staff_client.get("/sync", {"cursor": pages[0]["cursor"]}).json()["changes"]
    assert "Drill" in [change["record"]["name"] for change in changes if change["entity"] == "asset"]


def test_asset_blocked_during_an_import_gets_no_new_assignment(tenant, import_assets):
    asset = create_asset(tenant, asset_tag="A1")

    with write_after_planning(lambda: report_critical_issue(tenant, asset)):
        import_assets("Name,Tag\nMitre saw,A1")

    assert list_values(tenant, "assets", "name", "status") == [("Mitre saw", "out_of_service")]
    assert ("pending",) not in list_values(tenant, "assignments", "status")


def test_broken_asset_whose_other_issue_is_resolved_during_an_import_is_blocked(tenant, import_assets):
    issue = create_issue(tenant, asset=create_asset(tenant, asset_tag="A1"), severity="critical")

    with write_after_planning(lambda: resolve_issue(actor=tenant.supervisor, issue=issue, note="Repaired")):
        import_assets("Name,Tag,Status\nSaw,A1,Broken")

    assert list_values(tenant, "assets", "status") == [("out_of_service",)]


def test_issue_that_waits_for_an_import_blocks_the_updated_asset(tenant, import_assets):
    asset = create_asset(tenant, asset_tag="A1")

    with write_during_storing(lambda: report_critical_issue(tenant, asset)):
        import_assets("Name,Tag\nMitre saw,A1")

    assert list_values(tenant, "assets", "name", "status") == [("Mitre saw", "out_of_service")]


def test_issue_is_stored_for_a_deleted_asset_whose_tag_an_import_reuses(tenant, import_assets):
    asset = delete_asset(actor=tenant.admin, asset=create_asset(tenant, asset_tag="A1"))

    with write_during_storing(lambda: report_critical_issue(tenant, asset)):
        import_assets("Name,Tag\nSaw,A1")

    assert list_values(tenant, "issues", "assetId") == [(str(asset.id),)]


def test_shift_created_during_an_import_is_not_duplicated(tenant, worker, import_shifts):
    period = {"start": datetime(2027, 1, 8, 7, tzinfo=UTC), "end": datetime(2027, 1, 8, 15, tzinfo=UTC)}

    with write_after_planning(
        lambda: create_shift(actor=tenant.admin, user=worker, site=tenant.site, **period)
    ):
        result = import_shifts(SHIFT_CSV)

    assert (get_counts(result), list_values(tenant, "shifts", "source")) == ((0, 0, 1), [("manual",)])


def test_user_deactivated_during_an_import_gets_no_shift(tenant, worker, import_shifts):
    client = create_client(tenant.admin)

    with write_after_planning(lambda: client.patch(f"/users/{worker.id}", {"active": False})):
        result = import_shifts(SHIFT_CSV)

    assert (get_skipped_rows(result), list_values(tenant, "shifts", "id")) == (
        [(2, "user_cannot_sign_in")],
        [],
    )


def test_default_site_deleted_during_an_import_is_not_found(tenant, import_assets):
    site = SiteFactory(organisation=tenant.organisation)

    with write_after_planning(lambda: delete_site(actor=tenant.admin, site=site)):
        result = import_assets("Name\nDrill", siteId=site.id)

    assert result["code"] == "not_found"


def test_concurrent_imports_of_one_file_create_each_asset_once(tenant):
    template = create_template(tenant)

    responses = run_concurrently(lambda index: send_asset_file(tenant, template, "Name\nDrill\nSaw"), 3)

    assert sorted(response.json()["createdCount"] for response in responses) == [0, 0, 2]


def test_asset_added_during_an_import_gets_an_unused_tag(tenant):
    template = create_template(tenant)
    body = {"name": "Saw", "siteId": tenant.site.id, "templateId": template.id, "intervalDays": 7}

    def send_request(index):
        if index == 0:
            return send_asset_file(tenant, template, "Name\n" + "Drill\n" * 200)
        return create_client(tenant.admin).post("/assets", body | {"photoKeys": [uuid4()]})

    assert [response.status_code for response in run_concurrently(send_request, 4)] == [200, 201, 201, 201]
