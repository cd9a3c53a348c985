from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView, FieldRecordViewSet
from kitproof.assets.filters import MultiAssetRecordFilterSet
from kitproof.assets.missing_report_serializers import MissingReportInputSerializer, MissingReportSerializer
from kitproof.assets.models import MissingReport
from kitproof.core.roles import Role
from kitproof.loans.models import Loan
from kitproof.loans.serializers import LoanSerializer, LoanWriteOffInputSerializer
from kitproof.workflows.missing_assets import report_missing_assets
from kitproof.workflows.write_offs import write_off_loan


class MissingReportViewSet(ListModelMixin, FieldRecordViewSet):
    model = MissingReport
    serializer_class = MissingReportSerializer
    filterset_class = MultiAssetRecordFilterSet
    ordering = ("-reported_at", "-id")
    minimum_roles = {"list": Role.SUPERVISOR, "create": Role.STAFF}

    @extend_schema(
        request=MissingReportInputSerializer,
        responses={200: MissingReportSerializer, 201: MissingReportSerializer},
    )
    def create(self, request: Request) -> Response:
        """Mark assets as missing, except one that was marked found after the report was made."""
        return self.create_record_once(MissingReportInputSerializer, report_missing_assets)


class LoanWriteOffView(BaseView):
    minimum_roles = {"post": Role.SUPERVISOR}

    @extend_schema(request=LoanWriteOffInputSerializer, responses=LoanSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Close an open loan without a return. Its `status` becomes `returned`, and `writeOff` is set."""
        loan = get_object_or_404(Loan.get_visible_rows(self.user), pk=pk)
        loan = write_off_loan(actor=self.user, loan=loan, **self.validate_body(LoanWriteOffInputSerializer))
        return Response(LoanSerializer(loan, context={"request": request}).data)
