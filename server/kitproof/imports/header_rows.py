"""Finds the sheet and the row that hold a file's headers."""

import re
from collections.abc import Collection, Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from kitproof.imports.csv_files import UnbalancedQuotesError
from kitproof.imports.headers import HeaderMatcher, compute_header_digest
from kitproof.imports.sheets import Sheet, UnreadableFileError

# The header is among a sheet's first non-empty rows, and no lower than LAST_HEADER_ROW_NUMBER.
HEADER_SEARCH_ROW_COUNT = 30
LAST_HEADER_ROW_NUMBER = 10_000
DATA_CHARACTER_PATTERN = re.compile(r"[\d@]")


@dataclass(frozen=True)
class Header:
    sheet: Sheet
    # 0, with blank `cells`, for a file that has no header.
    row_number: int
    cells: list[str]


def find_header(
    sheets: Sequence[Sheet],
    matcher: HeaderMatcher,
    mapped_digests: Collection[str],
    *,
    has_header: bool | None,
) -> Header:
    """`mapped_digests` are those of headers that a user has mapped. `has_header` None detects it."""
    candidates = list_candidates(sheets)
    header = max(
        candidates, key=lambda row: score_header(row, count_known_headers(row, matcher, mapped_digests))
    )
    sheet_rows = [row for row in candidates if row.sheet is header.sheet]
    if has_header is None:
        has_header = count_known_headers(header, matcher, mapped_digests) > 0 or not is_data_row(
            header, sheet_rows
        )
    return header if has_header else Header(header.sheet, 0, [""] * max(len(row.cells) for row in sheet_rows))


def list_candidates(sheets: Sequence[Sheet]) -> list[Header]:
    candidates = []
    for sheet in sheets:
        # Quotes look unbalanced with the wrong delimiter. If they really are, reading the data rows raises.
        with suppress(UnbalancedQuotesError):
            for row_number, cells in islice(sheet.read_rows(LAST_HEADER_ROW_NUMBER), HEADER_SEARCH_ROW_COUNT):
                candidates.append(Header(sheet, row_number, cells))
    if not candidates:
        raise UnreadableFileError("file has no readable rows.", "import_file_empty")
    return candidates


def count_known_headers(row: Header, matcher: HeaderMatcher, mapped_digests: Collection[str]) -> int:
    """Keywords do not count, because a value such as "Good condition" contains one."""
    known_indexes = {
        index
        for index, cell in enumerate(row.cells)
        if cell and (matcher.match_usual_header(cell) or compute_header_digest(cell) in mapped_digests)
    }
    return len(known_indexes.union(matcher.find_unlisted_headers(row.cells)))


def score_header(row: Header, known_count: int) -> tuple[int, int, int]:
    """Return a sort key that ranks a row by its count of known headers, then by its filled cells.

    A single known header only breaks a tie, because a title row can contain one too.
    """
    filled_count = sum(1 for cell in row.cells if cell)
    return (known_count if known_count > 1 else 0, min(filled_count, 3), known_count)


def is_data_row(row: Header, sheet_rows: Sequence[Header]) -> bool:
    """True if a cell has a digit or an e-mail address, or if its text recurs in its column."""
    other_cells = {
        cell for other in sheet_rows if other.cells != row.cells for cell in enumerate(other.cells)
    }
    return any(
        DATA_CHARACTER_PATTERN.search(text) or (index, text) in other_cells
        for index, text in enumerate(row.cells)
        if text
    )
