from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("assets", "0009_certificates")]

    operations = [
        migrations.AddField(model_name="asset", name="booked_periods", field=models.JSONField(default=list))
    ]
