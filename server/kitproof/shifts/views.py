from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import TenantViewSet
from kitproof.core.roles import Role
from kitproof.shifts import services
from kitproof.shifts.filters import ShiftFilterSet
from kitproof.shifts.models import Shift
from kitproof.shifts.serializers import NewShiftSerializer, ShiftInputSerializer, ShiftSerializer


class ShiftViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = Shift
    serializer_class = ShiftSerializer
    filterset_class = ShiftFilterSet
    ordering = ("start", "id")
    minimum_roles = {"list": Role.STAFF, "retrieve": Role.STAFF}

    @extend_schema(request=NewShiftSerializer, responses={200: ShiftSerializer, 201: ShiftSerializer})
    def create(self, request: Request) -> Response:
        return self.create_record_once(NewShiftSerializer, services.create_shift)

    @extend_schema(request=ShiftInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        shift = self.get_object()
        changes = self.validate_body(ShiftInputSerializer)
        return self.build_response(services.update_shift(actor=self.user, shift=shift, **changes))

    def destroy(self, request: Request, pk: UUID) -> Response:
        services.delete_shift(actor=self.user, shift=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
