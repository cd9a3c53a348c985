from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts import serializers, users
from kitproof.accounts.filters import UserFilterSet
from kitproof.accounts.models import User
from kitproof.api.views import NameOrderedViewSet
from kitproof.core.roles import Role
from kitproof.workflows.users import update_user


class UserViewSet(ListModelMixin, RetrieveModelMixin, NameOrderedViewSet):
    model = User
    serializer_class = serializers.UserSerializer
    filterset_class = UserFilterSet
    minimum_roles = {"list": Role.STAFF, "retrieve": Role.STAFF}

    @extend_schema(
        request=serializers.NewUserSerializer, responses={200: serializer_class, 201: serializer_class}
    )
    def create(self, request: Request) -> Response:
        """Add a user. Without `temporaryPassword`, the user is invited by email."""
        return self.create_record_once(serializers.NewUserSerializer, users.create_user)

    @extend_schema(request=serializers.UserInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        """An `email` for a borrower without `canSignIn` gives them a sign-in, and invites them."""
        user = self.get_object()
        changes = self.validate_body(serializers.UserInputSerializer)
        return self.build_response(update_user(actor=self.user, user=user, **changes))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="invitation")
    def resend_invitation(self, request: Request, pk: UUID) -> Response:
        """Email a new invitation. Earlier links and a temporary password stop working."""
        return self.build_response(users.resend_invitation(actor=self.user, user=self.get_object()))

    @extend_schema(request=serializers.TemporaryPasswordSerializer)
    @action(detail=True, methods=["post"], url_path="temporary-password")
    def set_temporary_password(self, request: Request, pk: UUID) -> Response:
        """Replace another user's password and end their sessions."""
        user = self.get_object()
        body = self.validate_body(serializers.TemporaryPasswordSerializer)
        return self.build_response(users.set_temporary_password(actor=self.user, user=user, **body))
