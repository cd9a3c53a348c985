from datetime import timedelta

from kitproof.infrastructure.celery_tasks import schedule_task
from kitproof.loans.loan_requests import expire_requests
from kitproof.loans.services import escalate_overdue_loans, mark_overdue_loans
from kitproof.loans.unqualified_borrowers import warn_unqualified_borrowers


@schedule_task(timedelta(seconds=15))
def scan_overdue_loans() -> None:
    mark_overdue_loans()


@schedule_task(timedelta(minutes=1))
def scan_overdue_loans_without_issuer() -> None:
    escalate_overdue_loans()


@schedule_task(timedelta(seconds=15))
def scan_expired_requests() -> None:
    expire_requests()


@schedule_task(timedelta(minutes=1))
def scan_unqualified_borrowers() -> None:
    warn_unqualified_borrowers()
