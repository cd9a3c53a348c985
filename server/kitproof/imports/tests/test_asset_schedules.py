from datetime import UTC, datetime

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.checklists.tests.factories import create_template
from kitproof.imports.tests.files import list_values


@pytest.fixture(autouse=True)
def move_to_fixed_date(time_machine):
    time_machine.move_to(datetime(2027, 1, 20, 9, tzinfo=UTC))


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


def test_update_query_count_does_not_grow_with_the_row_count(tenant, import_assets):
    SiteFactory(organisation=tenant.organisation, name="York")
    create_template(tenant, name="Other")

    assert count_update_queries(import_assets, "A", 3) == count_update_queries(import_assets, "B", 30)
