import django.contrib.postgres.indexes
import django.db.models.functions.comparison
import django.db.models.functions.text
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("core", "0003_text_keys"),
        ("accounts", "0006_text_keys"),
        ("assets", "0014_ended_timed_blocks"),
        ("checklists", "0001_initial"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="asset",
            name="asset_name_index",
        ),
        migrations.RemoveIndex(
            model_name="asset",
            name="asset_search_index",
        ),
        migrations.AddField(
            model_name="asset",
            name="search_text",
            field=models.GeneratedField(
                db_persist=True,
                expression=models.Func(
                    django.db.models.functions.text.Concat(
                        "name",
                        models.Value(" "),
                        django.db.models.functions.text.Replace("asset_tag", models.Value(" ")),
                        models.Value(" "),
                        django.db.models.functions.text.Replace("serial", models.Value(" ")),
                        models.Value(" "),
                        "category_name",
                        models.Value(" "),
                        "make",
                        models.Value(" "),
                        "model",
                        models.Value(" "),
                        "location",
                        output_field=models.TextField(),
                    ),
                    function="build_search_text",
                    output_field=models.TextField(),
                ),
                output_field=models.TextField(),
            ),
        ),
        migrations.AddField(
            model_name="asset",
            name="sort_key",
            field=models.GeneratedField(
                db_persist=True,
                expression=django.db.models.functions.text.Concat(
                    django.db.models.functions.comparison.Collate(
                        models.Func("name", function="build_sort_key", output_field=models.TextField()), "C"
                    ),
                    models.Value("\x01"),
                    django.db.models.functions.comparison.Collate(
                        models.Func("asset_tag", function="build_sort_key", output_field=models.TextField()),
                        "C",
                    ),
                    output_field=models.TextField(),
                ),
                output_field=models.TextField(db_collation="C"),
            ),
        ),
        migrations.AddIndex(
            model_name="asset",
            index=models.Index(fields=["organisation", "sort_key", "id"], name="asset_order_index"),
        ),
        migrations.AddIndex(
            model_name="asset",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["search_text"], name="asset_search_index", opclasses=["gin_trgm_ops"]
            ),
        ),
    ]
