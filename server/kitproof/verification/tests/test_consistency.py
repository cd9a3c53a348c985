from datetime import timedelta

import pytest
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset, create_schedule
from kitproof.assignments.tests.factories import create_assignment
from kitproof.certificates.defects import Defect
from kitproof.certificates.tests.factories import (
    create_certificate,
    create_certificate_type,
    create_requiring_category,
    get_day,
)
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_approved_request, create_loan
from kitproof.privacy.retention.purge import purge_organisation
from kitproof.verification.tests.requests import list_mismatches
from kitproof.verification.tests.tampering import delete_row, overwrite_row
from kitproof.workflows.assets import archive_asset

DAY = timedelta(days=1)
FORGED_VALUES = {
    "blocked_from": None,
    "booked_periods": [],
    "category_name": "Hand tools",
    "certificate_summaries": [],
    "in_date_until": "2099-01-01T00:00Z",
    "loan_due_at": None,
    "next_due_at": "2099-01-01T00:00Z",
    "one_off_summaries": [],
    "open_issue_summaries": [],
    "schedule_summaries": {},
}


@pytest.fixture
def asset(tenant):
    """An asset with a summary of every kind."""
    certificate_type = create_certificate_type(tenant)
    asset = create_asset(tenant, category_name=create_requiring_category(tenant, certificate_type).name)
    create_schedule(tenant, asset)
    create_assignment(tenant, asset)
    create_certificate(tenant, asset, certificate_type, defects=[Defect("Worn chain", "timed", get_day(30))])
    create_loan(tenant, asset)
    create_approved_request(
        tenant, asset, start_at=timezone.now() + 20 * DAY, due_at=timezone.now() + 21 * DAY
    )
    asset.refresh_from_db()
    return asset


def test_untouched_summaries_are_valid(tenant, asset):
    assert list_mismatches(tenant) == []


@pytest.mark.parametrize("column_name", FORGED_VALUES)
def test_forged_derived_column_is_reported(tenant, asset, column_name):
    overwrite_row(asset, **{column_name: FORGED_VALUES[column_name]})

    assert list_mismatches(tenant) == [("asset", "inconsistent")]


def test_primary_schedule_that_is_no_longer_first_is_reported(tenant, asset):
    overwrite_row(asset, schedule_summaries=asset.schedule_summaries[::-1])

    assert list_mismatches(tenant) == [("asset", "inconsistent")]


def test_forged_issue_is_reported_without_its_asset(tenant):
    overwrite_row(create_issue(tenant), is_blocking=False)

    assert list_mismatches(tenant) == [("issue", "changed")]


def test_deleted_primary_schedule_is_reported(tenant):
    delete_row(create_asset(tenant).schedules.get())

    assert list_mismatches(tenant) == [("schedule", "deleted")]


def test_purge_of_an_archived_assets_certificate_is_valid(tenant, time_machine):
    archive_asset(actor=tenant.supervisor, asset=create_certificate(tenant).asset)
    time_machine.move_to(timezone.now() + 7 * 366 * DAY)

    purge_organisation(tenant.organisation.id)

    assert list_mismatches(tenant) == []
