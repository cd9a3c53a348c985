from django.urls import path

from kitproof.analytics.views import metrics, records
from kitproof.api.routing import build_resource_urls

urlpatterns = [
    path("performance", metrics.PerformanceView.as_view()),
    path("analytics", metrics.AnalyticsView.as_view()),
    path("analytics/sites", metrics.SiteComparisonView.as_view()),
    *build_resource_urls("analytics/assets", records.CountedAssetViewSet),
    *build_resource_urls("analytics/assignments", records.CountedAssignmentViewSet),
    *build_resource_urls("analytics/idle-assets", records.IdleAssetViewSet),
    *build_resource_urls("analytics/inspections", records.CountedInspectionViewSet),
    *build_resource_urls("analytics/loans", records.CountedLoanViewSet),
    *build_resource_urls("analytics/outages", records.OutageViewSet),
    *build_resource_urls("analytics/resolved-issues", records.ResolvedIssueViewSet),
    *build_resource_urls("analytics/write-offs", records.WriteOffViewSet),
    *build_resource_urls("assets", metrics.AssetLifecycleViewSet),
]
