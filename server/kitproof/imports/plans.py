"""A plan holds the writes that an import would make. A dry run builds one and stores nothing."""

from collections.abc import Callable, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar
from uuid import UUID

from django.db import models

from kitproof.accounts.models import Site, User
from kitproof.checklists.models import Template
from kitproof.core.models import Entity
from kitproof.imports.fields import Field
from kitproof.imports.mappings import Mappings
from kitproof.imports.models import ImportKind
from kitproof.imports.problems import MAX_LISTED_COUNT, Problem
from kitproof.imports.progress import ImportStage, ProgressReporter
from kitproof.imports.rows import Row, build_rows
from kitproof.imports.tables import Table
from kitproof.writes.transaction import Write


class Action(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    KEEP = "keep"
    REMOVE = "remove"


class UnappliedReason(models.TextChoices):
    ASSET_ARCHIVED = "asset_archived"
    # The row could describe any of several identical assets.
    ASSET_UNIDENTIFIED = "asset_unidentified"
    # Only a recorded inspection can replace the asset's last inspection date.
    INSPECTION_REQUIRED = "inspection_required"
    # The row has a usable status, but the asset has a blocking issue.
    ISSUE_OPEN = "issue_open"
    # An earlier import blocked the asset for the same status, and that issue is resolved.
    ISSUE_RESOLVED = "issue_resolved"
    # The new category lacks a certificate or qualification that the stored one requires.
    REQUIREMENT_REMOVED = "requirement_removed"
    DUE_DATE_LATER = "due_date_later"
    CERTIFICATE_STORED = "certificate_stored"
    ROLE_UNKNOWN = "role_unknown"
    PROMOTION_NOT_ALLOWED = "promotion_not_allowed"
    # An import demotes no Admin, so it cannot remove the last one.
    ADMIN_KEPT = "admin_kept"
    # A borrower who cannot sign in has no team and no role but Staff.
    EMAIL_REQUIRED = "email_required"
    LATER_EXPIRY_STORED = "later_expiry_stored"
    QUALIFICATION_VOIDED = "qualification_voided"


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    actor: User
    progress: ProgressReporter
    date_order: str
    mappings: Mappings
    skip_invalid_rows: bool = False
    # Defaults for a new record whose column is absent or blank.
    site: Site | None = None
    template: Template | None = None
    interval_days: int | None = None
    # A `DuplicateDecision` by row number.
    duplicate_decisions: Mapping[int, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Difference:
    """A cell that differs from the stored value. The texts are shown to the user."""

    column: str
    old_value: str
    new_value: str
    # None if the import applies the value.
    unapplied_reason: UnappliedReason | None = None


@dataclass(frozen=True)
class PlannedRow:
    row: Row
    action: Action
    record: Any
    changes: dict[str, Any] = field(default_factory=dict)
    differences: Sequence[Difference] = ()


PlanItem = TypeVar("PlanItem", bound=PlannedRow)


@dataclass(frozen=True)
class Plan(Generic[PlanItem]):
    rows: list[Row]
    # Includes the items of invalid and skipped rows.
    items: list[PlanItem]
    problems: list[Problem]
    skip_invalid_rows: bool
    # The organisation's `WriteCounter.version` before the plan read any stored row.
    write_version: int

    @property
    def is_accepted(self) -> bool:
        return not self.problems or (self.skip_invalid_rows and self.can_skip_invalid_rows)

    @property
    def valid_items(self) -> list[PlanItem]:
        return [item for item in self.items if not (item.row.problems or item.row.skip_reason)]

    @property
    def can_skip_invalid_rows(self) -> bool:
        """Every problem must be listed, so that no row is left out unseen, and must be a row's own."""
        is_column_missing = any(problem.code == "column_missing" for problem in self.problems)
        return 0 < len(self.problems) <= MAX_LISTED_COUNT and not is_column_missing and bool(self.valid_items)


@dataclass(frozen=True, kw_only=True)
class Importer(Generic[PlanItem]):
    kind: ImportKind
    # Takes the organisation's id.
    list_fields: Callable[[UUID], Sequence[Field]]
    # Runs once the columns are mapped. It may map the remaining columns, or skip or reshape rows.
    prepare_table: Callable[[Table, User], Table] = lambda table, actor: table
    # Several rows may share a row number.
    build_rows: Callable[[Table], list[Row]] = build_rows
    # Also adds each problem that it finds to the row's `problems`. It stores nothing, and may run twice.
    build_plan: Callable[[Iterable[Row], ImportOptions], list[PlanItem]]
    apply_plan: Callable[[Write, list[PlanItem], ImportOptions], None]
    # Returns the importer's own keys of the result.
    describe_plan: Callable[[Plan[PlanItem], ImportOptions], dict[str, Any]] = lambda plan, options: {}


def get_changed_values(record: Entity, values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if getattr(record, name) != value}


def get_rows_with_action(plan: list[PlanItem], action: Action) -> list[PlanItem]:
    return [item for item in plan if item.action == action]


def track_new_records(plan: list[PlanItem], progress: ProgressReporter) -> Iterator[list[Any]]:
    """Yield the records to create in batches. Updates count towards the total, and are stored last."""
    records = [item.record for item in get_rows_with_action(plan, Action.CREATE)]
    row_count = len(records) + len(get_rows_with_action(plan, Action.UPDATE))
    return progress.track_batches(ImportStage.SAVING, records, row_count)
