"""Describes an import, or a dry run, in the shape of `ImportResultSerializer`."""

from collections import Counter
from copy import copy
from typing import Any

from kitproof.imports.dates import DateOrderChoice
from kitproof.imports.plans import Action, Importer, PlannedRow
from kitproof.imports.problems import MAX_QUOTED_VALUE_LENGTH, Problem
from kitproof.imports.tables import Table

MAX_LISTED_PROBLEM_COUNT = 200
PREVIEW_ROW_COUNT = 20


def build_import_result(
    table: Table,
    importer: Importer,
    date_choice: DateOrderChoice,
    plan: list[PlannedRow],
    problems: list[Problem],
    *,
    dry_run: bool,
) -> dict[str, Any]:
    # A file with a problem changes nothing, so its counts are zero.
    action_counts = Counter(item.action for item in plan if not problems)
    return {
        "is_imported": not dry_run and not problems,
        "row_count": len(table.rows),
        "created_count": action_counts[Action.CREATE],
        "updated_count": action_counts[Action.UPDATE],
        "unchanged_count": action_counts[Action.KEEP],
        "error_count": len(problems),
        "errors": problems[:MAX_LISTED_PROBLEM_COUNT],
        "sheet_name": table.header.sheet.name,
        "sheet_names": table.sheet_names,
        "columns": [describe_column(table, index) for index in range(len(table.header.cells))],
        "column_mapping": {field.name: table.column_mapping.get(field.name) for field in importer.fields},
        "date_order": date_choice.order,
        "ambiguous_date": date_choice.ambiguous_date,
        "preview": build_preview(plan),
    }


def describe_column(table: Table, index: int) -> dict[str, str]:
    values = (cells[index] for _, cells in table.rows[:PREVIEW_ROW_COUNT] if index < len(cells))
    return {
        "header": table.header.cells[index][:MAX_QUOTED_VALUE_LENGTH],
        "example": next(filter(None, values), "")[:MAX_QUOTED_VALUE_LENGTH],
    }


def build_preview(plan: list[PlannedRow]) -> list[dict[str, Any]]:
    """Updates come first, because they overwrite stored values."""
    action_order = [Action.UPDATE, Action.CREATE, Action.KEEP]
    items = sorted(plan, key=lambda item: action_order.index(item.action))[:PREVIEW_ROW_COUNT]
    return [
        {"row": item.row.number, "action": item.action, "record": build_record(item), "planned_row": item}
        for item in items
    ]


def build_record(item: PlannedRow) -> Any:
    record = copy(item.record)
    for name, value in item.changes.items():
        setattr(record, name, value)
    return record
