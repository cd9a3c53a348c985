from rest_framework import serializers

from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.assets.models import Asset

# Keeps the longest possible `notes` within the length that a record accepts.
MAX_ASSESSED_PHOTO_COUNT = 5


class AssessmentInputSerializer(CamelCaseSerializer):
    photos = serializers.ListField(
        child=serializers.FileField(), min_length=1, max_length=MAX_ASSESSED_PHOTO_COUNT
    )
    asset_id = RelatedIdField(Asset, source="asset", required=False)


class AssessmentSerializer(CamelCaseSerializer):
    score = serializers.IntegerField(min_value=1, max_value=5)
    notes = serializers.CharField(help_text="What was seen and where, in words for the user.")
