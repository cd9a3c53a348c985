from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import TenantViewSet
from kitproof.assets.bulk_serializers import (
    BulkAssetArchiveSerializer,
    BulkAssetEditSerializer,
    BulkAssetResultSerializer,
)
from kitproof.assets.models import Asset
from kitproof.core.roles import Role
from kitproof.workflows import bulk_assets as services


class BulkAssetViewSet(TenantViewSet):
    model = Asset
    serializer_class = BulkAssetResultSerializer
    minimum_roles = {"edit_assets": Role.SUPERVISOR, "archive_assets": Role.SUPERVISOR}

    @extend_schema(request=BulkAssetEditSerializer)
    @action(detail=False, methods=["post"], url_path="bulk-edit")
    def edit_assets(self, request: Request) -> Response:
        """Apply `changes` to each asset that is not refused. A repeat changes nothing."""
        body = self.validate_body(BulkAssetEditSerializer)
        result = services.edit_assets(actor=self.user, asset_ids=body["asset_ids"], **body["changes"])
        return self.build_response(result)

    @extend_schema(request=BulkAssetArchiveSerializer)
    @action(detail=False, methods=["post"], url_path="bulk-archive")
    def archive_assets(self, request: Request) -> Response:
        """Archive each asset that is not on loan. A repeat changes nothing."""
        body = self.validate_body(BulkAssetArchiveSerializer)
        return self.build_response(services.archive_assets(actor=self.user, **body))
