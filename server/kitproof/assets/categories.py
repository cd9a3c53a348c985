"""Resolves the category names that requests and files use."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from kitproof.assets.models import Asset, Category
from kitproof.core.errors import ConflictError
from kitproof.core.naming import build_name_key
from kitproof.writes.transaction import Write


class CategoryLookup:
    """Finds a category by its name or, failing that, by a former name.

    Without former names, importing an old file would move assets out of a renamed or merged category,
    and so free them from its requirements.
    """

    def __init__(self, organisation_id: UUID) -> None:
        categories = Category.get_organisation_rows(organisation_id).order_by("name")
        self.categories_by_key = {
            build_name_key(name): category for category in categories for name in category.former_names
        } | {build_name_key(category.name): category for category in categories}

    def find_category(self, name: str) -> Category | None:
        return self.categories_by_key.get(build_name_key(name))

    def add_category(self, category: Category) -> None:
        self.categories_by_key[build_name_key(category.name)] = category


def resolve_categories(write: Write, names: Iterable[str]) -> CategoryLookup:
    """Create a category for each of `names` that is neither known nor blank, and return all categories."""
    lookup = CategoryLookup(write.organisation_id)
    new_categories = []
    for name in dict.fromkeys(names):
        if name and lookup.find_category(name) is None:
            category = Category(organisation_id=write.organisation_id, name=name)
            lookup.add_category(category)
            new_categories.append(category)
    write.create_rows(new_categories)
    return lookup


def link_categories(write: Write, new_assets: Sequence[Asset]) -> None:
    """Give each unsaved asset the category that its `category_name` means."""
    lookup = resolve_categories(write, (asset.category_name for asset in new_assets))
    for asset in new_assets:
        if category := lookup.find_category(asset.category_name):
            asset.category = category
            asset.category_name = category.name


def reserve_name(write: Write, category: Category, name: str) -> None:
    """Call before `category` takes `name`, which then stops being a former name of any other category."""
    name_key = build_name_key(name)
    other_categories = Category.get_organisation_rows(write.organisation_id).exclude(pk=category.pk)
    if any(build_name_key(other.name) == name_key for other in other_categories):
        raise ConflictError("name_in_use", f"Another category has the name {name!r}.", field_name="name")
    write.update_rows(
        (other, {"former_names": exclude_name(other.former_names, name)}) for other in other_categories
    )


def exclude_name(names: Iterable[str], excluded_name: str) -> list[str]:
    return [name for name in names if build_name_key(name) != build_name_key(excluded_name)]
