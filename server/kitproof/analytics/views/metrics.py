from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.analytics import asset_metrics, serializers
from kitproof.analytics.downtime import compute_downtime, list_outages
from kitproof.analytics.inspection_metrics import compute_inspection_metrics
from kitproof.analytics.issue_metrics import compute_resolution_times
from kitproof.analytics.lifecycle import list_conditions, list_usage_weeks
from kitproof.analytics.loan_metrics import count_write_offs
from kitproof.analytics.performance import compute_performance
from kitproof.analytics.scope import Scope
from kitproof.analytics.site_metrics import compare_sites
from kitproof.api.views import BaseView, TenantViewSet
from kitproof.assets.models import Asset
from kitproof.core.roles import Role


class ScopedView(BaseView):
    def validate_scope(self) -> Scope:
        return Scope(self.user.organisation_id, **self.validate_query(serializers.ScopeSerializer))


class PerformanceView(ScopedView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(parameters=[serializers.ScopeSerializer], responses=serializers.PerformanceSerializer)
    def get(self, request: Request) -> Response:
        """Return the rates and counts of each user and team, ordered by name."""
        return Response(serializers.PerformanceSerializer(compute_performance(self.validate_scope())).data)


class AnalyticsView(ScopedView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(parameters=[serializers.ScopeSerializer], responses=serializers.AnalyticsSerializer)
    def get(self, request: Request) -> Response:
        """`teamId` selects the inspections of the team's members and the assets it is responsible for."""
        scope = self.validate_scope()
        metrics = {
            "compliance": asset_metrics.compute_compliance(scope),
            "inspections": compute_inspection_metrics(scope),
            "downtime": compute_downtime(list_outages(scope)),
            "resolution": compute_resolution_times(scope),
            "utilisation": asset_metrics.compute_utilisation(scope),
            "write_offs": count_write_offs(scope),
        }
        return Response(serializers.AnalyticsSerializer(metrics).data)


class SiteComparisonView(BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(
        parameters=[serializers.MetricPeriodSerializer], responses=serializers.SiteComparisonSerializer
    )
    def get(self, request: Request) -> Response:
        """Return the figures of each site, ordered by name."""
        scope = Scope(self.user.organisation_id, **self.validate_query(serializers.MetricPeriodSerializer))
        return Response(serializers.SiteComparisonSerializer({"sites": compare_sites(scope)}).data)


class AssetLifecycleViewSet(TenantViewSet):
    model = Asset
    serializer_class = serializers.AssetLifecycleSerializer
    minimum_roles = {"get_lifecycle": Role.STAFF}

    @action(detail=True, url_path="lifecycle")
    def get_lifecycle(self, request: Request, pk: UUID) -> Response:
        """Return the asset's latest condition scores and its hours on loan by week."""
        asset = self.get_object()
        return self.build_response(
            {"conditions": list_conditions(asset), "usage_weeks": list_usage_weeks(asset)}
        )
