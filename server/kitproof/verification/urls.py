from django.urls import path

from kitproof.verification.views import VerificationView

urlpatterns = [path("audit-entries/verify", VerificationView.as_view())]
