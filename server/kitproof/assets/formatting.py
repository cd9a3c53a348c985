from kitproof.assets.models import Asset


def describe_asset(asset: Asset) -> str:
    return f"{asset.name} ({asset.asset_tag})"
