from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from kitproof.verification.data_migrations import attest_migrated_rows

FIELD_NAMES = [
    "asset_id",
    "is_primary",
    "template_id",
    "interval_count",
    "interval_unit",
    "last_passed_at",
    "next_due_at",
    "due_reason",
]


def attest_schedules(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    schedules = apps.get_model("assets", "Schedule")._default_manager.all()
    attest_migrated_rows(apps, schedules, entity_name="schedule", field_names=FIELD_NAMES)


class Migration(migrations.Migration):
    dependencies = [
        ("assets", "0003_derive_schedules"),
        ("core", "0002_initial"),
        ("verification", "0002_attest_earlier_data"),
    ]

    operations = [migrations.RunPython(attest_schedules, migrations.RunPython.noop)]
