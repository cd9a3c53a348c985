from kitproof.api.routing import build_resource_urls
from kitproof.issues.views import IssueViewSet

urlpatterns = build_resource_urls("issues", IssueViewSet)
