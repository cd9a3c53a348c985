from functools import cache
from uuid import UUID

from django.db.models import QuerySet

from kitproof.checklists.formatting import describe_item
from kitproof.checklists.models import ItemType, TemplateVersion
from kitproof.documents.formatting import describe_choice, format_number
from kitproof.inspections.models import Inspection
from kitproof.inspections.results import AnsweredItem
from kitproof.reports.evidence.sections import RecordSection, list_closing_facts, prefetch_annotations
from kitproof.reports.evidence.timeline import TimelineEvent
from kitproof.reports.formatting import (
    describe_condition,
    describe_event,
    describe_inspection_result,
    describe_state,
)
from kitproof.reports.past_values import load_past_instances
from kitproof.reports.pdf.images import Figure
from kitproof.reports.pdf.text import AlertText

MISSING_VALUE = AlertText("Missing")


def find_template_version(template_id: UUID, version: int) -> TemplateVersion | None:
    return TemplateVersion.unscoped.filter(template_id=template_id, version=version).first()


def list_inspection_sections(inspections: QuerySet[Inspection]) -> list[RecordSection]:
    find_version = cache(find_template_version)
    rows = inspections.select_related("site", "author", "reviewed_by").prefetch_related(
        prefetch_annotations()
    )
    return [
        build_section(inspection, find_version(inspection.template_id, inspection.template_version))
        for inspection in load_past_instances(rows.order_by("checked_at", "id"))
    ]


def build_section(inspection: Inspection, template_version: TemplateVersion | None) -> RecordSection:
    """After tampering, the template version or an answer can be missing. The rest is still printed."""
    answers_by_item_id = {answer["itemId"]: answer for answer in inspection.answers}
    answer_rows, figures, failure_figures = [], [], []
    for number, item in enumerate(template_version.items if template_version else [], start=1):
        answer = answers_by_item_id.get(item["id"])
        if answer is None:
            answer_rows.append([str(number), describe_item(item), MISSING_VALUE, ""])
            continue
        answered_item = AnsweredItem(item, answer)
        answer_rows.append([str(number), describe_item(item), describe_answer(answered_item), answer["note"]])
        item_figures = [Figure(key, f"Item {number}") for key in answer["photoKeys"]]
        figures += item_figures
        if answered_item.is_failed:
            failure_figures += item_figures
    site, result = inspection.site, describe_inspection_result(inspection)
    review = describe_event(inspection.reviewed_at, site, inspection.reviewed_by)
    return RecordSection(
        rows=[inspection, *filter(None, [template_version]), *inspection.annotations.all()],
        heading=f"Check on {describe_event(inspection.checked_at, site, inspection.author)}",
        timeline_events=[TimelineEvent(inspection.checked_at, site, inspection.author, "Check", result)],
        facts=[
            ("Result", result),
            ("Started", describe_event(inspection.corrected_started_at, site)),
            (
                "Checklist",
                f"{template_version.name}, version {template_version.version}"
                if template_version
                else MISSING_VALUE,
            ),
            ("Location", describe_location(inspection)),
            ("Position", describe_position(inspection)),
            ("Reason given", inspection.location_reason),
            ("Condition", describe_condition(inspection.ai_condition)),
            ("Meter reading", describe_flagged_reading(inspection)),
            ("Reviewed", "Awaiting review" if inspection.needs_review else review),
            *list_closing_facts(inspection),
        ],
        answer_rows=answer_rows,
        figures=[*figures, *(Figure(key, "Condition") for key in inspection.photo_keys)],
        priority_figures=failure_figures,
    )


def describe_answer(answered_item: AnsweredItem) -> str:
    item, value = answered_item.item, answered_item.answer["value"]
    if answered_item.is_not_applicable:
        return describe_choice(value)
    match item["type"]:
        case ItemType.PASS_FAIL:
            return describe_state(value)
        case ItemType.NUMBER:
            reading = format_number(value, item["unit"])
            return AlertText(f"{reading}, out of range") if answered_item.is_failed else reading
        case ItemType.PHOTO:
            return "Photo taken"
        case _:
            return str(value)


def describe_flagged_reading(inspection: Inspection) -> str:
    if inspection.reading_acceptance:
        return f"Accepted as a {inspection.reading_acceptance}"
    is_flagged = inspection.meter_reading is not None and not inspection.is_reading_accepted
    return AlertText("Not accepted") if is_flagged else ""


def describe_location(inspection: Inspection) -> str:
    site_name = inspection.site.name
    return (
        f"Verified at {site_name}"
        if inspection.location_verified
        else AlertText(f"Not verified at {site_name}")
    )


def describe_position(inspection: Inspection) -> str:
    details = []
    if inspection.lat is not None and inspection.lng is not None:
        details.append(f"{inspection.lat:.5f}, {inspection.lng:.5f}")
    if inspection.distance_m is not None:
        details.append(f"{inspection.distance_m:,.0f} m from the site's centre")
    if inspection.accuracy_m is not None:
        details.append(f"accurate to {format_number(round(inspection.accuracy_m), 'm')}")
    return " · ".join(details)
