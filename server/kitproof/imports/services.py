from collections.abc import Mapping
from dataclasses import replace
from typing import Any
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile

from kitproof.accounts.models import Site, User
from kitproof.checklists.models import Template
from kitproof.core.import_marker import mark_import_running
from kitproof.core.models import WriteCounter
from kitproof.imports.columns import parse_overrides
from kitproof.imports.csv_files import DEFAULT_ENCODING
from kitproof.imports.dates import choose_date_order
from kitproof.imports.fields import IGNORED
from kitproof.imports.mappings import (
    Mappings,
    build_value_key,
    compute_value_digest,
    list_mapped_digests,
    load_stored_mappings,
    recall_mappings,
    store_mappings,
)
from kitproof.imports.plans import Importer, ImportOptions, Plan
from kitproof.imports.progress import ImportStage, ProgressReporter, build_progress_key
from kitproof.imports.results import describe_outcome, describe_table
from kitproof.imports.rows import collect_problems, get_column_texts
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
    encoding: str = DEFAULT_ENCODING,
    has_header: bool | None = None,
    column_mapping: Mapping[str, Any] | None = None,
    status_mapping: Mapping[str, str] | None = None,
    site_mapping: Mapping[str, Site | None] | None = None,
    duplicate_decisions: Mapping[int, str] | None = None,
    skip_invalid_rows: bool = False,
    progress_id: UUID | None = None,
    site: Site | None = None,
    template: Template | None = None,
    interval_days: int | None = None,
) -> dict[str, Any]:
    """Store every row of `file`, or none if `dry_run` is set or a row that is not skipped has a problem.

    The plan is built before the lock is taken, and again under it if another write has committed meanwhile.
    """
    progress = ProgressReporter(build_progress_key(actor, progress_id) if progress_id else None)
    stored_mappings = load_stored_mappings(actor.organisation_id, importer.kind)
    table = read_table(
        file.read(MAX_FILE_BYTES + 1),
        [*importer.list_fields(actor.organisation_id), IGNORED],
        sheet_name=sheet_name,
        encoding=encoding,
        has_header=has_header,
        mapped_digests=list_mapped_digests(stored_mappings, column_mapping or {}),
        progress=progress,
    )
    recalled = recall_mappings(stored_mappings, table)
    chosen = Mappings(
        parse_overrides(column_mapping or {}, table.header.cells, table.fields, recalled.columns),
        {build_value_key(text): meaning for text, meaning in (status_mapping or {}).items()},
        {
            compute_value_digest(text): str(row.id) if row else None
            for text, row in (site_mapping or {}).items()
        },
    )
    mappings = recalled.apply_overrides(chosen, table.fields)
    table = importer.prepare_table(replace(table, column_mapping=mappings.columns), actor)
    date_texts = get_column_texts(table, [field for field in table.fields if field.is_date])
    date_choice = choose_date_order(date_texts, date_order)
    options = ImportOptions(
        actor=actor,
        progress=progress,
        date_order=date_choice.order,
        mappings=mappings,
        site=site or find_only_site(actor),
        template=template,
        interval_days=interval_days,
        duplicate_decisions=duplicate_decisions or {},
        skip_invalid_rows=skip_invalid_rows,
    )
    plan = build_plan(table, importer, options)
    if plan.is_accepted and not dry_run:
        with mark_import_running(actor.organisation_id), begin_write(actor) as write:
            plan = store_table(write, table, importer, options, plan)
            if plan.is_accepted and mappings != recalled:
                store_mappings(write, importer.kind, table, chosen)
    return (
        describe_table(table, date_choice)
        | describe_outcome(table, plan, dry_run=dry_run)
        | importer.describe_plan(plan, options)
    )


def build_plan(table: Table, importer: Importer, options: ImportOptions) -> Plan:
    write_version = WriteCounter.objects.get(pk=options.actor.organisation_id).version
    rows = importer.build_rows(table)
    items = importer.build_plan(options.progress.track_rows(ImportStage.CHECKING, rows, len(rows)), options)
    return Plan(rows, items, collect_problems(rows), options.skip_invalid_rows, write_version)


def store_table(write: Write, table: Table, importer: Importer, options: ImportOptions, plan: Plan) -> Plan:
    """Return the plan that is current under the lock, after applying it if it is accepted."""
    if options.site:
        # The default site was read before `write` began, and may have been changed or deleted since.
        options = replace(options, site=write.reload_row(options.site))
    if plan.write_version != write.locked_counter.version:
        plan = build_plan(table, importer, options)
    if plan.is_accepted:
        importer.apply_plan(write, plan.valid_items, options)
    return plan


def find_only_site(actor: User) -> Site | None:
    sites = list(Site.get_visible_rows(actor)[:2])
    return sites[0] if len(sites) == 1 else None
