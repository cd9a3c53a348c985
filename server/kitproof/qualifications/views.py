from functools import partial
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.documented_records import NewRecordTypeSerializer, RecordTypeInputSerializer, VoidSerializer
from kitproof.api.views import NameOrderedViewSet, TenantViewSet
from kitproof.core.roles import Role
from kitproof.qualifications import services
from kitproof.qualifications.filters import QualificationFilterSet
from kitproof.qualifications.models import Qualification, QualificationType
from kitproof.qualifications.qualification_types import update_qualification_type
from kitproof.qualifications.serializers import (
    QualificationInputSerializer,
    QualificationSerializer,
    QualificationTypeSerializer,
)
from kitproof.writes.documented_records import create_record_type

COMMON_ROLES = {"list": Role.STAFF, "retrieve": Role.STAFF, "create": Role.SUPERVISOR}


class QualificationTypeViewSet(ListModelMixin, RetrieveModelMixin, NameOrderedViewSet):
    model = QualificationType
    serializer_class = QualificationTypeSerializer
    minimum_roles = COMMON_ROLES | {"partial_update": Role.SUPERVISOR}

    @extend_schema(
        request=NewRecordTypeSerializer,
        responses={200: QualificationTypeSerializer, 201: QualificationTypeSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(
            NewRecordTypeSerializer, partial(create_record_type, QualificationType)
        )

    @extend_schema(request=RecordTypeInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        """Archiving a type that a category requires gives 409."""
        qualification_type = self.get_object()
        details = self.validate_body(RecordTypeInputSerializer)
        return self.build_response(
            update_qualification_type(actor=self.user, qualification_type=qualification_type, **details)
        )


class QualificationViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    """Staff see only their own."""

    model = Qualification
    serializer_class = QualificationSerializer
    filterset_class = QualificationFilterSet
    ordering = ("-received_at", "-id")
    minimum_roles = COMMON_ROLES | {"void_qualification": Role.SUPERVISOR}

    @extend_schema(
        request=QualificationInputSerializer,
        responses={200: QualificationSerializer, 201: QualificationSerializer},
    )
    def create(self, request: Request) -> Response:
        """A qualification is never edited: void it and record it again."""
        return self.create_record_once(QualificationInputSerializer, services.record_qualification)

    @extend_schema(request=VoidSerializer)
    @action(detail=True, methods=["post"], url_path="void")
    def void_qualification(self, request: Request, pk: UUID) -> Response:
        """It stops counting at once. Safe to repeat."""
        qualification = self.get_object()
        reason = self.validate_body(VoidSerializer)["reason"]
        return self.build_response(
            services.void_qualification(actor=self.user, qualification=qualification, reason=reason)
        )
