from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer
from kitproof.media.models import MediaKind


class MediaUploadSerializer(CamelCaseSerializer):
    file = serializers.FileField()
    kind = serializers.ChoiceField(MediaKind.choices)
    client_id = serializers.UUIDField(required=False)


class MediaKeySerializer(CamelCaseSerializer):
    key = serializers.UUIDField(source="id")


class MediaQuerySerializer(CamelCaseSerializer):
    size = serializers.ChoiceField(["full", "thumbnail"], default="full")


class MediaUrlSerializer(CamelCaseSerializer):
    url = serializers.URLField()
    expires_at = serializers.DateTimeField()
    content_type = serializers.ChoiceField(["image/jpeg", "application/pdf"])
    is_shared = serializers.BooleanField(help_text="Every member of the organisation may read it.")
