from django.urls import path

from kitproof.audit.views import ChainVerificationView

urlpatterns = [path("audit-entries/verify", ChainVerificationView.as_view())]
