import pytest

from kitproof.certificates.defects import Defect
from kitproof.certificates.tasks import scan_due_blocks
from kitproof.certificates.tests.factories import (
    build_certificate_body,
    create_certificate,
    get_day,
    get_day_start,
)
from kitproof.certificates.tests.queries import fetch_json, get_status, list_codes, list_urgent_titles
from kitproof.loans.tests.factories import create_loan
from tests.tenant import create_client


@pytest.fixture
def timed_issue_id(tenant, asset, certificate_type):
    """The issue of a defect that must be repaired by tomorrow."""
    defects = [Defect("Worn chain", "timed", get_day(1))]
    return create_certificate(tenant, asset, certificate_type, defects=defects).defects[0]["issueId"]


@pytest.mark.parametrize(
    ("kind", "expected_severity", "expected_code"),
    [
        ("dangerous", "critical", "blocking_issue"),
        ("timed", "high", "open_issue"),
        ("observation", "low", "open_issue"),
    ],
)
def test_defect_opens_an_issue(tenant, asset, certificate_type, kind, expected_severity, expected_code):
    defects = [{"description": "Worn chain", "kind": kind, "fixBy": get_day(0)}]
    body = build_certificate_body(asset, certificate_type, defects=defects)

    [defect] = tenant.supervisor_client.post("/certificates", body).json()["defects"]

    assert fetch_json(tenant, f"/issues/{defect['issueId']}")["severity"] == expected_severity
    assert list_codes(tenant, asset) == [expected_code]


def test_timed_defect_needs_its_date(tenant, asset, certificate_type):
    body = build_certificate_body(asset, certificate_type, defects=[{"description": "Worn", "kind": "timed"}])

    response = tenant.supervisor_client.post("/certificates", body)

    assert list(response.json()["fieldErrors"]) == ["defects.0.fixBy"]


def test_dangerous_defect_warns_the_holder(tenant):
    create_certificate(tenant, create_loan(tenant).asset, defects=[Defect("Cracked guard", "dangerous")])

    assert list_urgent_titles(tenant.staff) == ["Do not use Circular saw"]


def test_later_certificate_resolves_no_defect(tenant, asset, certificate_type):
    create_certificate(tenant, asset, certificate_type, defects=[Defect("Cracked weld", "dangerous")])

    create_certificate(tenant, asset, certificate_type, examined_on=get_day(0))

    assert list_codes(tenant, asset) == ["blocking_issue"]


@pytest.mark.usefixtures("timed_issue_id")
def test_timed_defect_blocks_after_its_date(tenant, asset, time_machine):
    time_machine.move_to(get_day_start(2))

    assert (get_status(tenant, asset), list_codes(tenant, asset)) == ("out_of_service", ["blocking_issue"])


@pytest.mark.usefixtures("timed_issue_id")
def test_scan_tells_the_holder_and_supervisors_of_a_missed_date(tenant, asset, time_machine):
    create_loan(tenant, asset)
    time_machine.move_to(get_day_start(2))

    scan_due_blocks()

    assert list_urgent_titles(tenant.staff) == ["Do not use Scissor lift"]
    assert list_urgent_titles(tenant.supervisor) == ["Out of service: Scissor lift"]


@pytest.mark.parametrize(("day_offset", "expected_reason"), [(1, "first_check"), (2, "reinspection")])
def test_only_a_late_repair_requires_a_reinspection(
    tenant, asset, timed_issue_id, time_machine, day_offset, expected_reason
):
    time_machine.move_to(get_day_start(day_offset))

    create_client(tenant.supervisor).post(f"/issues/{timed_issue_id}/resolve", {"note": "New chain"})

    payload = fetch_json(tenant, f"/assets/{asset.id}")
    assert (payload["status"], payload["schedules"][0]["dueReason"]) == ("available", expected_reason)
