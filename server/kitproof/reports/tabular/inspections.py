from django.db.models import F, Q, QuerySet
from django.db.models.functions import Least

from kitproof.assets.formatting import describe_asset
from kitproof.core.models import RecordFlag
from kitproof.documents.formatting import describe_choices, join_lines
from kitproof.inspections.models import (
    HAS_FAILED_ITEMS,
    IS_BLOCKING,
    Inspection,
)
from kitproof.reports.formatting import (
    HAS_INSPECTED_NOTHING,
    describe_event,
    describe_final_score,
    describe_inspection_result,
)
from kitproof.reports.namesakes import describe_user
from kitproof.reports.past_values import hide_later_value, load_past_instances
from kitproof.reports.pdf.tables import Column
from kitproof.reports.pdf.text import AlertText
from kitproof.reports.period_records import select_inspections
from kitproof.reports.tabular import columns
from kitproof.reports.tabular.base import PdfRow, QueryReport

CORRECTED_STARTED_AT = Least("checked_at", F("checked_at") - (F("submitted_at") - F("started_at")))
IS_UNACCEPTED = Q(flags__contains=[RecordFlag.CRITICAL_ITEMS_SKIPPED]) & (
    Q(past_reviewed_at=None) | Q(past_is_rejected=True)
)
IS_NOT_INSPECTED = HAS_INSPECTED_NOTHING | IS_UNACCEPTED
# `NEEDS_REVIEW` at the end of the period.
NEEDED_REVIEW = (IS_BLOCKING & Q(past_reviewed_at=None)) | ~Q(flags__contained_by=F("past_reviewed_flags"))


class InspectionReport(QueryReport):
    report_type = "inspections"
    title = "Inspections report"
    ordering = ("checked_at", "id")
    data_columns = {
        "checked_at": columns.build_time_column("checked_at"),
        **columns.ASSET_COLUMNS,
        "user": "author__name",
        "result": "result",
        "verified": "location_verified",
        "location_reason": "location_reason",
        "failed_items": columns.build_list_column("failed_item_labels"),
        "condition_score": columns.build_score_column("ai_condition__score"),
        "ai_score": columns.build_score_column("ai_condition__aiScore"),
        "template": "template__name",
        "template_version": "template_version",
        "reviewed_by": hide_later_value("reviewed_at", "reviewed_by__name"),
        **columns.RECORD_COLUMNS,
        "started_at": columns.build_time_column(CORRECTED_STARTED_AT),
        "inspected_item_count": "assessed_item_count",
        "rejected": "past_is_rejected",
        "user_id": "author_id",
    }
    pdf_columns = [
        Column("Started", 12),
        Column("Submitted", 12),
        Column("Asset", 17),
        Column("Site", 10),
        Column("Checked by", 11),
        Column("Result", 9),
        Column("Location", 8),
        Column("Condition", 9),
        Column("Failed items and notes", 25),
    ]
    summary_filters = {
        "Checks": Q(),
        "Passed": ~(IS_BLOCKING | HAS_FAILED_ITEMS | IS_NOT_INSPECTED),
        AlertText("Failed"): IS_BLOCKING,
        "Location verified": Q(location_verified=True),
        AlertText("Passed with failed items"): HAS_FAILED_ITEMS & ~(IS_BLOCKING | IS_NOT_INSPECTED),
        AlertText("Not inspected"): IS_NOT_INSPECTED & ~IS_BLOCKING,
        AlertText("Awaiting review"): NEEDED_REVIEW,
    }

    def select_rows(self) -> QuerySet[Inspection]:
        return select_inspections(self.reader, self.scope)

    def list_pdf_rows(self) -> list[PdfRow]:
        inspections = load_past_instances(self.rows.select_related("asset", "site", "author", "reviewed_by"))
        return [(inspection, build_pdf_row(inspection)) for inspection in inspections]


def build_pdf_row(inspection: Inspection) -> list[str]:
    return [
        describe_event(inspection.corrected_started_at, inspection.site),
        describe_event(inspection.checked_at, inspection.site),
        describe_asset(inspection.asset),
        inspection.site.name,
        describe_user(inspection.author),
        describe_inspection_result(inspection),
        "Verified" if inspection.location_verified else AlertText("Not verified"),
        describe_final_score(inspection.ai_condition["score"]),
        build_notes(inspection),
    ]


def build_notes(inspection: Inspection) -> str:
    other_flags = [flag for flag in inspection.flags if flag != RecordFlag.LOCATION_UNVERIFIED]
    review = describe_event(inspection.reviewed_at, inspection.site, inspection.reviewed_by)
    return join_lines(
        *(f"Failed: {label}" for label in inspection.failed_item_labels),
        inspection.location_reason and f"Location: {inspection.location_reason}",
        describe_choices(other_flags),
        review and f"Reviewed {review}",
        "Awaiting review" if inspection.needs_review else "",
    )
