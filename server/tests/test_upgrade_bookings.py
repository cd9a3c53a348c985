import pytest
from django.db.models import F

from kitproof.loans.models import LoanRequest
from kitproof.loans.reservations import build_booked_periods

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("release", ["1.1.0"], indirect=True)
class TestUpgradedRequests:
    def test_each_is_its_own_booking_from_when_it_was_made(self, release):
        assert not LoanRequest.unscoped.exclude(booking_id=F("id"), start_at=F("requested_at")).exists()

    def test_approved_request_reserves_its_asset(self, release):
        loan_request = LoanRequest.unscoped.get(status="approved")

        assert loan_request.asset.booked_periods == build_booked_periods([loan_request])

    def test_cancelled_request_names_the_actor_of_its_audit_entry(self, release):
        loan_request = LoanRequest.unscoped.get(status="cancelled")

        assert loan_request.cancelled_by_id == loan_request.borrower_user_id
