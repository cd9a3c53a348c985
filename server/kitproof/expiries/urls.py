from django.urls import path

from kitproof.expiries.views import CertificateExpiriesView

urlpatterns = [path("certificate-expiries", CertificateExpiriesView.as_view())]
