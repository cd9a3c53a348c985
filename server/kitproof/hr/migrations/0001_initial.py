import uuid

import django.db.models.deletion
import django.db.models.manager
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="HrConnection",
            fields=[
                (
                    "id",
                    models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False),
                ),
                (
                    "source",
                    models.CharField(choices=[("frappe", "Frappe"), ("csv_url", "Csv Url")], max_length=16),
                ),
                ("host", models.CharField(max_length=253)),
                ("encrypted_credentials", models.TextField()),
                (
                    "date_order",
                    models.CharField(
                        choices=[("day_first", "Day First"), ("month_first", "Month First")],
                        default="day_first",
                        max_length=16,
                    ),
                ),
                ("is_hourly", models.BooleanField(default=True)),
                ("last_sync_at", models.DateTimeField(null=True)),
                ("last_success_at", models.DateTimeField(null=True)),
                ("last_result", models.JSONField(null=True)),
                (
                    "default_site",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to="accounts.site"
                    ),
                ),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.organisation",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(fields=("organisation",), name="hr_connection_unique")
                ],
            },
            managers=[
                ("unscoped", django.db.models.manager.Manager()),
            ],
        ),
    ]
