import csv
import io
import re
from collections.abc import Iterator
from functools import partial
from itertools import islice

from bs4.dammit import UnicodeDammit

from kitproof.imports.sheets import MAX_COLUMN_COUNT, Sheet, Spreadsheet, UnreadableFileError

DEFAULT_ENCODING = "windows-1252"
ENCODINGS = [
    *(f"windows-{code_page}" for code_page in range(1250, 1259)),
    *(f"iso-8859-{part}" for part in (1, 2, 15)),
    *("macintosh", "cp850", "gb18030", "shift_jis", "utf-8", "utf-16"),
]
DELIMITERS = ",;\t"
# Exports write ="007" or '007 to keep leading zeros, and '=x to stop a formula.
TEXT_MARKER_PATTERN = re.compile(r"""^="(.*)"$|^'([-=+@].*|\d+)$""", re.DOTALL)


class UnbalancedQuotesError(UnreadableFileError):
    def __init__(self, message: str) -> None:
        super().__init__(message, "import_quotes_unbalanced")


def read_csv_file(content: bytes, encoding: str) -> Spreadsheet:
    """Return one candidate sheet for each delimiter. The header row decides between them.

    `encoding` applies to `content` that has no byte order mark and is not UTF-8.
    """
    decoded = UnicodeDammit(content, user_encodings=["utf-8", encoding])
    text = decoded.unicode_markup or ""
    if "\0" in text:
        raise UnreadableFileError("file is neither a workbook nor text.")
    is_unicode = decoded.original_encoding in ("utf-8", decoded.detector.sniffed_encoding)
    is_guessed = not is_unicode and decoded.original_encoding != decoded.find_codec(encoding)
    if is_guessed or decoded.contains_replacement_characters:
        message = (
            f"The encoding of file is neither UTF-8 nor {encoding}. Set encoding to the one that it has."
        )
        raise UnreadableFileError(message, "import_encoding_invalid")
    sheets = [Sheet(None, partial(read_csv_rows, text, delimiter)) for delimiter in DELIMITERS]
    return Spreadsheet(sheets, assumed_encoding=None if is_unicode else encoding)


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
