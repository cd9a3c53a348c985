from django.db import migrations

# Each asset has exactly one schedule at this point.
ADD_SUMMARY_KEYS = """
    UPDATE assets_asset SET schedule_summaries = jsonb_build_array(
        (schedule_summaries -> 0) || '{"isUseBased": false, "teamId": null, "nextDueReading": null}'
    )
"""


class Migration(migrations.Migration):
    dependencies = [("assets", "0006_meters")]

    operations = [migrations.RunSQL(ADD_SUMMARY_KEYS, migrations.RunSQL.noop)]
