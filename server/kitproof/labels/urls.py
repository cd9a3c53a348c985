from django.urls import path

from kitproof.labels.views import LabelSheetView

urlpatterns = [path("assets/labels.pdf", LabelSheetView.as_view())]
