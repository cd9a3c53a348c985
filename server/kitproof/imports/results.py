"""Describes an import, or a dry run, in the shape of `ImportResultSerializer`."""

import re
from collections import Counter
from copy import copy
from itertools import chain
from typing import Any

from kitproof.core.limits import MAX_NAME_LENGTH
from kitproof.imports.dates import DateOrderChoice
from kitproof.imports.fields import IGNORED
from kitproof.imports.plans import Action, Plan, PlannedRow
from kitproof.imports.problems import (
    MAX_LISTED_COUNT,
    MAX_QUOTED_VALUE_LENGTH,
    SkippedRow,
    SkipReason,
    build_skipped_row,
)
from kitproof.imports.tables import Table

# Rows that differ from a stored record are listed beyond this count, up to MAX_LISTED_COUNT.
PREVIEW_ROW_COUNT = 20
NON_ASCII_LETTER_PATTERN = re.compile(r"[^\W\x00-\x7f]")
NON_ASCII_PATTERN = re.compile(r"[^\x00-\x7f]")


def describe_table(table: Table, date_choice: DateOrderChoice) -> dict[str, Any]:
    mapping = table.column_mapping
    field_names = {index: name for name, indexes in mapping.items() for index in indexes}
    return {
        "sheet_name": table.header.sheet.name,
        "sheet_names": table.sheet_names,
        "has_header": table.header.row_number > 0,
        "assumed_encoding": table.assumed_encoding,
        "encoding_example": table.assumed_encoding and find_encoding_example(table),
        "import_fields": table.fields,
        "columns": [
            {
                "header": header[:MAX_NAME_LENGTH],
                "example": find_column_example(table, index),
                "field": field_names.get(index, IGNORED.name),
                "is_personal": index in table.personal_indexes,
            }
            for index, header in enumerate(table.header.cells)
        ],
        "column_mapping": {
            field.name: min(mapping.get(field.name, []), default=None) for field in table.fields
        },
        "date_order": date_choice.order,
        "ambiguous_date": date_choice.ambiguous_date,
    }


def find_column_example(table: Table, index: int) -> str:
    texts = (cells[index] for _, cells in table.rows if index < len(cells))
    return next(filter(None, texts), "")[:MAX_QUOTED_VALUE_LENGTH]


def find_encoding_example(table: Table) -> str | None:
    """Return a cell that is not ASCII. A letter shows a wrong encoding better than a symbol such as £."""
    cells = chain(*(cells for _, cells in table.rows), table.header.cells)
    texts = [text for text in cells if not text.isascii()]
    for pattern in (NON_ASCII_LETTER_PATTERN, NON_ASCII_PATTERN):
        if match := next(filter(None, map(pattern.search, texts)), None):
            start = max(0, match.start() - MAX_QUOTED_VALUE_LENGTH // 2)
            return match.string[start : start + MAX_QUOTED_VALUE_LENGTH]
    return None


def describe_outcome(table: Table, plan: Plan, *, dry_run: bool) -> dict[str, Any]:
    items = plan.valid_items
    # A refused file changes nothing, so its counts are zero.
    action_counts = Counter(item.action for item in (items if plan.is_accepted else []))
    invalid_row_numbers = {row.number for row in plan.rows if row.problems}
    skipped_rows = list_skipped_rows(table, plan)
    return {
        "is_imported": plan.is_accepted and not dry_run,
        "row_count": len(table.rows),
        "created_count": action_counts[Action.CREATE],
        "updated_count": action_counts[Action.UPDATE],
        "unchanged_count": action_counts[Action.KEEP],
        "unapplied_count": sum(map(count_unapplied_values, items)),
        "error_count": len(plan.problems),
        "errors": plan.problems[:MAX_LISTED_COUNT],
        "invalid_rows": [
            {"row": number, "cells": cells} for number, cells in table.rows if number in invalid_row_numbers
        ][:MAX_LISTED_COUNT],
        "can_skip_invalid_rows": plan.can_skip_invalid_rows,
        "skipped_count": len(skipped_rows),
        "skipped_rows": skipped_rows[:MAX_LISTED_COUNT],
        "status_values": [],
        "site_values": [],
        "preview": build_preview(items),
    }


def list_skipped_rows(table: Table, plan: Plan) -> list[SkippedRow]:
    invalid_reason = SkipReason.INVALID if plan.is_accepted else None
    skipped_rows = [
        build_skipped_row(row.number, row.cells, reason)
        for row in plan.rows
        if (reason := invalid_reason if row.problems else row.skip_reason)
    ]
    return sorted(table.skipped_rows + skipped_rows)


def count_unapplied_values(item: PlannedRow) -> int:
    return sum(1 for difference in item.differences if difference.unapplied_reason)


def build_preview(items: list[PlannedRow]) -> list[dict[str, Any]]:
    """Rows with an unapplied value come first, then those that remove or overwrite stored values."""
    action_order = [Action.REMOVE, Action.UPDATE, Action.CREATE, Action.KEEP]
    items = sorted(
        items, key=lambda item: (not count_unapplied_values(item), action_order.index(item.action))
    )
    return [
        {
            "row": item.row.number,
            "action": item.action,
            "record": build_record(item),
            "differences": item.differences,
            "planned_row": item,
        }
        for index, item in enumerate(items[:MAX_LISTED_COUNT])
        if index < PREVIEW_ROW_COUNT or item.differences
    ]


def build_record(item: PlannedRow) -> Any:
    record = copy(item.record)
    for name, value in item.changes.items():
        setattr(record, name, value)
    return record
