"""The keys that `AssetImportResultSerializer` adds to a result."""

from typing import Any

from kitproof.assets.models import Asset
from kitproof.imports.assets.certificates import is_unenforced_expiry
from kitproof.imports.assets.planned_assets import PlannedAsset
from kitproof.imports.assets.rows import AssetRow, list_site_and_location
from kitproof.imports.assets.statuses import describe_statuses
from kitproof.imports.plans import ImportOptions, Plan
from kitproof.imports.problems import MAX_LISTED_COUNT
from kitproof.imports.sites import SiteLookup


def describe_asset_plan(plan: Plan[PlannedAsset], options: ImportOptions) -> dict[str, Any]:
    site_texts = (text for row in plan.rows for text in list_site_and_location(row)[:1])
    duplicates = describe_duplicates(plan, options)
    stored_items = plan.valid_items if plan.is_accepted else []
    return {
        "status_values": describe_statuses(plan.rows, options.mappings.status_meanings),
        "site_values": SiteLookup(options).describe_unknown_names(site_texts),
        "duplicate_count": len(duplicates),
        "duplicates": duplicates[:MAX_LISTED_COUNT],
        "blocked_count": sum(planned.opens_blocking_issue for planned in stored_items),
        "unenforced_expiry_count": sum(
            is_unenforced_expiry(certificate, planned.item.category or planned.record.category)
            for planned in stored_items
            for certificate in planned.certificates
        ),
    }


def describe_duplicates(plan: Plan[PlannedAsset], options: ImportOptions) -> list[dict[str, Any]]:
    """Return one for each row, whatever its quantity. The undecided ones come first."""
    duplicates_by_row = {
        planned.row.number: {
            "row": planned.row.number,
            "code": duplicate.code,
            "decision": duplicate.decision,
            "record": describe_identity(planned.item, options),
            "other_record": describe_identity(duplicate.other, options),
            "other_row": duplicate.other.row.number if isinstance(duplicate.other, AssetRow) else None,
        }
        for planned in plan.items
        if (duplicate := planned.duplicate)
    }
    return sorted(duplicates_by_row.values(), key=lambda duplicate: bool(duplicate["decision"]))


def describe_identity(item: Asset | AssetRow, options: ImportOptions) -> dict[str, Any]:
    site = item.site or options.site
    names = ["name", "asset_tag", "make", "model", "serial", "location"]
    return {name: getattr(item, name) for name in names} | {
        "category": item.category_name,
        "site_id": site.id if site else None,
    }
