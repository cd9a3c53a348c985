from kitproof.checklists.views import TemplateViewSet
from kitproof.core.routing import build_resource_urls

urlpatterns = build_resource_urls("templates", TemplateViewSet)
