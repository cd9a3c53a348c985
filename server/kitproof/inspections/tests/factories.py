from uuid import uuid4

from django.utils import timezone

from kitproof.assets.tests.factories import create_asset
from kitproof.checklists.tests.factories import build_item, create_template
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


def create_meter_template(tenant, name="Pre-use check", unit="hours"):
    """The template has a critical pass/fail item, and then the meter item."""
    meter_item = build_item(label="Meter", type="number", critical=False, unit=unit, isMeter=True)
    return create_template(tenant, [build_item(), meter_item], name=name)


def build_pass_values(template, reading=None):
    """Return the overrides of `build_inspection_body` for a pass with `template`."""
    meter_value = "na" if reading is None else reading
    return {
        "templateId": str(template.id),
        "templateVersion": template.version,
        "answers": [
            {"itemId": item["id"], "value": meter_value if item.get("isMeter") else "pass"}
            for item in template.items
        ],
    }


def create_flagged_reading(tenant):
    """Return an inspection that read 431 after 4312."""
    asset = create_asset(tenant, create_meter_template(tenant))
    create_inspection(tenant, asset, **build_pass_values(asset.template, 4312))
    return create_inspection(tenant, asset, **build_pass_values(asset.template, 431))
