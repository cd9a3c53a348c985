from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import FieldRecordViewSet
from kitproof.core.roles import Role
from kitproof.issues import services
from kitproof.issues.filters import IssueFilterSet
from kitproof.issues.models import Issue
from kitproof.issues.serializers import IssueInputSerializer, IssueSerializer, ResolutionSerializer
from kitproof.workflows.issues import report_issue


class IssueViewSet(ListModelMixin, RetrieveModelMixin, FieldRecordViewSet):
    model = Issue
    serializer_class = IssueSerializer
    filterset_class = IssueFilterSet
    ordering = ("-reported_at", "-id")
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "create": Role.STAFF,
        "acknowledge_issue": Role.SUPERVISOR,
        "resolve_issue": Role.SUPERVISOR,
    }

    @extend_schema(request=IssueInputSerializer, responses={200: IssueSerializer, 201: IssueSerializer})
    def create(self, request: Request) -> Response:
        return self.create_record_once(IssueInputSerializer, report_issue)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="acknowledge")
    def acknowledge_issue(self, request: Request, pk: UUID) -> Response:
        return self.build_response(services.acknowledge_issue(actor=self.user, issue=self.get_object()))

    @extend_schema(request=ResolutionSerializer)
    @action(detail=True, methods=["post"], url_path="resolve")
    def resolve_issue(self, request: Request, pk: UUID) -> Response:
        issue = self.get_object()
        resolution = self.validate_body(ResolutionSerializer)
        return self.build_response(services.resolve_issue(actor=self.user, issue=issue, **resolution))
