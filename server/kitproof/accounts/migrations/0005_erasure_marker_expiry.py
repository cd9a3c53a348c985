from django.db import migrations, models
from django.utils import timezone


class Migration(migrations.Migration):
    dependencies = [("accounts", "0004_public_status")]

    operations = [
        migrations.AddField(
            model_name="erasuremarker",
            name="expires_on",
            field=models.DateField(default=timezone.localdate),
            preserve_default=False,
        ),
    ]
