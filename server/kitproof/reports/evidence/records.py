"""The PDF of one inspection or one loan."""

from kitproof.accounts.models import User
from kitproof.assets.formatting import describe_asset
from kitproof.core.errors import ForbiddenError
from kitproof.inspections.models import Inspection
from kitproof.loans.models import Loan
from kitproof.reports.evidence.asset_state import load_printed_asset_state
from kitproof.reports.evidence.inspections import list_inspection_sections
from kitproof.reports.evidence.loans import list_loan_sections
from kitproof.reports.evidence.sections import RecordSection, verify_sections
from kitproof.reports.formatting import describe_state
from kitproof.reports.pdf.document import Cover, render_document
from kitproof.reports.pdf.images import ImageSet
from kitproof.reports.pdf.tables import build_fact_row, build_fact_table
from kitproof.reports.services import audit_export


def export_inspection_pdf(*, actor: User, inspection: Inspection) -> bytes:
    if not actor.is_supervisor and inspection.author_id != actor.id:
        raise ForbiddenError("permission_denied", "The PDF would hold another user's coordinates.")
    [section] = list_inspection_sections(Inspection.get_visible_rows(actor).filter(pk=inspection.pk))
    return export_record_pdf(actor, inspection, "Inspection record", section)


def export_loan_pdf(*, actor: User, loan: Loan) -> bytes:
    if not actor.is_supervisor and loan.returns.exclude(signer=actor).exists():
        raise ForbiddenError("permission_denied", "The PDF would hold another user's signature.")
    [section] = list_loan_sections(Loan.get_visible_rows(actor).filter(pk=loan.pk), actor)
    return export_record_pdf(actor, loan, "Loan record", section)


def export_record_pdf(actor: User, record: Inspection | Loan, title: str, section: RecordSection) -> bytes:
    asset, site = record.asset, record.site
    [section] = verify_sections(actor.organisation_id, [section])
    asset_state = load_printed_asset_state(asset)
    facts = [
        ("Serial number", asset.serial or "None"),
        ("Status of the asset today", describe_state(asset.current_status.status)),
        ("Record ID", str(record.id)),
    ]
    images = ImageSet(actor, [*section.priority_figures, *section.figures], column_count=2)
    content = [
        build_fact_row(facts),
        build_fact_table(
            [("Readiness today", asset_state.readiness), ("Restrictions today", asset_state.restrictions)]
        ),
        *section.build_flowables(images),
    ]
    cover = Cover(
        title=f"{title}: {describe_asset(asset)}",
        author=actor,
        site_name=site.name,
        time_zone=site.time_zone,
        mismatches=[*asset_state.mismatches, *section.mismatches, *images.mismatches_by_key.values()],
    )
    audit_export(actor=actor, row=record)
    return render_document(cover, content)
