from datetime import datetime

from kitproof.assets.restrictions import (
    AssetState,
    Readiness,
    get_readiness,
    list_asset_restrictions,
    list_restrictions,
)
from kitproof.assets.schedules import build_first_schedules, summarise_schedule
from kitproof.certificates.summaries import build_certificate_summaries, load_type_names
from kitproof.imports.assets.planned_assets import PlannedAsset
from kitproof.imports.plans import Action


def predict_readiness(planned: PlannedAsset, *, at: datetime) -> Readiness | None:
    """Return the readiness of the asset once `planned` is applied, or None if only applying it can tell."""
    if planned.opens_blocking_issue:
        return Readiness.BLOCKED
    if planned.action == Action.CREATE:
        return get_readiness(list_restrictions(build_new_state(planned, at), at=at))
    if planned.certificates or "category_name" in planned.changes:
        return None
    readiness = get_readiness(list_asset_restrictions(planned.record, at=at))
    # A changed schedule clears no block, but can start or end a required inspection.
    is_schedule_changed = planned.schedules or "imported_check_at" in planned.changes
    return None if is_schedule_changed and readiness != Readiness.BLOCKED else readiness


def build_new_state(planned: PlannedAsset, now: datetime) -> AssetState:
    asset = planned.record
    requirements = asset.category.certificate_requirements if asset.category else []
    certificates = []
    if requirements:
        type_names = load_type_names(asset.organisation_id)
        certificates = build_certificate_summaries(
            planned.certificates, requirements, type_names, asset.site.time_zone
        )
    schedules = [summarise_schedule(row) for row in build_first_schedules(asset, planned.schedules, now=now)]
    return AssetState(
        asset.status, schedules, open_issues=[], one_off_assignments=[], certificates=certificates
    )
