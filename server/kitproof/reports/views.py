from datetime import date
from uuid import UUID
from wsgiref.util import FileWrapper

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts.authentication import SessionTokenAuthentication
from kitproof.api.downloads import (
    CSV_CONTENT_TYPE,
    CSV_RESPONSES,
    PDF_RESPONSES,
    XLSX_CONTENT_TYPE,
    XLSX_RESPONSES,
    UnbufferedResponse,
    build_file_headers,
    build_pdf_response,
)
from kitproof.api.permissions import HasMinimumRole
from kitproof.api.views import BaseView, FileViewMixin
from kitproof.api_keys.authentication import ApiKeyAuthentication, HasApiKey
from kitproof.api_keys.models import ApiKey
from kitproof.assets.models import Asset
from kitproof.core.errors import NotFoundError
from kitproof.core.roles import Role
from kitproof.inspections.models import Inspection
from kitproof.loans.models import Loan
from kitproof.reports.evidence.pack import export_evidence_pack
from kitproof.reports.evidence.records import export_inspection_pdf, export_loan_pdf
from kitproof.reports.namesakes import qualify_namesakes
from kitproof.reports.past_state.export import export_past_state
from kitproof.reports.serializers import (
    PastStateQuerySerializer,
    PeriodQuerySerializer,
    ReportQuerySerializer,
    ReportSizeSerializer,
    SiteQuerySerializer,
)
from kitproof.reports.tabular import exports
from kitproof.reports.tabular.base import Report
from kitproof.reports.tabular.csv_files import CHUNK_BYTES

DATE_DESCRIPTION = "Inclusive, in each site's time zone. Required for every type except `assets`."
REPORT_PARAMETERS = [
    OpenApiParameter("type", str, OpenApiParameter.PATH, enum=list(exports.REPORT_CLASSES)),
    OpenApiParameter("startDate", date, description=DATE_DESCRIPTION),
    OpenApiParameter("endDate", date, description=DATE_DESCRIPTION),
    OpenApiParameter("siteId", UUID),
]


class ReportView(BaseView):
    authentication_classes = [SessionTokenAuthentication, ApiKeyAuthentication]
    permission_classes = [HasApiKey | HasMinimumRole]
    minimum_roles = {"get": Role.SUPERVISOR}

    @property
    def api_key(self) -> ApiKey | None:
        return self.request.auth if isinstance(self.request.auth, ApiKey) else None

    def build_report(self, report_type: str) -> Report:
        if report_type not in exports.REPORT_CLASSES:
            raise NotFoundError("not_found", f"type must be one of {', '.join(exports.REPORT_CLASSES)}.")
        report_class = exports.REPORT_CLASSES[report_type]
        query = self.validate_query(ReportQuerySerializer if report_class.has_period else SiteQuerySerializer)
        return report_class(self.user, **query)


class ReportSizeView(ReportView):
    @extend_schema(parameters=REPORT_PARAMETERS, responses=ReportSizeSerializer)
    def get(self, request: Request, **path: str) -> Response:
        """Count the rows that the report would hold."""
        size = {
            "row_count": self.build_report(path["type"]).count_rows(),
            "max_pdf_row_count": exports.MAX_PDF_ROW_COUNT,
            "max_xlsx_row_count": exports.MAX_XLSX_ROW_COUNT,
        }
        return Response(ReportSizeSerializer(size).data)


class ReportCsvView(FileViewMixin, ReportView):
    @extend_schema(operation_id="reports_csv_retrieve", parameters=REPORT_PARAMETERS, responses=CSV_RESPONSES)
    def get(self, request: Request, **path: str) -> UnbufferedResponse:
        """Stream every matching row. The export is audited."""
        report = self.build_report(path["type"])
        return UnbufferedResponse(
            exports.export_report_csv(report, self.api_key),
            content_type=CSV_CONTENT_TYPE,
            headers=build_file_headers(f"{report.report_type}.csv"),
        )


class ReportXlsxView(FileViewMixin, ReportView):
    @extend_schema(
        operation_id="reports_xlsx_retrieve", parameters=REPORT_PARAMETERS, responses=XLSX_RESPONSES
    )
    def get(self, request: Request, **path: str) -> UnbufferedResponse:
        """More than `maxXlsxRowCount` rows give 422 `report_too_large`. The export is audited."""
        report = self.build_report(path["type"])
        return UnbufferedResponse(
            FileWrapper(exports.export_report_xlsx(report, self.api_key), CHUNK_BYTES),
            content_type=XLSX_CONTENT_TYPE,
            headers=build_file_headers(f"{report.report_type}.xlsx"),
        )


class ReportPdfView(FileViewMixin, ReportView):
    @extend_schema(operation_id="reports_pdf_retrieve", parameters=REPORT_PARAMETERS, responses=PDF_RESPONSES)
    def get(self, request: Request, **path: str) -> HttpResponse:
        """More than `maxPdfRowCount` rows give 422 `report_too_large`. The export is audited."""
        report = self.build_report(path["type"])
        with qualify_namesakes(self.user):
            return build_pdf_response(exports.export_report_pdf(report, self.api_key), report.report_type)


class EvidencePackView(FileViewMixin, BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(parameters=[PeriodQuerySerializer], responses=PDF_RESPONSES)
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """Return the asset's records and documents. Too many give 422 `evidence_pack_too_large`."""
        asset = get_object_or_404(Asset.get_visible_rows(self.user), pk=pk)
        query = self.validate_query(PeriodQuerySerializer)
        with qualify_namesakes(self.user):
            return build_pdf_response(
                export_evidence_pack(actor=self.user, asset=asset, **query), "evidence-pack"
            )


class PastStateView(FileViewMixin, BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(parameters=[PastStateQuerySerializer], responses=PDF_RESPONSES)
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """Return the asset's restrictions, certificates, checks, issues and holder as they stood at `at`."""
        asset = get_object_or_404(Asset.get_visible_rows(self.user), pk=pk)
        query = self.validate_query(PastStateQuerySerializer)
        with qualify_namesakes(self.user):
            return build_pdf_response(export_past_state(actor=self.user, asset=asset, **query), "asset-state")


class InspectionPdfView(FileViewMixin, BaseView):
    minimum_roles = {"get": Role.STAFF}

    @extend_schema(responses=PDF_RESPONSES)
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """Staff may export only their own inspections."""
        inspection = get_object_or_404(Inspection.get_visible_rows(self.user), pk=pk)
        with qualify_namesakes(self.user):
            return build_pdf_response(
                export_inspection_pdf(actor=self.user, inspection=inspection), "inspection"
            )


class LoanPdfView(FileViewMixin, BaseView):
    minimum_roles = {"get": Role.STAFF}

    @extend_schema(responses=PDF_RESPONSES)
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """Staff may export only a loan on which every signature is their own."""
        loan = get_object_or_404(Loan.get_visible_rows(self.user), pk=pk)
        with qualify_namesakes(self.user):
            return build_pdf_response(export_loan_pdf(actor=self.user, loan=loan), "loan")
