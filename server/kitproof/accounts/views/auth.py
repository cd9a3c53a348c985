from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts import auth_serializers as serializers
from kitproof.accounts.models import Session
from kitproof.accounts.password_links import request_password_reset
from kitproof.accounts.passwords import change_password
from kitproof.accounts.rate_limits import clear_attempts, count_attempt, get_client_address
from kitproof.accounts.sessions import (
    end_session,
    get_sign_in_email,
    list_ended_session_ids,
    refresh_access_token,
    sign_in_user,
)
from kitproof.accounts.shared_mode import record_shared_mode
from kitproof.api.views import BaseView, PublicView
from kitproof.core.roles import Role


class LoginView(PublicView):
    @extend_schema(request=serializers.CredentialsSerializer, responses=serializers.SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        credentials = self.validate_body(serializers.CredentialsSerializer)
        count_attempt("sign_in_per_address", get_client_address(request))
        email = credentials.get("email") or get_sign_in_email(credentials["user_id"])
        count_attempt("sign_in_per_account", email)
        tokens = sign_in_user(email=email, password=credentials["password"])
        clear_attempts("sign_in_per_account", email)
        return Response(serializers.SessionTokensSerializer(tokens).data)


class RefreshView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses=serializers.AccessTokenSerializer)
    def post(self, request: Request) -> Response:
        return Response(
            {"access": refresh_access_token(**self.validate_body(serializers.RefreshTokenSerializer))}
        )


class SessionStatusView(PublicView):
    @extend_schema(request=serializers.SessionIdsSerializer, responses=serializers.SessionStatusSerializer)
    def post(self, request: Request) -> Response:
        """Return which sessions of a shared device have ended. An unknown id counts as ended."""
        ended_ids = list_ended_session_ids(**self.validate_body(serializers.SessionIdsSerializer))
        return Response(serializers.SessionStatusSerializer({"ended_session_ids": ended_ids}).data)


class SharedModeView(BaseView):
    minimum_roles = {"post": Role.SUPERVISOR}

    @extend_schema(request=serializers.SharedModeSerializer, responses=serializers.SessionIdSerializer)
    def post(self, request: Request) -> Response:
        """Record in the audit trail that the user turned shared mode on or off on the session's device."""
        record_shared_mode(actor=self.user, **self.validate_body(serializers.SharedModeSerializer))
        session = cast("Session", request.auth)
        return Response(serializers.SessionIdSerializer({"session_id": session.id}).data)


class LogoutView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(**self.validate_body(serializers.RefreshTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicView):
    @extend_schema(request=serializers.PasswordResetSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a reset link. The response is the same whether or not a user has the address."""
        email = self.validate_body(serializers.PasswordResetSerializer)["email"]
        count_attempt("reset_per_address", get_client_address(request))
        count_attempt("reset_per_account", email)
        request_password_reset(email=email)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordChangeView(BaseView):
    minimum_roles = {"post": Role.STAFF}
    allows_temporary_password = True

    @extend_schema(
        request=serializers.PasswordChangeSerializer, responses=serializers.SessionTokensSerializer
    )
    def post(self, request: Request) -> Response:
        """Change the password, invalidate every token of the user and return new ones."""
        passwords = self.validate_body(serializers.PasswordChangeSerializer)
        tokens = change_password(session=cast("Session", request.auth), **passwords)
        return Response(serializers.SessionTokensSerializer(tokens).data)
