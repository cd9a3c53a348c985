import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.db.models.manager
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("assets", "0001_initial"),
        ("assignments", "0001_initial"),
        ("checklists", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Inspection",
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
                            ],
                            max_length=40,
                        ),
                        default=list,
                        size=None,
                    ),
                ),
                ("template_version", models.PositiveIntegerField()),
                ("answers", models.JSONField()),
                (
                    "photo_keys",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), default=list, size=None
                    ),
                ),
                ("lat", models.FloatField(null=True)),
                ("lng", models.FloatField(null=True)),
                ("accuracy_m", models.FloatField(null=True)),
                ("distance_m", models.FloatField(null=True)),
                ("location_verified", models.BooleanField()),
                ("location_reason", models.TextField(default="")),
                ("result", models.CharField(choices=[("pass", "Pass"), ("fail", "Fail")], max_length=4)),
                ("ai_condition", models.JSONField()),
                ("assessed_item_count", models.PositiveSmallIntegerField()),
                (
                    "failed_item_labels",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), default=list, size=None
                    ),
                ),
                ("started_at", models.DateTimeField()),
                ("submitted_at", models.DateTimeField()),
                ("checked_at", models.DateTimeField()),
                ("reviewed_at", models.DateTimeField(null=True)),
                (
                    "reviewed_flags",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.CharField(max_length=40), default=list, size=None
                    ),
                ),
                (
                    "asset",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="inspections",
                        to="assets.asset",
                    ),
                ),
                (
                    "assignment",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="inspections",
                        to="assignments.assignment",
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
                    "reviewed_by",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "site",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.site",
                    ),
                ),
                (
                    "template",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="checklists.template",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["organisation", "checked_at", "id"],
                        include=("site", "author", "assessed_item_count", "location_verified", "result"),
                        name="inspection_time_index",
                    ),
                    models.Index(
                        condition=models.Q(("failed_item_labels", []), _negated=True),
                        fields=["organisation", "checked_at"],
                        name="inspection_failed_item_index",
                    ),
                    models.Index(fields=["asset", "checked_at", "id"], name="inspection_asset_index"),
                    models.Index(fields=["site", "checked_at", "id"], name="inspection_site_index"),
                    models.Index(fields=["author", "checked_at", "id"], name="inspection_author_index"),
                    models.Index(
                        condition=models.Q(("reviewed_by__isnull", False)),
                        fields=["reviewed_by"],
                        name="inspection_reviewer_index",
                    ),
                    models.Index(
                        condition=models.Q(
                            models.Q(("result", "fail"), ("reviewed_at", None)),
                            models.Q(("flags__contained_by", models.F("reviewed_flags")), _negated=True),
                            _connector="OR",
                        ),
                        fields=["organisation", "checked_at", "id"],
                        name="inspection_review_index",
                    ),
                ],
            },
            managers=[
                ("unscoped", django.db.models.manager.Manager()),
            ],
        ),
    ]
