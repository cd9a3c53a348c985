"""What the CSV and workbook readers have in common."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass

from kitproof.core.errors import TooLargeError, UnprocessableError
from kitproof.core.limits import MEGABYTE

MAX_FILE_BYTES = 10 * MEGABYTE
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    name: str | None
    # Yields each row that is not empty with its number, counted from 1 as a spreadsheet does.
    # The argument is the last row number to read, or None for every row.
    read_rows: Callable[[int | None], Iterator[tuple[int, list[str]]]]


class FileTooLargeError(TooLargeError):
    def __init__(self, message: str) -> None:
        super().__init__("import_file_too_large", message)


class UnreadableFileError(UnprocessableError):
    def __init__(self, message: str, code: str = "import_file_unreadable") -> None:
        super().__init__(code, message, field_name="file")
