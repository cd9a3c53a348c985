from django.urls import path

from kitproof.api.routing import build_resource_urls
from kitproof.certificates.views import CertificateTypeViewSet, CertificateViewSet, VisitView

urlpatterns = [
    path("certificate-visits", VisitView.as_view()),
    *build_resource_urls("certificate-types", CertificateTypeViewSet),
    *build_resource_urls("certificates", CertificateViewSet),
]
