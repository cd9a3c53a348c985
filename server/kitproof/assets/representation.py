"""The output of `AssetSerializer`, whose fields only describe the schema. A test compares the two.

Assets are most of each pull, and DRF's fields would double the time that a page of them takes.
"""

from datetime import datetime
from typing import Any

from kitproof.assets.models import Asset
from kitproof.assets.restrictions import get_readiness, list_asset_restrictions


def build_asset_representation(asset: Asset, *, at: datetime) -> dict[str, Any]:
    """`encode_json` converts the UUIDs and datetimes to text."""
    status_period = asset.get_status(at)
    return {
        "id": asset.id,
        "orgId": asset.organisation_id,
        "siteId": asset.site_id,
        "name": asset.name,
        "category": asset.category_name,
        "categoryId": asset.category_id,
        "make": asset.make,
        "model": asset.model,
        "serial": asset.serial,
        "assetTag": asset.asset_tag,
        "barcodes": asset.barcodes,
        "location": asset.location,
        "movedAt": asset.moved_at,
        "lastSeen": asset.last_seen,
        "customFields": asset.custom_fields,
        "photoKeys": asset.photo_keys,
        "intervalDays": asset.interval_days,
        "templateId": asset.template_id,
        "responsibleTeamId": asset.responsible_team_id,
        "status": status_period.status,
        "statusChangedAt": status_period.started_at,
        "readiness": get_readiness(list_asset_restrictions(asset, at=at)),
        "schedules": asset.schedule_summaries,
        "openIssues": asset.open_issue_summaries,
        "oneOffAssignments": asset.one_off_summaries,
        "certificates": asset.certificate_summaries,
        "bookedPeriods": asset.booked_periods,
        "loanDueAt": asset.loan_due_at,
        "lastCheckAt": asset.last_check_at,
        "lastCheck": asset.last_check,
        "nextDueAt": asset.next_due_at,
        "returnedToServiceAt": asset.returned_to_service_at,
        "conditionScore": asset.condition_score,
        "meterReading": asset.meter_reading,
        "meterReadAt": asset.meter_read_at,
        "meterUnit": asset.meter_unit,
        "missingSince": asset.missing_since,
        "archiveReason": asset.archive_reason or None,
        "hasHistory": asset.has_history,
        "createdAt": asset.created_at,
    }
