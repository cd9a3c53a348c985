"""Which inspections count as a pass of their template, and from which instant."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.db.models import Max, Q

from kitproof.assets.deadlines import Pass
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


def get_pass(inspection: Inspection) -> Pass:
    """Without an accepted reading of its own, `inspection` counts from the asset's reading before it."""
    reading = (
        inspection.meter_reading if inspection.is_reading_accepted else inspection.previous_meter_reading
    )
    return Pass(get_pass_time(inspection), inspection.shift_end_at, reading)


def find_last_passes(pairs: Collection[tuple[Asset, UUID]]) -> dict[tuple[UUID, UUID], Pass]:
    """Return the last pass of each `(asset, template id)` that has one, by `(asset id, template id)`."""
    inspections = Inspection.unscoped.filter(asset__in={asset for asset, _ in pairs})
    last_inspections = (
        inspections.filter(COUNTS_AS_PASS, template_id__in={template_id for _, template_id in pairs})
        .defer("answers")
        .order_by("asset_id", "template_id", "-checked_at")
        .distinct("asset_id", "template_id")
    )
    acceptances = inspections.filter(meter_usage__isnull=False, reading_acceptance__isnull=False)
    acceptance_times = dict(acceptances.values_list("asset_id").annotate(Max("checked_at")))
    passes = {}
    for inspection in last_inspections:
        last_pass = get_pass(inspection)
        # A reading from before a correction or a replacement cannot be compared with today's.
        if inspection.checked_at < acceptance_times.get(inspection.asset_id, inspection.checked_at):
            last_pass = last_pass._replace(meter_reading=None)
        passes[inspection.asset_id, inspection.template_id] = last_pass
    return passes
