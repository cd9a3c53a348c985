from django.urls import path

from kitproof.media.views import MediaFileView, MediaUploadView, MediaUrlView

urlpatterns = [
    path("media", MediaUploadView.as_view()),
    path("media/<uuid:key>", MediaUrlView.as_view()),
    path("media-files/<str:token>", MediaFileView.as_view(), name="media-file"),
]
