from django.urls import path

from kitproof.api.routing import build_resource_urls
from kitproof.privacy import views

urlpatterns = [
    path("me/export", views.OwnExportView.as_view()),
    path("users/<uuid:pk>/export", views.UserExportView.as_view()),
    path("organisation/retention-preview", views.RetentionPreviewView.as_view()),
    *build_resource_urls("data-requests", views.DataRequestViewSet),
]
