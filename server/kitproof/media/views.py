from uuid import UUID

from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from kitproof.api.views import BaseView, FileViewMixin, PublicView
from kitproof.core.errors import NotFoundError
from kitproof.core.roles import Role
from kitproof.media import serializers
from kitproof.media.models import Media, MediaKind, get_content_type
from kitproof.media.storage import URL_LIFETIME, get_media_storage, sign_media_url, verify_url_token


class MediaUrlView(BaseView):
    minimum_roles = {"get": Role.STAFF}

    @extend_schema(parameters=[serializers.MediaQuerySerializer], responses=serializers.MediaUrlSerializer)
    def get(self, request: Request, key: UUID) -> Response:
        """Return a signed, expiring URL. A key that is still uploading gives 404 `media_pending`."""
        size = self.validate_query(serializers.MediaQuerySerializer)["size"]
        media = get_object_or_404(Media.get_visible_rows(self.user), pk=key)
        if media.uploaded_at is None:
            raise NotFoundError("media_pending", f"Media {key} is reserved but not uploaded yet.")
        expires_at = timezone.now() + URL_LIFETIME
        storage_name = media.thumbnail_storage_name if size == "thumbnail" else media.storage_name
        url = sign_media_url(storage_name, is_download=media.kind == MediaKind.DOCUMENT)
        signed_url = {
            "url": request.build_absolute_uri(url),
            "expires_at": expires_at,
            "content_type": get_content_type(storage_name),
            "is_shared": media.is_shared,
        }
        return Response(serializers.MediaUrlSerializer(signed_url).data)


class MediaFileView(FileViewMixin, PublicView):
    @extend_schema(exclude=True)
    def get(self, request: Request, token: str) -> HttpResponse:
        storage_name, disposition = verify_url_token(token)
        try:
            with get_media_storage().open(storage_name) as stored_file:
                content = stored_file.read()
        except FileNotFoundError as error:
            raise NotFoundError("not_found", "The media file has been removed.") from error
        headers = {"Content-Disposition": disposition or "inline"}
        return HttpResponse(content, content_type=get_content_type(storage_name), headers=headers)
