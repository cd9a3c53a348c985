from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet, Value
from django.db.models.functions import Now, TruncDate
from django.utils import timezone

from kitproof.assets.formatting import describe_asset
from kitproof.assets.models import Asset
from kitproof.certificates.models import Certificate, CertificateType
from kitproof.core.text_keys import build_sort_key
from kitproof.core.times import DEFAULT_TIME_ZONE, get_local_date
from kitproof.documents.formatting import format_date, join_lines
from kitproof.expiries.selectors import get_current_certificates, get_uncertified_assets
from kitproof.reports import documented_records as text
from kitproof.reports.pdf.tables import Column
from kitproof.reports.pdf.text import AlertText
from kitproof.reports.tabular import columns
from kitproof.reports.tabular.base import IntervalReport, PdfRow
from kitproof.reports.tabular.certificates import EXAMINATION_COLUMNS

HAS_EXPIRED = Q(expires_on__lt=TruncDate(Now(), tzinfo=ZoneInfo(DEFAULT_TIME_ZONE)))
DUE_SUMMARY_FILTERS = {AlertText("Expired"): HAS_EXPIRED, "Not yet expired": ~HAS_EXPIRED}
DUE_NOTE = "Everything that expires by the end of the period and has not been renewed, earliest first."
DETAIL_FIELD_NAMES = ("location", "make", "model", "serial")


class DueCertificateReport(IntervalReport):
    """The list for an examiner, with what is needed to find and identify each asset."""

    report_type = "certificates-due"
    title = "Certificates due"
    ordering = ("expires_on", build_sort_key("asset__asset_tag"))
    site_lookup = "asset__site_id"
    data_columns = {
        **columns.ASSET_COLUMNS,
        "site": "asset__site__name",
        **{name: f"asset__{name}" for name in DETAIL_FIELD_NAMES},
        **EXAMINATION_COLUMNS,
    }
    pdf_columns = [
        Column("Valid to", 12),
        Column("Asset", 20),
        Column("Make, model and serial number", 18),
        Column("Where", 14),
        Column("Type", 20),
        Column("Last examined", 16),
    ]
    summary_filters = DUE_SUMMARY_FILTERS
    pdf_note = DUE_NOTE

    def select_rows(self) -> QuerySet[Certificate]:
        certificates = get_current_certificates(self.reader.organisation_id)
        return certificates.filter(expires_on__lte=self.period.end_date)

    @property
    def uncertified_assets(self) -> QuerySet[Asset]:
        return get_uncertified_assets(self.reader.organisation_id, self.site).order_by(
            build_sort_key("asset_tag")
        )

    def count_rows(self, limit: int | None = None) -> int:
        return super().count_rows(limit) + self.uncertified_assets.count()

    def compute_summary(self) -> dict[str, int]:
        return super().compute_summary() | {AlertText("No certificate yet"): self.uncertified_assets.count()}

    def list_selections(self) -> list[QuerySet[Any, Any]]:
        certificate_types = CertificateType.get_visible_rows(self.reader).order_by(build_sort_key("name"))
        return [*super().list_selections(), *map(self.select_uncertified_assets, certificate_types)]

    def select_uncertified_assets(self, certificate_type: CertificateType) -> QuerySet[Any, Any]:
        absence = {"certificateTypeId": str(certificate_type.id), "certificateId": None}
        assets = self.uncertified_assets.filter(certificate_summaries__contains=[absence])
        sources = ["name", "asset_tag", "site__name", *DETAIL_FIELD_NAMES, Value(certificate_type.name)]
        empty_cells = [Value("")] * (len(self.data_columns) - len(sources))
        return columns.select_columns(assets, [*sources, *empty_cells])

    def list_pdf_rows(self) -> list[PdfRow]:
        certificates = self.rows.select_related("asset__site", "certificate_type")
        assets = self.uncertified_assets.select_related("site")
        return [
            *((certificate, build_due_row(certificate)) for certificate in certificates),
            *((asset, build_uncertified_row(asset)) for asset in assets),
        ]


def build_due_row(certificate: Certificate) -> list[str]:
    today = get_local_date(timezone.now(), certificate.asset.site.time_zone)
    return [
        text.describe_expiry(certificate.expires_on, today),
        *build_asset_cells(certificate.asset),
        certificate.certificate_type.name,
        join_lines(format_date(certificate.examined_on), certificate.reference),
    ]


def build_uncertified_row(asset: Asset) -> list[str]:
    type_names = [row["typeName"] for row in asset.certificate_summaries if row["certificateId"] is None]
    return [AlertText("No certificate yet"), *build_asset_cells(asset), join_lines(*type_names), ""]


def build_asset_cells(asset: Asset) -> list[str]:
    return [
        describe_asset(asset),
        join_lines(f"{asset.make} {asset.model}".strip(), asset.serial),
        join_lines(asset.site.name, "On loan" if asset.loan_due_at else asset.location),
    ]
