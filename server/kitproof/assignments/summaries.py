from collections.abc import Iterable

from kitproof.assets.restrictions import AssignmentSummary
from kitproof.assets.status import AssetFacts, store_asset_facts
from kitproof.assignments.models import Assignment
from kitproof.assignments.selectors import load_open_assignments
from kitproof.core.times import format_iso_instant
from kitproof.writes.transaction import Write


def refresh_one_off_summaries(write: Write, changed_assignments: Iterable[Assignment]) -> None:
    """Copy the open one-off assignments to each asset that has a one-off among `changed_assignments`."""
    facts_by_asset = {
        assignment.asset: AssetFacts(one_off_summaries=[])
        for assignment in changed_assignments
        if not assignment.is_recurring
    }
    for assignment in load_open_assignments(list(facts_by_asset)):
        if not assignment.is_recurring:
            facts_by_asset[assignment.asset]["one_off_summaries"].append(summarise_assignment(assignment))
    store_asset_facts(write, facts_by_asset)


def summarise_assignment(assignment: Assignment) -> AssignmentSummary:
    return {
        "id": str(assignment.id),
        "templateId": str(assignment.template_id),
        "dueAt": format_iso_instant(assignment.due_at),
    }
