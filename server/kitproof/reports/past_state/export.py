"""The PDF of an asset as it stood at a past instant."""

from datetime import datetime
from itertools import chain

from django.db.models import Q
from django.utils import timezone
from reportlab.platypus import Flowable

from kitproof.accounts.models import User
from kitproof.assets.formatting import describe_asset
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import get_readiness
from kitproof.certificates.models import Certificate
from kitproof.core.errors import RequestError
from kitproof.core.models import Entity
from kitproof.documents.formatting import join_lines
from kitproof.entities.retention import RetentionPolicy
from kitproof.inspections.models import Inspection
from kitproof.loans.models import Loan
from kitproof.reports import documented_records as text
from kitproof.reports.evidence.asset_state import READINESS_LABELS, RestrictionRows, load_printed_asset_state
from kitproof.reports.formatting import describe_event
from kitproof.reports.past_state.reconstruction import PastState, load_past_asset, load_past_state
from kitproof.reports.past_state.tables import PastStateTables
from kitproof.reports.pdf.attachments import AttachmentSet
from kitproof.reports.pdf.document import Cover, render_document
from kitproof.reports.pdf.images import Figure
from kitproof.reports.pdf.tables import build_fact_table
from kitproof.reports.pdf.text import SECTION_STYLE, AlertText, build_paragraph
from kitproof.reports.services import audit_export
from kitproof.verification.printed_records import verify_absent_records, verify_printed_rows
from kitproof.verification.records import Mismatch


def export_past_state(*, actor: User, asset: Asset, at: datetime) -> bytes:
    now = timezone.now()
    validate_instant(asset, at, now=now)
    past_asset = load_past_asset(asset, at=at)
    state = load_past_state(past_asset, at=at, received_by=now)
    known_state = load_past_state(past_asset, at=at, received_by=at)
    # A certificate that was entered later must not hide the one that was relied on.
    certificates = list(dict.fromkeys([*state.rows.certificates, *known_state.rows.certificates]))
    attachments = AttachmentSet(actor, list_attachments(state, certificates))
    content = [
        *build_readiness_facts(state.rows, known_state.rows, at=at),
        *PastStateTables(past_asset, at).build_flowables(state, certificates),
        *attachments.build_appendix(),
    ]
    cover = Cover(
        title=f"{describe_asset(past_asset)} as it stood at {describe_event(at, past_asset.site)}",
        author=actor,
        site_name=past_asset.site.name,
        time_zone=past_asset.site.time_zone,
        mismatches=[*verify_state(asset, state), *attachments.mismatches],
    )
    audit_export(actor=actor, row=asset, action="state_exported", values={"asItStoodAt": at})
    return render_document(cover, content)


def validate_instant(asset: Asset, at: datetime, *, now: datetime) -> None:
    cutoff = RetentionPolicy(asset.organisation_id, asset.organisation.retention_years, now).cutoff
    if at > now:
        raise RequestError("instant_in_future", "at must not be in the future.", field_name="at")
    if at < asset.created_at:
        message = f"at is before the asset's createdAt, {asset.created_at.isoformat()}."
        raise RequestError("instant_before_asset", message, field_name="at")
    if at < cutoff:
        message = f"at is before the retention cutoff, {cutoff.isoformat()}."
        raise RequestError("instant_before_retention", message, field_name="at")


def build_readiness_facts(
    rows: RestrictionRows, known_rows: RestrictionRows, *, at: datetime
) -> list[Flowable]:
    """`known_rows` are those that the server had received by `at`."""
    restrictions, known_restrictions = rows.list_restrictions(at=at), known_rows.list_restrictions(at=at)
    facts = [
        ("Serial number", rows.asset.serial),
        ("Category", rows.asset.category.name if rows.asset.category else ""),
        ("Readiness", READINESS_LABELS[get_readiness(restrictions)]),
        ("Restrictions", rows.describe_restrictions(restrictions) or "None"),
    ]
    if known_restrictions != restrictions:
        known_readiness = READINESS_LABELS[get_readiness(known_restrictions)]
        summary = f"{known_readiness}, without the records that were entered later"
        facts.append(
            (
                "Known at the time",
                AlertText(join_lines(summary, known_rows.describe_restrictions(known_restrictions))),
            )
        )
    return [build_paragraph("The equipment then", SECTION_STYLE), build_fact_table(facts)]


def list_attachments(state: PastState, certificates: list[Certificate]) -> list[Figure]:
    figures = []
    for certificate in certificates:
        figures += text.list_attachments(certificate, text.describe_certificate(certificate))
    for qualification in filter(None, (holder.qualification for holder in state.holders)):
        figures += text.list_attachments(qualification, text.describe_qualification(qualification))
    return figures


def verify_state(asset: Asset, state: PastState) -> list[Mismatch]:
    rows: list[Entity | None] = [
        *state.rows.issues,
        *state.rows.assignments,
        *state.last_inspections.values(),
        *(holder.loan for holder in state.holders),
        *(holder.qualification for holder in state.holders),
    ]
    mismatches_by_row = verify_printed_rows(asset.organisation_id, list(filter(None, rows)))
    mismatches = [
        *load_printed_asset_state(asset).mismatches,
        *chain.from_iterable(mismatches_by_row.values()),
    ]
    for model in (Inspection, Loan):
        mismatches += verify_absent_records(
            asset.organisation_id, Q(asset_id=asset.id), model.unscoped.filter(asset=asset)
        )
    return mismatches
