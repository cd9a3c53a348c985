from django.urls import path

from kitproof.analytics import views
from kitproof.api.routing import build_resource_urls

urlpatterns = [
    path("performance", views.PerformanceView.as_view()),
    path("analytics", views.AnalyticsView.as_view()),
    *build_resource_urls("analytics/idle-assets", views.IdleAssetViewSet),
    *build_resource_urls("assets", views.AssetLifecycleViewSet),
]
