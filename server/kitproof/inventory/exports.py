import csv
from collections.abc import Iterator
from datetime import datetime
from io import StringIO
from zoneinfo import ZoneInfo

from kitproof.accounts.models import User
from kitproof.assets.models import Asset
from kitproof.assets.sightings import get_last_seen_at
from kitproof.core.text_keys import build_sort_key
from kitproof.documents.spreadsheets import escape_formula
from kitproof.inventory.models import Stocktake
from kitproof.writes.transaction import begin_write

CSV_HEADER = [
    "result",
    "asset_tag",
    "asset_name",
    "category",
    "serial",
    "current_site",
    "current_location",
    "last_seen_at",
    "counted_site",
    "counted_location",
    "counted_at",
    "counted_by",
    "time_zone",
]


def export_stocktake_csv(*, actor: User, stocktake: Stocktake) -> bytes:
    content = StringIO()
    writer = csv.writer(content, lineterminator="\n", quoting=csv.QUOTE_ALL)
    writer.writerow(CSV_HEADER)
    writer.writerows(map(escape_formula, row) for row in generate_rows(stocktake))
    with begin_write(actor) as write:
        write.audit_action(stocktake, "exported")
    # Without the byte order mark, Excel does not read the file as UTF-8.
    return content.getvalue().encode("utf-8-sig")


def generate_rows(stocktake: Stocktake) -> Iterator[list[str]]:
    asset_ids_by_result = {
        "not_found": stocktake.missing_asset_ids,
        "unexpected": stocktake.unexpected_asset_ids,
        "on_loan": stocktake.on_loan_asset_ids,
        "found": stocktake.found_asset_ids,
    }
    assets = Asset.get_organisation_rows(stocktake.organisation_id).select_related("site")
    time_zone = stocktake.site.time_zone
    for result, asset_ids in asset_ids_by_result.items():
        for asset in assets.filter(pk__in=asset_ids).order_by(build_sort_key("asset_tag")):
            yield [
                result,
                asset.asset_tag,
                asset.name,
                asset.category_name,
                asset.serial,
                asset.site.name,
                asset.location,
                format_local_time(get_last_seen_at(asset), time_zone),
                stocktake.site.name,
                stocktake.location,
                format_local_time(stocktake.submitted_at, time_zone),
                stocktake.author.name,
                time_zone,
            ]


def format_local_time(instant: datetime | None, time_zone: str) -> str:
    return f"{instant.astimezone(ZoneInfo(time_zone)):%Y-%m-%d %H:%M:%S}" if instant else ""
