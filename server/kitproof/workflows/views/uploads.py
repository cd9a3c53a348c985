from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView
from kitproof.core.roles import Role
from kitproof.media import serializers
from kitproof.workflows.uploads import receive_upload


class MediaUploadView(BaseView):
    parser_classes = [MultiPartParser]
    minimum_roles = {"post": Role.STAFF}

    @extend_schema(
        request=serializers.MediaUploadSerializer,
        responses={200: serializers.MediaKeySerializer, 201: serializers.MediaKeySerializer},
    )
    def post(self, request: Request) -> Response:
        """Store a JPEG, PNG or WebP image of at most 25 MB. Too many pixels give 413 `image_too_large`.

        A `document` may also be a PDF of at most 200 pages that needs no password.
        """
        media, is_created = receive_upload(
            actor=self.user, **self.validate_body(serializers.MediaUploadSerializer)
        )
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(serializers.MediaKeySerializer(media).data, status_code)
