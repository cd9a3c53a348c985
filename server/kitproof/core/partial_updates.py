from typing import Any


def drop_omitted_values(**values: Any) -> dict[str, Any]:
    """Return the `values` that are not None. Use it only for fields that cannot be set to null."""
    return {name: value for name, value in values.items() if value is not None}
