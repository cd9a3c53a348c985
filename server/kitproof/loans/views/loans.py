from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.serializers import FieldRecordInputSerializer
from kitproof.api.views import FieldRecordViewSet
from kitproof.core.errors import NotFoundError
from kitproof.core.roles import Role
from kitproof.loans import conflicts, handovers, returns, serializers, services, settlements
from kitproof.loans.filters import LoanFilterSet
from kitproof.loans.models import Loan, LoanStatus


class LoanViewSet(ListModelMixin, RetrieveModelMixin, FieldRecordViewSet):
    model = Loan
    serializer_class = serializers.LoanSerializer
    filterset_class = LoanFilterSet
    ordering = ("-out_at", "-id")
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "create": Role.STAFF,
        "return_loan": Role.STAFF,
        "extend_loan": Role.SUPERVISOR,
        "review_return": Role.SUPERVISOR,
        "get_conflict": Role.SUPERVISOR,
        "settle_conflict": Role.SUPERVISOR,
    }

    def get_queryset(self) -> QuerySet[Loan]:
        if self.request.query_params.get("status") == LoanStatus.RETURNED:
            self.ordering = ("-returned_at", "-id")
        return super().get_queryset().prefetch_related("returns")

    @extend_schema(
        request=serializers.LoanInputSerializer,
        responses={200: serializers.LoanSerializer, 201: serializers.LoanSerializer},
    )
    def create(self, request: Request) -> Response:
        """Store a handover. An unavailable asset gives 409, or `hasConflict` with `recordedOffline`."""
        return self.create_record_once(serializers.LoanInputSerializer, handovers.lend_asset)

    @extend_schema(request=serializers.LoanReturnInputSerializer)
    @action(detail=True, methods=["post"], url_path="return")
    def return_loan(self, request: Request, pk: UUID) -> Response:
        """Store a return. A closed loan gives 409, unless the return has `recordedOffline`."""
        record = self.validate_body(FieldRecordInputSerializer)
        loans = Loan.get_organisation_rows(self.user.organisation_id).filter(pk=pk)
        loan = loans.first()
        if not (
            loan and returns.can_return_loan(self.user, loan, recorded_offline=record["recorded_offline"])
        ):
            raise NotFoundError("not_found", f"No loan has the id {pk}.")
        if returns.is_return_stored(actor=self.user, client_id=record["client_id"], loan=loan):
            return self.build_response(loans.get())
        fields = self.validate_body(serializers.LoanReturnInputSerializer)
        return self.build_response(returns.return_loan(actor=self.user, loan=loan, **fields))

    @extend_schema(request=serializers.LoanExtensionInputSerializer)
    @action(detail=True, methods=["post"], url_path="extend")
    def extend_loan(self, request: Request, pk: UUID) -> Response:
        """Move `dueAt` later. `signedDueAt` does not change."""
        loan = self.get_object()
        fields = self.validate_body(serializers.LoanExtensionInputSerializer)
        return self.build_response(services.extend_loan(actor=self.user, loan=loan, **fields))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="review")
    def review_return(self, request: Request, pk: UUID) -> Response:
        """Clear `needsReview`, which a return with a lower score or an unrelated photo sets."""
        return self.build_response(returns.review_return(actor=self.user, loan=self.get_object()))

    @extend_schema(responses=serializers.LoanConflictSerializer)
    @action(detail=True, url_path="conflict", serializer_class=serializers.LoanConflictSerializer)
    def get_conflict(self, request: Request, pk: UUID) -> Response:
        """Return the loans that a settlement would cover, including closed ones."""
        return self.build_response({"loans": conflicts.list_unsettled_loans(self.get_object().asset)})

    @extend_schema(request=serializers.LoanSettlementSerializer)
    @action(detail=True, methods=["post"], url_path="settle")
    def settle_conflict(self, request: Request, pk: UUID) -> Response:
        loan = self.get_object()
        fields = self.validate_body(serializers.LoanSettlementSerializer)
        return self.build_response(settlements.settle_conflict(actor=self.user, loan=loan, **fields))
