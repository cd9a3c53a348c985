from django.urls import path

from kitproof.vision.views import LabelSheetView, RecognitionView, ReferencePhotoView

urlpatterns = [
    path("recognise", RecognitionView.as_view()),
    path("assets/labels.pdf", LabelSheetView.as_view()),
    path("assets/<uuid:pk>/reference-photos", ReferencePhotoView.as_view()),
]
