from django.db.models import QuerySet
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from kitproof.api.views import BaseView
from kitproof.audit_chain.models import AuditEntry
from kitproof.audit_trail.descriptions import describe_entries
from kitproof.audit_trail.filters import AuditEntryFilterSet
from kitproof.audit_trail.serializers import AuditEntrySerializer
from kitproof.audit_trail.visibility import get_visible_audit_entries
from kitproof.core.roles import Role


class AuditEntryViewSet(BaseView, GenericViewSet):
    serializer_class = AuditEntrySerializer
    filterset_class = AuditEntryFilterSet
    queryset = AuditEntry.unscoped.none()
    minimum_roles = {"list": Role.STAFF}

    @property
    def ordering(self) -> tuple[str, ...]:
        """With `endDate`, an index scan by `sequence` would first read every later entry."""
        return ("-at", "-sequence") if "endDate" in self.request.query_params else ("-sequence",)

    def get_queryset(self) -> QuerySet[AuditEntry]:
        return get_visible_audit_entries(self.user)

    def list(self, request: Request) -> Response:
        entries = self.paginate_queryset(self.filter_queryset(self.get_queryset())) or []
        serializer = self.get_serializer(describe_entries(entries, self.user), many=True)
        return self.get_paginated_response(serializer.data)
