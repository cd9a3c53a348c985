from rest_framework import serializers

from kitproof.accounts.models import Site
from kitproof.assets.models import Asset
from kitproof.core.fields import RelatedIdField
from kitproof.core.serializers import CamelCaseSerializer


class RecognitionInputSerializer(CamelCaseSerializer):
    photo = serializers.FileField()


class CandidateSerializer(CamelCaseSerializer):
    asset_id = serializers.UUIDField()
    confidence = serializers.FloatField(
        min_value=0, max_value=1, help_text="1 only when the asset's QR label is in the photo."
    )


class ReferencePhotoInputSerializer(CamelCaseSerializer):
    photo_key = serializers.UUIDField()


class LabelQuerySerializer(CamelCaseSerializer):
    site_id = RelatedIdField(Site, source="site", required=False)
    asset_id = RelatedIdField(Asset, source="asset", required=False)
