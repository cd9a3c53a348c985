import django.contrib.postgres.fields
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("assets", "0002_schedules"),
        ("assignments", "0001_initial"),
        ("checklists", "0001_initial"),
        ("inspections", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="inspection",
            name="inspection_review_index",
        ),
        migrations.AddField(
            model_name="inspection",
            name="blocking_issue_id",
            field=models.UUIDField(null=True),
        ),
        migrations.AddField(
            model_name="inspection",
            name="is_rejected",
            field=models.BooleanField(default=False),
        ),
        migrations.AddField(
            model_name="inspection",
            name="item_issues",
            field=models.JSONField(default=list),
        ),
        migrations.AlterField(
            model_name="inspection",
            name="flags",
            field=django.contrib.postgres.fields.ArrayField(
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
                        ("signature_blank", "Signature Blank"),
                    ],
                    max_length=40,
                ),
                default=list,
                size=None,
            ),
        ),
        migrations.AddIndex(
            model_name="inspection",
            index=models.Index(
                condition=models.Q(
                    models.Q(
                        models.Q(("result", "fail"), ("ai_condition__score", 1), _connector="OR"),
                        ("reviewed_at", None),
                    ),
                    models.Q(("flags__contained_by", models.F("reviewed_flags")), _negated=True),
                    _connector="OR",
                ),
                fields=["organisation", "checked_at", "id"],
                name="inspection_review_index",
            ),
        ),
    ]
