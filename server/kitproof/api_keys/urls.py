from kitproof.api.routing import build_resource_urls
from kitproof.api_keys.views import ApiKeyViewSet

urlpatterns = build_resource_urls("api-keys", ApiKeyViewSet)
