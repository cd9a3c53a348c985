"""Each defect in an examiner's report opens an issue."""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID, uuid5

from kitproof.assets.models import Asset
from kitproof.assets.timed_blocks import is_issue_blocking
from kitproof.certificates.models import Certificate, DefectKind, StoredDefect
from kitproof.issues.messages import notify_of_missed_repair_dates, notify_supervisors
from kitproof.issues.models import Issue, Severity
from kitproof.issues.summaries import refresh_issue_summaries
from kitproof.writes.transaction import Write

SEVERITIES_BY_KIND: dict[str, Severity] = {
    DefectKind.DANGEROUS: Severity.CRITICAL,
    DefectKind.TIMED: Severity.HIGH,
    DefectKind.OBSERVATION: Severity.LOW,
}


class Defect(NamedTuple):
    description: str
    kind: str
    # Set only for the kind `timed`.
    fix_by: date | None = None


def build_stored_defects(certificate_id: UUID, defects: Sequence[Defect]) -> list[StoredDefect]:
    return [
        StoredDefect(
            description=defect.description,
            kind=defect.kind,
            fixBy=defect.fix_by.isoformat() if defect.fix_by else None,
            issueId=str(uuid5(certificate_id, f"defect:{index}")),
        )
        for index, defect in enumerate(defects)
    ]


def reuse_defect_issues(certificates: Sequence[Certificate], replaced_rows: Sequence[Certificate]) -> None:
    """Give a defect of the unsaved `certificates` the issue of the same defect in `replaced_rows`."""
    issue_ids = {
        build_defect_key(row, defect): defect["issueId"] for row in replaced_rows for defect in row.defects
    }
    for certificate in certificates:
        for defect in certificate.defects:
            defect["issueId"] = issue_ids.pop(build_defect_key(certificate, defect), defect["issueId"])


def build_defect_key(certificate: Certificate, defect: StoredDefect) -> tuple[UUID, str, str, str | None]:
    return certificate.asset_id, defect["description"], defect["kind"], defect["fixBy"]


def open_defect_issues(write: Write, certificates: Sequence[Certificate]) -> None:
    issues = [
        build_issue(certificate, defect) for certificate in certificates for defect in certificate.defects
    ]
    # After a restore from a backup, an issue can exist before its certificate is entered again.
    replayed_issues = Issue.unscoped.in_bulk([issue.id for issue in issues])
    new_issues = [issue for issue in issues if issue.id not in replayed_issues]
    write.create_rows(new_issues)
    refresh_issue_summaries(write, list({issue.asset for issue in new_issues}))
    notify_supervisors(write, [issue for issue in new_issues if issue.severity != Severity.LOW])


def build_issue(certificate: Certificate, defect: StoredDefect) -> Issue:
    return Issue(
        id=UUID(defect["issueId"]),
        organisation_id=certificate.organisation_id,
        asset=certificate.asset,
        site_id=certificate.site_id,
        author_id=certificate.author_id,
        certificate_id=certificate.id,
        severity=SEVERITIES_BY_KIND[defect["kind"]],
        is_blocking=defect["kind"] == DefectKind.DANGEROUS,
        fix_by=date.fromisoformat(defect["fixBy"]) if defect["fixBy"] else None,
        description=defect["description"],
        reported_at=certificate.received_at,
        received_at=certificate.received_at,
    )


def notify_of_overdue_defects(write: Write, assets: Sequence[Asset]) -> None:
    issue_ids = [
        issue["id"]
        for asset in assets
        for issue in asset.open_issue_summaries
        if asset.archived_at is None and "blocksAt" in issue and is_issue_blocking(issue, write.now)
    ]
    notify_of_missed_repair_dates(
        write, list(Issue.unscoped.filter(pk__in=issue_ids).select_related("asset"))
    )
