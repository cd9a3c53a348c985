from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import TenantViewSet
from kitproof.assets.models import Asset
from kitproof.assets.restrictions import get_readiness, list_asset_restrictions
from kitproof.assets.serializers import (
    AssetArchiveSerializer,
    AssetEditSerializer,
    AssetRestrictionsSerializer,
    AssetSerializer,
    NewAssetSerializer,
    RestrictionQuerySerializer,
)
from kitproof.core.errors import ForbiddenError
from kitproof.core.roles import Role
from kitproof.loans.filters import RegisterFilterSet
from kitproof.loans.reservations import build_intended_loan
from kitproof.qualifications.selectors import load_user_state
from kitproof.workflows import assets as services
from kitproof.workflows.missing_assets import mark_asset_found


class AssetViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = Asset
    serializer_class = AssetSerializer
    filterset_class = RegisterFilterSet
    ordering = ("sort_key", "id")
    minimum_roles = {
        "list": Role.STAFF,
        "retrieve": Role.STAFF,
        "list_restrictions": Role.STAFF,
        "create": Role.SUPERVISOR,
        "partial_update": Role.SUPERVISOR,
        "destroy": Role.SUPERVISOR,
        "archive_asset": Role.SUPERVISOR,
        "restore_asset": Role.SUPERVISOR,
        "mark_found": Role.SUPERVISOR,
    }

    @extend_schema(request=NewAssetSerializer, responses={200: AssetSerializer, 201: AssetSerializer})
    def create(self, request: Request) -> Response:
        return self.create_record_once(NewAssetSerializer, services.create_asset)

    @extend_schema(request=AssetEditSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        asset = self.get_object()
        changes = self.validate_body(AssetEditSerializer)
        return self.build_response(services.update_asset(actor=self.user, asset=asset, **changes))

    @extend_schema(responses={200: AssetSerializer, 204: None})
    def destroy(self, request: Request, pk: UUID) -> Response:
        """Delete an asset that has no history (204). An asset with history is archived instead (200)."""
        asset = services.delete_asset(actor=self.user, asset=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT) if asset.deleted_at else self.build_response(asset)

    @extend_schema(request=AssetArchiveSerializer)
    @action(detail=True, methods=["post"], url_path="archive")
    def archive_asset(self, request: Request, pk: UUID) -> Response:
        asset = self.get_object()
        fields = self.validate_body(AssetArchiveSerializer)
        return self.build_response(services.archive_asset(actor=self.user, asset=asset, **fields))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="found")
    def mark_found(self, request: Request, pk: UUID) -> Response:
        """Clear `missingSince`, and make a reinspection due."""
        return self.build_response(mark_asset_found(actor=self.user, asset=self.get_object()))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="restore")
    def restore_asset(self, request: Request, pk: UUID) -> Response:
        return self.build_response(services.restore_asset(actor=self.user, asset=self.get_object()))

    @extend_schema(parameters=[RestrictionQuerySerializer], responses=AssetRestrictionsSerializer)
    @action(detail=True, url_path="restrictions", filterset_class=None)
    def list_restrictions(self, request: Request, pk: UUID) -> Response:
        """Return every reason not to use the asset, or to take care, as its records stand now."""
        asset = self.get_object()
        query = self.validate_query(RestrictionQuerySerializer)
        if not self.user.is_supervisor and query.get("user", self.user) != self.user:
            raise ForbiddenError("permission_denied", "Staff may pass only their own id as userId.")
        at, until = query["at"], query.get("until")
        intended_loan = build_intended_loan(asset, query.get("user", self.user), until=until or at)
        user = load_user_state(asset, query["user"].id) if "user" in query else None
        restrictions = list_asset_restrictions(
            asset, at=at, until=until, user=user, intended_loan=intended_loan
        )
        result = {"readiness": get_readiness(restrictions), "restrictions": restrictions}
        return Response(AssetRestrictionsSerializer(result).data)
