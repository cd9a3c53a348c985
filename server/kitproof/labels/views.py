from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import timezone
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import Throttled
from rest_framework.request import Request

from kitproof.accounts.rate_limits import count_attempt, get_client_address
from kitproof.api.downloads import PDF_RESPONSES, build_pdf_response
from kitproof.api.views import BaseView, FileViewMixin
from kitproof.core.roles import Role
from kitproof.labels import serializers
from kitproof.labels.layouts import LAYOUTS_BY_SIZE
from kitproof.labels.public_status import PublicStatus, find_public_status
from kitproof.labels.selectors import list_assets_to_label
from kitproof.labels.sheets import render_label_sheets


class LabelSheetView(FileViewMixin, BaseView):
    minimum_roles = {"get": Role.SUPERVISOR, "post": Role.SUPERVISOR}

    @extend_schema(parameters=[serializers.LabelQuerySerializer], responses=PDF_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        """Return A4 sheets of QR labels for the unarchived assets: all of them, one site's, or one."""
        return self.build_response(self.validate_query(serializers.LabelQuerySerializer))

    @extend_schema(request=serializers.LabelSelectionSerializer, responses=PDF_RESPONSES)
    def post(self, request: Request) -> HttpResponse:
        """Return A4 sheets of QR labels for the unarchived assets in `assetIds`. It stores nothing."""
        return self.build_response(self.validate_body(serializers.LabelSelectionSerializer))

    def build_response(self, parameters: dict[str, Any]) -> HttpResponse:
        layout = LAYOUTS_BY_SIZE[parameters.pop("size")]
        start_index = parameters.pop("start_position") - 1
        assets = list_assets_to_label(user=self.user, **parameters)
        return build_pdf_response(render_label_sheets(assets, layout, start_index=start_index), "labels")


@require_safe
def handle_label_page(request: HttpRequest, asset_id: UUID) -> HttpResponse:
    """An unknown `asset_id` gets the same page as an asset whose status is not public."""
    try:
        count_attempt("label_page_per_address", get_client_address(Request(request)))
    except Throttled:
        return render_label_page(request, asset_id, status=None, is_throttled=True)
    return render_label_page(request, asset_id, status=find_public_status(asset_id, at=timezone.now()))


def render_label_page(
    request: HttpRequest, asset_id: UUID, *, status: PublicStatus | None, is_throttled: bool = False
) -> HttpResponse:
    response = render(
        request,
        "labels/asset.html",
        {"asset_id": asset_id, "status": status, "is_throttled": is_throttled},
        status=HTTPStatus.TOO_MANY_REQUESTS if is_throttled else HTTPStatus.OK,
    )
    response["X-Robots-Tag"] = "noindex, nofollow"
    return response
