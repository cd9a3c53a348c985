from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import create_conflicting_loan, create_loan
from kitproof.loans.tests.queries import get_asset, list_notification_titles


def post_settlement(tenant, loan, kept_loan_id):
    return tenant.supervisor_client.post(
        f"/loans/{loan.id}/settle", {"keptLoanId": kept_loan_id, "note": "Checked the vans"}
    )


def get_loan_state(loan):
    loan.refresh_from_db()
    return loan.status, loan.has_conflict


def test_conflict_notifies_supervisors(tenant):
    create_conflicting_loan(tenant)

    assert list_notification_titles(tenant.supervisor) == ["Loan to settle"]


def test_keeping_the_conflicting_loan_closes_the_first(tenant):
    first_loan = create_loan(tenant)
    second_loan = create_conflicting_loan(tenant, first_loan)

    post_settlement(tenant, second_loan, second_loan.id)

    assert get_loan_state(first_loan) == ("returned", False)
    assert get_loan_state(second_loan) == ("active", False)


def test_keeping_the_first_loan_closes_the_conflicting_one(tenant):
    first_loan = create_loan(tenant)
    second_loan = create_conflicting_loan(tenant, first_loan)

    post_settlement(tenant, second_loan, first_loan.id)

    assert get_loan_state(first_loan) == ("active", False)
    assert get_loan_state(second_loan) == ("returned", False)


def test_keeping_no_loan_makes_asset_available(tenant):
    loan = create_conflicting_loan(tenant)

    post_settlement(tenant, loan, None)

    assert get_asset(tenant, loan.asset_id)["status"] == "available"


def test_settlement_dismisses_the_notifications_of_a_closed_loan(tenant):
    post_settlement(tenant, create_conflicting_loan(tenant), None)

    assert list_notification_titles(tenant.admin, read_at=None) == []


def test_settlement_keeps_the_block_warning_of_the_kept_loan(tenant):
    loan = create_loan(tenant, create_issue(tenant).asset, recorded_offline=True)

    post_settlement(tenant, loan, loan.id)

    assert list_notification_titles(tenant.staff, read_at=None) == ["Do not use Circular saw"]


def test_settlement_cannot_close_a_loan_without_conflict(tenant):
    assert post_settlement(tenant, create_loan(tenant), None).json()["code"] == "loan_already_settled"


def test_kept_loan_of_another_asset_is_refused(tenant):
    response = post_settlement(tenant, create_conflicting_loan(tenant), create_loan(tenant).id)

    assert list(response.json()["fieldErrors"]) == ["keptLoanId"]
