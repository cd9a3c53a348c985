from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import FieldRecordViewSet
from kitproof.core.roles import Role
from kitproof.inspections.filters import InspectionFilterSet
from kitproof.inspections.models import Inspection
from kitproof.inspections.serializers import InspectionInputSerializer, InspectionSerializer
from kitproof.inspections.services import review_inspection, submit_inspection


class InspectionViewSet(ListModelMixin, RetrieveModelMixin, FieldRecordViewSet):
    model = Inspection
    serializer_class = InspectionSerializer
    filterset_class = InspectionFilterSet
    ordering = ("-checked_at", "-id")
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "create": Role.STAFF,
        "mark_reviewed": Role.SUPERVISOR,
    }

    def get_queryset(self) -> QuerySet[Inspection]:
        return super().get_queryset().select_related("issue")

    @extend_schema(
        request=InspectionInputSerializer, responses={200: InspectionSerializer, 201: InspectionSerializer}
    )
    def create(self, request: Request) -> Response:
        """Store an inspection. The server computes `result` and `locationVerified`."""
        return self.create_record_once(InspectionInputSerializer, submit_inspection)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="review")
    def mark_reviewed(self, request: Request, pk: UUID) -> Response:
        """Remove the inspection from the review list. Its result and its issue are unaffected."""
        return self.build_response(review_inspection(actor=self.user, inspection=self.get_object()))
