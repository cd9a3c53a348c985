"""A plan holds the writes that an import would make. A dry run builds one and stores nothing."""

from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from typing import Any

from django.db import models

from kitproof.accounts.models import Site, User
from kitproof.checklists.models import Template
from kitproof.core.models import Entity
from kitproof.imports.columns import Field
from kitproof.imports.progress import ImportStage, ProgressReporter
from kitproof.imports.rows import Row
from kitproof.writes.transaction import Write


class Action(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    KEEP = "keep"


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    actor: User
    progress: ProgressReporter
    date_order: str
    # Defaults for a new record whose column is absent or blank.
    site: Site | None = None
    template: Template | None = None
    interval_days: int | None = None


@dataclass(frozen=True)
class PlannedRow:
    row: Row
    action: Action
    record: Any
    changes: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class Importer:
    fields: Sequence[Field]
    date_fields: Sequence[Field]
    # Also adds each problem that it finds to the row's `problems`.
    build_plan: Callable[[Iterable[Row], ImportOptions], list[PlannedRow]]
    apply_plan: Callable[[Write, list[PlannedRow], ImportOptions], None]


def plan_update(row: Row, record: Entity, values: dict[str, Any]) -> PlannedRow:
    changes = get_changed_values(record, values)
    return PlannedRow(row, Action.UPDATE if changes else Action.KEEP, record, changes)


def get_changed_values(record: Entity, values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if getattr(record, name) != value}


def get_rows_with_action(plan: list[PlannedRow], action: Action) -> list[PlannedRow]:
    return [item for item in plan if item.action == action]


def track_new_records(plan: list[PlannedRow], progress: ProgressReporter) -> Iterator[list[Any]]:
    """Yield the records to create in batches. Updates count towards the total, and are stored last."""
    records = [item.record for item in get_rows_with_action(plan, Action.CREATE)]
    row_count = len(records) + len(get_rows_with_action(plan, Action.UPDATE))
    return progress.track_batches(ImportStage.SAVING, records, row_count)
