from django.urls import path

from kitproof.media.views import MediaFileView, MediaUrlView

urlpatterns = [
    path("media/<uuid:key>", MediaUrlView.as_view()),
    path("media-files/<str:token>", MediaFileView.as_view(), name="media-file"),
]
