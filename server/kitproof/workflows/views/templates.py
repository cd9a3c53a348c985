from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView
from kitproof.checklists.models import Template
from kitproof.checklists.serializers import TemplateSerializer
from kitproof.workflows.templates import archive_template


class TemplateArchiveView(BaseView):
    @extend_schema(request=None, responses=TemplateSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Gives 409 while an asset that is not archived uses the template. Categories drop it."""
        template = get_object_or_404(Template.get_visible_rows(self.user), pk=pk)
        return Response(TemplateSerializer(archive_template(actor=self.user, template=template)).data)
