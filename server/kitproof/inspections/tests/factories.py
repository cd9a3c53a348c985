from uuid import uuid4

from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.inspections.models import Inspection
from tests.tenant import create_client


def build_failed_answer(item, value="fail"):
    return {"itemId": item["id"], "value": value, "note": "Sticks open", "photoKeys": [str(uuid4())]}


def build_inspection_body(asset, is_failed=False, **overrides):
    """Return an inspection made now at the asset's site, in which every item passes or every item fails."""
    now = timezone.now().isoformat()
    return {
        "clientId": str(uuid4()),
        "assetId": str(asset.id),
        "templateId": str(asset.template_id),
        "templateVersion": asset.template.version,
        "answers": [
            build_failed_answer(item) if is_failed else {"itemId": item["id"], "value": "pass"}
            for item in asset.template.items
        ],
        "lat": asset.site.lat,
        "lng": asset.site.lng,
        "accuracyM": 10,
        "aiCondition": {"score": 4, "aiScore": None, "notes": ""},
        "startedAt": now,
        "submittedAt": now,
    } | overrides


def create_inspection(tenant, asset=None, author=None, **overrides):
    body = build_inspection_body(asset or create_asset(tenant), **overrides)
    response = create_client(author or tenant.staff).post("/inspections", body)
    assert response.status_code == 201, response.content
    return Inspection.unscoped.get(pk=body["clientId"])


def create_past_inspection(tenant, asset, *, age, **overrides):
    """Store an inspection that was recorded offline `age` ago."""
    device_time = timezone.now() - age
    return create_inspection(
        tenant, asset, startedAt=device_time, submittedAt=device_time, recordedOffline=True, **overrides
    )
