"""Which inspections count as a pass of their template, and from which instant."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from django.db.models import Q

from kitproof.assets.models import Asset
from kitproof.core.models import RecordFlag
from kitproof.inspections.models import IS_BLOCKING, Inspection
from kitproof.inspections.results import NOT_APPLICABLE

# `counts_as_pass` as a filter. Rows stored before version 1.2.0 lack the flags NOTHING_INSPECTED and
# CRITICAL_ITEMS_SKIPPED, so it tests wider conditions that hold for those rows too.
COUNTS_AS_PASS = ~(
    IS_BLOCKING
    | Q(is_rejected=True)
    | Q(flags__contains=[RecordFlag.STARTED_BEFORE_REPAIR])
    | Q(assessed_item_count=0, answers__contains=[{"value": NOT_APPLICABLE}])
    | Q(flags__contains=[RecordFlag.CRITICAL_ITEM_NOT_APPLICABLE], reviewed_at=None)
)


def is_awaiting_acceptance(inspection: Inspection) -> bool:
    return RecordFlag.CRITICAL_ITEMS_SKIPPED in inspection.flags and inspection.reviewed_at is None


def counts_as_performed(inspection: Inspection) -> bool:
    """Return whether enough was inspected to complete an assignment, whatever the result."""
    is_empty = RecordFlag.NOTHING_INSPECTED in inspection.flags
    return not (is_empty or is_awaiting_acceptance(inspection) or inspection.is_rejected)


def is_started_before_repair(inspection: Inspection) -> bool:
    returned_to_service_at = inspection.asset.returned_to_service_at
    return returned_to_service_at is not None and inspection.corrected_started_at < returned_to_service_at


def counts_as_pass(inspection: Inspection) -> bool:
    # The stored flag is not enough, because a repair can fall between the submission and its acceptance.
    is_superseded = is_started_before_repair(inspection)
    return counts_as_performed(inspection) and not inspection.is_blocking and not is_superseded


def get_pass_time(inspection: Inspection) -> datetime:
    """Return the start of the interval that `inspection` earns."""
    if RecordFlag.ANSWERS_STALE in inspection.flags:
        return inspection.corrected_started_at
    return min(inspection.submitted_at, inspection.received_at)


def find_last_pass_times(template_ids: Mapping[Asset, UUID]) -> dict[Asset, datetime | None]:
    """Return, for each asset, the time of its last pass with that template, else its imported date."""
    last_passes = (
        Inspection.unscoped.filter(
            COUNTS_AS_PASS, asset__in=list(template_ids), template_id__in=set(template_ids.values())
        )
        .defer("answers")
        .order_by("asset_id", "template_id", "-checked_at")
        .distinct("asset_id", "template_id")
    )
    pass_times = {(row.asset_id, row.template_id): get_pass_time(row) for row in last_passes}
    return {
        asset: pass_times.get((asset.id, template_id), asset.imported_check_at)
        for asset, template_id in template_ids.items()
    }
