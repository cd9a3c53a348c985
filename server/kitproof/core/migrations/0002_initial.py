import uuid

import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("core", "0001_trigram_extension"),
    ]

    operations = [
        migrations.CreateModel(
            name="WriteCounter",
            fields=[
                (
                    "organisation",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.PROTECT,
                        primary_key=True,
                        serialize=False,
                        to="accounts.organisation",
                    ),
                ),
                ("version", models.BigIntegerField(default=0)),
                ("audit_sequence", models.BigIntegerField(default=0)),
                ("audit_head_hash", models.CharField(default="", max_length=64)),
                ("epoch", models.UUIDField(default=uuid.uuid4)),
                ("pruned_version", models.BigIntegerField(default=0)),
            ],
        ),
    ]
