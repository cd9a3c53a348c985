from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("assignments", "0002_scheduling_and_review")]

    operations = [
        migrations.AddField(model_name="assignment", name="inspection_id", field=models.UUIDField(null=True))
    ]
