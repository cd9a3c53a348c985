from django.urls import path

from kitproof.operations.views import (
    BackupRequestView,
    BackupStatusView,
    HealthView,
    RestoreAcknowledgementView,
)

urlpatterns = [
    path("health", HealthView.as_view()),
    path("backups", BackupRequestView.as_view()),
    path("backups/status", BackupStatusView.as_view()),
    path("restores/<uuid:pk>/acknowledge", RestoreAcknowledgementView.as_view()),
]
