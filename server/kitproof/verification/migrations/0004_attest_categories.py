from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from kitproof.verification.data_migrations import attest_migrated_rows


def attest_categories(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    categories = apps.get_model("assets", "Category")._default_manager.all()
    attest_migrated_rows(apps, categories, entity_name="category", field_names=["name"])
    assets = apps.get_model("assets", "Asset")._default_manager.exclude(category=None)
    attest_migrated_rows(apps, assets, entity_name="asset", field_names=["category_id"])


class Migration(migrations.Migration):
    dependencies = [("assets", "0005_derive_categories"), ("verification", "0003_attest_schedules")]

    operations = [migrations.RunPython(attest_categories, migrations.RunPython.noop)]
