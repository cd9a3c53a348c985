from collections.abc import Iterable
from dataclasses import dataclass, field

from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.hr.plans import SyncPlan

MAX_LISTED_NAME_COUNT = 50


@dataclass(frozen=True, kw_only=True)
class SyncResult:
    """Each sync replaces the stored result, and no audit entry holds it."""

    failure_code: str | None = None
    failure_row: int | None = None
    shift_count: int = 0
    created_count: int = 0
    updated_count: int = 0
    removed_count: int = 0
    unmatched_person_count: int = 0
    # A name, or an e-mail address if the source gives no name.
    unmatched_people: list[str] = field(default_factory=list)
    unmatched_sites: list[str] = field(default_factory=list)


def describe_plan(plan: SyncPlan) -> SyncResult:
    matches = plan.matches
    return SyncResult(
        shift_count=len(matches.shifts_by_external_id),
        created_count=len(plan.creations),
        updated_count=len(plan.updates),
        removed_count=len(plan.removals),
        unmatched_person_count=len(matches.unmatched_users),
        unmatched_people=truncate_names(
            source_user.name or source_user.emails[0] for source_user in matches.unmatched_users
        ),
        unmatched_sites=truncate_names(matches.unmatched_site_names),
    )


def truncate_names(names: Iterable[str]) -> list[str]:
    return [name[:MAX_NAME_LENGTH] for name in sorted(names)[:MAX_LISTED_NAME_COUNT]]
