from uuid import UUID

from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.filters import CamelCaseFilterSet
from kitproof.api.views import TenantViewSet
from kitproof.assets.models import Schedule
from kitproof.assets.schedule_serializers import (
    NewScheduleSerializer,
    ScheduleSerializer,
    ScheduleSettingsSerializer,
)
from kitproof.core.roles import Role
from kitproof.workflows import schedules as services


class ScheduleFilterSet(CamelCaseFilterSet):
    asset_id = filters.UUIDFilter()
    template_id = filters.UUIDFilter()


class ScheduleViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = Schedule
    serializer_class = ScheduleSerializer
    filterset_class = ScheduleFilterSet
    ordering = ("asset_id", "-is_primary", "id")
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "create": Role.SUPERVISOR,
        "partial_update": Role.SUPERVISOR,
        "destroy": Role.SUPERVISOR,
    }

    @extend_schema(
        request=NewScheduleSerializer, responses={200: ScheduleSerializer, 201: ScheduleSerializer}
    )
    def create(self, request: Request) -> Response:
        """Add a schedule to an asset. The asset's last pass with the template counts for it."""
        return self.create_record_once(NewScheduleSerializer, services.create_schedule)

    @extend_schema(request=ScheduleSettingsSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        schedule = self.get_object()
        changes = self.validate_body(ScheduleSettingsSerializer)
        return self.build_response(services.update_schedule(actor=self.user, schedule=schedule, **changes))

    def destroy(self, request: Request, pk: UUID) -> Response:
        """Remove a schedule and cancel its assignment. The primary schedule gives 409 `schedule_primary`."""
        services.delete_schedule(actor=self.user, schedule=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
