import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.db.models.functions.text
import django.db.models.manager
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("checklists", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Asset",
            fields=[
                (
                    "id",
                    models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False),
                ),
                ("name", models.CharField(max_length=120)),
                ("category", models.CharField(default="", max_length=120)),
                ("serial", models.CharField(default="", max_length=120)),
                ("asset_tag", models.CharField(max_length=40)),
                (
                    "photo_keys",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                ("interval_days", models.PositiveIntegerField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("available", "Available"),
                            ("on_loan", "On Loan"),
                            ("out_of_service", "Out Of Service"),
                            ("archived", "Archived"),
                        ],
                        default="available",
                        max_length=16,
                    ),
                ),
                ("status_changed_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("loan_due_at", models.DateTimeField(null=True)),
                ("last_check_at", models.DateTimeField(null=True)),
                ("last_check", models.JSONField(null=True)),
                ("next_due_at", models.DateTimeField()),
                ("returned_to_service_at", models.DateTimeField(null=True)),
                ("condition_score", models.PositiveSmallIntegerField(null=True)),
                ("condition_assessed_at", models.DateTimeField(null=True)),
                ("has_history", models.BooleanField(default=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("archived_at", models.DateTimeField(null=True)),
                ("deleted_at", models.DateTimeField(null=True)),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.organisation",
                    ),
                ),
                (
                    "responsible_team",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="assets",
                        to="accounts.team",
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="assets", to="accounts.site"
                    ),
                ),
                (
                    "template",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="assets",
                        to="checklists.template",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["organisation", "name", "id"], name="asset_name_index"),
                    django.contrib.postgres.indexes.GinIndex(
                        django.contrib.postgres.indexes.OpClass(
                            django.db.models.functions.text.Upper("name"), name="gin_trgm_ops"
                        ),
                        django.contrib.postgres.indexes.OpClass(
                            django.db.models.functions.text.Upper("asset_tag"), name="gin_trgm_ops"
                        ),
                        django.contrib.postgres.indexes.OpClass(
                            django.db.models.functions.text.Upper("serial"), name="gin_trgm_ops"
                        ),
                        name="asset_search_index",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        models.F("organisation"),
                        django.db.models.functions.text.Upper("asset_tag"),
                        condition=models.Q(("deleted_at", None)),
                        name="asset_tag_unique",
                    )
                ],
            },
            managers=[
                ("unscoped", django.db.models.manager.Manager()),
            ],
        ),
    ]
