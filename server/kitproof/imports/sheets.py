"""What the CSV and workbook readers have in common."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from kitproof.core.errors import RequestError, TooLargeError, UnprocessableError
from kitproof.core.limits import MEGABYTE

MAX_FILE_BYTES = 10 * MEGABYTE
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
MAX_SHEET_COUNT = 500


@dataclass(frozen=True)
class Sheet:
    # None for a CSV file.
    name: str | None
    # Yields each row that is not empty with its number, counted from 1 as a spreadsheet does.
    # The argument is the last row number to read, or None for every row.
    read_rows: Callable[[int | None], Iterator[tuple[int, list[str]]]]


@dataclass(frozen=True)
class Spreadsheet:
    sheets: list[Sheet]
    # None unless the file is text that has no byte order mark and is not UTF-8.
    assumed_encoding: str | None = None


class FileTooLargeError(TooLargeError):
    def __init__(self, message: str) -> None:
        super().__init__("import_file_too_large", message)


class UnreadableFileError(UnprocessableError):
    def __init__(self, message: str, code: str = "import_file_unreadable") -> None:
        super().__init__(code, message, field_name="file")


class UnsupportedFormatError(UnreadableFileError):
    def __init__(self, extension: str) -> None:
        super().__init__(
            f"file has the format {extension}. Save it as .xlsx or CSV.", "import_format_unsupported"
        )


@contextmanager
def convert_parser_errors() -> Iterator[None]:
    """The workbook libraries have no common exception type for a damaged file."""
    try:
        yield
    except RequestError:
        raise
    except Exception as error:
        raise UnreadableFileError(f"file is not a valid workbook: {type(error).__name__}.") from error
