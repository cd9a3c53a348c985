"""Ready-made categories. Their intervals are usual practice, and a competent person must review them."""

from collections.abc import Collection
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from kitproof.accounts.models import User
from kitproof.assets.categories import CategoryLookup
from kitproof.assets.category_schedules import list_default_settings, serialise_settings
from kitproof.assets.models import Category, IntervalUnit
from kitproof.assets.schedule_settings import ScheduleSettings
from kitproof.checklists.starters import add_starter_templates
from kitproof.writes.transaction import Write, begin_write


class StarterSchedule(NamedTuple):
    template_name: str
    interval_count: int
    interval_unit: IntervalUnit = IntervalUnit.DAY


@dataclass(frozen=True)
class StarterCategory:
    name: str
    icon: str
    schedules: list[StarterSchedule]

    @property
    def template_names(self) -> list[str]:
        return [schedule.template_name for schedule in self.schedules]


def build_plant_schedules(shift_template_name: str) -> list[StarterSchedule]:
    return [
        StarterSchedule("Weekly plant inspection", 7),
        StarterSchedule(shift_template_name, 1, IntervalUnit.SHIFT),
        StarterSchedule("Plant service", 500, IntervalUnit.METER),
    ]


VAN_SCHEDULES = [
    StarterSchedule("Van check", 1, IntervalUnit.SHIFT),
    StarterSchedule("Van service", 12_000, IntervalUnit.METER),
]

STARTER_CATEGORIES = [
    StarterCategory(
        "Access platforms", "crane", [StarterSchedule("Access platform check", 1, IntervalUnit.SHIFT)]
    ),
    StarterCategory(
        "Excavators and dumpers", "excavator", build_plant_schedules("Excavator and dumper check")
    ),
    StarterCategory(
        "Fire extinguishers",
        "fire-extinguisher",
        [StarterSchedule("Fire extinguisher check", 1, IntervalUnit.MONTH)],
    ),
    StarterCategory("Gas detectors", "gauge", [StarterSchedule("Gas detector check", 1, IntervalUnit.SHIFT)]),
    StarterCategory("Harnesses", "carabiner", [StarterSchedule("Harness check", 7)]),
    StarterCategory("Ladders", "ladder", [StarterSchedule("Ladder check", 7)]),
    StarterCategory("Lift trucks", "forklift", build_plant_schedules("Lift truck check")),
    StarterCategory("Lifting accessories", "hook", [StarterSchedule("Sling and shackle check", 7)]),
    StarterCategory("Pallet trucks", "dolly", [StarterSchedule("Pallet truck check", 14)]),
    StarterCategory("Power tools", "tools", [StarterSchedule("Power tool check", 7)]),
    StarterCategory("Telehandlers", "tractor-variant", build_plant_schedules("Telehandler check")),
    StarterCategory("Tower scaffolds", "fence", [StarterSchedule("Tower scaffold check", 7)]),
    StarterCategory("Vans", "van-utility", VAN_SCHEDULES),
]
STARTER_NAMES = [starter.name for starter in STARTER_CATEGORIES]


def list_available_starters(organisation_id: UUID) -> list[StarterCategory]:
    """Return the starters whose category is absent or has no default schedules."""
    lookup = CategoryLookup(organisation_id)
    return [
        starter
        for starter in STARTER_CATEGORIES
        if not list_default_settings(lookup.find_category(starter.name))
    ]


def add_starter_categories(*, actor: User, names: Collection[str]) -> list[Category]:
    with begin_write(actor) as write:
        return store_starter_categories(write, names)


def store_starter_categories(write: Write, names: Collection[str]) -> list[Category]:
    """Create or complete the available starters in `names`, with their templates. No asset changes."""
    starters = [
        starter for starter in list_available_starters(write.organisation_id) if starter.name in names
    ]
    template_ids = add_starter_templates(
        write, {name for starter in starters for name in starter.template_names}
    )
    lookup = CategoryLookup(write.organisation_id)
    new_categories, completed_categories = [], []
    for starter in starters:
        category = build_category(starter, write.organisation_id, template_ids)
        if stored := lookup.find_category(starter.name):
            icon = stored.icon or starter.icon
            completed_categories.append(
                write.update_row(stored, icon=icon, schedules=category.schedules, is_starter=True)
            )
        else:
            new_categories.append(category)
    write.create_rows(new_categories)
    return new_categories + completed_categories


def build_category(
    starter: StarterCategory, organisation_id: UUID, template_ids: dict[str, UUID]
) -> Category:
    defaults = [
        ScheduleSettings(template_ids[name], count, unit, is_use_based=unit == IntervalUnit.SHIFT)
        for name, count, unit in starter.schedules
    ]
    return Category(
        organisation_id=organisation_id,
        name=starter.name,
        icon=starter.icon,
        schedules=[serialise_settings(default) for default in defaults],
        is_starter=True,
    )
