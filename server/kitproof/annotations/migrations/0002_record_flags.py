import django.contrib.postgres.fields
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("annotations", "0001_initial"),
    ]

    operations = [
        migrations.AlterField(
            model_name="annotation",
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
    ]
