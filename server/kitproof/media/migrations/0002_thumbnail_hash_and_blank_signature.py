from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("media", "0001_initial")]

    operations = [
        migrations.AddField("media", "thumbnail_sha256", models.CharField(default="", max_length=64)),
        migrations.AddField("media", "is_blank_signature", models.BooleanField(default=False)),
    ]
