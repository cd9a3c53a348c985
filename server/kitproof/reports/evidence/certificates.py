"""The certificates of an asset, and the qualifications of its borrowers."""

from datetime import date

from django.db.models import Q, QuerySet

from kitproof.accounts.models import Site
from kitproof.analytics.scope import Scope
from kitproof.assets.models import Asset
from kitproof.certificates.models import Certificate
from kitproof.core.documented_records import DocumentedRecord
from kitproof.core.text_keys import build_sort_key
from kitproof.core.times import get_end_of_day, get_start_of_day
from kitproof.loans.models import Loan
from kitproof.qualifications.models import Qualification
from kitproof.qualifications.selectors import get_required_type_ids
from kitproof.reports import documented_records as text
from kitproof.reports.evidence.sections import RecordSection
from kitproof.reports.evidence.timeline import TimelineEvent
from kitproof.reports.formatting import describe_event
from kitproof.reports.past_values import annotate_past_values
from kitproof.reports.periods import Period


def select_certificates(asset: Asset, scope: Scope) -> QuerySet[Certificate]:
    """Select those that were valid during the period, and one that had expired before it without renewal."""
    certificates = Certificate.unscoped.filter(asset=asset, examined_on__lte=scope.end_date)
    return annotate_past_values(certificates, scope).filter(
        Q(expires_on__gte=scope.start_date) | Q(past_is_current=True)
    )


def list_certificate_sections(certificates: QuerySet[Certificate], period: Period) -> list[RecordSection]:
    rows = certificates.select_related("certificate_type", "site", "author").order_by("-examined_on", "id")
    return [build_certificate_section(certificate, period) for certificate in rows]


def build_certificate_section(certificate: Certificate, period: Period) -> RecordSection:
    site, heading = certificate.site, text.describe_certificate(certificate)
    return RecordSection(
        rows=[certificate],
        heading=heading,
        timeline_events=[
            TimelineEvent(certificate.received_at, site, certificate.author, "Certificate entered", heading)
        ],
        facts=[
            ("Examiner", text.describe_examiner(certificate)),
            ("Report number", certificate.reference),
            ("Defects", text.describe_defects(certificate)),
            *list_common_facts(certificate, certificate.expires_on, site, period),
        ],
        figures=[],
        priority_figures=[],
        attachments=text.list_attachments(certificate, heading),
    )


def list_qualification_sections(asset: Asset, loans: QuerySet[Loan], period: Period) -> list[RecordSection]:
    """Cover the types that `asset` requires today, for each borrower of `loans`."""
    qualifications = (
        Qualification.unscoped.filter(
            user__in=loans.values("borrower_user"),
            qualification_type__in=get_required_type_ids(asset),
            received_at__lte=get_end_of_day(period.end_date, asset.site.time_zone),
        )
        .exclude(voided_at__lt=get_start_of_day(period.start_date, asset.site.time_zone))
        .select_related("qualification_type", "user", "author")
        .order_by(build_sort_key("user__name"), "received_at")
    )
    return [
        build_qualification_section(qualification, asset.site, period) for qualification in qualifications
    ]


def build_qualification_section(qualification: Qualification, site: Site, period: Period) -> RecordSection:
    heading = text.describe_qualification(qualification)
    return RecordSection(
        rows=[qualification],
        heading=heading,
        timeline_events=[],
        facts=[
            ("Card number", qualification.reference),
            *list_common_facts(qualification, qualification.expires_on, site, period),
        ],
        figures=[],
        priority_figures=[],
        attachments=text.list_attachments(qualification, heading),
    )


def list_common_facts(
    record: DocumentedRecord, expires_on: date | None, site: Site, period: Period
) -> list[tuple[str, str]]:
    """A voiding after `period` is printed too, because the pack appends the voided document."""
    return [
        ("Valid to", text.describe_expiry(expires_on, period.get_last_elapsed_date(site.time_zone))),
        ("Attached", text.describe_documents(record)),
        ("Entered", describe_event(record.received_at, site, record.author)),
        ("No longer counts", text.describe_voiding(record, site.time_zone)),
    ]
