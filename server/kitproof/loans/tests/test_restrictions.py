from datetime import timedelta
from uuid import uuid4

import time_machine
from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.issues.services import resolve_issue
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_inspected_asset, create_loan
from kitproof.loans.tests.requests import post_loan
from kitproof.workflows.assets import archive_asset


def create_advisory_issue(tenant):
    asset = create_inspected_asset(tenant)
    return create_issue(tenant, asset, severity="medium", description="Cable sheath split")


def build_issue_restriction(issue_id):
    return {
        "code": "open_issue",
        "level": "advisory",
        "refId": str(issue_id),
        "description": "Cable sheath split",
    }


def post_late_loan(tenant, asset, delay=timedelta(hours=1)):
    return post_loan(tenant, asset, outAt=timezone.now() - delay, recordedOffline=True)


def list_codes(response):
    return [restriction["code"] for restriction in response.json()["restrictions"]]


def test_loan_of_ready_asset_has_no_restrictions(tenant):
    assert list_codes(post_loan(tenant, create_inspected_asset(tenant))) == []


def test_required_inspection_is_stored_and_does_not_refuse_the_loan(tenant):
    response = post_loan(tenant, create_asset(tenant))

    assert (response.status_code, list_codes(response)) == (201, ["never_inspected"])


def test_shown_restriction_is_stored_once_as_shown(tenant):
    issue = create_advisory_issue(tenant)
    restriction = build_issue_restriction(issue.id)

    response = post_loan(tenant, issue.asset, shownRestrictions=[restriction])

    assert response.json()["restrictions"] == [restriction | {"wasShown": True}]


def test_restriction_that_the_device_did_not_send_is_stored_as_not_shown(tenant):
    issue = create_advisory_issue(tenant)

    response = post_loan(tenant, issue.asset)

    assert response.json()["restrictions"] == [build_issue_restriction(issue.id) | {"wasShown": False}]


def test_shown_restriction_is_kept_if_the_server_does_not_have_it(tenant):
    restriction = build_issue_restriction(uuid4())

    response = post_loan(tenant, create_inspected_asset(tenant), shownRestrictions=[restriction])

    assert response.json()["restrictions"] == [restriction | {"wasShown": True}]


def test_unknown_shown_restriction_code_is_refused(tenant):
    shown_restrictions = [{"code": "rusty", "level": "advisory"}]

    response = post_loan(tenant, create_asset(tenant), shownRestrictions=shown_restrictions)

    assert list(response.json()["fieldErrors"]) == ["shownRestrictions.0.code"]


def test_stored_restriction_outlives_its_issue(tenant):
    issue = create_advisory_issue(tenant)
    loan = create_loan(tenant, issue.asset)

    resolve_issue(actor=tenant.supervisor, issue=issue, note="Replaced the cable")

    assert list_codes(tenant.staff_client.get(f"/loans/{loan.id}")) == ["open_issue"]


def test_offline_loan_stores_the_blocking_issue_that_preceded_it(tenant):
    issue = create_issue(tenant, create_inspected_asset(tenant))

    assert list_codes(post_loan(tenant, issue.asset, recordedOffline=True)) == ["blocking_issue"]


def test_late_loan_omits_an_issue_reported_after_the_handover(tenant):
    assert list_codes(post_late_loan(tenant, create_advisory_issue(tenant).asset)) == []


def test_late_loan_omits_an_archiving_after_the_handover(tenant):
    asset = archive_asset(actor=tenant.admin, asset=create_inspected_asset(tenant))

    assert list_codes(post_late_loan(tenant, asset)) == []


def test_late_loan_omits_a_reinspection_required_after_the_handover(tenant):
    issue = create_issue(tenant, create_inspected_asset(tenant))
    resolve_issue(actor=tenant.supervisor, issue=issue, note="Replaced the guard")

    assert list_codes(post_late_loan(tenant, issue.asset)) == []


def test_late_loan_omits_a_schedule_that_lapsed_after_the_handover(tenant):
    with time_machine.travel(timezone.now() - timedelta(days=8)):
        asset = create_inspected_asset(tenant)

    assert list_codes(post_late_loan(tenant, asset, timedelta(days=2))) == []


def test_online_loan_from_a_slow_device_is_evaluated_at_server_time(tenant):
    asset = create_advisory_issue(tenant).asset

    response = post_loan(tenant, asset, outAt=timezone.now() - timedelta(hours=1))

    assert list_codes(response) == ["open_issue"]
