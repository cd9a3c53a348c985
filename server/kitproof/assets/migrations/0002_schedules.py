import uuid

import django.db.models.deletion
import django.db.models.manager
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("assets", "0001_initial"),
        ("checklists", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="asset",
            name="imported_check_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="asset",
            name="in_date_until",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="asset",
            name="one_off_summaries",
            field=models.JSONField(default=list),
        ),
        migrations.AddField(
            model_name="asset",
            name="open_issue_summaries",
            field=models.JSONField(default=list),
        ),
        migrations.AddField(
            model_name="asset",
            name="schedule_summaries",
            field=models.JSONField(default=list),
        ),
        migrations.AlterField(
            model_name="asset",
            name="responsible_team",
            field=models.ForeignKey(
                null=True, on_delete=django.db.models.deletion.PROTECT, related_name="+", to="accounts.team"
            ),
        ),
        migrations.AlterField(
            model_name="asset",
            name="template",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT, related_name="+", to="checklists.template"
            ),
        ),
        migrations.CreateModel(
            name="Schedule",
            fields=[
                (
                    "id",
                    models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False),
                ),
                ("is_primary", models.BooleanField()),
                ("interval_count", models.PositiveIntegerField()),
                ("interval_unit", models.CharField(choices=[("day", "Day")], default="day", max_length=16)),
                ("last_passed_at", models.DateTimeField(null=True)),
                ("next_due_at", models.DateTimeField()),
                (
                    "due_reason",
                    models.CharField(
                        choices=[
                            ("first_check", "First Check"),
                            ("interval", "Interval"),
                            ("rescheduled", "Rescheduled"),
                            ("lapsed", "Lapsed"),
                            ("reinspection", "Reinspection"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "asset",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="schedules",
                        to="assets.asset",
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
                    "template",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="checklists.template",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(("is_primary", True)),
                        fields=("asset",),
                        name="schedule_primary_unique",
                    )
                ],
            },
            managers=[
                ("unscoped", django.db.models.manager.Manager()),
            ],
        ),
    ]
