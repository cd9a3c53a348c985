"""Attests the sites, teams and users that exist at the upgrade, since their creation may have no entry."""

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from kitproof.verification.data_migrations import attest_changes, build_change

UNAUDITED_FIELD_NAMES = {"organisation_id", "password"}


def attest_earlier_accounts(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    for organisation in apps.get_model("accounts", "Organisation")._default_manager.all():
        for entity_name in ("site", "team", "user"):
            model = apps.get_model("accounts", entity_name)
            field_names = {field.attname for field in model._meta.concrete_fields} - UNAUDITED_FIELD_NAMES
            rows = model._default_manager.filter(organisation_id=organisation.id).values(*field_names)
            # The sequence is 0, so every value that an entry records is still compared with that entry.
            attest_changes(apps, organisation.id, entity_name, [build_change(0, row) for row in rows])


class Migration(migrations.Migration):
    dependencies = [("accounts", "0002_borrowers"), ("verification", "0005_link_recurring_assignments")]

    operations = [migrations.RunPython(attest_earlier_accounts, migrations.RunPython.noop)]
