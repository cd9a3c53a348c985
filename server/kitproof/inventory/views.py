from uuid import UUID

from django.db.models import F, QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from kitproof.api.downloads import CSV_CONTENT_TYPE, CSV_RESPONSES, build_file_headers
from kitproof.api.filters import CamelCaseFilterSet
from kitproof.api.views import BaseView, FieldRecordViewSet, FileViewMixin
from kitproof.assets.filters import MultiAssetRecordFilterSet
from kitproof.core.roles import Role
from kitproof.inventory import serializers
from kitproof.inventory.exports import export_stocktake_csv
from kitproof.inventory.models import Stocktake, Transfer
from kitproof.inventory.stocktakes import submit_stocktake
from kitproof.inventory.transfers import transfer_assets


class TransferViewSet(ListModelMixin, RetrieveModelMixin, FieldRecordViewSet):
    model = Transfer
    serializer_class = serializers.TransferSerializer
    filterset_class = MultiAssetRecordFilterSet
    ordering = ("-moved_at", "-id")
    minimum_roles = dict.fromkeys(["list", "retrieve", "create"], Role.SUPERVISOR)

    @extend_schema(
        request=serializers.TransferInputSerializer,
        responses={200: serializers.TransferSerializer, 201: serializers.TransferSerializer},
    )
    def create(self, request: Request) -> Response:
        """Move assets to a site, except one that was moved after this transfer was made."""
        return self.create_record_once(serializers.TransferInputSerializer, transfer_assets)


class StocktakeFilterSet(CamelCaseFilterSet):
    site_id = filters.UUIDFilter()


class StocktakeViewSet(ListModelMixin, RetrieveModelMixin, FieldRecordViewSet):
    model = Stocktake
    filterset_class = StocktakeFilterSet
    ordering = ("-submitted_at", "-id")
    minimum_roles = dict.fromkeys(["list", "retrieve", "create"], Role.STAFF)

    def get_serializer_class(self) -> type[Serializer]:
        is_list = self.action == "list"
        return serializers.StocktakeSummarySerializer if is_list else serializers.StocktakeSerializer

    def get_queryset(self) -> QuerySet[Stocktake]:
        stocktakes: QuerySet[Stocktake] = super().get_queryset()
        if self.action != "list":
            return stocktakes
        return stocktakes.annotate(
            found_count=F("found_asset_ids__len"),
            missing_count=F("missing_asset_ids__len"),
            unexpected_count=F("unexpected_asset_ids__len"),
        ).defer("found_asset_ids", "missing_asset_ids", "unexpected_asset_ids", "on_loan_asset_ids")

    @extend_schema(
        request=serializers.StocktakeInputSerializer,
        responses={200: serializers.StocktakeSerializer, 201: serializers.StocktakeSerializer},
    )
    def create(self, request: Request) -> Response:
        """Compare the scanned assets with the register. No asset is moved or marked as missing."""
        return self.create_record_once(serializers.StocktakeInputSerializer, submit_stocktake)


class StocktakeCsvView(FileViewMixin, BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(operation_id="stocktakes_export", responses=CSV_RESPONSES)
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """Return one row for each asset of the stocktake."""
        stocktake = get_object_or_404(Stocktake.get_visible_rows(self.user), pk=pk)
        return HttpResponse(
            export_stocktake_csv(actor=self.user, stocktake=stocktake),
            content_type=CSV_CONTENT_TYPE,
            headers=build_file_headers("stocktake.csv"),
        )
