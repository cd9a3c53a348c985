from django.urls import path

from kitproof.api.routing import build_resource_urls
from kitproof.inventory.views import StocktakeCsvView, StocktakeViewSet, TransferViewSet

urlpatterns = [
    path("stocktakes/<uuid:pk>.csv", StocktakeCsvView.as_view()),
    *build_resource_urls("stocktakes", StocktakeViewSet),
    *build_resource_urls("transfers", TransferViewSet),
]
