from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.accounts import organisations, serializers
from kitproof.accounts.models import Site
from kitproof.api.views import NameOrderedViewSet
from kitproof.core.roles import Role
from kitproof.workflows.sites import update_site


class SiteViewSet(ListModelMixin, RetrieveModelMixin, NameOrderedViewSet):
    model = Site
    serializer_class = serializers.SiteSerializer
    minimum_roles = {"list": Role.STAFF, "retrieve": Role.STAFF}

    @extend_schema(
        request=serializers.NewSiteSerializer, responses={200: serializer_class, 201: serializer_class}
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(serializers.NewSiteSerializer, organisations.create_site)

    @extend_schema(request=serializers.SiteInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        site = self.get_object()
        changes = self.validate_body(serializers.SiteInputSerializer)
        return self.build_response(update_site(actor=self.user, site=site, **changes))

    def destroy(self, request: Request, pk: UUID) -> Response:
        """Delete a site that no record refers to and that is not the only one."""
        organisations.delete_site(actor=self.user, site=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
