from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from kitproof.audit.models import AuditEntry
from kitproof.audit.selectors import get_visible_audit_entries
from kitproof.audit.serializers import AuditEntrySerializer, ChainVerificationSerializer
from kitproof.audit.verification import verify_audit_chain
from kitproof.core.filters import CamelCaseFilterSet
from kitproof.core.roles import Role
from kitproof.core.views import BaseView


class AuditEntryFilterSet(CamelCaseFilterSet):
    actor_id = filters.UUIDFilter()
    asset_id = filters.UUIDFilter()
    entity = filters.CharFilter()
    entity_id = filters.UUIDFilter()


class AuditEntryViewSet(ListModelMixin, BaseView, GenericViewSet):
    serializer_class = AuditEntrySerializer
    filterset_class = AuditEntryFilterSet
    queryset = AuditEntry.unscoped.none()
    ordering = ("-sequence",)
    minimum_roles = {"list": Role.STAFF, "verify_chain": Role.SUPERVISOR}

    def get_queryset(self) -> QuerySet[AuditEntry]:
        return get_visible_audit_entries(self.user)

    @extend_schema(responses=ChainVerificationSerializer)
    @action(detail=False, url_path="verify")
    def verify_chain(self, request: Request) -> Response:
        """Recompute the organisation's hash chain."""
        return Response(ChainVerificationSerializer(verify_audit_chain(self.user.organisation_id)).data)
