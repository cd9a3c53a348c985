"""A row with a status that is not known to mean usable opens a blocking issue."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.utils import timezone

from kitproof.assets.models import Asset
from kitproof.assets.restrictions import is_asset_blocked
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.core.times import get_local_date
from kitproof.imports.assets.exported_register import ExportedRow
from kitproof.imports.assets.fields import STATUS_FIELDS
from kitproof.imports.mappings import build_value_key, count_distinct_values
from kitproof.imports.models import StatusMeaning
from kitproof.imports.problems import MAX_QUOTED_VALUE_LENGTH
from kitproof.imports.rows import Row
from kitproof.issues.models import Issue

USABLE_VALUES = frozenset(
    {"active", "available", "in service", "in stock", "in use", "operational", "serviceable", "working"}
    | {"checked out", "deployable", "deployed", "in custody", "on loan", "ready", "ready to deploy"}
    | {"excellent", "good", "new", "ok", "pass", "passed", "satisfactory", "very good"}
    | {"check first", "in date"}
)
# Kitproof's own words for an asset that is blocked for any reason.
BLOCKED_VALUES = frozenset({"out of service", "do not use", "archived"})
# The values of an exported register's Status and Readiness columns.
EXPORTED_VALUES = BLOCKED_VALUES | {"available", "on loan", "check first", "in date"}
BOOLEAN_VALUES = frozenset({"yes", "no", "y", "n", "true", "false", "x"})


def list_statuses(row: Row) -> list[str]:
    """Return the distinct statuses. Only a dash is blank: "N/A" and "Unknown" are not known to be usable."""
    indexes = [index for field in STATUS_FIELDS for index in row.table.column_mapping.get(field.name, [])]
    cells = [cell for field in STATUS_FIELDS for cell in row.list_cells(field)]
    statuses_by_key: dict[str, str] = {}
    for index, cell in zip(indexes, cells, strict=True):
        if cell.strip("-\u2013\u2014"):
            # "In service: Yes" and "Faulty: Yes" need separate meanings.
            needs_header = len(indexes) > 1 and cell.casefold() in BOOLEAN_VALUES
            status = (
                f"{row.table.header.cells[index][:MAX_QUOTED_VALUE_LENGTH]}: {cell}" if needs_header else cell
            )
            statuses_by_key.setdefault(build_value_key(status), status)
    return list(statuses_by_key.values())


def normalise_status(status: str) -> str:
    """Only one final full stop is removed. Other punctuation, as in "OK?", can change the meaning."""
    return build_value_key(status).replace("_", " ").removesuffix(".")


def find_meaning(status: str, mapped_meanings: Mapping[str, str]) -> str | None:
    return mapped_meanings.get(build_value_key(status)) or (
        StatusMeaning.USABLE if normalise_status(status) in USABLE_VALUES else None
    )


def find_blocking_status(row: Row, mapped_meanings: Mapping[str, str]) -> str:
    """Return "" if every status of `row` means usable."""
    statuses = list_statuses(row)
    return next(
        (text for text in statuses if find_meaning(text, mapped_meanings) != StatusMeaning.USABLE), ""
    )


def requires_inspection(row: Row) -> bool:
    return "check first" in map(normalise_status, list_statuses(row))


def describe_statuses(rows: Sequence[Row], mapped_meanings: Mapping[str, str]) -> list[dict[str, Any]]:
    """For an exported register, omit the `EXPORTED_VALUES` that `mapped_meanings` does not override."""
    is_exported = any(isinstance(row, ExportedRow) for row in rows)
    omitted_keys = EXPORTED_VALUES.difference(mapped_meanings) if is_exported else frozenset()
    statuses = (status for row in rows for status in list_statuses(row))
    return [
        {
            "value": status,
            "row_count": row_count,
            "meaning": find_meaning(status, mapped_meanings) or StatusMeaning.UNUSABLE,
            "is_recognised": find_meaning(status, mapped_meanings) is not None,
        }
        for status, row_count in count_distinct_values(statuses)
        if build_value_key(status) not in omitted_keys
    ]


def build_issue_description(status: str) -> str:
    return f"Marked “{status[:MAX_NAME_LENGTH]}” in the imported register"


class ImportedBlocks:
    """The issues that earlier imports opened for any of `statuses`, whether or not they are resolved."""

    def __init__(self, organisation_id: UUID, statuses: Iterable[str]) -> None:
        descriptions = {build_issue_description(status) for status in statuses if status}
        issues = Issue.get_organisation_rows(organisation_id).filter(description__in=descriptions)
        rows = issues.order_by("reported_at").values_list("asset_id", "description", "reported_at")
        self.last_block_times = {(asset_id, text): reported_at for asset_id, text, reported_at in rows}
        self.asset_ids = {asset_id for asset_id, _ in self.last_block_times}

    def is_or_was_blocked(self, asset: Asset) -> bool:
        return asset.id in self.asset_ids or has_blocking_issue(asset) or asset.archived_at is not None

    def is_new_block(self, asset: Asset, status: str, inspection_date: date | None) -> bool:
        """Each `status` blocks an asset once, unless `inspection_date` is after the day that it last did.

        Repeating an import after the repair therefore changes nothing, but a second failed test blocks.
        """
        if not status or asset.archived_at:
            return False
        is_generic = normalise_status(status) in BLOCKED_VALUES
        if is_generic and is_asset_blocked(asset, at=timezone.now()):
            return False
        blocked_at = self.last_block_times.get((asset.id, build_issue_description(status)))
        if blocked_at is None:
            return True
        blocked_on = get_local_date(blocked_at, asset.site.time_zone)
        return inspection_date is not None and inspection_date > blocked_on


def has_blocking_issue(asset: Asset) -> bool:
    return any(issue["isBlocking"] for issue in asset.open_issue_summaries)
