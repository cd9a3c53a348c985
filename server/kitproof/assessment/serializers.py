from rest_framework import serializers

from kitproof.api.fields import RelatedIdField
from kitproof.api.serializers import CamelCaseSerializer
from kitproof.assessment.notes import build_notes
from kitproof.assessment.suggestions import Suggestion
from kitproof.assets.models import Asset

MAX_ASSESSED_PHOTO_COUNT = 5


class AssessmentInputSerializer(CamelCaseSerializer):
    photos = serializers.ListField(
        child=serializers.FileField(), min_length=1, max_length=MAX_ASSESSED_PHOTO_COUNT
    )
    asset_id = RelatedIdField(Asset, source="asset", required=False)
    loan_id = serializers.UUIDField(
        required=False, help_text="At a return: a loan of `assetId`, whose handover photos are compared too."
    )


class SuspectRegionSerializer(CamelCaseSerializer):
    """A rectangle in fractions of the width and height of the upright photo."""

    photo_index = serializers.IntegerField()
    photo_aspect_ratio = serializers.FloatField(help_text="The photo's width divided by its height.")
    left = serializers.FloatField()
    top = serializers.FloatField()
    width = serializers.FloatField()
    height = serializers.FloatField()


class AssessmentSerializer(CamelCaseSerializer):
    score = serializers.IntegerField(min_value=1, max_value=5)
    notes = serializers.SerializerMethodField(help_text="What was seen and where, in words for the user.")
    is_conclusive = serializers.BooleanField(help_text="If false, do not preselect `score`.")
    suspect_regions = SuspectRegionSerializer(many=True, help_text="At most one for each photo.")

    def get_notes(self, suggestion: Suggestion) -> str:
        return build_notes(suggestion)
