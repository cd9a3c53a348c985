from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import NameOrderedViewSet
from kitproof.checklists import services
from kitproof.checklists.models import Template
from kitproof.checklists.serializers import (
    TemplateEditSerializer,
    TemplateInputSerializer,
    TemplateSerializer,
)
from kitproof.core.roles import Role


class TemplateViewSet(ListModelMixin, RetrieveModelMixin, NameOrderedViewSet):
    model = Template
    serializer_class = TemplateSerializer
    minimum_roles = {"list": Role.STAFF, "retrieve": Role.STAFF}

    @extend_schema(
        request=TemplateInputSerializer, responses={200: TemplateSerializer, 201: TemplateSerializer}
    )
    def create(self, request: Request) -> Response:
        return self.create_record_once(TemplateInputSerializer, services.create_template)

    @extend_schema(request=TemplateEditSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        """Save a new version. `items` replaces the whole list. A stale `version` gives 409."""
        template = self.get_object()
        # Partial validation would also skip the required fields and defaults of each item.
        changes = self._validate_input(TemplateEditSerializer, request.data, partial=False)
        return self.build_response(services.update_template(actor=self.user, template=template, **changes))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="review")
    def review_template(self, request: Request, pk: UUID) -> Response:
        template = services.mark_template_reviewed(actor=self.user, template=self.get_object())
        return self.build_response(template)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="restore")
    def restore_template(self, request: Request, pk: UUID) -> Response:
        return self.build_response(services.restore_template(actor=self.user, template=self.get_object()))
