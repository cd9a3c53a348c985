from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("assets", "0011_qualifications")]

    operations = [
        migrations.AddField(
            "category", "schedule_teams", models.ManyToManyField("accounts.team", related_name="+")
        )
    ]
