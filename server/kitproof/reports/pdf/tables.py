import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from itertools import zip_longest
from typing import Any, NamedTuple

from reportlab.lib.colors import white
from reportlab.platypus import Flowable, LongTable, PageBreak, Table

from kitproof.reports.pdf import text

# A row that does not fit on a page is split, into parts of at least this height in points.
# With a larger minimum, a row that is only slightly taller than a page raises LayoutError.
MIN_ROW_PART_HEIGHT = 1
# Up to 2,000 characters, ending at a line break if there is one, or else at a space.
CELL_PART_PATTERN = re.compile(r".{1,2000}(?:\n|$)|.{1,2000} |.{1,2000}", re.DOTALL)
CELL_COMMANDS: list[Any] = [
    ("FONTNAME", (0, 0), (-1, -1), text.BODY_STYLE.fontName),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), 4),
    ("RIGHTPADDING", (0, 0), (-1, -1), 4),
    ("TOPPADDING", (0, 0), (-1, -1), 2),
    ("BOTTOMPADDING", (0, 0), (-1, -1), 2.5),
]
ROW_COMMANDS = [*CELL_COMMANDS, ("LINEBELOW", (0, 0), (-1, -1), 0.4, text.RULE_COLOUR)]


class Column(NamedTuple):
    heading: str
    relative_width: float


class PagedTable(LongTable):
    """Continues on a new page. ReportLab would repeat the headings mid-page and split the next row."""

    def split(self, available_width: float, available_height: float) -> list[Flowable]:
        parts = super().split(available_width, available_height)
        return [parts[0], PageBreak(), parts[1]] if len(parts) == 2 else parts


def split_long_rows(rows: Iterable[Sequence[str]]) -> Iterator[Sequence[str]]:
    """Continue a long cell in further rows, because ReportLab lays out a whole cell again on every page."""
    for row in rows:
        parts_by_cell = [map(type(cell), CELL_PART_PATTERN.findall(cell)) for cell in row]
        yield from zip_longest(*parts_by_cell, fillvalue="")


def build_data_table(columns: Sequence[Column], rows: Sequence[Sequence[str]]) -> Table:
    """Return a full-width table whose headings repeat on each page."""
    total_width = sum(column.relative_width for column in columns)
    headings = [text.build_paragraph(column.heading, text.BOLD_STYLE) for column in columns]
    return PagedTable(
        [headings, *([text.build_paragraph(cell) for cell in row] for row in split_long_rows(rows))],
        colWidths=[f"{100 * column.relative_width / total_width}%" for column in columns],
        style=[*ROW_COMMANDS, ("BACKGROUND", (0, 0), (-1, 0), text.TINT_COLOUR)],
        repeatRows=1,
        splitInRow=MIN_ROW_PART_HEIGHT,
        spaceBefore=6,
    )


def build_fact_table(facts: Sequence[tuple[str, str]]) -> Table:
    """Return `(label, value)` rows, without those whose value is empty."""
    rows = [
        [text.build_paragraph(label, text.LABEL_STYLE), text.build_paragraph(value)]
        for label, value in split_long_rows(facts)
        if value
    ]
    return Table(rows, colWidths=["20%", "80%"], style=ROW_COMMANDS, splitInRow=MIN_ROW_PART_HEIGHT)


def build_fact_row(facts: Sequence[tuple[str, str]]) -> Table:
    """Return `(label, value)` cells side by side, without those whose value is empty."""
    cells = [
        [text.build_paragraph(label, text.LABEL_STYLE), text.build_paragraph(value, text.BOLD_STYLE)]
        for label, value in facts
        if value
    ]
    return Table([cells], colWidths=[f"{100 / len(cells)}%"] * len(cells), style=CELL_COMMANDS)


def build_summary_tile(label: str, count: int) -> list[Flowable]:
    """`count` is highlighted if it is not zero and `label` is an `AlertText`."""
    is_alert = count > 0 and isinstance(label, text.AlertText)
    count_style = text.ALERT_COUNT_STYLE if is_alert else text.COUNT_STYLE
    return [text.build_paragraph(f"{count:,}", count_style), text.build_paragraph(str(label))]


def build_summary_tiles(counts_by_label: Mapping[str, int]) -> Table:
    tiles = [build_summary_tile(label, count) for label, count in counts_by_label.items()]
    commands: list[Any] = [
        *CELL_COMMANDS,
        ("BACKGROUND", (0, 0), (-1, -1), text.TINT_COLOUR),
        ("LINEAFTER", (0, 0), (-2, -1), 4, white),
        ("LEFTPADDING", (0, 0), (-1, -1), 10),
        ("TOPPADDING", (0, 0), (-1, -1), 6),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 8),
    ]
    return Table([tiles], colWidths=[f"{100 / len(tiles)}%"] * len(tiles), style=commands)


def build_warning_box(warning: str) -> list[Flowable]:
    """Return nothing if `warning` is empty."""
    commands: list[Any] = [
        *CELL_COMMANDS,
        ("BACKGROUND", (0, 0), (-1, -1), text.DANGER_TINT_COLOUR),
        ("TOPPADDING", (0, 0), (-1, -1), 5),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
    ]
    cell = text.build_paragraph(text.AlertText(warning))
    return (
        [Table([[cell]], colWidths=["100%"], style=commands, spaceBefore=4, spaceAfter=4)] if warning else []
    )
