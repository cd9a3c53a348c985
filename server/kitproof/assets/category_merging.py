"""What each field of a category becomes when another category is merged into it."""

from collections.abc import Callable
from typing import Any

from kitproof.assets.models import Category
from kitproof.assets.timed_blocks import merge_requirements

UNMERGED_FIELD_NAMES = {"id", "organisation", "name"}

# Each rule takes the source and the target. A safety requirement of either must hold for the result.
MERGE_RULES: dict[str, Callable[[Category, Category], Any]] = {
    "certificate_requirements": lambda source, target: merge_requirements(
        [*target.certificate_requirements, *source.certificate_requirements]
    ),
    "former_names": lambda source, target: [*target.former_names, *source.former_names, source.name],
    "icon": lambda source, target: target.icon or source.icon,
    "is_starter": lambda source, target: False,
    "schedules": lambda source, target: target.schedules or source.schedules,
}


def compute_merged_values(source: Category, target: Category) -> dict[str, Any]:
    """Raises KeyError for a field without a rule, so that no merge drops a value unnoticed."""
    field_names = [field.name for field in Category._meta.concrete_fields]
    return {
        name: MERGE_RULES[name](source, target) for name in field_names if name not in UNMERGED_FIELD_NAMES
    }
