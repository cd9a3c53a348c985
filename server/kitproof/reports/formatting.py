"""Text that both the tabular reports and the evidence PDFs print."""

from datetime import datetime
from typing import Any

from django.db.models import Q

from kitproof.accounts.models import Site, User
from kitproof.assets.models import UNSERVICEABLE_SCORE
from kitproof.core.models import RecordFlag
from kitproof.documents.formatting import (
    describe_choice,
    describe_count,
    describe_score,
    format_instant,
    join_lines,
)
from kitproof.inspections.models import Inspection, InspectionResult
from kitproof.loans.models import ConflictReason, Loan
from kitproof.reports.namesakes import describe_user
from kitproof.reports.pdf.text import AlertText

# Decided from the answers, because inspections stored before version 1.2.0 lack the flag.
HAS_INSPECTED_NOTHING = Q(assessed_item_count=0, answers__contains=[{"value": "na"}])
ALERT_CHOICES = {"critical", "fail", "open", "out_of_service", "overdue"}
CONFLICT_CLAUSES: dict[str, str] = {
    ConflictReason.ASSET_OUT_OF_SERVICE: "the asset was out of service",
    ConflictReason.ASSET_ARCHIVED: "the asset was archived",
    ConflictReason.QUALIFICATION_MISSING: "the borrower had no qualification for it",
    ConflictReason.QUALIFICATION_EXPIRED: "the borrower's qualification had expired",
    ConflictReason.BORROWER_INACTIVE: "the borrower was deactivated",
    ConflictReason.LOAN_REQUEST_CLOSED: "the request was closed",
    ConflictReason.LOAN_REQUEST_USED: "the request had covered an earlier loan",
    ConflictReason.ISSUER_DEMOTED: "the issuer was no longer a supervisor",
}


def describe_state(value: str) -> str:
    """Describe a result, severity or status, highlighted if it needs attention."""
    label = "On loan" if value == "active" else describe_choice(value)
    return AlertText(label) if value in ALERT_CHOICES else label


def describe_event(instant: datetime | None, site: Site, user: User | None = None) -> str:
    """Return text such as "8 Jan 2027, 15:30 by Sam Reed", or "" if `instant` is None."""
    if instant is None:
        return ""
    local_time = format_instant(instant, site.time_zone)
    return f"{local_time} by {describe_user(user)}" if user else local_time


def describe_final_score(score: int) -> str:
    label = describe_score(score)
    return AlertText(label) if score == UNSERVICEABLE_SCORE else label


def describe_condition(condition: dict[str, Any]) -> str:
    ai_score = condition["aiScore"]
    suggestion = f" (AI suggested {describe_score(ai_score)})" if ai_score else ""
    description = join_lines(describe_score(condition["score"]) + suggestion, condition["notes"])
    return AlertText(description) if condition["score"] == UNSERVICEABLE_SCORE else description


def describe_inspection_result(inspection: Inspection) -> str:
    if inspection.result == InspectionResult.FAIL:
        return AlertText("Failed, taken out of service")
    if inspection.is_blocking:
        return AlertText("Passed, but taken out of service")
    if has_inspected_nothing(inspection):
        return AlertText("Nothing inspected")
    if inspection.is_rejected:
        return AlertText("Not accepted, critical items not inspected")
    failed_item_count = len(inspection.failed_item_labels)
    limitations = [describe_count(failed_item_count, "failed item")] if failed_item_count else []
    if RecordFlag.CRITICAL_ITEMS_SKIPPED in inspection.flags:
        limitations.append("no critical item inspected")
    elif RecordFlag.CRITICAL_ITEM_NOT_APPLICABLE in inspection.flags:
        limitations.append("a critical item marked N/A")
    return AlertText(f"Passed, with {' and '.join(limitations)}") if limitations else "Passed"


def has_inspected_nothing(inspection: Inspection) -> bool:
    """The value of HAS_INSPECTED_NOTHING for one row."""
    return inspection.assessed_item_count == 0 and any(
        answer["value"] == "na" for answer in inspection.answers
    )


def describe_loan_status(loan: Loan) -> str:
    if loan.returned_at is None:
        return describe_state(loan.status)
    if loan.is_written_off:
        return AlertText(f"Written off as {loan.write_off_outcome}")
    if loan.return_signature_key is None:
        return "Closed without a return"
    return "Returned late" if loan.returned_at > loan.due_at else "Returned"


def describe_write_off(loan: Loan) -> str:
    if loan.written_off_at is None:
        return ""
    event = describe_event(loan.written_off_at, loan.site, loan.written_off_by)
    return join_lines(
        f"Recorded as {loan.write_off_outcome} on {event}",
        loan.write_off_note,
        f"Reference: {loan.write_off_reference}" if loan.write_off_reference else "",
        "" if loan.is_written_off else "A signed return arrived afterwards.",
    )


def describe_loan_conflict(loan: Loan) -> str:
    if not loan.conflict_reason:
        return ""
    if loan.conflict_reason == ConflictReason.ASSET_ON_LOAN:
        return AlertText("Overlaps another loan of the asset.")
    return AlertText(f"Lent offline. When the records arrived, {CONFLICT_CLAUSES[loan.conflict_reason]}.")
