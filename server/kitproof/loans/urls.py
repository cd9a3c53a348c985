from kitproof.api.routing import build_resource_urls
from kitproof.loans.views import LoanRequestViewSet, LoanViewSet

urlpatterns = [
    *build_resource_urls("loans", LoanViewSet),
    *build_resource_urls("loan-requests", LoanRequestViewSet),
]
