"""What each field of a category becomes when another category is merged into it."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from kitproof.assets.models import Category
from kitproof.assets.timed_blocks import merge_requirements
from kitproof.core.errors import ConflictError

UNMERGED_FIELD_NAMES = {"id", "organisation", "name"}


def merge_qualification_type_ids(source: Category, target: Category) -> list[UUID]:
    """Any one type suffices, so a union would accept a card for equipment that it does not cover."""
    source_ids, target_ids = source.qualification_type_ids, target.qualification_type_ids
    if not (source_ids and target_ids):
        return source_ids or target_ids
    if common_ids := [type_id for type_id in target_ids if type_id in source_ids]:
        return common_ids
    message = f"Categories {source.id} and {target.id} have no qualification type in common."
    raise ConflictError("category_qualifications_differ", message)


# Each rule takes the source and the target. A safety requirement of either must hold for the result.
MERGE_RULES: dict[str, Callable[[Category, Category], Any]] = {
    "certificate_requirements": lambda source, target: merge_requirements(
        [*target.certificate_requirements, *source.certificate_requirements]
    ),
    "former_names": lambda source, target: [*target.former_names, *source.former_names, source.name],
    "icon": lambda source, target: target.icon or source.icon,
    "is_starter": lambda source, target: False,
    "qualification_type_ids": merge_qualification_type_ids,
    "schedules": lambda source, target: target.schedules or source.schedules,
}


def compute_merged_values(source: Category, target: Category) -> dict[str, Any]:
    """Raises KeyError for a field without a rule, so that no merge drops a value unnoticed."""
    field_names = [field.name for field in Category._meta.concrete_fields]
    return {
        name: MERGE_RULES[name](source, target) for name in field_names if name not in UNMERGED_FIELD_NAMES
    }
