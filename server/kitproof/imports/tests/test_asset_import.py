from datetime import timedelta
from unittest.mock import patch

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.audit_chain.models import AuditEntry
from kitproof.checklists.tests.factories import create_template
from kitproof.imports.tests.files import get_counts, get_errors, list_values, send_file
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan
from kitproof.notifications.models import Notification

BROKEN_SAW_CSV = "Name,Tag,Status\nSaw,A1,Broken"


def format_day(day_offset):
    return f"{timezone.now() + timedelta(days=day_offset):%Y-%m-%d}"


def build_asset_csv(row_count, name="Drill"):
    return "Name,Tag\n" + "".join(f"{name},{name}-{index}\n" for index in range(row_count))


def count_import_queries(import_assets, content):
    with CaptureQueriesContext(connection) as queries:
        import_assets(content)
    return len(queries)


def test_every_documented_column_is_stored(tenant, import_assets):
    template = create_template(tenant, name="Ladder check")

    import_assets(
        "Name,Tag,Category,Serial,Site,Interval Days,Template,Last Check\n"
        "Ladder,0042,Access,000917,leeds,30,ladder check,14/01/2026"
    )

    assert list_values(tenant, "assets", "assetTag", "category", "serial", "templateId", "nextDueAt") == [
        ("0042", "Access", "000917", str(template.id), "2026-02-13T12:00:00Z")
    ]


@pytest.mark.parametrize(
    "content",
    [
        "Name,Asset Tag,Category,Serial,Location\nDrill,TO-001,Tools,,Leeds",
        "Asset Name,Asset Tag,Model,Category,Status,Location\n,TO-001,Drill,Tools,Ready to Deploy,Leeds",
        "title,description,category,tags,location\nDrill,18 V,Tools,cordless,Leeds",
    ],
    ids=["snipe-it", "snipe-it-without-name", "shelf"],
)
def test_export_of_another_product_maps_unaided(tenant, import_assets, content):
    import_assets(content)

    assert list_values(tenant, "assets", "name", "assetTag", "status") == [("Drill", "TO-001", "available")]


@pytest.mark.parametrize(
    "rows",
    [
        "Drill,A1,\nDrill,A2,",
        "Drill,,S1\nDrill,,S2",
        "Drill,,\nDrill,,",
        "Drill,,N/A\nDrill,A1,N/A",
        "A,,1\nB,,1",
    ],
    ids=["tags", "serials", "neither", "mixed", "shared-serial"],
)
def test_repeated_import_changes_nothing(import_assets, rows):
    import_assets(f"Name,Tag,Serial\n{rows}")

    assert get_counts(import_assets(f"Name,Tag,Serial\n{rows}")) == (0, 0, 2)


def test_additional_identical_row_adds_one_asset(import_assets):
    import_assets("Name\nDrill\nDrill")

    assert get_counts(import_assets("Name\nDrill\nDrill\nDrill")) == (1, 0, 2)


def test_tag_match_updates_only_the_filled_cells(tenant, import_assets):
    create_asset(tenant, asset_tag="SAW-1", serial="S1", interval_days=3)

    import_assets("Name,Tag,Serial\nMitre saw,saw-1,", intervalDays=30)

    assert list_values(tenant, "assets", "name", "serial", "intervalDays") == [("Mitre saw", "S1", 3)]


def test_serial_of_another_kind_of_asset_does_not_match(tenant, import_assets):
    create_asset(tenant, serial="1001")

    assert get_counts(import_assets("Name,Category,Serial\nLadder,Access,1001")) == (1, 0, 0)


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        ("Name,Tag\n,A1", (2, "Name", "value_missing")),
        ("Name,Tag\nDrill,A1\nSaw,a1", (3, "Tag", "tag_repeated")),
        (f"Name,Tag\nDrill,{'A' * 41}", (2, "Tag", "value_too_long")),
        ("Name,Serial\nDrill,1.23457E+14", (2, "Serial", "number_rounded")),
        ("Name,Tag\nDrill,#REF!", (2, "Tag", "formula_error")),
        ("Name,Qty\nDrill,2.5", (2, "Qty", "quantity_invalid")),
        ("Name,Interval\nDrill,0", (2, "Interval", "interval_invalid")),
        ("Name,Interval (hours)\nDrill,500", (2, "Interval (hours)", "interval_invalid")),
        ("Name,Template\nDrill,Crane check", (2, "Template", "template_unknown")),
        ("Name,Last Check\nDrill,2199-01-01", (2, "Last Check", "date_in_future")),
    ],
)
def test_invalid_cell_is_reported(import_assets, content, expected_error):
    assert get_errors(import_assets(content)) == [expected_error]


def test_new_asset_needs_a_template(tenant):
    assert get_errors(send_file(tenant, "assets", "Name\nDrill").json()) == [
        (1, "Template", "column_missing")
    ]


def test_out_of_service_asset_stays_out_of_service(tenant, import_assets):
    create_issue(tenant, asset=create_asset(tenant, asset_tag="A1"), severity="critical")

    import_assets(f"Name,Tag,Status,Last Check\nSaw,A1,Available,{format_day(-1)}")

    assert list_values(tenant, "assets", "name", "status", "lastCheckAt") == [("Saw", "out_of_service", None)]


def test_asset_keeps_a_category_that_requires_a_qualification(tenant, import_assets):
    type_id = tenant.admin_client.post("/qualification-types", {"name": "Chainsaw ticket"}).json()["id"]
    tenant.admin_client.post("/categories", {"name": "Chainsaws", "qualificationTypeIds": [type_id]})
    create_asset(tenant, asset_tag="A1", category_name="Chainsaws")

    import_assets("Name,Tag,Category\nSaw,A1,Sundries")

    assert list_values(tenant, "assets", "category") == [("Chainsaws",)]


def test_overdue_asset_keeps_its_due_date(tenant, import_assets):
    import_assets("Name,Tag,Interval,Last Check\nSaw,A1,7,2020-01-01")

    import_assets(f"Name,Tag,Interval,Last Check\nSaw,A1,3650,{format_day(-1)}")

    assert list_values(tenant, "assets", "intervalDays", "nextDueAt") == [(3650, "2020-01-08T12:00:00Z")]


def test_asset_marked_broken_arrives_out_of_service_with_a_blocking_issue(tenant, import_assets):
    import_assets("Name,Status\nSaw,Broken")

    assert list_values(tenant, "assets", "status") == [("out_of_service",)]
    assert list_values(tenant, "issues", "isBlocking") == [(True,)]


@pytest.mark.parametrize("cells", ["In use,Damaged", "Lost/Stolen,Good"])
def test_status_or_condition_blocks_a_new_asset(tenant, import_assets, cells):
    import_assets(f"Name,Status,Condition\nSaw,{cells}")

    assert list_values(tenant, "assets", "status") == [("out_of_service",)]


class TestStoredAssetMarkedBroken:
    @pytest.fixture(autouse=True)
    def import_broken_asset(self, import_assets):
        import_assets("Name,Tag\nSaw,A1")
        import_assets(BROKEN_SAW_CSV)

    def test_asset_is_out_of_service(self, tenant):
        assert list_values(tenant, "assets", "status") == [("out_of_service",)]

    def test_issue_quotes_the_status(self, tenant):
        assert list_values(tenant, "issues", "description") == [("Marked “Broken” in the imported register",)]

    def test_open_assignment_is_cancelled(self, tenant):
        assert list_values(tenant, "assignments", "status") == [("cancelled",)]


def test_broken_row_that_identifies_no_stored_asset_is_refused(import_assets):
    import_assets("Name\nDrill\nDrill")

    result = import_assets("Name,Status\nDrill,Broken\nDrill,Ready")

    assert get_errors(result) == [(2, "Name", "faulty_asset_unidentified")]


def test_additional_broken_row_adds_a_blocked_asset(tenant, import_assets):
    import_assets("Name\nDrill")

    import_assets("Name,Status\nDrill,Broken\nDrill,Ready")

    assert sorted(list_values(tenant, "assets", "status")) == [("available",), ("out_of_service",)]


def test_repeated_import_of_an_untagged_broken_row_changes_nothing(import_assets):
    import_assets("Name,Status\nDrill,Ready\nDrill,Broken")

    assert get_counts(import_assets("Name,Status\nDrill,Ready\nDrill,Broken")) == (0, 0, 2)


def test_borrower_of_an_asset_marked_broken_is_warned(tenant, import_assets):
    loan = create_loan(tenant, create_asset(tenant, asset_tag="A1"))

    import_assets(BROKEN_SAW_CSV)

    assert loan.borrower_user.notifications.filter(is_urgent=True).count() == 1


def test_repeated_import_does_not_block_a_repaired_asset(tenant, import_assets):
    asset = create_asset(tenant, asset_tag="A1")
    import_assets(BROKEN_SAW_CSV)
    resolve_issue(actor=tenant.supervisor, issue=asset.issues.get(), note="Guard replaced")

    assert get_counts(import_assets(BROKEN_SAW_CSV)) == (0, 0, 1)


def test_each_imported_asset_is_audited_in_a_valid_chain(tenant, import_assets):
    import_assets(build_asset_csv(300))

    assert AuditEntry.unscoped.filter(entity="asset", actor_id=tenant.admin.id).count() == 300
    assert tenant.admin_client.get("/audit-entries/verify").json()["isChainValid"] is True


def test_import_sends_no_notification(import_assets):
    import_assets(build_asset_csv(30))

    assert Notification.unscoped.count() == 0


def test_import_sends_one_event_to_each_audience(import_assets):
    with patch("kitproof.sync.services.publish_events") as publish_events:
        import_assets(build_asset_csv(30))

    audiences = [audience for event in publish_events.call_args.args[1] for audience in event.audiences]
    assert audiences.count("members") == 1


@pytest.mark.usefixtures("use_large_bulk_batches")
def test_query_count_does_not_grow_within_one_batch(import_assets):
    small_count = count_import_queries(import_assets, build_asset_csv(50, "Drill"))

    assert count_import_queries(import_assets, build_asset_csv(200, "Saw")) <= small_count


@patch("kitproof.imports.progress.ROWS_PER_BATCH", 1)
def test_generated_tag_differs_from_a_tag_in_a_later_batch(tenant, import_assets):
    import_assets("Name,Tag\nDrill,\nSaw,AS-001")

    assert list_values(tenant, "assets", "assetTag") == [("AS-002",), ("AS-001",)]
