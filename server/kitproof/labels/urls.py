from django.urls import path

from kitproof.labels.views import LabelSheetView, handle_label_page

urlpatterns = [
    path("a/<uuid:asset_id>", handle_label_page, name="label-page"),
    path("assets/labels.pdf", LabelSheetView.as_view()),
]
