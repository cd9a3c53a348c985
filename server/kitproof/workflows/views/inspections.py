from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import FieldRecordViewSet
from kitproof.core.roles import Role
from kitproof.inspections.filters import InspectionFilterSet
from kitproof.inspections.list_rows import UNSCOPED_LIST_VALUES, build_list_row
from kitproof.inspections.models import Inspection
from kitproof.inspections.serializers import (
    InspectionInputSerializer,
    InspectionReviewSerializer,
    InspectionSerializer,
    ReadingAcceptanceSerializer,
)
from kitproof.workflows.inspections import accept_inspection_reading, review_inspection, submit_inspection


class InspectionViewSet(RetrieveModelMixin, FieldRecordViewSet):
    model = Inspection
    serializer_class = InspectionSerializer
    filterset_class = InspectionFilterSet
    ordering = ("-checked_at", "-id")
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "create": Role.STAFF,
        "mark_reviewed": Role.SUPERVISOR,
        "accept_reading": Role.SUPERVISOR,
    }

    def list(self, request: Request) -> Response:
        reader = self.user
        rows = Inspection.filter_visible_rows(UNSCOPED_LIST_VALUES, reader)
        page = self.paginate_queryset(self.filter_queryset(rows))
        return self.get_paginated_response([build_list_row(values, reader) for values in page or []])

    @extend_schema(
        request=InspectionInputSerializer, responses={200: InspectionSerializer, 201: InspectionSerializer}
    )
    def create(self, request: Request) -> Response:
        """Store an inspection. The server computes `result` and `locationVerified`."""
        return self.create_record_once(InspectionInputSerializer, submit_inspection)

    @extend_schema(request=InspectionReviewSerializer)
    @action(detail=True, methods=["post"], url_path="review")
    def mark_reviewed(self, request: Request, pk: UUID) -> Response:
        """Remove the inspection from the review list. Its result and its issues are unaffected.

        One flagged `critical_items_skipped` now renews its schedule, unless `isRejected` is true.
        """
        inspection = self.get_object()
        fields = self.validate_body(InspectionReviewSerializer)
        return self.build_response(review_inspection(actor=self.user, inspection=inspection, **fields))

    @extend_schema(request=ReadingAcceptanceSerializer)
    @action(detail=True, methods=["post"], url_path="accept-reading")
    def accept_reading(self, request: Request, pk: UUID) -> Response:
        """Make a flagged meter reading the asset's. Any other reason to review the inspection remains."""
        inspection = self.get_object()
        fields = self.validate_body(ReadingAcceptanceSerializer)
        return self.build_response(
            accept_inspection_reading(actor=self.user, inspection=inspection, **fields)
        )
