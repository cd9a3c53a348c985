from datetime import datetime
from typing import Any

from django.db.models import Prefetch, QuerySet

from kitproof.accounts.models import User
from kitproof.documents.formatting import join_lines
from kitproof.loans.formatting import describe_loan_restrictions
from kitproof.loans.models import Loan, LoanReturn
from kitproof.reports.evidence.sections import RecordSection, list_closing_facts, prefetch_annotations
from kitproof.reports.evidence.timeline import TimelineEvent
from kitproof.reports.formatting import (
    describe_condition,
    describe_event,
    describe_final_score,
    describe_loan_conflict,
    describe_loan_status,
    describe_write_off,
)
from kitproof.reports.namesakes import describe_user
from kitproof.reports.past_values import get_period_end, load_past_instances
from kitproof.reports.pdf.images import Figure
from kitproof.reports.pdf.text import AlertText


def list_loan_sections(loans: QuerySet[Loan], reader: User) -> list[RecordSection]:
    returns = Prefetch("returns", LoanReturn.unscoped.select_related("signer").order_by("received_at"))
    rows = loans.select_related("site", "borrower_user", "issued_by", "settled_by")
    rows = rows.prefetch_related(returns, prefetch_annotations()).order_by("out_at", "id")
    user_ids = {extension["userId"] for loan in rows for extension in loan.extensions}
    users_by_id = {str(user.id): user for user in User.unscoped.filter(pk__in=user_ids)}
    return [build_section(loan, users_by_id, reader) for loan in load_past_instances(rows)]


def build_section(loan: Loan, users_by_id: dict[str, User], reader: User) -> RecordSection:
    site = loan.site
    facts = [
        ("Status", describe_loan_status(loan)),
        ("Issued by", f"{describe_user(loan.issued_by)} at {site.name}"),
        ("Due back, as signed", describe_event(loan.signed_due_at, site)),
        *(
            ("Extended", describe_extension(loan, extension, users_by_id))
            for extension in list_extensions(loan)
        ),
        ("Condition when lent", describe_condition(loan.out_condition)),
        ("Notes at the handover", describe_loan_restrictions(loan.restrictions)),
    ]
    signatures = [Figure(loan.out_signature_key, f"Loan signed by {describe_user(loan.borrower_user)}")]
    figures = [*(Figure(key, "When lent") for key in loan.out_condition["photoKeys"]), *signatures]
    for loan_return in list_returns(loan):
        label = "Also returned offline" if loan_return.is_duplicate else "Returned"
        facts.append((label, describe_event(loan_return.returned_at, site, loan_return.signer)))
        facts.append(("Condition on return", describe_condition(loan_return.condition)))
        signature = Figure(loan_return.signature_key, f"Return signed by {describe_user(loan_return.signer)}")
        signatures.append(signature)
        figures += [*(Figure(key, "On return") for key in loan_return.condition["photoKeys"]), signature]
    settlement_note = loan.settlement_note if reader.is_supervisor else ""
    facts += [
        ("Written off", describe_write_off(loan)),
        ("Conflict", describe_loan_conflict(loan)),
        (
            "Conflict settled",
            join_lines(describe_event(loan.settled_at, site, loan.settled_by), settlement_note),
        ),
        ("Review of the return", describe_review(loan)),
    ]
    return RecordSection(
        rows=[loan, *loan.returns.all(), *loan.annotations.all()],
        heading=f"Loan to {describe_user(loan.borrower_user)} on {describe_event(loan.out_at, site)}",
        timeline_events=list_timeline_events(loan),
        facts=[*facts, *list_closing_facts(loan)],
        figures=figures,
        priority_figures=signatures,
    )


def list_extensions(loan: Loan) -> list[dict[str, Any]]:
    period_end = get_period_end(loan)
    return [row for row in loan.extensions if datetime.fromisoformat(row["extendedAt"]) < period_end]


def list_returns(loan: Loan) -> list[LoanReturn]:
    return [row for row in loan.returns.all() if row.returned_at < get_period_end(loan)]


def list_timeline_events(loan: Loan) -> list[TimelineEvent]:
    outcome = describe_loan_conflict(loan) or describe_final_score(loan.out_condition["score"])
    events = [TimelineEvent(loan.out_at, loan.site, loan.borrower_user, "Borrowed", outcome)]
    for loan_return in list_returns(loan):
        score = describe_final_score(loan_return.condition["score"])
        events.append(
            TimelineEvent(loan_return.returned_at, loan.site, loan_return.signer, "Returned", score)
        )
    if loan.settled_at and loan.settled_by:
        events.append(
            TimelineEvent(
                loan.settled_at, loan.site, loan.settled_by, "Conflict settled", loan.settlement_note
            )
        )
    if loan.written_off_at and loan.written_off_by:
        outcome = loan.get_write_off_outcome_display()
        events.append(
            TimelineEvent(loan.written_off_at, loan.site, loan.written_off_by, "Written off", outcome)
        )
    return events


def describe_review(loan: Loan) -> str:
    if loan.needs_review:
        return AlertText("Not reviewed yet")
    return (
        f"Reviewed {describe_event(loan.reviewed_at, loan.site, loan.reviewed_by)}"
        if loan.reviewed_at
        else ""
    )


def describe_extension(loan: Loan, extension: dict[str, Any], users_by_id: dict[str, User]) -> str:
    due_at, extended_at = (datetime.fromisoformat(extension[key]) for key in ("dueAt", "extendedAt"))
    decision = describe_event(extended_at, loan.site, users_by_id[extension["userId"]])
    return join_lines(f"To {describe_event(due_at, loan.site)} (on {decision})", extension["reason"])
