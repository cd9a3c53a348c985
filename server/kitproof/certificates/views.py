from functools import partial
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.documented_records import NewRecordTypeSerializer, RecordTypeInputSerializer, VoidSerializer
from kitproof.api.views import BaseView, NameOrderedViewSet, TenantViewSet
from kitproof.certificates.certificate_types import update_certificate_type
from kitproof.certificates.filters import CertificateFilterSet
from kitproof.certificates.models import Certificate, CertificateType
from kitproof.certificates.serializers import (
    CertificateInputSerializer,
    CertificateSerializer,
    CertificateTypeSerializer,
    VisitInputSerializer,
    VisitSerializer,
)
from kitproof.certificates.services import record_certificate, void_certificate
from kitproof.certificates.visits import record_visit
from kitproof.core.roles import Role
from kitproof.writes.documented_records import create_record_type


class CertificateTypeViewSet(ListModelMixin, RetrieveModelMixin, NameOrderedViewSet):
    model = CertificateType
    serializer_class = CertificateTypeSerializer
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "create": Role.SUPERVISOR,
        "partial_update": Role.SUPERVISOR,
    }

    @extend_schema(
        request=NewRecordTypeSerializer,
        responses={200: CertificateTypeSerializer, 201: CertificateTypeSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(NewRecordTypeSerializer, partial(create_record_type, CertificateType))

    @extend_schema(request=RecordTypeInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        """Archiving a type that a category requires gives 409."""
        certificate_type = self.get_object()
        details = self.validate_body(RecordTypeInputSerializer)
        return self.build_response(
            update_certificate_type(actor=self.user, certificate_type=certificate_type, **details)
        )


class CertificateViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = Certificate
    serializer_class = CertificateSerializer
    filterset_class = CertificateFilterSet
    ordering = ("-examined_on", "-id")
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "create": Role.SUPERVISOR,
        "void_certificate": Role.SUPERVISOR,
    }

    @extend_schema(
        request=CertificateInputSerializer, responses={200: CertificateSerializer, 201: CertificateSerializer}
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(CertificateInputSerializer, record_certificate)

    @extend_schema(request=VoidSerializer)
    @action(detail=True, methods=["post"], url_path="void")
    def void_certificate(self, request: Request, pk: UUID) -> Response:
        """The previous certificate counts again, and the issues of this one stay open. Safe to repeat."""
        certificate = self.get_object()
        reason = self.validate_body(VoidSerializer)["reason"]
        return self.build_response(void_certificate(actor=self.user, certificate=certificate, reason=reason))


class VisitView(BaseView):
    minimum_roles = {"post": Role.SUPERVISOR}

    @extend_schema(request=VisitInputSerializer, responses={200: VisitSerializer, 201: VisitSerializer})
    def post(self, request: Request) -> Response:
        """Record one certificate for each asset of an examiner's visit, or none if any is invalid."""
        visit = record_visit(actor=self.user, **self.validate_body(VisitInputSerializer))
        status_code = status.HTTP_201_CREATED if visit.is_created else status.HTTP_200_OK
        return Response(VisitSerializer(visit).data, status_code)
