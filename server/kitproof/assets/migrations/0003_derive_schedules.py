"""Gives each asset its primary schedule and its summaries, derived from its stored history.

Earlier versions let any pass move the due date, including one in which nothing was inspected. A schedule
counts only a pass that meets today's rules, so its due date can be earlier than the asset's was.
"""

import json
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Model, OuterRef, QuerySet, Subquery

UNSERVICEABLE_SCORE = 1
MAX_ANSWER_AGE = timedelta(hours=12)
OPEN_STATUSES = ["pending", "in_progress", "overdue"]


def link_blocking_issues(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    issues = apps.get_model("issues", "Issue")._default_manager
    inspections = apps.get_model("inspections", "Inspection")._default_manager
    inspections.filter(pk__in=issues.values("inspection_id")).update(
        blocking_issue_id=Subquery(issues.filter(inspection=OuterRef("pk")).values("id"))
    )


def create_schedules(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    schedules = apps.get_model("assets", "Schedule")._default_manager
    audit_entries = apps.get_model("audit", "AuditEntry")._default_manager
    items_by_version = {
        (version.template_id, version.version): version.items
        for version in apps.get_model("checklists", "TemplateVersion")._default_manager.all()
    }
    for asset in apps.get_model("assets", "Asset")._default_manager.select_related("site").iterator():
        asset_entries = audit_entries.filter(entity_id=asset.id).order_by("sequence")
        asset.imported_check_at = find_imported_time(asset, asset_entries)
        schedule = schedules.create(
            organisation_id=asset.organisation_id,
            asset=asset,
            is_primary=True,
            template_id=asset.template_id,
            interval_count=asset.interval_days,
            **derive_due_values(asset, find_last_pass(asset, items_by_version), asset_entries),
        )
        store_summaries(asset, schedule)


def find_imported_time(asset: Model, asset_entries: QuerySet) -> datetime | None:
    """The first inspection overwrote an imported `last_check_at`, which its audit entry still holds."""
    if asset.last_check is None:
        return asset.last_check_at
    content = asset_entries.filter(action="checked").values_list("payload__content", flat=True).first()
    # Without the creation entry, retention has cut the trail, and this may not be the first inspection.
    if content is None or not asset_entries.filter(action="created").exists():
        return None
    previous_value = json.loads(content)["before"].get("lastCheckAt")
    return previous_value and datetime.fromisoformat(previous_value)


def get_stored_passes(asset: Model) -> QuerySet:
    passes = asset.inspections.filter(template_id=asset.template_id, result="pass")
    return passes.exclude(ai_condition__score=UNSERVICEABLE_SCORE).order_by("-checked_at")


def find_last_pass(asset: Model, items_by_version: dict[tuple[UUID, int], list[dict]]) -> Model | None:
    for inspection in get_stored_passes(asset).iterator(chunk_size=5):
        items = items_by_version[inspection.template_id, inspection.template_version]
        skipped_ids = {answer["itemId"] for answer in inspection.answers if answer["value"] == "na"}
        assessable_ids = {item["id"] for item in items if item["type"] in ("pass_fail", "number")}
        critical_ids = {item["id"] for item in items if item["critical"]}
        is_empty = assessable_ids and assessable_ids <= skipped_ids
        is_unaccepted = critical_ids and critical_ids <= skipped_ids and inspection.reviewed_at is None
        if not (is_empty or is_unaccepted):
            return inspection
    return None


def derive_due_values(asset: Model, last_pass: Model | None, asset_entries: QuerySet) -> dict[str, Any]:
    started_at = passed_at = asset.imported_check_at
    if last_pass:
        duration = max(last_pass.submitted_at - last_pass.started_at, timedelta())
        started_at = last_pass.checked_at - duration
        passed_at = started_at if duration > MAX_ANSWER_AGE else last_pass.checked_at
    values = {"last_passed_at": passed_at, "next_due_at": asset.next_due_at}

    repaired_at = asset.returned_to_service_at
    if repaired_at and (started_at is None or started_at < repaired_at):
        return values | {"due_reason": "reinspection"}
    if passed_at is None:
        return values | {"due_reason": "first_check"}

    interval = timedelta(days=asset.interval_days)
    rescheduled_at = asset_entries.filter(action="rescheduled").values_list("at", flat=True).last()
    if rescheduled_at and not get_stored_passes(asset).filter(checked_at__gt=rescheduled_at).exists():
        return values | {"due_reason": "lapsed" if rescheduled_at > passed_at + interval else "rescheduled"}
    if asset.next_due_at > passed_at + interval:
        values["next_due_at"] = passed_at.astimezone(ZoneInfo(asset.site.time_zone)) + interval
    return values | {"due_reason": "interval"}


def store_summaries(asset: Model, schedule: Model) -> None:
    open_issues = asset.issues.filter(resolved_at=None).order_by("reported_at", "id")
    one_offs = asset.assignments.filter(is_recurring=False, status__in=OPEN_STATUSES).order_by("due_at", "id")
    asset.next_due_at = schedule.next_due_at
    asset.schedule_summaries = [
        {
            "id": str(schedule.id),
            "templateId": str(schedule.template_id),
            "intervalCount": schedule.interval_count,
            "intervalUnit": schedule.interval_unit,
            "lastPassedAt": format_instant(schedule.last_passed_at),
            "nextDueAt": format_instant(schedule.next_due_at),
            "dueReason": schedule.due_reason,
        }
    ]
    asset.open_issue_summaries = [{"id": str(row.id), "isBlocking": row.is_blocking} for row in open_issues]
    asset.one_off_summaries = [
        {"id": str(row.id), "templateId": str(row.template_id), "dueAt": format_instant(row.due_at)}
        for row in one_offs
    ]
    if schedule.due_reason in ("interval", "rescheduled"):
        asset.in_date_until = min([schedule.next_due_at, *(row.due_at for row in one_offs)])
    if asset.last_check:
        inspection = asset.inspections.filter(pk=asset.last_check["inspectionId"]).first()
        asset.last_check = inspection and asset.last_check | {
            "conditionScore": inspection.ai_condition["score"],
            "failedItemLabels": inspection.failed_item_labels,
            "flags": inspection.flags,
        }
    asset.save()


def format_instant(instant: datetime | None) -> str | None:
    return instant and instant.astimezone(UTC).isoformat().replace("+00:00", "Z")


class Migration(migrations.Migration):
    dependencies = [
        ("assets", "0002_schedules"),
        ("assignments", "0001_initial"),
        ("audit", "0002_append_only_triggers"),
        ("inspections", "0002_acceptance_and_item_issues"),
        ("issues", "0002_item_issues"),
    ]

    operations = [
        migrations.RunPython(link_blocking_issues, migrations.RunPython.noop),
        migrations.RunPython(create_schedules, migrations.RunPython.noop),
    ]
