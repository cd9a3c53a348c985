import csv
import io
import re
from collections.abc import Iterator
from functools import partial
from itertools import islice

from charset_normalizer import from_bytes

from kitproof.imports.sheets import MAX_COLUMN_COUNT, Sheet, UnreadableFileError

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t"
# Exports write ="007" or '007 to keep leading zeros, and '=x to stop a formula.
TEXT_MARKER_PATTERN = re.compile(r"""^="(.*)"$|^'([-=+@].*|\d+)$""", re.DOTALL)


class UnbalancedQuotesError(UnreadableFileError):
    def __init__(self, message: str) -> None:
        super().__init__(message, "import_quotes_unbalanced")


def read_csv_sheets(content: bytes) -> list[Sheet]:
    """Return one candidate sheet for each delimiter. The header row decides between them."""
    text = decode_text(content)
    return [Sheet(None, partial(read_csv_rows, text, delimiter)) for delimiter in DELIMITERS]


def decode_text(content: bytes) -> str:
    # The default threshold rejects short files that are mostly codes and symbols.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=1.0)
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or "\0" in str(match):
        raise UnreadableFileError("file is neither an .xlsx workbook nor UTF-8, UTF-16 or Windows-1252 text.")
    return str(match)


def read_csv_rows(text: str, delimiter: str, last_row_number: int | None) -> Iterator[tuple[int, list[str]]]:
    # Without `strict`, an unclosed quote would silently merge every later row into one cell.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(islice(reader, last_row_number), start=1):
            if cells and "".join(cells).strip():
                yield row_number, [remove_text_marker(cell.strip()) for cell in cells[:MAX_COLUMN_COUNT]]
    except csv.Error as error:
        raise UnbalancedQuotesError(f"Row {row_number + 1} of file is not valid CSV: {error}.") from error


def remove_text_marker(cell: str) -> str:
    return TEXT_MARKER_PATTERN.sub(r"\1\2", cell) if cell.startswith(("=", "'")) else cell
