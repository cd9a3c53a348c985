"""Tells a section heading or footer from an asset that has only a name. Both fill a single cell."""

import re
from dataclasses import replace
from statistics import median

from kitproof.imports.assets.fields import NAME
from kitproof.imports.problems import SkipReason, build_skipped_row
from kitproof.imports.rows import remove_placeholder
from kitproof.imports.tables import Table

NOTE_PATTERN = re.compile(
    r"^((approved|checked|compiled|inspected|prepared|reviewed|tested|updated) (by|on)|last updated|exported"
    r"|generated|printed (by|on)|page \d+|signed|signature|notes?|end of)\b|^\w+: |:$",
    re.IGNORECASE,
)
COLLECTIVE_NOUN_PATTERN = re.compile(
    r"\b(accessories|appliances|equipment|gear|plant|tools|vehicles)$", re.IGNORECASE
)
CODE_PATTERN = re.compile(r"[^\s\d]*\d\S*")
# Among rows that usually fill this many cells, a single cell is not an asset.
WIDE_ROW_CELL_COUNT = 6
MAX_ABBREVIATION_LENGTH = 4


def skip_headings(table: Table) -> Table:
    filled_counts = [sum(1 for cell in cells if cell) for _, cells in table.rows]
    full_rows = [cells for (_, cells), count in zip(table.rows, filled_counts, strict=True) if count > 1]
    if not full_rows:
        return table
    [name_index] = table.column_mapping.get(NAME.name, [-1])
    is_wide = median(count for count in filled_counts if count > 1) >= WIDE_ROW_CELL_COUNT
    has_lower_case_names = any(
        not cells[name_index].isupper() for cells in full_rows if name_index < len(cells)
    )

    def is_heading(cells: list[str]) -> bool:
        [(index, text)] = [(index, cell) for index, cell in enumerate(cells) if cell]
        if CODE_PATTERN.fullmatch(text):
            return False
        return (
            is_wide
            or index != name_index
            or (has_lower_case_names and is_capitalised_title(text))
            or bool(NOTE_PATTERN.search(text) or COLLECTIVE_NOUN_PATTERN.search(text))
        )

    rows, skipped_rows = [], list(table.skipped_rows)
    for (number, cells), filled_count in zip(table.rows, filled_counts, strict=True):
        if (filled_count == 1 and is_heading(cells)) or not any(map(remove_placeholder, cells)):
            skipped_rows.append(build_skipped_row(number, cells, SkipReason.HEADING))
        else:
            rows.append((number, cells))
    return replace(table, rows=rows, skipped_rows=skipped_rows)


def is_capitalised_title(text: str) -> bool:
    """False for an abbreviation or a model, such as "MEWP" or "JCB 3CX"."""
    return text.isupper() and len(text) > MAX_ABBREVIATION_LENGTH and not any(map(str.isdigit, text))
