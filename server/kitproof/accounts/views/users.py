from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts import serializers, users
from kitproof.api.views import BaseView
from kitproof.core.roles import Role


class CurrentUserView(BaseView):
    minimum_roles = {"get": Role.STAFF, "patch": Role.STAFF}
    allows_temporary_password = True

    @extend_schema(responses=serializers.CurrentUserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.CurrentUserSerializer(self.user).data)

    @extend_schema(request=serializers.ProfileSerializer, responses=serializers.CurrentUserSerializer)
    def patch(self, request: Request) -> Response:
        user = users.update_profile(actor=self.user, **self.validate_body(serializers.ProfileSerializer))
        return Response(serializers.CurrentUserSerializer(user).data)
