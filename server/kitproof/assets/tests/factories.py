from uuid import uuid4

from kitproof.checklists.tests.factories import create_template
from kitproof.media.tests.factories import create_media
from kitproof.workflows import assets, categories, schedules
from kitproof.workflows.missing_assets import report_missing_assets


def create_asset(tenant, template=None, **overrides):
    fields = {
        "name": "Circular saw",
        "category_name": "Power tools",
        "site": tenant.site,
        "interval_days": 7,
    } | overrides
    return assets.create_asset(
        actor=tenant.supervisor, template=template or create_template(tenant), **fields
    )


def create_category(tenant, name=None, **fields):
    return categories.create_category(actor=tenant.supervisor, name=name or f"Category {uuid4()}", **fields)


def build_asset_body(tenant, **overrides):
    return {
        "name": "Circular saw",
        "category": "Power tools",
        "serial": "CS7-190442",
        "siteId": str(tenant.site.id),
        "photoKeys": [str(create_media(tenant.supervisor, "reference").id)],
        "intervalDays": 7,
        "templateId": str(create_template(tenant).id),
    } | overrides


def create_schedule(tenant, asset=None, template=None, **overrides):
    """Add a schedule, by default every six months with a template of its own."""
    return schedules.create_schedule(
        actor=tenant.supervisor,
        asset=asset or create_asset(tenant),
        template_id=(template or create_template(tenant, name="Service")).id,
        **{"interval_count": 6, "interval_unit": "month"} | overrides,
    )


def build_schedule_body(tenant, asset, **overrides):
    return {
        "assetId": str(asset.id),
        "templateId": str(create_template(tenant, name="Service").id),
        "intervalCount": 6,
        "intervalUnit": "month",
    } | overrides


def create_missing_report(tenant, asset=None, **overrides):
    fields = {"actor": tenant.staff, "asset_ids": [(asset or create_asset(tenant)).id]} | overrides
    return report_missing_assets(client_id=uuid4(), **fields)
