from kitproof.assignments.views import AssignmentViewSet
from kitproof.core.routing import build_resource_urls

urlpatterns = build_resource_urls("assignments", AssignmentViewSet)
