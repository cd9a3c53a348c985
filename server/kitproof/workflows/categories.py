from collections.abc import Mapping, Sequence
from datetime import date
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from kitproof.accounts.models import User
from kitproof.assets.categories import exclude_name, reserve_name
from kitproof.assets.category_merging import compute_merged_values
from kitproof.assets.category_schedules import list_default_settings, serialise_settings
from kitproof.assets.models import Asset, Category
from kitproof.assets.schedule_settings import ScheduleSettings
from kitproof.certificates.requirements import change_requirements
from kitproof.core.errors import ConflictError, RequestError
from kitproof.core.import_marker import mark_import_running
from kitproof.core.partial_updates import ExpectedLists, check_expected_lists
from kitproof.qualifications.qualification_types import validate_qualification_type_ids
from kitproof.workflows.asset_categories import change_categories
from kitproof.workflows.category_schedules import (
    change_defaults,
    link_schedule_teams,
    plan_merge,
    validate_defaults,
)
from kitproof.workflows.schedules import replace_schedules
from kitproof.writes.transaction import Write, begin_write


class CategoryDetails(TypedDict, total=False):
    """The fields of a category that are stored as given."""

    icon: str
    qualification_type_ids: list[UUID]


def create_category(
    *,
    actor: User,
    name: str,
    schedules: Sequence[ScheduleSettings] = (),
    certificate_start_dates: Mapping[UUID, date | None] | None = None,
    client_id: UUID | None = None,
    **details: Unpack[CategoryDetails],
) -> Category:
    category = Category(
        id=client_id or uuid4(),
        organisation_id=actor.organisation_id,
        name=name,
        schedules=[serialise_settings(default) for default in schedules],
        **details,
    )
    with begin_write(actor) as write:
        validate_defaults(schedules)
        validate_qualification_type_ids(write, details.get("qualification_type_ids", []))
        reserve_name(write, category, name)
        write.create_row(category)
        link_schedule_teams(category)
        if certificate_start_dates:
            change_requirements(write, category, certificate_start_dates)
    return category


def update_category(
    *,
    actor: User,
    category: Category,
    name: str | None = None,
    certificate_start_dates: Mapping[UUID, date | None] | None = None,
    schedules: Sequence[ScheduleSettings] | None = None,
    resets_assets: bool = False,
    expected_lists: ExpectedLists | None = None,
    **details: Unpack[CategoryDetails],
) -> Category:
    """An omitted parameter keeps the stored value."""
    # With thousands of assets, this holds the write lock as long as an import does.
    with mark_import_running(actor.organisation_id), begin_write(actor) as write:
        category = write.reload_row(category)
        check_expected_lists(
            expected_lists,
            schedules=category.schedules,
            certificate_requirements=category.certificate_requirements,
            qualification_type_ids=category.qualification_type_ids,
        )
        validate_qualification_type_ids(write, details.get("qualification_type_ids", []))
        if name and name != category.name:
            rename_category(write, category, name)
        write.update_row(category, is_starter=False, **details)
        if certificate_start_dates is not None:
            change_requirements(write, category, certificate_start_dates)
        if schedules is not None or resets_assets:
            defaults = list_default_settings(category) if schedules is None else schedules
            change_defaults(write, category, defaults, resets_assets=resets_assets)
    return category


def rename_category(write: Write, category: Category, name: str) -> None:
    reserve_name(write, category, name)
    former_names = exclude_name([*category.former_names, category.name], name)
    write.update_row(category, action="renamed", name=name, former_names=former_names)
    write.update_unaudited_rows(list(category.assets.only("id", "category")), category_name=name)


def merge_categories(*, actor: User, source: Category, target: Category) -> Category:
    """Move the assets of `source` to `target`, which takes the requirements of both, and delete `source`."""
    if source == target:
        message = "targetCategoryId must name another category."
        raise RequestError("validation_error", message, field_name="targetCategoryId")
    with mark_import_running(actor.organisation_id), begin_write(actor) as write:
        source, target = write.reload_row(source), write.reload_row(target)
        replace_schedules(write, plan_merge(source, target))
        write.update_row(target, action="merged", **compute_merged_values(source, target))
        link_schedule_teams(target)
        # The assets of `target` are included, because it may have gained requirements.
        assets = Asset.unscoped.filter(category__in=[source, target]).prefetch_related("site")
        change_categories(write, dict.fromkeys(assets, target))
        write.delete_rows([source])
    return target


def delete_category(*, actor: User, category: Category) -> None:
    with begin_write(actor) as write:
        category = write.reload_row(category)
        if asset_count := category.assets.filter(deleted_at=None).count():
            raise ConflictError("category_in_use", f"Category {category.id} has {asset_count} assets.")
        deleted_assets = category.assets.prefetch_related("site")
        change_categories(write, dict.fromkeys(deleted_assets, None))
        write.delete_rows([category])
