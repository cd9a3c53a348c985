from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts import serializers
from kitproof.accounts.models import Site
from kitproof.accounts.registration import is_registration_open, register_organisation
from kitproof.accounts.sessions import (
    authenticate_credentials,
    create_session,
    end_session,
    refresh_access_token,
)
from kitproof.core.roles import Role
from kitproof.core.views import BaseView, PublicView, TenantViewSet


class RegistrationView(PublicView):
    @extend_schema(responses=serializers.RegistrationStatusSerializer)
    def get(self, request: Request) -> Response:
        """Report whether this server accepts a new organisation."""
        return Response(serializers.RegistrationStatusSerializer({"is_open": is_registration_open()}).data)

    @extend_schema(
        request=serializers.RegistrationSerializer, responses={201: serializers.SessionTokensSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create an organisation with its first site, first Admin and starter templates."""
        admin = register_organisation(**self.validate_body(serializers.RegistrationSerializer))
        return Response(
            serializers.SessionTokensSerializer(create_session(admin)).data, status.HTTP_201_CREATED
        )


class LoginView(PublicView):
    @extend_schema(request=serializers.CredentialsSerializer, responses=serializers.SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        user = authenticate_credentials(**self.validate_body(serializers.CredentialsSerializer))
        return Response(serializers.SessionTokensSerializer(create_session(user)).data)


class RefreshView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses=serializers.AccessTokenSerializer)
    def post(self, request: Request) -> Response:
        return Response(
            {"access": refresh_access_token(**self.validate_body(serializers.RefreshTokenSerializer))}
        )


class LogoutView(PublicView):
    @extend_schema(request=serializers.RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        end_session(**self.validate_body(serializers.RefreshTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(BaseView):
    minimum_roles = {"get": Role.STAFF}
    allows_temporary_password = True

    @extend_schema(responses=serializers.CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.CurrentUserSerializer(self.user).data)


class SiteViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = Site
    serializer_class = serializers.SiteSerializer
    ordering = ("name", "id")
    minimum_roles = {"list": Role.STAFF, "retrieve": Role.STAFF}
