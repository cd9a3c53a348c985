from collections.abc import Callable, Sequence
from dataclasses import KW_ONLY, dataclass


@dataclass(frozen=True, eq=False)
class Field:
    """A value that an importer reads from a column. `headers.HeaderMatcher` finds the column."""

    name: str
    # In order of preference, for a file that has several of them.
    headers: tuple[str, ...]
    _: KW_ONLY
    # A header that contains every word of one of these also matches, unless it has an excluded word.
    keywords: tuple[str, ...] = ()
    excluded_words: tuple[str, ...] = ()
    # Its cells take part in choosing the file's date order.
    is_date: bool = False
    # It takes any number of columns.
    is_repeatable: bool = False
    # For a field named `<kind>:<id>`, the name of the record with that id.
    label: str = ""
    # For headers that cannot be listed, such as dates: takes every header and returns column indexes.
    find_columns: Callable[[Sequence[str]], list[int]] | None = None


# The app adds a column with this header to a file of invalid rows.
IGNORED = Field("ignored", ("Import problem",), is_repeatable=True)
