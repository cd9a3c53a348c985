"""Gives each open recurring assignment its schedule, and that schedule's due time.

The due times differ where assets/0003 took back time that an inspection of nothing had earned. Both fields
are audited, so the rows are changed here, where exactly the changed values can be attested.
"""

from datetime import timedelta

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import F, OuterRef, Subquery

from kitproof.verification.data_migrations import attest_migrated_rows

OPEN_STATUSES = ["pending", "in_progress", "overdue"]
REMINDER_LEAD_TIME = timedelta(hours=24)


def link_recurring_assignments(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    schedules = apps.get_model("assets", "Schedule")._default_manager
    assignments = apps.get_model("assignments", "Assignment")._default_manager.filter(
        is_recurring=True, status__in=OPEN_STATUSES
    )
    assignments.update(schedule_id=Subquery(schedules.filter(asset=OuterRef("asset")).values("id")))
    attest_migrated_rows(apps, assignments, entity_name="assignment", field_names=["schedule_id"])

    moved_assignments = list(assignments.filter(due_at__gt=F("asset__next_due_at")).select_related("asset"))
    for assignment in moved_assignments:
        assignment.due_at = assignment.asset.next_due_at
        assignment.remind_at = assignment.remind_at and assignment.due_at - REMINDER_LEAD_TIME
        assignment.save(update_fields=["due_at", "remind_at"])
    moved_rows = assignments.filter(pk__in=[assignment.pk for assignment in moved_assignments])
    attest_migrated_rows(apps, moved_rows, entity_name="assignment", field_names=["due_at"])


class Migration(migrations.Migration):
    dependencies = [("assignments", "0002_meters"), ("verification", "0004_attest_categories")]

    operations = [migrations.RunPython(link_recurring_assignments, migrations.RunPython.noop)]
