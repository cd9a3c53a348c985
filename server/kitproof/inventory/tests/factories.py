from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from kitproof.accounts.tests.factories import SiteFactory
from kitproof.assets.tests.factories import create_asset
from kitproof.inventory.stocktakes import submit_stocktake
from kitproof.inventory.transfers import transfer_assets


def build_transfer_body(assets, site, **overrides):
    asset_ids = [str(asset.id) for asset in assets]
    return {"clientId": str(uuid4()), "assetIds": asset_ids, "siteId": str(site.id)} | overrides


def build_offline_transfer_body(assets, site, **overrides):
    """Return a transfer that is made now, whenever it is sent."""
    return build_transfer_body(assets, site, movedAt=timezone.now(), recordedOffline=True) | overrides


def build_stocktake_body(assets, site, **overrides):
    now = timezone.now().isoformat()
    return build_transfer_body(assets, site, startedAt=now, submittedAt=now) | overrides


def create_transfer(tenant, asset=None, **overrides):
    fields = {"actor": tenant.supervisor, "site": tenant.site} | overrides
    return transfer_assets(client_id=uuid4(), asset_ids=[(asset or create_asset(tenant)).id], **fields)


def create_stocktake(tenant, actor=None):
    """Count a new site, and find its only asset."""
    site = SiteFactory(organisation=tenant.organisation)
    return submit_stocktake(
        actor=actor or tenant.staff,
        client_id=uuid4(),
        site=site,
        asset_ids=[create_asset(tenant, site=site).id],
        started_at=timezone.now() - timedelta(minutes=5),
        submitted_at=timezone.now(),
    )
