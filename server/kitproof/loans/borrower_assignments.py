"""An inspection that was required at a handover and skipped is assigned to the borrower during the loan.

The issuer takes the place of a borrower who cannot sign in.
"""

from uuid import UUID, uuid5

from django.db.models import Q, QuerySet

from kitproof.accounts.models import User
from kitproof.assets.restrictions import Readiness, get_readiness, list_asset_restrictions
from kitproof.assignments.lifecycle import cancel_assignments
from kitproof.assignments.models import OPEN_STATUSES, Assignment
from kitproof.assignments.selectors import Assignee
from kitproof.assignments.services import insert_assignments
from kitproof.checklists.models import Template
from kitproof.core.times import get_end_of_day, get_local_date
from kitproof.loans.models import Loan
from kitproof.loans.restrictions import get_handover_time
from kitproof.writes.transaction import Write


def assign_skipped_inspections(write: Write, loan: Loan) -> None:
    template_ids = find_skipped_template_ids(loan)
    if not template_ids or not get_responsible_user(loan).is_active:
        return
    # The due day is that of the handover even for a late loan, because only an inspection made on or after
    # it completes the assignment, and the borrower's may be next in the same outbox.
    time_zone = loan.site.time_zone
    due_at = get_end_of_day(get_local_date(get_handover_time(loan), time_zone), time_zone)
    equivalents = get_borrower_assignments(loan).filter(Q(is_recurring=True) | Q(due_at__lte=due_at))
    templates = Template.get_organisation_rows(write.organisation_id).filter(pk__in=template_ids)
    for template in templates.exclude(pk__in=equivalents.values("template_id")):
        insert_assignments(
            write,
            {derive_assignment_id(loan, template.id): loan.asset},
            template=template,
            assignee=Assignee(user_id=get_responsible_user(loan).id),
            due_at=due_at,
        )


def cancel_borrower_assignments(write: Write, loan: Loan) -> None:
    """Cancel what `assign_skipped_inspections` created for a closed loan, unless it was reassigned.

    One that was due before the loan ended stays open, because performance figures omit cancelled ones.
    """
    assignments = [
        assignment
        for assignment in get_borrower_assignments(loan).filter(due_at__gte=loan.returned_at)
        if assignment.id == derive_assignment_id(loan, assignment.template_id)
    ]
    cancel_assignments(write, assignments)


def find_skipped_template_ids(loan: Loan) -> set[str]:
    """Return the templates that were required at the handover and still are, or none for a blocked asset."""
    asset = loan.asset
    current_restrictions = list_asset_restrictions(asset, at=loan.received_at)
    if get_readiness(current_restrictions) != Readiness.CHECK_REQUIRED:
        return set()
    current_ids = {restriction.ref_id for restriction in current_restrictions}
    skipped_ids = current_ids & {restriction.get("refId") for restriction in loan.restrictions}
    summaries = [*asset.schedule_summaries, *asset.one_off_summaries]
    return {summary["templateId"] for summary in summaries if summary["id"] in skipped_ids}


def get_responsible_user(loan: Loan) -> User:
    return loan.borrower_user if loan.borrower_user.can_sign_in else loan.issued_by


def get_borrower_assignments(loan: Loan) -> QuerySet[Assignment]:
    # The related manager gives each row the `loan.asset` instance, which this write also updates.
    return loan.asset.assignments.filter(assignee_user=get_responsible_user(loan), status__in=OPEN_STATUSES)


def derive_assignment_id(loan: Loan, template_id: UUID) -> UUID:
    return uuid5(loan.id, str(template_id))
