import uuid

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
        ("checklists", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Assignment",
            fields=[
                (
                    "id",
                    models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False),
                ),
                ("template_version", models.PositiveIntegerField()),
                ("is_manually_assigned", models.BooleanField(default=False)),
                ("due_at", models.DateTimeField()),
                ("remind_at", models.DateTimeField(null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("in_progress", "In Progress"),
                            ("done", "Done"),
                            ("overdue", "Overdue"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="pending",
                        max_length=16,
                    ),
                ),
                ("is_recurring", models.BooleanField(default=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("started_at", models.DateTimeField(null=True)),
                ("completed_at", models.DateTimeField(null=True)),
                ("inspection_id", models.UUIDField(null=True)),
                (
                    "asset",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="assignments",
                        to="assets.asset",
                    ),
                ),
                (
                    "assignee_user",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="assignments",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "completed_by",
                    models.ForeignKey(
                        null=True,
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
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.site",
                    ),
                ),
                (
                    "started_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "team",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="assignments",
                        to="accounts.team",
                    ),
                ),
                (
                    "template",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="assignments",
                        to="checklists.template",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["organisation", "due_at", "id"],
                        include=("completed_at", "site", "team", "assignee_user", "completed_by", "status"),
                        name="assignment_due_index",
                    ),
                    models.Index(fields=["site", "due_at", "id"], name="assignment_site_index"),
                    models.Index(fields=["assignee_user", "due_at", "id"], name="assignment_user_index"),
                    models.Index(fields=["team", "due_at", "id"], name="assignment_team_index"),
                    models.Index(fields=["asset", "created_at"], name="assignment_asset_index"),
                    models.Index(
                        condition=models.Q(("status__in", ["pending", "in_progress", "overdue"])),
                        fields=["organisation", "id", "status"],
                        name="assignment_open_index",
                    ),
                    models.Index(
                        condition=models.Q(("status__in", ["pending", "in_progress", "overdue"])),
                        fields=["asset"],
                        name="assignment_open_asset_index",
                    ),
                    models.Index(
                        condition=models.Q(("status__in", ["pending", "in_progress"])),
                        fields=["due_at"],
                        name="assignment_deadline_index",
                    ),
                    models.Index(
                        condition=models.Q(("remind_at__isnull", False)),
                        fields=["remind_at"],
                        name="assignment_reminder_index",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        condition=models.Q(
                            ("is_recurring", True), ("status__in", ["pending", "in_progress", "overdue"])
                        ),
                        fields=("asset",),
                        name="assignment_recurring_unique",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("assignee_user", None), ("team", None), _connector="OR"),
                        name="assignment_single_assignee",
                    ),
                ],
            },
            managers=[
                ("unscoped", django.db.models.manager.Manager()),
            ],
        ),
    ]
