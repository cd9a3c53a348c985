import django.db.models.deletion
import django.db.models.manager
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [("accounts", "0001_initial")]

    operations = [
        migrations.CreateModel(
            name="Attestation",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("baselines", "Baselines"),
                            ("checkpoint", "Checkpoint"),
                            ("restore", "Restore"),
                        ],
                        max_length=16,
                    ),
                ),
                ("content", models.JSONField()),
                ("signature", models.CharField(max_length=64)),
                (
                    "organisation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="accounts.organisation",
                    ),
                ),
            ],
            managers=[("unscoped", django.db.models.manager.Manager())],
        ),
        migrations.CreateModel(
            name="RecordBaseline",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("entity", models.CharField(max_length=40)),
                ("entity_id", models.UUIDField(db_index=True)),
                ("sequence", models.BigIntegerField()),
                ("is_complete", models.BooleanField()),
                ("salt", models.CharField(max_length=32)),
                ("content", models.TextField()),
                (
                    "attestation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="baselines",
                        to="verification.attestation",
                    ),
                ),
            ],
            managers=[("unscoped", django.db.models.manager.Manager())],
        ),
    ]
