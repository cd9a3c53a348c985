from kitproof.api.routing import build_resource_urls
from kitproof.loans.views.loan_requests import AvailableAssetViewSet, LoanRequestViewSet
from kitproof.loans.views.loans import LoanViewSet

urlpatterns = [
    *build_resource_urls("loans", LoanViewSet),
    *build_resource_urls("loan-requests", LoanRequestViewSet),
    *build_resource_urls("available-assets", AvailableAssetViewSet),
]
