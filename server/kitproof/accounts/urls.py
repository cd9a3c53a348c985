from django.urls import path

from kitproof.accounts.views import auth, borrowers, organisations, users
from kitproof.accounts.views.password_page import handle_password_page
from kitproof.api.routing import build_resource_urls

urlpatterns = [
    path("auth/login", auth.LoginView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/session-status", auth.SessionStatusView.as_view()),
    path("auth/shared-mode", auth.SharedModeView.as_view()),
    path("auth/logout", auth.LogoutView.as_view()),
    path("auth/password", auth.PasswordChangeView.as_view()),
    path("auth/reset", auth.PasswordResetView.as_view()),
    path("set-password", handle_password_page, name="set-password"),
    path("me", users.CurrentUserView.as_view()),
    path("organisation", organisations.OrganisationView.as_view()),
    *build_resource_urls("teams", organisations.TeamViewSet),
    *build_resource_urls("borrowers", borrowers.BorrowerViewSet),
]
