from datetime import timedelta

from kitproof.infrastructure.celery_tasks import schedule_task
from kitproof.loans.loan_requests import expire_requests
from kitproof.loans.services import mark_overdue_loans


@schedule_task(timedelta(seconds=15))
def scan_overdue_loans() -> None:
    mark_overdue_loans()


@schedule_task(timedelta(seconds=15))
def scan_expired_requests() -> None:
    expire_requests()
