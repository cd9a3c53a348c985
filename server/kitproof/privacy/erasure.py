"""Anonymises a user. Compliance records keep the user's id, and show the replacement name."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

import orjson

from kitproof.accounts.models import User
from kitproof.accounts.users import revoke_access
from kitproof.assignments import messages as assignment_messages
from kitproof.assignments.lifecycle import change_assignees
from kitproof.assignments.selectors import Assignee, get_open_assignments
from kitproof.audit_chain.models import AuditPayload
from kitproof.audit_chain.services import PAYLOADS_ERASED_ACTION
from kitproof.hr.models import HrConnection
from kitproof.loans.models import OPEN_REQUEST_STATUSES, LoanRequest, LoanRequestStatus
from kitproof.notifications.inbox import dismiss_notifications
from kitproof.notifications.models import NotificationSettings
from kitproof.writes.transaction import Write

PERSONAL_PAYLOAD_KEYS = ["name", "email", "note", "decisionReason"]


def erase_user(write: Write, user: User) -> None:
    revoke_access(write, user)
    anonymise_account(write, user)
    release_open_assignments(write, user)
    cancel_open_loan_requests(write, user)
    erase_shifts(write, user)
    delete_notifications(write, user)
    clear_unmatched_hr_people(write)
    request_ids = clear_request_texts(user)
    erase_audit_payloads(write, user, [user.id, *request_ids])


def anonymise_account(write: Write, user: User) -> None:
    # `write.update_row` would copy the previous name and email into a new audit payload.
    user.name = f"Former user {user.id.hex[:4].upper()}"
    user.email = None
    user.set_unusable_password()
    user.save(update_fields=["name", "email", "password"])
    write.update_row(
        user,
        action="erased",
        erased_at=write.now,
        team_ids=[],
        biometric_enabled=False,
        must_change_password=False,
        invitation_expires_at=None,
    )


def release_open_assignments(write: Write, user: User) -> None:
    """Pass each open assignment to its asset's responsible team, or leave it unassigned."""
    assignments = get_open_assignments(user.organisation_id).filter(assignee_user=user)
    assignees = {
        assignment: Assignee(team_id=assignment.asset.responsible_team_id)
        for assignment in assignments.select_related("asset")
    }
    reassigned = change_assignees(write, assignees)
    write.update_rows((assignment, {"is_manually_assigned": False}) for assignment in reassigned)
    assignment_messages.notify_assignees(write, reassigned, assignment_messages.ASSIGNED)


def cancel_open_loan_requests(write: Write, user: User) -> None:
    loan_requests = LoanRequest.get_organisation_rows(user.organisation_id)
    open_requests = list(loan_requests.filter(borrower_user=user, status__in=OPEN_REQUEST_STATUSES))
    changes = {"status": LoanRequestStatus.CANCELLED}
    write.update_rows(((loan_request, changes) for loan_request in open_requests), action="cancelled")
    dismiss_notifications(write, [loan_request.id for loan_request in open_requests])


def erase_shifts(write: Write, user: User) -> None:
    write.delete_rows(list(user.shifts.filter(start__gt=write.now)))
    # An HR system may build its shift ids from a name or an email address.
    imported_shifts = user.shifts.exclude(external_id=None)
    write.update_rows((shift, {"external_id": str(shift.id)}) for shift in imported_shifts)


def delete_notifications(write: Write, user: User) -> None:
    write.delete_rows(list(user.notifications.all()))
    write.delete_rows(list(NotificationSettings.get_visible_rows(user)))


def clear_unmatched_hr_people(write: Write) -> None:
    """Clear the whole list, since the HR system may spell the name differently. The next sync rebuilds it."""
    for connection in HrConnection.get_organisation_rows(write.organisation_id):
        if connection.last_result:
            cleared_values = {"unmatched_people": [], "unmatched_person_count": 0}
            write.update_row(connection, last_result=connection.last_result | cleared_values)


def clear_request_texts(user: User) -> list[UUID]:
    """Clear the free text of the user's data and loan requests, unaudited, and return their ids."""
    loan_requests = LoanRequest.get_organisation_rows(user.organisation_id).filter(borrower_user=user)
    request_ids: list[UUID] = []
    for requests in (user.data_requests.all(), loan_requests):
        requests.update(note="", decision_reason="")
        request_ids += requests.values_list("id", flat=True)
    return request_ids


def erase_audit_payloads(write: Write, user: User, entity_ids: list[UUID]) -> None:
    """Delete the payloads about `entity_ids` that hold personal text, and declare them for verification."""
    payloads = AuditPayload.unscoped.filter(
        entry__organisation_id=user.organisation_id, entry__entity_id__in=entity_ids
    )
    sequences = sorted(
        sequence
        for sequence, content in payloads.values_list("entry__sequence", "content")
        if any(find_personal_values(content))
    )
    payloads.filter(entry__sequence__in=sequences).delete()
    write.audit_action(user, PAYLOADS_ERASED_ACTION, after={"sequences": sequences})


def find_personal_values(payload_content: str) -> Iterator[Any]:
    for values in filter(None, orjson.loads(payload_content).values()):
        yield from (values.get(key) for key in PERSONAL_PAYLOAD_KEYS)
