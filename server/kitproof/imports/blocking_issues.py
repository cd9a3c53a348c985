"""A fault is a status or condition in a register that means that the asset must not be used."""

import re
from uuid import UUID

from kitproof.assets.models import Asset, AssetStatus
from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.issues.models import Issue

# The asset id and description of each issue that an import opened.
KnownFaults = set[tuple[UUID, str]]

UNUSABLE_STATUS_PATTERN = re.compile(
    r"out.of.(service|order|use)|do.not.use|not.(deployable|working|safe|usable)|\brepair\b|quarantine"
    r"|\b(broken|faulty|damaged|defective|fail(ed)?|condemned|scrapped|disposed|retired|archived)\b"
    r"|\b(lost|stolen|withdrawn|decommissioned|written.off|diagnostics)\b"
    r"|\bun(safe|serviceable|deployable|usable)\b",
    re.IGNORECASE,
)


def describe_fault(*texts: str) -> str:
    """Return the description of a blocking issue, or "" if none of `texts` is a fault."""
    text = next(filter(UNUSABLE_STATUS_PATTERN.search, texts), "")
    return text and f"Marked “{text[:MAX_NAME_LENGTH]}” in the imported register"


def load_known_faults(organisation_id: UUID, faults: set[str]) -> KnownFaults:
    issues = Issue.get_organisation_rows(organisation_id).filter(description__in=faults)
    return set(issues.values_list("asset_id", "description"))


def is_new_fault(fault: str, asset: Asset, known_faults: KnownFaults) -> bool:
    """A fault blocks an asset once, so repeating an import after the repair changes nothing."""
    is_usable = asset.status in (AssetStatus.AVAILABLE, AssetStatus.ON_LOAN)
    return bool(fault) and is_usable and (asset.id, fault) not in known_faults
