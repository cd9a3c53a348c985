"""Brings every failed item of an inspection to the Supervisors, as an issue or as a note on one."""

from uuid import UUID, uuid5

from kitproof.annotations.models import Annotation
from kitproof.inspections.models import Inspection, ItemIssue
from kitproof.inspections.results import AnsweredItem
from kitproof.issues.models import Issue, Severity
from kitproof.issues.services import UNSERVICEABLE_DESCRIPTION, find_replayed_issue, open_issue
from kitproof.loans.effects import warn_borrowers
from kitproof.writes.transaction import Write


def plan_item_issues(inspection: Inspection, answered_items: list[AnsweredItem]) -> list[ItemIssue]:
    """Choose an issue for each failed item that does not block: its unresolved issue, else a new one.

    The id of a new issue derives from the inspection and the item, so a device knows it while offline.
    """
    item_ids = [
        answered.item["id"]
        for answered in answered_items
        if answered.is_failed and not answered.fails_inspection
    ]
    if not item_ids:
        return []
    open_issues = Issue.unscoped.filter(asset=inspection.asset, item_id__in=item_ids, resolved_at=None)
    open_issue_ids = {str(issue.item_id): issue.id for issue in open_issues}
    return [
        {"itemId": item_id, "issueId": str(open_issue_ids.get(item_id) or uuid5(inspection.id, item_id))}
        for item_id in item_ids
    ]


def record_item_issues(write: Write, inspection: Inspection, answered_items: list[AnsweredItem]) -> None:
    """Open each issue in `inspection.item_issues`, or annotate it if it is already open."""
    answered_items_by_id = {answered.item["id"]: answered for answered in answered_items}
    open_issue_ids = {summary["id"] for summary in inspection.asset.open_issue_summaries}
    for item_issue in inspection.item_issues:
        failed_item, issue_id = answered_items_by_id[item_issue["itemId"]], item_issue["issueId"]
        if issue_id in open_issue_ids:
            annotate_open_issue(write, inspection, failed_item, UUID(issue_id))
        else:
            open_inspection_issue(write, inspection, [failed_item], UUID(issue_id), Severity.MEDIUM)


def open_blocking_issue(
    write: Write, inspection: Inspection, answered_items: list[AnsweredItem], issue_id: UUID
) -> None:
    if replayed_issue := find_replayed_issue(inspection.asset, issue_id):
        write.update_row(replayed_issue, inspection=inspection)
        return
    failed_items = [answered for answered in answered_items if answered.fails_inspection]
    open_inspection_issue(write, inspection, failed_items, issue_id, Severity.CRITICAL)
    warn_borrowers(write, [inspection.asset], cause_id=issue_id)


def open_inspection_issue(
    write: Write, inspection: Inspection, failed_items: list[AnsweredItem], issue_id: UUID, severity: Severity
) -> None:
    """`failed_items` is empty if only the condition score blocks the asset."""
    photo_keys = [UUID(key) for failed_item in failed_items for key in failed_item.answer["photoKeys"]]
    open_issue(
        write,
        issue_id=issue_id,
        asset=inspection.asset,
        author=inspection.author,
        severity=severity,
        description="\n".join(map(describe_failure, failed_items)) or UNSERVICEABLE_DESCRIPTION,
        photo_keys=list(dict.fromkeys(photo_keys or inspection.photo_keys)),
        reported_at=inspection.checked_at,
        recorded_offline=inspection.recorded_offline,
        inspection=inspection,
        item_id=None if severity == Severity.CRITICAL else UUID(failed_items[0].item["id"]),
        failed_item_labels=[failed_item.item["label"] for failed_item in failed_items],
    )


def annotate_open_issue(
    write: Write, inspection: Inspection, failed_item: AnsweredItem, issue_id: UUID
) -> None:
    annotation = Annotation(
        organisation_id=write.organisation_id,
        author=inspection.author,
        asset=inspection.asset,
        issue_id=issue_id,
        text=f"Failed again in a check: {failed_item.answer['note']}",
        written_at=inspection.checked_at,
        received_at=write.now,
        recorded_offline=inspection.recorded_offline,
    )
    write.create_row(annotation)


def describe_failure(failed_item: AnsweredItem) -> str:
    return f"{failed_item.answer['note']} (failed: {failed_item.item['label']})"
