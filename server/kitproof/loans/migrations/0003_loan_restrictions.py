from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("loans", "0002_record_flags")]

    operations = [
        migrations.AddField(model_name="loan", name="restrictions", field=models.JSONField(default=list)),
    ]
