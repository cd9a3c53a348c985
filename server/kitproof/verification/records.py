"""Compares rows with their audited values."""

import json
from collections import defaultdict
from collections.abc import Collection, Iterable
from typing import Any, NamedTuple
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models

from kitproof.core.models import Entity, TenantEntity, VerificationLevel
from kitproof.verification.audited_values import (
    AuditedValues,
    get_audited_fields,
    get_verified_models,
    load_audited_values,
)
from kitproof.writes.transaction import begin_system_write


class MismatchReason(models.TextChoices):
    CHANGED = "changed"
    DELETED = "deleted"
    INSERTED = "inserted"
    INCONSISTENT = "inconsistent"
    FILE_CHANGED = "file_changed"
    FILE_MISSING = "file_missing"


class Mismatch(NamedTuple):
    entity: str
    entity_id: UUID
    reason: MismatchReason


def group_ids_by_model(record_keys: Iterable[tuple[str, UUID]]) -> dict[type[Entity], set[UUID]]:
    """Group `(entity name, id)` pairs, without those of entities that are not verified."""
    ids_by_model = defaultdict(set)
    for entity_name, record_id in record_keys:
        if model := get_verified_models().get(entity_name):
            ids_by_model[model].add(record_id)
    return ids_by_model


def get_organisation_rows(organisation_id: UUID, model: type[Entity]) -> models.QuerySet[Any]:
    if issubclass(model, TenantEntity):
        return model.get_organisation_rows(organisation_id)
    return model.unscoped.filter(pk=organisation_id)


def verify_records(
    organisation_id: UUID, model: type[Entity], record_ids: Collection[UUID]
) -> list[Mismatch]:
    """Like `compare_records`, for a caller that does not hold the organisation's lock."""
    suspected_ids = [mismatch.entity_id for mismatch in compare_records(organisation_id, model, record_ids)]
    if not suspected_ids:
        return []
    # A write may have committed between the reads of a row and of its entries.
    with begin_system_write(organisation_id):
        return compare_records(organisation_id, model, suspected_ids)


def compare_records(
    organisation_id: UUID, model: type[Entity], record_ids: Collection[UUID]
) -> list[Mismatch]:
    if not record_ids:
        return []
    rows_by_id = get_organisation_rows(organisation_id, model).in_bulk(record_ids)
    values_by_id = load_audited_values(organisation_id, model, record_ids)
    fields = get_audited_fields(model)
    return [
        Mismatch(model.entity_name, record_id, reason)
        for record_id in sorted(record_ids)
        if (reason := find_mismatch_reason(rows_by_id.get(record_id), values_by_id.get(record_id), fields))
    ]


def find_mismatch_reason(
    row: Entity | None, audited_values: AuditedValues, fields: dict[str, models.Field]
) -> MismatchReason | None:
    if row is None:
        return MismatchReason.DELETED if audited_values else None
    is_evidence = row.verification_level == VerificationLevel.EVIDENCE
    if is_evidence and not audited_values:
        return MismatchReason.INSERTED
    for key, field in fields.items():
        if audited_values and key in audited_values:
            expected_value = audited_values[key]
        elif is_evidence or field.attname in row.evidence_fields:
            # The field is newer than the record, so its migration gave it the default.
            expected_value = field.get_default()
        else:
            continue
        if not is_value_equal(field, getattr(row, field.attname), expected_value):
            return MismatchReason.CHANGED
    return None


def is_value_equal(field: models.Field, stored_value: Any, json_value: Any) -> bool:
    if stored_value == json_value:
        return True
    if isinstance(field, models.JSONField):
        return bool(convert_numbers_to_floats(stored_value) == convert_numbers_to_floats(json_value))
    if isinstance(field, ArrayField) and json_value is not None:
        return bool(stored_value == [field.base_field.to_python(item) for item in json_value])
    return bool(stored_value == field.to_python(json_value))


def convert_numbers_to_floats(json_value: Any) -> Any:
    """jsonb returns a float such as 1e23 as an integer, which is not equal to the float."""
    return json.loads(json.dumps(json_value), parse_int=float)
