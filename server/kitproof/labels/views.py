from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from kitproof.api.downloads import PDF_RESPONSES, build_pdf_response
from kitproof.api.views import BaseView, FileViewMixin
from kitproof.core.roles import Role
from kitproof.labels import serializers
from kitproof.labels.selectors import list_assets_to_label
from kitproof.labels.sheets import render_label_sheets


class LabelSheetView(FileViewMixin, BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(parameters=[serializers.LabelQuerySerializer], responses=PDF_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        """Return A4 sheets of QR labels for the unarchived assets: all of them, one site's, or one."""
        assets = list_assets_to_label(user=self.user, **self.validate_query(serializers.LabelQuerySerializer))
        return build_pdf_response(render_label_sheets(assets), "labels")
