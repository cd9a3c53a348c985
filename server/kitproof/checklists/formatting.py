from typing import Any

from kitproof.documents.formatting import format_number


def describe_limits(item: dict[str, Any]) -> str:
    minimum, maximum, unit = item["min"], item["max"], item["unit"]
    if minimum is None:
        return "" if maximum is None else f"at most {format_number(maximum, unit)}"
    if maximum is None:
        return f"at least {format_number(minimum, unit)}"
    return f"{format_number(minimum)} to {format_number(maximum, unit)}"


def describe_item(item: dict[str, Any]) -> str:
    """Return text such as "Tyre pressure (critical, 6 to 8 bar)"."""
    properties = ["critical" if item["critical"] else "", "meter" if item.get("isMeter") else ""]
    rules = ", ".join(filter(None, [*properties, describe_limits(item)]))
    return f"{item['label']} ({rules})" if rules else str(item["label"])


def describe_item_with_guidance(item: dict[str, Any]) -> str:
    guidance = item.get("guidance")
    return f"{describe_item(item)}, with the guidance “{guidance}”" if guidance else describe_item(item)
