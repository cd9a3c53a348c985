from kitproof.assets.models import Asset, IntervalUnit
from kitproof.documents.formatting import describe_count, format_number


def describe_asset(asset: Asset) -> str:
    return f"{asset.name} ({asset.asset_tag})"


def format_interval(count: int, unit: str, meter_unit: str = "") -> str:
    if unit == IntervalUnit.METER:
        return f"every {format_number(count, meter_unit or 'on the meter')}"
    return f"every {unit if count == 1 else describe_count(count, unit)}"
