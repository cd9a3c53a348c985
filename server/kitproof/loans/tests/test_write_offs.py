from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from kitproof.loans.models import Loan
from kitproof.loans.tests.factories import create_conflicting_loan, create_loan, create_returned_loan
from kitproof.loans.tests.queries import get_asset, get_loan, list_notification_titles
from kitproof.loans.tests.requests import post_return, post_write_off
from kitproof.reports.tests.downloads import ALL_DATES, download_csv_rows, download_pdf_text


def create_written_off_loan(tenant, **overrides):
    loan = create_loan(tenant)
    post_write_off(tenant, loan, **overrides)
    return loan


def test_write_off_closes_the_loan_without_a_signature(tenant):
    loan = post_write_off(tenant, create_loan(tenant), reference="CR 1234").json()

    assert (loan["status"], loan["returnSignatureKey"]) == ("returned", None)
    assert (loan["writeOff"]["outcome"], loan["writeOff"]["reference"]) == ("stolen", "CR 1234")


@pytest.mark.parametrize("outcome", ["lost", "stolen"])
def test_lost_or_stolen_asset_is_missing(tenant, outcome):
    asset = get_asset(tenant, create_written_off_loan(tenant, outcome=outcome).asset_id)

    assert (asset["status"], bool(asset["missingSince"]), asset["loanDueAt"]) == (
        "out_of_service",
        True,
        None,
    )


def test_destroyed_asset_is_archived_as_scrapped(tenant):
    asset = get_asset(tenant, create_written_off_loan(tenant, outcome="destroyed").asset_id)

    assert (asset["status"], asset["archiveReason"]) == ("archived", "scrapped")


def test_write_off_needs_a_note(tenant):
    assert list(post_write_off(tenant, create_loan(tenant), note=" ").json()["fieldErrors"]) == ["note"]


def test_write_off_notifies_the_borrower(tenant):
    create_written_off_loan(tenant)

    assert list_notification_titles(tenant.staff) == ["Loan closed"]


def test_repeated_client_id_returns_the_stored_write_off(tenant):
    client_id = uuid4()
    loan = create_written_off_loan(tenant, clientId=client_id)

    response = post_write_off(tenant, loan, clientId=client_id, outcome="lost")

    assert response.json()["writeOff"]["outcome"] == "stolen"


def test_returned_loan_cannot_be_written_off(tenant):
    assert post_write_off(tenant, create_returned_loan(tenant)).json()["code"] == "loan_already_returned"


def test_write_off_leaves_an_overlapping_loan_in_conflict(tenant):
    open_loan = create_loan(tenant)

    post_write_off(tenant, create_conflicting_loan(tenant, open_loan))

    assert get_loan(tenant, open_loan)["hasConflict"] is True


def test_return_after_a_write_off_notifies_supervisors(tenant):
    post_return(tenant.staff_client, create_written_off_loan(tenant), recordedOffline=True)

    assert list_notification_titles(tenant.supervisor) == ["Returned after a write-off"]


def test_return_after_a_write_off_keeps_the_asset_blocked(tenant):
    loan = create_written_off_loan(tenant)

    post_return(tenant.staff_client, loan, recordedOffline=True)

    assert get_asset(tenant, loan.asset_id)["readiness"] == "blocked"


@pytest.mark.parametrize("path", ["/loans/{id}/evidence.pdf", "/reports/loans.pdf"])
def test_pdf_prints_the_write_off(tenant, path):
    loan = create_written_off_loan(tenant, reference="CR 1234")

    text = download_pdf_text(tenant.supervisor_client, path.format(id=loan.id), **ALL_DATES)

    assert "Written off as stolen" in text
    assert "Taken from the van Reference: CR 1234" in text


def test_csv_does_not_show_a_write_off_as_a_return(tenant):
    create_written_off_loan(tenant)

    [row] = download_csv_rows(tenant.admin_client, "loans")

    assert (row["status"], row["returned_at"], row["write_off_outcome"]) == ("written_off", "", "stolen")


class TestCorrectionAfterLostResponse:
    def post_correction(self, tenant, first_outcome, outcome):
        first_id = uuid4()
        loan = create_written_off_loan(tenant, clientId=first_id, outcome=first_outcome)
        return post_write_off(tenant, loan, replacedClientIds=[first_id], outcome=outcome).json()

    def test_correction_replaces_the_write_off(self, tenant):
        assert self.post_correction(tenant, "lost", "stolen")["writeOff"]["outcome"] == "stolen"

    @pytest.mark.parametrize(
        ("first_outcome", "outcome", "expected_status"),
        [("lost", "destroyed", "archived"), ("destroyed", "lost", "out_of_service")],
    )
    def test_asset_follows_the_corrected_outcome(self, tenant, first_outcome, outcome, expected_status):
        loan = self.post_correction(tenant, first_outcome, outcome)

        assert get_asset(tenant, loan["assetId"])["status"] == expected_status

    def test_write_off_is_not_corrected_after_a_signed_return(self, tenant):
        first_id = uuid4()
        loan = create_written_off_loan(tenant, clientId=first_id)
        post_return(tenant.staff_client, loan, recordedOffline=True)

        assert post_write_off(tenant, loan, replacedClientIds=[first_id]).status_code == 409

    def test_write_off_is_not_corrected_after_an_hour(self, tenant):
        first_id = uuid4()
        loan = create_written_off_loan(tenant, clientId=first_id)
        Loan.unscoped.update(written_off_at=timezone.now() - timedelta(minutes=61))

        assert post_write_off(tenant, loan, replacedClientIds=[first_id]).status_code == 409
