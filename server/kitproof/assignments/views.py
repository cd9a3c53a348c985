from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from kitproof.api.views import TenantViewSet
from kitproof.assignments import pinning, serializers, services
from kitproof.assignments.filters import AssignmentFilterSet
from kitproof.assignments.models import Assignment
from kitproof.core.roles import Role


class AssignmentViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = Assignment
    serializer_class = serializers.AssignmentSerializer
    filterset_class = AssignmentFilterSet
    ordering = ("-due_at", "-id")
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "start_assignment": Role.STAFF,
        "release_assignment": Role.STAFF,
        "create": Role.SUPERVISOR,
        "create_in_bulk": Role.SUPERVISOR,
        "partial_update": Role.SUPERVISOR,
        "reassign_user_assignments": Role.SUPERVISOR,
        "assign_unassigned_assignments": Role.SUPERVISOR,
        "cancel_assignment": Role.SUPERVISOR,
    }

    def get_serializer_class(self) -> type[BaseSerializer]:
        if self.action == "retrieve":
            return serializers.AssignmentDetailSerializer
        return super().get_serializer_class()

    @extend_schema(
        request=serializers.AssignmentInputSerializer,
        responses={200: serializers.AssignmentSerializer, 201: serializers.AssignmentSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(serializers.AssignmentInputSerializer, services.create_assignment)

    @extend_schema(
        request=serializers.BulkAssignmentInputSerializer,
        responses={200: serializers.AssignmentCountSerializer, 201: serializers.AssignmentCountSerializer},
    )
    @action(detail=False, methods=["post"], url_path="bulk")
    def create_in_bulk(self, request: Request) -> Response:
        """Create one assignment for each asset, or none if any is refused."""
        fields = self.validate_body(serializers.BulkAssignmentInputSerializer)
        new_assignments = services.create_assignments(actor=self.user, **fields)
        status_code = status.HTTP_201_CREATED if new_assignments else status.HTTP_200_OK
        return Response({"assignmentCount": len(set(fields["asset_ids"]))}, status_code)

    @extend_schema(request=serializers.AssignmentChangeSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        """Reassign or reschedule an open assignment."""
        assignment = self.get_object()
        changes = self.validate_body(serializers.AssignmentChangeSerializer)
        return self.build_response(
            services.update_assignment(actor=self.user, assignment=assignment, **changes)
        )

    @extend_schema(
        request=serializers.ReassignmentSerializer, responses=serializers.AssignmentCountSerializer
    )
    @action(detail=False, methods=["post"], url_path="reassign")
    def reassign_user_assignments(self, request: Request) -> Response:
        """Move every open assignment of `fromUserId` to another user or to a team."""
        fields = self.validate_body(serializers.ReassignmentSerializer)
        assignments = services.reassign_user_assignments(actor=self.user, **fields)
        return Response({"assignmentCount": len(assignments)})

    @extend_schema(
        request=serializers.UnassignedSelectionSerializer, responses=serializers.AssignmentCountSerializer
    )
    @action(detail=False, methods=["post"], url_path="assign")
    def assign_unassigned_assignments(self, request: Request) -> Response:
        """Assign each of `assignmentIds` that is still open and unassigned to a user or a team."""
        fields = self.validate_body(serializers.UnassignedSelectionSerializer)
        assignments = services.assign_unassigned_assignments(actor=self.user, **fields)
        return Response({"assignmentCount": len(assignments)})

    @extend_schema(request=serializers.AssignmentStartSerializer)
    @action(detail=True, methods=["post"], url_path="start")
    def start_assignment(self, request: Request, pk: UUID) -> Response:
        """Pin the template version. An assignment that is already started or closed is returned unchanged."""
        assignment = self.get_object()
        fields = self.validate_body(serializers.AssignmentStartSerializer)
        return self.build_response(pinning.start_assignment(actor=self.user, assignment=assignment, **fields))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="release")
    def release_assignment(self, request: Request, pk: UUID) -> Response:
        """Undo the caller's start. An assignment that is closed or not started by them is unchanged."""
        return self.build_response(pinning.release_assignment(actor=self.user, assignment=self.get_object()))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="cancel")
    def cancel_assignment(self, request: Request, pk: UUID) -> Response:
        return self.build_response(services.cancel_assignment(actor=self.user, assignment=self.get_object()))
