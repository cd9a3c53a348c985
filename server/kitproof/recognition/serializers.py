from rest_framework import serializers

from kitproof.api.serializers import CamelCaseSerializer
from kitproof.assets.models import MAX_BARCODE_LENGTH


class RecognitionInputSerializer(CamelCaseSerializer):
    photo = serializers.FileField()
    site_id = serializers.UUIDField(
        required=False, help_text="Where the user is. The default is the site of their last inspection."
    )


class CandidateSerializer(CamelCaseSerializer):
    asset_id = serializers.UUIDField()
    confidence = serializers.FloatField(
        min_value=0, max_value=1, help_text="1 only when a code in the photo matches the asset."
    )
    is_on_loan_to_user = serializers.BooleanField(source="relation.is_on_loan_to_user")
    is_at_user_site = serializers.BooleanField(source="relation.is_at_user_site")
    is_assigned_to_user = serializers.BooleanField(source="relation.is_assigned_to_user")


class ReferencePhotoInputSerializer(CamelCaseSerializer):
    photo_key = serializers.UUIDField()


class BarcodeInputSerializer(CamelCaseSerializer):
    barcode = serializers.CharField(max_length=MAX_BARCODE_LENGTH)
