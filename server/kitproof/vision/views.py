from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.assets.models import Asset
from kitproof.assets.serializers import AssetSerializer
from kitproof.core.downloads import PDF_RESPONSES, build_pdf_response
from kitproof.core.roles import Role
from kitproof.core.views import BaseView, FileViewMixin
from kitproof.vision import serializers
from kitproof.vision.label_sheets import render_label_sheets
from kitproof.vision.selectors import list_assets_to_label
from kitproof.vision.services import add_reference_photo


class RecognitionView(BaseView):
    parser_classes = [MultiPartParser]
    minimum_roles = {"post": Role.STAFF}

    @extend_schema(
        request=serializers.RecognitionInputSerializer, responses=serializers.CandidateSerializer(many=True)
    )
    def post(self, request: Request) -> Response:
        """Return up to three assets that the photo may show, best first. The photo is not stored."""
        # Imported here, so that a process that recognises nothing does not load OpenCV.
        from kitproof.vision.recognition import recognise_photo

        photo = self.validate_body(serializers.RecognitionInputSerializer)["photo"]
        candidates = recognise_photo(organisation_id=self.user.organisation_id, photo=photo)
        return Response(serializers.CandidateSerializer(candidates, many=True).data)


class ReferencePhotoView(BaseView):
    minimum_roles = {"post": Role.SUPERVISOR}

    @extend_schema(request=serializers.ReferencePhotoInputSerializer, responses=AssetSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Add one reference photo. An asset that already has five gives 409 `reference_photos_full`."""
        asset = get_object_or_404(Asset.get_visible_rows(self.user), pk=pk)
        fields = self.validate_body(serializers.ReferencePhotoInputSerializer)
        return Response(AssetSerializer(add_reference_photo(actor=self.user, asset=asset, **fields)).data)


class LabelSheetView(FileViewMixin, BaseView):
    minimum_roles = {"get": Role.SUPERVISOR}

    @extend_schema(parameters=[serializers.LabelQuerySerializer], responses=PDF_RESPONSES)
    def get(self, request: Request) -> HttpResponse:
        """Return A4 sheets of QR labels for the unarchived assets: all of them, one site's, or one."""
        assets = list_assets_to_label(user=self.user, **self.validate_query(serializers.LabelQuerySerializer))
        return build_pdf_response(render_label_sheets(assets), "labels")
