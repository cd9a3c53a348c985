from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.core.filters import CamelCaseFilterSet
from kitproof.core.roles import Role
from kitproof.core.views import FieldRecordViewSet
from kitproof.inspections.models import Inspection, InspectionResult
from kitproof.inspections.serializers import InspectionInputSerializer, InspectionSerializer
from kitproof.inspections.services import submit_inspection


class InspectionFilterSet(CamelCaseFilterSet):
    asset_id = filters.UUIDFilter()
    site_id = filters.UUIDFilter()
    assignment_id = filters.UUIDFilter()
    user_id = filters.UUIDFilter(field_name="author_id")
    result = filters.ChoiceFilter(choices=InspectionResult.choices)
    location_verified = filters.BooleanFilter()


class InspectionViewSet(ListModelMixin, RetrieveModelMixin, FieldRecordViewSet):
    model = Inspection
    serializer_class = InspectionSerializer
    filterset_class = InspectionFilterSet
    ordering = ("-checked_at", "-id")
    minimum_roles = {"list": Role.STAFF, "retrieve": Role.STAFF, "create": Role.STAFF}

    def get_queryset(self) -> QuerySet[Inspection]:
        return super().get_queryset().select_related("issue")

    @extend_schema(
        request=InspectionInputSerializer, responses={200: InspectionSerializer, 201: InspectionSerializer}
    )
    def create(self, request: Request) -> Response:
        """Store an inspection. The server computes `result` and `locationVerified`."""
        return self.create_record_once(InspectionInputSerializer, submit_inspection)
