from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import TenantViewSet
from kitproof.assets.filters import AssetFilterSet
from kitproof.assets.models import Asset
from kitproof.assets.serializers import AssetSerializer
from kitproof.core.roles import Role
from kitproof.loans import loan_requests
from kitproof.loans.filters import LoanRequestFilterSet
from kitproof.loans.models import LoanRequest
from kitproof.loans.request_serializers import (
    AvailabilityQuerySerializer,
    LoanApprovalSerializer,
    LoanDeclineSerializer,
    LoanRequestActionSerializer,
    LoanRequestInputSerializer,
    LoanRequestSerializer,
)
from kitproof.loans.reservations import build_availability_filter


class LoanRequestViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = LoanRequest
    serializer_class = LoanRequestSerializer
    filterset_class = LoanRequestFilterSet
    ordering = ("-requested_at", "-id")
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "create": Role.STAFF,
        "cancel_request": Role.STAFF,
        "approve_request": Role.SUPERVISOR,
        "decline_request": Role.SUPERVISOR,
    }

    def get_queryset(self) -> QuerySet[LoanRequest]:
        return super().get_queryset().prefetch_related("asset")

    @extend_schema(
        request=LoanRequestInputSerializer,
        responses={200: LoanRequestSerializer, 201: LoanRequestSerializer},
    )
    def create(self, request: Request) -> Response:
        """Request or book assets, all or none. The response is the request for the first asset."""
        return self.create_record_once(LoanRequestInputSerializer, loan_requests.request_loan)

    @extend_schema(request=LoanApprovalSerializer)
    @action(detail=True, methods=["post"], url_path="approve")
    def approve_request(self, request: Request, pk: UUID) -> Response:
        """Reserve the asset. An overlap with another approved request gives 409 `asset_reserved`."""
        fields = {"loan_request": self.get_object()} | self.validate_body(LoanApprovalSerializer)
        return self.build_response(loan_requests.approve_request(actor=self.user, **fields))

    @extend_schema(request=LoanDeclineSerializer)
    @action(detail=True, methods=["post"], url_path="decline")
    def decline_request(self, request: Request, pk: UUID) -> Response:
        fields = {"loan_request": self.get_object()} | self.validate_body(LoanDeclineSerializer)
        return self.build_response(loan_requests.decline_request(actor=self.user, **fields))

    @extend_schema(request=LoanRequestActionSerializer)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_request(self, request: Request, pk: UUID) -> Response:
        fields = {"loan_request": self.get_object()} | self.validate_body(LoanRequestActionSerializer)
        return self.build_response(loan_requests.cancel_request(actor=self.user, **fields))


@extend_schema(parameters=[AvailabilityQuerySerializer])
class AvailableAssetViewSet(ListModelMixin, TenantViewSet):
    """The assets that are not blocked at `startAt`, and neither reserved nor on loan until `dueAt`."""

    model = Asset
    serializer_class = AssetSerializer
    filterset_class = AssetFilterSet
    ordering = ("sort_key", "id")
    minimum_roles = {"list": Role.STAFF}

    def filter_queryset(self, queryset: QuerySet[Any]) -> QuerySet[Any]:
        period = self.validate_query(AvailabilityQuerySerializer)
        is_available = build_availability_filter(**period, now=timezone.now())
        return super().filter_queryset(queryset).filter(is_available)
