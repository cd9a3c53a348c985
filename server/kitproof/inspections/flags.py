from datetime import timedelta

from django.conf import settings

from kitproof.assets.flags import compute_condition_flags, compute_record_flags
from kitproof.core.models import RecordFlag
from kitproof.inspections.models import Inspection
from kitproof.inspections.passes import is_started_before_repair
from kitproof.inspections.results import AnsweredItem, are_critical_items_skipped, is_nothing_inspected

MAX_ANSWER_AGE = timedelta(hours=12)


def compute_inspection_flags(inspection: Inspection, answered_items: list[AnsweredItem]) -> list[str]:
    assignment = inspection.assignment
    is_empty = is_nothing_inspected(answered_items)
    conditions = {
        RecordFlag.LOCATION_UNVERIFIED: not inspection.location_verified,
        RecordFlag.NOTHING_INSPECTED: is_empty,
        RecordFlag.CRITICAL_ITEMS_SKIPPED: are_critical_items_skipped(answered_items) and not is_empty,
        RecordFlag.CRITICAL_ITEM_NOT_APPLICABLE: any(
            answered.item["critical"] and answered.is_not_applicable for answered in answered_items
        ),
        RecordFlag.STARTED_BEFORE_REPAIR: is_started_before_repair(inspection),
        RecordFlag.ANSWERS_STALE: inspection.duration > MAX_ANSWER_AGE,
        RecordFlag.DURATION_IMPLAUSIBLE: is_duration_implausible(inspection),
        RecordFlag.ASSIGNMENT_CLOSED: assignment is not None and not assignment.is_open,
        RecordFlag.TEMPLATE_OUTDATED: inspection.template_version < get_expected_version(inspection),
    }
    record_flags = compute_record_flags(
        inspection.asset, device_time=inspection.submitted_at, received_at=inspection.received_at
    )
    return [
        *(flag for flag, applies in conditions.items() if applies),
        *record_flags,
        *compute_condition_flags(inspection.ai_condition),
    ]


def is_duration_implausible(inspection: Inspection) -> bool:
    """Failed items need no time, because a restarted draft keeps their answers."""
    passed_item_count = inspection.assessed_item_count - len(inspection.failed_item_labels)
    min_duration = timedelta(seconds=passed_item_count * settings.MIN_SECONDS_PER_PASSED_ITEM)
    return not inspection.is_blocking and inspection.duration < min_duration


def get_expected_version(inspection: Inspection) -> int:
    """An assignment pins its template version only for the user who started it."""
    assignment = inspection.assignment
    if (
        assignment
        and assignment.started_by_id == inspection.author_id
        and assignment.template_id == inspection.template_id
    ):
        return assignment.template_version
    return inspection.template.version
