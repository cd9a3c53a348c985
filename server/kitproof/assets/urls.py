from kitproof.api.routing import build_resource_urls
from kitproof.assets.views import AssetViewSet

urlpatterns = build_resource_urls("assets", AssetViewSet)
