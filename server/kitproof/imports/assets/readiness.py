from datetime import datetime

from kitproof.assets.restrictions import (
    AssetState,
    Readiness,
    get_readiness,
    list_asset_restrictions,
    list_restrictions,
)
from kitproof.assets.schedules import build_first_schedules, summarise_schedule
from kitproof.imports.assets.importer import needs_blocking_issue
from kitproof.imports.plans import Action, PlannedRow

SCHEDULE_FIELDS = {"template_id", "interval_days", "imported_check_at"}


def predict_readiness(item: PlannedRow, *, at: datetime) -> Readiness | None:
    """Return the readiness of the asset once `item` is applied, or None if only applying it can tell."""
    asset = item.record
    if needs_blocking_issue(item):
        return Readiness.BLOCKED
    if item.action == Action.CREATE:
        schedules = [summarise_schedule(schedule) for schedule in build_first_schedules(asset, now=at)]
        state = AssetState(asset.status, schedules=schedules, open_issues=[], one_off_assignments=[])
        return get_readiness(list_restrictions(state, at=at))
    readiness = get_readiness(list_asset_restrictions(asset, at=at))
    # An import never clears a block, but a changed schedule can start or end a required inspection.
    is_unaffected = readiness == Readiness.BLOCKED or SCHEDULE_FIELDS.isdisjoint(item.changes)
    return readiness if is_unaffected else None
