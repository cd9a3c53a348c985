"""The records behind each figure. A list and its figure share one selector, so they cannot disagree."""

from collections.abc import Callable
from typing import Any

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.analytics import filters, serializers
from kitproof.analytics.asset_metrics import select_idle_assets
from kitproof.analytics.downtime import group_by_asset, list_outages, merge_outages
from kitproof.analytics.inspection_metrics import select_inspections
from kitproof.analytics.issue_metrics import select_resolved_issues
from kitproof.analytics.loan_metrics import select_loans, select_write_offs
from kitproof.analytics.performance import select_assignments
from kitproof.analytics.scope import Scope
from kitproof.analytics.views.metrics import ScopedView
from kitproof.api.views import TenantViewSet
from kitproof.assets.models import Asset
from kitproof.assets.serializers import AssetSerializer
from kitproof.assignments.models import Assignment
from kitproof.core.roles import Role
from kitproof.inspections.models import Inspection
from kitproof.inspections.serializers import InspectionSerializer
from kitproof.issues.models import Issue
from kitproof.issues.serializers import IssueSerializer
from kitproof.loans.models import Loan
from kitproof.loans.serializers import LoanSerializer


class MetricRecordViewSet(ScopedView, TenantViewSet):
    minimum_roles = {"list": Role.SUPERVISOR}
    select_rows: Callable[[Scope], QuerySet[Any]]
    prefetched_relations: tuple[str, ...] = ()

    @extend_schema(parameters=[serializers.ScopeSerializer])
    def list(self, request: Request) -> Response:
        rows = self.filter_queryset(self.select_rows(self.validate_scope()))
        page = self.paginate_queryset(rows.prefetch_related(*self.prefetched_relations))
        return self.get_paginated_response(self.get_serializer(page, many=True).data)


class CountedAssetViewSet(MetricRecordViewSet):
    """List the assets that are unarchived now. The period does not apply."""

    model = Asset
    select_rows = staticmethod(Scope.get_current_assets)
    serializer_class = AssetSerializer
    filterset_class = filters.CountedAssetFilterSet
    ordering = ("sort_key", "id")


class CountedAssignmentViewSet(MetricRecordViewSet):
    """List the assignments that count in the period."""

    model = Assignment
    select_rows = staticmethod(select_assignments)
    serializer_class = serializers.CountedAssignmentSerializer
    filterset_class = filters.CountedAssignmentFilterSet
    ordering = ("-counted_at", "-id")


class CountedInspectionViewSet(MetricRecordViewSet):
    """List the inspections made in the period."""

    model = Inspection
    select_rows = staticmethod(select_inspections)
    serializer_class = InspectionSerializer
    filterset_class = filters.CountedInspectionFilterSet
    ordering = ("-checked_at", "-id")


class ResolvedIssueViewSet(MetricRecordViewSet):
    """List the issues resolved in the period."""

    model = Issue
    select_rows = staticmethod(select_resolved_issues)
    serializer_class = IssueSerializer
    filterset_class = filters.ResolvedIssueFilterSet
    ordering = ("-resolved_at", "-id")


class CountedLoanViewSet(MetricRecordViewSet):
    """List the loans that were open at any time in the period."""

    model = Loan
    select_rows = staticmethod(select_loans)
    prefetched_relations = ("returns",)
    serializer_class = LoanSerializer
    filterset_class = filters.CountedLoanFilterSet
    ordering = ("-out_at", "-id")


class WriteOffViewSet(MetricRecordViewSet):
    """List the loans that were written off in the period and not returned by its end."""

    model = Loan
    select_rows = staticmethod(select_write_offs)
    prefetched_relations = ("returns",)
    serializer_class = LoanSerializer
    filterset_class = filters.WriteOffFilterSet
    ordering = ("-written_off_at", "-id")


class IdleAssetViewSet(MetricRecordViewSet):
    """List the assets that were neither on loan nor run on a meter at any time in the period."""

    model = Asset
    select_rows = staticmethod(select_idle_assets)
    serializer_class = AssetSerializer
    ordering = ("sort_key", "id")


class OutageViewSet(ScopedView, TenantViewSet):
    model = Asset
    serializer_class = serializers.AssetOutagesSerializer
    filterset_class = filters.OutageFilterSet
    ordering = ("sort_key", "id")
    minimum_roles = {"list": Role.SUPERVISOR}

    @extend_schema(parameters=[serializers.ScopeSerializer])
    def list(self, request: Request) -> Response:
        """List the assets that were out of service in the period, each with those times."""
        outages_by_asset_id = group_by_asset(merge_outages(list_outages(self.validate_scope())))
        assets = self.filter_queryset(self.get_queryset().filter(pk__in=outages_by_asset_id))
        page = self.paginate_queryset(assets.only("sort_key")) or []
        rows = [{"id": asset.id, "outages": outages_by_asset_id[asset.id]} for asset in page]
        return self.get_paginated_response(self.get_serializer(rows, many=True).data)
