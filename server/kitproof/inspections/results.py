"""The result rule. The app has the same rule; both are tested against test/rule-cases.json."""

from dataclasses import dataclass
from typing import Any

from kitproof.checklists.models import ItemType
from kitproof.inspections.models import InspectionResult

NOT_APPLICABLE = "na"


@dataclass(frozen=True)
class AnsweredItem:
    item: dict[str, Any]
    answer: dict[str, Any]

    @property
    def is_not_applicable(self) -> bool:
        return bool(self.answer["value"] == NOT_APPLICABLE)

    @property
    def is_assessable(self) -> bool:
        return self.item["type"] in (ItemType.PASS_FAIL, ItemType.NUMBER)

    @property
    def is_assessed(self) -> bool:
        return self.is_assessable and not self.is_not_applicable

    @property
    def is_meter_reading(self) -> bool:
        # Items that were stored before version 1.2.0 lack the key.
        return self.is_assessed and self.item.get("isMeter", False)

    @property
    def is_failed(self) -> bool:
        if not self.is_assessed:
            return False
        value, minimum, maximum = self.answer["value"], self.item["min"], self.item["max"]
        if self.item["type"] == ItemType.PASS_FAIL:
            return bool(value == "fail")
        return (minimum is not None and value < minimum) or (maximum is not None and value > maximum)

    @property
    def fails_inspection(self) -> bool:
        return self.is_failed and (self.item["critical"] or self.item["type"] == ItemType.NUMBER)


def compute_result(answered_items: list[AnsweredItem]) -> InspectionResult:
    is_failed = any(answered_item.fails_inspection for answered_item in answered_items)
    return InspectionResult.FAIL if is_failed else InspectionResult.PASS


def is_nothing_inspected(answered_items: list[AnsweredItem]) -> bool:
    return are_all_not_applicable([answered for answered in answered_items if answered.is_assessable])


def are_critical_items_skipped(answered_items: list[AnsweredItem]) -> bool:
    return are_all_not_applicable([answered for answered in answered_items if answered.item["critical"]])


def are_all_not_applicable(answered_items: list[AnsweredItem]) -> bool:
    """Return False for an empty list."""
    return bool(answered_items) and all(answered.is_not_applicable for answered in answered_items)
