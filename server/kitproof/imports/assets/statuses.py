"""A row whose status or condition marks the asset as unusable opens a blocking issue."""

import re
from uuid import UUID

from django.utils import timezone

from kitproof.assets.models import Asset
from kitproof.assets.restrictions import is_asset_blocked
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.issues.models import Issue

# The asset id and description of each issue that an import opened.
ImportedBlocks = set[tuple[UUID, str]]

UNUSABLE_STATUS_PATTERN = re.compile(
    r"out.of.(service|order|use)|do.not.use|not.(deployable|working|safe|usable)|\brepair\b|quarantine"
    r"|\b(broken|faulty|damaged|defective|fail(ed)?|condemned|scrapped|disposed|retired|archived)\b"
    r"|\b(lost|stolen|withdrawn|decommissioned|written.off|diagnostics)\b"
    r"|\bun(safe|serviceable|deployable|usable)\b",
    re.IGNORECASE,
)


def build_block_reason(*texts: str) -> str:
    """Return the description of a blocking issue, or "" if none of `texts` marks the asset as unusable."""
    text = next(filter(UNUSABLE_STATUS_PATTERN.search, texts), "")
    return text and f"Marked “{text[:MAX_NAME_LENGTH]}” in the imported register"


def load_imported_blocks(organisation_id: UUID, block_reasons: set[str]) -> ImportedBlocks:
    issues = Issue.get_organisation_rows(organisation_id).filter(description__in=block_reasons)
    return set(issues.values_list("asset_id", "description"))


def is_new_block(block_reason: str, asset: Asset, imported_blocks: ImportedBlocks) -> bool:
    """Each `block_reason` blocks an asset once, so repeating an import after the repair changes nothing."""
    is_usable = not is_asset_blocked(asset, at=timezone.now())
    return bool(block_reason) and is_usable and (asset.id, block_reason) not in imported_blocks
