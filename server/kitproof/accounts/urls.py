from django.urls import path

from kitproof.accounts import views
from kitproof.core.routing import build_resource_urls

urlpatterns = [
    path("auth/register", views.RegistrationView.as_view()),
    path("auth/login", views.LoginView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("auth/password", views.PasswordChangeView.as_view()),
    path("me", views.CurrentUserView.as_view()),
    *build_resource_urls("sites", views.SiteViewSet),
    *build_resource_urls("teams", views.TeamViewSet),
    *build_resource_urls("users", views.UserViewSet),
]
