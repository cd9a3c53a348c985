"""Extracts the record stream of an .xls file within limits, because xlrd has none.

The record layouts are those of Microsoft's [MS-XLS] and [MS-CFB] specifications.
"""

import io
from collections.abc import Iterator
from struct import unpack_from

import olefile

from kitproof.imports.sheets import MAX_SHEET_COUNT, FileTooLargeError, UnreadableFileError

OLE_SIGNATURE = olefile.MAGIC
FAT_SECTOR_COUNT_OFFSET = 44
BYTES_PER_FAT_SECTOR = 128 * 512

BOF, EOF, BOUND_SHEET, SHARED_STRINGS, MERGED_CELLS = 0x809, 0x0A, 0x85, 0xFC, 0xE5
# Formula, RString, LabelSst, Blank, Number, Label, BoolErr and RK, and two older forms of Formula.
SINGLE_CELL_TYPES = {0x06, 0xD6, 0xFD, 0x201, 0x203, 0x204, 0x205, 0x27E, 0x206, 0x406}
# MulRk and MulBlank, which end with the index of their last column.
CELL_RANGE_TYPES = {0xBD, 0xBE}
# Continue, DBCell, String and Row, whose number grows with the cell data.
CELL_SUPPORT_TYPES = {0x3C, 0xD7, 0x207, 0x208}

MAX_CELL_COUNT = 1_000_000
MAX_METADATA_RECORD_COUNT = 50_000


def read_workbook_stream(content: bytes) -> bytes:
    """olefile reads the container, since xlrd's own reader does not terminate on a cyclic sector chain."""
    [fat_sector_count] = unpack_from("<I", content, FAT_SECTOR_COUNT_OFFSET)
    if fat_sector_count > len(content) // BYTES_PER_FAT_SECTOR + 2:
        raise UnreadableFileError("file declares more sectors than it has.")
    with olefile.OleFileIO(io.BytesIO(content), raise_defects=olefile.DEFECT_INCORRECT) as container:
        stream: bytes = container.openstream("Workbook" if container.exists("Workbook") else "Book").read()
    validate_record_counts(stream)
    validate_sheet_offsets(stream)
    return stream


def read_records(stream: bytes) -> Iterator[tuple[int, int, bytes]]:
    """Yield the offset, type and data of each record."""
    offset = 0
    while offset + 4 <= len(stream):
        record_type, size = unpack_from("<HH", stream, offset)
        yield offset, record_type, stream[offset + 4 : offset + 4 + size]
        offset += 4 + size


def validate_record_counts(stream: bytes) -> None:
    """Rows, shared strings and the gaps that xlrd fills before a cell all count as cells."""
    cell_count = metadata_count = 0
    row_lengths: list[int] = []
    for _, record_type, data in read_records(stream):
        if record_type in SINGLE_CELL_TYPES or record_type in CELL_RANGE_TYPES:
            row, first_column = unpack_from("<HH", data)
            [last_column] = unpack_from("<H", data, -2) if record_type in CELL_RANGE_TYPES else [first_column]
            cell_count += extend_rows(row_lengths, row)
            cell_count += max(1, last_column + 1 - min(first_column, row_lengths[row]))
            row_lengths[row] = max(row_lengths[row], last_column + 1)
        elif record_type in CELL_SUPPORT_TYPES:
            cell_count += 1
        else:
            metadata_count += 1
            if record_type == BOF:
                row_lengths = []
            elif record_type == SHARED_STRINGS:
                cell_count += unpack_from("<I", data, 4)[0]
            elif record_type == MERGED_CELLS:
                last_rows = [unpack_from("<H", data, offset)[0] for offset in range(4, len(data), 8)]
                cell_count += len(last_rows) + extend_rows(row_lengths, max(last_rows, default=0))
        if cell_count > MAX_CELL_COUNT:
            raise FileTooLargeError(f"file has more than {MAX_CELL_COUNT} cells and shared strings.")
        if metadata_count > MAX_METADATA_RECORD_COUNT:
            raise FileTooLargeError(f"file has more than {MAX_METADATA_RECORD_COUNT} metadata records.")


def extend_rows(row_lengths: list[int], row_index: int) -> int:
    """Make `row_index` valid in `row_lengths`, and return the number of rows added."""
    added_count = max(0, row_index + 1 - len(row_lengths))
    row_lengths += [0] * added_count
    return added_count


def validate_sheet_offsets(stream: bytes) -> None:
    """Each sheet must have a substream of its own, or xlrd would parse records more often than counted."""
    sheet_offsets, substream_offsets, depth = [], set(), 0
    for offset, record_type, data in read_records(stream):
        if record_type == BOUND_SHEET:
            sheet_offsets.append(unpack_from("<I", data)[0])
        elif record_type == BOF:
            if depth == 0:
                substream_offsets.add(offset)
            depth += 1
        elif record_type == EOF:
            depth = max(0, depth - 1)
    if len(sheet_offsets) > MAX_SHEET_COUNT:
        raise FileTooLargeError(f"file has more than {MAX_SHEET_COUNT} sheets.")
    if len(substream_offsets.intersection(sheet_offsets)) < len(sheet_offsets):
        raise UnreadableFileError("file has a sheet without a substream of its own.")
