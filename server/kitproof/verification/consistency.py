"""Compares derived columns, which no audit entry records, with the audited rows that they summarise."""

from collections.abc import Callable, Collection
from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from kitproof.core.discovery import import_app_modules
from kitproof.core.models import Entity
from kitproof.verification.records import Mismatch, MismatchReason, get_organisation_rows
from kitproof.writes.transaction import begin_system_write

# Receives an organisation's id and some of its rows, and returns the ids of the inconsistent rows.
InconsistencyFinder = Callable[[UUID, QuerySet[Any]], list[UUID]]


@cache
def get_inconsistency_finders() -> dict[type[Entity], InconsistencyFinder]:
    """Return the `INCONSISTENCY_FINDERS` in the `derived_columns.py` of every app."""
    modules = import_app_modules("derived_columns")
    return {model: finder for module in modules for model, finder in module.INCONSISTENCY_FINDERS.items()}


def verify_derived_columns(
    organisation_id: UUID, model: type[Entity], record_ids: Collection[UUID]
) -> list[Mismatch]:
    find_inconsistent_ids = get_inconsistency_finders().get(model)
    if find_inconsistent_ids is None:
        return []
    rows = get_organisation_rows(organisation_id, model).order_by("id")
    suspected_ids = find_inconsistent_ids(organisation_id, rows.filter(pk__in=record_ids))
    if not suspected_ids:
        return []
    # A write may have committed between the reads of a row and of the rows that it summarises.
    with begin_system_write(organisation_id):
        confirmed_ids = find_inconsistent_ids(organisation_id, rows.filter(pk__in=suspected_ids))
    return [Mismatch(model.entity_name, row_id, MismatchReason.INCONSISTENT) for row_id in confirmed_ids]
