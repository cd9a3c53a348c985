import django.contrib.postgres.indexes
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("core", "0003_text_keys"),
        ("accounts", "0006_text_keys"),
        ("assets", "0015_text_keys"),
        ("inspections", "0003_meters"),
        ("issues", "0004_certificates"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="issue",
            name="issue_search_index",
        ),
        migrations.AddField(
            model_name="issue",
            name="search_text",
            field=models.GeneratedField(
                db_persist=True,
                expression=models.Func(
                    "description", function="build_search_text", output_field=models.TextField()
                ),
                output_field=models.TextField(),
            ),
        ),
        migrations.AddIndex(
            model_name="issue",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["search_text"], name="issue_search_index", opclasses=["gin_trgm_ops"]
            ),
        ),
    ]
