"""What the restriction rule knows about the user of an asset."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import TypedDict

from kitproof.core.times import get_local_date


class QualificationSummary(TypedDict):
    id: str
    qualificationTypeId: str
    expiresOn: str | None


@dataclass(frozen=True)
class UserState:
    # The user needs a qualification of any one of these types. An empty list requires none.
    required_type_ids: Sequence[str]
    # The user's qualifications that are not voided.
    qualifications: Sequence[QualificationSummary]
    # That of the asset's site.
    time_zone: str


def find_best_qualification(user: UserState) -> QualificationSummary | None:
    """Return the qualification of a required type that expires last."""
    accepted = [row for row in user.qualifications if row["qualificationTypeId"] in user.required_type_ids]
    return max(accepted, key=lambda row: (get_last_valid_date(row), row["id"]), default=None)


def is_qualification_expired(qualification: QualificationSummary, *, at: datetime, time_zone: str) -> bool:
    return get_local_date(at, time_zone) > get_last_valid_date(qualification)


def get_last_valid_date(qualification: QualificationSummary) -> date:
    return date.fromisoformat(qualification["expiresOn"]) if qualification["expiresOn"] else date.max
