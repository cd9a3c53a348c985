from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.annotations.models import Annotation
from kitproof.annotations.serializers import AnnotationInputSerializer, AnnotationSerializer
from kitproof.annotations.services import create_annotation
from kitproof.api.filters import CamelCaseFilterSet
from kitproof.api.views import FieldRecordViewSet
from kitproof.core.roles import Role


class AnnotationFilterSet(CamelCaseFilterSet):
    inspection_id = filters.UUIDFilter()
    issue_id = filters.UUIDFilter()
    loan_id = filters.UUIDFilter()


class AnnotationViewSet(ListModelMixin, FieldRecordViewSet):
    model = Annotation
    serializer_class = AnnotationSerializer
    filterset_class = AnnotationFilterSet
    ordering = ("written_at", "id")
    minimum_roles = {"list": Role.STAFF, "create": Role.STAFF}

    @extend_schema(
        request=AnnotationInputSerializer, responses={200: AnnotationSerializer, 201: AnnotationSerializer}
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(AnnotationInputSerializer, create_annotation)
