from kitproof.api.routing import build_resource_urls
from kitproof.inspections.views import InspectionViewSet

urlpatterns = build_resource_urls("inspections", InspectionViewSet)
