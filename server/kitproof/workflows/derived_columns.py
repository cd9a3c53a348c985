"""Derives the summaries on assets again from their rows, so that verification finds a forged one."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from kitproof.assets.models import Asset, Schedule
from kitproof.assets.schedules import summarise_schedule
from kitproof.assets.status import AssetFacts, derive_asset_values
from kitproof.assignments.selectors import get_open_assignments
from kitproof.assignments.summaries import summarise_assignment
from kitproof.certificates.models import Certificate
from kitproof.certificates.summaries import build_certificate_summaries, load_type_names
from kitproof.issues.models import Issue
from kitproof.issues.summaries import summarise_issue
from kitproof.loans.models import Loan
from kitproof.loans.reservations import build_booked_periods, get_reservations

# These depend on the time of the last write. The audit trail covers `status`.
TIME_DEPENDENT_COLUMNS = {"status", "status_changed_at"}


class SummarisedRows:
    """The rows that the summaries of `assets` describe. Each attribute maps an asset's id to its rows."""

    def __init__(self, organisation_id: UUID, assets: Sequence[Asset]) -> None:
        self._assets_by_id = {asset.id: asset for asset in assets}
        self._certificate_type_names = load_type_names(organisation_id)
        one_off_assignments = get_open_assignments(organisation_id).filter(is_recurring=False)
        self.assignments = self._load_rows(one_off_assignments.order_by("due_at", "id"))
        self.certificates = self._load_rows(Certificate.unscoped.filter(voided_at=None))
        self.issues = self._load_rows(Issue.unscoped.filter(resolved_at=None).order_by("reported_at", "id"))
        self.loans = self._load_rows(Loan.unscoped.filter(returned_at=None))
        self.reservations = self._load_rows(get_reservations(assets))
        self.schedules = self._load_rows(Schedule.unscoped.all())

    def _load_rows(self, rows: QuerySet[Any]) -> dict[UUID, list[Any]]:
        rows_by_asset_id = defaultdict(list)
        for row in rows.filter(asset_id__in=self._assets_by_id):
            row.asset = self._assets_by_id[row.asset_id]
            rows_by_asset_id[row.asset_id].append(row)
        return rows_by_asset_id

    def build_facts(self, asset: Asset) -> AssetFacts:
        requirements = asset.category.certificate_requirements if asset.category else []
        schedules = sort_schedules(asset, self.schedules[asset.id])
        return AssetFacts(
            schedule_summaries=[summarise_schedule(schedule) for schedule in schedules],
            open_issue_summaries=[summarise_issue(issue) for issue in self.issues[asset.id]],
            one_off_summaries=[summarise_assignment(row) for row in self.assignments[asset.id]],
            certificate_summaries=build_certificate_summaries(
                self.certificates[asset.id], requirements, self._certificate_type_names, asset.site.time_zone
            ),
            booked_periods=build_booked_periods(self.reservations[asset.id]),
            loan_due_at=min((loan.due_at for loan in self.loans[asset.id]), default=None),
        )


def sort_schedules(asset: Asset, schedules: list[Schedule]) -> list[Schedule]:
    """The primary schedule is first. Only the summaries, which may be any JSON, hold the others' order."""
    summaries_text = str(asset.schedule_summaries)
    return sorted(schedules, key=lambda row: (not row.is_primary, summaries_text.find(str(row.id))))


def is_consistent(asset: Asset, rows: SummarisedRows) -> bool:
    try:
        expected_values = derive_asset_values(asset, rows.build_facts(asset), now=timezone.now())
    except (LookupError, TypeError, ValueError):
        # Only tampering leaves rows without a summary, such as an asset that has no schedule.
        return False
    expected_values["category_name"] = asset.category.name if asset.category else ""
    column_names = expected_values.keys() - TIME_DEPENDENT_COLUMNS
    return all(getattr(asset, name) == expected_values[name] for name in column_names)


def find_inconsistent_asset_ids(organisation_id: UUID, assets: QuerySet[Asset]) -> list[UUID]:
    """An archived asset is blocked whatever its summaries say, and retention deletes its certificates."""
    unarchived_assets = list(assets.filter(archived_at=None).prefetch_related("category", "site"))
    rows = SummarisedRows(organisation_id, unarchived_assets)
    return [asset.id for asset in unarchived_assets if not is_consistent(asset, rows)]


INCONSISTENCY_FINDERS = {Asset: find_inconsistent_asset_ids}
