from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("accounts", "0006_text_keys")]

    operations = [
        migrations.AddField(
            model_name="user",
            name="has_invitation_failed",
            field=models.BooleanField(db_default=False, default=False),
        ),
    ]
