from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("accounts", "0002_borrowers")]

    operations = [
        migrations.CreateModel(
            name="ErasureMarker",
            fields=[("digest", models.CharField(max_length=64, primary_key=True, serialize=False))],
        ),
    ]
