import uuid

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import migrations, models
from django.db.models.functions import Upper

SEARCH_FIELDS = ["name", "asset_tag", "serial", "make", "model", "location"]


class Migration(migrations.Migration):
    dependencies = [("assets", "0003_derive_schedules")]

    operations = [
        migrations.CreateModel(
            name="Category",
            fields=[
                (
                    "id",
                    models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False),
                ),
                (
                    "organisation",
                    models.ForeignKey("accounts.organisation", models.PROTECT, related_name="+"),
                ),
                ("name", models.CharField(max_length=120)),
                ("former_names", ArrayField(models.CharField(max_length=120), default=list)),
                ("icon", models.CharField(default="", max_length=120)),
                ("schedules", models.JSONField(default=list)),
                ("is_starter", models.BooleanField(default=False)),
            ],
            managers=[("unscoped", models.Manager())],
        ),
        migrations.AddConstraint(
            "category", models.UniqueConstraint(fields=("organisation", "name"), name="category_name_unique")
        ),
        migrations.RenameField("asset", "category", "category_name"),
        migrations.AddField(
            "asset",
            "category",
            models.ForeignKey("assets.category", models.PROTECT, null=True, related_name="assets"),
        ),
        migrations.AddField("asset", "make", models.CharField(default="", max_length=120)),
        migrations.AddField("asset", "model", models.CharField(default="", max_length=120)),
        migrations.AddField("asset", "location", models.CharField(default="", max_length=120)),
        migrations.AddField("asset", "barcodes", ArrayField(models.CharField(max_length=500), default=list)),
        migrations.AddField("asset", "custom_fields", models.JSONField(default=list)),
        migrations.RemoveIndex("asset", "asset_search_index"),
        migrations.AddIndex(
            "asset",
            GinIndex(
                *(OpClass(Upper(name), name="gin_trgm_ops") for name in SEARCH_FIELDS),
                name="asset_search_index",
            ),
        ),
        migrations.AddIndex("asset", GinIndex(fields=["barcodes"], name="asset_barcode_index")),
    ]
