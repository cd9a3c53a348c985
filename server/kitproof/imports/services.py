from collections.abc import Mapping
from dataclasses import replace
from typing import Any
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from kitproof.accounts.models import Site, User
from kitproof.checklists.models import Template
from kitproof.core.import_marker import mark_import_running
from kitproof.imports.dates import choose_date_order
from kitproof.imports.plans import Importer, ImportOptions, PlannedRow
from kitproof.imports.problems import Problem
from kitproof.imports.progress import ImportStage, ProgressReporter, build_progress_key
from kitproof.imports.results import build_import_result
from kitproof.imports.rows import build_rows, collect_problems, get_column_texts
from kitproof.imports.sheets import MAX_FILE_BYTES
from kitproof.imports.tables import Table, read_table
from kitproof.writes.transaction import Write, begin_write


def import_file(
    *,
    actor: User,
    importer: Importer,
    file: UploadedFile,
    dry_run: bool,
    date_order: str,
    sheet_name: str | None = None,
    column_mapping: Mapping[str, int | str | None] | None = None,
    progress_id: UUID | None = None,
    site: Site | None = None,
    template: Template | None = None,
    interval_days: int | None = None,
) -> dict[str, Any]:
    """Store every row of `file`, or none if `dry_run` is set or any row has a problem.

    The file is parsed before the lock is taken. Its rows are matched to stored rows under the lock.
    """
    progress = ProgressReporter(build_progress_key(actor, progress_id) if progress_id else None)
    table = read_table(
        file.read(MAX_FILE_BYTES + 1),
        importer.fields,
        sheet_name=sheet_name,
        column_mapping=column_mapping,
        progress=progress,
    )
    date_choice = choose_date_order(get_column_texts(table, importer.date_fields), date_order)
    options = ImportOptions(
        actor=actor,
        progress=progress,
        date_order=date_choice.order,
        site=site or find_only_site(actor),
        template=template,
        interval_days=interval_days,
    )
    if dry_run:
        plan, problems = validate_table(table, importer, options)
    else:
        with mark_import_running(actor.organisation_id), begin_write(actor) as write:
            plan, problems = store_table(write, table, importer, options)
    return build_import_result(table, importer, date_choice, plan, problems, dry_run=dry_run)


def validate_table(
    table: Table, importer: Importer, options: ImportOptions
) -> tuple[list[PlannedRow], list[Problem]]:
    rows = build_rows(table)
    plan = importer.build_plan(options.progress.track_rows(ImportStage.CHECKING, rows, len(rows)), options)
    return [item for item in plan if not item.row.problems], collect_problems(rows)


def store_table(
    write: Write, table: Table, importer: Importer, options: ImportOptions
) -> tuple[list[PlannedRow], list[Problem]]:
    if options.site:
        # The default site was read before `write` began, and may have been changed or deleted since.
        options = replace(options, site=write.reload_row(options.site))
    plan, problems = validate_table(table, importer, options)
    if not problems:
        importer.apply_plan(write, plan, options)
    return plan, problems


def find_only_site(actor: User) -> Site | None:
    sites = list(Site.get_visible_rows(actor)[:2])
    return sites[0] if len(sites) == 1 else None
