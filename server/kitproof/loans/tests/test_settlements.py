import pytest

from kitproof.issues.tests.factories import create_issue
from kitproof.loans.tests.factories import (
    build_condition,
    create_conflicting_loan,
    create_loan,
    create_returned_loan,
)
from kitproof.loans.tests.queries import get_asset, list_notification_titles
from kitproof.loans.tests.requests import post_return, post_settlement
from kitproof.reports.tests.downloads import download_pdf_text


def get_loan_state(loan):
    loan.refresh_from_db()
    return loan.status, loan.has_conflict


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

    assert "Do not use Circular saw" in list_notification_titles(tenant.staff, read_at=None)


def test_settlement_cannot_close_a_loan_without_conflict(tenant):
    assert post_settlement(tenant, create_loan(tenant), None).json()["code"] == "loan_already_settled"


def test_kept_loan_of_another_asset_is_refused(tenant):
    response = post_settlement(tenant, create_conflicting_loan(tenant), create_loan(tenant).id)

    assert list(response.json()["fieldErrors"]) == ["keptLoanId"]


def create_loan_closed_by_settlement(tenant):
    loan = create_loan(tenant)
    post_settlement(tenant, loan, create_conflicting_loan(tenant, loan).id)
    return loan


def test_settlement_confirms_the_holder_after_the_other_loan_was_returned(tenant):
    open_loan = create_loan(tenant)
    create_returned_loan(tenant, create_conflicting_loan(tenant, open_loan))

    post_settlement(tenant, open_loan, open_loan.id)

    assert get_loan_state(open_loan) == ("active", False)


def test_second_settlement_is_refused(tenant):
    loan = create_conflicting_loan(tenant)
    post_settlement(tenant, loan, loan.id)

    assert post_settlement(tenant, loan, None).json()["code"] == "loan_already_settled"


def test_loan_that_the_supervisor_did_not_see_stays_in_conflict(tenant):
    first_loan = create_loan(tenant)
    second_loan = create_conflicting_loan(tenant, first_loan)
    unseen_loan = create_conflicting_loan(tenant, first_loan)

    post_settlement(tenant, second_loan, None, loanIds=[first_loan.id, second_loan.id])

    assert get_loan_state(unseen_loan) == ("active", True)


def test_settlement_tells_each_borrower_their_outcome(tenant):
    kept_loan = create_loan(tenant)
    closed_loan = create_conflicting_loan(tenant, kept_loan)

    post_settlement(tenant, closed_loan, kept_loan.id)

    assert list_notification_titles(kept_loan.borrower_user) == ["Loan confirmed"]
    assert list_notification_titles(closed_loan.borrower_user) == ["Loan closed"]


@pytest.mark.parametrize("path", ["/loans", "/me/export"])
def test_borrower_does_not_receive_the_settlement_note(tenant, path):
    loan = create_loan_closed_by_settlement(tenant)

    body = tenant.staff_client.get(path).getvalue().decode()

    assert (str(loan.id) in body, "Checked the vans" in body) == (True, False)


def test_only_a_supervisors_pdf_prints_the_settlement_note(tenant):
    path = f"/loans/{create_loan_closed_by_settlement(tenant).id}/evidence.pdf"

    assert "Checked the vans" in download_pdf_text(tenant.supervisor_client, path)
    assert "Checked the vans" not in download_pdf_text(tenant.staff_client, path)


def test_return_that_arrives_after_the_settlement_becomes_the_loans_return(tenant):
    loan = create_loan_closed_by_settlement(tenant)

    body = post_return(
        tenant.staff_client, loan, returnCondition=build_condition(2), recordedOffline=True
    ).json()

    assert (body["returnCondition"]["score"], body["duplicateReturns"], body["needsReview"]) == (2, [], True)


def test_pdf_shows_a_return_that_arrived_after_the_settlement(tenant):
    loan = create_loan_closed_by_settlement(tenant)
    post_return(tenant.staff_client, loan, recordedOffline=True)

    assert "Status Returned" in download_pdf_text(tenant.supervisor_client, f"/loans/{loan.id}/evidence.pdf")
