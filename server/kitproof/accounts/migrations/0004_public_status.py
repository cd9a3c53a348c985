from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0003_erasure_markers"),
    ]

    operations = [
        migrations.AddField(
            model_name="organisation",
            name="is_status_public",
            field=models.BooleanField(db_default=False, default=False),
        ),
    ]
