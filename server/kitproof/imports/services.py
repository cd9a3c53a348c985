from collections.abc import Mapping
from typing import Any

from django.core.files.uploadedfile import UploadedFile

from kitproof.accounts.models import Site, User
from kitproof.imports.dates import choose_date_order
from kitproof.imports.plans import (
    Importer,
    ImportOptions,
    PlannedRow,
    get_write_version,
    has_changes_since,
)
from kitproof.imports.problems import Problem
from kitproof.imports.results import build_import_result
from kitproof.imports.rows import build_rows, collect_problems, get_column_texts
from kitproof.imports.sheets import MAX_FILE_BYTES
from kitproof.imports.tables import Table, read_table
from kitproof.writes.transaction import begin_write


def import_file(
    *,
    actor: User,
    importer: Importer,
    file: UploadedFile,
    dry_run: bool,
    date_order: str,
    sheet_name: str | None = None,
    column_mapping: Mapping[str, int | str | None] | None = None,
    site: Site | None = None,
    **defaults: Any,
) -> dict[str, Any]:
    """Store every row of `file`, or none if `dry_run` is set or any row has a problem."""
    content = file.read(MAX_FILE_BYTES + 1)
    table = read_table(content, importer.fields, sheet_name=sheet_name, column_mapping=column_mapping)
    date_choice = choose_date_order(get_column_texts(table, importer.date_fields), date_order)
    version = get_write_version(actor.organisation_id)
    options = ImportOptions(
        actor=actor, date_order=date_choice.order, site=site or find_only_site(actor), **defaults
    )
    plan, problems = validate_table(table, importer, options)
    if not dry_run and not problems:
        with begin_write(actor) as write:
            if has_changes_since(write, version, importer.source_models):
                plan, problems = validate_table(table, importer, options)
            if not problems:
                importer.apply_plan(write, plan, actor)
    return build_import_result(table, importer, date_choice, plan, problems, dry_run=dry_run)


def validate_table(
    table: Table, importer: Importer, options: ImportOptions
) -> tuple[list[PlannedRow], list[Problem]]:
    rows = build_rows(table)
    plan = importer.build_plan(rows, options)
    return [item for item in plan if not item.row.problems], collect_problems(rows)


def find_only_site(actor: User) -> Site | None:
    sites = list(Site.get_visible_rows(actor)[:2])
    return sites[0] if len(sites) == 1 else None
