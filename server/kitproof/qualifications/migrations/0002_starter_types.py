import json
from pathlib import Path

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from kitproof.verification.data_migrations import attest_migrated_rows

STARTER_TYPES_PATH = Path(__file__).parents[1] / "starter_types.json"
FIELD_NAMES = ["starter_key", "name", "interval_months", "basis"]


def add_starter_types(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    type_model = apps.get_model("qualifications", "QualificationType")
    definitions = json.loads(STARTER_TYPES_PATH.read_bytes())
    type_model._default_manager.bulk_create(
        type_model(organisation_id=organisation.id, **{name: values[name] for name in FIELD_NAMES})
        for organisation in apps.get_model("accounts", "Organisation")._default_manager.all()
        for values in definitions
    )
    rows = type_model._default_manager.all()
    attest_migrated_rows(apps, rows, entity_name="qualificationType", field_names=FIELD_NAMES)


class Migration(migrations.Migration):
    dependencies = [("qualifications", "0001_initial"), ("verification", "0005_link_recurring_assignments")]

    operations = [migrations.RunPython(add_starter_types, migrations.RunPython.noop)]
