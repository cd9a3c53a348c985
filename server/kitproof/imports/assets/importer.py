from collections.abc import Iterable
from dataclasses import replace

from django.utils import timezone

from kitproof.accounts.models import User
from kitproof.imports.assets.certificate_columns import list_certificate_fields, release_unpaired_columns
from kitproof.imports.assets.certificates import CertificatePlanner
from kitproof.imports.assets.exported_register import build_asset_rows, ignore_read_only_columns
from kitproof.imports.assets.fields import FIELDS
from kitproof.imports.assets.headings import skip_headings
from kitproof.imports.assets.matching import match_assets
from kitproof.imports.assets.new_assets import plan_new_asset
from kitproof.imports.assets.planned_assets import PlannedAsset, PlanningContext
from kitproof.imports.assets.results import describe_asset_plan
from kitproof.imports.assets.rows import AssetRow, AssetRowReader
from kitproof.imports.assets.statuses import ImportedBlocks
from kitproof.imports.assets.storage import apply_asset_plan
from kitproof.imports.assets.unmatched_columns import map_unmatched_columns
from kitproof.imports.assets.updates import plan_stored_asset
from kitproof.imports.models import ImportKind
from kitproof.imports.plans import Action, Importer, ImportOptions
from kitproof.imports.rows import Row
from kitproof.imports.sheets import MAX_ROW_COUNT
from kitproof.imports.tables import Table, TooManyRowsError


def prepare_asset_table(table: Table, actor: User) -> Table:
    table = ignore_read_only_columns(release_unpaired_columns(skip_headings(table)))
    return map_unmatched_columns(table, actor)


def read_asset_rows(rows: Iterable[Row], options: ImportOptions) -> list[AssetRow]:
    items: list[AssetRow] = []
    reader = None
    for row in rows:
        reader = reader or AssetRowReader(row.table, options)
        items += reader.read_assets(row)
        if len(items) > MAX_ROW_COUNT:
            raise TooManyRowsError
    return items


def build_asset_plan(rows: Iterable[Row], options: ImportOptions) -> list[PlannedAsset]:
    items = read_asset_rows(rows, options)
    imported_blocks = ImportedBlocks(options.actor.organisation_id, {item.blocking_status for item in items})
    matches = match_assets(items, options, imported_blocks)
    now = timezone.now()
    certified_assets = [match.asset for item, match in matches.matches_by_row.items() if item.certificates]
    context = PlanningContext(
        options, imported_blocks, CertificatePlanner(options.actor, certified_assets, now), now
    )
    plan = []
    for item in items:
        planned = None
        if match := matches.matches_by_row.get(item):
            planned = plan_stored_asset(item, match, context)
        elif not (item.row.problems or item.row.skip_reason):
            planned = plan_new_asset(item, context)
        if duplicate := matches.duplicates_by_row.get(item):
            planned = replace(
                planned or PlannedAsset(item.row, Action.KEEP, None, item=item), duplicate=duplicate
            )
        if planned:
            plan.append(planned)
    return plan


ASSET_IMPORTER = Importer(
    kind=ImportKind.ASSETS,
    list_fields=lambda organisation_id: [*list_certificate_fields(organisation_id), *FIELDS],
    prepare_table=prepare_asset_table,
    build_rows=build_asset_rows,
    build_plan=build_asset_plan,
    apply_plan=apply_asset_plan,
    describe_plan=describe_asset_plan,
)
