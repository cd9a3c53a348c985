"""How an asset's schedules follow from its category's defaults. No function here runs a query.

A schedule follows a default while their settings are equal. Any other schedule is the asset's own.
"""

from collections.abc import Sequence
from dataclasses import replace
from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from kitproof.assets.models import Category, IntervalUnit
from kitproof.assets.schedule_settings import ScheduleSettings, parse_settings


def list_default_settings(category: Category | None) -> list[ScheduleSettings]:
    return [parse_settings(document) for document in category.schedules] if category else []


def serialise_settings(settings: ScheduleSettings) -> dict[str, Any]:
    return {
        "templateId": str(settings.template_id),
        "intervalCount": settings.interval_count,
        "intervalUnit": settings.interval_unit,
        "isUseBased": settings.is_use_based,
        "teamId": settings.team_id and str(settings.team_id),
    }


def choose_initial_schedules(
    category: Category | None, *, template_id: UUID | None, interval_days: int | None
) -> list[ScheduleSettings]:
    """Return the schedules of a new asset. `template_id` and `interval_days` make its primary schedule.

    That replaces the default with the same template or, failing that, a first default that counts days.
    """
    defaults = list_default_settings(category)
    if defaults and template_id is None and interval_days is None:
        return defaults
    if category and category.is_starter and template_id and interval_days:
        # Nobody chose a starter's defaults, so they add nothing to a request that is complete without them.
        defaults = []

    same_template = [default for default in defaults if default.template_id == template_id]
    first_in_days = [default for default in defaults[:1] if default.interval_unit == IntervalUnit.DAY]
    if first_in_days:
        template_id = template_id or first_in_days[0].template_id
        interval_days = interval_days or first_in_days[0].interval_count
    if template_id is None or interval_days is None:
        values = {"templateId": template_id, "intervalDays": interval_days}
        message = "This field is required unless the category's first default schedule provides it."
        raise ValidationError({name: message for name, value in values.items() if value is None})

    primary = ScheduleSettings(template_id, interval_days)
    replaced = next(iter(same_template + first_in_days), None)
    if replaced and get_basis(replaced) == get_basis(primary):
        primary = replace(replaced, interval_count=interval_days)
    return [primary, *(default for default in defaults if default != replaced)]


def rebase_schedules(
    schedules: Sequence[ScheduleSettings],
    *,
    previous_defaults: Sequence[ScheduleSettings],
    defaults: Sequence[ScheduleSettings],
) -> list[ScheduleSettings]:
    """Return an asset's `schedules` under new `defaults`. What it changed, added or removed stays so."""
    own_schedules = [settings for settings in schedules if settings not in previous_defaults]
    removed_bases = set(map(get_basis, previous_defaults)) - set(map(get_basis, schedules))
    overridden_bases = removed_bases | set(map(get_basis, own_schedules))
    inherited = [
        default for default in defaults if default in schedules or get_basis(default) not in overridden_bases
    ]
    own_primary = [settings for settings in schedules[:1] if settings in own_schedules]
    rebased = list(dict.fromkeys([*own_primary, *inherited, *own_schedules]))
    return order_primary_first(rebased) or [schedules[0], *rebased]


def order_primary_first(schedules: Sequence[ScheduleSettings]) -> list[ScheduleSettings]:
    """Move the first schedule that can be primary to the front. Return an empty list if none can."""
    primary = next((settings for settings in schedules if settings.interval_unit != IntervalUnit.METER), None)
    return list(dict.fromkeys([primary, *schedules])) if primary else []


def get_basis(settings: ScheduleSettings) -> tuple[UUID, str]:
    return settings.template_id, settings.interval_unit
