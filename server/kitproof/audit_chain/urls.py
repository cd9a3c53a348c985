from django.urls import path

from kitproof.audit_chain.views import ChainVerificationView

urlpatterns = [path("audit-entries/verify", ChainVerificationView.as_view())]
