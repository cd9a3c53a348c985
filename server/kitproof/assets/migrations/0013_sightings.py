from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("assets", "0012_category_schedule_teams"),
    ]

    operations = [
        migrations.AddField(
            model_name="asset",
            name="last_seen",
            field=models.JSONField(null=True),
        ),
        migrations.AddField(
            model_name="asset",
            name="moved_at",
            field=models.DateTimeField(null=True),
        ),
    ]
