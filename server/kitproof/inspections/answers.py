"""Validation of an inspection's answers against the items of its template version."""

from typing import Any

from kitproof.checklists.models import ItemType
from kitproof.core.errors import RequestError
from kitproof.inspections.results import AnsweredItem

ERROR_DETAILS = {
    "answer_value_invalid": ("value", "is missing or does not match the item's type"),
    "answer_note_required": ("note", "is required for a failed item and for N/A on a critical item"),
    "answer_photo_required": ("photoKeys", "needs at least one key for a failed item or a photo item"),
}


def match_answers(items: list[dict[str, Any]], answers: list[dict[str, Any]]) -> list[AnsweredItem]:
    """Return the items with their answers in template order, or raise for the first invalid answer."""
    answer_indexes = {answer["itemId"]: index for index, answer in enumerate(answers)}
    if len(answers) != len(items) or answer_indexes.keys() != {item["id"] for item in items}:
        message = (
            f"answers must hold exactly one answer for each of the template version's {len(items)} items."
        )
        raise RequestError("answers_incomplete", message, field_name="answers")
    answered_items = [AnsweredItem(item, answers[answer_indexes[item["id"]]]) for item in items]
    for answered_item in answered_items:
        if code := find_answer_error(answered_item):
            key, requirement = ERROR_DETAILS[code]
            field_name = f"answers.{answer_indexes[answered_item.item['id']]}.{key}"
            raise RequestError(code, f"{field_name} {requirement}.", field_name=field_name)
    return answered_items


def find_answer_error(answered_item: AnsweredItem) -> str | None:
    item, answer = answered_item.item, answered_item.answer
    if answered_item.is_not_applicable:
        return "answer_note_required" if item["critical"] and not answer["note"] else None
    if not is_value_valid(item["type"], answer["value"]):
        return "answer_value_invalid"
    if answered_item.is_failed and not answer["note"]:
        return "answer_note_required"
    if (answered_item.is_failed or item["type"] == ItemType.PHOTO) and not answer["photoKeys"]:
        return "answer_photo_required"
    return None


def is_value_valid(item_type: str, value: Any) -> bool:
    match item_type:
        case ItemType.PASS_FAIL:
            return value in ("pass", "fail")
        case ItemType.NUMBER:
            return isinstance(value, int | float)
        case ItemType.TEXT:
            return isinstance(value, str) and value != ""
        case _:
            # A photo item cannot fail, so "fail" is refused rather than stored as a pass.
            return bool(value != "fail")
