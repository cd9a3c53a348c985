"""Makes one category of the spellings that differ only in letter case or spacing.

The spelling that most assets have becomes the name.
"""

import unicodedata

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Count, Min


def build_name_key(name: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", name).casefold().replace("\u2019", "'").split())


def create_categories(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    assets = apps.get_model("assets", "Asset")._default_manager
    categories = apps.get_model("assets", "Category")._default_manager
    spellings = (
        assets.exclude(category_name="")
        .values("organisation_id", "category_name")
        .annotate(asset_count=Count("id"), first_used_at=Min("created_at"))
        .order_by("-asset_count", "first_used_at", "category_name")
    )
    categories_by_key = {}
    for spelling in spellings:
        organisation_id, name = spelling["organisation_id"], spelling["category_name"]
        key = (organisation_id, build_name_key(name))
        if key not in categories_by_key:
            categories_by_key[key] = categories.create(organisation_id=organisation_id, name=name)
        category = categories_by_key[key]
        assets.filter(organisation_id=organisation_id, category_name=name).update(
            category=category, category_name=category.name
        )


class Migration(migrations.Migration):
    dependencies = [("assets", "0004_categories_and_details")]

    operations = [migrations.RunPython(create_categories, migrations.RunPython.noop)]
