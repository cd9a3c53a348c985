"""Sets each asset's `last_seen` from its latest inspection, handover or signed return."""

from django.db import migrations

DERIVE_SIGHTINGS = """
UPDATE assets_asset SET last_seen = jsonb_build_object(
    'seenAt', to_char(latest.seen_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'),
    'seenIn', latest.source,
    'siteId', latest.site_id,
    'location', ''
)
FROM (
    SELECT DISTINCT ON (asset_id) * FROM (
        SELECT asset_id, checked_at, 'inspection', CASE WHEN location_verified THEN site_id END
        FROM inspections_inspection
        UNION ALL SELECT asset_id, out_at, 'loan', site_id FROM loans_loan
        UNION ALL SELECT asset_id, returned_at, 'loan', site_id FROM loans_loan
        WHERE return_signature_key IS NOT NULL
    ) AS sightings (asset_id, seen_at, source, site_id)
    ORDER BY asset_id, seen_at DESC
) AS latest
WHERE assets_asset.id = latest.asset_id
"""


class Migration(migrations.Migration):
    dependencies = [
        ("assets", "0013_sightings"),
        ("inspections", "0003_meters"),
        ("inventory", "0001_initial"),
        ("loans", "0009_require_booking_fields"),
    ]

    operations = [migrations.RunSQL(DERIVE_SIGHTINGS, migrations.RunSQL.noop)]
