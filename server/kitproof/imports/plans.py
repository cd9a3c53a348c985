"""A plan holds the writes that an import would make. It is built outside the write lock."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.db import models

from kitproof.accounts.models import Site, User
from kitproof.checklists.models import Template
from kitproof.core.models import Entity, WriteCounter
from kitproof.imports.columns import Field
from kitproof.imports.rows import Row
from kitproof.sync.models import Change
from kitproof.writes.transaction import Write


class Action(models.TextChoices):
    CREATE = "create"
    UPDATE = "update"
    KEEP = "keep"


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    actor: User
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
    # A write to one of these replicated models makes a plan stale.
    source_models: Sequence[type[Entity]]
    # Records each fault on its row.
    build_plan: Callable[[list[Row], ImportOptions], list[PlannedRow]]
    apply_plan: Callable[[Write, list[PlannedRow], User], None]


def plan_update(row: Row, record: Entity, values: dict[str, Any]) -> PlannedRow:
    changes = get_changed_values(record, values)
    return PlannedRow(row, Action.UPDATE if changes else Action.KEEP, record, changes)


def get_changed_values(record: Entity, values: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in values.items() if getattr(record, name) != value}


def get_write_version(organisation_id: UUID) -> int:
    return WriteCounter.objects.get(pk=organisation_id).version


def has_changes_since(write: Write, version: int, source_models: Sequence[type[Entity]]) -> bool:
    return Change.unscoped.filter(
        organisation_id=write.organisation_id,
        version__gt=version,
        entity__in=[model.entity_name for model in source_models],
    ).exists()
