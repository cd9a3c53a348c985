from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset, create_category
from kitproof.certificates.defects import Defect
from kitproof.certificates.services import void_certificate
from kitproof.certificates.tests.factories import (
    create_certificate,
    create_certificate_type,
    create_requiring_category,
    get_day,
)
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_loan, create_returned_loan
from kitproof.qualifications.tests.factories import (
    create_qualification,
    create_qualification_type,
    create_restricted_asset,
    void_qualification,
)
from kitproof.reports.tests.downloads import download_pdf_text
from kitproof.workflows.categories import merge_categories, update_category
from tests.tenant import create_client


def download_state_text(tenant, asset, at):
    return download_pdf_text(
        create_client(tenant.supervisor), f"/assets/{asset.id}/state.pdf", at=at.isoformat()
    )


@pytest.fixture
def certificate_type(tenant):
    return create_certificate_type(tenant)


@pytest.fixture
def uncertified_asset(tenant, certificate_type):
    category = create_requiring_category(tenant, certificate_type)
    return create_inspection(tenant, create_asset(tenant, category_name=category.name)).asset


def test_later_pass_does_not_count(tenant):
    asset, at = create_asset(tenant), timezone.now()
    create_inspection(tenant, asset)

    assert "Readiness Check first Restrictions Has not passed a check yet" in download_state_text(
        tenant, asset, at
    )


def test_later_failure_does_not_count(tenant):
    asset, at = create_inspection(tenant).asset, timezone.now()
    create_inspection(tenant, asset, is_failed=True)

    assert "Readiness In date Restrictions None" in download_state_text(tenant, asset, at)


def test_issue_that_was_resolved_later_blocks(tenant):
    issue, at = create_issue(tenant), timezone.now()
    response = tenant.supervisor_client.post(f"/issues/{issue.id}/resolve", {"note": "Guard replaced"})

    assert response.status_code == 200
    assert "Do not use Restrictions Out of service: Guard is cracked" in download_state_text(
        tenant, issue.asset, at
    )


def test_interval_is_the_one_that_applied_then(tenant):
    asset = create_inspection(tenant).asset
    at = timezone.now() + timedelta(days=8)

    with time_machine.travel(at + timedelta(days=1)):
        create_client(tenant.supervisor).patch(f"/assets/{asset.id}", {"intervalDays": 30})

        assert "Readiness Check first Restrictions Check overdue" in download_state_text(tenant, asset, at)


def test_offline_pass_that_arrived_later_counts_and_is_marked(tenant):
    asset, at = create_asset(tenant), timezone.now()
    create_inspection(
        tenant, asset, startedAt=at.isoformat(), submittedAt=at.isoformat(), recordedOffline=True
    )

    text = download_state_text(tenant, asset, at)

    assert "Readiness In date Restrictions None Known at the time Check first" in text
    assert "Passed Entered later" in text


def test_backdated_certificate_is_marked_and_the_known_block_is_printed(
    tenant, uncertified_asset, certificate_type
):
    at = timezone.now()
    create_certificate(tenant, uncertified_asset, certificate_type)

    text = download_state_text(tenant, uncertified_asset, at)

    assert "Known at the time Do not use, without the records that were entered later" in text
    assert "Entered later" in text


def test_missing_certificate_is_named(tenant, uncertified_asset):
    text = download_state_text(tenant, uncertified_asset, timezone.now())

    assert "A required certificate is missing: Thorough examination" in text


def test_dangerous_defect_of_a_backdated_certificate_blocks(tenant, uncertified_asset, certificate_type):
    at = timezone.now()
    defects = [Defect("Cracked boom", "dangerous")]
    create_certificate(tenant, uncertified_asset, certificate_type, defects=defects)

    text = download_state_text(tenant, uncertified_asset, at)

    assert "Readiness Do not use Restrictions Out of service: Cracked boom" in text


def test_certificate_that_was_voided_later_counted_and_is_marked(tenant, uncertified_asset, certificate_type):
    certificate, at = create_certificate(tenant, uncertified_asset, certificate_type), timezone.now()
    void_certificate(actor=tenant.supervisor, certificate=certificate, reason="Wrong machine")

    text = download_state_text(tenant, uncertified_asset, at)

    assert "Do not use" not in text
    assert "Wrong machine" in text


def test_certificate_that_expired_later_was_in_force(tenant, uncertified_asset, certificate_type):
    create_certificate(tenant, uncertified_asset, certificate_type, expires_on=get_day(0))
    at = timezone.now()

    with time_machine.travel(at + timedelta(days=2)):
        assert "Do not use" not in download_state_text(tenant, uncertified_asset, at)


def test_requirement_that_was_removed_later_applied(tenant, uncertified_asset):
    at = timezone.now()
    target = merge_categories(
        actor=tenant.admin, source=uncertified_asset.category, target=create_category(tenant)
    )
    update_category(actor=tenant.admin, category=target, certificate_start_dates={})

    assert "Readiness Do not use" in download_state_text(tenant, uncertified_asset, at)


def test_holder_is_printed_with_the_qualification_of_that_time(tenant):
    qualification = create_qualification(tenant)
    loan, at = (
        create_loan(tenant, create_restricted_asset(tenant, qualification.qualification_type)),
        timezone.now(),
    )
    create_returned_loan(tenant, loan)
    void_qualification(tenant, qualification)

    holder_text = download_state_text(tenant, loan.asset, at).split("Who held it")[1]

    assert tenant.staff.name in holder_text
    assert "IPAF PAL card OP-204518" in holder_text


def test_unqualified_holder_is_printed_as_such(tenant):
    asset = create_restricted_asset(tenant, create_qualification_type(tenant))
    create_loan(tenant, asset, recorded_offline=True)

    assert "Not authorised: no IPAF PAL card" in download_state_text(tenant, asset, timezone.now())


@pytest.mark.parametrize(
    ("day_count", "expected_code"), [(1, "instant_in_future"), (-1, "instant_before_asset")]
)
def test_instant_outside_the_assets_history_is_refused(tenant, day_count, expected_code):
    query = {"at": (timezone.now() + timedelta(days=day_count)).isoformat()}

    assert (
        tenant.supervisor_client.get(f"/assets/{create_asset(tenant).id}/state.pdf", query).json()["code"]
        == expected_code
    )
