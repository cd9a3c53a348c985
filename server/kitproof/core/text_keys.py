"""Natural order and search. The app has the same rules; both are tested against test/rule-cases.json.

The rules are SQL functions, created by the migration `0003_text_keys`, so that indexes can use them.
"""

from django.db.models import Expression, Func, TextField, Value
from django.db.models.functions import Collate, Concat

# Sorts before every character of a key, so the second key only breaks ties of the first.
KEY_SEPARATOR = "\x01"


def build_search_text(source: str | Expression) -> Func:
    """Return `source`, a field name or an expression, without letter case, accents and punctuation."""
    return Func(source, function="build_search_text", output_field=TextField())


def split_search_words(text: str) -> list[Func]:
    """Return the expressions to look for, with `contains`, in a result of `build_search_text`."""
    return [build_search_text(Value(word)) for word in dict.fromkeys(text.split())]


def build_sort_key(field_name: str) -> Collate:
    """Return the key of natural order, in which "Ladder 2" precedes "Ladder 10" and "Ł" is "L"."""
    return Collate(Func(field_name, function="build_sort_key", output_field=TextField()), "C")


def join_texts(separator: str, *sources: str | Expression) -> Concat:
    """Like CONCAT_WS, which a generated column cannot use because it is not immutable."""
    parts = [part for source in sources for part in (Value(separator), source)]
    return Concat(*parts[1:], output_field=TextField())
