from kitproof.api.routing import build_resource_urls
from kitproof.shifts.views import ShiftViewSet

urlpatterns = build_resource_urls("shifts", ShiftViewSet)
