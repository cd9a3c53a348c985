import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.db.models.manager
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0004_public_status"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Stocktake",
            fields=[
                (
                    "id",
                    models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False),
                ),
                ("received_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("recorded_offline", models.BooleanField(default=False)),
                (
                    "flags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("location_unverified", "Location Unverified"),
                                ("critical_item_not_applicable", "Critical Item Not Applicable"),
                                ("device_clock_ahead", "Device Clock Ahead"),
                                ("asset_archived", "Asset Archived"),
                                ("assignment_closed", "Assignment Closed"),
                                ("template_outdated", "Template Outdated"),
                                ("media_missing", "Media Missing"),
                                ("nothing_inspected", "Nothing Inspected"),
                                ("critical_items_skipped", "Critical Items Skipped"),
                                ("started_before_repair", "Started Before Repair"),
                                ("answers_stale", "Answers Stale"),
                                ("meter_reading_lower", "Meter Reading Lower"),
                                ("meter_reading_high", "Meter Reading High"),
                                ("signature_blank", "Signature Blank"),
                            ],
                            max_length=40,
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                ("location", models.CharField(default="", max_length=120)),
                ("started_at", models.DateTimeField()),
                ("submitted_at", models.DateTimeField()),
                (
                    "found_asset_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                (
                    "missing_asset_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                (
                    "unexpected_asset_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                (
                    "on_loan_asset_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                (
                    "author",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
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
                (
                    "site",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to="accounts.site"
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["organisation", "submitted_at", "id"], name="stocktake_time_index")
                ],
            },
            managers=[
                ("unscoped", django.db.models.manager.Manager()),
            ],
        ),
        migrations.CreateModel(
            name="Transfer",
            fields=[
                (
                    "id",
                    models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False),
                ),
                ("received_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("recorded_offline", models.BooleanField(default=False)),
                (
                    "flags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(
                            choices=[
                                ("location_unverified", "Location Unverified"),
                                ("critical_item_not_applicable", "Critical Item Not Applicable"),
                                ("device_clock_ahead", "Device Clock Ahead"),
                                ("asset_archived", "Asset Archived"),
                                ("assignment_closed", "Assignment Closed"),
                                ("template_outdated", "Template Outdated"),
                                ("media_missing", "Media Missing"),
                                ("nothing_inspected", "Nothing Inspected"),
                                ("critical_items_skipped", "Critical Items Skipped"),
                                ("started_before_repair", "Started Before Repair"),
                                ("answers_stale", "Answers Stale"),
                                ("meter_reading_lower", "Meter Reading Lower"),
                                ("meter_reading_high", "Meter Reading High"),
                                ("signature_blank", "Signature Blank"),
                            ],
                            max_length=40,
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                (
                    "asset_ids",
                    django.contrib.postgres.fields.ArrayField(base_field=models.UUIDField(), size=None),
                ),
                ("location", models.CharField(default="", max_length=120)),
                ("moved_at", models.DateTimeField()),
                ("origins", models.JSONField(default=dict)),
                (
                    "author",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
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
                (
                    "site",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT, related_name="+", to="accounts.site"
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["organisation", "moved_at", "id"], name="transfer_time_index"),
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["asset_ids"], name="transfer_asset_index"
                    ),
                ],
            },
            managers=[
                ("unscoped", django.db.models.manager.Manager()),
            ],
        ),
    ]
