from django.urls import path

from kitproof.operations.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
