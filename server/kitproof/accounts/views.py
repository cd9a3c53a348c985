from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts import serializers
from kitproof.accounts.models import Site, Team, User
from kitproof.accounts.passwords import change_password
from kitproof.accounts.registration import is_registration_open, register_organisation
from kitproof.accounts.sessions import (
    authenticate_credentials,
    create_session,
    end_session,
    refresh_access_token,
)
from kitproof.accounts.teams import create_team
from kitproof.accounts.users import create_user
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


class PasswordChangeView(BaseView):
    minimum_roles = {"post": Role.STAFF}
    allows_temporary_password = True

    @extend_schema(
        request=serializers.PasswordChangeSerializer, responses=serializers.SessionTokensSerializer
    )
    def post(self, request: Request) -> Response:
        tokens = change_password(actor=self.user, **self.validate_body(serializers.PasswordChangeSerializer))
        return Response(serializers.SessionTokensSerializer(tokens).data)


class TeamViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = Team
    serializer_class = serializers.TeamSerializer
    ordering = ("name", "id")
    minimum_roles = {"list": Role.STAFF, "retrieve": Role.STAFF}

    @extend_schema(request=serializers.TeamInputSerializer)
    def create(self, request: Request) -> Response:
        team = create_team(actor=self.user, **self.validate_body(serializers.TeamInputSerializer))
        return self.build_response(team, status.HTTP_201_CREATED)


class UserViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = User
    serializer_class = serializers.UserSerializer
    ordering = ("name", "id")
    minimum_roles = {"list": Role.STAFF, "retrieve": Role.STAFF}

    @extend_schema(request=serializers.NewUserSerializer)
    def create(self, request: Request) -> Response:
        user = create_user(actor=self.user, **self.validate_body(serializers.NewUserSerializer))
        return self.build_response(user, status.HTTP_201_CREATED)
