from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Exists, F, OuterRef


def mark_missed_assignments(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Only the audit trail has the time at which an earlier version cancelled an assignment."""
    late_cancellations = apps.get_model("audit", "AuditEntry").unscoped.filter(
        organisation_id=OuterRef("organisation_id"),
        entity_id=OuterRef("id"),
        action="cancelled",
        at__gt=OuterRef("due_at"),
    )
    assignments = apps.get_model("assignments", "Assignment").unscoped
    assignments.filter(Exists(late_cancellations), status="cancelled").update(
        missed_at=F("due_at"),
        missed_site_id=F("site_id"),
        missed_user_id=F("assignee_user_id"),
        missed_team_id=F("team_id"),
    )


class Migration(migrations.Migration):
    dependencies = [("assignments", "0003_missed_assignments"), ("audit", "0001_initial")]

    operations = [migrations.RunPython(mark_missed_assignments, migrations.RunPython.noop)]
