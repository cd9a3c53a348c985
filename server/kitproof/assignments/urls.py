from kitproof.api.routing import build_resource_urls
from kitproof.assignments.views import AssignmentViewSet

urlpatterns = build_resource_urls("assignments", AssignmentViewSet)
