"""The register. The importer reads it back, so its headers are those of `imports.assets`."""

from collections.abc import Iterator
from datetime import date, datetime
from functools import cached_property
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, JSONField, Max, OuterRef, Q, QuerySet, Subquery, Value
from django.db.models.functions import JSONObject

from kitproof.assets.formatting import describe_asset, format_interval
from kitproof.assets.models import Asset, AssetStatus
from kitproof.assets.restrictions import (
    Restriction,
    ScheduleSummary,
    build_readiness_filter,
    get_readiness,
    list_asset_restrictions,
)
from kitproof.certificates.models import Certificate, CertificateType
from kitproof.checklists.models import Template
from kitproof.core.naming import build_name_key
from kitproof.core.text_keys import build_sort_key
from kitproof.documents.formatting import describe_choice, join_lines
from kitproof.imports.assets.exported_register import READ_ONLY_HEADERS
from kitproof.imports.assets.fields import CUSTOM_FIELD_PREFIX
from kitproof.imports.rows import normalise_text
from kitproof.loans.models import Loan
from kitproof.reports.evidence.asset_state import READINESS_LABELS, RESTRICTION_LABELS
from kitproof.reports.formatting import describe_event
from kitproof.reports.namesakes import qualify_name
from kitproof.reports.pdf.tables import Column
from kitproof.reports.tabular.base import PdfRow, Report, count_matching_rows
from kitproof.reports.tabular.columns import Cell, convert_to_local_time

IMPORTED_HEADERS = [
    *("Name", "Tag", "Category", "Make", "Model", "Serial", "Site", "Location"),
    *("Template", "Interval", "Last Check", "Next Due", "Status", "Readiness"),
]
ASSETS_PER_FETCH = 1000


class AssetReport(Report):
    report_type = "assets"
    title = "Asset register"
    ordering = ("sort_key", "id")
    has_period = False
    pdf_columns = [
        Column("Asset", 20),
        Column("Make, model and serial number", 16),
        Column("Where", 14),
        Column("Regular checks", 18),
        Column("Last passed", 12),
        Column("Next due", 12),
        Column("Readiness", 8),
        Column("Restrictions", 15),
    ]

    def select_rows(self) -> QuerySet[Any]:
        open_loans = Loan.unscoped.filter(asset=OuterRef("pk"), returned_at=None).order_by("-out_at")
        return Asset.get_visible_rows(self.reader).annotate(
            borrower_id=Subquery(open_loans.values("borrower_user")[:1]),
            borrower_name=Subquery(open_loans.values("borrower_user__name")[:1]),
        )

    @cached_property
    def barcode_count(self) -> int:
        return max(1, int(self.rows.aggregate(count=Max("barcodes__len", default=0))["count"]))

    @cached_property
    def certificate_types(self) -> list[CertificateType]:
        certificates = Certificate.get_visible_rows(self.reader).filter(is_current=True)
        certificate_types = CertificateType.get_visible_rows(self.reader).filter(
            is_archived=False, pk__in=certificates.values("certificate_type")
        )
        return list(certificate_types.order_by(build_sort_key("name")))

    @cached_property
    def custom_labels_by_key(self) -> dict[str, str]:
        label = Func(
            "custom_fields", Value("$[*].label"), function="jsonb_path_query", output_field=JSONField()
        )
        labels = sorted(self.rows.order_by().values_list(label, flat=True).distinct())
        return {build_name_key(label): label for label in labels}

    @cached_property
    def template_names(self) -> dict[str, str]:
        templates = Template.get_visible_rows(self.reader).values_list("id", "name")
        return {str(template_id): name for template_id, name in templates}

    def list_headers(self) -> list[str]:
        headers = [
            *IMPORTED_HEADERS,
            *READ_ONLY_HEADERS,
            "Barcode",
            *(f"Barcode {number}" for number in range(2, self.barcode_count + 1)),
            *(f"{row.name} {suffix}" for row in self.certificate_types for suffix in ("date", "expiry")),
            *(f"{CUSTOM_FIELD_PREFIX}{label}" for label in self.custom_labels_by_key.values()),
        ]
        return [normalise_text(header) for header in headers]

    def generate_rows(self) -> Iterator[list[Cell]]:
        certificates = Certificate.unscoped.filter(asset=OuterRef("pk"), is_current=True).values(
            dates=JSONObject(
                type_id="certificate_type_id", examined_on="examined_on", expires_on="expires_on"
            )
        )
        assets = self.rows.annotate(certificate_dates=ArraySubquery(certificates))
        for asset in assets.prefetch_related("site", "responsible_team").iterator(ASSETS_PER_FETCH):
            restrictions = list_asset_restrictions(asset, at=self.scope.now)
            cells = [
                *self.build_imported_cells(asset, restrictions),
                *self.build_read_only_cells(asset, restrictions),
                *(asset.barcodes + [None] * self.barcode_count)[: self.barcode_count],
                *self.build_certificate_cells(asset.certificate_dates),
                *self.build_custom_field_cells(asset),
            ]
            # The importer compares normalised text, and would read a workbook's carriage return as _x000D_.
            yield [normalise_text(cell) if isinstance(cell, str) else cell for cell in cells]

    def build_imported_cells(self, asset: Asset, restrictions: list[Restriction]) -> list[Cell]:
        primary_schedule = asset.schedule_summaries[0]
        return [
            asset.name,
            asset.asset_tag,
            asset.category_name,
            asset.make,
            asset.model,
            asset.serial,
            asset.site.name,
            asset.location,
            self.template_names[primary_schedule["templateId"]],
            describe_interval(asset, primary_schedule),
            convert_to_local_time(get_last_pass_time(asset), asset.site.time_zone),
            convert_to_local_time(asset.next_due_at, asset.site.time_zone),
            describe_choice(asset.get_status(self.scope.now).status),
            READINESS_LABELS[get_readiness(restrictions)],
        ]

    def build_read_only_cells(self, asset: Any, restrictions: list[Restriction]) -> list[Cell]:
        return [
            "; ".join(list_restriction_labels(restrictions)),
            asset.borrower_name,
            convert_to_local_time(asset.loan_due_at, asset.site.time_zone),
            asset.responsible_team and asset.responsible_team.name,
            asset.meter_reading,
            "; ".join(self.describe_schedules(asset)[1:]),
            asset.site.time_zone,
            asset.id,
        ]

    def build_certificate_cells(self, certificate_dates: list[dict[str, str]]) -> list[Cell]:
        dates_by_type_id = {
            row["type_id"]: (date.fromisoformat(row["examined_on"]), date.fromisoformat(row["expires_on"]))
            for row in certificate_dates
        }
        return [
            day for row in self.certificate_types for day in dates_by_type_id.get(str(row.id), (None, None))
        ]

    def build_custom_field_cells(self, asset: Asset) -> list[Cell]:
        values_by_key = {build_name_key(field["label"]): field["value"] for field in asset.custom_fields}
        return [values_by_key.get(key) for key in self.custom_labels_by_key]

    def describe_schedules(self, asset: Asset) -> list[str]:
        return [
            f"{self.template_names[schedule['templateId']]}, {describe_interval(asset, schedule)}"
            for schedule in asset.schedule_summaries
        ]

    def compute_summary(self) -> dict[str, int]:
        is_archived = Q(status=AssetStatus.ARCHIVED)
        readiness_filters = {
            label: build_readiness_filter(readiness, at=self.scope.now) & ~is_archived
            for readiness, label in reversed(READINESS_LABELS.items())
        }
        return count_matching_rows(self.rows, {"Assets": Q(), **readiness_filters, "Archived": is_archived})

    def list_pdf_rows(self) -> list[PdfRow]:
        return [(asset, self.build_pdf_row(asset)) for asset in self.rows.prefetch_related("site")]

    def build_pdf_row(self, asset: Any) -> list[str]:
        restrictions = list_asset_restrictions(asset, at=self.scope.now)
        return [
            join_lines(describe_asset(asset), asset.category_name),
            join_lines(f"{asset.make} {asset.model}".strip(), asset.serial),
            join_lines(
                asset.site.name,
                f"On loan to {qualify_name(asset.borrower_id, asset.borrower_name)}"
                if asset.borrower_name
                else asset.location,
            ),
            join_lines(*self.describe_schedules(asset)),
            describe_event(get_last_pass_time(asset), asset.site),
            "" if asset.archived_at else describe_event(asset.next_due_at, asset.site),
            READINESS_LABELS[get_readiness(restrictions)],
            join_lines(*list_restriction_labels(restrictions)),
        ]


def get_last_pass_time(asset: Asset) -> datetime | None:
    """An import counts Last Check as a pass of the primary schedule, so no other inspection may fill it."""
    passed_at = asset.schedule_summaries[0]["lastPassedAt"]
    return datetime.fromisoformat(passed_at) if passed_at else None


def describe_interval(asset: Asset, schedule: ScheduleSummary) -> str:
    return format_interval(schedule["intervalCount"], schedule["intervalUnit"], asset.meter_unit)


def list_restriction_labels(restrictions: list[Restriction]) -> list[str]:
    return list(dict.fromkeys(RESTRICTION_LABELS[restriction.code] for restriction in restrictions))
