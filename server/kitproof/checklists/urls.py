from kitproof.api.routing import build_resource_urls
from kitproof.checklists.views import TemplateViewSet

urlpatterns = build_resource_urls("templates", TemplateViewSet)
