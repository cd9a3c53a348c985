from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView
from kitproof.hr import services
from kitproof.hr.models import HrConnection
from kitproof.hr.serializers import (
    HrConnectionInputSerializer,
    HrConnectionSerializer,
    HrOptionsSerializer,
    HrStatusSerializer,
    HrSyncResultSerializer,
    HrTestSerializer,
)
from kitproof.hr.synchronisation import preview_sync, synchronise_shifts


class HrView(BaseView):
    def get_connection(self) -> HrConnection:
        return get_object_or_404(HrConnection.get_visible_rows(self.user))


class HrConnectionView(HrView):
    @extend_schema(responses=HrStatusSerializer)
    def get(self, request: Request) -> Response:
        connection = HrConnection.get_visible_rows(self.user).first()
        return Response(HrStatusSerializer({"connection": connection}).data)

    @extend_schema(request=HrConnectionInputSerializer, responses=HrConnectionSerializer)
    def put(self, request: Request) -> Response:
        connection = services.save_connection(
            actor=self.user, **self.validate_body(HrConnectionInputSerializer)
        )
        return Response(HrConnectionSerializer(connection).data)

    @extend_schema(request=HrOptionsSerializer, responses=HrConnectionSerializer)
    def patch(self, request: Request) -> Response:
        changes = self.validate_body(HrOptionsSerializer)
        connection = services.update_connection(actor=self.user, connection=self.get_connection(), **changes)
        return Response(HrConnectionSerializer(connection).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the connection and the HR shifts that have not started."""
        services.delete_connection(actor=self.user, connection=self.get_connection())
        return Response(status=status.HTTP_204_NO_CONTENT)


class HrTestView(HrView):
    @extend_schema(request=HrTestSerializer, responses=HrSyncResultSerializer)
    def post(self, request: Request) -> Response:
        """Read the HR system and store nothing. A failed read is reported in `failureCode`."""
        if fields := self.validate_body(HrTestSerializer).get("connection"):
            values = services.build_connection_values(**fields)
            connection = HrConnection(organisation_id=self.user.organisation_id, **values)
        else:
            connection = self.get_connection()
        return Response(HrSyncResultSerializer(preview_sync(connection)).data)


class HrSyncView(HrView):
    @extend_schema(request=None, responses=HrConnectionSerializer)
    def post(self, request: Request) -> Response:
        """Sync now. A failed read is reported in `lastResult.failureCode` and changes no shift."""
        connection = synchronise_shifts(actor=self.user, connection=self.get_connection())
        return Response(HrConnectionSerializer(connection).data)
