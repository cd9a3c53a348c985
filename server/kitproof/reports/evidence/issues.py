from django.db.models import QuerySet

from kitproof.documents.formatting import format_date
from kitproof.issues.models import Issue
from kitproof.reports.evidence.sections import RecordSection, list_closing_facts, prefetch_annotations
from kitproof.reports.evidence.timeline import TimelineEvent
from kitproof.reports.formatting import describe_event, describe_state
from kitproof.reports.past_values import load_past_instances
from kitproof.reports.pdf.images import Figure
from kitproof.reports.pdf.text import AlertText


def list_issue_sections(issues: QuerySet[Issue]) -> list[RecordSection]:
    rows = issues.select_related("site", "author", "inspection", "acknowledged_by", "resolved_by")
    rows = rows.prefetch_related(prefetch_annotations())
    return [build_section(issue) for issue in load_past_instances(rows.order_by("reported_at", "id"))]


def build_section(issue: Issue) -> RecordSection:
    site = issue.site
    figures = [
        *(Figure(key, "As reported") for key in issue.photo_keys),
        *(Figure(key, "As resolved") for key in issue.resolution_photo_keys),
    ]
    return RecordSection(
        rows=[issue, *issue.annotations.all()],
        heading=f"Issue reported on {describe_event(issue.reported_at, site, issue.author)}",
        timeline_events=list_timeline_events(issue),
        facts=[
            ("Status", describe_state(issue.status)),
            ("Severity", describe_state(issue.severity)),
            ("Taken out of service", "Yes" if issue.is_blocking else "No"),
            (
                "Found in the check on",
                describe_event(issue.inspection.checked_at, site) if issue.inspection else "",
            ),
            ("Out of service unless repaired by", format_date(issue.fix_by) if issue.fix_by else ""),
            ("Description", issue.description),
            ("Acknowledged", describe_event(issue.acknowledged_at, site, issue.acknowledged_by)),
            ("Resolved", describe_event(issue.resolved_at, site, issue.resolved_by)),
            ("Resolution", issue.resolution_note),
            ("Repaired by", issue.repaired_by),
            *list_closing_facts(issue),
        ],
        figures=figures,
        priority_figures=figures,
    )


def list_timeline_events(issue: Issue) -> list[TimelineEvent]:
    severity = f"{issue.get_severity_display()} severity"
    outcome = AlertText(severity) if issue.is_blocking else severity
    events = [TimelineEvent(issue.reported_at, issue.site, issue.author, "Issue reported", outcome)]
    if issue.resolved_at and issue.resolved_by:
        events.append(
            TimelineEvent(
                issue.resolved_at, issue.site, issue.resolved_by, "Issue resolved", issue.resolution_note
            )
        )
    return events
