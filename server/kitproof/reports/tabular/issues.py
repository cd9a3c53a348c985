from django.db.models import Q, QuerySet

from kitproof.assets.formatting import describe_asset
from kitproof.documents.formatting import join_lines
from kitproof.issues.models import Issue, IssueStatus
from kitproof.reports.formatting import describe_event, describe_state
from kitproof.reports.pdf.tables import Column
from kitproof.reports.pdf.text import AlertText
from kitproof.reports.tabular import csv_columns as columns
from kitproof.reports.tabular.base import Report


class IssueReport(Report):
    report_type = "issues"
    title = "Issues report"
    ordering = ("reported_at", "id")
    csv_columns = {
        "reported_at": columns.build_time_column("reported_at"),
        **columns.ASSET_COLUMNS,
        "reported_by": columns.build_text_column("author__name"),
        "severity": "severity",
        "took_out_of_service": columns.build_boolean_column("is_blocking"),
        "description": columns.build_text_column("description"),
        "status": "status",
        "acknowledged_at": columns.build_time_column("acknowledged_at"),
        "acknowledged_by": columns.build_text_column("acknowledged_by__name"),
        "resolved_at": columns.build_time_column("resolved_at"),
        "resolved_by": columns.build_text_column("resolved_by__name"),
        "resolution": columns.build_text_column("resolution_note"),
        "inspection_id": "inspection_id",
        **columns.RECORD_COLUMNS,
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
        "Resolved": Q(status=IssueStatus.RESOLVED),
        AlertText("Not yet resolved"): ~Q(status=IssueStatus.RESOLVED),
    }

    def get_visible_rows(self) -> QuerySet[Issue]:
        return Issue.get_visible_rows(self.reader)

    def list_pdf_rows(self) -> dict[Issue, list[str]]:
        issues = self.rows.select_related("asset", "site", "author", "resolved_by")
        return {issue: build_pdf_row(issue) for issue in issues}


def build_pdf_row(issue: Issue) -> list[str]:
    return [
        join_lines(describe_event(issue.reported_at, issue.site), issue.author.name),
        describe_asset(issue.asset),
        issue.site.name,
        describe_state(issue.severity),
        issue.description,
        describe_state(issue.status),
        join_lines(describe_event(issue.resolved_at, issue.site, issue.resolved_by), issue.resolution_note),
    ]
