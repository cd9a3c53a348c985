from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView
from kitproof.assets.models import Asset
from kitproof.assets.serializers import AssetSerializer
from kitproof.core.roles import Role
from kitproof.recognition import serializers
from kitproof.recognition.services import add_reference_photo, link_barcode


class RecognitionView(BaseView):
    parser_classes = [MultiPartParser]
    minimum_roles = {"post": Role.STAFF}

    @extend_schema(
        request=serializers.RecognitionInputSerializer, responses=serializers.CandidateSerializer(many=True)
    )
    def post(self, request: Request) -> Response:
        """Return up to three assets that the photo may show, best first. The photo is not stored."""
        # Imported here, so that a process that recognises nothing does not load OpenCV.
        from kitproof.recognition.matching import recognise_photo

        fields = self.validate_body(serializers.RecognitionInputSerializer)
        candidates = recognise_photo(user=self.user, **fields)
        return Response(serializers.CandidateSerializer(candidates, many=True).data)


class ReferencePhotoView(BaseView):
    minimum_roles = {"post": Role.SUPERVISOR}

    @extend_schema(request=serializers.ReferencePhotoInputSerializer, responses=AssetSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Add one reference photo. An asset that already has five gives 409 `reference_photos_full`."""
        asset = get_object_or_404(Asset.get_visible_rows(self.user), pk=pk)
        fields = self.validate_body(serializers.ReferencePhotoInputSerializer)
        return Response(AssetSerializer(add_reference_photo(actor=self.user, asset=asset, **fields)).data)


class BarcodeView(BaseView):
    minimum_roles = {"post": Role.SUPERVISOR}

    @extend_schema(request=serializers.BarcodeInputSerializer, responses=AssetSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Link one barcode. An asset that already has 10 gives 409 `barcodes_full`."""
        asset = get_object_or_404(Asset.get_visible_rows(self.user), pk=pk)
        fields = self.validate_body(serializers.BarcodeInputSerializer)
        return Response(AssetSerializer(link_barcode(actor=self.user, asset=asset, **fields)).data)
