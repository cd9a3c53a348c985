from django.db.models import Case, F, Func, Q, QuerySet, TextField, Value, When
from django.db.models.fields.json import KT

from kitproof.assets.formatting import describe_asset
from kitproof.documents.formatting import describe_choices, join_lines
from kitproof.loans.formatting import describe_loan_restrictions
from kitproof.loans.models import Loan, LoanStatus
from kitproof.reports.formatting import (
    describe_event,
    describe_final_score,
    describe_loan_conflict,
    describe_loan_status,
    describe_write_off,
)
from kitproof.reports.namesakes import describe_user
from kitproof.reports.past_values import hide_later_value, load_past_instances
from kitproof.reports.pdf.tables import Column
from kitproof.reports.pdf.text import AlertText
from kitproof.reports.period_records import select_loans
from kitproof.reports.tabular import columns
from kitproof.reports.tabular.base import IntervalReport, PdfRow

# A settlement or a write-off sets `returned_at` without a return.
HAS_SIGNED_RETURN = Q(past_return_signature_key__isnull=False)
WAS_WRITTEN_OFF = Q(past_written_off_at__isnull=False) & ~HAS_SIGNED_RETURN


class RestrictionsColumn(Func):
    """Text such as `never_inspected; open_issue: Cable split (not shown)`. It starts with a code."""

    output_field = TextField()
    # The ORM cannot aggregate over the elements of a JSON array.
    template = """array_to_string(ARRAY(
        SELECT concat(
            item ->> 'code',
            ': ' || (item ->> 'description'),
            CASE WHEN item ->> 'wasShown' = 'false' THEN ' (not shown)' END
        )
        FROM jsonb_array_elements(%(expressions)s) AS item
    ), '; ')"""


class LoanReport(IntervalReport):
    report_type = "loans"
    title = "Loans report"
    ordering = ("out_at", "id")
    data_columns = {
        "lent_at": columns.build_time_column("out_at"),
        **columns.ASSET_COLUMNS,
        "borrower": "borrower_user__name",
        "issued_by": "issued_by__name",
        "status": Case(When(WAS_WRITTEN_OFF, then=Value("written_off")), default="past_status"),
        "signed_due_at": columns.build_time_column("signed_due_at"),
        "due_at": columns.build_time_column("past_due_at"),
        "returned_at": columns.build_time_column(Case(When(~WAS_WRITTEN_OFF, then="past_returned_at"))),
        "return_signed_by": hide_later_value("returned_at", "return_signer__name"),
        "out_score": columns.build_score_column("out_condition__score"),
        "out_ai_score": columns.build_score_column("out_condition__aiScore"),
        "out_notes": KT("out_condition__notes"),
        "return_score": columns.build_score_column("past_return_condition__score"),
        "return_ai_score": columns.build_score_column("past_return_condition__aiScore"),
        "return_notes": KT("past_return_condition__notes"),
        "conflict_reason": "conflict_reason",
        "settlement_note": "past_settlement_note",
        **columns.RECORD_COLUMNS,
        "restrictions": RestrictionsColumn("restrictions"),
        "written_off_at": columns.build_time_column("past_written_off_at"),
        "written_off_by": hide_later_value("written_off_at", "written_off_by__name"),
        "write_off_outcome": "past_write_off_outcome",
        "write_off_note": "past_write_off_note",
        "write_off_reference": "past_write_off_reference",
        "borrower_id": "borrower_user_id",
    }
    pdf_columns = [
        Column("Lent", 11.5),
        Column("Asset and site", 17),
        Column("Borrower", 11),
        Column("Due back", 11.5),
        Column("Returned", 11.5),
        Column("Status", 9),
        Column("Condition out", 9),
        Column("Condition in", 9),
        Column("Notes", 18),
    ]
    summary_filters = {
        "Loans": Q(),
        "Returned on time": HAS_SIGNED_RETURN & Q(returned_at__lte=F("due_at")),
        "Returned late": HAS_SIGNED_RETURN & Q(returned_at__gt=F("due_at")),
        AlertText("Written off"): WAS_WRITTEN_OFF,
        "Closed without a return": ~HAS_SIGNED_RETURN
        & Q(past_status=LoanStatus.RETURNED, past_written_off_at=None),
        "On loan, not yet due": Q(past_status=LoanStatus.ACTIVE),
        AlertText("Overdue"): Q(past_status=LoanStatus.OVERDUE),
    }
    pdf_note = "Every loan that was open at any time in the period, as it stood at the end of the period."

    def select_rows(self) -> QuerySet[Loan]:
        return select_loans(self.reader, self.scope)

    def list_pdf_rows(self) -> list[PdfRow]:
        loans = self.rows.select_related(
            "asset", "site", "borrower_user", "issued_by", "return_signer", "settled_by", "written_off_by"
        )
        return [(loan, build_pdf_row(loan)) for loan in load_past_instances(loans)]


def build_pdf_row(loan: Loan) -> list[str]:
    site, signer = loan.site, loan.return_signer
    return [
        join_lines(describe_event(loan.out_at, site), f"by {describe_user(loan.issued_by)}"),
        join_lines(describe_asset(loan.asset), site.name),
        describe_user(loan.borrower_user),
        describe_event(loan.due_at, site),
        join_lines(describe_event(loan.returned_at, site), f"by {describe_user(signer)}") if signer else "",
        describe_loan_status(loan),
        describe_final_score(loan.out_condition["score"]),
        describe_final_score(loan.return_condition["score"]) if loan.return_condition else "",
        build_notes(loan),
    ]


def build_notes(loan: Loan) -> str:
    is_extended = loan.due_at > loan.signed_due_at
    notes = join_lines(
        describe_write_off(loan),
        describe_loan_conflict(loan),
        describe_loan_restrictions(loan.restrictions),
        f"Settled by {describe_user(loan.settled_by)}: {loan.settlement_note}" if loan.settled_by else "",
        f"Extended from {describe_event(loan.signed_due_at, loan.site)}" if is_extended else "",
        describe_choices(loan.flags),
    )
    return AlertText(notes) if loan.has_conflict else notes
