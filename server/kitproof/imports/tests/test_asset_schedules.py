from datetime import UTC, datetime

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.checklists.tests.factories import create_template
from kitproof.imports.tests.files import get_differences, list_values, read_sample


@pytest.fixture(autouse=True)
def move_to_fixed_date(time_machine):
    time_machine.move_to(datetime(2027, 1, 20, 9, tzinfo=UTC))


def list_intervals(tenant):
    [(schedules,)] = list_values(tenant, "assets", "schedules")
    return [(schedule["intervalCount"], schedule["intervalUnit"]) for schedule in schedules]


def count_update_queries(import_assets, tag_prefix, row_count):
    tags = [f"{tag_prefix}{index}" for index in range(row_count)]
    import_assets("Name,Site,Tag\n" + "".join(f"Saw,Leeds,{tag}\n" for tag in tags))
    header = "Name,Site,Template,Interval,Last Check,Status,Tag\n"
    with CaptureQueriesContext(connection) as queries:
        result = import_assets(
            header + "".join(f"Saw,York,Other,30,19/01/2027,Broken,{tag}\n" for tag in tags)
        )
    assert result["updatedCount"] == row_count
    return len(queries)


@pytest.mark.parametrize(
    ("cell", "expected_readiness"),
    [("", "check_required"), ("19/01/2027", "ready"), ("19/12/2026", "check_required")],
)
def test_imported_inspection_date_counts_as_a_pass(tenant, import_assets, cell, expected_readiness):
    import_assets(f"Name,Interval,Last Check\nSaw,7,{cell}")

    assert list_values(tenant, "assets", "readiness") == [(expected_readiness,)]


def test_inspection_date_for_a_stored_asset_starts_its_new_interval(tenant, import_assets):
    import_assets("Name,Tag\nSaw,A1")

    import_assets("Name,Tag,Interval,Last Check\nSaw,A1,90,19/01/2027")

    assert list_values(tenant, "assets", "readiness", "nextDueAt") == [("ready", "2027-04-19T11:00:00Z")]


def test_imported_inspection_date_counts_for_a_new_template(tenant, import_assets):
    template = create_template(tenant, name="Other")
    import_assets("Name,Tag,Last Check\nSaw,A1,19/01/2027")

    import_assets("Name,Tag,Template\nSaw,A1,Other")

    assert list_values(tenant, "assets", "templateId", "readiness") == [(str(template.id), "ready")]


@pytest.mark.usefixtures("use_large_bulk_batches")
def test_update_query_count_does_not_grow_with_the_row_count(tenant, import_assets):
    SiteFactory(organisation=tenant.organisation, name="York")
    create_template(tenant, name="Other")

    assert count_update_queries(import_assets, "A", 3) == count_update_queries(import_assets, "B", 30)


def test_appliance_test_log_keeps_its_dates_and_results(tenant, import_assets):
    import_assets(read_sample("pat-result"))

    assert list_values(tenant, "assets", "assetTag", "lastCheckAt", "nextDueAt", "readiness") == [
        ("0042", "2026-12-14T12:00:00Z", "2027-12-14T12:00:00Z", "blocked"),
        ("0041", "2026-12-14T12:00:00Z", "2027-12-14T12:00:00Z", "ready"),
    ]


def test_calibration_log_keeps_its_date_and_interval(tenant, import_assets):
    import_assets(read_sample("unmatched-headers"))

    assert list_values(tenant, "assets", "assetTag", "lastCheckAt", "intervalDays") == [
        ("GA-07", "2026-12-14T12:00:00Z", 180)
    ]


@pytest.mark.parametrize(
    ("header", "cell", "expected_interval"),
    [
        ("Interval (months)", "6", (6, "month")),
        ("Interval (months)", "10 days", (10, "day")),
        ("Frequency", "Every 2 weeks", (14, "day")),
        ("Inspection Frequency", "Six-monthly", (6, "month")),
        ("Frequency", "Annually", (12, "month")),
        ("Frequency", "Each shift", (1, "shift")),
    ],
)
def test_interval_unit_comes_from_the_cell_or_header(tenant, import_assets, header, cell, expected_interval):
    import_assets(f"Name,{header}\nHoist,{cell}")

    assert list_intervals(tenant) == [expected_interval]


def test_interval_is_the_time_between_the_dates_if_the_row_has_none(tenant, import_assets):
    import_assets("Name,Last Check,Next Due\nHoist,14/12/2026,14/06/2027")

    assert list_intervals(tenant) == [(6, "month")]


@pytest.mark.parametrize(
    ("cell", "expected_intervals"), [("", [(1, "shift")]), ("Yearly", [(12, "month"), (1, "shift")])]
)
def test_new_asset_gets_the_schedules_of_its_category(tenant, import_assets, cell, expected_intervals):
    schedule = {"templateId": create_template(tenant).id, "intervalCount": 1, "intervalUnit": "shift"}
    tenant.admin_client.post("/categories", {"name": "Trucks", "schedules": [schedule]})

    import_assets(f"Name,Category,Interval\nForklift,Trucks,{cell}")

    assert list_intervals(tenant) == expected_intervals


def test_due_date_alone_is_no_evidence_of_a_pass(tenant, import_assets):
    import_assets("Name,Next Due\nHoist,14/02/2027")

    assert list_values(tenant, "assets", "readiness", "nextDueAt") == [
        ("check_required", "2027-02-14T23:59:59Z")
    ]


def test_earlier_due_date_updates_a_stored_asset(tenant, import_assets):
    import_assets("Name,Tag,Interval,Last Check\nSaw,A1,90,19/01/2027")

    import_assets("Name,Tag,Next Due\nSaw,A1,14/02/2027")

    assert list_values(tenant, "assets", "nextDueAt") == [("2027-02-14T23:59:59Z",)]


def test_due_date_after_the_interval_is_reported_as_unapplied(import_assets):
    result = import_assets("Name,Interval,Last Check,Next Due\nSaw,7,19/01/2027,14/02/2027")

    assert get_differences(result) == [("Next Due", "26 Jan 2027", "14 Feb 2027", "due_date_later")]


@pytest.mark.parametrize(
    "cells", [",,14/02/2027", ",,14/01/2027", "90,19/01/2027,14/02/2027", ",14/12/2026,14/06/2027"]
)
def test_repeated_import_of_a_due_date_changes_nothing(import_assets, cells):
    register = f"Name,Tag,Interval,Last Check,Next Due\nSaw,A1,{cells}"
    import_assets(register)

    assert get_differences(import_assets(register)) == []


def test_earlier_inspection_date_corrects_an_imported_one(tenant, import_assets):
    import_assets("Name,Tag,Last Check\nSaw,A1,19/01/2027")

    import_assets("Name,Tag,Last Check\nSaw,A1,19/12/2026")

    assert list_values(tenant, "assets", "readiness", "nextDueAt") == [
        ("check_required", "2026-12-26T12:00:00Z")
    ]


def test_later_inspection_date_is_reported_as_unapplied(import_assets):
    import_assets("Name,Tag,Last Check\nSaw,A1,19/12/2026")

    result = import_assets("Name,Tag,Last Check\nSaw,A1,19/01/2027")

    assert get_differences(result) == [("Last Check", "19 Dec 2026", "19 Jan 2027", "inspection_required")]
