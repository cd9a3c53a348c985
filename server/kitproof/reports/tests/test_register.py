"""The register, and importing it back."""

from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.schedule_settings import ScheduleSettings
from kitproof.assets.tests.factories import create_asset, create_missing_report, create_schedule
from kitproof.assignments.tests.factories import create_assignment
from kitproof.audit_chain.models import AuditEntry
from kitproof.certificates.tests.factories import (
    create_certificate,
    create_certificate_type,
    create_requiring_category,
    get_day,
)
from kitproof.checklists.tests.factories import create_template
from kitproof.imports.assets.exported_register import READ_ONLY_HEADERS
from kitproof.imports.tests.files import get_counts, get_differences, get_errors, send_file
from kitproof.inspections.tests.factories import build_pass_values, create_inspection, create_past_inspection
from kitproof.issues.tests.factories import create_resolved_issue
from kitproof.loans.tests.factories import create_loan
from kitproof.reports.tests.downloads import download_csv_rows, download_pdf_text, download_report
from kitproof.workflows.assets import archive_asset
from kitproof.workflows.templates import archive_template

CERTIFICATE_TYPE_NAME = "Examination (in service)"
CUSTOM_VALUES = {
    "Condition": "Fair",
    "Quantity": "3",
    "Owner": "hire@example.com",
    "=Notes": "Line 1\r\nLine 2",
    "Last check": "None",
}

parametrize_formats = pytest.mark.parametrize("file_format", ["csv", "xlsx"])


def set_up_organisation(tenant):
    site = SiteFactory(organisation=tenant.organisation, name="Dubai Yard", time_zone="Asia/Dubai")
    return site, create_template(tenant), create_certificate_type(tenant, CERTIFICATE_TYPE_NAME)


@pytest.fixture
def varied_register(tenant, time_machine):
    time_machine.move_to("2030-07-01T08:30Z")
    site, template, certificate_type = set_up_organisation(tenant)
    service = create_template(tenant, name="Service")

    def add_passed_asset(name, **fields):
        asset = create_asset(tenant, template, site=site, name=name, **fields)
        create_past_inspection(tenant, asset, age=timedelta(days=2))
        return asset

    add_passed_asset("=Saw", asset_tag="00123", barcodes=["0501", "A,B;C", "https://example.com/1"])
    add_passed_asset(
        "-Drill", custom_fields=[{"label": key, "value": text} for key, text in CUSTOM_VALUES.items()]
    )
    add_passed_asset("Unknown", make="Hilti", model="TE 30", location="Bay 2, shelf 1")
    add_passed_asset("Sling", serial="B-2041", schedules=[ScheduleSettings(template.id, 6, "month")])
    add_passed_asset("Sling", serial="B-2041", schedules=[ScheduleSettings(template.id, 1, "shift")])
    create_asset(tenant, template, site=site, name="Never inspected")
    create_inspection(tenant, add_passed_asset("Failed"), is_failed=True)
    create_resolved_issue(tenant, add_passed_asset("Repaired"))
    create_missing_report(tenant, add_passed_asset("Missing"))
    archive_asset(actor=tenant.admin, asset=add_passed_asset("Archived"))
    create_loan(tenant, add_passed_asset("Lent"))
    create_assignment(tenant, add_passed_asset("One-off overdue"), due_at=timezone.now() - timedelta(hours=1))
    create_schedule(tenant, add_passed_asset("Never serviced"), service)
    serviced_asset = create_schedule(tenant, add_passed_asset("Serviced"), service).asset
    create_inspection(tenant, serviced_asset, **build_pass_values(service))
    category = create_requiring_category(tenant, certificate_type)
    for name, expires_on in [("Certified", get_day(90)), ("Expired", get_day(-1))]:
        asset = add_passed_asset(name, category_name=category.name)
        create_certificate(tenant, asset, certificate_type, expires_on=expires_on)


def export_register(tenant, file_format="csv"):
    return download_report(tenant.admin_client, f"assets.{file_format}")


def import_register(tenant, content):
    result = send_file(tenant, "assets", content).json()
    assert result["isImported"], get_errors(result)
    return result


def list_importable_cells(tenant):
    """A loan is not imported, so an asset on loan becomes available."""
    return [
        {
            header: text.replace("On loan", "Available")
            for header, text in row.items()
            if header not in READ_ONLY_HEADERS
        }
        for row in download_csv_rows(tenant.admin_client, "assets")
    ]


@parametrize_formats
def test_import_into_the_same_organisation_changes_nothing(tenant, varied_register, file_format):
    content = export_register(tenant, file_format)
    entry_count = AuditEntry.unscoped.count()

    result = import_register(tenant, content)

    assert (get_counts(result), get_differences(result), AuditEntry.unscoped.count()) == (
        (0, 0, 16),
        [],
        entry_count,
    )


@parametrize_formats
def test_import_into_an_empty_organisation_gives_the_same_register(
    tenant, other_tenant, varied_register, file_format
):
    set_up_organisation(other_tenant)

    import_register(other_tenant, export_register(tenant, file_format))

    assert list_importable_cells(other_tenant) == list_importable_cells(tenant)


def test_import_lists_only_a_status_that_was_not_exported(tenant, varied_register):
    content = export_register(tenant).replace(b"Available", b"Spare", 1)

    result = send_file(tenant, "assets", content, dryRun=True).json()

    assert [item["value"] for item in result["statusValues"]] == ["Spare"]


def test_ambiguous_site_and_template_names_change_nothing(tenant):
    create_asset(tenant, create_template(tenant, name="Daily"), location="Bay 2")
    create_template(tenant, name="Daily")
    SiteFactory(organisation=tenant.organisation, name=tenant.site.name)

    assert get_counts(import_register(tenant, export_register(tenant))) == (0, 0, 1)


def test_archived_template_of_an_archived_asset_is_no_error(tenant):
    asset = create_inspection(tenant).asset
    archive_asset(actor=tenant.admin, asset=asset)
    archive_template(actor=tenant.admin, template=asset.template)

    assert get_counts(import_register(tenant, export_register(tenant))) == (0, 0, 1)


def test_text_that_the_importer_normalises_changes_nothing(tenant):
    create_asset(tenant, name="Drill  110 V", serial="'00123", barcodes=["0105\x1d21A"])

    assert get_counts(import_register(tenant, export_register(tenant))) == (0, 0, 1)


def test_headers_in_capitals_change_nothing(tenant):
    create_asset(tenant)
    header, separator, rows = export_register(tenant).partition(b"\n")

    assert get_counts(import_register(tenant, header.upper() + separator + rows)) == (0, 0, 1)


def test_edited_cell_updates_its_asset(tenant):
    create_asset(tenant, custom_fields=[{"label": "Colour", "value": "Blue"}])

    result = import_register(tenant, export_register(tenant).replace(b"Blue", b"Green"))

    assert get_differences(result) == [("Colour", "Blue", "Green", None)]


def test_register_needs_no_period(tenant):
    create_asset(tenant)

    assert tenant.admin_client.get("/reports/assets/count").json()["rowCount"] == 1


def test_assets_are_in_natural_order(tenant):
    for name in ("Ladder 10", "Ladder 2"):
        create_asset(tenant, name=name)

    assert [row["Name"] for row in download_csv_rows(tenant.admin_client, "assets")] == [
        "Ladder 2",
        "Ladder 10",
    ]


def test_row_names_the_borrower(tenant):
    create_loan(tenant)

    [row] = download_csv_rows(tenant.admin_client, "assets")

    assert (row["Status"], row["Borrower"]) == ("On loan", tenant.staff.name)


def test_pdf_counts_the_assets_by_readiness(tenant, varied_register):
    text = download_pdf_text(tenant.admin_client, "/reports/assets.pdf")

    assert "16 Assets 7 In date 5 Check first 3 Do not use 1 Archived" in text
