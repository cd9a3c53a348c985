import django.db.models.functions.comparison
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("core", "0003_text_keys"),
        ("accounts", "0005_erasure_marker_expiry"),
    ]

    operations = [
        migrations.AddIndex(
            model_name="user",
            index=models.Index(
                models.F("organisation"),
                django.db.models.functions.comparison.Collate(
                    models.Func("name", function="build_sort_key", output_field=models.TextField()), "C"
                ),
                models.F("id"),
                name="user_order_index",
            ),
        ),
    ]
