from django.urls import path

from kitproof.api.routing import build_resource_urls
from kitproof.notifications.views import NotificationSettingsView, NotificationViewSet, PushTokenView

urlpatterns = [
    *build_resource_urls("notifications", NotificationViewSet),
    path("me/notification-settings", NotificationSettingsView.as_view()),
    path("me/push-token", PushTokenView.as_view()),
]
