"""For data migrations, which write without audit entries. Only historical models are used here."""

import secrets
from collections.abc import Iterable, Mapping
from itertools import islice
from typing import Any
from uuid import UUID

from django.apps.registry import Apps
from django.db.models import QuerySet

from kitproof.core.json_codec import encode_json
from kitproof.core.naming import convert_to_camel_case
from kitproof.verification.audited_values import RecordChange
from kitproof.verification.signatures import compute_baseline_digest, compute_signature

BASELINES_PER_ATTESTATION = 500


def attest_migrated_rows(
    apps: Apps, rows: QuerySet[Any], *, entity_name: str, field_names: list[str]
) -> None:
    """Make verification expect the current values of `field_names`, which are attribute names, in `rows`."""
    for counter in apps.get_model("core", "WriteCounter").objects.all():
        organisation_rows = rows.filter(organisation_id=counter.pk).values("id", *field_names)
        changes = (build_change(counter.audit_sequence, row) for row in organisation_rows.iterator())
        attest_changes(apps, counter.pk, entity_name, changes)


def build_change(sequence: int, row: Mapping[str, Any]) -> RecordChange:
    values = {convert_to_camel_case(name): value for name, value in row.items() if name != "id"}
    return RecordChange(sequence, row["id"], values)


def attest_changes(
    apps: Apps, organisation_id: UUID, entity_name: str, changes: Iterable[RecordChange]
) -> None:
    baseline_model = apps.get_model("verification", "RecordBaseline")
    baselines = (
        baseline_model(
            entity=entity_name,
            entity_id=change.record_id,
            sequence=change.sequence,
            is_complete=False,
            salt=secrets.token_hex(16),
            content=encode_json(change.values).decode(),
        )
        for change in changes
    )
    while batch := list(islice(baselines, BASELINES_PER_ATTESTATION)):
        digests = [compute_baseline_digest(baseline) for baseline in batch]
        attestation = attest_content(apps, organisation_id, "baselines", {"digests": digests})
        for baseline in batch:
            baseline.attestation = attestation
        baseline_model.unscoped.bulk_create(batch)


def attest_content(apps: Apps, organisation_id: UUID, kind: str, content: dict[str, Any]) -> Any:
    attestation_model = apps.get_model("verification", "Attestation")
    attestation = attestation_model(organisation_id=organisation_id, kind=kind, content=content)
    attestation.signature = compute_signature(attestation)
    attestation.save()
    return attestation
