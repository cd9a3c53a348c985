from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer
from kitproof.assets.models import MAX_BARCODE_LENGTH


class RecognitionInputSerializer(CamelCaseSerializer):
    photo = serializers.FileField()


class CandidateSerializer(CamelCaseSerializer):
    asset_id = serializers.UUIDField()
    confidence = serializers.FloatField(
        min_value=0, max_value=1, help_text="1 only when a code in the photo matches the asset."
    )


class ReferencePhotoInputSerializer(CamelCaseSerializer):
    photo_key = serializers.UUIDField()


class BarcodeInputSerializer(CamelCaseSerializer):
    barcode = serializers.CharField(max_length=MAX_BARCODE_LENGTH)
