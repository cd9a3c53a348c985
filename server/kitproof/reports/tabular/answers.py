from collections.abc import Collection, Iterator, Mapping
from functools import cache
from typing import Any

from django.db.models import Q, QuerySet

from kitproof.assets.formatting import describe_asset
from kitproof.checklists.formatting import describe_item
from kitproof.checklists.models import ITEM_DEFAULTS, ItemType, TemplateVersion
from kitproof.inspections.models import HAS_FAILED_ITEMS, Inspection
from kitproof.inspections.results import AnsweredItem
from kitproof.reports.evidence.inspections import MISSING_VALUE, describe_answer, find_template_version
from kitproof.reports.formatting import describe_event
from kitproof.reports.namesakes import describe_user
from kitproof.reports.pdf.tables import Column
from kitproof.reports.pdf.text import AlertText
from kitproof.reports.period_records import count_answers, select_inspections
from kitproof.reports.tabular import columns
from kitproof.reports.tabular.base import PdfRow, Report
from kitproof.reports.tabular.columns import Cell
from kitproof.verification.records import Mismatch

INSPECTION_COLUMNS = {
    "checked_at": columns.build_time_column("checked_at"),
    **columns.ASSET_COLUMNS,
    "user": "author__name",
    "user_id": "author_id",
    "template": "template__name",
    "template_version": "template_version",
}
ANSWER_HEADERS = [
    *("item_number", "question", "type", "critical", "answer", "reading", "unit", "min", "max", "failed"),
    *("note", "photo_count", "item_id"),
]
# After tampering, the item of an answer can be missing.
MISSING_ITEM = ITEM_DEFAULTS | {"label": MISSING_VALUE, "type": ItemType.TEXT, "critical": False}
INSPECTIONS_PER_FETCH = 200


class AnswerReport(Report):
    """`rows` are inspections, and the report has a row for each of their answers."""

    report_type = "answers"
    title = "Answers report"
    ordering = ("checked_at", "id")
    pdf_columns = [
        Column("Checked", 12),
        Column("Asset", 20),
        Column("Checked by", 12),
        Column("Question", 32),
        Column("Answer", 11),
        Column("Note", 18),
    ]
    summary_filters = {"Checks": Q(), AlertText("Checks with a failed item"): HAS_FAILED_ITEMS}
    pdf_note = "Each question is worded as it was when the check was made."

    def select_rows(self) -> QuerySet[Inspection]:
        return select_inspections(self.reader, self.scope)

    def count_rows(self, limit: int | None = None) -> int:
        return count_answers(self.rows, max_inspection_count=limit)

    def compute_summary(self) -> dict[str, int]:
        return {"Answers": self.count_rows()} | super().compute_summary()

    def list_headers(self) -> list[str]:
        return [*INSPECTION_COLUMNS, *ANSWER_HEADERS, "time_zone", "inspection_id"]

    def generate_rows(self) -> Iterator[list[Cell]]:
        find_version = cache(find_template_version)
        sources = ["id", "site__time_zone", "template_id", "template_version", "answers"]
        selection = columns.select_columns(self.rows, [*sources, *INSPECTION_COLUMNS.values()])
        for values in selection.iterator(INSPECTIONS_PER_FETCH):
            inspection_id, time_zone, template_id, version, answers, *inspection_cells = values
            answered_items = match_items(answers, find_version(template_id, version))
            for number, answered_item in enumerate(answered_items, start=1):
                yield [
                    *inspection_cells,
                    number,
                    *build_answer_cells(answered_item),
                    time_zone,
                    inspection_id,
                ]

    def list_pdf_rows(self) -> list[PdfRow]:
        find_version = cache(find_template_version)
        return [
            (inspection, build_pdf_row(inspection, answered_item))
            for inspection in self.rows.select_related("asset", "site", "author")
            for answered_item in match_items(
                inspection.answers, find_version(inspection.template_id, inspection.template_version)
            )
        ]

    def verify_rows(self, rows: Collection[Inspection]) -> Mapping[Inspection, list[Mismatch]]:
        """The questions come from each inspection's template version, so that is verified too."""
        find_version = cache(find_template_version)
        versions = {row: find_version(row.template_id, row.template_version) for row in rows}
        mismatches = super().verify_rows({*rows, *filter(None, versions.values())})
        return {row: mismatches[row] + mismatches.get(versions[row], []) for row in rows}


def match_items(answers: list[dict[str, Any]], version: TemplateVersion | None) -> list[AnsweredItem]:
    """`answers` are stored in the order of the items."""
    items_by_id = {item["id"]: item for item in version.items} if version else {}
    return [AnsweredItem(items_by_id.get(answer["itemId"], MISSING_ITEM), answer) for answer in answers]


def build_answer_cells(answered_item: AnsweredItem) -> list[Cell]:
    """A number goes in `reading` instead of `answer`, so that each column has one type."""
    item, answer = answered_item.item, answered_item.answer
    is_reading = item["type"] == ItemType.NUMBER and not answered_item.is_not_applicable
    return [
        item["label"],
        item["type"],
        item["critical"],
        None if is_reading else answer["value"],
        answer["value"] if is_reading else None,
        item.get("unit"),
        item.get("min"),
        item.get("max"),
        answered_item.is_failed,
        answer["note"],
        len(answer["photoKeys"]),
        answer["itemId"],
    ]


def build_pdf_row(inspection: Inspection, answered_item: AnsweredItem) -> list[str]:
    return [
        describe_event(inspection.checked_at, inspection.site),
        describe_asset(inspection.asset),
        describe_user(inspection.author),
        describe_item(answered_item.item),
        describe_answer(answered_item),
        answered_item.answer["note"],
    ]
