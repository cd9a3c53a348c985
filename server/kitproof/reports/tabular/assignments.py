from typing import Any

from django.db.models import Case, OuterRef, Q, QuerySet, Subquery, When
from django.db.models.functions import Coalesce

from kitproof.accounts.models import Site, Team, User
from kitproof.assets.formatting import describe_asset
from kitproof.assignments.models import Assignment
from kitproof.assignments.outcomes import DONE_OUTCOMES, Outcome, select_due_assignments
from kitproof.documents.formatting import format_instant
from kitproof.reports.namesakes import describe_user, qualify_name
from kitproof.reports.pdf.tables import Column
from kitproof.reports.pdf.text import AlertText
from kitproof.reports.tabular import columns
from kitproof.reports.tabular.base import PdfRow, QueryReport


def describe_outcome(outcome: Outcome) -> str:
    return AlertText(outcome.label) if outcome == Outcome.MISSED else outcome.label


def select_if_done(lookup: str) -> Case:
    """An assignment that was done after the period counts as missed, so its completion is left out."""
    return Case(When(outcome__in=DONE_OUTCOMES, then=lookup))


def select_counted_value(model: type[Site | Team | User], lookup: str, missed_id_name: str) -> Case:
    """Select `lookup`, or the same field of the row that the assignment had when it became overdue."""
    _, field_name = lookup.split("__")
    missed_rows = model.unscoped.filter(pk=OuterRef(missed_id_name))
    return Case(When(missed_at=None, then=lookup), default=Subquery(missed_rows.values(field_name)))


class AssignmentReport(QueryReport):
    report_type = "assignments"
    title = "Assigned checks report"
    ordering = ("counted_due_at", "id")
    site_lookup = "counted_site_id"
    data_columns = {
        "due_at": columns.build_time_column("counted_due_at", "time_zone"),
        **columns.ASSET_COLUMNS,
        "site": "site_name",
        "template": "template__name",
        "assignee": "user_name",
        "team": "team_name",
        "recurring": "is_recurring",
        "outcome": "outcome",
        "completed_at": columns.build_time_column(select_if_done("completed_at"), "time_zone"),
        "completed_by": select_if_done("completed_by__name"),
        "inspection_id": select_if_done("inspection_id"),
        "time_zone": "time_zone",
        "id": "id",
        "assignee_id": "counted_user_id",
    }
    pdf_columns = [
        Column("Due", 12),
        Column("Asset", 20),
        Column("Site", 11),
        Column("Checklist", 17),
        Column("Assigned to", 14),
        Column("Outcome", 11),
        Column("Done", 20),
    ]
    summary_filters = {describe_outcome(outcome): Q(outcome=outcome) for outcome in Outcome}
    pdf_note = (
        "Every check that fell due, or was done early, in the period. A missed check became overdue and was "
        "not done by the end of the period, even if it was rescheduled or cancelled afterwards."
    )

    def select_rows(self) -> QuerySet[Any]:
        assignments = select_due_assignments(
            Assignment.get_visible_rows(self.reader),
            self.scope.calendar,
            start_date=self.period.start_date,
            end_date=self.period.end_date,
            now=self.scope.now,
        )
        named_assignments: QuerySet[Any] = assignments.annotate(
            site_name=select_counted_value(Site, "site__name", "missed_site_id"),
            # The site at which it was missed may have been deleted.
            time_zone=Coalesce(
                select_counted_value(Site, "site__time_zone", "missed_site_id"), "site__time_zone"
            ),
            user_name=select_counted_value(User, "assignee_user__name", "missed_user_id"),
            team_name=select_counted_value(Team, "team__name", "missed_team_id"),
        )
        return named_assignments

    def list_pdf_rows(self) -> list[PdfRow]:
        assignments = self.rows.select_related("asset", "completed_by").prefetch_related("template")
        return [(assignment, build_pdf_row(assignment)) for assignment in assignments]


def build_pdf_row(assignment: Any) -> list[str]:
    """`assignment` has the annotations of `AssignmentReport.select_rows`."""
    return [
        format_instant(assignment.counted_due_at, assignment.time_zone),
        describe_asset(assignment.asset),
        assignment.site_name or "",
        assignment.template.name,
        qualify_name(assignment.counted_user_id, assignment.user_name or "")
        or assignment.team_name
        or "Nobody",
        describe_outcome(Outcome(assignment.outcome)),
        describe_completion(assignment) if assignment.outcome in DONE_OUTCOMES else "",
    ]


def describe_completion(assignment: Any) -> str:
    local_time = format_instant(assignment.completed_at, assignment.time_zone)
    return f"{local_time} by {describe_user(assignment.completed_by)}"
