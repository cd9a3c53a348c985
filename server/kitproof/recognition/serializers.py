from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer


class RecognitionInputSerializer(CamelCaseSerializer):
    photo = serializers.FileField()


class CandidateSerializer(CamelCaseSerializer):
    asset_id = serializers.UUIDField()
    confidence = serializers.FloatField(
        min_value=0, max_value=1, help_text="1 only when the asset's QR label is in the photo."
    )


class ReferencePhotoInputSerializer(CamelCaseSerializer):
    photo_key = serializers.UUIDField()
