from kitproof.annotations.views import AnnotationViewSet
from kitproof.api.routing import build_resource_urls

urlpatterns = build_resource_urls("annotations", AnnotationViewSet)
