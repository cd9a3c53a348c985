from kitproof.assets.views import AssetViewSet
from kitproof.core.routing import build_resource_urls

urlpatterns = build_resource_urls("assets", AssetViewSet)
