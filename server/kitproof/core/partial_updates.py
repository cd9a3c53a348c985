from collections.abc import Mapping
from typing import Any

import orjson

from kitproof.core.errors import ConflictError
from kitproof.core.json_codec import encode_json
from kitproof.core.naming import convert_to_camel_case

# JSON lists by their camelCase field names.
ExpectedLists = Mapping[str, list[Any]]


def drop_omitted_values(**values: Any) -> dict[str, Any]:
    """Return the `values` that are not None. Use it only for fields that cannot be set to null."""
    return {name: value for name, value in values.items() if value is not None}


def check_expected_lists(expected_lists: ExpectedLists | None, **stored_lists: list[Any]) -> None:
    """Call under the write lock, so that a replaced list overwrites no edit that its client has not seen."""
    stored_lists_by_name = {convert_to_camel_case(name): items for name, items in stored_lists.items()}
    for name, expected_items in (expected_lists or {}).items():
        if orjson.loads(encode_json(stored_lists_by_name.get(name))) != expected_items:
            raise ConflictError("list_stale", f"The stored {name} differs from expectedLists.{name}.")
