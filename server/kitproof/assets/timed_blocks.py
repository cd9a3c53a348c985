"""The blocks that begin by the clock: an expiry, the start of a requirement, and a defect's repair date."""

from collections.abc import Iterable
from datetime import date, datetime, timedelta
from typing import NotRequired, TypedDict

from kitproof.core.times import format_iso_instant, get_start_of_day


class CertificateRequirement(TypedDict):
    certificateTypeId: str
    requiredFrom: str


class CertificateSummary(TypedDict):
    certificateTypeId: str
    typeName: str
    # Null if the asset's category does not require the type.
    requiredAt: str | None
    # These three are null if the asset has no certificate of the type.
    certificateId: str | None
    expiresOn: str | None
    expiresAt: str | None


class IssueSummary(TypedDict):
    id: str
    isBlocking: bool
    # Only for a timed defect.
    blocksAt: NotRequired[str]


def format_day_end(day: date, time_zone: str) -> str:
    """Return the first instant after `day`."""
    return format_iso_instant(get_start_of_day(day + timedelta(days=1), time_zone))


def is_issue_blocking(issue: IssueSummary, at: datetime) -> bool:
    return issue["isBlocking"] or ("blocksAt" in issue and at >= datetime.fromisoformat(issue["blocksAt"]))


def find_certificate_block_time(summary: CertificateSummary) -> datetime | None:
    """Return the first instant at which the type is required and no certificate of it is valid."""
    if summary["requiredAt"] is None:
        return None
    instants = [summary["requiredAt"], summary["expiresAt"]]
    return max(datetime.fromisoformat(instant) for instant in instants if instant)


def is_certificate_blocking(summary: CertificateSummary, at: datetime) -> bool:
    block_time = find_certificate_block_time(summary)
    return block_time is not None and at >= block_time


def list_block_times(
    certificates: Iterable[CertificateSummary], issues: Iterable[IssueSummary]
) -> list[datetime]:
    return [
        *filter(None, map(find_certificate_block_time, certificates)),
        *(datetime.fromisoformat(issue["blocksAt"]) for issue in issues if "blocksAt" in issue),
    ]


def merge_requirements(requirements: Iterable[CertificateRequirement]) -> list[CertificateRequirement]:
    """Keep the earliest requirement of each type."""
    earliest: dict[str, CertificateRequirement] = {}
    for requirement in requirements:
        type_id = requirement["certificateTypeId"]
        if type_id not in earliest or requirement["requiredFrom"] < earliest[type_id]["requiredFrom"]:
            earliest[type_id] = requirement
    return list(earliest.values())
