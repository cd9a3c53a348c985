from django.db.models import Q, QuerySet

from kitproof.assets.formatting import describe_asset
from kitproof.documents.formatting import join_lines
from kitproof.issues.models import Issue, IssueStatus
from kitproof.reports.formatting import describe_event, describe_state
from kitproof.reports.namesakes import describe_user
from kitproof.reports.past_values import hide_later_value, load_past_instances
from kitproof.reports.pdf.tables import Column
from kitproof.reports.pdf.text import AlertText
from kitproof.reports.period_records import select_issues
from kitproof.reports.tabular import columns
from kitproof.reports.tabular.base import IntervalReport, PdfRow


class IssueReport(IntervalReport):
    report_type = "issues"
    title = "Issues report"
    ordering = ("reported_at", "id")
    data_columns = {
        "reported_at": columns.build_time_column("reported_at"),
        **columns.ASSET_COLUMNS,
        "reported_by": "author__name",
        "severity": "severity",
        "took_out_of_service": "is_blocking",
        "description": "description",
        "status": "past_status",
        "acknowledged_at": columns.build_time_column("past_acknowledged_at"),
        "acknowledged_by": hide_later_value("acknowledged_at", "acknowledged_by__name"),
        "resolved_at": columns.build_time_column("past_resolved_at"),
        "resolved_by": hide_later_value("resolved_at", "resolved_by__name"),
        "resolution": "past_resolution_note",
        "inspection_id": "inspection_id",
        **columns.RECORD_COLUMNS,
        "reported_by_id": "author_id",
    }
    pdf_columns = [
        Column("Reported", 12),
        Column("Asset", 15),
        Column("Site", 10),
        Column("Severity", 6),
        Column("Description", 26),
        Column("Status", 9),
        Column("Resolution", 22),
    ]
    summary_filters = {
        "Issues": Q(),
        "Found in a check": Q(inspection__isnull=False),
        "Took equipment out of service": Q(is_blocking=True),
        "Resolved": Q(past_status=IssueStatus.RESOLVED),
        AlertText("Not yet resolved"): ~Q(past_status=IssueStatus.RESOLVED),
    }
    pdf_note = (
        "Every issue that was unresolved at any time in the period, as it stood at the end of the period."
    )

    def select_rows(self) -> QuerySet[Issue]:
        return select_issues(self.reader, self.scope)

    def list_pdf_rows(self) -> list[PdfRow]:
        issues = load_past_instances(self.rows.select_related("asset", "site", "author", "resolved_by"))
        return [(issue, build_pdf_row(issue)) for issue in issues]


def build_pdf_row(issue: Issue) -> list[str]:
    return [
        join_lines(describe_event(issue.reported_at, issue.site), describe_user(issue.author)),
        describe_asset(issue.asset),
        issue.site.name,
        describe_state(issue.severity),
        issue.description,
        describe_state(issue.status),
        join_lines(describe_event(issue.resolved_at, issue.site, issue.resolved_by), issue.resolution_note),
    ]
