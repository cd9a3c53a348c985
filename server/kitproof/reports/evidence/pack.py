"""The PDF of one asset's history."""

from typing import Any, NamedTuple

from django.db.models import Q, QuerySet
from reportlab.platypus import Flowable, KeepTogether

from kitproof.accounts.models import User
from kitproof.analytics.scope import Scope
from kitproof.assets.formatting import describe_asset
from kitproof.assets.models import Asset
from kitproof.core.errors import UnprocessableError
from kitproof.inspections.models import IS_BLOCKING
from kitproof.loans.models import Loan
from kitproof.reports.evidence.asset_state import PrintedAssetState, load_printed_asset_state
from kitproof.reports.evidence.certificates import (
    list_certificate_sections,
    list_qualification_sections,
    select_certificates,
)
from kitproof.reports.evidence.inspections import list_inspection_sections
from kitproof.reports.evidence.issues import list_issue_sections
from kitproof.reports.evidence.loans import list_loan_sections
from kitproof.reports.evidence.sections import RecordSection, verify_sections
from kitproof.reports.evidence.timeline import build_timeline
from kitproof.reports.formatting import describe_event, describe_final_score, describe_state
from kitproof.reports.mismatches import describe_mismatches
from kitproof.reports.pdf.attachments import AttachmentSet
from kitproof.reports.pdf.document import Cover, render_document
from kitproof.reports.pdf.images import Figure, ImageSet
from kitproof.reports.pdf.tables import build_fact_table, build_summary_tiles, build_warning_box
from kitproof.reports.pdf.text import SECTION_STYLE, AlertText, build_paragraph
from kitproof.reports.period_records import count_answers, select_inspections, select_issues, select_loans
from kitproof.reports.periods import Period
from kitproof.reports.services import audit_export
from kitproof.verification.printed_records import verify_absent_records
from kitproof.verification.records import Mismatch

MAX_RECORD_COUNT = 1500
MAX_ANSWER_COUNT = 20_000
IMAGE_COLUMN_COUNT = 4


class AssetHistory(NamedTuple):
    """The rows have the annotations of `annotate_past_values`."""

    inspections: QuerySet[Any]
    issues: QuerySet[Any]
    loans: QuerySet[Any]


def export_evidence_pack(*, actor: User, asset: Asset, period: Period) -> bytes:
    scope = Scope(actor.organisation_id, period.start_date, period.end_date)
    history = select_history(actor, asset, scope)
    validate_size(history)
    inspection_sections = verify_sections(
        actor.organisation_id, list_inspection_sections(history.inspections)
    )
    loan_sections = verify_sections(actor.organisation_id, list_loan_sections(history.loans, actor))
    issue_sections = verify_sections(actor.organisation_id, list_issue_sections(history.issues))
    certificate_sections = verify_sections(
        actor.organisation_id, list_certificate_sections(select_certificates(asset, scope), period)
    )
    qualification_sections = verify_sections(
        actor.organisation_id, list_qualification_sections(asset, history.loans, period)
    )
    # Issues are last, so that each follows the check or return that opened it in the timeline.
    sections = [
        *certificate_sections,
        *qualification_sections,
        *inspection_sections,
        *loan_sections,
        *issue_sections,
    ]
    reference_figures = [Figure(key, "Reference photo") for key in asset.photo_keys[:IMAGE_COLUMN_COUNT]]
    priority_figures = [figure for section in sections for figure in section.priority_figures]
    all_figures = [figure for section in sections for figure in section.figures]
    images = ImageSet(
        actor, [*reference_figures, *priority_figures, *all_figures], column_count=IMAGE_COLUMN_COUNT
    )
    attachments = AttachmentSet(actor, [figure for section in sections for figure in section.attachments])
    asset_state = load_printed_asset_state(asset)

    content = [
        *build_asset_facts(asset, asset_state),
        *images.build_grid(reference_figures),
        *build_summary(history, images),
        *build_timeline(event for section in sections for event in section.timeline_events),
        *(build_chapter("Certificates", certificate_sections, images) if certificate_sections else []),
        *build_chapter("Issues", issue_sections, images),
        *build_chapter("Checks", inspection_sections, images),
        *build_chapter("Loans", loan_sections, images),
        *(build_chapter("Qualifications", qualification_sections, images) if qualification_sections else []),
        *attachments.build_appendix(),
    ]
    cover = Cover(
        title=f"Evidence pack: {describe_asset(asset)}",
        author=actor,
        site_name=asset.site.name,
        time_zone=asset.site.time_zone,
        period=period,
        mismatches=[
            *asset_state.mismatches,
            *(mismatch for section in sections for mismatch in section.mismatches),
            *images.mismatches_by_key.values(),
            *attachments.mismatches,
            *find_absent_records(asset, scope, history),
        ],
    )
    audit_export(actor=actor, row=asset, values=period.audit_values)
    return render_document(cover, content)


def select_history(reader: User, asset: Asset, scope: Scope) -> AssetHistory:
    return AssetHistory(
        select_inspections(reader, scope).filter(asset=asset),
        select_issues(reader, scope).filter(asset=asset),
        select_loans(reader, scope).filter(asset=asset),
    )


def find_absent_records(asset: Asset, scope: Scope, history: AssetHistory) -> list[Mismatch]:
    period_filter = scope.build_period_filter("at")
    # A loan that was open in the period may have been entered before it. The asset's state covers issues.
    mismatches = verify_absent_records(asset.organisation_id, Q(asset_id=asset.id), Loan.unscoped.all())
    for rows in history:
        mismatches += verify_absent_records(asset.organisation_id, period_filter & Q(asset_id=asset.id), rows)
    return mismatches


def validate_size(history: AssetHistory) -> None:
    if (
        sum(records.count() for records in history) > MAX_RECORD_COUNT
        or count_answers(history.inspections) > MAX_ANSWER_COUNT
    ):
        message = (
            f"An evidence pack holds at most {MAX_RECORD_COUNT} records and {MAX_ANSWER_COUNT} answers. "
            "Request a shorter period."
        )
        raise UnprocessableError("evidence_pack_too_large", message)


def build_asset_facts(asset: Asset, state: PrintedAssetState) -> list[Flowable]:
    facts = [
        ("Asset", describe_asset(asset)),
        ("Serial number", asset.serial),
        ("Category", asset.category.name if asset.category else ""),
        ("Make and model", f"{asset.make} {asset.model}".strip()),
        ("Readiness", state.readiness),
        ("Restrictions", state.restrictions),
        ("Status", describe_state(asset.current_status.status)),
        ("Condition", describe_final_score(asset.condition_score) if asset.condition_score else ""),
        ("Checklist", state.schedules),
        ("Last check", describe_event(asset.last_check_at, asset.site) or "Never checked"),
        ("Next check due", state.next_due_time),
    ]
    return [
        build_paragraph("The equipment today", SECTION_STYLE),
        *build_warning_box(describe_mismatches(state.mismatches)),
        build_fact_table(facts),
    ]


def build_summary(history: AssetHistory, images: ImageSet) -> list[Flowable]:
    counts = {
        "Checks": history.inspections.count(),
        AlertText("Failed checks"): history.inspections.filter(IS_BLOCKING).count(),
        "Issues": history.issues.count(),
        AlertText("Unresolved issues"): history.issues.filter(past_resolved_at=None).count(),
        "Loans": history.loans.count(),
    }
    summary = [
        build_paragraph("Summary of the period", SECTION_STYLE),
        build_summary_tiles(counts),
        build_paragraph("Checks, issues and loans are shown as they stood at the end of the period."),
    ]
    if images.omitted_keys:
        notice = f"{len(images.omitted_keys):,}, to limit the file size. A shorter period includes them."
        summary.append(build_fact_table([("Pictures left out", notice)]))
    return summary


def build_chapter(title: str, sections: list[RecordSection], images: ImageSet) -> list[Flowable]:
    """Each record that fits on a page stays on one, so that its photos are not mistaken for the next's."""
    records = [section.build_flowables(images) for section in sections]
    first_record, *other_records = records or [[build_paragraph(f"No {title.lower()} in this period.")]]
    heading = build_paragraph(title, SECTION_STYLE)
    return [KeepTogether(record) for record in [[heading, *first_record], *other_records]]
