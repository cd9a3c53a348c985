from datetime import timedelta

import pytest

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.queries import list_restriction_codes
from kitproof.assignments.tests.factories import find_recurring_assignment
from kitproof.audit_chain.models import AuditEntry
from kitproof.certificates.tasks import scan_due_blocks
from kitproof.certificates.tests.factories import create_certificate, get_day, get_day_start
from kitproof.certificates.tests.queries import fetch_json, get_status, list_codes, list_urgent_titles
from kitproof.core.times import format_iso_instant
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import build_loan_body, create_approved_request, create_loan
from tests.tenant import create_client


@pytest.fixture
def expires_at(tenant, asset, certificate_type):
    """The midnight at which the certificate of `asset` expires."""
    create_certificate(tenant, asset, certificate_type, expires_on=get_day(1))
    return get_day_start(2)


def test_certificate_is_valid_to_the_end_of_its_last_day(tenant, asset, expires_at, time_machine):
    time_machine.move_to(expires_at - timedelta(milliseconds=1), tick=False)

    assert (get_status(tenant, asset), list_codes(tenant, asset)) == ("available", ["certificate_due"])


def test_asset_is_blocked_at_midnight_before_any_scan(tenant, asset, expires_at, time_machine):
    time_machine.move_to(expires_at, tick=False)

    payload = fetch_json(tenant, f"/assets/{asset.id}")

    assert (payload["status"], payload["readiness"]) == ("out_of_service", "blocked")
    assert payload["statusChangedAt"] == format_iso_instant(expires_at)


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ({"status": "out_of_service"}, 1),
        ({"status": "available"}, 0),
        ({"readiness": "blocked"}, 1),
        ({"readiness": "check_required"}, 0),
    ],
)
def test_filters_follow_the_clock_before_any_scan(tenant, expires_at, time_machine, query, expected_count):
    time_machine.move_to(expires_at)

    assert len(fetch_json(tenant, "/assets", **query)["results"]) == expected_count


def test_loan_is_refused_before_any_scan(tenant, asset, expires_at, time_machine):
    time_machine.move_to(expires_at)

    response = create_client(tenant.supervisor).post("/loans", build_loan_body(asset, tenant.staff))

    assert (response.status_code, response.json()["code"]) == (409, "asset_out_of_service")


def test_scan_audits_the_status_once(asset, expires_at, time_machine):
    time_machine.move_to(expires_at)

    scan_due_blocks()
    scan_due_blocks()

    entries = AuditEntry.unscoped.filter(entity_id=asset.id, at__gte=expires_at)
    assert list(entries.values_list("action", "actor_id")) == [("status_changed", None)]


def test_scan_warns_the_holder_once(tenant, asset, expires_at, time_machine):
    create_loan(tenant, asset)
    time_machine.move_to(expires_at)

    scan_due_blocks()
    scan_due_blocks()

    assert list_urgent_titles(tenant.staff) == ["Do not use Scissor lift"]


def test_write_between_the_expiry_and_the_scan_loses_no_warning(tenant, asset, expires_at, time_machine):
    create_loan(tenant, asset)
    time_machine.move_to(expires_at)
    create_issue(tenant, asset, severity="low")

    scan_due_blocks()

    assert list_urgent_titles(tenant.staff) == ["Do not use Scissor lift"]


def test_offline_loan_that_arrives_after_the_scan_warns_the_holder(tenant, asset, expires_at, time_machine):
    body = build_loan_body(asset, tenant.staff, recordedOffline=True, dueAt=get_day_start(5))
    time_machine.move_to(expires_at)
    scan_due_blocks()

    create_client(tenant.supervisor).post("/loans", body)

    assert list_urgent_titles(tenant.staff) == ["Do not use Scissor lift"]


def test_scan_warns_the_user_who_reserved_the_asset(tenant, asset, expires_at, time_machine):
    create_approved_request(tenant, asset, due_at=get_day_start(5))
    time_machine.move_to(expires_at)

    scan_due_blocks()

    assert list_urgent_titles(tenant.staff) == ["Do not use Scissor lift"]


def test_renewal_in_time_warns_nobody(tenant, asset, certificate_type, expires_at, time_machine):
    create_loan(tenant, asset)
    create_certificate(tenant, asset, certificate_type, examined_on=get_day(0))
    time_machine.move_to(expires_at)

    scan_due_blocks()

    assert (get_status(tenant, asset), list_urgent_titles(tenant.staff)) == ("on_loan", [])


class TestScheduleThatLapsesWhileUncertified:
    @pytest.fixture(autouse=True)
    def renew_certificate_late(self, tenant, asset, certificate_type, expires_at, time_machine):
        create_inspection(tenant, asset)
        time_machine.move_to(expires_at)
        scan_due_blocks()
        time_machine.shift(timedelta(days=14))
        create_certificate(tenant, asset, certificate_type, examined_on=get_day(0))

    def test_assignment_is_due_at_the_end_of_the_next_day(self, asset):
        assert find_recurring_assignment(asset).due_at == get_day_start(2) - timedelta(seconds=1)

    def test_inspection_stays_required(self, asset):
        assert list_restriction_codes(asset) == ["inspection_overdue"]


def get_expiry_time(tenant, asset):
    return fetch_json(tenant, f"/assets/{asset.id}")["certificates"][0]["expiresAt"]


@pytest.mark.usefixtures("expires_at")
def test_expiry_follows_the_asset_to_another_time_zone(tenant, asset):
    site = SiteFactory(organisation=tenant.organisation, time_zone="Asia/Tokyo")

    tenant.supervisor_client.patch(f"/assets/{asset.id}", {"siteId": site.id})

    assert get_expiry_time(tenant, asset) == format_iso_instant(get_day_start(2, "Asia/Tokyo"))


@pytest.mark.usefixtures("expires_at")
def test_expiry_follows_a_corrected_time_zone(tenant, asset):
    tenant.admin_client.patch(f"/sites/{tenant.site.id}", {"timeZone": "Asia/Tokyo"})

    assert get_expiry_time(tenant, asset) == format_iso_instant(get_day_start(2, "Asia/Tokyo"))
