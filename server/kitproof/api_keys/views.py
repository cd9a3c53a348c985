from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import TenantViewSet
from kitproof.api_keys import services
from kitproof.api_keys.models import ApiKey
from kitproof.api_keys.serializers import ApiKeySerializer, IssuedApiKeySerializer, NewApiKeySerializer


class ApiKeyViewSet(ListModelMixin, TenantViewSet):
    model = ApiKey
    serializer_class = ApiKeySerializer
    ordering = ("-created_at", "-id")

    @extend_schema(request=NewApiKeySerializer, responses={201: IssuedApiKeySerializer})
    def create(self, request: Request) -> Response:
        """`Authorization: Api-Key <key>` reads `/reports/*` while the key's creator is an active Admin."""
        api_key, secret = services.create_api_key(actor=self.user, **self.validate_body(NewApiKeySerializer))
        serializer = IssuedApiKeySerializer(api_key, context={"secret": secret})
        return Response(serializer.data, status.HTTP_201_CREATED)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="revoke")
    def revoke_api_key(self, request: Request, pk: UUID) -> Response:
        """The key stops working at once and for good. Safe to repeat."""
        return self.build_response(services.revoke_api_key(actor=self.user, api_key=self.get_object()))
