"""Attests what versions 1.0.0 and 1.1.0 left without audit entries: by retention, erasure or design."""

from collections.abc import Iterator
from datetime import timedelta
from typing import Any

import orjson
from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Exists, Max, Model, OuterRef, QuerySet

from kitproof.verification.audited_values import RecordChange
from kitproof.verification.checkpoints import MIN_RETENTION_PERIOD, find_last_purge, is_checkpoint_plausible
from kitproof.verification.data_migrations import attest_changes, attest_content, build_change

# By entity name: the model, the field with a row's creation time, and the purges that delete its rows.
ENTITIES = {
    "annotation": ("annotations.Annotation", "received_at", ["inspection", "issue", "loan"]),
    "asset": ("assets.Asset", "created_at", []),
    "assignment": ("assignments.Assignment", "created_at", ["assignment"]),
    "dataRequest": ("privacy.DataRequest", "requested_at", ["data request"]),
    "inspection": ("inspections.Inspection", "received_at", ["inspection"]),
    "issue": ("issues.Issue", "received_at", ["issue"]),
    "loan": ("loans.Loan", "received_at", ["loan"]),
    "loanRequest": ("loans.LoanRequest", "requested_at", ["loan request"]),
    "loanReturn": ("loans.LoanReturn", "received_at", ["loan"]),
    "media": ("media.Media", "created_at", ["media"]),
    "notificationSettings": ("notifications.NotificationSettings", None, []),
    "shift": ("shifts.Shift", None, ["shift"]),
    "site": ("accounts.Site", None, []),
    "template": ("checklists.Template", None, []),
    "templateVersion": ("checklists.TemplateVersion", "created_at", []),
    "user": ("accounts.User", "created_at", []),
}
# An abandoned upload is purged after 30 days, and a shift by its end, however recently it was entered.
MIN_PURGE_AGES = {"media": timedelta(days=30), "shift": timedelta(0)}


def read_values(rows: QuerySet) -> Iterator[dict[str, Any]]:
    field_names = {field.attname for field in rows.model._meta.concrete_fields}
    return rows.values(*field_names - {"organisation_id", "password"}).iterator()


def list_version_items(versions: QuerySet, entries: QuerySet) -> Iterator[RecordChange]:
    """Only the entries of a template held the items of its versions."""
    template_values, items_by_version = {}, {}
    payloads = entries.filter(entity="template", payload__isnull=False).order_by("sequence")
    for template_id, content in payloads.values_list("entity_id", "payload__content"):
        values = template_values.setdefault(template_id, {})
        values.update(orjson.loads(content)["after"] or {})
        items_by_version[template_id, values.get("version")] = values.get("items")
    for version in versions:
        items = items_by_version.get((version.template_id, version.version)) or version.items
        yield RecordChange(0, version.id, {"items": items})


def list_rows_before_checkpoint(
    rows: QuerySet, entries: QuerySet, time_field_name: str | None
) -> Iterator[RecordChange]:
    """The sequence is 0, so every value that a remaining entry records is still compared with that entry."""
    if time_field_name:
        cutoff = find_last_purge(entries, "audit entry").at - MIN_RETENTION_PERIOD
        rows = rows.filter(**{f"{time_field_name}__lt": cutoff})
    return (build_change(0, row) for row in read_values(rows))


def list_erased_rows(rows: QuerySet, entity_entries: QuerySet) -> list[RecordChange]:
    erased_entries = entity_entries.filter(payload=None).values_list("entity_id").annotate(Max("sequence"))
    sequences_by_id = dict(erased_entries)
    return [
        build_change(sequences_by_id[row["id"]], row)
        for row in read_values(rows.filter(pk__in=sequences_by_id))
    ]


def list_purged_rows(
    rows: QuerySet, entity_entries: QuerySet, purge: Model, min_age: timedelta
) -> list[RecordChange]:
    """A purge named no rows. It accounts for a missing row that was old enough and has no later entry."""
    creations = entity_entries.filter(payload__content__startswith='{"before":null,"after":{')
    recent_entries = creations.filter(at__gt=purge.at - min_age) | entity_entries.filter(
        sequence__gt=purge.sequence
    )
    orphaned_entries = entity_entries.filter(
        ~Exists(rows.filter(pk=OuterRef("entity_id"))),
        ~Exists(recent_entries.filter(entity_id=OuterRef("entity_id"))),
    )
    record_ids = orphaned_entries.values_list("entity_id", flat=True).distinct()
    return [RecordChange(purge.sequence, record_id, None) for record_id in record_ids]


def attest_organisation(apps: Apps, organisation: Model) -> None:
    def get_rows(model_label: str) -> QuerySet:
        return apps.get_model(model_label)._default_manager.filter(organisation_id=organisation.id)

    entries, checkpoint = get_rows("audit.AuditEntry"), get_rows("audit.AuditCheckpoint").first()
    has_checkpoint = checkpoint and is_checkpoint_plausible(entries, organisation.created_at)
    if has_checkpoint:
        attest_content(
            apps, organisation.id, "checkpoint", {"sequence": checkpoint.sequence, "hash": checkpoint.hash}
        )

    for entity_name, (model_label, time_field_name, record_types) in ENTITIES.items():
        rows, entity_entries = get_rows(model_label), entries.filter(entity=entity_name)
        changes = list_erased_rows(rows, entity_entries)
        if has_checkpoint:
            changes += list_rows_before_checkpoint(rows, entries, time_field_name)
        for record_type in record_types:
            if purge := find_last_purge(entries, record_type):
                min_age = MIN_PURGE_AGES.get(entity_name, MIN_RETENTION_PERIOD)
                changes += list_purged_rows(rows, entity_entries, purge, min_age)
        if entity_name == "templateVersion":
            changes += list_version_items(rows, entries)
        attest_changes(apps, organisation.id, entity_name, changes)


def attest_earlier_data(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for organisation in apps.get_model("accounts.Organisation")._default_manager.all():
        attest_organisation(apps, organisation)


class Migration(migrations.Migration):
    dependencies = [
        ("annotations", "0001_initial"),
        ("audit", "0002_append_only_triggers"),
        ("media", "0001_initial"),
        ("notifications", "0001_initial"),
        ("privacy", "0001_initial"),
        ("shifts", "0001_initial"),
        ("verification", "0001_initial"),
    ]

    operations = [migrations.RunPython(attest_earlier_data, migrations.RunPython.noop)]
