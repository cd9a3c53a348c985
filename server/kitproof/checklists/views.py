from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.checklists.models import Template
from kitproof.checklists.serializers import TemplateInputSerializer, TemplateSerializer
from kitproof.checklists.services import create_template
from kitproof.core.roles import Role
from kitproof.core.views import TenantViewSet


class TemplateViewSet(ListModelMixin, RetrieveModelMixin, TenantViewSet):
    model = Template
    serializer_class = TemplateSerializer
    ordering = ("name", "id")
    minimum_roles = {"list": Role.STAFF, "retrieve": Role.STAFF, "create": Role.ADMIN}

    @extend_schema(request=TemplateInputSerializer)
    def create(self, request: Request) -> Response:
        template = create_template(actor=self.user, **self.validate_body(TemplateInputSerializer))
        return self.build_response(template, status.HTTP_201_CREATED)
