"""Stores a category's default schedules, and applies them to its assets.

Archived assets follow too, so that a restored one lacks no schedule. No preview counts them.
"""

from collections import Counter
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from django.db.models import QuerySet

from kitproof.accounts.models import Team
from kitproof.assets.category_merging import compute_merged_values
from kitproof.assets.category_schedules import (
    list_default_settings,
    order_primary_first,
    rebase_schedules,
    serialise_settings,
)
from kitproof.assets.models import Asset, Category
from kitproof.assets.schedule_settings import (
    ScheduleSettings,
    list_schedule_settings,
    parse_settings,
    validate_schedule_list,
)
from kitproof.checklists.models import Template
from kitproof.checklists.services import validate_templates_not_archived
from kitproof.workflows.schedules import replace_schedules
from kitproof.writes.transaction import Write

# The new schedules of each asset that changes.
SchedulePlan = dict[Asset, Sequence[ScheduleSettings]]


class CategoryPreview(NamedTuple):
    affected_asset_count: int
    differing_asset_count: int
    reset_asset_count: int


def get_assets(category: Category) -> QuerySet[Asset]:
    return Asset.unscoped.filter(category=category, deleted_at=None)


def get_active_assets(category: Category) -> QuerySet[Asset]:
    return get_assets(category).filter(archived_at=None)


def validate_defaults(defaults: Sequence[ScheduleSettings]) -> None:
    if defaults:
        validate_schedule_list(defaults)
        validate_templates_not_archived(default.template_id for default in defaults)


def store_defaults(write: Write, category: Category, defaults: Sequence[ScheduleSettings]) -> None:
    """Changes no asset."""
    validate_defaults(defaults)
    write.update_row(category, schedules=[serialise_settings(default) for default in defaults])
    link_schedule_teams(category)


def link_schedule_teams(category: Category) -> None:
    """Call after `category.schedules` is stored."""
    team_ids = [default.team_id for default in list_default_settings(category) if default.team_id]
    category.schedule_teams.set(Team.unscoped.filter(pk__in=team_ids))


def change_defaults(
    write: Write, category: Category, defaults: Sequence[ScheduleSettings], *, resets_assets: bool
) -> None:
    """`resets_assets` also replaces the schedules that are an asset's own."""
    previous_defaults = list_default_settings(category)
    store_defaults(write, category, defaults)
    assets = get_assets(category)
    if resets_assets and defaults:
        replace_schedules(write, plan_reset(assets, defaults))
    else:
        replace_schedules(write, plan_rebase(assets, previous_defaults, defaults))


def remove_template_from_defaults(write: Write, template: Template) -> None:
    """Call when `template` is archived. No asset uses it by then, so none changes."""
    categories = Category.get_organisation_rows(write.organisation_id)
    for category in categories.filter(schedules__contains=[{"templateId": str(template.id)}]):
        remaining = [
            default for default in list_default_settings(category) if default.template_id != template.id
        ]
        store_defaults(write, category, order_primary_first(remaining))


def plan_rebase(
    assets: Iterable[Asset],
    previous_defaults: Sequence[ScheduleSettings],
    defaults: Sequence[ScheduleSettings],
) -> SchedulePlan:
    plan: SchedulePlan = {}
    for asset in assets:
        schedules = list_schedule_settings(asset)
        rebased = rebase_schedules(schedules, previous_defaults=previous_defaults, defaults=defaults)
        if set(rebased) != set(schedules):
            plan[asset] = rebased
    return plan


def plan_reset(assets: Iterable[Asset], defaults: Sequence[ScheduleSettings]) -> SchedulePlan:
    return {asset: defaults for asset in assets if set(list_schedule_settings(asset)) != set(defaults)}


def plan_merge(source: Category, target: Category) -> SchedulePlan:
    """A moved asset keeps all its schedules as its own, so a merge only ever adds schedules."""
    defaults = [parse_settings(document) for document in compute_merged_values(source, target)["schedules"]]
    return plan_rebase(get_assets(source), [], defaults) | plan_rebase(
        get_assets(target), list_default_settings(target), defaults
    )


def preview_defaults(category: Category, defaults: Sequence[ScheduleSettings]) -> CategoryPreview:
    validate_defaults(defaults)
    previous_defaults = list_default_settings(category)
    affected_count = differing_count = reset_count = 0
    for schedules, asset_count in count_assets_by_schedules(get_active_assets(category)).items():
        rebased = set(rebase_schedules(schedules, previous_defaults=previous_defaults, defaults=defaults))
        # Without defaults, a reset does the same as a rebase.
        reset = set(defaults) or rebased
        if rebased != set(schedules):
            affected_count += asset_count
        if rebased != reset:
            differing_count += asset_count
        if reset != set(schedules):
            reset_count += asset_count
    return CategoryPreview(affected_count, differing_count, reset_count)


def count_assets_by_schedules(assets: QuerySet[Asset]) -> Counter[tuple[ScheduleSettings, ...]]:
    summary_lists = assets.values_list("schedule_summaries", flat=True).iterator()
    return Counter(tuple(map(parse_settings, summaries)) for summaries in summary_lists)
