"""Warns a user who holds or has reserved an asset, and lacks the qualification for it.

One scan covers every cause: an expiry, a voided qualification, a new requirement or a change of category.
"""

from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime

from django.db.models import Prefetch
from django.utils import timezone

from kitproof.assets.restrictions import find_user_block
from kitproof.loans import messages
from kitproof.loans.models import Loan, LoanRequest, LoanRequestStatus
from kitproof.notifications.services import Message, select_unsent_messages, send_notifications
from kitproof.qualifications.models import Qualification
from kitproof.qualifications.selectors import build_user_state
from kitproof.writes.transaction import begin_system_write


def warn_unqualified_borrowers() -> None:
    warnings_by_organisation_id = defaultdict(list)
    for row in list_rows_needing_qualification():
        if warning := build_warning(row, at=timezone.now()):
            warnings_by_organisation_id[row.organisation_id].append(warning)
    for organisation_id, warnings in warnings_by_organisation_id.items():
        # Most scans have nothing new to send, and then take no lock.
        if select_unsent_messages(organisation_id, warnings):
            with begin_system_write(organisation_id) as write:
                send_notifications(write, warnings)


def list_rows_needing_qualification() -> Iterator[Loan | LoanRequest]:
    open_loans = Loan.unscoped.filter(returned_at=None)
    approved_requests = LoanRequest.unscoped.filter(status=LoanRequestStatus.APPROVED)
    qualifications = Prefetch("borrower_user__qualifications", Qualification.unscoped.filter(voided_at=None))
    for rows in (open_loans, approved_requests):
        yield from (
            rows.filter(asset__category__qualification_type_ids__len__gt=0)
            .select_related("asset__category", "asset__site")
            .prefetch_related(qualifications)
        )


def build_warning(row: Loan | LoanRequest, *, at: datetime) -> Message | None:
    block = find_user_block(build_user_state(row.asset, row.borrower_user.qualifications.all()), at=at)
    return messages.build_unqualified_message(row, block) if block else None
