from kitproof.api.routing import build_resource_urls
from kitproof.qualifications.views import QualificationTypeViewSet, QualificationViewSet

urlpatterns = [
    *build_resource_urls("qualification-types", QualificationTypeViewSet),
    *build_resource_urls("qualifications", QualificationViewSet),
]
