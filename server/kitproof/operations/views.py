from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView, PublicView
from kitproof.operations.backups.schedule import request_backup
from kitproof.operations.backups.status import get_backup_status
from kitproof.operations.health import OverallStatus, health_cache
from kitproof.operations.restore_notices import acknowledge_notice
from kitproof.operations.serializers import (
    BackupRunSerializer,
    BackupStatusSerializer,
    HealthSerializer,
    RestoreNoticeSerializer,
)


class HealthView(PublicView):
    @extend_schema(responses={200: HealthSerializer, 503: HealthSerializer})
    def get(self, request: Request) -> Response:
        """Report each component. The status is 503 only if PostgreSQL is unavailable."""
        health = health_cache.get_health()
        is_unavailable = health.status == OverallStatus.UNAVAILABLE
        status_code = status.HTTP_503_SERVICE_UNAVAILABLE if is_unavailable else status.HTTP_200_OK
        return Response(HealthSerializer(health).data, status_code)


class BackupStatusView(BaseView):
    @extend_schema(responses=BackupStatusSerializer)
    def get(self, request: Request) -> Response:
        return Response(
            BackupStatusSerializer(get_backup_status(self.user), context={"request": request}).data
        )


class BackupRequestView(BaseView):
    @extend_schema(request=None, responses={202: BackupRunSerializer})
    def post(self, request: Request) -> Response:
        """Queue a backup, or return the one that is already queued or running."""
        return Response(BackupRunSerializer(request_backup(actor=self.user)).data, status.HTTP_202_ACCEPTED)


class RestoreAcknowledgementView(BaseView):
    @extend_schema(request=None, responses=RestoreNoticeSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Mark the notice of a restore as read by this Admin."""
        notice = acknowledge_notice(actor=self.user, notice_id=pk)
        return Response(RestoreNoticeSerializer(notice, context={"request": request}).data)
