from collections.abc import Mapping, Sequence
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from kitproof.accounts.models import Site, Team, User
from kitproof.assets.categories import CategoryLookup, link_categories
from kitproof.assets.category_schedules import choose_initial_schedules
from kitproof.assets.models import Asset
from kitproof.assets.photos import link_reference_photos
from kitproof.assets.schedule_settings import (
    ScheduleSettings,
    derive_primary_settings,
    list_schedule_settings,
    validate_schedule_list,
)
from kitproof.assets.schedules import build_first_schedules, require_reinspection, summarise_schedule
from kitproof.assets.status import AssetFacts, derive_asset_values, store_asset_facts
from kitproof.assets.tags import fill_blank_tags, validate_tag
from kitproof.assignments.recurring import reconcile_assignments
from kitproof.certificates.blocks import refresh_blocks
from kitproof.checklists.models import Template
from kitproof.checklists.services import validate_templates_not_archived
from kitproof.core.errors import ConflictError, RequestError
from kitproof.core.partial_updates import ExpectedLists, check_expected_lists
from kitproof.inventory.placements import get_placement
from kitproof.loans.effects import cancel_archived_asset_requests
from kitproof.recognition.tasks import enqueue_missing_embeddings
from kitproof.workflows.asset_categories import change_categories_by_name
from kitproof.workflows.schedules import change_primary_schedules, replace_schedules
from kitproof.writes.transaction import Write, begin_write


class AssetDetails(TypedDict, total=False):
    """The fields of an asset that are stored as given."""

    name: str
    make: str
    model: str
    serial: str
    barcodes: list[str]
    site: Site
    location: str
    custom_fields: list[dict[str, str]]
    photo_keys: list[UUID]
    responsible_team: Team | None


def create_asset(
    *,
    actor: User,
    template: Template | None = None,
    interval_days: int | None = None,
    schedules: Sequence[ScheduleSettings] = (),
    category_name: str = "",
    asset_tag: str = "",
    client_id: UUID | None = None,
    **details: Unpack[AssetDetails],
) -> Asset:
    asset = Asset(
        id=client_id or uuid4(),
        organisation_id=actor.organisation_id,
        category_name=category_name,
        asset_tag=asset_tag,
        **details,
    )
    with begin_write(actor) as write:
        validate_tag(asset, asset_tag)
        link_reference_photos(write, asset, actor)
        schedules = schedules or choose_initial_schedules(
            CategoryLookup(write.organisation_id).find_category(category_name),
            template_id=template.id if template else None,
            interval_days=interval_days,
        )
        insert_assets(write, [asset], {asset: schedules})
        enqueue_missing_embeddings(asset)
    return asset


def insert_assets(
    write: Write,
    assets: Sequence[Asset],
    settings_by_asset: Mapping[Asset, Sequence[ScheduleSettings]] | None = None,
) -> None:
    """Store new assets with their schedules and assignments.

    An asset without an entry in `settings_by_asset` gets its category's default schedules, with its own
    `template` and `interval_days` as the primary one.
    `category_name` selects or creates the category, and a blank tag is generated.
    """
    link_categories(write, assets)
    new_schedules = []
    for asset in assets:
        settings_list = (settings_by_asset or {}).get(asset) or choose_initial_schedules(
            asset.category, template_id=asset.template_id, interval_days=asset.interval_days
        )
        validate_schedule_list(settings_list)
        rows = build_first_schedules(asset, settings_list, now=write.now)
        facts = AssetFacts(schedule_summaries=[summarise_schedule(row) for row in rows])
        for name, value in derive_asset_values(asset, facts, now=write.now).items():
            setattr(asset, name, value)
        new_schedules += rows
    validate_templates_not_archived(schedule.template_id for schedule in new_schedules)
    fill_blank_tags(assets)
    write.create_rows(assets)
    write.create_rows(new_schedules)
    refresh_blocks(
        write, [asset for asset in assets if asset.category and asset.category.certificate_requirements]
    )
    reconcile_assignments(write, assets)


def update_asset(
    *,
    actor: User,
    asset: Asset,
    asset_tag: str = "",
    category_name: str | None = None,
    template: Template | None = None,
    interval_days: int | None = None,
    schedules: Sequence[ScheduleSettings] = (),
    expected_lists: ExpectedLists | None = None,
    **details: Unpack[AssetDetails],
) -> Asset:
    """An omitted parameter keeps the stored value."""
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        check_expected_lists(
            expected_lists,
            photo_keys=asset.photo_keys,
            barcodes=asset.barcodes,
            custom_fields=asset.custom_fields,
        )
        validate_tag(asset, asset_tag)
        if asset.photo_keys and details.get("photo_keys") == []:
            message = "photoKeys must keep at least 1 photo."
            raise RequestError("validation_error", message, field_name="photoKeys")
        previous_placement = get_placement(asset)
        write.update_row(asset, asset_tag=asset_tag or asset.asset_tag, **details)
        if get_placement(asset) != previous_placement:
            write.update_row(asset, moved_at=write.now)
        link_reference_photos(write, asset, actor)
        edit_primary_schedules(write, [asset], template=template, interval_days=interval_days)
        if schedules:
            replace_schedules(write, {asset: schedules})
        if category_name is not None:
            change_categories_by_name(write, {asset: category_name})
        if "site" in details:
            refresh_blocks(write, [asset])
        reconcile_assignments(write, [asset])
        enqueue_missing_embeddings(asset)
    return asset


def edit_primary_schedules(
    write: Write, assets: Sequence[Asset], *, template: Template | None, interval_days: int | None
) -> None:
    """None keeps each asset's stored value. The caller reconciles the assignments."""
    settings_by_asset = {
        asset: derive_primary_settings(
            asset,
            template_id=template.id if template else asset.template_id,
            interval_days=interval_days or asset.interval_days,
        )
        for asset in assets
    }
    change_primary_schedules(write, settings_by_asset, can_postpone_overdue=True)


def archive_asset(*, actor: User, asset: Asset, reason: str = "") -> Asset:
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        validate_not_on_loan(asset)
        mark_assets_archived(write, [asset], is_deleted=False, reason=reason)
    return asset


def delete_asset(*, actor: User, asset: Asset) -> Asset:
    """Soft-delete an asset without history; archive one that has history."""
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        validate_not_on_loan(asset)
        mark_assets_archived(write, [asset], is_deleted=not asset.has_history)
    return asset


def validate_not_on_loan(asset: Asset) -> None:
    if asset.loan_due_at:
        raise ConflictError("asset_on_loan", f"Asset {asset.id} has an open loan.")


def mark_assets_archived(
    write: Write, assets: Sequence[Asset], *, is_deleted: bool, reason: str = ""
) -> None:
    changes_by_asset = {
        asset: {
            "archived_at": asset.archived_at or write.now,
            "archive_reason": reason or asset.archive_reason,
            "deleted_at": write.now if is_deleted else asset.deleted_at,
        }
        for asset in assets
    }
    write.update_rows(changes_by_asset.items(), action="deleted" if is_deleted else "archived")
    store_asset_facts(write, {asset: AssetFacts() for asset in assets})
    reconcile_assignments(write, assets)
    cancel_archived_asset_requests(write, assets)


def restore_asset(*, actor: User, asset: Asset) -> Asset:
    with begin_write(actor) as write:
        asset = write.reload_row(asset)
        if asset.archived_at and asset.deleted_at is None:
            mark_asset_restored(write, asset)
    return asset


def mark_asset_restored(write: Write, asset: Asset) -> None:
    validate_templates_not_archived(item.template_id for item in list_schedule_settings(asset))
    write.update_row(asset, action="restored", archived_at=None, archive_reason="")
    # Retention may have deleted its certificates.
    refresh_blocks(write, [asset])
    return_to_service(write, asset)
    enqueue_missing_embeddings(asset)


def return_to_service(write: Write, asset: Asset) -> None:
    """Call when `asset` is found or restored. Its condition is unknown, so no earlier pass counts."""
    require_reinspection(write, asset, returned_at=write.now)
    reconcile_assignments(write, [asset])
