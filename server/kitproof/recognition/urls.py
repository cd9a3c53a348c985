from django.urls import path

from kitproof.recognition.views import BarcodeView, RecognitionView, ReferencePhotoView

urlpatterns = [
    path("recognise", RecognitionView.as_view()),
    path("assets/<uuid:pk>/reference-photos", ReferencePhotoView.as_view()),
    path("assets/<uuid:pk>/barcodes", BarcodeView.as_view()),
]
