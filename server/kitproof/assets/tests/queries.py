from django.utils import timezone

from kitproof.assets.models import Asset
from kitproof.assets.restrictions import list_asset_restrictions


def list_restriction_codes(asset):
    """Return the restrictions of the stored `asset` at the current time."""
    restrictions = list_asset_restrictions(Asset.unscoped.get(pk=asset.pk), at=timezone.now())
    return [restriction.code for restriction in restrictions]
