"""Opens an .xlsx archive within limits. openpyxl parses XML with defusedxml when that is installed."""

import io
import re
from itertools import islice
from typing import IO, Any
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.styles.stylesheet import apply_stylesheet

from kitproof.core.limits import MEGABYTE
from kitproof.imports.sheets import (
    MAX_SHEET_COUNT,
    FileTooLargeError,
    UnreadableFileError,
    UnsupportedFormatError,
)

MAX_PART_COUNT = 10_000
MAX_EXPANDED_BYTES = 60 * MEGABYTE
# Spreadsheet XML compresses about 10 to 1.
MAX_COMPRESSION_RATIO = 100
# Parsing time and memory follow the number of XML elements. 20,000 rows of 40 cells have 1.6 million.
MAX_ELEMENT_COUNT = 2_000_000
# A spreadsheet program writes about one element for each byte of the file.
MAX_ELEMENTS_PER_BYTE = 4
# Matches the start of any element that is not cell data, such as a style. Each costs openpyxl far more
# time and memory than a cell.
METADATA_ELEMENT_PATTERN = re.compile(rb"<(?!/|(?:\w+:)?(?:row|c|v|f|is|si|t)[\s/>])")
MAX_METADATA_ELEMENT_COUNT = 200_000
UNSUPPORTED_FORMATS_BY_PART = {
    "content.xml": ".ods",
    "Index/Document.iwa": ".numbers",
    "Index.zip": ".numbers",
}


class LimitedArchive(ZipFile):
    """Counts the metadata elements of each part that is opened. Pivot caches and drawings never are."""

    def __init__(self, content: bytes) -> None:
        super().__init__(io.BytesIO(content))
        self.element_counts_by_part: dict[str, int] = {}

    def open(self, name: Any, *args: Any, **kwargs: Any) -> IO[bytes]:
        if name not in self.element_counts_by_part:
            with super().open(name) as part:
                self.element_counts_by_part[name] = count_metadata_elements(part.read(MAX_EXPANDED_BYTES))
        if sum(self.element_counts_by_part.values()) > MAX_METADATA_ELEMENT_COUNT:
            raise FileTooLargeError(f"file has more than {MAX_METADATA_ELEMENT_COUNT} metadata elements.")
        return super().open(name, *args, **kwargs)


def count_metadata_elements(xml: bytes) -> int:
    """Stop counting just above the limit."""
    return sum(1 for _ in islice(METADATA_ELEMENT_PATTERN.finditer(xml), MAX_METADATA_ELEMENT_COUNT + 1))


def load_visible_worksheets(content: bytes) -> list[Any]:
    """Run only the steps of `load_workbook` that cells need, and validate the sheet list between them."""
    with ZipFile(io.BytesIO(content)) as archive:
        validate_format(archive)
        validate_expanded_size(archive, len(content))
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    reader.archive = LimitedArchive(content)
    reader.read_manifest()
    reader.read_workbook()
    sheet_entries = list(reader.parser.find_sheets())
    validate_sheet_parts([relationship.target for _, relationship in sheet_entries])
    reader.parser.sheets = [
        sheet
        for sheet, relationship in sheet_entries
        if sheet.state == "visible" and "chartsheet" not in relationship.Type
    ]
    reader.read_strings()
    apply_stylesheet(reader.archive, reader.wb)
    reader.read_worksheets()
    return reader.wb.worksheets


def validate_format(archive: ZipFile) -> None:
    for name in archive.namelist():
        if name in UNSUPPORTED_FORMATS_BY_PART:
            raise UnsupportedFormatError(UNSUPPORTED_FORMATS_BY_PART[name])


def validate_expanded_size(archive: ZipFile, file_size: int) -> None:
    max_bytes = min(MAX_EXPANDED_BYTES, MEGABYTE + MAX_COMPRESSION_RATIO * file_size)
    max_element_count = min(MAX_ELEMENT_COUNT, MAX_ELEMENTS_PER_BYTE * file_size)
    entries = archive.infolist()
    if len(entries) > MAX_PART_COUNT:
        raise FileTooLargeError(f"file has more than {MAX_PART_COUNT} parts.")
    if sum(entry.file_size for entry in entries) > max_bytes:
        raise FileTooLargeError(f"file expands to more than {max_bytes} bytes.")
    # A bounded read decompresses no more than the declared size, and a false size fails its CRC.
    parts = (archive.open(entry).read(entry.file_size + 1) for entry in entries)
    if sum(xml.count(b"<") - xml.count(b"</") for xml in parts) > max_element_count:
        raise FileTooLargeError(f"file has more than {max_element_count} XML elements.")


def validate_sheet_parts(part_names: list[str]) -> None:
    if len(part_names) > MAX_SHEET_COUNT:
        raise FileTooLargeError(f"file has more than {MAX_SHEET_COUNT} sheets.")
    # The size limits count a part once, but openpyxl would parse it for each sheet that names it.
    if len(set(part_names)) < len(part_names):
        raise UnreadableFileError("file has several sheets that name the same part.")
