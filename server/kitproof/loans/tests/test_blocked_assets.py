from datetime import timedelta

from kitproof.assets.tests.factories import create_asset
from kitproof.inspections.tests.factories import create_inspection
from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import (
    build_condition,
    create_approved_request,
    create_loan,
    create_loan_request,
    create_returned_loan,
)
from kitproof.loans.tests.queries import list_notification_titles
from kitproof.loans.tests.requests import post_extension, post_loan, post_request
from kitproof.workflows.assets import archive_asset


def list_warnings(user):
    return list_notification_titles(user, is_urgent=True)


def get_refusal(response):
    return response.status_code, response.json()["code"]


def post_one_day_extension(tenant, loan):
    return post_extension(tenant, loan, loan.due_at + timedelta(days=1))


def test_request_for_blocked_asset_is_refused(tenant):
    assert get_refusal(post_request(tenant, create_issue(tenant).asset)) == (409, "asset_out_of_service")


def test_approval_for_blocked_asset_is_refused(tenant):
    loan_request = create_loan_request(tenant)
    create_issue(tenant, loan_request.asset)

    response = tenant.supervisor_client.post(f"/loan-requests/{loan_request.id}/approve", {})

    assert get_refusal(response) == (409, "asset_out_of_service")


def test_extension_for_blocked_asset_is_refused(tenant):
    loan = create_loan(tenant)
    create_issue(tenant, loan.asset)

    assert get_refusal(post_one_day_extension(tenant, loan)) == (409, "asset_out_of_service")


def test_extension_for_archived_asset_is_refused(tenant):
    asset = archive_asset(actor=tenant.admin, asset=create_asset(tenant))
    loan = create_loan(tenant, asset, recorded_offline=True)

    assert get_refusal(post_one_day_extension(tenant, loan)) == (409, "asset_archived")


def test_advisory_issue_does_not_refuse_an_extension(tenant):
    loan = create_loan(tenant)
    create_issue(tenant, loan.asset, severity="low")

    assert post_one_day_extension(tenant, loan).status_code == 200


def test_failed_inspection_warns_borrower(tenant):
    create_inspection(tenant, create_loan(tenant).asset, author=tenant.supervisor, is_failed=True)

    assert list_warnings(tenant.staff) == ["Do not use Circular saw"]


def test_advisory_issue_does_not_warn_borrower(tenant):
    create_issue(tenant, create_loan(tenant).asset, severity="low")

    assert list_warnings(tenant.staff) == []


def test_blocking_issue_warns_user_with_approved_request(tenant):
    create_issue(tenant, create_approved_request(tenant).asset, actor=tenant.admin)

    assert list_warnings(tenant.staff) == ["Do not use Circular saw"]


def test_blocking_issue_does_not_warn_user_with_undecided_request(tenant):
    create_issue(tenant, create_loan_request(tenant).asset, actor=tenant.admin)

    assert list_warnings(tenant.staff) == []


def test_unserviceable_return_warns_user_with_approved_request(tenant):
    loan = create_loan(tenant, borrower_user=tenant.admin)
    create_approved_request(tenant, loan.asset)

    create_returned_loan(tenant, loan, return_condition=build_condition(1))

    assert list_warnings(tenant.staff) == ["Do not use Circular saw"]


def test_offline_loan_of_blocked_asset_warns_borrower(tenant):
    post_loan(tenant, create_issue(tenant).asset, recordedOffline=True)

    assert list_warnings(tenant.staff) == ["Do not use Circular saw"]


def test_offline_loan_of_archived_asset_warns_borrower(tenant):
    post_loan(tenant, archive_asset(actor=tenant.admin, asset=create_asset(tenant)), recordedOffline=True)

    assert list_warnings(tenant.staff) == ["Do not use Circular saw"]
